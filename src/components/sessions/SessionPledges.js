import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

/** Lists `calls`, whose last result is a pledge. */
export function SessionPledges({ calls }) {
  const navigation = useNavigation();
  if (calls.length === 0) return null;
  return (
    <>
      <SectionHeading title="Pledges" />
      <ListGroup>
        {calls.map(({ id, contactId, contact, lastResult }) => (
          <ListRow
            key={id}
            title={getFullName(contact)}
            subtitle={contact.employer}
            leading={<Avatar name={getFullName(contact)} tone="success" />}
            trailing={
              <AppText variant="section" color="success">
                {formatMoney(lastResult.pledgeCents)}
              </AppText>
            }
            onPress={() => navigation.navigate('CallDetail', { callId: id, contactId })}
          />
        ))}
      </ListGroup>
    </>
  );
}

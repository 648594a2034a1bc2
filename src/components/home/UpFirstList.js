import { useNavigation } from '@react-navigation/native';
import { useCampaign } from '../../contexts/CampaignContext';
import { formatDayAndTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { formatPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

const VISIBLE_CALL_COUNT = 3;

function describeCall({ callbackAt, contact }, { timeZone, country }) {
  if (callbackAt) return `Callback · ${formatDayAndTime(callbackAt, timeZone)}`;
  return contact.employer || formatPhone(contact.phones[0], country);
}

/** The first of `calls`. `sessionId` is undefined if they are in no session. */
export function UpFirstList({ calls, sessionId }) {
  const navigation = useNavigation();
  const campaign = useCampaign();
  if (calls.length === 0) return null;

  const openAllCalls = () =>
    sessionId ? navigation.navigate('CallList', { sessionId }) : navigation.navigate('UnassignedCalls');
  return (
    <>
      <SectionHeading title="Up first" action={{ label: 'See all', onPress: openAllCalls }} />
      <ListGroup>
        {calls.slice(0, VISIBLE_CALL_COUNT).map((call) => (
          <ListRow
            key={call.id}
            title={getFullName(call.contact)}
            subtitle={describeCall(call, campaign)}
            leading={
              <Avatar name={getFullName(call.contact)} tone={call.callbackAt ? 'warning' : 'accent'} />
            }
            trailing={call.askCents && <AppText variant="section">{formatMoney(call.askCents)}</AppText>}
            onPress={() => navigation.navigate('CallDetail', { callId: call.id, contactId: call.contactId })}
          />
        ))}
      </ListGroup>
    </>
  );
}

import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useContactStyles } from '../../styles/contactStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatDay } from '../../utils/dates';
import { OUTCOME_DISPLAY } from '../../utils/labels';
import { formatMoney } from '../../utils/money';
import { getFullName } from '../../utils/names';
import { formatPhone, getPreferredPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';

function getBadges({ doNotCall, openPledge, lastResult }, timeZone) {
  const outcome = lastResult && OUTCOME_DISPLAY[lastResult.outcome];
  return [
    doNotCall && { label: 'Do not call', tone: 'danger', icon: 'ban' },
    openPledge && { label: `${formatMoney(openPledge.balanceCents)} pledge open`, tone: 'warning' },
    outcome && {
      label: `${outcome.label} · ${formatDay(lastResult.startedAt, timeZone)}`,
      tone: outcome.tone,
    },
  ].filter(Boolean);
}

/** A contact with their do-not-call flag, open pledge and last result. */
export function ContactRow({ contact, trailing, onPress }) {
  const { country, timeZone } = useCampaign();
  const styles = useContactStyles();
  const layoutStyles = useLayoutStyles();
  const name = getFullName(contact);
  const phoneText = formatPhone(getPreferredPhone(contact) ?? contact.phones[0], country);
  const badges = getBadges(contact, timeZone);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={layoutStyles.listRow}>
      <Avatar name={name} tone={contact.doNotCall ? 'danger' : 'accent'} />
      <View style={layoutStyles.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {[phoneText, contact.employer].filter(Boolean).join(' · ')}
        </AppText>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </View>
      {trailing}
    </Container>
  );
}

import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useSessionStyles } from '../../styles/sessionStyles';
import { formatDayAndTime, formatMinutes } from '../../utils/dates';
import { SESSION_STATUS_DISPLAY } from '../../utils/labels';
import { describeSessionTotals, isSessionOpen } from '../../utils/sessions';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

/** Opens the call list of an open `session`, or the summary of a past one. */
export function SessionCard({ session }) {
  const navigation = useNavigation();
  const { timeZone } = useCampaign();
  const user = useCurrentUser();
  const styles = useSessionStyles();
  const layoutStyles = useLayoutStyles();
  const status = SESSION_STATUS_DISPLAY[session.status];
  const totals = describeSessionTotals(session);
  const schedule = [
    formatDayAndTime(session.startAt, timeZone),
    formatMinutes(session.durationMin),
    session.principalId !== user.id && session.principalName,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-label={[session.title, status.label, schedule, ...totals].join(', ')}
      onPress={() =>
        navigation.navigate(isSessionOpen(session) ? 'CallList' : 'SessionSummary', { sessionId: session.id })
      }
      style={[layoutStyles.card, layoutStyles.cardPadding]}
    >
      <View style={styles.cardHeading}>
        <View style={layoutStyles.row}>
          <AppText variant="strong" numberOfLines={2} style={layoutStyles.fill}>
            {session.title}
          </AppText>
          <Badge {...status} />
        </View>
        <AppText variant="secondary" color="textSecondary">
          {schedule}
        </AppText>
      </View>
      <ProgressBar label="Calls made" fraction={session.calledCount / Math.max(session.callCount, 1)} />
      <View style={styles.cardFigures}>
        {totals.map((text) => (
          <AppText key={text} variant="secondary" color="textSecondary">
            {text}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
}

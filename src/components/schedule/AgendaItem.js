import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useScheduleStyles } from '../../styles/scheduleStyles';
import { formatDayAndTime } from '../../utils/dates';
import { SESSION_STATUS_DISPLAY } from '../../utils/labels';
import { formatTimeRange } from '../../utils/schedule';
import { describeSessionTotals, isSessionOpen } from '../../utils/sessions';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Touchable } from '../common/Touchable';

function SessionMenuButton({ session }) {
  const styles = useScheduleStyles();
  const actions = useSessionActions(session);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.itemMenu}>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${session.title}`}
        color="textSecondary"
        size={20}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={session.title} actions={actions} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

/** Opens the call list of an open `session`, or the summary of a past one. */
export function AgendaItem({ session, overlappingSession, isDateShown }) {
  const navigation = useNavigation();
  const { timeZone } = useCampaign();
  const user = useCurrentUser();
  const { colors } = useTheme();
  const styles = useScheduleStyles();
  const layoutStyles = useLayoutStyles();
  const status = SESSION_STATUS_DISPLAY[session.status];
  const isOpen = isSessionOpen(session);
  const isCancelled = session.status === 'cancelled';
  const timeText = isDateShown
    ? formatDayAndTime(session.startAt, timeZone)
    : formatTimeRange(session, timeZone);
  const principalName = session.principalId !== user.id && session.principalName;
  const totalsText = (!isCancelled || session.calledCount > 0) && describeSessionTotals(session).join(' · ');
  const overlapText = overlappingSession && `Overlaps ${overlappingSession.title}`;

  return (
    <View style={layoutStyles.card}>
      <Touchable
        aria-label={[session.title, status.label, timeText, principalName, totalsText, overlapText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate(isOpen ? 'CallList' : 'SessionSummary', { sessionId: session.id })}
        style={styles.item}
      >
        <View style={[styles.itemMarker, { backgroundColor: colors[isOpen ? status.tone : 'border'] }]} />
        <View style={styles.itemDetails}>
          <View style={[styles.itemHeading, styles.clearOfMenu]}>
            <AppText variant="label" color={isOpen ? status.tone : 'textSecondary'}>
              {timeText}
            </AppText>
            <Badge {...status} />
          </View>
          <AppText
            variant="section"
            color={isCancelled ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={isCancelled && styles.cancelledTitle}
          >
            {session.title}
          </AppText>
          {principalName && (
            <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
              {principalName}
            </AppText>
          )}
          {isOpen && session.calledCount > 0 && (
            <View style={styles.itemProgress}>
              <ProgressBar label="Calls made" fraction={session.calledCount / session.callCount} />
            </View>
          )}
          {totalsText && (
            <AppText variant="secondary" color="textSecondary">
              {totalsText}
            </AppText>
          )}
          {overlapText && (
            <View style={layoutStyles.row}>
              <Icon name="warning" size={14} color="warning" />
              <AppText variant="label" color="warning" numberOfLines={2} style={layoutStyles.fill}>
                {overlapText}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      <SessionMenuButton session={session} />
    </View>
  );
}

import { View } from 'react-native';
import { useSessionStyles } from '../../styles/sessionStyles';
import { formatMinutes, formatSeconds } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';
import { MetricCard, MetricRow } from '../common/MetricCard';

function describeOutcome({ pledgedCents, attemptCount }, isOpen) {
  if (pledgedCents > 0) return isOpen ? 'Nicely done' : 'Session total';
  return attemptCount > 0 ? 'Every call counts' : 'No calls made';
}

function formatTalkTime(talkSec) {
  return talkSec > 0 && talkSec < 60 ? formatSeconds(talkSec) : formatMinutes(Math.round(talkSec / 60));
}

export function SessionTotals({ totals, isOpen }) {
  const styles = useSessionStyles();
  const { pledgedCents, attemptCount, conversationCount, talkSec } = totals;
  return (
    <>
      <GradientCard style={styles.summaryCard}>
        <View style={styles.summaryIcon}>
          <Icon name={pledgedCents > 0 ? 'trophy' : 'call'} size={24} color="onPrimary" />
        </View>
        <AppText variant="overline" color="onPrimary">
          {describeOutcome(totals, isOpen)}
        </AppText>
        <View accessible role="group" aria-label={`${formatMoney(pledgedCents)} pledged in this session`}>
          <AppText variant="display" color="onPrimary" style={styles.centeredText}>
            {formatMoney(pledgedCents)}
          </AppText>
          <AppText color="onPrimary" style={styles.centeredText}>
            pledged in this session
          </AppText>
        </View>
      </GradientCard>
      <MetricRow>
        <MetricCard
          icon="call"
          value={formatCount(attemptCount)}
          label={attemptCount === 1 ? 'Call' : 'Calls'}
        />
        <MetricCard
          icon="chatbubbles"
          tone="success"
          value={formatCount(conversationCount)}
          label={conversationCount === 1 ? 'Conversation' : 'Conversations'}
        />
        <MetricCard icon="time" tone="warning" value={formatTalkTime(talkSec)} label="Talk time" />
      </MetricRow>
    </>
  );
}

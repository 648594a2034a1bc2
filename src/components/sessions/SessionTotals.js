import { View } from 'react-native';
import { useSessionStyles } from '../../styles/sessionStyles';
import { formatMinutes, formatSeconds } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';

function describeOutcome({ pledgedCents, attemptCount }, isOpen) {
  if (pledgedCents > 0) return isOpen ? 'Nicely done' : 'Session total';
  return attemptCount > 0 ? 'Every call counts' : 'No calls made';
}

function formatTalkTime(talkSec) {
  return talkSec > 0 && talkSec < 60 ? formatSeconds(talkSec) : formatMinutes(Math.round(talkSec / 60));
}

function Figure({ value, label }) {
  const styles = useSessionStyles();
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.summaryFigure}>
      <AppText variant="metric" color="onPrimary">
        {value}
      </AppText>
      <AppText variant="secondary" color="onPrimary">
        {label}
      </AppText>
    </View>
  );
}

export function SessionTotals({ totals, isOpen }) {
  const styles = useSessionStyles();
  const { pledgedCents, attemptCount, conversationCount, talkSec } = totals;
  return (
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
      <View style={styles.summaryFigures}>
        <Figure value={formatCount(attemptCount)} label={attemptCount === 1 ? 'Call' : 'Calls'} />
        <Figure
          value={formatCount(conversationCount)}
          label={conversationCount === 1 ? 'Conversation' : 'Conversations'}
        />
        <Figure value={formatTalkTime(talkSec)} label="Talk time" />
      </View>
    </GradientCard>
  );
}

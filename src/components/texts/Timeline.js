import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTextStyles } from '../../styles/textStyles';
import { formatDay, toCalendarDate } from '../../utils/dates';
import { describeOutcome, OUTCOME_DISPLAY } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { EmptyState } from '../common/EmptyState';
import { TextBubble } from './TextBubble';

/** Returns `texts`, latest first, with the contact's last call result at its time. */
function listEntries(texts, lastResult) {
  const entries = texts.map((text) => ({ id: text.id, time: text.createdAt, text }));
  if (!lastResult) return entries;
  const index = entries.findIndex(({ time }) => new Date(time) < new Date(lastResult.startedAt));
  const resultEntry = { id: lastResult.attemptId, time: lastResult.startedAt, result: lastResult };
  entries.splice(index === -1 ? entries.length : index, 0, resultEntry);
  return entries;
}

export function Timeline({ thread, texts, onRetry, onEndReached }) {
  const styles = useTextStyles();
  const { timeZone } = useCampaign();
  const insets = useSafeAreaInsets();
  // The composer rises with the keyboard and would cover the latest texts.
  const keyboardInset = useKeyboardState(({ isVisible, height }) => (isVisible ? height - insets.bottom : 0));
  const entries = listEntries(texts, thread.lastResult);
  const getDate = (entry) => entry && toCalendarDate(entry.time, timeZone);

  const renderEntry = ({ item: entry, index }) => (
    <View style={styles.entry}>
      {getDate(entry) !== getDate(entries[index + 1]) && (
        <AppText variant="caption" color="textSecondary" style={styles.dayLabel}>
          {formatDay(entry.time, timeZone)}
        </AppText>
      )}
      {entry.text ? (
        <TextBubble text={entry.text} onRetry={onRetry} />
      ) : (
        <Badge
          icon={OUTCOME_DISPLAY[entry.result.outcome].icon}
          tone={OUTCOME_DISPLAY[entry.result.outcome].tone}
          label={`Call · ${describeOutcome(entry.result)}`}
          style={styles.resultBadge}
        />
      )}
    </View>
  );

  if (texts.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles"
        title="No texts yet"
        message="Pick a template or write your own. It goes out from the campaign's number."
      />
    );
  }
  return (
    <FlatList
      inverted
      data={entries}
      renderItem={renderEntry}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={<View style={{ height: keyboardInset }} />}
      contentContainerStyle={styles.timeline}
    />
  );
}

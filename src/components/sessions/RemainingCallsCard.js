import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatCount } from '../../utils/numbers';
import { describeCallsAndAsks } from '../../utils/sessions';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** `remaining` is from `summarizeSession`. With `onResume`, the card offers to call them now. */
export function RemainingCallsCard({ remaining, onResume }) {
  const styles = useLayoutStyles();
  const { totalCount, askCents, uncalledCount, unansweredCount, skippedCount, callableCount } = remaining;
  const groups = [
    { count: uncalledCount, name: 'not called', tone: 'accent' },
    { count: unansweredCount, name: 'unanswered', tone: 'warning' },
    { count: skippedCount, name: 'skipped', tone: 'neutral' },
  ].filter(({ count }) => count > 0);

  return (
    <Card title="What's left">
      <AppText variant="section">{describeCallsAndAsks(totalCount, askCents)}</AppText>
      <View style={styles.wrappingRow}>
        {groups.map(({ count, name, tone }) => (
          <Badge key={name} tone={tone} label={`${formatCount(count)} ${name}`} />
        ))}
      </View>
      {onResume && callableCount > 0 && (
        <Button
          label={uncalledCount > 0 ? 'Keep calling' : 'Try the unanswered again'}
          icon="call"
          variant="secondary"
          isCompact
          onPress={onResume}
        />
      )}
    </Card>
  );
}

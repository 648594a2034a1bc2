import { formatCount } from '../../utils/numbers';
import { MetricCard, MetricRow } from '../common/MetricCard';

export function ImportCounts({ batch: { newCount, updatedCount, skippedCount } }) {
  return (
    <MetricRow>
      <MetricCard icon="person-add" tone="success" value={formatCount(newCount)} label="New" />
      <MetricCard icon="sync" value={formatCount(updatedCount)} label="Updated" />
      <MetricCard
        icon="remove-circle"
        tone={skippedCount > 0 ? 'danger' : 'neutral'}
        value={formatCount(skippedCount)}
        label="Skipped"
      />
    </MetricRow>
  );
}

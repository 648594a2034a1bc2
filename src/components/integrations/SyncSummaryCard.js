import { pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { FigureRow } from '../common/FigureRow';
import { GradientCard } from '../common/GradientCard';

function getHeadline({ hasInvalidKey, errorCount, pendingCount, awaitingExportCount }) {
  if (hasInvalidKey) return 'A key needs replacing';
  if (errorCount > 0) return `${pluralize(errorCount, 'update')} didn't go through`;
  if (awaitingExportCount > 0) return 'An export is ready';
  return pendingCount > 0 ? 'Updates are on their way' : 'Everything is in sync';
}

export function SyncSummaryCard({ integrations }) {
  if (integrations.length === 0) {
    return (
      <GradientCard>
        <AppText variant="overline" color="onPrimary">
          CRM sync
        </AppText>
        <AppText variant="title" color="onPrimary">
          No more retyping
        </AppText>
        <AppText color="onPrimary">
          Connect your CRM, and every result saved from then on is passed along for you.
        </AppText>
      </GradientCard>
    );
  }

  const sumCounts = (fieldName) =>
    integrations.reduce((total, integration) => total + integration[fieldName], 0);
  const totals = {
    hasInvalidKey: integrations.some(({ status }) => status === 'invalid'),
    errorCount: sumCounts('errorCount'),
    pendingCount: sumCounts('pendingCount'),
    awaitingExportCount: sumCounts('awaitingExportCount'),
  };
  const figures = [
    { count: totals.errorCount, label: 'Not sent' },
    { count: totals.pendingCount, label: 'On the way' },
    { count: totals.awaitingExportCount, label: 'To export' },
  ];
  return (
    <GradientCard>
      <AppText variant="overline" color="onPrimary">
        CRM sync
      </AppText>
      <AppText variant="metric" color="onPrimary">
        {getHeadline(totals)}
      </AppText>
      <FigureRow figures={figures} />
    </GradientCard>
  );
}

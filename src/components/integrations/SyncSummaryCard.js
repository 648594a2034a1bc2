import { View } from 'react-native';
import { useIntegrationStyles } from '../../styles/integrationStyles';
import { formatCount, pluralize } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';

function getHeadline({ hasInvalidKey, errorCount, pendingCount, awaitingExportCount }) {
  if (hasInvalidKey) return 'A key needs replacing';
  if (errorCount > 0) return `${pluralize(errorCount, 'update')} didn't go through`;
  if (awaitingExportCount > 0) return 'An export is ready';
  return pendingCount > 0 ? 'Updates are on their way' : 'Everything is in sync';
}

export function SyncSummaryCard({ integrations }) {
  const styles = useIntegrationStyles();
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
  const figures = {
    'Not sent': totals.errorCount,
    'On the way': totals.pendingCount,
    'To export': totals.awaitingExportCount,
  };
  return (
    <GradientCard>
      <AppText variant="overline" color="onPrimary">
        CRM sync
      </AppText>
      <AppText variant="metric" color="onPrimary">
        {getHeadline(totals)}
      </AppText>
      <View style={styles.figures}>
        {Object.entries(figures).map(([label, count]) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="amount" color="onPrimary">
              {formatCount(count)}
            </AppText>
            <AppText variant="secondary" color="onPrimary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

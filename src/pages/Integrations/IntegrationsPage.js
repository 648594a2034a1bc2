import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { CrmExportCard } from '../../components/integrations/CrmExportCard';
import { CrmList } from '../../components/integrations/CrmList';
import { InvalidKeyNotice } from '../../components/integrations/InvalidKeyNotice';
import { SyncQueue } from '../../components/integrations/SyncQueue';
import { SyncSummaryCard } from '../../components/integrations/SyncSummaryCard';
import { useIntegrations, useRefreshSync } from '../../hooks/useIntegrations';

function IntegrationsOverview({ integrations }) {
  const invalidIntegrations = integrations.filter(({ status }) => status === 'invalid');
  const exportableIntegrations = integrations.filter(({ awaitingExportCount }) => awaitingExportCount > 0);
  return (
    <>
      <SyncSummaryCard integrations={integrations} />
      {invalidIntegrations.map(({ system }) => (
        <InvalidKeyNotice key={system} system={system} />
      ))}
      {exportableIntegrations.map((integration) => (
        <CrmExportCard key={integration.id} integration={integration} />
      ))}
      <CrmList integrations={integrations} />
      {integrations.length > 0 && <SyncQueue />}
    </>
  );
}

export function IntegrationsPage() {
  const integrationsQuery = useIntegrations();
  const refreshQueue = useRefreshSync();
  return (
    <Page title="Integrations" leading="menu" onRefresh={refreshQueue}>
      <QueryView query={integrationsQuery}>
        {({ isAvailable, items }) =>
          isAvailable ? (
            <IntegrationsOverview integrations={items} />
          ) : (
            <EmptyState
              icon="lock-closed"
              tone="warning"
              title="Integrations are unavailable"
              message="This server isn't set up to store CRM keys safely. Ask the person who runs it to turn on CRM sync."
              action={{ label: 'Check again', icon: 'refresh', onPress: refreshQueue }}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

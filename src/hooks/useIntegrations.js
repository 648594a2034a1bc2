import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { refreshSync } from '../api/refreshSync';
import {
  connectIntegration,
  disconnectIntegration,
  fetchIntegrations,
} from '../api/services/integrationsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { CRM_DISPLAY } from '../utils/crm';
import { pluralize } from '../utils/numbers';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

export function useIntegrations() {
  const { id } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.integrations(id),
    queryFn: () => fetchIntegrations(id),
  });
}

export function useRefreshSync() {
  const queryClient = useQueryClient();
  const { id } = useCampaign();
  return () => refreshSync(queryClient, id);
}

/** Returns a function that sends `{ apiKey, applicationName? }` for `system`. */
export function useConnectIntegration(system) {
  const { id: campaignId } = useCampaign();
  const refreshQueue = useRefreshSync();
  return async function sendKey(credentials) {
    await connectIntegration({ campaignId, system, ...credentials });
    refreshQueue();
  };
}

/** Returns a function that disconnects `integration` after a confirmation. */
export function useDisconnectIntegration() {
  const { id: campaignId } = useCampaign();
  const { mutate } = useMutation({
    mutationFn: ({ id }) => disconnectIntegration(campaignId, id),
    onSuccess: (response, { system }) => showToast({ message: `${CRM_DISPLAY[system].name} disconnected` }),
    onError: showErrorToast,
    onSettled: useRefreshSync(),
  });

  return async function confirmDisconnection(integration) {
    const { system, pendingCount, errorCount, awaitingExportCount } = integration;
    const unsentCount = pendingCount + errorCount + awaitingExportCount;
    const unsentWarning =
      unsentCount > 0 ? ` ${pluralize(unsentCount, 'update')} still waiting will never reach it.` : '';
    const isConfirmed = await requestConfirmation({
      icon: 'unlink',
      title: `Disconnect ${CRM_DISPLAY[system].name}?`,
      message: `Its key is deleted and new results stay in Pledgeline.${unsentWarning}`,
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) mutate(integration);
  };
}

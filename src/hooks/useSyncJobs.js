import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { queryKeys } from '../api/queryKeys';
import { dismissSyncJob, fetchSyncJobs, retrySyncJob, retrySyncJobs } from '../api/services/integrationsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { CRM_DISPLAY } from '../utils/crm';
import { useRefreshSync } from './useIntegrations';

/** Returns an infinite query whose `data` is the loaded jobs of `group` (`error`, `pending` or `done`). */
export function useSyncJobs(group) {
  const { id: campaignId } = useCampaign();
  return useInfiniteQuery({
    queryKey: queryKeys.syncJobs(campaignId, group),
    queryFn: ({ pageParam }) => fetchSyncJobs(campaignId, { group, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

function useQueueMutation(mutationFn, message) {
  return useMutation({
    mutationFn,
    onSuccess: () => showToast({ message }),
    onError: showErrorToast,
    onSettled: useRefreshSync(),
  });
}

export function useRetryAllJobs() {
  const { id: campaignId } = useCampaign();
  return useQueueMutation(() => retrySyncJobs(campaignId), 'Trying again').mutate;
}

export function useSyncJobActions({ id, contactName, target }) {
  const { id: campaignId } = useCampaign();
  const retryMutation = useQueueMutation(() => retrySyncJob(campaignId, id), 'Trying again');
  const dismissMutation = useQueueMutation(() => dismissSyncJob(campaignId, id), 'Dismissed');

  async function confirmDismissal() {
    const isConfirmed = await requestConfirmation({
      icon: 'close-circle',
      title: `Dismiss this update for ${contactName}?`,
      message: `${CRM_DISPLAY[target].name} won't get it. The call stays in Pledgeline.`,
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
    if (isConfirmed) dismissMutation.mutate();
  }

  return {
    retryJob: retryMutation.mutate,
    confirmDismissal,
    isRetrying: retryMutation.isPending,
    isDismissing: dismissMutation.isPending,
  };
}

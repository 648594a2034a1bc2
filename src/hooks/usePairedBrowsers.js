import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { fetchPairedBrowsers, revokeBrowser } from '../api/services/extensionApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';

export function usePairedBrowsers() {
  const { id } = useCampaign();
  return useQuery({ queryKey: queryKeys.pairedBrowsers(id), queryFn: () => fetchPairedBrowsers(id) });
}

/** Returns `confirmRevocation(browser)`, which revokes the browser's token after a confirmation. */
export function useBrowserRevocation() {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (browser) => revokeBrowser(campaignId, browser.id),
    async onSuccess(response, browser) {
      await refreshQueries(queryClient, { queryKey: queryKeys.pairedBrowsers(campaignId) });
      showToast({ tone: 'success', message: `Removed ${browser.name}` });
    },
    onError: showErrorToast,
  });

  return async function confirmRevocation(browser) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${browser.name}?`,
      message: `${browser.userName} won't be able to add calls from it until it's paired again. Calls it already added stay.`,
      confirmLabel: 'Remove browser',
      icon: 'desktop',
      isDestructive: true,
    });
    if (isConfirmed) mutate(browser);
  };
}

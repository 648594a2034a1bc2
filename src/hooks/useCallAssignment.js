import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshCampaign } from '../api/queryCache';
import { assignCalls } from '../api/services/callsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { showErrorToast, showToast } from '../stores/feedbackStore';
import { pluralize } from '../utils/numbers';
import { useOpenSessions } from './useSessions';

/** Returns the mutation that moves `{ callIds, sessionId }`. A null `sessionId` takes the calls out of their session. */
export function useCallAssignment({ onAssigned }) {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const { data: sessions } = useOpenSessions();

  return useMutation({
    mutationFn: (assignment) => assignCalls(campaignId, assignment),
    async onSuccess(response, { callIds, sessionId }) {
      await refreshCampaign(queryClient, campaignId);
      const title = sessions?.find(({ id }) => id === sessionId)?.title;
      const destination = title ? `to ${title}` : 'out of this session';
      showToast({ tone: 'success', message: `Moved ${pluralize(callIds.length, 'call')} ${destination}` });
      onAssigned();
    },
    onError: showErrorToast,
  });
}

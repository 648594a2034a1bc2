import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { acceptInvitation, declineInvitation, fetchReceivedInvitations } from '../api/services/teamApi';
import { requestConfirmation, showErrorToast } from '../stores/feedbackStore';
import { useCampaignSwitch } from './useCallExit';
import { storeCampaign } from './useCampaignRequests';

/** No live event reports a new invitation, so each page fetches the list again. */
export function useReceivedInvitations() {
  return useQuery({
    queryKey: queryKeys.receivedInvitations(),
    queryFn: fetchReceivedInvitations,
    staleTime: 0,
  });
}

const refreshInvitations = (queryClient) =>
  refreshQueries(queryClient, { queryKey: queryKeys.receivedInvitations() });

/** Returns a function that opens the `campaign` that the user has just joined. */
export function useOpenJoinedCampaign() {
  const queryClient = useQueryClient();
  const switchCampaign = useCampaignSwitch();
  return function openJoinedCampaign(campaign) {
    storeCampaign(queryClient, campaign);
    switchCampaign(campaign.id);
    refreshInvitations(queryClient);
  };
}

/** Returns the invitee's answers to one `ReceivedInvitation`. */
export function useInvitationAnswers({ id, campaignName }) {
  const queryClient = useQueryClient();
  const openJoinedCampaign = useOpenJoinedCampaign();

  function handleError(error) {
    showErrorToast(error);
    refreshInvitations(queryClient);
    // A request whose response was lost can have succeeded.
    refreshQueries(queryClient, { queryKey: queryKeys.campaigns() });
  }

  const acceptMutation = useMutation({
    mutationFn: () => acceptInvitation(id),
    onSuccess: openJoinedCampaign,
    onError: handleError,
  });
  const declineMutation = useMutation({
    mutationFn: () => declineInvitation(id),
    onSuccess: () => refreshInvitations(queryClient),
    onError: handleError,
  });

  async function confirmDecline() {
    const isConfirmed = await requestConfirmation({
      icon: 'mail-unread',
      title: 'Decline this invitation?',
      message: `You'd need a new one to join ${campaignName} later.`,
      confirmLabel: 'Decline invitation',
      isDestructive: true,
    });
    if (isConfirmed) declineMutation.mutate();
  }

  return {
    sendAcceptance: acceptMutation.mutate,
    confirmDecline,
    isAccepting: acceptMutation.isPending,
    isDeclining: declineMutation.isPending,
  };
}

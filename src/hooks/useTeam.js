import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import { createInvitation, fetchTeam, resendInvitation, revokeInvitation } from '../api/services/teamApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

/** For the owner only. No live event reports the members' open work, so each page fetches it again. */
export function useTeam() {
  const { id, role } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.team(id),
    queryFn: () => fetchTeam(id),
    staleTime: 0,
    enabled: role === 'owner',
  });
}

export function useRefreshTeam() {
  const queryClient = useQueryClient();
  const { id } = useCampaign();
  return () => refreshQueries(queryClient, { queryKey: queryKeys.team(id) });
}

/** Returns a function that sends an `InvitationInput` and resolves to the invitation. */
export function useCreateInvitation() {
  const { id } = useCampaign();
  const refreshTeam = useRefreshTeam();
  return async function sendInvitation(input) {
    const invitation = await createInvitation(id, input);
    refreshTeam();
    return invitation;
  };
}

/** Returns the owner's actions on one `invitation`. Each reports its outcome in a toast. */
export function useInvitationActions({ id, email }) {
  const campaign = useCampaign();
  const refreshTeam = useRefreshTeam();
  const resendMutation = useMutation({
    mutationFn: () => resendInvitation(campaign.id, id),
    onSuccess: () => showToast({ tone: 'success', message: `New invitation sent to ${email}` }),
    onError: showErrorToast,
    onSettled: refreshTeam,
  });
  const revokeMutation = useMutation({
    mutationFn: () => revokeInvitation(campaign.id, id),
    onSuccess: () => showToast({ message: 'Invitation revoked' }),
    onError: showErrorToast,
    onSettled: refreshTeam,
  });

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      icon: 'mail-unread',
      title: 'Revoke this invitation?',
      message: `${email} won't be able to join with it. You can invite them again later.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  return {
    sendAgain: resendMutation.mutate,
    confirmRevocation,
    isPending: resendMutation.isPending || revokeMutation.isPending,
  };
}

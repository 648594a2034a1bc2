import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshCampaign } from '../api/queryCache';
import { changeMemberRole, removeMember, transferOwnership } from '../api/services/teamApi';
import { useCampaign } from '../contexts/CampaignContext';
import { requestConfirmation, showErrorToast, showToast } from '../stores/feedbackStore';
import { describeRemoval, describeRoleChange, ROLE_DISPLAY } from '../utils/team';
import { storeCampaign } from './useCampaignRequests';

/** Returns the owner's actions on a `TeamMember`, for that member's page. */
export function useMemberActions(member) {
  const { userId, displayName } = member;
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const campaign = useCampaign();

  const roleMutation = useMutation({
    mutationFn: (role) => changeMemberRole(campaign.id, userId, { role }),
    async onSuccess(response, role) {
      await refreshCampaign(queryClient, campaign.id);
      showToast({ tone: 'success', message: `${displayName} is now ${ROLE_DISPLAY[role].phrase}` });
    },
    onError: showErrorToast,
  });
  const removalMutation = useMutation({
    mutationFn: () => removeMember(campaign.id, userId),
    onSuccess() {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: `${displayName} was removed` });
      refreshCampaign(queryClient, campaign.id);
    },
    onError: showErrorToast,
  });

  async function confirmRoleChange(role) {
    if (role === member.role) return;
    const isConfirmed = await requestConfirmation({
      icon: 'swap-horizontal',
      title: `Make ${displayName} ${ROLE_DISPLAY[role].phrase}?`,
      message: describeRoleChange(member, role),
      confirmLabel: 'Change role',
    });
    if (isConfirmed) roleMutation.mutate(role);
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      icon: 'person-remove',
      title: `Remove ${displayName}?`,
      message: describeRemoval(member),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removalMutation.mutate();
  }

  return {
    confirmRoleChange,
    confirmRemoval,
    isPending: roleMutation.isPending || removalMutation.isPending,
  };
}

/** Returns a function that makes `userId` the owner and gives the current owner `formerOwnerRole`. */
export function useTransferOwnership(userId) {
  const queryClient = useQueryClient();
  const campaign = useCampaign();
  return async function sendTransfer({ formerOwnerRole }) {
    await transferOwnership(campaign.id, { userId, formerOwnerRole });
    storeCampaign(queryClient, { ...campaign, ownerId: userId, role: formerOwnerRole });
  };
}

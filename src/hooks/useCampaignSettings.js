import { useMutation, useQueryClient } from '@tanstack/react-query';
import { removeCampaign } from '../api/queryCache';
import { deleteCampaign, updateCampaign } from '../api/services/campaignsApi';
import { leaveCampaign } from '../api/services/teamApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { requestConfirmation, showErrorToast } from '../stores/feedbackStore';
import { describeLeaving } from '../utils/team';
import { storeCampaign } from './useCampaignRequests';
import { useCampaignSelection } from './useCampaigns';
import { useUnsentWrites } from './useWrites';

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;

/** Returns null for blank `text`, and adds `https://` to an address that was typed without a scheme. */
function normalizeDonationUrl(text) {
  const url = text.trim();
  if (url === '') return null;
  return URL_SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

/** Returns a function that saves `{ name, timeZone, donationUrl }`, as typed, for the selected campaign. */
export function useUpdateCampaign() {
  const queryClient = useQueryClient();
  const { id } = useCampaign();
  return async function saveCampaign(values) {
    const patch = { ...values, donationUrl: normalizeDonationUrl(values.donationUrl) };
    storeCampaign(queryClient, await updateCampaign(id, patch));
  };
}

/** Returns the selected campaign's `unsentWrites`, and `closeCampaign()` for after the user has given it up. */
function useCampaignExit() {
  const { queryClient, writeQueue } = useWorkspace();
  const { id } = useCampaign();
  const [, selectCampaign] = useCampaignSelection();
  const unsentWrites = useUnsentWrites().filter((write) => write.campaignId === id);

  async function closeCampaign() {
    removeCampaign(queryClient, id);
    selectCampaign(null);
    // The server would refuse each of them.
    for (const write of unsentWrites) await writeQueue.discard(write.id);
  }

  return { unsentWrites, closeCampaign };
}

/** Returns a function that deletes the selected campaign, given the typed `{ name }`. */
export function useDeleteCampaign() {
  const { id } = useCampaign();
  const { closeCampaign } = useCampaignExit();
  return async function sendDeletion(values) {
    await deleteCampaign(id, values);
    await closeCampaign();
  };
}

export function useLeaveCampaign() {
  const { id, name, role } = useCampaign();
  const { unsentWrites, closeCampaign } = useCampaignExit();
  const { mutate, isPending } = useMutation({
    mutationFn: () => leaveCampaign(id),
    onSuccess: closeCampaign,
    onError: showErrorToast,
  });

  async function confirmLeaving() {
    const isConfirmed = await requestConfirmation({
      icon: 'exit',
      title: `Leave ${name}?`,
      message: describeLeaving(role, unsentWrites),
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmLeaving, isLeaving: isPending };
}

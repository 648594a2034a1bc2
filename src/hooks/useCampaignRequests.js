import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { queryKeys } from '../api/queryKeys';
import { createCampaign, fetchCampaigns, placeCodeCall, verifyCallerId } from '../api/services/campaignsApi';

function refreshCampaigns(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.campaigns() });
}

/** Stores `campaign` at once, so that it can be opened. The refetch restores the server's order. */
export function storeCampaign(queryClient, campaign) {
  queryClient.setQueryData(queryKeys.campaigns(), (campaigns) => [
    ...campaigns.filter(({ id }) => id !== campaign.id),
    campaign,
  ]);
  refreshCampaigns(queryClient);
  return campaign;
}

/** Returns a function that creates a campaign from a `CampaignInput`, stores it and resolves to it. */
export function useCreateCampaign() {
  const queryClient = useQueryClient();
  /** The ids of the user's campaigns before the first request; null until then. */
  const initialIdsRef = useRef(null);

  /** A request whose response was lost can have succeeded. */
  async function findCreatedCampaign(name) {
    if (!initialIdsRef.current) return undefined;
    const campaigns = await fetchCampaigns();
    return campaigns.find(
      (campaign) =>
        campaign.role === 'owner' && campaign.name === name && !initialIdsRef.current.includes(campaign.id),
    );
  }

  return async function createCampaignOnce(input) {
    const createdCampaign = await findCreatedCampaign(input.name);
    initialIdsRef.current ??= queryClient.getQueryData(queryKeys.campaigns()).map(({ id }) => id);
    return storeCampaign(queryClient, createdCampaign ?? (await createCampaign(input)));
  };
}

/** Returns `{ requestCodeCall(callerIdE164), confirmCode(code) }`, which keep the campaigns query current. */
export function useCallerIdRequests(campaignId) {
  const queryClient = useQueryClient();
  return {
    // The server replaces an unverified number even if the call then fails.
    requestCodeCall: (callerIdE164) =>
      placeCodeCall(campaignId, { callerIdE164 }).finally(() => refreshCampaigns(queryClient)),
    confirmCode: async (code) => storeCampaign(queryClient, await verifyCallerId(campaignId, { code })),
  };
}

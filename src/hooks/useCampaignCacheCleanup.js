import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { queryKeys } from '../api/queryKeys';

function removeOtherCampaigns(queryClient, campaigns) {
  const [campaignKeyPrefix] = queryKeys.campaign();
  const predicate = ({ queryKey: [, campaignId] }) => !campaigns.some(({ id }) => id === campaignId);
  queryClient.removeQueries({ queryKey: [campaignKeyPrefix], predicate });
}

function hasBecomePrincipal(campaign, previousCampaigns) {
  const previousRole = previousCampaigns.find(({ id }) => id === campaign.id)?.role;
  return campaign.role === 'principal' && previousRole !== undefined && previousRole !== 'principal';
}

/** Removes cached donor data that the user may no longer see: after leaving a campaign, or becoming a principal. */
export function useCampaignCacheCleanup(campaigns) {
  const queryClient = useQueryClient();
  const previousCampaignsRef = useRef([]);

  useEffect(() => {
    if (!campaigns) return;
    removeOtherCampaigns(queryClient, campaigns);
    for (const campaign of campaigns) {
      if (!hasBecomePrincipal(campaign, previousCampaignsRef.current)) continue;
      const queryKey = queryKeys.campaign(campaign.id);
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      queryClient.resetQueries({ queryKey });
    }
    previousCampaignsRef.current = campaigns;
  }, [campaigns, queryClient]);
}

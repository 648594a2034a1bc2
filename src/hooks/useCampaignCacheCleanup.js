import { useEffect, useRef } from 'react';
import { queryKeys } from '../api/queryKeys';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { setDraft } from '../stores/createDraftStore';
import { getActiveCallDraftKey } from '../utils/activeCall';

function removeOtherCampaigns(queryClient, campaigns) {
  const [campaignKeyPrefix] = queryKeys.campaign();
  const predicate = ({ queryKey: [, campaignId] }) => !campaigns.some(({ id }) => id === campaignId);
  queryClient.removeQueries({ queryKey: [campaignKeyPrefix], predicate });
}

/** The stored call in progress holds a copy of its donor. */
function removeLostActiveCalls(draftStore, campaigns, previousCampaigns) {
  const lostCampaigns = previousCampaigns.filter(
    (previous) => !campaigns.some(({ id }) => id === previous.id),
  );
  for (const { id } of lostCampaigns) setDraft(draftStore, getActiveCallDraftKey(id), undefined);
}

function hasBecomePrincipal(campaign, previousCampaigns) {
  const previousRole = previousCampaigns.find(({ id }) => id === campaign.id)?.role;
  return campaign.role === 'principal' && previousRole !== undefined && previousRole !== 'principal';
}

/** Removes cached donor data that the user may no longer see: after leaving a campaign, or becoming a principal. */
export function useCampaignCacheCleanup(campaigns) {
  const { queryClient, draftStore } = useWorkspace();
  const previousCampaignsRef = useRef([]);

  useEffect(() => {
    if (!campaigns) return;
    removeOtherCampaigns(queryClient, campaigns);
    removeLostActiveCalls(draftStore, campaigns, previousCampaignsRef.current);
    for (const campaign of campaigns) {
      if (!hasBecomePrincipal(campaign, previousCampaignsRef.current)) continue;
      const queryKey = queryKeys.campaign(campaign.id);
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      queryClient.resetQueries({ queryKey });
    }
    previousCampaignsRef.current = campaigns;
  }, [campaigns, queryClient, draftStore]);
}

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryKeys } from '../api/queryKeys';
import { fetchCampaigns, fetchHome, fetchMembers } from '../api/services/campaignsApi';
import { fetchCapabilities } from '../api/services/systemApi';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

export function useCampaigns() {
  return useQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: queryKeys.campaigns(), queryFn: fetchCampaigns });
}

/** Returns `[selectedCampaignId, selectCampaign]`. Selecting a campaign opens its Home. */
export function useCampaignSelection() {
  const { draftStore } = useWorkspace();
  const selectedCampaignId = useStore(draftStore, (state) => state.selectedCampaignId);
  return [selectedCampaignId, (campaignId) => draftStore.setState({ selectedCampaignId: campaignId })];
}

export function useCapabilities() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.capabilities(),
    queryFn: fetchCapabilities,
  });
}

export function useMembers() {
  const { id } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.members(id),
    queryFn: () => fetchMembers(id),
  });
}

export function useHome() {
  const { id } = useCampaign();
  return useQuery({ ...PERSISTED_QUERY_OPTIONS, queryKey: queryKeys.home(id), queryFn: () => fetchHome(id) });
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { refreshQueries } from '../api/queryCache';
import { queryKeys } from '../api/queryKeys';
import {
  createVoicemail,
  deleteVoicemail,
  fetchVoicemails,
  updateVoicemail,
} from '../api/services/voicemailsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { PERSISTED_QUERY_OPTIONS } from './persistedQueryOptions';

export function useVoicemails() {
  const { id } = useCampaign();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeys.voicemails(id),
    queryFn: () => fetchVoicemails(id),
  });
}

/** Each action resolves once the library is refetched, since a change can move the default. */
export function useVoicemailActions() {
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const refreshLibrary = () => refreshQueries(queryClient, { queryKey: queryKeys.voicemails(campaignId) });
  return {
    createVoicemail: (input) => createVoicemail(campaignId, input).then(refreshLibrary),
    updateVoicemail: (voicemail, patch) => updateVoicemail(voicemail, patch).then(refreshLibrary),
    deleteVoicemail: (voicemail) => deleteVoicemail(voicemail).then(refreshLibrary),
  };
}

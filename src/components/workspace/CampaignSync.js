import { useQueries } from '@tanstack/react-query';
import { NO_SESSION_ID } from '../../api/queryKeys';
import { useCampaign } from '../../contexts/CampaignContext';
import { getSessionCallsOptions } from '../../hooks/useCalls';
import { useCapabilities, useMembers } from '../../hooks/useCampaigns';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { useOpenSessions } from '../../hooks/useSessions';
import { useTextTemplates } from '../../hooks/useTextTemplates';

/** Renders nothing. Keeps the open sessions and their calls loaded and current, for offline use. */
export function CampaignSync() {
  const campaign = useCampaign();
  const { data: sessions = [] } = useOpenSessions();
  const sessionIds = sessions.map((session) => session.id);
  // A principal's calls outside a session are their callbacks. For staff, that list can hold every donor.
  if (campaign.role === 'principal') sessionIds.push(NO_SESSION_ID);

  useLiveUpdates(campaign.id);
  useCapabilities();
  useMembers();
  useTextTemplates();
  useQueries({
    queries: sessionIds.map((id) => ({
      ...getSessionCallsOptions(campaign.id, id),
      notifyOnChangeProps: [],
    })),
  });
  return null;
}

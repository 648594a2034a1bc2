import { useAdapters } from '../contexts/AdaptersContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useCapabilities } from './useCampaigns';

/** Returns the `channel` of the next call, and `needsCallerId` if only verification prevents the `app` channel. */
export function useCallChannel() {
  const { callAudio } = useAdapters();
  const { callerIdVerified } = useCampaign();
  // Until the capabilities are known, the server's refusal is safer than showing the user's own number.
  const hasTelephony = useCapabilities().data?.hasTelephony ?? true;
  const canCallInApp = hasTelephony && callAudio !== null;
  return {
    channel: canCallInApp && callerIdVerified ? 'app' : 'device',
    needsCallerId: canCallInApp && !callerIdVerified,
  };
}

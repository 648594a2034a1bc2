import { useAdapters } from '../contexts/AdaptersContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useCapabilities } from './useCampaigns';
import { useDraft } from './useDraft';

/** Returns `[channel, setChannel]`: the user's choice on this device of `app`, `phone` or `device`. */
export function usePreferredChannel() {
  const [channel = 'app', setChannel] = useDraft('preferred-channel');
  return [channel, setChannel];
}

/**
 * Returns the `channel` of the next call, which is the preferred one if it is among `availableChannels`.
 * `needsCallerId` is true if only verification prevents calls through the server.
 */
export function useCallChannel() {
  const { callAudio } = useAdapters();
  const { callerIdVerified } = useCampaign();
  const [preferredChannel] = usePreferredChannel();
  // Until the capabilities are known, the server's refusal is safer than showing the user's own number.
  const hasTelephony = useCapabilities().data?.hasTelephony ?? true;
  const serverChannels = callAudio ? ['app', 'phone'] : ['phone'];
  const availableChannels = hasTelephony && callerIdVerified ? [...serverChannels, 'device'] : ['device'];
  return {
    channel: availableChannels.includes(preferredChannel) ? preferredChannel : 'device',
    availableChannels,
    hasTelephony,
    needsCallerId: hasTelephony && !callerIdVerified,
  };
}

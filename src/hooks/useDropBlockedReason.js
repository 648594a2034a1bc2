import { useIsOnline } from '../stores/connectionStore';
import { useCallChannel } from './useCallChannel';
import { useCapabilities } from './useCampaigns';

/** Returns why no recording can be dropped to `contact` on `channel`, or null. Default: the next call's channel. */
export function useDropBlockedReason(contact, channel) {
  const isOnline = useIsOnline();
  const { channel: nextChannel, needsCallerId } = useCallChannel();
  const unavailableReason = useCapabilities().data?.voicemailUnavailableReason;
  if (contact.doNotCall) return `${contact.firstName} is on the do-not-call list.`;
  if (!isOnline) return 'No connection';
  if (unavailableReason) return "This server isn't set up to drop voicemails.";
  if ((channel ?? nextChannel) !== 'device') return null;
  return needsCallerId
    ? "Voicemail drop needs the campaign's caller ID to be verified."
    : "Voicemail drop doesn't work with your phone's own dialer.";
}

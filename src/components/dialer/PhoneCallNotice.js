import { useLine } from '../../hooks/useUserPhone';
import { useIsOnline } from '../../stores/connectionStore';
import { Notice } from '../common/Notice';

/** What the user has to do on their phone during a call on the `phone` channel. */
export function PhoneCallNotice({ activeCall: { phase, call } }) {
  const isOnline = useIsOnline();
  const { isOpen } = useLine();
  if (!isOnline) {
    return (
      <Notice
        icon="cellular"
        title="Your call goes on without data"
        message="To end it now, hang up on your phone. Mute and Keypad come back with your connection."
      />
    );
  }
  if (phase !== 'connecting' || isOpen) return null;
  return (
    <Notice
      icon="call"
      title="Answer your phone and press a key"
      message={`We're ringing you first. Then we'll dial ${call.contact.firstName}.`}
    />
  );
}

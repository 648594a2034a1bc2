import { useIsOnline } from '../../stores/connectionStore';
import { Notice } from '../common/Notice';

/** A call on the `phone` channel outlives a loss of data, so an offline hang-up leaves the contact connected. */
export function PendingHangUpNotice({ activeCall: { channel, isHangUpRequested, endReason, call } }) {
  const isOnline = useIsOnline();
  if (channel !== 'phone' || !isHangUpRequested || endReason !== null || isOnline) return null;
  return (
    <Notice
      tone="danger"
      icon="call"
      title={`${call.contact.firstName} may still hear you`}
      message="The app can't end the call without a connection. Hang up on your phone."
    />
  );
}

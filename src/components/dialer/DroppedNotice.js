import { useIsOnline } from '../../stores/connectionStore';
import { isDropped } from '../../utils/activeCall';
import { Notice } from '../common/Notice';

/** Offers to call again if `activeCall` ended because the user's connection was lost. */
export function DroppedNotice({ activeCall, isDoNotCall, onRedial }) {
  const isOnline = useIsOnline();
  if (isDoNotCall || !isDropped(activeCall, isOnline)) return null;

  const hasMissedRing = activeCall.channel === 'phone' && !activeCall.connectedAt;
  const cause = hasMissedRing
    ? 'Your phone hung up, or no key was pressed.'
    : 'Your notes carry over if you redial.';
  return (
    <Notice
      tone="warning"
      icon="cellular"
      title="The call dropped"
      message={isOnline ? cause : "You can redial once you're back online."}
      action={isOnline && { label: 'Redial', onPress: onRedial }}
    />
  );
}

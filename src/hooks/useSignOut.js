import { signOut } from '../stores/credentialsStore';
import { requestConfirmation } from '../stores/feedbackStore';
import { describeWriteCount } from '../utils/labels';
import { useCallExit } from './useCallExit';
import { useCurrentUser } from './useCurrentUser';
import { useUnsentWrites } from './useWrites';

/** Returns a function that asks for confirmation, naming any call and unsent writes, and then signs out. */
export function useSignOut() {
  const user = useCurrentUser();
  const writes = useUnsentWrites();
  const { describeExit, exitCall } = useCallExit();

  return async function confirmSignOut() {
    const dataText =
      writes.length > 0
        ? `You have ${describeWriteCount(writes)} not sent yet. Your work stays on this phone and is sent when ${user.email} signs in again.`
        : 'Your call lists will be removed from this phone until you sign in again.';
    const message = [describeExit(), dataText].filter(Boolean).join(' ');
    if (
      await requestConfirmation({ icon: 'log-out', title: 'Sign out?', message, confirmLabel: 'Sign out' })
    ) {
      // The hang-up needs the token that signing out revokes.
      await exitCall();
      await signOut();
    }
  };
}

import { signOut } from '../stores/credentialsStore';
import { requestConfirmation } from '../stores/feedbackStore';
import { describeWriteCount } from '../utils/labels';
import { useCurrentUser } from './useCurrentUser';
import { useUnsentWrites } from './useWrites';

/** Returns a function that asks for confirmation, naming any unsent writes, and then signs out. */
export function useSignOut() {
  const user = useCurrentUser();
  const writes = useUnsentWrites();

  return async function confirmSignOut() {
    const message =
      writes.length > 0
        ? `You have ${describeWriteCount(writes)} not sent yet. Your work stays on this phone and is sent when ${user.email} signs in again.`
        : 'Your call lists will be removed from this phone until you sign in again.';
    if (
      await requestConfirmation({ icon: 'log-out', title: 'Sign out?', message, confirmLabel: 'Sign out' })
    ) {
      await signOut();
    }
  };
}

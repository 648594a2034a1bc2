import { create } from 'zustand';
import { revokeToken } from '../api/services/authApi';
import { clearPersistedQueries } from './queryPersistence';

const CREDENTIALS_VERSION = 1;
const SIGNED_OUT_STATE = { isLoaded: true, token: null, user: null, expiredEmail: null };

let tokenStorage = null;

/** `expiredEmail` is set after the server has rejected the token, for the Sign in page. */
export const useCredentialsStore = create(() => ({ ...SIGNED_OUT_STATE, isLoaded: false }));

export async function loadCredentials(storageAdapter) {
  tokenStorage = storageAdapter;
  // The keystore rejects after a restore onto another device. The user then signs in again.
  const storedText = await tokenStorage.read().catch(() => null);
  const { token = null, user = null } = JSON.parse(storedText ?? '{}');
  useCredentialsStore.setState({ ...SIGNED_OUT_STATE, token, user });
}

/** Signs the user in with the response of a sign-in, verification or reset request. */
export async function saveCredentials({ token, user }) {
  await clearPersistedQueries();
  await tokenStorage.write(JSON.stringify({ version: CREDENTIALS_VERSION, token, user }));
  useCredentialsStore.setState({ ...SIGNED_OUT_STATE, token, user });
}

/** Replaces the signed-in user's details with `user`, if it has their id and a different name. */
export async function updateStoredUser(user) {
  const { token, user: storedUser } = useCredentialsStore.getState();
  if (storedUser?.id !== user.id || storedUser.displayName === user.displayName) return;
  useCredentialsStore.setState({ user });
  // After a failed write, the next launch fetches the user and repeats it.
  await tokenStorage.write(JSON.stringify({ version: CREDENTIALS_VERSION, token, user })).catch(() => {});
}

/** Removes the token and the cached donor data. The user's write queue and drafts are kept. */
export async function clearCredentials(expiredEmail) {
  useCredentialsStore.setState({ ...SIGNED_OUT_STATE, expiredEmail });
  await Promise.all([tokenStorage.clear(), clearPersistedQueries()]);
}

export function handleTokenRejected() {
  const { user } = useCredentialsStore.getState();
  if (user) clearCredentials(user.email);
}

export function signOut() {
  // Signing out must also work offline, so the revocation is not awaited.
  revokeToken().catch(() => {});
  return clearCredentials(null);
}

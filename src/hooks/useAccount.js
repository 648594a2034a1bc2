import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import { deleteAccount, fetchUser, updateProfile } from '../api/services/accountApi';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { clearCredentials, updateStoredUser } from '../stores/credentialsStore';

/** Keeps the user in the stored credentials current, also after a change on another device. */
export function useUserSync() {
  const { data: user } = useQuery({ queryKey: queryKeys.user(), queryFn: fetchUser });
  useEffect(() => {
    if (user) updateStoredUser(user);
  }, [user]);
}

/** Returns a function that saves a `UserPatch`. `useUserSync` copies the result to the credentials. */
export function useUpdateProfile() {
  const { queryClient } = useWorkspace();
  return async function saveProfile(patch) {
    const user = await updateProfile(patch);
    await queryClient.cancelQueries({ queryKey: queryKeys.user() });
    queryClient.setQueryData(queryKeys.user(), user);
  };
}

/** Returns a function that deletes the account and everything that the device stores for it. */
export function useDeleteAccount() {
  const workspace = useWorkspace();
  // The closing socket can unmount the page before the response arrives, so no step depends on the page.
  return async function sendDeletion(input) {
    await deleteAccount(input);
    await clearCredentials(null);
    await workspace.erase();
  };
}

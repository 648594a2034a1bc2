import { useCredentialsStore } from '../stores/credentialsStore';

export function useCurrentUser() {
  return useCredentialsStore((state) => state.user);
}

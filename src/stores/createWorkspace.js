import { QueryClient } from '@tanstack/react-query';
import { createLiveChannel } from '../api/createLiveChannel';
import { subscribeToReconnect } from './connectionStore';
import { createDraftStore } from './createDraftStore';
import { createWriteQueue } from './createWriteQueue';
import { useCredentialsStore } from './credentialsStore';
import { createQueryPersistence } from './queryPersistence';

/** Live events invalidate what changes, so this only bounds the age of data while the socket is down. */
const STALE_TIME_MS = 60_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // A request fails at once when offline; the page then shows cached data or Retry.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      // Variables can hold a password, so a finished mutation is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns the state of one signed-in user: query cache, write queue and drafts. */
export function createWorkspace({ userId, token }) {
  const isSignedIn = () => useCredentialsStore.getState().token === token;
  const queryClient = createQueryClient();
  const draftStore = createDraftStore(userId);
  const queryPersistence = createQueryPersistence({ queryClient, userId, isSignedIn });
  const writeQueue = createWriteQueue({ userId, queryClient, queryPersistence, isSignedIn });

  return {
    queryClient,
    draftStore,
    writeQueue,
    queryPersistence,
    liveChannel: createLiveChannel(),
    restore: () =>
      Promise.all([writeQueue.restore(), draftStore.persist.rehydrate(), queryPersistence.restore()]),

    /** Deletes the write queue and the drafts, which signing out keeps. For a deleted account. */
    async erase() {
      draftStore.setState(draftStore.getInitialState());
      await writeQueue.erase();
      draftStore.persist.clearStorage();
    },

    /** Returns a function that stops all background work. */
    start() {
      const stopFunctions = [
        queryPersistence.start(),
        writeQueue.start(),
        subscribeToReconnect(() => queryClient.invalidateQueries()),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}

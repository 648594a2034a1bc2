import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useCallback, useEffect, useState } from 'react';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { showStorageErrorToast } from '../stores/feedbackStore';

/**
 * Returns the user's pending and refused writes in every campaign, oldest first. A page that is covered by
 * another gets a change as a transition, so that its render does not delay the page that the user sees.
 */
export function useUnsentWrites() {
  const { store } = useWorkspace().writeQueue;
  const navigation = use(NavigationContext);
  const [writes, setWrites] = useState(store.getState().writes);

  useEffect(() => {
    const readWrites = () => setWrites(store.getState().writes);
    readWrites();
    return store.subscribe(() => (navigation?.isFocused() ? readWrites() : startTransition(readWrites)));
  }, [store, navigation]);

  return writes;
}

/**
 * Returns `enqueueWrites(...writes)` for the selected campaign. Each write is `{ type, subject, payload }`,
 * where `subject` is the name that the user sees. It resolves to true once the writes are stored on the
 * device. If storage fails, it shows an error and resolves to false: keep the user's input.
 */
export function useEnqueueWrites() {
  const { writeQueue } = useWorkspace();
  const { id: campaignId } = useCampaign();
  return useCallback(
    async (...writes) => {
      try {
        await writeQueue.enqueue(writes.map((write) => ({ ...write, campaignId })));
        return true;
      } catch {
        showStorageErrorToast();
        return false;
      }
    },
    [writeQueue, campaignId],
  );
}

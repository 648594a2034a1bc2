import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useCampaign } from '../contexts/CampaignContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { showToast } from '../stores/feedbackStore';
import { STORAGE_ERROR_MESSAGE } from '../utils/errorMessages';

/** Returns the user's pending and refused writes in every campaign, oldest first. */
export function useUnsentWrites() {
  return useStore(useWorkspace().writeQueue.store, (state) => state.writes);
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
        showToast({
          tone: 'danger',
          message: STORAGE_ERROR_MESSAGE,
        });
        return false;
      }
    },
    [writeQueue, campaignId],
  );
}

import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { setDraft } from '../stores/createDraftStore';

/** Returns `[draft, saveDraft]` for a JSON value that survives a restart. `saveDraft(undefined)` removes it. */
export function useDraft(key) {
  const { draftStore } = useWorkspace();
  const draft = useStore(draftStore, (state) => state.drafts[key]);
  const saveDraft = useCallback((value) => setDraft(draftStore, key, value), [draftStore, key]);
  return [draft, saveDraft];
}

import { useEffect } from 'react';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { setDraft } from '../stores/createDraftStore';
import { useCredentialsStore } from '../stores/credentialsStore';

/**
 * Stores the values of the react-hook-form `form` under `draftKey`, and restores them after the app was killed
 * or the auth token was rejected. Closing the page removes the draft.
 */
export function useFormDraft(form, draftKey) {
  const { draftStore } = useWorkspace();

  useEffect(() => {
    const draft = draftStore.getState().drafts[draftKey];
    if (draft) form.reset(draft, { keepDefaultValues: true });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => setDraft(draftStore, draftKey, values),
    });
    return () => {
      unsubscribe();
      const isSignedIn = Boolean(useCredentialsStore.getState().token);
      if (isSignedIn) setDraft(draftStore, draftKey, undefined);
    };
  }, [form, draftStore, draftKey]);
}

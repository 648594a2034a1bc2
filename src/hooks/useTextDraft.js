import { randomUUID } from 'expo-crypto';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { requestConfirmation } from '../stores/feedbackStore';
import { fillMergeFields } from '../utils/textComposition';
import { useDraft } from './useDraft';

export const getTextDraftKey = (threadId) => `text:${threadId}`;

/** The unsent text of `thread`. Its `id` changes only with its `body`, so sending it twice gives one text. */
export function useTextDraft(thread) {
  const { draftStore } = useWorkspace();
  const draftKey = getTextDraftKey(thread.id);
  const [{ id, body = '', templateId } = {}, saveDraft] = useDraft(draftKey);

  const setBody = (text, fields) => saveDraft(text ? { id: randomUUID(), body: text, ...fields } : undefined);

  async function applyTemplate(template) {
    const hasTypedText = body.trim() !== '' && !templateId;
    const confirmation = {
      title: 'Replace your draft?',
      message: `“${template.name}” takes the place of what you've typed.`,
      confirmLabel: 'Replace',
      cancelLabel: 'Keep draft',
    };
    if (hasTypedText && !(await requestConfirmation(confirmation))) return;
    setBody(fillMergeFields(template.body, thread.mergeValues), { templateId: template.id });
  }

  /** Keeps a draft that was edited while this one was being sent. */
  function clearSentDraft() {
    if (draftStore.getState().drafts[draftKey]?.id === id) saveDraft(undefined);
  }

  return { id, body, templateId, setBody, applyTemplate, clearSentDraft };
}

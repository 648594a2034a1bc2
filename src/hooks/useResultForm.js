import { useRef, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCallController } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';
import { showToast } from '../stores/feedbackStore';
import { toCalendarDate } from '../utils/dates';
import { buildResultFields, getInitialValues, isDoNotCallChosen, validateResult } from '../utils/resultForm';
import { useDraft } from './useDraft';
import { useFollowUpText } from './useFollowUpText';
import { useEnqueueWrites } from './useWrites';

/**
 * The Result form of `target`, whose edits are kept as the draft `draftKey`. `target` has:
 *
 * - `attemptId`, `contactId`, `name`, `askCents?`, `openPledge?`, `isDoNotCall?`, `suggestedOutcome?`
 * - `saved?`: the result that is being corrected, and `storedNotes?`: the notes that the server has
 * - `hasSharedNotes?`: the notes are the attempt's shared ones, not a value of the form
 * - `resultFields`: the `ResultInput` fields that the form does not edit
 * - `precedingWrites?`: the writes that the result depends on
 */
export function useResultForm(target, draftKey) {
  const { timeZone } = useCampaign();
  const { haptics } = useAdapters();
  const { sharedNotes } = useCallController();
  const enqueueWrites = useEnqueueWrites();
  const [edits, saveEdits] = useDraft(draftKey);
  const [validatedAt, setValidatedAt] = useState(null);
  const [today] = useState(() => toCalendarDate(target.resultFields.startedAt, timeZone));
  const isSavingRef = useRef(false);

  const { attemptId, contactId, name: subject, saved, storedNotes = '', precedingWrites = [] } = target;
  // The pledge that this attempt created is the result itself, not an earlier pledge to update.
  const openPledge = target.openPledge?.id === attemptId ? null : target.openPledge;
  const values = { ...getInitialValues({ ...target, openPledge, today }), ...edits };
  const followUpText = useFollowUpText(target, values);
  const validate = (now) => validateResult(values, { openPledge, savedCallbackAt: saved?.callbackAt, now });

  function buildWrites(unsentNotes) {
    const result = {
      ...target.resultFields,
      ...buildResultFields(values, storedNotes),
      ...(unsentNotes !== null && { notes: unsentNotes }),
    };
    const writes = [
      ...precedingWrites,
      { type: 'saveResult', subject, payload: { attemptId, contactId, result } },
    ];
    if (isDoNotCallChosen(values)) writes.push({ type: 'markDoNotCall', subject, payload: { contactId } });
    return [...writes, ...(followUpText?.buildWrites() ?? [])];
  }

  /** Calls `onSaved()` once the result is stored on the device, or `onInvalid(fieldName)`. Saves only once. */
  async function submit({ onSaved, onInvalid }) {
    if (isSavingRef.current) return;
    const now = new Date();
    const [invalidField] = Object.entries(validate(now)).find(([, message]) => message) ?? [];
    if (invalidField) {
      setValidatedAt(now);
      return onInvalid(invalidField);
    }

    isSavingRef.current = true;
    // Acknowledged notes are not sent again, so that they cannot replace what a teammate types after them.
    const unsentNotes = target.hasSharedNotes ? sharedNotes.getEditedText(attemptId) : null;
    if (!(await enqueueWrites(...buildWrites(unsentNotes)))) {
      isSavingRef.current = false;
      return;
    }
    if (unsentNotes !== null) sharedNotes.clearEdit(attemptId, unsentNotes);
    if (values.outcome === 'pledged') haptics.playSuccess();
    showToast({ tone: 'success', message: 'Saved' });
    onSaved();
  }

  return {
    target,
    openPledge,
    today,
    values,
    followUpText,
    errors: validatedAt ? validate(validatedAt) : {},
    isEdited: edits !== undefined,
    setValues: (changes) => saveEdits({ ...edits, ...changes }),
    submit,
  };
}

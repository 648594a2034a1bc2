import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useCampaign } from '../contexts/CampaignContext';
import { previewContactResult } from '../stores/writePreviews';
import { buildCorrectionTarget, buildIncomingCallTarget, buildWriteTarget } from '../utils/resultTargets';
import { isOpenCall } from '../utils/sessions';
import { useContactCalls } from './useCalls';
import { useUnsentWrites } from './useWrites';

/** An unsent pledge is already the contact's open pledge, and must not be recorded a second time. */
function applyUnsentResults(contact, writes) {
  return writes
    .filter(({ type, payload }) => type === 'saveResult' && payload.contactId === contact.id)
    .reduce((previewed, { payload }) => previewContactResult(previewed, payload), contact);
}

/** Returns the `target` of `useResultForm` for the Result page's parameters, or null if the write is gone. */
export function useResultTarget({ contact: contactParam, call, attempt, writeId }) {
  const { timeZone } = useCampaign();
  const writes = useUnsentWrites();
  // Fixed when the page opens: the write can leave the queue, and saving adds another.
  const [{ write, contact, ...newFields }] = useState(() => ({
    write: writes.find(({ id }) => id === writeId),
    contact: contactParam && applyUnsentResults(contactParam, writes),
    attemptId: randomUUID(),
    newCallId: randomUUID(),
    startedAt: new Date().toISOString(),
  }));
  const { data: calls = [] } = useContactCalls(contact?.id ?? write?.payload.contactId ?? null);
  const findCall = (callId) => calls.find(({ id }) => id === callId);

  if (write)
    return buildWriteTarget({ write, call: findCall(write.payload.result.callId), writes, timeZone });
  if (!contact) return null;
  if (attempt)
    return buildCorrectionTarget({ contact, call: findCall(attempt.callId), attempt, writes, timeZone });
  const openCall = call ?? calls.find(isOpenCall);
  return buildIncomingCallTarget({ contact, call: openCall, ...newFields });
}

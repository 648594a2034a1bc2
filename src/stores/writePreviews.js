import limits from '../api/generated/limits.json';
import { isCallInList, mapAffectedCalls } from '../api/queryCache';

// These functions predict how an unsent write changes a call list. The server's response replaces the
// prediction. Each gives the same result for a list that already contains the write.

const mapCall = (calls, callId, update) => mapAffectedCalls(calls, (call) => call.id === callId, update);

function mapContact(calls, contactId, update) {
  return mapAffectedCalls(
    calls,
    (call) => call.contactId === contactId,
    (call) => ({ ...call, contact: update(call.contact) }),
  );
}

function predictStatus(outcome, attemptCount) {
  if (outcome === 'voicemail') return 'voicemail_left';
  if (outcome !== 'no_answer') return 'completed';
  return attemptCount >= limits.maxNoAnswerCount ? 'failed' : 'pending';
}

function predictOpenPledge(
  { openPledge },
  attemptId,
  { outcome, pledgeId, pledgeCents, pledgeDate, isPaid },
) {
  if (outcome !== 'pledged') return openPledge?.id === attemptId ? null : openPledge;
  const id = pledgeId ?? attemptId;
  const isSamePledge = openPledge?.id === id;
  const balanceCents = pledgeCents - (isSamePledge ? openPledge.amountCents - openPledge.balanceCents : 0);
  if (isPaid || balanceCents <= 0) return isSamePledge ? null : openPledge;
  return { id, amountCents: pledgeCents, balanceCents, dueDate: pledgeDate };
}

function predictLastResult(attemptId, { outcome, pledgeId, pledgeCents = null, notes = '', startedAt }) {
  const isNewPledge = outcome === 'pledged' && (pledgeId ?? attemptId) === attemptId;
  return { attemptId, outcome, pledgeCents, isNewPledge, notes, startedAt };
}

/** Returns `contact` as it will be once the result is accepted. */
export function previewContactResult(contact, { attemptId, result }) {
  const { outcome, startedAt } = result;
  const isFlagged = (phone) => outcome === 'wrong_number' && phone.e164 === result.e164;
  const isLatest = !contact.lastResult || new Date(contact.lastResult.startedAt) <= new Date(startedAt);
  return {
    ...contact,
    phones: contact.phones.map((phone) => (isFlagged(phone) ? { ...phone, isWrongNumber: true } : phone)),
    openPledge: predictOpenPledge(contact, attemptId, result),
    lastResult: isLatest ? predictLastResult(attemptId, result) : contact.lastResult,
  };
}

/** Sets `hasUnsentResult` on the result's call. A call that is pending again moves to the end. */
export function previewResult(calls, { attemptId, contactId, result }) {
  const { callId, outcome, revision = 1 } = result;
  const contactCalls = mapContact(calls, contactId, (contact) =>
    previewContactResult(contact, { attemptId, result }),
  );
  const call = contactCalls.find(({ id }) => id === callId);
  if (!call) return contactCalls;

  const isLastAttempt = call.lastResult?.attemptId === attemptId;
  const isCorrectionOfEarlierAttempt = revision > 1 && !isLastAttempt;
  if (isCorrectionOfEarlierAttempt) return contactCalls;

  const attempts = isLastAttempt ? call.attempts : call.attempts + 1;
  const status = predictStatus(outcome, attempts);
  const lastResult = predictLastResult(attemptId, result);
  const previewedCall = { ...call, attempts, status, lastResult, hasUnsentResult: true };
  if (status !== 'pending' || isLastAttempt) return mapCall(contactCalls, callId, () => previewedCall);
  return [...contactCalls.filter(({ id }) => id !== callId), previewedCall];
}

export function previewDiscard(calls, { callId }) {
  return mapCall(calls, callId, (call) => {
    if (call.status !== 'in_progress') return call;
    return {
      ...call,
      status: call.lastResult ? predictStatus(call.lastResult.outcome, call.attempts) : 'pending',
    };
  });
}

export function previewCallPatch(calls, { callId, patch }) {
  return mapCall(calls, callId, (call) => {
    const canChangeStatus = ['pending', 'skipped'].includes(call.status);
    return { ...call, ...patch, status: (canChangeStatus && patch.status) || call.status };
  });
}

export function previewCallMove(calls, { callId, afterCallId }) {
  const call = calls.find(({ id }) => id === callId);
  const otherCalls = calls.filter(({ id }) => id !== callId);
  const anchorIndex = otherCalls.findIndex(({ id }) => id === afterCallId);
  if (!call || (afterCallId && anchorIndex === -1)) return calls;
  return [...otherCalls.slice(0, anchorIndex + 1), call, ...otherCalls.slice(anchorIndex + 1)];
}

export function previewCallRestore(calls, { call }, filter) {
  if (!isCallInList(call, filter) || calls.some(({ id }) => id === call.id)) return calls;
  const nextIndex = calls.findIndex(({ position }) => position > call.position);
  return nextIndex === -1
    ? [...calls, call]
    : [...calls.slice(0, nextIndex), call, ...calls.slice(nextIndex)];
}

export function previewContactPatch(calls, { contactId, patch }) {
  return mapContact(calls, contactId, (contact) => {
    const phones = (patch.phones ?? contact.phones).map((phone) => ({
      // Only the server knows the time zones of a new number.
      timeZones: [],
      isWrongNumber: false,
      ...contact.phones.find(({ e164 }) => e164 === phone.e164),
      ...phone,
      ...(patch.timeZone && { timeZones: [patch.timeZone] }),
    }));
    return { ...contact, ...patch, phones };
  });
}

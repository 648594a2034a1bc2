import { suggestOutcome } from './activeCall';
import { formatDayAndTime, formatSeconds } from './dates';
import { getFullName } from './names';
import { getNextRevision } from './resultForm';

// Each function returns the `target` of `useResultForm` for one way of reaching the form.

const MAX_DURATION_SEC = 24 * 60 * 60;
const END_REASON_LABELS = { no_answer: 'Not answered', busy: 'Line busy', invalid_number: 'Not in service' };

function getContactFields(contact, call) {
  return {
    contactId: contact.id,
    name: getFullName(contact),
    openPledge: contact.openPledge,
    isDoNotCall: contact.doNotCall,
    askCents: call?.askCents ?? null,
  };
}

function describeActiveCall({ channel, durationSec, endReason }) {
  if (channel === 'logged') return 'Logged by hand';
  if (durationSec !== null) return formatSeconds(durationSec);
  return END_REASON_LABELS[endReason] ?? 'Call ended';
}

export function buildActiveCallTarget(activeCall) {
  const { attemptId, call, e164, startedAt, durationSec } = activeCall;
  return {
    ...getContactFields(call.contact, call),
    attemptId,
    description: describeActiveCall(activeCall),
    suggestedOutcome: suggestOutcome(activeCall),
    hasSharedNotes: activeCall.channel !== 'logged',
    resultFields: {
      callId: call.id,
      startedAt,
      e164,
      ...(durationSec !== null && { durationSec: Math.min(durationSec, MAX_DURATION_SEC) }),
    },
  };
}

/** For another user's `attempt`, which may be live or already have a result. `writes` are the unsent writes. */
export function buildListenerTarget({ attempt, call, writes }) {
  const { id: attemptId, callId, startedAt, callerName, endedAt, outcome } = attempt;
  return {
    ...getContactFields(call.contact, call),
    attemptId,
    description: callerName ? `With ${callerName}` : 'Call',
    suggestedOutcome: endedAt ? suggestOutcome(attempt) : null,
    hasSharedNotes: true,
    ...(outcome && { saved: attempt, storedNotes: attempt.notes }),
    resultFields: { callId, startedAt, revision: getNextRevision(attemptId, attempt.revision, writes) },
  };
}

/** For a call that came in. Without `call`, the call `newCallId` is created for the result. */
export function buildIncomingCallTarget({ contact, call, attemptId, newCallId, startedAt }) {
  const contactFields = getContactFields(contact, call);
  const payload = { callId: newCallId, contactId: contact.id };
  return {
    ...contactFields,
    attemptId,
    description: 'Logged by hand',
    resultFields: { callId: call?.id ?? newCallId, startedAt },
    precedingWrites: call ? [] : [{ type: 'createCall', subject: contactFields.name, payload }],
  };
}

/** For the correction of a saved `attempt`. `writes` are the unsent writes. */
export function buildCorrectionTarget({ contact, call, attempt, writes, timeZone }) {
  const { id: attemptId, callId, startedAt } = attempt;
  return {
    ...getContactFields(contact, call),
    attemptId,
    description: formatDayAndTime(startedAt, timeZone),
    saved: attempt,
    storedNotes: attempt.notes,
    resultFields: { callId, startedAt, revision: getNextRevision(attemptId, attempt.revision, writes) },
  };
}

/**
 * For the edit of a queued or refused `write`. A queued write may already have reached the server, so the
 * edit follows it as the next revision. `call` is undefined if it is not cached.
 */
export function buildWriteTarget({ write, call, writes, timeZone }) {
  const { attemptId, contactId, result } = write.payload;
  const { callId, startedAt = write.createdAt, e164, durationSec, notes } = result;
  const revision = getNextRevision(attemptId, 0, [write, ...writes]);
  return {
    ...(call && getContactFields(call.contact, call)),
    contactId,
    name: write.subject,
    attemptId,
    description: formatDayAndTime(startedAt, timeZone),
    refusal: write.refusal,
    saved: write.refusal?.fields?.pledgeId ? { ...result, pledgeId: null } : result,
    storedNotes: notes ?? '',
    resultFields: { callId, startedAt, e164, durationSec, notes, revision },
  };
}

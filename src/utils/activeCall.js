import { randomUUID } from 'expo-crypto';
import { getPreferredPhone } from './phones';

// An active call is the attempt that has no result yet. It is stored on the device as a draft.
// Its `phase` is an attempt state: `connecting`, `ringing`, `connected`, `ended` or `failed`.

const LIVE_PHASES = ['connecting', 'ringing', 'connected'];
const UNANSWERED_REASONS = ['no_answer', 'busy', 'invalid_number'];

export const getResultDraftKey = (id) => `result:${id}`;

export const getActiveCallDraftKey = (campaignId) => `active-call:${campaignId}`;

export function isLive(activeCall) {
  return LIVE_PHASES.includes(activeCall?.phase);
}

/** `sessionId` is the session that the Dialer continues with after the result, if any. */
export function createActiveCall({ call, e164, channel, sessionId = null }) {
  return {
    attemptId: randomUUID(),
    call,
    e164,
    channel,
    sessionId,
    phase: channel === 'logged' ? 'ended' : 'connecting',
    isAccepted: false,
    isHangUpRequested: false,
    isMachineDetected: false,
    startedAt: new Date().toISOString(),
    connectedAt: null,
    durationSec: null,
    endReason: null,
    errorCode: null,
  };
}

/** Returns `activeCall` with the server's state. A call that ended on the device never becomes live again. */
export function mergeAttempt(activeCall, attempt) {
  // The timer runs on the device's clock, which can differ from the server's.
  const clockOffsetMs = Date.parse(activeCall.startedAt) - Date.parse(attempt.startedAt);
  const isDurationMeasured = attempt.channel === 'app' && attempt.connectedAt && attempt.endedAt;
  // Audio cannot join a call that has already ended, and then the server knows the real cause.
  const isFailureExplained = activeCall.phase === 'failed' && UNANSWERED_REASONS.includes(attempt.endReason);
  return {
    ...activeCall,
    phase: isLive(activeCall) || isFailureExplained ? attempt.state : activeCall.phase,
    errorCode: isFailureExplained ? null : activeCall.errorCode,
    isAccepted: true,
    isMachineDetected: attempt.isMachineDetected,
    connectedAt:
      attempt.connectedAt && new Date(Date.parse(attempt.connectedAt) + clockOffsetMs).toISOString(),
    durationSec: activeCall.durationSec ?? (isDurationMeasured ? attempt.durationSec : null),
    endReason: attempt.endReason,
  };
}

/** Returns the outcome that is evident from how the call went, or null. */
export function suggestOutcome({ channel, connectedAt, endReason, errorCode, isMachineDetected }) {
  if (endReason === 'invalid_number') return 'wrong_number';
  if (isMachineDetected) return 'voicemail';
  const hasFailed = Boolean(errorCode) || endReason === 'error';
  return channel === 'app' && !connectedAt && !hasFailed ? 'no_answer' : null;
}

/** Returns the first usable number of `contact` after `e164`, or undefined. */
export function getNextPhone({ phones }, e164) {
  const index = phones.findIndex((phone) => phone.e164 === e164);
  return phones.slice(index + 1).find((phone) => !phone.isWrongNumber);
}

/** Returns the number `e164` of `contact`, or else the best one that the contact has. */
export function selectPhone(contact, e164) {
  return (
    contact.phones.find((phone) => phone.e164 === e164) ?? getPreferredPhone(contact) ?? contact.phones[0]
  );
}

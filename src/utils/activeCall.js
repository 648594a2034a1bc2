import { randomUUID } from 'expo-crypto';
import { getPreferredPhone } from './phones';

// An active call is the attempt that has no result yet. It is stored on the device as a draft.
// Its `phase` is an attempt state: `connecting`, `ringing`, `connected`, `ended` or `failed`.

const LIVE_PHASES = ['connecting', 'ringing', 'connected'];
const UNANSWERED_REASONS = ['no_answer', 'busy', 'invalid_number'];

/** The app cannot observe a call on the phone's own dialer, so `connected` has a label for that channel. */
export const PHASE_LABELS = {
  connecting: 'Connecting…',
  ringing: 'Ringing…',
  connected: 'On your phone',
  ended: 'Call ended',
  failed: 'Call failed',
};

export const getResultDraftKey = (id) => `result:${id}`;

export const getActiveCallDraftKey = (campaignId) => `active-call:${campaignId}`;

export function isLive(activeCall) {
  return LIVE_PHASES.includes(activeCall?.phase);
}

/** Returns true for the channels whose calls pass through the server: `app`, and `phone` ("Ring my phone"). */
export const isServerChannel = (channel) => channel === 'app' || channel === 'phone';

export const hasTimer = ({ phase, channel }) => phase === 'connected' && isServerChannel(channel);

/** Returns the route parameters that open the Dialer on `activeCall`. */
export function getDialerParams({ sessionId, call }) {
  return { sessionId, callId: call.id, contactId: call.contactId };
}

/** The audio also ends with every normal call. It was lost if the server then knows of no other cause. */
export function isDropped({ endReason, isAudioLost, voicemailDrop }, isOnline) {
  // After a voicemail, the server hangs up for the caller.
  if (voicemailDrop?.state === 'played') return false;
  if (endReason === 'dropped') return true;
  return isAudioLost && (endReason === null ? !isOnline : endReason === 'caller_hangup');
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
    isAudioLost: false,
    isCallerMuted: false,
    listeners: [],
    sentDigits: '',
    startedAt: new Date().toISOString(),
    connectedAt: null,
    durationSec: null,
    endReason: null,
    errorCode: null,
    voicemailId: null,
    voicemailDrop: null,
    isDetaching: false,
  };
}

/** Returns `activeCall` with the server's state. A call that ended on the device never becomes live again. */
export function mergeAttempt(activeCall, attempt) {
  // The timer runs on the device's clock, which can differ from the server's.
  const clockOffsetMs = Date.parse(activeCall.startedAt) - Date.parse(attempt.startedAt);
  const toDeviceTime = (time) => time && new Date(Date.parse(time) + clockOffsetMs).toISOString();
  const { voicemailId, voicemailDrop } = attempt;
  const isDurationMeasured = isServerChannel(attempt.channel) && attempt.connectedAt && attempt.endedAt;
  // Audio cannot join a call that has already ended, and then the server knows the real cause.
  const isFailureExplained = activeCall.phase === 'failed' && UNANSWERED_REASONS.includes(attempt.endReason);
  return {
    ...activeCall,
    phase: isLive(activeCall) || isFailureExplained ? attempt.state : activeCall.phase,
    errorCode: isFailureExplained ? null : activeCall.errorCode,
    isAccepted: true,
    isMachineDetected: attempt.isMachineDetected,
    isCallerMuted: attempt.isCallerMuted,
    listeners: attempt.listeners,
    connectedAt: toDeviceTime(attempt.connectedAt),
    voicemailId,
    voicemailDrop: voicemailDrop && {
      ...voicemailDrop,
      playbackStartedAt: toDeviceTime(voicemailDrop.playbackStartedAt),
    },
    durationSec: activeCall.durationSec ?? (isDurationMeasured ? attempt.durationSec : null),
    endReason: attempt.endReason,
  };
}

/** Returns the outcome that is evident from how the call went, or null. */
export function suggestOutcome({
  channel,
  connectedAt,
  endReason,
  errorCode,
  isMachineDetected,
  voicemailDrop,
}) {
  if (endReason === 'invalid_number') return 'wrong_number';
  if (isMachineDetected) return voicemailDrop?.reason === 'call_ended' ? 'no_answer' : 'voicemail';
  const hasFailed = Boolean(errorCode) || endReason === 'error' || endReason === 'dropped';
  return isServerChannel(channel) && !connectedAt && !hasFailed ? 'no_answer' : null;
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

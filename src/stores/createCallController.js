import { createStore } from 'zustand';
import { dialCall, hangUpAttempt } from '../api/services/attemptsApi';
import {
  createActiveCall,
  getActiveCallDraftKey,
  getResultDraftKey,
  isLive,
  mergeAttempt,
} from '../utils/activeCall';
import { createCallAudioStore } from './createCallAudioStore';
import { setDraft } from './createDraftStore';

/** Returns the stored call of an earlier launch as ended, or null if there is none or its result is queued. */
function restoreActiveCall(draft, closedAttemptIds) {
  if (!draft || closedAttemptIds.has(draft.attemptId)) return null;
  const hasLostAudio = isLive(draft) && draft.channel === 'app';
  return { ...draft, phase: 'ended', isHangUpRequested: draft.isHangUpRequested || hasLostAudio };
}

/**
 * Owns the user's one call in a campaign, from the dial until its result is saved or discarded. `store` holds:
 *
 * - `activeCall`: see `createActiveCall`
 * - `refusal`: `{ callId, code, details }` if the last dial was not allowed
 * - `completedCallIds`: the calls that got a result since the launch, in order
 * - `canResume`: true until a call is opened or `markResumeChecked` is called
 */
export function createCallController({ adapters, campaignId, workspace: { draftStore, writeQueue } }) {
  const draftKey = getActiveCallDraftKey(campaignId);
  const closedAttemptIds = new Set(
    writeQueue.store.getState().writes.map(({ payload }) => payload.attemptId),
  );
  const audioStore = createCallAudioStore(adapters.callAudio);
  const store = createStore(() => ({
    activeCall: restoreActiveCall(draftStore.getState().drafts[draftKey], closedAttemptIds),
    refusal: null,
    completedCallIds: [],
    canResume: true,
  }));

  const getActiveCall = () => store.getState().activeCall;
  const isCurrent = (attemptId) => getActiveCall()?.attemptId === attemptId;
  const isCurrentAndLive = (attemptId) => isCurrent(attemptId) && isLive(getActiveCall());
  const updateActiveCall = (changes) => setActiveCall({ ...getActiveCall(), ...changes });
  // If this request is lost, `applyAttempt` repeats it. Saving or discarding the attempt also hangs up.
  const sendHangUp = (attemptId) => hangUpAttempt(attemptId).catch(() => {});

  function setActiveCall(activeCall, otherState) {
    if (isLive(getActiveCall()) && !isLive(activeCall)) audioStore.getState().disconnect();
    store.setState({ activeCall, ...otherState });
    setDraft(draftStore, draftKey, activeCall ?? undefined);
  }

  function openCall(activeCall) {
    setActiveCall(activeCall, { refusal: null, canResume: false });
  }

  function closeCall(otherState) {
    const { attemptId } = getActiveCall();
    closedAttemptIds.add(attemptId);
    setActiveCall(null, otherState);
    setDraft(draftStore, getResultDraftKey(attemptId), undefined);
  }

  function refuseCall({ code, details }) {
    closeCall({ refusal: { callId: getActiveCall().call.id, code, details } });
  }

  function failCall(errorCode) {
    updateActiveCall({ phase: 'failed', errorCode, isHangUpRequested: true });
    sendHangUp(getActiveCall().attemptId);
  }

  /** Ends the call on the device at once, without waiting for the server. */
  function hangUp() {
    if (!isLive(getActiveCall())) return;
    const { attemptId, connectedAt, isAccepted } = getActiveCall();
    const durationSec = connectedAt && Math.max(0, Math.round((Date.now() - Date.parse(connectedAt)) / 1000));
    updateActiveCall({ phase: 'ended', isHangUpRequested: true, durationSec });
    if (isAccepted) sendHangUp(attemptId);
  }

  /** The previous attempt is still live on the server if its hang-up was lost and its result is not sent yet. */
  async function requestDial(callId, input) {
    try {
      return await dialCall(callId, input);
    } catch (error) {
      if (error.code !== 'caller_busy' || !closedAttemptIds.has(error.details.attemptId)) throw error;
      await hangUpAttempt(error.details.attemptId);
      return dialCall(callId, input);
    }
  }

  async function connectCaller({ attemptId, channel }, phone, audio) {
    try {
      if (channel === 'device') await adapters.phoneDialer.openDialer(phone);
      else await audioStore.getState().connect(audio, hangUp);
      if (!isLive(getActiveCall())) audioStore.getState().disconnect();
    } catch {
      if (isCurrentAndLive(attemptId)) failCall(channel === 'device' ? 'dialer_failed' : 'audio_failed');
    }
  }

  function applyAttempt(attempt) {
    if (!isCurrent(attempt.id)) return;
    setActiveCall(mergeAttempt(getActiveCall(), attempt));
    if (getActiveCall().isHangUpRequested && !attempt.endedAt) sendHangUp(attempt.id);
  }

  /** Has no effect while there is an active call. Resolves to the refusal, if the dial was not allowed. */
  async function dial({ call, phone, channel, sessionId, isOutsideHoursConfirmed }) {
    if (getActiveCall()) return null;
    const activeCall = createActiveCall({ call, e164: phone.e164, channel, sessionId });
    const { attemptId, e164 } = activeCall;
    openCall(activeCall);

    const hasMicrophone = channel !== 'app' || (await adapters.callAudio.requestMicrophone());
    if (!isCurrentAndLive(attemptId)) return null;
    if (!hasMicrophone) {
      refuseCall({ code: 'microphone_denied' });
      return store.getState().refusal;
    }

    // The permission prompt can stay open for any time.
    updateActiveCall({ startedAt: new Date().toISOString() });
    try {
      const input = { attemptId, e164, channel, isOutsideHoursConfirmed };
      const { attempt, audio } = await requestDial(call.id, input);
      if (!isCurrent(attemptId)) sendHangUp(attemptId);
      applyAttempt(attempt);
      if (isCurrentAndLive(attemptId)) await connectCaller(activeCall, phone, audio);
    } catch (error) {
      if (!isCurrentAndLive(attemptId)) return null;
      // Without a response, or after a server error, the call may have been placed.
      if (error.status >= 400 && error.status < 500) refuseCall(error);
      else failCall(error.code);
    }
    return store.getState().refusal;
  }

  return {
    store,
    audioStore,
    dial,
    hangUp,
    applyAttempt,
    isAttemptClosed: (attemptId) => closedAttemptIds.has(attemptId),
    clearRefusal: () => store.setState({ refusal: null }),
    markResumeChecked: () => store.setState({ canResume: false }),
    /** Opens the result of a failed call. */
    acknowledgeFailure: () => updateActiveCall({ phase: 'ended' }),

    /** Opens the result of `call` without dialing. */
    logCall({ call, e164, sessionId }) {
      if (!getActiveCall()) openCall(createActiveCall({ call, e164, sessionId, channel: 'logged' }));
    },

    /** Opens the result of an `attempt` that only the server knows. It may be live on another phone. */
    adoptAttempt(attempt, call) {
      const { id: attemptId, e164, channel, sessionId, startedAt } = attempt;
      const activeCall = createActiveCall({ call, e164, channel, sessionId });
      openCall(mergeAttempt({ ...activeCall, attemptId, startedAt, phase: 'ended' }, attempt));
    },

    /** Closes the attempt. With `isCallCompleted`, its call is not offered again in the current pass. */
    closeAttempt(attemptId, { isCallCompleted }) {
      if (!isCurrent(attemptId)) return;
      const { activeCall, completedCallIds } = store.getState();
      closeCall(isCallCompleted ? { completedCallIds: [...completedCallIds, activeCall.call.id] } : {});
    },
  };
}

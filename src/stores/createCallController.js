import { createStore } from 'zustand';
import { dialCall, hangUpAttempt, sendDigits, setCallerMuted } from '../api/services/attemptsApi';
import { acknowledgeDisclosure, removeListener } from '../api/services/conferencesApi';
import { cancelVoicemailDrop, detachCaller, requestVoicemailDrop } from '../api/services/voicemailsApi';
import {
  createActiveCall,
  getActiveCallDraftKey,
  getResultDraftKey,
  isLive,
  mergeAttempt,
} from '../utils/activeCall';
import { getFullName } from '../utils/names';
import { createCallAudioStore } from './createCallAudioStore';
import { setDraft } from './createDraftStore';
import { createSharedNotes } from './createSharedNotes';

const CLOSING_WRITE_TYPES = ['saveResult', 'discardAttempt'];

/**
 * Returns the stored call of an earlier launch, or null if there is none or its result is queued. Only a call
 * on the `phone` channel outlives the app; any other is returned as ended.
 */
function restoreActiveCall(draft, closedAttemptIds) {
  if (!draft || closedAttemptIds.has(draft.attemptId)) return null;
  if (!isLive(draft)) return { ...draft, phase: 'ended' };
  // The response to the dial may have been lost with the app, so the server is asked in any case.
  if (draft.channel === 'phone') return { ...draft, isAccepted: true };
  const isAudioLost = draft.channel === 'app';
  return { ...draft, phase: 'ended', isAudioLost, isHangUpRequested: isAudioLost };
}

/**
 * Owns the user's one call in a campaign, from the dial until its result is saved or discarded. `store` holds:
 *
 * - `activeCall`: see `createActiveCall`
 * - `refusal`: `{ callId, code, details }` if the last dial was not allowed
 * - `completedCallIds`: the calls that got a result since the launch, in order
 * - `passStartIndex`: the index in `completedCallIds` at which the Dialer's latest pass began
 * - `canResume`: true until a call is opened or `markResumeChecked` is called
 */
export function createCallController({ adapters, campaignId, workspace }) {
  const { draftStore, writeQueue } = workspace;
  const draftKey = getActiveCallDraftKey(campaignId);
  const closedAttemptIds = new Set(
    writeQueue.store
      .getState()
      .writes.filter(({ type }) => CLOSING_WRITE_TYPES.includes(type))
      .map(({ payload }) => payload.attemptId),
  );
  const audioStore = createCallAudioStore(adapters.callAudio);
  const sharedNotes = createSharedNotes({ campaignId, workspace });
  const store = createStore(() => ({
    activeCall: restoreActiveCall(draftStore.getState().drafts[draftKey], closedAttemptIds),
    refusal: null,
    completedCallIds: [],
    passStartIndex: 0,
    canResume: true,
  }));
  let lastDigitRequest = Promise.resolve();

  const getActiveCall = () => store.getState().activeCall;
  const isCurrent = (attemptId) => getActiveCall()?.attemptId === attemptId;
  const isCurrentAndLive = (attemptId) => isCurrent(attemptId) && isLive(getActiveCall());
  const updateActiveCall = (changes) => setActiveCall({ ...getActiveCall(), ...changes });
  // If this request is lost, `applyAttempt` repeats it. Saving or discarding the attempt also hangs up.
  const sendHangUp = (attemptId) => hangUpAttempt(attemptId).then(mergeIfCurrent, () => {});

  function setActiveCall(activeCall, otherState) {
    if (isLive(getActiveCall()) && !isLive(activeCall)) audioStore.getState().disconnect();
    store.setState({ activeCall, ...otherState });
    setDraft(draftStore, draftKey, activeCall ?? undefined);
  }

  function mergeIfCurrent(attempt) {
    if (!isCurrent(attempt.id)) return;
    setActiveCall(mergeAttempt(getActiveCall(), attempt));
    sharedNotes.applyAttempt(attempt);
  }

  function openCall(activeCall) {
    sharedNotes.retainAttempt(activeCall.attemptId);
    setActiveCall(activeCall, { refusal: null, canResume: false });
  }

  function closeCall(otherState) {
    const { attemptId, isAccepted } = getActiveCall();
    closedAttemptIds.add(attemptId);
    // Without an attempt on the server, an edit could never be sent.
    if (!isAccepted) sharedNotes.clearEdit(attemptId, sharedNotes.getEditedText(attemptId));
    sharedNotes.retainAttempt(null);
    setActiveCall(null, otherState);
    setDraft(draftStore, getResultDraftKey(attemptId), undefined);
  }

  /** Closes the attempt. With `isCallCompleted`, its call is not offered again in the current pass. */
  function closeAttempt(attemptId, { isCallCompleted }) {
    if (!isCurrent(attemptId)) return;
    const { activeCall, completedCallIds } = store.getState();
    closeCall(isCallCompleted ? { completedCallIds: [...completedCallIds, activeCall.call.id] } : {});
  }

  function refuseCall({ code, details }) {
    closeCall({ refusal: { callId: getActiveCall().call.id, code, details } });
  }

  function failCall(errorCode) {
    updateActiveCall({ phase: 'failed', errorCode, isHangUpRequested: true });
    sendHangUp(getActiveCall().attemptId);
  }

  /** Ends the call on the device at once. Resolves when the request to the server has finished or failed. */
  async function hangUp({ isAudioLost = false } = {}) {
    if (!isLive(getActiveCall())) return;
    const { attemptId, connectedAt, isAccepted } = getActiveCall();
    const durationSec = connectedAt && Math.max(0, Math.round((Date.now() - Date.parse(connectedAt)) / 1000));
    updateActiveCall({ phase: 'ended', isHangUpRequested: true, isAudioLost, durationSec });
    if (isAccepted) await sendHangUp(attemptId);
  }

  /** The previous attempt is still live on the server if its hang-up was lost and its result is not sent yet. */
  async function requestDial(callId, input) {
    const sendDial = input.voicemailId ? requestVoicemailDrop : dialCall;
    try {
      return await sendDial(callId, input);
    } catch (error) {
      if (error.code !== 'caller_busy' || !closedAttemptIds.has(error.details.attemptId)) throw error;
      await hangUpAttempt(error.details.attemptId);
      return sendDial(callId, input);
    }
  }

  function handleAudioLoss() {
    // Detaching ends the caller's audio, and the contact's leg must stay up.
    if (!getActiveCall()?.isDetaching) hangUp({ isAudioLost: true });
  }

  async function connectCaller({ attemptId, channel }, phone, audio) {
    // The server rings the user's phone.
    if (channel === 'phone') return;
    try {
      if (channel === 'device') await adapters.phoneDialer.openDialer(phone);
      else await audioStore.getState().connect(audio, handleAudioLoss);
      if (!isLive(getActiveCall())) audioStore.getState().disconnect();
    } catch {
      if (isCurrentAndLive(attemptId)) failCall(channel === 'device' ? 'dialer_failed' : 'audio_failed');
    }
  }

  function applyAttempt(attempt) {
    if (!isCurrent(attempt.id)) return;
    if (attempt.voicemailDrop?.isDetached) {
      closeAttempt(attempt.id, { isCallCompleted: true });
      return;
    }
    mergeIfCurrent(attempt);
    if (getActiveCall().isHangUpRequested && !attempt.endedAt) sendHangUp(attempt.id);
  }

  /**
   * Has no effect while there is an active call. Resolves to the refusal, if the dial was not allowed.
   * The shared notes start as `initialNotes`. With `voicemailId`, that recording's drop is requested.
   */
  async function dial({
    call,
    phone,
    channel,
    sessionId,
    isOutsideHoursConfirmed,
    initialNotes,
    voicemailId,
  }) {
    if (getActiveCall()) return null;
    const activeCall = createActiveCall({ call, e164: phone.e164, channel, sessionId });
    const { attemptId, e164 } = activeCall;
    openCall(activeCall);
    if (initialNotes) sharedNotes.editText(attemptId, initialNotes, getFullName(call.contact));

    const hasMicrophone = channel !== 'app' || (await adapters.callAudio.requestMicrophone());
    if (!isCurrentAndLive(attemptId)) return null;
    if (!hasMicrophone) {
      refuseCall({ code: 'microphone_denied' });
      return store.getState().refusal;
    }

    // The permission prompt can stay open for any time.
    updateActiveCall({ startedAt: new Date().toISOString() });
    try {
      const input = { attemptId, e164, channel, isOutsideHoursConfirmed, voicemailId };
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

  async function requestDrop(voicemailId) {
    const { attemptId, call } = getActiveCall();
    applyAttempt((await requestVoicemailDrop(call.id, { attemptId, voicemailId })).attempt);
  }

  /** Leaves the call to its voicemail drop and closes it. The server saves its result. */
  async function detach() {
    const { attemptId } = getActiveCall();
    updateActiveCall({ isDetaching: true });
    try {
      applyAttempt(await detachCaller(attemptId));
    } finally {
      if (isCurrent(attemptId)) updateActiveCall({ isDetaching: false });
    }
  }

  /** Sends `digit` after the earlier ones, and adds it to `sentDigits`. Rejects with a `RequestError`. */
  async function sendDigit(digit) {
    const { attemptId } = getActiveCall();
    const request = lastDigitRequest.then(() => sendDigits(attemptId, digit));
    lastDigitRequest = request.catch(() => {});
    await request;
    if (isCurrent(attemptId)) updateActiveCall({ sentDigits: getActiveCall().sentDigits + digit });
  }

  return {
    store,
    audioStore,
    sharedNotes,
    sendDigit,
    dial,
    hangUp,
    applyAttempt,
    closeAttempt,
    isAttemptClosed: (attemptId) => closedAttemptIds.has(attemptId),
    clearRefusal: () => store.setState({ refusal: null }),
    markResumeChecked: () => store.setState({ canResume: false }),
    setPassStartIndex: (passStartIndex) => store.setState({ passStartIndex }),
    /** Opens the result of a failed call. */
    acknowledgeFailure: () => updateActiveCall({ phase: 'ended' }),

    // These reject with a `RequestError`.
    requestDrop,
    detach,
    cancelDrop: () => cancelVoicemailDrop(getActiveCall().attemptId).then(applyAttempt),
    setCallerMuted: (isMuted) => setCallerMuted(getActiveCall().attemptId, isMuted).then(applyAttempt),
    removeListener: (userId) => removeListener(getActiveCall().attemptId, userId).then(applyAttempt),
    acknowledgeDisclosure: (listenerIds) =>
      acknowledgeDisclosure(getActiveCall().attemptId, listenerIds).then(applyAttempt),

    /** Returns a function that stops the audio and the shared notes. */
    start() {
      sharedNotes.retainAttempt(getActiveCall()?.attemptId ?? null);
      const stopSharedNotes = sharedNotes.start();
      return () => {
        stopSharedNotes();
        audioStore.getState().disconnect();
      };
    },

    /** Opens the result of `call` without dialing. */
    logCall({ call, e164, sessionId }) {
      if (!getActiveCall()) openCall(createActiveCall({ call, e164, sessionId, channel: 'logged' }));
    },

    /**
     * Opens an `attempt` that only the server knows. A call on the `phone` channel continues; any other opens
     * its result, and may be live on another device.
     */
    adoptAttempt(attempt, call) {
      const { id: attemptId, e164, channel, sessionId, startedAt } = attempt;
      const activeCall = createActiveCall({ call, e164, channel, sessionId });
      const phase = channel === 'phone' ? attempt.state : 'ended';
      openCall(mergeAttempt({ ...activeCall, attemptId, startedAt, phase }, attempt));
      sharedNotes.applyAttempt(attempt);
    },
  };
}

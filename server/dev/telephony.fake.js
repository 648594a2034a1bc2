import { setTimeout } from 'node:timers/promises';

const RINGING = { delayMs: 400, type: 'ringing' };
const ANSWERED = { delayMs: 1500, type: 'answered' };
const MACHINE_DETECTED = { delayMs: 1500, type: 'machineDetected' };
const PLAYBACK_DURATION_MS = 3000;
/** Events that report no change of call state, and so do not cancel a scenario. */
const PASSIVE_EVENT_TYPES = ['listenerLeft', 'callerSpoke'];

/** The events of each way in which a call can be answered. `manual` emits none; use `emitEvent`. */
export const CALL_SCENARIOS = {
  answer: [RINGING, ANSWERED, { delayMs: 1500, type: 'voicemailUnavailable', reason: 'human' }],
  machine: [RINGING, ANSWERED, MACHINE_DETECTED, { delayMs: 4000, type: 'voicemailReady' }],
  ring_out: [RINGING, { delayMs: 4000, type: 'ended', reason: 'no_answer' }],
  busy: [{ delayMs: 800, type: 'ended', reason: 'busy' }],
  invalid_number: [{ delayMs: 600, type: 'ended', reason: 'invalid_number' }],
  manual: [],
};

const VOICEMAIL_STATES_BY_EVENT_TYPE = {
  voicemailReady: 'ready',
  voicemailUnavailable: 'unavailable',
  playbackEnded: 'unavailable',
};

const waitUnreferenced = (delayMs) => setTimeout(delayMs, undefined, { ref: false });

/**
 * A telephony adapter that places no calls. The adapter interface follows. Every method but `onEvent` is
 * asynchronous, may be called in any server process, and has no effect on an unknown or ended call.
 *
 * - `placeCall({ attemptId, e164, extension, callerIdE164, callerLine? })`: dials `e164`, and sends
 *   `extension` after the answer. The caller must join by WebRTC within about 10 s. With
 *   `callerLine: { userId, e164 }` ("Ring my phone") it first rings that number, unless the user's line is
 *   open, and dials the contact after a key press on it. The line stays open for the next call. A caller who
 *   does not join or accept ends the call as `dropped`.
 * - `getCallerAudio(attemptId)`, `getListenerAudio(attemptId, userId)`: what the app's `callAudio.connect`
 *   needs to join that call and nothing else, or null if it has ended or is detached. A listener is muted.
 * - `removeListener(attemptId, userId)`: hangs up the listener and revokes the credentials
 * - `sendDigits(attemptId, digits)`: sends `0-9`, `*` and `#` to a contact who has answered
 * - `setCallerMuted(attemptId, isMuted)`: mutes a caller who has joined, at the media server, for this call
 * - `convertRecording(audioBuffer)`: returns the Buffer that `audioUrl` must serve, as `audio/wav`. Rejects if
 *   the input is not m4a, webm, wav or mp3 audio.
 * - `playRecording(attemptId, { audioUrl })`: plays to the contact only, at most once a call. Unless the last
 *   of the call's voicemail events is `voicemailReady`, nothing plays and `playbackEnded` is `failed`.
 *   A request during a playback is ignored. The call stays up afterwards: call `hangUp`.
 * - `detachCaller(attemptId)`: removes the caller and the listeners, without an event, and keeps the contact's
 *   leg. A line stays open and is free for the next call. No effect before the answer. A detached call ends
 *   after 150 s at the latest, and as `error` when its analysis is lost, as in a restart.
 * - `hangUp(attemptId)`: ends the call but not the caller's line. `ended` may still follow.
 * - `closeLine(userId)`: hangs up the line; a call on it ends as `dropped`
 * - `isLineOpen(userId)`: true from the key press until the line is hung up
 * - `placeCodeCall({ e164, code })`: speaks `code` to the number
 * - `listLiveAttemptIds()`
 * - `start()`, `stop()`: begin and end the delivery of events. `startServer` calls them.
 *   Calls outlive `stop()`.
 * - `onEvent(listener)`: one process receives the events, in order for each call:
 *   - `{ attemptId, type: 'ringing' | 'answered' }`; `answered` may repeat after `resync`
 *   - `{ attemptId, type: 'machineDetected' }`: answering-machine detection (AMD) reported a machine
 *   - `{ attemptId, type: 'voicemailReady' }`: AMD reported a machine, a beep followed within 60 s of the answer,
 *     and 1 s of silence followed the beep
 *   - `{ attemptId, type: 'voicemailUnavailable', reason }`: final, and may follow `voicemailReady`. `reason` is
 *     `human` (AMD reported one, or the caller conversed before the beep), `no_beep` (60 s passed, or the
 *     analysis was lost) or `speech` (the far end spoke after the beep).
 *   - `{ attemptId, type: 'callerSpoke' }`: once, when the caller first speaks after the answer. Not emitted
 *     once a playback has started.
 *   - `{ attemptId, type: 'playbackEnded', reason }`: `finished`, `interrupted` (the far end spoke) or `failed`.
 *     Not emitted if the call ends first. `failed` also follows a lost analysis, with or without a playback.
 *   - `{ attemptId, type: 'ended', reason }`, where `reason` is `caller_hangup`, `contact_hangup`,
 *     `no_answer`, `busy`, `invalid_number`, `error` or `dropped` (the caller's leg was lost)
 *   - `{ attemptId, type: 'listenerLeft', userId }`: the listener hung up or was lost. Not emitted for the
 *     listeners of a call that ends. May follow `removeListener`.
 *   - `{ type: 'lineChanged', userId }`: `isLineOpen(userId)` may have changed
 *   - `{ type: 'resync' }`: events may have been missed, so end the attempts not in `listLiveAttemptIds()`
 *
 * The other members inspect and control the fake. `wait(delayMs)` is awaited before each scenario event.
 * A line opens at once. A live call lists its `listenerIds`, `sentDigits`, `isCallerMuted`, `isDetached`,
 * `voicemailState` and the `playedAudioUrl`. A playback finishes by itself, except in the `manual` scenario.
 */
export function createFakeTelephony({ defaultScenario = 'answer', wait = waitUnreferenced } = {}) {
  const liveCalls = new Map();
  const placedCalls = [];
  const codeCalls = [];
  const openLineUserIds = new Set();
  const playingAttemptIds = new Set();
  const scenariosByNumber = new Map();
  let nextScenario = null;
  let listener = async () => {};

  const isJoinable = (attemptId) => liveCalls.get(attemptId)?.isDetached === false;

  function updateCall(attemptId, getChanges) {
    const call = liveCalls.get(attemptId);
    if (call) Object.assign(call, getChanges(call));
  }

  async function removeListener(attemptId, userId) {
    updateCall(attemptId, ({ listenerIds }) => ({ listenerIds: listenerIds.filter((id) => id !== userId) }));
  }

  async function deliverEvent(event) {
    if (event.attemptId && !liveCalls.has(event.attemptId)) return;
    if (event.type === 'answered') updateCall(event.attemptId, () => ({ isAnswered: true }));
    if (event.type === 'ended') liveCalls.delete(event.attemptId);
    if (event.type === 'listenerLeft') await removeListener(event.attemptId, event.userId);
    const voicemailState = VOICEMAIL_STATES_BY_EVENT_TYPE[event.type];
    if (voicemailState) updateCall(event.attemptId, () => ({ voicemailState }));
    await listener(event);
  }

  /** Emits `event`. A change of call state cancels the rest of the scenario, which could contradict it. */
  function emitEvent(event) {
    if (!PASSIVE_EVENT_TYPES.includes(event.type)) playingAttemptIds.delete(event.attemptId);
    return deliverEvent(event);
  }

  async function playScenario(attemptId, scenario) {
    playingAttemptIds.add(attemptId);
    for (const { delayMs, ...event } of CALL_SCENARIOS[scenario]) {
      await wait(delayMs);
      if (!playingAttemptIds.has(attemptId)) return;
      await deliverEvent({ attemptId, ...event });
    }
    playingAttemptIds.delete(attemptId);
  }

  /** Returns and clears the scenario for a call to `e164`. One set for that number takes precedence. */
  function consumeScenario(e164) {
    const scenario = scenariosByNumber.get(e164) ?? nextScenario ?? defaultScenario;
    if (scenariosByNumber.has(e164)) scenariosByNumber.delete(e164);
    else nextScenario = null;
    return scenario;
  }

  async function finishPlayback(call) {
    await wait(PLAYBACK_DURATION_MS);
    if (call.voicemailState !== 'playing') return;
    await deliverEvent({ attemptId: call.attemptId, type: 'playbackEnded', reason: 'finished' });
  }

  async function playRecording(attemptId, { audioUrl }) {
    const call = liveCalls.get(attemptId);
    if (!call || call.voicemailState === 'playing') return;
    if (call.voicemailState !== 'ready') {
      await listener({ attemptId, type: 'playbackEnded', reason: 'failed' });
      return;
    }
    Object.assign(call, { voicemailState: 'playing', playedAudioUrl: audioUrl });
    if (call.scenario !== 'manual') finishPlayback(call);
  }

  async function openLine(userId) {
    if (openLineUserIds.has(userId)) return;
    openLineUserIds.add(userId);
    await deliverEvent({ type: 'lineChanged', userId });
  }

  return {
    async placeCall(call) {
      const placedCall = { ...call, scenario: consumeScenario(call.e164) };
      placedCalls.unshift(placedCall);
      liveCalls.set(call.attemptId, {
        ...placedCall,
        listenerIds: [],
        sentDigits: '',
        isCallerMuted: false,
        isDetached: false,
        voicemailState: 'pending',
      });
      if (call.callerLine) await openLine(call.callerLine.userId);
      playScenario(call.attemptId, placedCall.scenario);
    },
    getCallerAudio: async (attemptId) => (isJoinable(attemptId) ? { conferenceId: attemptId } : null),
    async getListenerAudio(attemptId, userId) {
      if (!isJoinable(attemptId)) return null;
      updateCall(attemptId, ({ listenerIds }) => ({ listenerIds: [...new Set([...listenerIds, userId])] }));
      return { conferenceId: attemptId, listenerId: userId };
    },
    removeListener,
    async sendDigits(attemptId, digits) {
      updateCall(attemptId, ({ sentDigits }) => ({ sentDigits: sentDigits + digits }));
    },
    async setCallerMuted(attemptId, isCallerMuted) {
      updateCall(attemptId, () => ({ isCallerMuted }));
    },
    convertRecording: async (audioBuffer) => audioBuffer,
    playRecording,
    async detachCaller(attemptId) {
      updateCall(attemptId, ({ isAnswered }) => isAnswered && { isDetached: true, listenerIds: [] });
    },
    async hangUp(attemptId) {
      liveCalls.delete(attemptId);
    },
    async closeLine(userId) {
      if (!openLineUserIds.delete(userId)) return;
      const call = [...liveCalls.values()].find(
        ({ callerLine, isDetached }) => !isDetached && callerLine?.userId === userId,
      );
      if (call) await emitEvent({ attemptId: call.attemptId, type: 'ended', reason: 'dropped' });
      await deliverEvent({ type: 'lineChanged', userId });
    },
    isLineOpen: async (userId) => openLineUserIds.has(userId),
    async placeCodeCall(codeCall) {
      codeCalls.unshift(codeCall);
    },
    listLiveAttemptIds: async () => [...liveCalls.keys()],
    start: () => deliverEvent({ type: 'resync' }),
    async stop() {
      playingAttemptIds.clear();
    },
    onEvent(eventListener) {
      listener = eventListener;
    },

    emitEvent,
    placedCalls,
    codeCalls,
    getLiveCalls: () => [...liveCalls.values()],
    getNextScenario: () => nextScenario ?? defaultScenario,
    setNextScenario(scenario, e164) {
      if (e164) scenariosByNumber.set(e164, scenario);
      else nextScenario = scenario;
    },
  };
}

import { setTimeout } from 'node:timers/promises';

const RINGING = { delayMs: 400, type: 'ringing' };
const ANSWERED = { delayMs: 1500, type: 'answered' };

/** The events of each way in which a call can be answered. `manual` emits none; use `emitEvent`. */
export const CALL_SCENARIOS = {
  answer: [RINGING, ANSWERED],
  machine: [RINGING, ANSWERED, { delayMs: 1500, type: 'machineDetected' }],
  ring_out: [RINGING, { delayMs: 4000, type: 'ended', reason: 'no_answer' }],
  busy: [{ delayMs: 800, type: 'ended', reason: 'busy' }],
  invalid_number: [{ delayMs: 600, type: 'ended', reason: 'invalid_number' }],
  manual: [],
};

const waitUnreferenced = (delayMs) => setTimeout(delayMs, undefined, { ref: false });

/**
 * A telephony adapter that places no calls. The adapter interface is:
 *
 * - `placeCall({ attemptId, e164, extension, callerIdE164 })`
 * - `getCallerAudio(attemptId)`: what the app's `callAudio.connect` needs to join the call
 * - `hangUp(attemptId)`: no effect on an unknown or ended call
 * - `placeCodeCall({ e164, code })`: speaks `code` to the number
 * - `onEvent(listener)`: events are `{ attemptId, type, reason? }`, in order for each call
 *
 * The other members inspect and control the fake. `wait(delayMs)` is awaited before each scenario event.
 */
export function createFakeTelephony({ defaultScenario = 'answer', wait = waitUnreferenced } = {}) {
  const liveCalls = new Map();
  const placedCalls = [];
  const codeCalls = [];
  const playingAttemptIds = new Set();
  const scenariosByNumber = new Map();
  let nextScenario = null;
  let listener = async () => {};

  async function deliverEvent({ attemptId, type, reason }) {
    if (!liveCalls.has(attemptId)) return;
    if (type === 'ended') liveCalls.delete(attemptId);
    await listener({ attemptId, type, reason });
  }

  /** Emits `event` and cancels the rest of the call's scenario, which could contradict it. */
  function emitEvent(event) {
    playingAttemptIds.delete(event.attemptId);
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

  return {
    async placeCall(call) {
      const placedCall = { ...call, scenario: consumeScenario(call.e164) };
      placedCalls.unshift(placedCall);
      liveCalls.set(call.attemptId, placedCall);
      playScenario(call.attemptId, placedCall.scenario);
    },
    getCallerAudio: async (attemptId) => ({ conferenceId: attemptId }),
    async hangUp(attemptId) {
      liveCalls.delete(attemptId);
    },
    async placeCodeCall(codeCall) {
      codeCalls.unshift(codeCall);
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

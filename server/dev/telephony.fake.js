import { setTimeout as delay } from 'node:timers/promises';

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

/**
 * A telephony adapter that places no calls. The adapter interface is:
 *
 * - `placeCall({ attemptId, e164, extension, callerIdE164 })`
 * - `getCallerAudio(attemptId)`: what the app's `callAudio.connect` needs to join the call
 * - `hangUp(attemptId)`: no effect on an unknown or ended call
 * - `placeCodeCall({ e164, code })`: speaks `code` to the number
 * - `onEvent(listener)`: events are `{ attemptId, type, reason? }`, in order for each call
 *
 * The other members inspect and control the fake.
 */
export function createFakeTelephony({ defaultScenario = 'answer' } = {}) {
  const liveCalls = new Map();
  const placedCalls = [];
  const codeCalls = [];
  let nextScenario = null;
  let listener = async () => {};

  async function emitEvent({ attemptId, type, reason }) {
    if (!liveCalls.has(attemptId)) return;
    if (type === 'ended') liveCalls.delete(attemptId);
    await listener({ attemptId, type, reason });
  }

  async function playScenario(attemptId, scenario) {
    for (const { delayMs, ...event } of CALL_SCENARIOS[scenario]) {
      await delay(delayMs, undefined, { ref: false });
      await emitEvent({ attemptId, ...event });
    }
  }

  return {
    async placeCall(call) {
      const placedCall = { ...call, scenario: nextScenario ?? defaultScenario };
      nextScenario = null;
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
    setNextScenario(scenario) {
      nextScenario = scenario;
    },
  };
}

import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createFakeTelephony } from '../dev/telephony.fake.js';

const CALL = { attemptId: 'attempt-1', e164: '+13125550142' };
const OTHER_CALL = { attemptId: 'attempt-2', e164: '+13125550143' };

/** Without delays, a scenario runs in microtasks, so it has finished after `await setImmediate()`. */
function createTelephony({ wait = async () => {} } = {}) {
  const telephony = createFakeTelephony({ wait });
  const events = [];
  telephony.onEvent(async ({ type, reason }) => events.push(reason ? `${type}:${reason}` : type));
  return { telephony, events };
}

describe('fake telephony', () => {
  it.each([
    ['answer', ['ringing', 'answered', 'voicemailUnavailable:human'], 1],
    ['machine', ['ringing', 'answered', 'machineDetected', 'voicemailReady'], 1],
    ['ring_out', ['ringing', 'ended:no_answer'], 0],
    ['busy', ['ended:busy'], 0],
    ['invalid_number', ['ended:invalid_number'], 0],
    ['manual', [], 1],
  ])('plays the scenario %s', async (scenario, expectedEvents, expectedLiveCallCount) => {
    const { telephony, events } = createTelephony();
    telephony.setNextScenario(scenario);

    await telephony.placeCall(CALL);
    await setImmediate();

    expect(events).toEqual(expectedEvents);
    expect(telephony.getLiveCalls()).toHaveLength(expectedLiveCallCount);
  });

  it.each([undefined, CALL.e164])('applies a scenario with e164 %s to one call only', async (e164) => {
    const { telephony } = createTelephony();
    telephony.setNextScenario('busy', e164);

    await telephony.placeCall(CALL);
    await telephony.placeCall({ ...CALL, attemptId: 'attempt-2' });

    expect(telephony.placedCalls.map((call) => call.scenario)).toEqual(['answer', 'busy']);
  });

  it('keeps the scenario of a number while another number is called', async () => {
    const { telephony } = createTelephony();
    telephony.setNextScenario('busy', CALL.e164);

    await telephony.placeCall(OTHER_CALL);
    await telephony.placeCall(CALL);

    expect(telephony.placedCalls).toMatchObject([
      { ...CALL, scenario: 'busy' },
      { ...OTHER_CALL, scenario: 'answer' },
    ]);
  });

  it('cancels the scenario of a call that is answered manually', async () => {
    let endDelay;
    const delayPromise = new Promise((resolve) => (endDelay = resolve));
    const { telephony, events } = createTelephony({ wait: () => delayPromise });
    telephony.setNextScenario('ring_out');
    await telephony.placeCall(CALL);

    await telephony.emitEvent({ attemptId: CALL.attemptId, type: 'answered' });
    endDelay();
    await setImmediate();

    expect(events).toEqual(['answered']);
  });
});

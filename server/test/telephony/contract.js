import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { generatePhoneNumber } from '../support/factories.js';

const ANALYSIS_EVENT_PATTERN = /^(machineDetected|voicemail|callerSpoke)/;
/** Never requested, since no call in this suite reaches a beep. */
const RECORDING = { audioUrl: 'http://127.0.0.1/voicemail.wav' };

/**
 * Declares the tests that every `telephony` adapter must pass.
 * `createFixture()` returns `{ telephony, network }`, where `network` acts as the other parties of a call.
 */
export function describeTelephonyContract(name, createFixture) {
  let telephony;
  let network;
  let events;

  const listEvents = ({ attemptId }) =>
    events
      .filter((event) => event.attemptId === attemptId)
      .map(({ type, reason }) => (reason ? `${type}:${reason}` : type));

  const createCallerLine = () => ({ userId: randomUUID(), e164: generatePhoneNumber() });

  async function placeCall(fields) {
    const call = {
      attemptId: randomUUID(),
      e164: generatePhoneNumber(),
      callerIdE164: generatePhoneNumber(),
      ...fields,
    };
    await telephony.placeCall(call);
    return call;
  }

  async function answerCall(call) {
    await network.answerContact(call);
    await expect.poll(() => listEvents(call)).toContain('answered');
    return call;
  }

  async function connectCall() {
    const call = await placeCall();
    await network.joinCaller(await telephony.getCallerAudio(call.attemptId));
    return answerCall(call);
  }

  async function connectLineCall() {
    const call = await placeCall({ callerLine: createCallerLine() });
    await network.acceptLine(call.callerLine);
    return answerCall(call);
  }

  describe(`telephony contract: ${name}`, () => {
    beforeEach(async () => {
      ({ telephony, network } = await createFixture());
      events = [];
      telephony.onEvent(async (event) => events.push(event));
      await telephony.start();
    });

    it('emits resync when it starts', () => {
      expect(events).toEqual([{ type: 'resync' }]);
    });

    it('emits the events of an answered call in order', async () => {
      const call = await placeCall();

      await network.ringContact(call);
      await network.answerContact(call);
      await network.hangUpContact(call);

      await expect
        .poll(() => listEvents(call).filter((event) => !ANALYSIS_EVENT_PATTERN.test(event)))
        .toEqual(['ringing', 'answered', 'ended:contact_hangup']);
    });

    it.each(['busy', 'no_answer', 'invalid_number', 'error'])('ends a failed call as %s', async (reason) => {
      const call = await placeCall();

      await network.rejectContact(call, reason);

      await expect.poll(() => listEvents(call)).toEqual([`ended:${reason}`]);
    });

    it('lists a call until it is hung up', async () => {
      const [endedCall, liveCall] = [await placeCall(), await placeCall()];

      await telephony.hangUp(endedCall.attemptId);

      expect(await telephony.listLiveAttemptIds()).toEqual([liveCall.attemptId]);
    });

    it('gives no audio for a call that has ended', async () => {
      const { attemptId } = await placeCall();

      await telephony.hangUp(attemptId);

      expect(await telephony.getCallerAudio(attemptId)).toBeNull();
      expect(await telephony.getListenerAudio(attemptId, randomUUID())).toBeNull();
    });

    it('gives the same audio for a repeated request', async () => {
      const { attemptId } = await placeCall();
      const audio = await telephony.getCallerAudio(attemptId);

      expect(await telephony.getCallerAudio(attemptId)).toEqual({ ...audio });
    });

    it.each([
      ['hangUp', []],
      ['closeLine', []],
      ['removeListener', [randomUUID()]],
      ['sendDigits', ['1']],
      ['setCallerMuted', [true]],
      ['playRecording', [RECORDING]],
      ['detachCaller', []],
    ])('ignores %s for an unknown id', async (methodName, values) => {
      await expect(telephony[methodName](randomUUID(), ...values)).resolves.toBeUndefined();
    });

    it('sends keypad digits to the contact', async () => {
      const call = await connectCall();

      await telephony.sendDigits(call.attemptId, '4*');
      await telephony.sendDigits(call.attemptId, '0#');

      await expect.poll(() => network.getReceivedDigits(call)).toBe('4*0#');
    });

    it('reports a listener who leaves, and keeps the call', async () => {
      const { attemptId } = await connectCall();
      const userId = randomUUID();
      const audio = await telephony.getListenerAudio(attemptId, userId);

      await network.joinAndLeaveListener({ attemptId, userId, audio });

      await expect.poll(() => events).toContainEqual({ attemptId, type: 'listenerLeft', userId });
      expect(await telephony.listLiveAttemptIds()).toEqual([attemptId]);
    });

    it('reports a line that opens', async () => {
      const { callerLine } = await connectLineCall();

      expect(events).toContainEqual({ type: 'lineChanged', userId: callerLine.userId });
      expect(await telephony.isLineOpen(callerLine.userId)).toBe(true);
    });

    it('keeps the line open after a call', async () => {
      const { attemptId, callerLine } = await connectLineCall();

      await telephony.hangUp(attemptId);

      expect(await telephony.isLineOpen(callerLine.userId)).toBe(true);
    });

    it('ends the call on a closed line as dropped', async () => {
      const call = await connectLineCall();

      await telephony.closeLine(call.callerLine.userId);

      await expect.poll(() => listEvents(call)).toContain('ended:dropped');
      expect(await telephony.isLineOpen(call.callerLine.userId)).toBe(false);
    });

    it('refuses to play a recording before voicemailReady', async () => {
      const call = await connectLineCall();

      await telephony.playRecording(call.attemptId, RECORDING);

      await expect.poll(() => listEvents(call)).toContain('playbackEnded:failed');
    });

    it('keeps a detached call until the contact hangs up, even if its line closes', async () => {
      const call = await connectLineCall();

      await telephony.detachCaller(call.attemptId);
      await telephony.closeLine(call.callerLine.userId);
      await expect.poll(() => events.filter(({ type }) => type === 'lineChanged')).toHaveLength(2);
      await network.hangUpContact(call);

      await expect.poll(() => listEvents(call)).toContain('ended:contact_hangup');
    });

    it('gives no audio for a detached call', async () => {
      const { attemptId } = await connectLineCall();

      await telephony.detachCaller(attemptId);

      expect(await telephony.getCallerAudio(attemptId)).toBeNull();
      expect(await telephony.getListenerAudio(attemptId, randomUUID())).toBeNull();
    });

    it('does not detach the caller before the answer', async () => {
      const { attemptId } = await placeCall();

      await telephony.detachCaller(attemptId);

      expect(await telephony.getCallerAudio(attemptId)).not.toBeNull();
    });

    it('speaks the code of a code call', async () => {
      const codeCall = { e164: generatePhoneNumber(), code: '048291' };

      await telephony.placeCodeCall(codeCall);

      expect(await network.receiveCode(codeCall.e164)).toBe('048291');
    });
  });
}

import { expect, it } from 'vitest';
import { createVoicemailState } from '../../src/adapters/asterisk/voicemail/createVoicemailState.js';
import { createSilence, createTone, createVoice, splitSignal } from './support/signals.js';

const SPEECH = createVoice(1000);
const BEEP_AND_SILENCE = [...createTone(1000, 400), ...createSilence(1000)];

function createCall(amdStatus = 'MACHINE') {
  const events = [];
  const state = createVoicemailState({
    emitEvent: ({ type, reason }) => events.push(reason ? `${type}:${reason}` : type),
    onClose: () => events.push('closed'),
  });
  state.setAmdStatus(amdStatus);
  return {
    state,
    events,
    sendAsContact: (signal) => splitSignal(signal).forEach(state.addContactFrame),
    sendAsCaller: (signal) => splitSignal(signal).forEach(state.addCallerFrame),
  };
}

function createReadyCall() {
  const call = createCall();
  call.sendAsContact(BEEP_AND_SILENCE);
  call.events.length = 0;
  return call;
}

it('emits voicemailReady once', () => {
  const { events, sendAsContact } = createCall();

  sendAsContact([...BEEP_AND_SILENCE, ...createSilence(3000)]);

  expect(events).toEqual(['machineDetected', 'voicemailReady']);
});

it.each(['HUMAN', 'NOTSURE'])('is never ready after the AMD status %s', (amdStatus) => {
  const { events, sendAsContact } = createCall(amdStatus);

  sendAsContact(BEEP_AND_SILENCE);

  expect(events).toEqual(['voicemailUnavailable:human', 'closed']);
});

it('is never ready if the caller spoke before the beep', () => {
  const { events, sendAsCaller, sendAsContact } = createCall();

  sendAsCaller(SPEECH);
  sendAsContact(BEEP_AND_SILENCE);

  expect(events).toEqual(['machineDetected', 'callerSpoke', 'voicemailUnavailable:human', 'closed']);
});

it('refuses a playback after the far end has spoken', () => {
  const { state, sendAsContact } = createReadyCall();

  sendAsContact([...SPEECH, ...createSilence(2000)]);

  expect(state.startLoading()).toBe(false);
});

it('does not start a playback if the far end speaks during the download', () => {
  const { state, events, sendAsContact } = createReadyCall();
  state.startLoading();

  sendAsContact(SPEECH);

  expect(state.startPlayback()).toBe(false);
  expect(events).toEqual(['voicemailUnavailable:speech', 'playbackEnded:failed', 'closed']);
});

it.each([
  ['addKeyPress', 'playbackEnded:interrupted'],
  ['markAudioLost', 'playbackEnded:failed'],
])('ends a playback on %s with %s', (methodName, expectedEvent) => {
  const { state, events } = createReadyCall();
  state.startLoading();
  state.startPlayback();

  state[methodName]();

  expect(events).toEqual([expectedEvent, 'closed']);
});

it('plays at most once', () => {
  const { state, sendAsContact } = createReadyCall();
  state.startLoading();
  state.startPlayback();

  state.endPlayback('finished');
  sendAsContact(createSilence(1000));

  expect(state.startLoading()).toBe(false);
});

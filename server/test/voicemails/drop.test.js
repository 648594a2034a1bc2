import { afterEach, describe, expect, it, vi } from 'vitest';
import { createToneWav } from '../../dev/createToneWav.js';
import { saveResult } from '../support/factories.js';
import { findAdapterCall, getErrorCode } from '../support/liveCalls.js';
import { connectCall, dialCall, getAttempt, getCall, getHome } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { createDropList, createGreetingCall, emitEvent, postDrop } from './voicemailHelpers.js';

const server = setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** Replaces playback, so that it ends only when a test emits `playbackEnded`. */
const spyOnPlayback = () => vi.spyOn(server.telephony, 'playRecording').mockResolvedValue();
const getDrop = async ({ principal, attempt }) => (await getAttempt(principal, attempt)).voicemailDrop;
const postDetach = ({ principal, attempt }) => principal.post(`/attempts/${attempt.id}/detach`);
const advanceClock = (durationMs) =>
  server.clock.setTime(new Date(+server.clock.now() + durationMs).toISOString());

describe('a requested drop', () => {
  it('waits for the beep', async () => {
    const playRecording = spyOnPlayback();
    await createGreetingCall(server);
    expect(playRecording).not.toHaveBeenCalled();
  });

  it('serves the converted recording at the URL that the adapter receives', async () => {
    const playRecording = spyOnPlayback();
    vi.spyOn(server.telephony, 'convertRecording').mockResolvedValue(createToneWav(1));
    const { attempt } = await createGreetingCall(server);
    await emitEvent(server, attempt, 'voicemailReady');
    const response = await fetch(playRecording.mock.calls[0][1].audioUrl);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createToneWav(1));
  });

  it('expires that URL after a minute', async () => {
    const playRecording = spyOnPlayback();
    const { attempt } = await createGreetingCall(server);
    await emitEvent(server, attempt, 'voicemailReady');
    await advanceClock(61_000);
    expect((await fetch(playRecording.mock.calls[0][1].audioUrl)).status).toBe(404);
  });

  it('plays once when the event and the request are repeated', async () => {
    const playRecording = spyOnPlayback();
    const list = await createGreetingCall(server);
    const emitReady = () => emitEvent(server, list.attempt, 'voicemailReady');
    await Promise.all([emitReady(), emitReady(), postDrop(list, { attemptId: list.attempt.id })]);
    expect(playRecording).toHaveBeenCalledOnce();
  });

  it('hangs up after the message and logs each decision', async () => {
    spyOnPlayback();
    const { principal, attempt, voicemail } = await createGreetingCall(server);
    await emitEvent(server, attempt, 'voicemailReady');
    await emitEvent(server, attempt, 'playbackEnded', 'finished');
    expect(await getAttempt(principal, attempt)).toMatchObject({
      state: 'ended',
      voicemailId: voicemail.id,
      voicemailDrop: { log: [{ decision: 'requested' }, { decision: 'playing' }, { decision: 'played' }] },
    });
  });

  it('cannot be requested again after an interrupted playback', async () => {
    spyOnPlayback();
    const list = await createGreetingCall(server);
    await emitEvent(server, list.attempt, 'voicemailReady');
    await emitEvent(server, list.attempt, 'playbackEnded', 'interrupted');
    expect(getErrorCode(await postDrop(list, { attemptId: list.attempt.id }))).toBe(
      'voicemail_already_played',
    );
  });

  it('is cancelled when the caller speaks', async () => {
    const list = await createGreetingCall(server);
    await emitEvent(server, list.attempt, 'callerSpoke');
    await emitEvent(server, list.attempt, 'voicemailReady');
    expect(await getDrop(list)).toMatchObject({ state: 'cancelled', reason: 'caller_spoke' });
  });

  it('can be withdrawn', async () => {
    const list = await createGreetingCall(server);
    await list.principal.delete(`/attempts/${list.attempt.id}/voicemail-drop`);
    await emitEvent(server, list.attempt, 'voicemailReady');
    expect(await getDrop(list)).toMatchObject({ state: 'cancelled', reason: 'caller_cancelled' });
  });

  it('is refused if the recording cannot be converted', async () => {
    vi.spyOn(server.telephony, 'convertRecording').mockRejectedValue(new Error('invalid data'));
    expect(getErrorCode(await postDrop(await createDropList(server)))).toBe('voicemail_unplayable');
  });
});

describe('a request on a live call', () => {
  async function createCallAfterBeep() {
    const list = await createDropList(server);
    const attempt = await connectCall(server, list.principal, list.call);
    await emitEvent(server, attempt, 'machineDetected');
    await emitEvent(server, attempt, 'voicemailReady');
    return { ...list, attempt };
  }

  it('plays at once just after the beep', async () => {
    spyOnPlayback();
    const list = await createCallAfterBeep();
    await postDrop(list, { attemptId: list.attempt.id });
    expect((await getDrop(list)).state).toBe('playing');
  });

  it('is refused and logged long after the beep', async () => {
    const list = await createCallAfterBeep();
    await advanceClock(16_000);
    await postDrop(list, { attemptId: list.attempt.id });
    expect((await getDrop(list)).log).toMatchObject([{ decision: 'refused', reason: 'beep_expired' }]);
  });

  it('is refused once the caller has spoken after the beep', async () => {
    const list = await createCallAfterBeep();
    await emitEvent(server, list.attempt, 'callerSpoke');
    expect(getErrorCode(await postDrop(list, { attemptId: list.attempt.id }))).toBe('speech_detected');
  });

  it("is refused on the phone's own dialer", async () => {
    const list = await createDropList(server);
    const attempt = await dialCall(list.principal, list.call, { channel: 'device' });
    expect(getErrorCode(await postDrop(list, { attemptId: attempt.id }))).toBe('voicemail_unavailable');
  });

  it('is refused for a user who is not the caller', async () => {
    const { staff, call, attempt } = await createCallAfterBeep();
    expect((await postDrop({ principal: staff, call }, { attemptId: attempt.id })).status).toBe(403);
  });
});

describe('detaching', () => {
  async function createDetachedCall() {
    spyOnPlayback();
    const list = await createGreetingCall(server);
    await postDetach(list);
    return list;
  }

  it('is refused before a machine is detected', async () => {
    const list = await createDropList(server);
    const { attempt } = (await postDrop(list)).body;
    await emitEvent(server, attempt, 'answered');
    expect(getErrorCode(await postDetach({ ...list, attempt }))).toBe('machine_not_detected');
  });

  it('frees the caller for the next call', async () => {
    const { principal, calls } = await createDetachedCall();
    expect((await dialCall(principal, calls[1])).state).toBe('connecting');
  });

  it('still blocks the contact', async () => {
    const { principal, call } = await createDetachedCall();
    expect(getErrorCode(await principal.post(`/calls/${call.id}/dial`, {}))).toBe('contact_busy');
  });

  it('admits no listener', async () => {
    const { staff, attempt } = await createDetachedCall();
    expect(getErrorCode(await staff.post(`/conferences/${attempt.id}/listen`))).toBe('call_ended');
  });

  it('leaves no live or unfinished call on Home', async () => {
    const { principal, staff } = await createDetachedCall();
    expect((await getHome(principal)).unfinishedAttempt).toBeNull();
    expect((await getHome(staff)).staff.liveCalls).toEqual([]);
  });

  it('saves `voicemail` after the message and tells the caller', async () => {
    const { principal, attempt, call } = await createDetachedCall();
    const publish = vi.spyOn(server.context.liveEvents, 'publish');
    await emitEvent(server, attempt, 'voicemailReady');
    await emitEvent(server, attempt, 'playbackEnded', 'finished');
    await server.runDueJobs();
    expect((await getCall(principal, call)).status).toBe('voicemail_left');
    expect(publish).toHaveBeenCalledWith(
      expect.objectContaining({ type: 'voicemail.saved', recipientId: principal.id, outcome: 'voicemail' }),
    );
  });

  it('hangs up and saves `no_answer` as soon as nothing can play', async () => {
    const { principal, attempt } = await createDetachedCall();
    await emitEvent(server, attempt, 'voicemailUnavailable', 'speech');
    await server.runDueJobs();
    expect(findAdapterCall(server, attempt)).toBeUndefined();
    expect((await getAttempt(principal, attempt)).outcome).toBe('no_answer');
  });

  it('keeps a result that a user has saved', async () => {
    const { staff, attempt, call } = await createDetachedCall();
    await saveResult(staff, call, { attemptId: attempt.id, outcome: 'wrong_number' });
    await server.runDueJobs();
    expect((await getAttempt(staff, attempt)).outcome).toBe('wrong_number');
  });

  it('ends a leg whose events are lost', async () => {
    const { attempt } = await createDetachedCall();
    await advanceClock(151_000);
    await server.runDueJobs();
    expect(findAdapterCall(server, attempt)).toBeUndefined();
  });
});

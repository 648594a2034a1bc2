import { describe, expect, it } from 'vitest';
import { createCallList, requireSuccess, saveResult } from '../support/factories.js';
import { connectCall, dialCall, getCall, getHome } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const HOUR_MS = 60 * 60_000;

const getAttempt = async (member, { id }) => requireSuccess(await member.get(`/attempts/${id}`));

describe('telephony events', () => {
  it.each([
    [[], { state: 'connecting' }],
    [['ringing'], { state: 'ringing' }],
    [['ringing', 'answered'], { state: 'connected' }],
    [['answered', 'ringing'], { state: 'connected' }],
    [['answered', 'machineDetected'], { state: 'connected', isMachineDetected: true }],
    [['answered', 'ended:contact_hangup'], { state: 'ended', endReason: 'contact_hangup' }],
    [['ended:busy'], { state: 'ended', endReason: 'busy', connectedAt: null }],
    [['ended:invalid_number'], { state: 'failed', endReason: 'invalid_number' }],
  ])('applies %j', async (events, expected) => {
    const { principal, call } = await createCallList(server);
    const attempt = await dialCall(principal, call);
    for (const [type, reason] of events.map((event) => event.split(':'))) {
      await server.telephony.emitEvent({ attemptId: attempt.id, type, reason });
    }
    expect(await getAttempt(principal, attempt)).toMatchObject(expected);
  });

  it('keeps the call pending while it rings', async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await dialCall(principal, call);
    await server.telephony.emitEvent({ attemptId: attempt.id, type: 'ringing' });
    expect((await getCall(principal, call)).status).toBe('pending');
  });

  it('marks the call in progress when it connects', async () => {
    const { principal, call } = await createCallList(server);
    await connectCall(server, principal, call);
    expect((await getCall(principal, call)).status).toBe('in_progress');
  });
});

describe('hang-up', () => {
  it('measures the duration from the answer', async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await server.clock.advance(90_000);
    const { body } = await principal.post(`/attempts/${attempt.id}/hang-up`);
    expect(body.durationSec).toBe(Math.round((new Date(body.endedAt) - new Date(body.connectedAt)) / 1000));
    expect(body.durationSec).toBeGreaterThanOrEqual(90);
  });

  it('ends the call at the adapter', async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    expect(server.telephony.getLiveCalls().map(({ attemptId }) => attemptId)).not.toContain(attempt.id);
  });

  it('changes nothing when repeated', async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    const response = await principal.post(`/attempts/${attempt.id}/hang-up`);
    await server.clock.advance(HOUR_MS);
    expect(await principal.post(`/attempts/${attempt.id}/hang-up`)).toEqual(response);
  });

  it('keeps the duration that the phone reports for its own dialer', async () => {
    const { principal, call } = await createCallList(server);
    const { id: attemptId } = await dialCall(principal, call, { channel: 'device' });
    const { attempt } = await saveResult(principal, call, {
      attemptId,
      outcome: 'declined',
      durationSec: 75,
    });
    expect(attempt).toMatchObject({ state: 'ended', durationSec: 75 });
  });
});

describe('expiry', () => {
  it.each([
    [2, 'connected'],
    [3, 'ended'],
  ])('leaves an attempt after %i hours %s', async (hourCount, state) => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await server.clock.advance(hourCount * HOUR_MS);
    await server.runDueJobs();
    expect((await getAttempt(principal, attempt)).state).toBe(state);
  });

  it("counts no talk time for an expired call on the phone's own dialer", async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await dialCall(principal, call, { channel: 'device' });
    await server.clock.advance(3 * HOUR_MS);
    await server.runDueJobs();
    expect(await getAttempt(principal, attempt)).toMatchObject({ state: 'ended', durationSec: 0 });
  });
});

describe('an attempt without a result', () => {
  it('is the unfinished attempt of its caller only', async () => {
    const { principal, staff, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await principal.post(`/attempts/${attempt.id}/hang-up`);
    expect((await getHome(principal)).unfinishedAttempt.id).toBe(attempt.id);
    expect((await getHome(staff)).unfinishedAttempt).toBeNull();
  });

  it('is finished when staff save its result', async () => {
    const { principal, staff, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await saveResult(staff, call, { attemptId: attempt.id, outcome: 'declined' });
    expect((await getHome(principal)).unfinishedAttempt).toBeNull();
  });

  it('returns its call to pending when discarded', async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await principal.post(`/attempts/${attempt.id}/discard`);
    expect(await getCall(principal, call)).toMatchObject({ status: 'pending', attempts: 0 });
    expect((await getHome(principal)).unfinishedAttempt).toBeNull();
  });

  it('still accepts a result after it was discarded', async () => {
    const { principal, staff, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await staff.post(`/attempts/${attempt.id}/discard`);
    const saved = await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
    expect(saved.call.status).toBe('completed');
  });
});

it('keeps a saved result when its attempt is discarded', async () => {
  const { principal, call } = await createCallList(server);
  const attempt = await connectCall(server, principal, call);
  await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
  await principal.post(`/attempts/${attempt.id}/discard`);
  expect(await getCall(principal, call)).toMatchObject({ status: 'completed', attempts: 1 });
});

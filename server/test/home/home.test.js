import { describe, expect, it } from 'vitest';
import {
  createCall,
  createCallList,
  createOtherPrincipal,
  createSession,
  createTeam,
  saveResult,
} from '../support/factories.js';
import { connectCall, getHome } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const PAID_PLEDGE = { outcome: 'pledged', pledgeCents: 100, isPaid: true };

describe("today's totals", () => {
  it.each([
    ['an ordinary day', '2031-06-11', '2031-06-11T05:00:00Z', '2031-06-12T05:00:00Z'],
    ['the 23-hour day', '2031-03-09', '2031-03-09T06:00:00Z', '2031-03-10T05:00:00Z'],
    ['the 25-hour day', '2031-11-02', '2031-11-02T05:00:00Z', '2031-11-03T06:00:00Z'],
  ])('include the calls from local midnight to midnight on %s', async (name, date, start, end) => {
    const { principal, call } = await createCallList(server);
    const [startMs, endMs] = [Date.parse(start), Date.parse(end)];
    await server.clock.setTime(endMs + 60_000);
    for (const [timeMs, pledgeCents] of [
      [startMs - 1, 1],
      [startMs, 20],
      [endMs - 1, 300],
      [endMs, 4000],
    ]) {
      await saveResult(principal, call, { ...PAID_PLEDGE, pledgeCents, startedAt: new Date(timeMs) });
    }
    await server.clock.setTime(endMs - 10 * 60_000);
    expect(await getHome(principal)).toMatchObject({
      date,
      principal: { pledgedTodayCents: 320, raisedTodayCents: 320 },
    });
  });

  it("omit yesterday's call whose result is uploaded today", async () => {
    const { principal, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    await server.clock.setTime('2031-06-12T14:00:00Z');
    await saveResult(principal, call, { ...PAID_PLEDGE, attemptId: attempt.id });
    expect((await getHome(principal)).principal).toMatchObject({ pledgedTodayCents: 0, raisedTodayCents: 0 });
  });

  it('are per principal, and per campaign for staff', async () => {
    const { campaign, principal, staff, call } = await createCallList(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    await saveResult(principal, call, PAID_PLEDGE);
    await saveResult(otherPrincipal, await createCall(otherPrincipal), PAID_PLEDGE);
    expect((await getHome(principal)).principal).toMatchObject({
      pledgedTodayCents: 100,
      raisedTodayCents: 100,
    });
    expect((await getHome(staff)).staff).toMatchObject({ pledgedTodayCents: 200, raisedTodayCents: 200 });
  });
});

describe('sections', () => {
  it('reports that a new campaign has no calls', async () => {
    const { owner } = await createTeam(server);
    expect((await getHome(owner)).hasCalls).toBe(false);
  });

  it('reports calls only to the principal who has them', async () => {
    const { campaign, principal } = await createCallList(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    expect([(await getHome(principal)).hasCalls, (await getHome(otherPrincipal)).hasCalls]).toEqual([
      true,
      false,
    ]);
  });

  it.each([
    ['principal', 'staff'],
    ['staff', 'principal'],
    ['owner', 'principal'],
  ])('gives the %s no %s section', async (role, section) => {
    const team = await createTeam(server);
    expect((await getHome(team[role]))[section]).toBeNull();
  });

  it('gives both sections to an owner who has a session', async () => {
    const { owner } = await createTeam(server);
    const session = await createSession(owner);
    expect(await getHome(owner)).toMatchObject({
      principal: { nextSessionId: session.id },
      staff: { liveCalls: [] },
    });
  });
});

describe("the principal's section", () => {
  it("counts the callable calls of today's sessions", async () => {
    const { principal, calls } = await createCallList(server, 6);
    await createSession(principal, { startAt: '2031-06-12T01:00:00Z', callIds: [calls[0].id] });
    await createSession(principal, { startAt: '2031-06-12T15:00:00Z', callIds: [calls[1].id] });
    await principal.patch(`/calls/${calls[2].id}`, { status: 'skipped' });
    await principal.put(`/contacts/${calls[3].contactId}/do-not-call`);
    await principal.delete(`/calls/${calls[4].id}`);
    expect((await getHome(principal)).principal.queueCount).toBe(2);
  });

  it('prefers the active session to a scheduled one', async () => {
    const { principal, session } = await createCallList(server, 0);
    await createSession(principal, { startAt: '2031-06-11T21:00:00Z' });
    expect((await getHome(principal)).principal.nextSessionId).toBe(session.id);
  });

  it('prefers a coming session to one left open yesterday', async () => {
    const { principal } = await createCallList(server, 0);
    const comingSession = await createSession(principal, { startAt: '2031-06-13T15:00:00Z' });
    await server.clock.setTime('2031-06-12T15:00:00Z');
    expect((await getHome(principal)).principal.nextSessionId).toBe(comingSession.id);
  });
});

describe("the staff's section", () => {
  it('lists live calls', async () => {
    const { principal, staff, call } = await createCallList(server);
    const attempt = await connectCall(server, principal, call);
    expect((await getHome(staff)).staff.liveCalls).toMatchObject([
      { attemptId: attempt.id, contactName: 'Miriam Okafor', callerName: 'Elena Alvarez' },
    ]);
  });

  it('counts the open calls that are in no session', async () => {
    const { staff } = await createCallList(server);
    await createCall(staff);
    await saveResult(staff, await createCall(staff), { outcome: 'declined' });
    expect((await getHome(staff)).staff.unassignedCallCount).toBe(1);
  });
});

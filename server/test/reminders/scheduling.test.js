import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApp } from '../../src/createApp.js';
import { createDatabase, queryRows } from '../../src/db/database.js';
import { memberships } from '../../src/db/schema/campaigns.js';
import { sessions } from '../../src/db/schema/sessions.js';
import { startServer } from '../../src/startServer.js';
import { createCall, createMember, createSession, createTeam } from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import {
  advanceAndRunJobs,
  arrangeReminder,
  getPushes,
  getTimeIn,
  registerDevice,
  setUpPushServer,
} from './reminderHelpers.js';

const { server, gateway } = await setUpPushServer();
const JOB_TIMEOUT_MS = 15_000;

const getMessages = (token) => getPushes(gateway, token).map(({ message }) => message);

describe('a reminder', () => {
  it('is not sent before its offset', async () => {
    const { token } = await arrangeReminder(server);
    await advanceAndRunJobs(server, 1);
    expect(getMessages(token)).toEqual([]);
  });

  it('is sent at each offset', async () => {
    const { token } = await arrangeReminder(server, {
      startAt: getTimeIn(server, 90),
      reminderOffsetsMin: [10, 60],
    });
    await advanceAndRunJobs(server, 30);
    await advanceAndRunJobs(server, 50);
    expect(getMessages(token)).toEqual([
      expect.stringContaining('in 10 minutes'),
      expect.stringContaining('in 1 hour'),
    ]);
  });

  it('is not sent for an offset that had already passed', async () => {
    const { token } = await arrangeReminder(server, { reminderOffsetsMin: [60] });
    await advanceAndRunJobs(server, 1);
    expect(getMessages(token)).toEqual([]);
  });

  it('is sent once if several fell due during an outage', async () => {
    const { token } = await arrangeReminder(server, { reminderOffsetsMin: [10, 5] });
    await advanceAndRunJobs(server, 8);
    expect(getMessages(token)).toEqual([expect.stringContaining('in 4 minutes')]);
  });

  it('is not sent after the start', async () => {
    const { token } = await arrangeReminder(server);
    await advanceAndRunJobs(server, 13);
    expect(getMessages(token)).toEqual([]);
  });

  it.each(['cancel', 'start', 'finish'])('is not sent after %s', async (action) => {
    const { staff, session, token } = await arrangeReminder(server);
    await staff.post(`/sessions/${session.id}/${action}`);
    await advanceAndRunJobs(server, 2);
    expect(getMessages(token)).toEqual([]);
  });

  it('is still sent once after the title changes', async () => {
    const { staff, session, token } = await arrangeReminder(server);
    await staff.patch(`/sessions/${session.id}`, { title: 'Labor leaders' });
    await advanceAndRunJobs(server, 2);
    expect(getPushes(gateway, token)).toMatchObject([{ title: 'Labor leaders' }]);
  });

  it('is not sent for an offset that was removed', async () => {
    const { staff, session, token } = await arrangeReminder(server);
    await staff.patch(`/sessions/${session.id}`, { reminderOffsetsMin: [5] });
    await advanceAndRunJobs(server, 2);
    expect(getMessages(token)).toEqual([]);
  });

  it('is scheduled for the session that carrying forward creates', async () => {
    const { principal } = await createTeam(server);
    const token = await registerDevice(principal);
    const session = await createSession(principal, { reminderOffsetsMin: [10] });
    await createCall(principal, { sessionId: session.id });
    await principal.post(`/sessions/${session.id}/carry-forward`);
    await advanceAndRunJobs(server, 24 * 60 - 10);
    expect(getMessages(token)).toEqual(['Call time starts in 10 minutes. 1 call is ready.']);
  });
});

describe('after rescheduling', () => {
  async function arrangeMovedReminder() {
    const { staff, session, token } = await arrangeReminder(server);
    await staff.patch(`/sessions/${session.id}`, { startAt: getTimeIn(server, 42) });
    return token;
  }

  it('nothing is sent at the old time', async () => {
    const token = await arrangeMovedReminder();
    await advanceAndRunJobs(server, 2);
    expect(getMessages(token)).toEqual([]);
  });

  it('one reminder is sent at the new time', async () => {
    const token = await arrangeMovedReminder();
    await advanceAndRunJobs(server, 32);
    expect(getMessages(token)).toEqual([expect.stringContaining('in 10 minutes')]);
  });
});

describe('the job reads the current rows, so it', () => {
  it("goes to the session's new principal only", async () => {
    const { campaign, staff, session, token } = await arrangeReminder(server);
    const newPrincipal = await createMember(server, campaign, 'principal');
    const newToken = await registerDevice(newPrincipal);
    await staff.patch(`/sessions/${session.id}`, { principalId: newPrincipal.id });
    await advanceAndRunJobs(server, 2);
    expect([getMessages(token).length, getMessages(newToken).length]).toEqual([0, 1]);
  });

  it('skips a principal who left the campaign', async () => {
    const { principal, token } = await arrangeReminder(server);
    await server.database.delete(memberships).where(eq(memberships.userId, principal.id));
    await advanceAndRunJobs(server, 2);
    expect(getMessages(token)).toEqual([]);
  });

  it.each([
    ['cancelled', () => ({ status: 'cancelled' })],
    ['moved', () => ({ startAt: new Date(getTimeIn(server, 120)) })],
  ])('skips a session that was %s without removing the job', async (description, getColumns) => {
    const { session, token } = await arrangeReminder(server);
    await server.database.update(sessions).set(getColumns()).where(eq(sessions.id, session.id));
    await advanceAndRunJobs(server, 2);
    expect(getMessages(token)).toEqual([]);
  });
});

describe('with running workers', () => {
  /** Starts a server with its own pool and worker on the test database. Returns `{ url, stop }`. */
  async function startInstance() {
    const { config, adapters, logger } = server.context;
    const database = createDatabase({ databaseUrl: server.databaseUrl, logger });
    const application = createApp({ config, database, adapters: { ...adapters, telephony: null }, logger });
    const instance = await startServer(application);
    let stopPromise;
    const stop = () => (stopPromise ??= instance.stop().then(() => database.$client.end()));
    onTestFinished(stop);
    return { url: `http://127.0.0.1:${instance.port}`, stop };
  }

  function waitForDueJobs() {
    const query = 'select from graphile_worker.jobs where run_at <= now()';
    return vi.waitUntil(async () => (await queryRows(server.database, query)).length === 0, JOB_TIMEOUT_MS);
  }

  it('a reminder is sent once across restarts before and after it is due', async () => {
    const { campaign, principal } = await createTeam(server);
    const token = await registerDevice(principal);
    const firstInstance = await startInstance();
    const client = { ...createHttpClient(firstInstance.url, principal.token), campaignId: campaign.id };
    await createSession(client, { startAt: getTimeIn(server, 12), reminderOffsetsMin: [10] });
    await firstInstance.stop();

    await server.clock.advance(2 * 60_000);
    for (let restartCount = 0; restartCount < 2; restartCount += 1) {
      const instance = await startInstance();
      await waitForDueJobs();
      await instance.stop();
    }
    expect(getMessages(token)).toHaveLength(1);
  });

  it('each reminder is sent once by two servers', async () => {
    const arrangements = await Promise.all(Array.from({ length: 8 }, () => arrangeReminder(server)));
    await server.clock.advance(2 * 60_000);
    await Promise.all([startInstance(), startInstance()]);
    await waitForDueJobs();
    expect(arrangements.map(({ token }) => getMessages(token).length)).toEqual(Array(8).fill(1));
  });
});

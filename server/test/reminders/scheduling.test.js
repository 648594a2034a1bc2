import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/campaigns.js';
import { sessions } from '../../src/db/schema/sessions.js';
import { createCall, createMember, createSession, createTeam } from '../support/factories.js';
import {
  advanceAndRunJobs,
  arrangeReminder,
  getPushes,
  getTimeIn,
  registerDevice,
  setUpPushServer,
} from './reminderHelpers.js';

const { server, gateway } = await setUpPushServer();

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

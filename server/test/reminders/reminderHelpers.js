import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { afterAll } from 'vitest';
import { startFakePushGateway } from '../../dev/pushGateway.fake.js';
import { createPushGateway } from '../../src/adapters/pushGateway.js';
import { createSession, createTeam, requireSuccess } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

/** Like `setUpTestServer`, with the production push adapter pointed at a fake `gateway`. */
export async function setUpPushServer() {
  const gateway = await startFakePushGateway();
  afterAll(gateway.stop);
  const pushSender = createPushGateway({ url: gateway.url, iosTopic: 'app.pledgeline' });
  return { gateway, server: setUpTestServer({ adapters: { pushSender } }) };
}

export const getTimeIn = (server, minuteCount) => addMinutes(server.clock.now(), minuteCount).toISOString();

export async function registerDevice(user, { token = randomUUID(), platform = 'ios' } = {}) {
  requireSuccess(await user.put('/me/push-token', { token, platform }));
  return token;
}

/** Returns a team whose principal has a device `token` and a `session` in 12 minutes with a 10-minute reminder. */
export async function arrangeReminder(server, sessionFields) {
  const team = await createTeam(server);
  const token = await registerDevice(team.principal);
  const fields = { startAt: getTimeIn(server, 12), reminderOffsetsMin: [10], ...sessionFields };
  return { ...team, token, session: await createSession(team.staff, fields) };
}

export async function advanceAndRunJobs(server, minuteCount) {
  await server.clock.advance(minuteCount * 60_000);
  await server.runDueJobs();
}

export const getPushes = (gateway, token) => gateway.pushes.filter(({ tokens }) => tokens.includes(token));

export const getReminderEmails = (server, user) =>
  server.sentEmails.filter(({ to, icalEvent }) => to === user.email && !icalEvent);

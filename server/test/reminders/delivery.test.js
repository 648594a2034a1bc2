import { describe, expect, it, vi } from 'vitest';
import { memberships } from '../../src/db/schema/campaigns.js';
import { createSession, createTeam, createUser } from '../support/factories.js';
import { subscribeSocket } from '../support/socketClient.js';
import { startSecondInstance } from '../support/testServer.js';
import {
  advanceAndRunJobs,
  arrangeReminder,
  getPushes,
  getReminderEmails,
  getTimeIn,
  registerDevice,
  setUpPushServer,
} from './reminderHelpers.js';

const { server, gateway } = await setUpPushServer();

describe('the push request', () => {
  it('has the iOS topic, a collapse id and the data under `body`', async () => {
    const { campaign, session, token } = await arrangeReminder(server);
    await advanceAndRunJobs(server, 2);
    const [push] = getPushes(gateway, token);
    expect(push).toMatchObject({
      platform: 1,
      topic: 'app.pledgeline',
      title: 'Call time',
      data: { body: { reminderId: push.collapse_id, campaignId: campaign.id, sessionId: session.id } },
    });
  });

  it('has a channel, a tag and no topic on Android', async () => {
    const { principal } = await arrangeReminder(server);
    const token = await registerDevice(principal, { platform: 'android' });
    await advanceAndRunJobs(server, 2);
    const [{ platform, topic, android, data }] = getPushes(gateway, token);
    expect({ platform, topic, notification: android.notification }).toEqual({
      platform: 2,
      topic: undefined,
      notification: { channel_id: 'reminders', tag: data.body.reminderId },
    });
  });
});

describe('the socket', () => {
  it('delivers the same reminder id as the push, through another server', async () => {
    const { principal, token } = await arrangeReminder(server);
    const socket = await subscribeSocket(await startSecondInstance(server), principal);
    await advanceAndRunJobs(server, 2);
    const { notification } = await socket.waitForMessage('reminder.due');
    expect(notification.id).toBe(getPushes(gateway, token)[0].collapse_id);
  });

  it('reaches a principal who has another campaign open', async () => {
    const { principal, session } = await arrangeReminder(server);
    const { campaign } = await createTeam(server);
    await server.database
      .insert(memberships)
      .values({ campaignId: campaign.id, userId: principal.id, role: 'staff' });
    const socket = await subscribeSocket(server.url, { ...principal, campaignId: campaign.id });
    await advanceAndRunJobs(server, 2);
    expect((await socket.waitForMessage('reminder.due')).notification.data.sessionId).toBe(session.id);
  });

  it('does not deliver it to staff', async () => {
    const { campaign, staff } = await arrangeReminder(server);
    const socket = await subscribeSocket(server.url, staff);
    await advanceAndRunJobs(server, 2);
    // Events arrive in order, so this one follows any reminder.
    server.context.liveEvents.publish({ type: 'campaign.changed', campaignId: campaign.id });
    await socket.waitForMessage('campaign.changed');
    expect(socket.messages.map(({ type }) => type)).not.toContain('reminder.due');
  });
});

describe('the email fallback', () => {
  it('is not used after a push', async () => {
    const { principal } = await arrangeReminder(server);
    await advanceAndRunJobs(server, 2);
    expect(getReminderEmails(server, principal)).toEqual([]);
  });

  it('links to the session when there is no device token', async () => {
    const { campaign, principal, session } = await arrangeReminder(server);
    await principal.delete('/me/push-token');
    await advanceAndRunJobs(server, 2);
    expect(getReminderEmails(server, principal)).toMatchObject([
      { text: expect.stringContaining(`pledgeline://campaigns/${campaign.id}/sessions/${session.id}`) },
    ]);
  });

  it.each(['Unregistered', 'TooManyRequests'])('is used when the gateway reports %s', async (error) => {
    const { principal, token } = await arrangeReminder(server);
    gateway.setTokenError(token, error);
    await advanceAndRunJobs(server, 2);
    expect(getReminderEmails(server, principal)).toHaveLength(1);
  });

  it('is retried after an SMTP failure', async () => {
    const { principal } = await arrangeReminder(server);
    await principal.delete('/me/push-token');
    await server.runDueJobs();
    const sendSpy = vi.spyOn(server.mailer, 'send').mockRejectedValue(new Error('connection refused'));
    await advanceAndRunJobs(server, 2);
    sendSpy.mockRestore();
    await advanceAndRunJobs(server, 1);
    expect(getReminderEmails(server, principal)).toHaveLength(1);
  });
});

describe('a device token', () => {
  it.each([
    ['Unregistered', 0],
    ['BadDeviceToken', 0],
    ['Requested entity was not found.', 0],
    ['TooManyRequests', 1],
  ])('that failed with %s gets %i further pushes', async (error, expectedCount) => {
    const { token } = await arrangeReminder(server, { reminderOffsetsMin: [10, 5] });
    gateway.setTokenError(token, error);
    await advanceAndRunJobs(server, 2);
    gateway.setTokenError(token, undefined);
    await advanceAndRunJobs(server, 5);
    expect(getPushes(gateway, token)).toHaveLength(expectedCount);
  });

  it.each([
    ['sign-out', ({ principal }) => principal.post('/auth/sign-out')],
    ['a new token for the device', ({ principal }) => registerDevice(principal)],
    ['another user registers it', async ({ token }) => registerDevice(await createUser(server), { token })],
  ])('gets no push after %s', async (description, act) => {
    const arrangement = await arrangeReminder(server);
    await act(arrangement);
    await advanceAndRunJobs(server, 2);
    expect(getPushes(gateway, arrangement.token)).toEqual([]);
  });

  it("gets the reminders of the phone's next user", async () => {
    const token = await registerDevice(await createUser(server));
    const { principal } = await createTeam(server);
    await registerDevice(principal, { token });
    await createSession(principal, { startAt: getTimeIn(server, 12) });
    await advanceAndRunJobs(server, 2);
    expect(getPushes(gateway, token)).toHaveLength(1);
  });

  it('is refused if it is malformed', async () => {
    const user = await createUser(server);
    const { body } = await user.put('/me/push-token', { token: '../topics', platform: 'ios' });
    expect(body.error.fields).toEqual({ token: 'invalid' });
  });
});

describe('notification settings', () => {
  it('keep the values that a change omits', async () => {
    const user = await createUser(server);
    await user.patch('/me/notification-settings', { isCalendarEmailEnabled: false });
    await user.patch('/me/notification-settings', { isReminderEmailEnabled: false });
    expect((await user.get('/me/notification-settings')).body).toEqual({
      isReminderEnabled: true,
      isReminderEmailEnabled: false,
      isCalendarEmailEnabled: false,
      isTextReplyEnabled: true,
    });
  });

  it('turn off the push and its fallback', async () => {
    const { principal, token } = await arrangeReminder(server);
    await principal.patch('/me/notification-settings', { isReminderEnabled: false });
    await advanceAndRunJobs(server, 2);
    expect([...getPushes(gateway, token), ...getReminderEmails(server, principal)]).toEqual([]);
  });

  it('turn off the fallback alone', async () => {
    const { principal } = await arrangeReminder(server);
    await principal.delete('/me/push-token');
    await principal.patch('/me/notification-settings', { isReminderEmailEnabled: false });
    await advanceAndRunJobs(server, 2);
    expect(getReminderEmails(server, principal)).toEqual([]);
  });
});

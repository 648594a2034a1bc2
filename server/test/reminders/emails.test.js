import { describe, expect, it } from 'vitest';
import { createMember, createSession, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { advanceAndRunJobs, arrangeReminder, getReminderEmails } from './reminderHelpers.js';

const server = setUpTestServer();
const NEXT_WEEK = '2031-06-18T15:00:00.000Z';

/** Runs the due jobs and returns the lines of each calendar entry that `user` received, newest first. */
async function receiveCalendarEntries(user) {
  await server.runDueJobs();
  return server.sentEmails
    .filter(({ to, icalEvent }) => to === user.email && icalEvent)
    .map(({ icalEvent }) => icalEvent.content.split('\r\n'));
}

async function arrangeDeliveredEntry() {
  const arrangement = await arrangeReminder(server, { startAt: NEXT_WEEK, reminderOffsetsMin: [60, 10] });
  await server.runDueJobs();
  return arrangement;
}

it('emails the reminder when the server has no push gateway', async () => {
  const { principal } = await arrangeReminder(server);
  await advanceAndRunJobs(server, 2);
  expect(getReminderEmails(server, principal)).toMatchObject([
    { subject: 'Call time starts in 10 minutes: Call time', text: expect.stringContaining('2:12 PM CDT') },
  ]);
});

describe('the calendar entry', () => {
  it("has the session's time and alarms", async () => {
    const { principal, session } = await arrangeDeliveredEntry();
    expect(await receiveCalendarEntries(principal)).toEqual([
      expect.arrayContaining([
        'METHOD:REQUEST',
        `UID:${session.id}`,
        'SEQUENCE:1',
        'DTSTART:20310618T150000Z',
        'DTEND:20310618T160000Z',
        'TRIGGER:-PT1H',
        'TRIGGER:-PT10M',
      ]),
    ]);
  });

  it('gains no line from a title or a name with line breaks', async () => {
    const { campaign, staff } = await createTeam(server);
    const text = 'Lunch"\r\nX-INJECTED:1\rX-INJECTED:2\nX-INJECTED:3';
    const principal = await createMember(server, campaign, 'principal', { displayName: text });
    await createSession(staff, { title: text, principalId: principal.id, startAt: NEXT_WEEK });
    const [lines] = await receiveCalendarEntries(principal);
    expect(lines.join('\n')).not.toMatch(/^X-INJECTED/m);
  });

  it('keeps its UID and raises its SEQUENCE on a reschedule', async () => {
    const { principal, staff, session } = await arrangeDeliveredEntry();
    await staff.patch(`/sessions/${session.id}`, { startAt: '2031-06-19T15:00:00Z' });
    const [lines] = await receiveCalendarEntries(principal);
    expect(lines).toEqual(
      expect.arrayContaining([`UID:${session.id}`, 'SEQUENCE:2', 'DTSTART:20310619T150000Z']),
    );
  });

  it('is cancelled with the session', async () => {
    const { principal, staff, session } = await arrangeDeliveredEntry();
    await staff.post(`/sessions/${session.id}/cancel`);
    const [lines] = await receiveCalendarEntries(principal);
    expect(lines).toEqual(expect.arrayContaining(['METHOD:CANCEL', `UID:${session.id}`, 'SEQUENCE:2']));
  });

  it('moves from the former principal to the new one', async () => {
    const { campaign, principal, staff, session } = await arrangeDeliveredEntry();
    const newPrincipal = await createMember(server, campaign, 'principal');
    await staff.patch(`/sessions/${session.id}`, { principalId: newPrincipal.id });
    expect((await receiveCalendarEntries(principal))[0]).toContain('METHOD:CANCEL');
    expect((await receiveCalendarEntries(newPrincipal))[0]).toContain('METHOD:REQUEST');
  });

  it('is not sent again for an edit that changes nothing', async () => {
    const { principal, staff, session } = await arrangeDeliveredEntry();
    await staff.patch(`/sessions/${session.id}`, { startAt: NEXT_WEEK, reminderOffsetsMin: [10, 60] });
    expect(await receiveCalendarEntries(principal)).toHaveLength(1);
  });

  it('is not sent for a session that starts at once', async () => {
    const { principal } = await createTeam(server);
    await createSession(principal);
    expect(await receiveCalendarEntries(principal)).toEqual([]);
  });

  it('is not sent to a principal who turned it off', async () => {
    const { principal } = await createTeam(server);
    await principal.patch('/me/notification-settings', { isCalendarEmailEnabled: false });
    await createSession(principal, { startAt: NEXT_WEEK });
    expect(await receiveCalendarEntries(principal)).toEqual([]);
  });
});

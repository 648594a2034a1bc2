import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam, requestApi } from './support/api';
import { getButton, getText } from './support/app';
import {
  DAY_MIN,
  getServerTimeMs,
  openSchedule,
  pressSessionAction,
  scheduleSession,
} from './support/schedule';

async function listOpenSessions(member) {
  return (await member.request('GET', `/campaigns/${member.campaignId}/sessions`)).items;
}

async function getNextYear() {
  return new Date(await getServerTimeMs()).getUTCFullYear() + 1;
}

test('a session that staff schedule reaches the principal, with a calendar email', async ({ page }) => {
  const { staff, principal } = await createTeam();
  const year = await getNextYear();
  await openSchedule(page, staff);

  await getButton(page, 'Schedule session').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Labor leaders');
  await page.getByLabel('Start date').fill(`${year}-07-01`);
  await page.getByLabel('Start time').fill('16:30');
  await page.getByRole('checkbox', { name: '30 min' }).click();
  await getButton(page, 'Create session').click();

  await expect(getButton(page, 'More actions')).toBeVisible();
  expect(await listOpenSessions(principal)).toMatchObject([
    { startAt: `${year}-07-01T21:30:00.000Z`, reminderOffsetsMin: [60, 30, 10] },
  ]);
  await expect
    .poll(() => requestApi('GET', `/dev/emails?to=${principal.email}`))
    .toMatchObject([{ subject: expect.stringMatching(/^Scheduled: Labor leaders, .*Jul 1, 4:30 PM$/) }]);
});

test("staff changes appear on the principal's open Schedule", async ({ page }) => {
  const { staff, principal } = await createTeam();
  const session = await scheduleSession(staff, DAY_MIN);
  await openSchedule(page, principal);
  await expect(getButton(page, 'Options for Labor leaders')).toBeVisible();

  await staff.request('PATCH', `/sessions/${session.id}`, { title: 'Union leaders' });

  await expect(getButton(page, 'Options for Union leaders')).toBeVisible();
});

test("a principal does not see the owner's session", async ({ page }) => {
  const { owner, principal } = await createTeam();
  await scheduleSession(owner, DAY_MIN, { title: "Owner's calls" });
  await scheduleSession(principal, DAY_MIN);

  await openSchedule(page, principal);

  await expect(getButton(page, /^Options for /)).toHaveAccessibleName('Options for Labor leaders');
});

test('rescheduling saves the new start', async ({ page }) => {
  const { staff } = await createTeam();
  const year = await getNextYear();
  await scheduleSession(staff, DAY_MIN);
  await openSchedule(page, staff);

  await pressSessionAction(page, 'Labor leaders', 'Reschedule');
  await page.getByLabel('Start date').fill(`${year}-12-01`);
  await page.getByLabel('Start time').fill('09:00');
  await getButton(page, 'Save new time').click();

  await expect(getText(page, /^Saved Labor leaders/)).toBeVisible();
  expect(await listOpenSessions(staff)).toMatchObject([{ startAt: `${year}-12-01T15:00:00.000Z` }]);
});

test("cancelling keeps the session's calls", async ({ page }) => {
  const { staff, campaignId } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor', 'Daniel Brandt']);
  await openSchedule(page, staff);

  await pressSessionAction(page, 'Afternoon calls', 'Cancel session');
  await expect(getText(page, 'Cancel Afternoon calls?')).toBeVisible();
  await getButton(page, 'Cancel session').click();

  await expect(getButton(page, /^Afternoon calls, Cancelled/)).toBeVisible();
  expect((await staff.request('GET', `/campaigns/${campaignId}/calls?sessionId=none`)).items).toHaveLength(2);
});

test('duplicating copies the call list', async ({ page }) => {
  const { staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor', 'Daniel Brandt']);
  await openSchedule(page, staff);

  await pressSessionAction(page, 'Afternoon calls', 'Duplicate');
  await getButton(page, 'Create copy').click();

  await expect(getText(page, 'Daniel Brandt')).toBeVisible();
  expect(await listOpenSessions(staff)).toMatchObject([
    { status: 'active', callCount: 2 },
    { status: 'scheduled', callCount: 2 },
  ]);
});

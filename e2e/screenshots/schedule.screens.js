import { expect, test } from '@playwright/test';
import { createDemoTeam, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import {
  DAY_MIN,
  openSchedule,
  pressSessionAction,
  scheduleSession,
  setNotificationPermission,
} from '../support/schedule';

const NEXT_SESSION_TITLE = 'End-of-quarter push';
const LONG_TITLE = 'Finance committee referrals from the spring reception';

test('Schedule and its actions', async ({ page, context }) => {
  await openSchedule(page, (await createDemoTeam()).principal);
  await expect(getButton(page, /, Done, /).first()).toBeVisible();
  await captureScreen(page, 'schedule');

  await getButton(page, 'Previous week').click();
  await expect(getButton(page, /, Done, /).first()).toBeVisible();
  await captureScreen(page, 'schedule-past-week');

  await getButton(page, 'Today').click();
  await getButton(page, `Options for ${NEXT_SESSION_TITLE}`).click();
  await captureScreen(page, 'schedule-actions');

  await getButton(page, 'Cancel session').click();
  await expect(getButton(page, 'Keep it')).toBeVisible();
  await captureScreen(page, 'schedule-cancel');

  await getButton(page, 'Keep it').click();
  await context.setOffline(true);
  await getButton(page, 'Next week').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'schedule-offline');
});

test('Schedule for staff, with an overlap and a cancelled session', async ({ page }) => {
  const { staff } = await createTeam();
  await scheduleSession(staff, DAY_MIN, { title: LONG_TITLE, durationMin: 90 });
  await scheduleSession(staff, DAY_MIN + 30);
  const cancelledSession = await scheduleSession(staff, 1, { title: 'Host committee' });
  await staff.request('POST', `/sessions/${cancelledSession.id}/cancel`);
  await openSchedule(page, staff);
  await expect(getButton(page, /, Cancelled, /)).toBeVisible();
  await captureScreen(page, 'schedule-overlap');

  await pressSessionAction(page, 'Labor leaders', 'Reschedule');
  await expect(getText(page, /You can still save this/)).toBeVisible();
  await captureScreen(page, 'reschedule-overlap');

  await page.getByLabel('Start date').fill('2099-03-08');
  await page.getByLabel('Start time').fill('02:30');
  await getButton(page, 'Save new time').click();
  await expect(getText(page, /^Clocks skip this time/)).toBeVisible();
  await captureScreen(page, 'reschedule-skipped-time');
});

test('editing and duplicating a session', async ({ page }) => {
  await openSchedule(page, (await createDemoTeam()).staff);
  await pressSessionAction(page, NEXT_SESSION_TITLE, 'Edit session');
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await captureScreen(page, 'edit-session');

  await getButton(page, 'Close').click();
  await pressSessionAction(page, NEXT_SESSION_TITLE, 'Duplicate');
  await getText(page, /will take about/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'duplicate-session');

  await getButton(page, 'Close').click();
  await getButton(page, new RegExp(`^${NEXT_SESSION_TITLE}, Scheduled`))
    .last()
    .click();
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'call-list-session-actions');
});

test('a reminder arrives', async ({ page }) => {
  const { principal } = await createTeam();
  await openSchedule(page, principal);
  // The reminder falls due five seconds later, so the shared clock does not have to move.
  await scheduleSession(principal, 10 + 5 / 60, { reminderOffsetsMin: [10] });
  await expect(getButton(page, 'Notification: Labor leaders')).toBeVisible();
  await captureScreen(page, 'reminder');
});

test('an empty Schedule with reminders off', async ({ page }) => {
  await setNotificationPermission(page, 'denied');
  await openSchedule(page, (await createTeam()).principal);
  await expect(getText(page, 'Nothing scheduled')).toBeVisible();
  await captureScreen(page, 'schedule-empty-reminders-off');
});

test('the permission prompt and the notification settings', async ({ page }) => {
  await setNotificationPermission(page, 'undetermined');
  await openApp(page, (await createDemoTeam()).principal);
  await expect(getButton(page, 'Turn on reminders')).toBeVisible();
  await captureScreen(page, 'home-reminder-prompt');

  await getButton(page, 'Turn on reminders').click();
  await openSidebarItem(page, 'Settings');
  await getButton(page, 'Notifications').click();
  await expect(page.getByLabel('Calendar invitations')).toBeVisible();
  await captureScreen(page, 'notification-settings');
});

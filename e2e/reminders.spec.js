import { expect, test } from '@playwright/test';
import { createTeam, requestApi } from './support/api';
import { getButton, getText, openApp } from './support/app';
import {
  DAY_MIN,
  MINUTE_MS,
  openSchedule,
  scheduleSession,
  setNotificationPermission,
} from './support/schedule';

async function listPushes(session) {
  return (await requestApi('GET', '/dev/pushes')).filter(({ data }) => data.body.sessionId === session.id);
}

test('acceptance 8: a 10-minute reminder reaches the principal, and tapping it opens the session', async ({
  page,
}) => {
  const { principal, staff } = await createTeam();
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/me/push-token') && response.request().method() === 'PUT',
  );
  const subscription = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/live'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, principal);
  const { token } = (await registration).request().postDataJSON();
  await subscription;
  const session = await scheduleSession(staff, 12, { reminderOffsetsMin: [10] });

  await requestApi('POST', '/dev/clock/advance', { body: { durationMs: 2 * MINUTE_MS } });

  await expect
    .poll(() => listPushes(session))
    .toMatchObject([
      { tokens: [token], title: 'Labor leaders', message: expect.stringContaining('starts in 10 minutes') },
    ]);
  await getButton(page, 'Notification: Labor leaders').click();
  await expect(page.getByRole('heading', { name: 'Labor leaders' })).toBeVisible();
  await expect(getButton(page, 'More actions')).toBeVisible();
});

test('a link opens its session after signing in', async ({ page }) => {
  const { principal, password, campaignId } = await createTeam();
  const session = await scheduleSession(principal, DAY_MIN);
  await page.goto(`/#/campaigns/${campaignId}/sessions/${session.id}`);

  await page.getByRole('textbox', { name: 'Email' }).fill(principal.email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: 'Labor leaders' })).toBeVisible();
});

test('the "Reminders are off" banner goes away once notifications are allowed in the settings', async ({
  page,
}) => {
  await setNotificationPermission(page, 'denied');
  await openSchedule(page, (await createTeam()).principal);
  await expect(getText(page, 'Reminders are off')).toBeVisible();

  await getButton(page, 'Open settings').click();

  await expect(getText(page, 'Reminders are off')).toBeHidden();
});

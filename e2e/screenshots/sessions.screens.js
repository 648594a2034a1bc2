import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createDemoTeam, createSessionWithCalls, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';

test('Past sessions and a past summary', async ({ page }) => {
  await openApp(page, (await createDemoTeam()).principal);
  await openSidebarItem(page, 'Schedule');
  await getButton(page, 'Past sessions').click();
  await expect(page.getByRole('heading', { name: 'Past sessions' })).toBeVisible();
  const pastSession = getButton(page, /^Launch week calls, Done, /);
  await expect(pastSession).toBeVisible();
  await captureScreen(page, 'past-sessions');

  await pastSession.click();
  await expect(getText(page, 'pledged in this session')).toBeVisible();
  await captureScreen(page, 'session-summary-past');
});

test('Past sessions without any', async ({ page }) => {
  await openApp(page, (await createTeam()).staff);
  await openSidebarItem(page, 'Schedule');
  await getButton(page, 'Past sessions').click();
  await expect(getText(page, 'No past sessions yet')).toBeVisible();
  await captureScreen(page, 'past-sessions-empty');
});

test('New session', async ({ page, context }) => {
  await openApp(page, (await createDemoTeam()).staff);
  await getButton(page, 'New session').click();
  await getButton(page, 'Create session').click();
  await expect(getText(page, 'This is required.')).toBeVisible();
  await captureScreen(page, 'new-session-errors');

  await page.getByLabel('Title').fill('Past donors, second ask');
  await getButton(page, /^Attach calls/).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'new-session-calls');

  await getButton(page, 'Done').click();
  await captureScreen(page, 'new-session');

  await context.setOffline(true);
  await expect(getButton(page, 'Create session')).toBeDisabled();
  await captureScreen(page, 'new-session-offline');
});

test('summary of an open session', async ({ page, context }) => {
  const { principal } = await createTeam();
  const names = ['Miriam Okafor', 'Maximiliana Featherstonehaugh-Montgomery', 'Tom Whitfield', 'Grace Liu'];
  const { calls } = await createSessionWithCalls(principal, names);
  const results = [
    { outcome: 'pledged', pledgeCents: 350_000, durationSec: 252 },
    { outcome: 'pledged', pledgeCents: 100_000, durationSec: 420 },
    { outcome: 'declined', durationSec: 95 },
  ];
  for (const [index, result] of results.entries())
    await principal.request('PUT', `/attempts/${randomUUID()}/result`, {
      callId: calls[index].id,
      ...result,
    });
  await principal.request('PATCH', `/calls/${calls[3].id}`, { status: 'skipped' });
  await openApp(page, principal);
  await expect(getButton(page, 'See how it went')).toBeVisible();
  await captureScreen(page, 'home-session-complete');

  await getButton(page, 'See how it went').click();
  await expect(getButton(page, 'Carry 1 call forward')).toBeVisible();
  await captureScreen(page, 'session-summary');

  await context.setOffline(true);
  await expect(getButton(page, 'Carry 1 call forward')).toBeDisabled();
  await captureScreen(page, 'session-summary-offline');
});

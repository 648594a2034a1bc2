import { expect, test } from '@playwright/test';
import { createDemoTeam, createSessionWithCalls, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp } from '../support/app';
import { createPhoneNumber } from '../support/dialer';
import { connectCallByApi } from '../support/live';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

/** Connects a call of the team's principal. */
async function startLiveCall({ campaignId, principal }) {
  const phones = [{ label: 'Mobile', e164: createPhoneNumber() }];
  const contact = { firstName: 'Miriam', lastName: 'Okafor', phones };
  const call = await principal.request('POST', `/campaigns/${campaignId}/calls`, {
    contact,
    askCents: 350_000,
  });
  await connectCallByApi(principal, call);
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('Home of the principal', async ({ page, context }) => {
  await openApp(page, (await createDemoTeam()).principal);
  await expect(getText(page, 'Up first')).toBeVisible();
  await captureScreen(page, 'home-principal');

  await context.setOffline(true);
  await expect(getText(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('Home of staff with a live call', async ({ page }) => {
  const team = await createDemoTeam();
  await startLiveCall(team);
  await openApp(page, team.staff);
  await expect(getText(page, /Live now/)).toBeVisible();
  await captureScreen(page, 'home-staff');
});

test('Home of an owner who makes calls', async ({ page }) => {
  const team = await createTeam();
  const { owner } = team;
  await createSessionWithCalls(owner, [LONG_NAME, 'Daniel Brandt']);
  await startLiveCall(team);
  await openApp(page, owner);
  await expect(getText(page, 'Up first')).toBeVisible();
  await captureScreen(page, 'home-owner');
  await getButton(page, /^Plan the next session/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-owner-campaign');
});

test('Home without a session', async ({ page }) => {
  const { principal, campaignId } = await createTeam();
  const contact = { firstName: 'Priya', lastName: 'Raman', phones: [{ e164: '+13125550142' }] };
  await principal.request('POST', `/campaigns/${campaignId}/calls`, { contact, askCents: 250_000 });
  await openApp(page, principal);
  await expect(getButton(page, 'Start calling')).toBeVisible();
  await captureScreen(page, 'home-no-session');
});

test('Home with an empty session', async ({ page }) => {
  const { principal } = await createTeam();
  await createSessionWithCalls(principal, []);
  await openApp(page, principal);
  await expect(getText(page, 'No one is on this list yet.')).toBeVisible();
  await captureScreen(page, 'home-empty-session');
});

test('empty Home with an unverified caller ID', async ({ page }) => {
  const { owner } = await createTeam();
  const body = { name: 'Alvarez for Senate', timeZone: 'America/Chicago', callerIdE164: '+13125550199' };
  const campaign = await owner.request('POST', '/campaigns', body);
  await openApp(page, { ...owner, campaignId: campaign.id });
  await expect(getButton(page, 'Verify caller ID')).toBeVisible();
  await expect(getText(page, 'Who will you call first?')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home while loading', async ({ page }) => {
  await page.route('**/home', () => {});
  await openApp(page, (await createTeam()).principal);
  await expect(getButton(page, 'Search contacts')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('Home after a server error', async ({ page }) => {
  const json = { error: { code: 'internal_error', message: 'internal error' } };
  await page.route('**/home', (route) => route.fulfill({ status: 500, json }));
  await openApp(page, (await createTeam()).principal);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'home-error');
});

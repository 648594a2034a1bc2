import { expect, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { createCallingTeam, getHeading, getOption, openDialer, setCallScenario } from './support/dialer';
import { API_URL } from './support/environment';

const DONORS = [{ name: 'Miriam Okafor', askCents: 350_000 }, { name: 'Daniel Brandt' }];

async function fetchResults({ principal, calls }) {
  return (await principal.request('GET', `/contacts/${calls[0].contactId}/attempts`)).items;
}

async function connectCall(page, team) {
  await setCallScenario(team.calls[0], 'answer');
  await getButton(page, 'Call').click();
  await expect(page.getByRole('timer')).toBeVisible();
}

async function savePledge(page, amountText) {
  await getOption(page, 'Pledged').click();
  await page.getByLabel('Pledge amount').fill(amountText);
  await getButton(page, 'Save & next').click();
}

test("a dialed call's pledge appears in today's total on Home", async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);

  await connectCall(page, team);
  await getButton(page, 'End call').click();
  await savePledge(page, '2500');
  await expect(getHeading(page, 'Daniel Brandt')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByLabel('$2,500 Pledged').filter({ visible: true })).toBeVisible();
});

test('an unanswered call takes two taps', async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await setCallScenario(team.calls[0], 'ring_out');
  await openDialer(page, team.principal);

  await getButton(page, 'Call').click();
  await getButton(page, 'Save & next').click();

  await expect(getHeading(page, 'Daniel Brandt')).toBeVisible();
  await expect.poll(() => fetchResults(team)).toMatchObject([{ outcome: 'no_answer', channel: 'app' }]);
});

test('a call during which the app is killed reopens its Result with the notes', async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  await connectCall(page, team);
  await page.getByLabel('Notes').fill('Can do $2,500 now');

  await page.reload();

  await expect(getHeading(page, 'How did it go?')).toBeVisible();
  await expect(page.getByLabel('Notes')).toHaveValue('Can do $2,500 now');
});

test('acceptance 5: a pledge of 0 shows a validation error and saves nothing', async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  await connectCall(page, team);
  await getButton(page, 'End call').click();

  await savePledge(page, '0');

  await expect(getText(page, 'Enter an amount greater than $0.')).toBeVisible();
  await expect(getHeading(page, 'How did it go?')).toBeVisible();
  expect(await fetchResults(team)).toEqual([]);
});

test('acceptance 10: a result saved in airplane mode uploads on reconnect', async ({ page, context }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  await context.setOffline(true);

  await getButton(page, 'Log result').click();
  await savePledge(page, '2500');
  await expect(getText(page, 'No connection · 1 result waiting to send')).toBeVisible();
  expect(await fetchResults(team)).toEqual([]);
  await context.setOffline(false);

  await expect.poll(() => fetchResults(team)).toMatchObject([{ outcome: 'pledged', pledgeCents: 250_000 }]);
  await expect(getText(page, 'waiting to send')).toBeHidden();
});

test('a pledge saved offline counts once after a kill and a lost response', async ({ page }) => {
  const team = await createCallingTeam(DONORS);
  await openDialer(page, team.principal);
  // The browser must still load the app after the kill, so only the API is unreachable.
  let isOffline = true;
  let uploadCount = 0;
  await page.route(`${API_URL}/**`, async (route) => {
    if (isOffline) return route.abort();
    const isResultUpload = route.request().method() === 'PUT' && route.request().url().endsWith('/result');
    if (!isResultUpload) return route.continue();
    const response = await route.fetch();
    uploadCount += 1;
    return uploadCount === 1 ? route.abort() : route.fulfill({ response });
  });
  await getButton(page, 'Log result').click();
  await savePledge(page, '2500');
  await expect(getText(page, '1 result waiting to send')).toBeVisible();

  await page.reload();
  await expect(getText(page, '1 result waiting to send')).toBeVisible();
  isOffline = false;

  await expect.poll(() => uploadCount, { timeout: 45_000 }).toBe(2);
  await expect(getText(page, 'waiting to send')).toBeHidden();
  expect(await fetchResults(team)).toMatchObject([{ pledgeCents: 250_000, revision: 1 }]);
  expect(await team.principal.request('GET', `/sessions/${team.session.id}`)).toMatchObject({
    pledgeCount: 1,
    pledgedCents: 250_000,
  });
});

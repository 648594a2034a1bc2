import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText, openApp } from './support/app';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getFigure = (page, name) => page.getByRole('group', { name, exact: true });

async function fillNewContact(page) {
  await getButton(page, 'Add a call').click();
  await getField(page, 'First name').fill('Priya');
  await getField(page, 'Last name').fill('Raman');
  await getField(page, 'Phone').fill('312.555.0142');
}

async function logPledgeFromSearch(page, search) {
  await getButton(page, 'Search contacts').click();
  await getField(page, 'Name, phone, email or employer').fill(search);
  await getButton(page, /^Miriam Okafor \(312\)/).click();
  await getButton(page, /^Log a call that came in/).click();
  await page.getByRole('radio', { name: 'Pledged' }).click();
  await getField(page, 'Pledge amount').fill('2500');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Find someone' })).toBeVisible();
  await getButton(page, 'Back').click();
}

test('Start calling opens the Dialer on a call that was added by hand', async ({ page }) => {
  await openApp(page, (await createTeam()).principal);
  await fillNewContact(page);
  await getButton(page, 'Add call').click();

  await getButton(page, 'Start calling').click();

  await expect(page.getByRole('heading', { name: 'Call 1 of 1' })).toBeVisible();
  await expect(getText(page, 'Priya Raman').last()).toBeVisible();
});

test('Call now opens the Dialer from the form', async ({ page }) => {
  await openApp(page, (await createTeam()).principal);
  await fillNewContact(page);

  await getButton(page, 'Call now').click();

  await expect(page.getByRole('heading', { name: 'Call 1 of 1' })).toBeVisible();
});

test("a call that came in counts in today's total", async ({ page }) => {
  const { principal } = await createTeam();
  await createSessionWithCalls(principal, ['Miriam Okafor', 'Daniel Brandt']);
  await openApp(page, principal);

  await logPledgeFromSearch(page, 'okafor');

  await expect(getFigure(page, '$2,500 Pledged')).toBeVisible();
});

test('a call that was logged offline is named on Home until it is sent', async ({ page, context }) => {
  const { principal } = await createTeam();
  await createSessionWithCalls(principal, ['Miriam Okafor']);
  await openApp(page, principal);
  await expect(getText(page, 'Up first')).toBeVisible();
  await context.setOffline(true);

  await logPledgeFromSearch(page, '555-0100');

  await expect(getText(page, /^Not counted yet: 1 result with \$2,500 pledged/)).toBeVisible();
  await context.setOffline(false);
  await expect(getFigure(page, '$2,500 Pledged')).toBeVisible();
  await expect(getText(page, /^Not counted yet/)).toBeHidden();
});

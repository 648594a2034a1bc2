import { expect, test } from '@playwright/test';
import { requestApi } from './support/api';
import { getButton, getText, openApp } from './support/app';
import {
  chooseFile,
  createAccount,
  createEmail,
  createPhone,
  getField,
  submitCampaign,
  submitSignIn,
  submitSignUp,
  waitForEmailedCode,
  waitForSpokenCode,
} from './support/onboarding';

/** Signs up, confirms the email, creates a campaign and verifies its caller ID, `phone`. */
async function completeOnboarding(page, phone) {
  const email = createEmail();
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await submitSignUp(page, email);
  await getField(page, '6-digit code').pressSequentially(await waitForEmailedCode(email));
  await submitCampaign(page, phone);
  await getButton(page, 'Call me').click();
  await getField(page, '6-digit code').fill(await waitForSpokenCode(phone.e164));
}

test('acceptance 1: a new account creates a campaign and gets an empty Home that prompts to import or add calls', async ({
  page,
}) => {
  const { email } = await createAccount();
  await openApp(page);
  await submitSignIn(page, email);
  await submitCampaign(page, createPhone());
  await getButton(page, 'Do this later').click();

  await expect(page.getByRole('heading', { name: 'Alvarez for Senate' })).toBeVisible();
  await expect(getText(page, 'Who will you call first?')).toBeVisible();
  await expect(getButton(page, 'Import a CSV')).toBeVisible();
  await expect(getButton(page, 'Add a call')).toBeVisible();
});

test('signs up with the emailed code and verifies the caller ID with the spoken one', async ({ page }) => {
  const phone = createPhone();
  await completeOnboarding(page, phone);

  await expect(page.getByRole('heading', { name: 'Your number is verified' })).toBeVisible();
  await expect(getText(page, phone.text)).toBeVisible();
});

test('replaces a forgotten password with the emailed code', async ({ page }) => {
  const { email } = await createAccount();
  const password = 'a brand new passphrase';
  await openApp(page);
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, '6-digit code').fill(await waitForEmailedCode(email, /password reset/));
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Set up your campaign' })).toBeVisible();
  const { user } = await requestApi('POST', '/auth/sign-in', { body: { email, password } });
  expect(user.email).toBe(email);
});

test("a new user signs up, imports a CSV, calls, and sees the pledge in today's total", async ({ page }) => {
  await completeOnboarding(page, createPhone());
  await getButton(page, 'Done').click();

  await getButton(page, 'Import a CSV').click();
  await chooseFile(page, 'server/dev/samples/donors.csv');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Import 23 rows').click();
  await getButton(page, 'Start calling').click();

  await expect(page.getByRole('heading', { name: 'Abigail Thornton' })).toBeVisible();
  await getButton(page, 'Call').click();
  await expect(getText(page, /^\d\d:\d\d$/)).toBeVisible();
  await getButton(page, 'End call').click();
  await page.getByRole('radio', { name: 'Pledged' }).click();
  await getField(page, 'Pledge amount').fill('1500');
  await getButton(page, 'Save & next').click();
  await expect(page.getByRole('heading', { name: 'Benicio Ramos' })).toBeVisible();
  await getButton(page, /^(Back|Close)$/).click();

  await expect(page.getByRole('group', { name: '$1,500 Pledged' }).first()).toBeVisible();
});

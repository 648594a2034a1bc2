import { expect, test } from '@playwright/test';
import { createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp } from '../support/app';
import {
  createAccount,
  createPhone,
  getField,
  submitCampaign,
  waitForSpokenCode,
} from '../support/onboarding';

test('create a campaign', async ({ page }) => {
  await openApp(page, await createAccount());
  await expect(getField(page, 'Campaign name')).toBeVisible();
  await captureScreen(page, 'campaigns-create');

  await getButton(page, 'Create campaign').click();
  await expect(getText(page, 'This is required.')).toHaveCount(2);
  await captureScreen(page, 'campaigns-create-invalid');

  await getButton(page, 'Time zone: Central Time').click();
  await expect(getText(page, 'Hawaii Time')).toBeVisible();
  await captureScreen(page, 'campaigns-time-zones');

  await getField(page, 'Search by city or zone').fill('Atlantis');
  await expect(getText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'campaigns-time-zones-no-matches');
});

test('verify the caller ID', async ({ page }) => {
  const phone = createPhone();
  await openApp(page, await createAccount());
  await submitCampaign(page, createPhone());
  await expect(getButton(page, 'Call me')).toBeVisible();
  await captureScreen(page, 'campaigns-caller-id');

  await getButton(page, 'Use another number').click();
  await getField(page, 'Caller ID number').fill('(900) 555-0142');
  await getButton(page, 'Call me').click();
  await expect(getText(page, "We can't call this number")).toBeVisible();
  await captureScreen(page, 'campaigns-caller-id-unsupported');

  await getField(page, 'Caller ID number').fill(phone.text);
  await getButton(page, 'Call me').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  await captureScreen(page, 'campaigns-caller-id-code');

  await getField(page, '6-digit code').fill(await waitForSpokenCode(phone.e164));
  await expect(getText(page, 'Your number is verified')).toBeVisible();
  await captureScreen(page, 'campaigns-caller-id-verified');
});

test('campaign picker', async ({ page }) => {
  const { owner } = await createTeam();
  const name = 'Friends of Alexandria Montgomery-Whitfield';
  await owner.request('POST', '/campaigns', {
    name,
    timeZone: 'America/Denver',
    callerIdE164: createPhone().e164,
  });
  await openApp(page, { ...owner, campaignId: null });
  await expect(getText(page, name)).toBeVisible();
  await captureScreen(page, 'campaigns-picker');

  await getText(page, name).click();
  await getButton(page, 'Open menu').click();
  await getButton(page, /^Switch campaign/).click();
  await expect(page.getByRole('radio', { name })).toBeChecked();
  await captureScreen(page, 'campaigns-picker-current');
});

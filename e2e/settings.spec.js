import { expect, test } from '@playwright/test';
import appConfig from '../app.config';
import { createTeam, requestApi } from './support/api';
import { getButton, getText, openApp, openSidebarItem } from './support/app';
import { getField } from './support/onboarding';
import { openSetting, readStoredText } from './support/team';

test("Settings shows the app's version", async ({ page }) => {
  await openApp(page, (await createTeam()).staff);

  await openSidebarItem(page, 'Settings');

  await expect(getText(page, `Pledgeline ${appConfig.version}`)).toBeVisible();
});

test('the owner saves the campaign details', async ({ page }) => {
  const { campaignId, owner, staff } = await createTeam();
  await openApp(page, owner);

  await openSetting(page, /Campaign details/);
  await getField(page, 'Campaign name').fill('Alvarez for Governor');
  await getButton(page, /Time zone/).click();
  await page.getByRole('radio', { name: /Mountain Time/ }).click();
  await getField(page, 'Donation link').fill('give.example.com/alvarez');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Campaign saved')).toBeVisible();

  expect(await staff.request('GET', `/campaigns/${campaignId}`)).toMatchObject({
    name: 'Alvarez for Governor',
    timeZone: 'America/Denver',
    donationUrl: 'https://give.example.com/alvarez',
  });
});

test('a new password signs out the other devices and not this one', async ({ page }) => {
  const { password, staff } = await createTeam();
  const { token } = await requestApi('POST', '/auth/sign-in', { body: { email: staff.email, password } });
  await openApp(page, staff);

  await openSetting(page, 'Password');
  await getField(page, 'Current password').fill(password);
  await getField(page, 'New password').fill('a different password');
  await getButton(page, 'Change password').click();

  await expect(getText(page, 'Password changed')).toBeVisible();
  await expect(requestApi('GET', '/me', { token })).rejects.toThrow('401');
});

test('deleting the account leaves nothing of the user on the device', async ({ page }) => {
  const { password, principal } = await createTeam();
  await openApp(page, principal);

  await openSetting(page, 'Delete account');
  await getField(page, 'Your password').fill(password);
  await getButton(page, 'Delete account forever').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(principal.id);
  await expect(getField(page, 'Email')).toHaveValue('');
});

test('an owner deletes the campaign and then the account', async ({ page }) => {
  const { password, owner } = await createTeam();
  await openApp(page, owner);

  await openSetting(page, 'Delete account');
  await expect(getText(page, 'You still own a campaign')).toBeVisible();
  await getButton(page, 'Delete campaign').click();
  await getField(page, 'Campaign name').fill('Alvarez for Senate');
  await getButton(page, 'Delete campaign forever').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Your password').fill(password);
  await getButton(page, 'Delete account forever').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(owner.request('GET', '/me')).rejects.toThrow('401');
});

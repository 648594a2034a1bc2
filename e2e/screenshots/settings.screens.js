import { expect, test } from '@playwright/test';
import { createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { createAccount, getField } from '../support/onboarding';
import { openSetting } from '../support/team';

async function captureWithText(page, text, name) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test("owner's settings", async ({ page }) => {
  await openApp(page, (await createTeam()).owner);
  await openSidebarItem(page, 'Settings');
  await captureWithText(page, 'Profile', 'settings-owner');
  await captureWithText(page, /^Pledgeline \d/, 'settings-owner-end');

  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'You still own a campaign', 'settings-delete-account-owner');
  await getButton(page, 'Delete campaign').click();
  await getField(page, 'Campaign name').fill('Alvarez');
  await getButton(page, 'Delete campaign forever').click();
  await captureWithText(page, "This doesn't match", 'settings-delete-campaign');
});

test('campaign details', async ({ page }) => {
  await openApp(page, (await createTeam()).owner);
  await openSetting(page, /Campaign details/);
  await captureWithText(page, 'Optional.', 'settings-campaign');

  await getButton(page, /Time zone/).click();
  await page.getByRole('radio', { name: /Mountain Time/ }).click();
  await getField(page, 'Donation link').fill('http://give.example.com');
  await getButton(page, 'Save').click();
  await captureWithText(page, 'Enter a secure link', 'settings-campaign-error');
});

test("principal's settings", async ({ page }) => {
  const { principal } = await createTeam();
  await principal.request('PATCH', '/me', { displayName: 'Maximiliana Featherstonehaugh-Villanueva' });
  await openApp(page, principal);
  await openSidebarItem(page, 'Settings');
  await captureWithText(page, 'Profile', 'settings-principal');

  await getButton(page, 'Leave campaign').click();
  await captureWithText(page, 'Leave Alvarez for Senate?', 'settings-leave');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Profile').click();
  await captureWithText(page, 'You sign in with', 'settings-profile');
  await getButton(page, 'Back').click();
  await getButton(page, 'Privacy').click();
  await captureWithText(page, 'What Pledgeline collects', 'settings-privacy');
  await captureWithText(page, 'Its owner can remove', 'settings-privacy-end');
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete account').click();
  await captureWithText(page, 'Delete your account?', 'settings-delete-account');
});

test('password', async ({ page }) => {
  await openApp(page, (await createTeam()).staff);
  await openSetting(page, 'Password');
  await getField(page, 'Current password').fill('not my password');
  await getField(page, 'New password').fill('a different password');
  await getButton(page, 'Change password').click();
  await captureWithText(page, "That password isn't right", 'settings-password');
});

test('settings without a campaign', async ({ page }) => {
  await openApp(page, await createAccount());
  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Delete account')).toBeVisible();
  await captureScreen(page, 'settings-no-campaign');
});

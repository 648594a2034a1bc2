import { expect, test } from '@playwright/test';
import { captureScreen, getButton, getText, openApp } from '../support/app';
import { createAccount, createEmail, getField, submitSignIn, submitSignUp } from '../support/onboarding';

test('sign in', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'account-sign-in');

  await submitSignIn(page, createEmail());
  await expect(getText(page, "don't match")).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');
});

test('sign in after the token was rejected', async ({ page }) => {
  await openApp(page, { ...(await createAccount()), token: 'revoked-token' });
  await expect(getText(page, 'Please sign in again')).toBeVisible();
  await captureScreen(page, 'account-sign-in-expired');
});

test('sign up', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await expect(getField(page, 'Your name')).toBeVisible();
  await captureScreen(page, 'account-sign-up');

  await getField(page, 'Email').fill('elena@');
  await getField(page, 'Password').fill('short');
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Use at least 10 characters.')).toBeVisible();
  await captureScreen(page, 'account-sign-up-invalid');

  await submitSignUp(page, createEmail());
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'account-code');

  await getField(page, '6-digit code').fill('482915');
  await expect(getText(page, "That code isn't right")).toBeVisible();
  await captureScreen(page, 'account-code-wrong');
});

test('forgotten password', async ({ page }) => {
  await openApp(page);
  await getField(page, 'Email').fill(createEmail());
  await getButton(page, 'Forgot your password?').click();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await captureScreen(page, 'account-forgot-password');

  await getButton(page, 'Email me a code').click();
  await expect(getField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'account-reset-password');
});

import { expect, test } from '@playwright/test';
import { createDemoTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { createCallingTeam, getOption, openDialer } from '../support/dialer';
import {
  getMessageField,
  openCallFromHome,
  sendReceipt,
  sendReply,
  waitForSubmission,
} from '../support/texts';

test('inbox and templates', async ({ page }) => {
  await openApp(page, (await createDemoTeam()).staff);
  await openSidebarItem(page, /^Texts/);
  await expect(getText(page, /Still on for today/)).toBeInViewport();
  await expect(getButton(page, 'Sign out')).toBeHidden();
  await captureScreen(page, 'texts-inbox');

  await getButton(page, /Still on for today/).click();
  await getOption(page, 'Missed you').click();
  await expect(getText(page, /Wonderful/)).toBeVisible();
  await captureScreen(page, 'texts-thread');
  await getButton(page, 'Back').click();

  await getButton(page, /yard sign/).click();
  await getButton(page, 'Opt out of calls and texts').click();
  await expect(getButton(page, 'Allow calls and texts')).toBeVisible();
  await captureScreen(page, 'texts-unknown-opted-out');
  await getButton(page, 'Back').click();

  await getButton(page, 'Templates').click();
  await expect(getText(page, 'Pledge reminder')).toBeVisible();
  await captureScreen(page, 'texts-templates');

  await getButton(page, /^Thanks with link/).click();
  await expect(getText(page, 'Example').first()).toBeVisible();
  await captureScreen(page, 'texts-template');
});

test('thread states', async ({ page, context }) => {
  const { principal, calls } = await createCallingTeam([
    { name: 'Maximiliana Featherstonehaugh-Montgomery' },
  ]);
  await openCallFromHome(page, principal, 'Maximiliana');
  await expect(getButton(page, 'Text')).toBeVisible();
  await captureScreen(page, 'texts-call-detail');
  await getButton(page, 'Text').click();
  await getOption(page, 'Thank you').click();
  await expect(getText(page, /nothing to fill in/)).toBeVisible();
  await captureScreen(page, 'texts-thread-empty');

  await getOption(page, 'Missed you').click();
  await getButton(page, 'Send').click();
  const submission = await waitForSubmission(calls[0]);
  await sendReceipt(submission, 'failed');
  await expect(getButton(page, 'Retry this text')).toBeVisible();
  await getMessageField(page).fill('It’s Elena again. Lunch on Friday?');
  await captureScreen(page, 'texts-thread-failed');

  await sendReply(submission, 'STOP');
  await expect(getText(page, /asked to stop/)).toBeVisible();
  await captureScreen(page, 'texts-thread-stopped');

  await sendReply(submission, 'START');
  await expect(getMessageField(page)).toBeVisible();
  await context.setOffline(true);
  await expect(getButton(page, 'Send')).toBeDisabled();
  await captureScreen(page, 'texts-thread-offline');
});

test('follow-up', async ({ page }) => {
  const { principal } = await createCallingTeam([
    { name: 'Miriam Okafor', contact: { email: 'miriam@example.com' } },
  ]);
  await openDialer(page, principal);
  await getButton(page, 'Log result').click();
  await getOption(page, 'No answer').click();
  await page.getByRole('switch', { name: 'Send a follow-up text' }).click();
  await getButton(page, 'Open as an email').scrollIntoViewIfNeeded();
  await captureScreen(page, 'texts-follow-up');
});

test('empty inbox', async ({ page }) => {
  await openApp(page, (await createCallingTeam([])).principal);
  await getButton(page, 'Open texts').click();
  await expect(getText(page, 'No texts yet')).toBeVisible();
  await captureScreen(page, 'texts-inbox-empty');
});

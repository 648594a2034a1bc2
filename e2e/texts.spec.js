import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';
import { createCallingTeam, getOption, openDialer } from './support/dialer';
import {
  getMessageField,
  openCallFromHome,
  sendReceipt,
  sendReply,
  waitForSubmission,
} from './support/texts';

const createTeam = () => createCallingTeam([{ name: 'Miriam Okafor' }, { name: 'Daniel Brandt' }]);

test('acceptance 11: a STOP marks the contact do-not-call and disables Text', async ({ page }) => {
  const { principal, calls } = await createTeam();
  await openCallFromHome(page, principal, 'Miriam Okafor');
  await getButton(page, 'Text').click();
  await getOption(page, 'Missed you').click();
  await getButton(page, 'Send').click();
  const submission = await waitForSubmission(calls[0]);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Text')).toBeEnabled();

  await sendReply(submission, 'STOP');

  await expect(getButton(page, 'Text')).toBeDisabled();
  await expect(getButton(page, 'Call')).toBeDisabled();
  await expect(getText(page, /Miriam is on the do-not-call list/).first()).toBeVisible();
  expect((await principal.request('GET', `/contacts/${calls[0].contactId}`)).doNotCall).toBe(true);
});

test('a reply is counted on Home until its thread is read', async ({ page }) => {
  const { principal, calls } = await createTeam();
  await principal.request('POST', `/calls/${calls[0].id}/text`, { body: 'Hello' });
  await openApp(page, principal);
  await sendReply(await waitForSubmission(calls[0]), 'Monday works');

  await getButton(page, 'Open texts, 1 unread').click();
  await getButton(page, /^Miriam Okafor, 1 unread, Monday works/).click();
  await expect(getText(page, /^Received/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Miriam Okafor, Monday works/)).toBeVisible();
});

test('an open thread shows a receipt', async ({ page }) => {
  const { principal, calls } = await createTeam();
  await principal.request('POST', `/calls/${calls[0].id}/text`, { body: 'Hello' });
  await openCallFromHome(page, principal, 'Miriam Okafor');
  await getButton(page, 'Text').click();
  await expect(getText(page, /· Sent$/)).toBeVisible();

  await sendReceipt(await waitForSubmission(calls[0]), 'delivered');

  await expect(getText(page, /· Delivered$/)).toBeVisible();
});

test('a draft survives a restart', async ({ page }) => {
  await openCallFromHome(page, (await createTeam()).principal, 'Miriam Okafor');
  await getButton(page, 'Text').click();
  await getMessageField(page).fill('About the lunch');

  await page.reload();
  await getButton(page, /Miriam Okafor/)
    .first()
    .click();
  await getButton(page, 'Text').click();

  await expect(getMessageField(page)).toHaveValue('About the lunch');
});

test('Save & next sends the follow-up that was switched on', async ({ page }) => {
  const { principal, calls } = await createTeam();
  await openDialer(page, principal);
  await getButton(page, 'Log result').click();
  await getOption(page, 'Pledged').click();

  await page.getByRole('switch', { name: 'Send a follow-up text' }).click();
  await getButton(page, 'Save & next').click();

  expect((await waitForSubmission(calls[0])).body).toMatch(
    /^Miriam, thank you .*\$1,000.*\nReply STOP to opt out$/,
  );
});

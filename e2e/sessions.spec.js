import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText, openApp } from './support/app';

async function listOpenSessions(member) {
  return (await member.request('GET', `/campaigns/${member.campaignId}/sessions`)).items;
}

/** Opens the summary of a session with one pledge and one unanswered call. */
async function openSummary(page, principal) {
  const { calls } = await createSessionWithCalls(principal, ['Miriam Okafor', 'Daniel Brandt']);
  const results = [{ outcome: 'pledged', pledgeCents: 250_000 }, { outcome: 'no_answer' }];
  for (const [index, result] of results.entries())
    await principal.request('PUT', `/attempts/${randomUUID()}/result`, {
      callId: calls[index].id,
      ...result,
    });
  await openApp(page, principal);
  await getButton(page, 'Start call time').click();
  await getButton(page, /End session/).click();
  await expect(getText(page, 'pledged in this session')).toBeVisible();
}

test('staff create a session with attached calls for the principal', async ({ page }) => {
  const { staff, principal, campaignId } = await createTeam();
  for (const [index, firstName] of ['Miriam', 'Daniel', 'Priya'].entries()) {
    const contact = { firstName, lastName: 'Okafor', phones: [{ e164: `+1312555010${index}` }] };
    await staff.request('POST', `/campaigns/${campaignId}/calls`, { contact });
  }
  await openApp(page, staff);

  await getButton(page, 'New session').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Labor leaders');
  await getButton(page, /^Attach calls/).click();
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', { name: /Daniel/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Create session').click();

  await expect(page.getByRole('heading', { name: 'Labor leaders' })).toBeVisible();
  await expect(getText(page, 'Priya Okafor')).toBeVisible();
  expect(await listOpenSessions(principal)).toMatchObject([
    { title: 'Labor leaders', status: 'scheduled', callCount: 2 },
  ]);
});

test('carrying forward moves the remaining call to a session tomorrow', async ({ page }) => {
  const { principal } = await createTeam();
  await openSummary(page, principal);

  await getButton(page, 'Carry 1 call forward').click();

  await expect(getText(page, /^Moved 1 call to Afternoon calls \(Tomorrow/)).toBeVisible();
  await expect(getButton(page, /^Afternoon calls, Next session · Tomorrow/)).toBeVisible();
  expect(await listOpenSessions(principal)).toMatchObject([{ status: 'scheduled', callCount: 1 }]);
});

test('View opens the list that received the carried calls', async ({ page }) => {
  await openSummary(page, (await createTeam()).principal);
  await getButton(page, 'Carry 1 call forward').click();
  await expect(getButton(page, 'Search contacts')).toBeVisible();

  await getButton(page, 'View').click();

  await expect(page.getByRole('heading', { name: 'Afternoon calls' })).toBeVisible();
  await expect(getText(page, 'Daniel Brandt').last()).toBeVisible();
});

test('a second pass opens the Dialer on the unanswered call', async ({ page }) => {
  await openSummary(page, (await createTeam()).principal);

  await getButton(page, 'Try the unanswered again').click();

  await expect(page.getByRole('heading', { name: /^Call \d of \d$/ })).toBeVisible();
  await expect(getText(page, 'Daniel Brandt').last()).toBeVisible();
});

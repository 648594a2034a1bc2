import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText, openApp, openSidebarItem } from './support/app';
import { createAccount, createEmail, getField, submitSignUp, waitForEmailedCode } from './support/onboarding';
import { createInvitation, readStoredText, waitForInvitationCode } from './support/team';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test("a person without an account signs up, accepts, and appears on the owner's open Team page", async ({
  page,
  browser,
}) => {
  const { owner } = await createTeam();
  const email = createEmail();
  await openApp(page, owner);
  await openSidebarItem(page, 'Team');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Their email').fill(email);
  await getButton(page, 'Send invitation').click();
  await waitForInvitationCode(email);

  const inviteePage = await browser.newPage();
  await openApp(inviteePage);
  await getButton(inviteePage, /Create an account/).click();
  await submitSignUp(inviteePage, email);
  await getField(inviteePage, '6-digit code').fill(await waitForEmailedCode(email));
  await getButton(inviteePage, 'Accept Alvarez for Senate').click();

  await expect(getHeading(inviteePage, 'Alvarez for Senate')).toBeVisible();
  await expect(getButton(page, new RegExp(`Elena Alvarez.*Principal.*${email}`))).toBeVisible();
  await inviteePage.close();
});

test('the emailed code admits an account with another email', async ({ page }) => {
  const { email } = await createInvitation((await createTeam()).owner, createEmail());
  await openApp(page, await createAccount());

  await getButton(page, 'Enter an invitation code').click();
  await getField(page, 'Invitation code').fill(await waitForInvitationCode(email));
  await getButton(page, 'Join campaign').click();

  await expect(getHeading(page, 'Alvarez for Senate')).toBeVisible();
});

test("a removed principal's open app leaves the campaign and drops its donors", async ({ page }) => {
  const { campaignId, owner, principal, staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor']);
  await openApp(page, principal);
  await expect.poll(() => readStoredText(page)).toContain('Okafor');

  await owner.request('DELETE', `/campaigns/${campaignId}/members/${principal.id}`);

  await expect(getText(page, 'You no longer have access')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Okafor');
});

test('a principal who is removed during a call keeps nothing of the donor', async ({ page }) => {
  const { campaignId, owner, principal, staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor']);
  await openApp(page, principal);
  await getButton(page, /call time/).click();
  await getButton(page, /^Call( Miriam.*)?$/).click();
  await expect(getButton(page, /^End/)).toBeVisible();

  await owner.request('DELETE', `/campaigns/${campaignId}/members/${principal.id}`);

  await expect(getText(page, 'You no longer have access')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Okafor');
});

test("staff who become a principal lose other people's sessions in their open app", async ({ page }) => {
  const { campaignId, owner, staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor']);
  await openApp(page, staff);
  await expect.poll(() => readStoredText(page)).toContain('Okafor');

  await owner.request('PATCH', `/campaigns/${campaignId}/members/${staff.id}`, { role: 'principal' });

  await expect(getText(page, 'Lists that your staff build for you')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain('Okafor');
});

test("a removed principal's calls appear on the owner's Home", async ({ page }) => {
  const { owner, staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor']);
  await openApp(page, owner);

  await openSidebarItem(page, 'Team');
  await getButton(page, /Elena Alvarez.*Principal/).click();
  await getButton(page, 'Remove from campaign').click();
  await getButton(page, 'Remove').click();
  await openSidebarItem(page, 'Home');

  await expect(getButton(page, /Miriam Okafor/)).toBeVisible();
});

test('transferring ownership takes Team out of the sidebar', async ({ page }) => {
  await openApp(page, (await createTeam()).owner);

  await openSidebarItem(page, 'Team');
  await getButton(page, /Jordan Lee/).click();
  await getButton(page, 'Transfer ownership').click();
  await expect(getHeading(page, 'Your new role')).toBeVisible();
  await getButton(page, 'Transfer ownership').click();
  await getButton(page, 'Open menu').click();

  await expect(getButton(page, /Switch campaign/)).toContainText('Staff');
  await expect(getButton(page, 'Team')).toHaveCount(0);
});

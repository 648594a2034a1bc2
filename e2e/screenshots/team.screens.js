import { expect, test } from '@playwright/test';
import { createDemoTeam, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { API_URL } from '../support/environment';
import { createAccount, getField } from '../support/onboarding';
import { createInvitation } from '../support/team';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

async function captureWithText(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Marks the first invitation as expired in the response, because other tests share the server's clock. */
function expireFirstInvitation(page) {
  return page.route(`${API_URL}/campaigns/*/team`, async (route) => {
    const response = await route.fetch();
    const team = await response.json();
    team.invitations[0].isExpired = true;
    await route.fulfill({ response, json: team });
  });
}

test('team and its members', async ({ page }) => {
  const { owner, staff } = await createDemoTeam();
  await staff.request('PATCH', '/me', { displayName: LONG_NAME });
  await createInvitation(owner, 'andre.hollis@finance.alvarez-for-senate.example.com', 'principal');
  await createInvitation(owner, 'priya@example.com');
  await expireFirstInvitation(page);
  await openApp(page, owner);
  await openSidebarItem(page, 'Team');
  await captureWithText(page, 'priya@example.com', 'team');

  await getButton(page, /priya@example.com/).click();
  await captureWithText(page, 'Resend invitation', 'team-invitation-actions');
  await getButton(page, 'Revoke invitation').click();
  await captureWithText(page, 'Revoke this invitation?', 'team-invitation-revoke');
  await getButton(page, 'Cancel').click();

  await getButton(page, /Elena Alvarez.*Principal/).click();
  await captureWithText(page, 'Open sessions', 'team-member');
  await page.getByRole('radio', { name: /Staff/ }).click();
  await captureWithText(page, 'Make Elena Alvarez staff?', 'team-member-role');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Remove from campaign').click();
  await captureWithText(page, 'Remove Elena Alvarez?', 'team-member-remove');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, new RegExp(LONG_NAME)).click();
  await captureWithText(page, 'Transfer ownership', 'team-member-long-name');
  await getButton(page, 'Transfer ownership').click();
  await captureWithText(page, 'Your new role', 'team-transfer');
  await getButton(page, 'Back').click();
  await staff.request('DELETE', `/campaigns/${staff.campaignId}/membership`);
  await captureWithText(page, 'No longer on the team', 'team-member-gone');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('inviting from a new campaign', async ({ page }) => {
  const { campaignId, owner, principal, staff } = await createTeam();
  for (const { id } of [principal, staff])
    await owner.request('DELETE', `/campaigns/${campaignId}/members/${id}`);
  await openApp(page, owner);
  await captureWithText(page, 'Invite your team', 'team-home-prompt');
  await openSidebarItem(page, 'Team');
  await captureWithText(page, "It's just you so far", 'team-empty');

  await getButton(page, 'Invite someone').click();
  await captureWithText(page, 'Their email', 'team-invite');
  await getField(page, 'Their email').fill('priya@');
  await getButton(page, 'Send invitation').click();
  await captureWithText(page, 'Enter an email address', 'team-invite-error');
  await getField(page, 'Their email').fill('priya@example.com');
  await getButton(page, 'Send invitation').click();
  await captureWithText(page, 'Expires in 7 days', 'team-invite-sent');
});

test('team that cannot be loaded', async ({ page }) => {
  await page.route(`${API_URL}/campaigns/*/team`, (route) => route.abort());
  await openApp(page, (await createTeam()).owner);
  await openSidebarItem(page, 'Team');
  await captureWithText(page, 'Retry', 'team-error');
});

test('received invitations', async ({ page }) => {
  const account = await createAccount();
  const [{ owner }, { owner: otherOwner }] = [await createTeam(), await createTeam()];
  await otherOwner.request('PATCH', `/campaigns/${otherOwner.campaignId}`, {
    name: 'Friends of Featherstonehaugh for Congress',
  });
  await createInvitation(owner, account.email, 'principal');
  await createInvitation(otherOwner, account.email);
  await openApp(page, account);
  await captureWithText(page, 'invited you as staff', 'team-received-invitations');

  await getButton(page, 'Enter an invitation code').click();
  await getField(page, 'Invitation code').fill('7KQM-X2FD-9RTB');
  await getButton(page, 'Join campaign').click();
  await captureWithText(page, "That code isn't right", 'team-code-error');
});

test('removed member', async ({ page }) => {
  const { campaignId, owner, staff } = await createTeam();
  await openApp(page, staff);
  await expect(getButton(page, 'Open menu')).toBeVisible();
  await owner.request('DELETE', `/campaigns/${campaignId}/members/${staff.id}`);
  await captureWithText(page, 'You no longer have access', 'team-access-lost');
});

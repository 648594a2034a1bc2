import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText } from './support/app';
import {
  dragCall,
  getCallRows,
  getListedNames,
  openCallList,
  openSession,
  swipeCall,
} from './support/callList';

const [ANA, BEN, CARA, DEV] = ['Ana Ruiz', 'Ben Stone', 'Cara Young', 'Dev Patel'];

async function openPrincipalList(page, names) {
  const team = await createTeam();
  const { session, calls } = await createSessionWithCalls(team.staff, names);
  await openCallList(page, team.principal, session.title);
  await expect(getCallRows(page)).toHaveCount(names.length);

  const listPath = `/campaigns/${team.campaignId}/calls?sessionId=${session.id}`;
  const fetchCalls = async () => (await team.staff.request('GET', listPath)).items;
  const fetchNames = async () =>
    (await fetchCalls()).map(({ contact }) => `${contact.firstName} ${contact.lastName}`);
  return { team, session, calls, fetchCalls, fetchNames };
}

test('acceptance 3: the third call dragged to the top stays there after a restart', async ({ page }) => {
  const { session, fetchNames } = await openPrincipalList(page, [ANA, BEN, CARA]);

  await dragCall(page, CARA, ANA);
  await expect.poll(fetchNames).toEqual([CARA, ANA, BEN]);
  await page.reload();
  await openSession(page, session.title);

  await expect.poll(() => getListedNames(page)).toEqual([CARA, ANA, BEN]);
});

test('reordering a filtered list keeps the hidden calls and their order', async ({ page }) => {
  const { team, calls, fetchNames } = await openPrincipalList(page, [ANA, BEN, CARA, DEV]);
  for (const call of [calls[0], calls[2]])
    await team.staff.request('PATCH', `/calls/${call.id}`, { status: 'skipped' });
  await page.getByRole('radio', { name: 'To call 2' }).click();
  await expect(getCallRows(page)).toHaveCount(2);

  await dragCall(page, DEV, BEN);

  await expect.poll(fetchNames).toEqual([ANA, DEV, BEN, CARA]);
  await page.getByRole('radio', { name: 'All 4' }).click();
  await expect.poll(() => getListedNames(page)).toEqual([ANA, DEV, BEN, CARA]);
});

test('reordering on two phones at once keeps both moves and every call', async ({ page, browser }) => {
  const { team, session, fetchNames } = await openPrincipalList(page, [ANA, BEN, CARA, DEV]);
  const staffPage = await browser.newPage();
  await openCallList(staffPage, team.staff, session.title);
  // Neither move reaches the server until both are made, so each is based on the original order.
  const heldRoutes = [];
  for (const phone of [page, staffPage]) await phone.route('**/position', (route) => heldRoutes.push(route));

  await dragCall(page, BEN, ANA);
  await dragCall(staffPage, CARA, DEV);
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const expectedNames = [BEN, ANA, DEV, CARA];
  await expect.poll(fetchNames).toEqual(expectedNames);
  await expect.poll(() => getListedNames(page)).toEqual(expectedNames);
  await expect.poll(() => getListedNames(staffPage)).toEqual(expectedNames);
  await staffPage.close();
});

test('Undo restores a call that was deleted with a swipe', async ({ page }) => {
  const { fetchNames } = await openPrincipalList(page, [ANA, BEN, CARA]);
  await swipeCall(page, BEN);
  await getButton(page, 'Delete').click();
  await expect.poll(fetchNames).toEqual([ANA, CARA]);

  await getButton(page, 'Undo').click();

  await expect.poll(fetchNames).toEqual([ANA, BEN, CARA]);
  await expect.poll(() => getListedNames(page)).toEqual([ANA, BEN, CARA]);
});

test('an edit made offline uploads on reconnect', async ({ page, context }) => {
  const { fetchCalls } = await openPrincipalList(page, [ANA]);
  await context.setOffline(true);
  await getCallRows(page, ANA).click();
  await page.getByRole('textbox', { name: 'Prep notes' }).fill('Ask about the clinic bill.');
  await page.getByRole('textbox', { name: 'Prep notes' }).blur();
  await expect(getText(page, '1 change waiting to send')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(async () => (await fetchCalls())[0].prepNotes).toBe('Ask about the clinic bill.');
});

test("a change by staff appears in the principal's open list", async ({ page, browser }) => {
  const { team, session } = await openPrincipalList(page, [ANA, BEN]);
  const staffPage = await browser.newPage();
  await openCallList(staffPage, team.staff, session.title);
  await getCallRows(staffPage, BEN).click();

  await staffPage.getByRole('textbox', { name: 'Ask' }).fill('2500');
  await getButton(staffPage, 'Back').click();

  await expect(getCallRows(page, BEN)).toContainText('$2,500');
  await staffPage.close();
});

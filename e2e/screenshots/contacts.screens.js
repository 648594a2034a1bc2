import { expect, test } from '@playwright/test';
import { createDemoTeam, createSessionWithCalls, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

test('contact search', async ({ page, context }) => {
  await openApp(page, (await createDemoTeam()).principal);
  await getButton(page, 'Search contacts').click();
  await expect(getText(page, 'Did someone call back?')).toBeVisible();
  await captureScreen(page, 'contact-search-empty');

  const searchField = getField(page, 'Name, phone, email or employer');
  await searchField.fill('Zebulon');
  await expect(getText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'contact-search-no-matches');

  await searchField.fill('ma');
  const firstResult = getButton(page, /555-01/).first();
  await expect(firstResult).toBeVisible();
  await captureScreen(page, 'contact-search');

  await context.setOffline(true);
  await expect(getText(page, /saved on this phone/)).toBeVisible();
  await captureScreen(page, 'contact-search-offline');

  await firstResult.click();
  await expect(getButton(page, /^Open their call/)).toBeVisible();
  await captureScreen(page, 'contact-search-actions');
});

test('Add a call', async ({ page, context }) => {
  const { owner } = await createTeam();
  await createSessionWithCalls(owner, ['Maximiliana Featherstonehaugh-Montgomery']);
  await openApp(page, owner);
  await openSidebarItem(page, 'Add a call');
  await expect(getField(page, 'First name')).toBeVisible();
  await captureScreen(page, 'add-call');

  await getButton(page, 'Add call').click();
  await expect(getText(page, /area code/)).toBeVisible();
  await captureScreen(page, 'add-call-errors');

  await getField(page, 'First name').fill('Max');
  await getField(page, 'Last name').fill('Montgomery');
  await getField(page, 'Phone').fill('(312) 555-0100');
  await getField(page, 'Ask').fill('2,500');
  await getButton(page, 'Add call').click();
  await expect(getText(page, /already has this number/)).toBeVisible();
  await captureScreen(page, 'add-call-duplicate');

  await getButton(page, /^Use Maximiliana/).click();
  await expect(getButton(page, 'Choose someone else')).toBeVisible();
  await captureScreen(page, 'add-call-existing');

  await context.setOffline(true);
  await expect(getButton(page, 'Add call')).toBeDisabled();
  await captureScreen(page, 'add-call-offline');
});

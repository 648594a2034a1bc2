import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText, openApp, openSidebarItem } from './support/app';
import { openCallList } from './support/callList';
import { chooseFile, createCsvFile } from './support/onboarding';

async function uploadFile(page, member, file) {
  await openApp(page, member);
  await openSidebarItem(page, 'Import a CSV');
  await chooseFile(page, file);
}

async function pressWhenReady(page, name) {
  await expect(getButton(page, name)).toHaveAttribute('aria-busy', 'false');
  await getButton(page, name).click();
}

async function listContacts(member) {
  return (await member.request('GET', `/campaigns/${member.campaignId}/contacts`)).items;
}

test('acceptance 2: a CSV of 10 rows, 2 without a phone, gives 8 imported and 2 errors with row numbers', async ({
  page,
}) => {
  const { staff } = await createTeam();
  await uploadFile(page, staff, 'e2e/fixtures/ten-donors.csv');
  await pressWhenReady(page, 'Continue');
  await pressWhenReady(page, 'Import 8 rows');

  await expect(page.getByRole('heading', { name: '8 imported' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Rows with errors (2)' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 4, Priya Raman: No phone number.' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Row 9, Marcus Bell: No phone number.' })).toBeVisible();
  expect(await listContacts(staff)).toHaveLength(8);
});

test('imports a tab-separated UTF-16 export of NGP 8', async ({ page }) => {
  const rows = [
    ['VANID', 'Last', 'First', 'Mid', 'HomePhone', 'Cell Phone', 'NoCall', 'City', 'State/Province'],
    ['100231', 'Muñoz', 'Héctor', 'J', '', '(630) 555-0157', '0', 'Aurora', 'IL'],
    ['100232', 'Kovács', 'Renata', '', '(708) 555-0167', '', '1', 'Oak Park', 'IL'],
  ];
  const buffer = Buffer.from(`\uFEFF${rows.map((cells) => cells.join('\t')).join('\r\n')}`, 'utf16le');
  const { staff } = await createTeam();
  await uploadFile(page, staff, { name: 'StandardText.txt', mimeType: 'text/plain', buffer });
  await pressWhenReady(page, 'Continue');
  await pressWhenReady(page, 'Import 2 rows');
  await getButton(page, 'View the list').click();

  await expect(getText(page, 'Héctor Muñoz')).toBeVisible();
  expect(await listContacts(staff)).toContainEqual(
    expect.objectContaining({
      lastName: 'Kovács',
      doNotCall: true,
      externalRefs: [{ system: 'ngp8', externalId: '100232' }],
    }),
  );
});

test('previews and imports a column that the user has mapped', async ({ page }) => {
  const { staff } = await createTeam();
  const lines = ['First,Last,Phone,Amount', 'Miriam,Okafor,312-555-0142,2500'];
  await uploadFile(page, staff, createCsvFile('gala.csv', lines));
  await getButton(page, "Amount: Don't import").click();
  await page.getByRole('radio', { name: 'Ask', exact: true }).click();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('$2,500');
  await pressWhenReady(page, 'Continue');
  await pressWhenReady(page, 'Import 1 row');
  await expect(getText(page, '1 imported')).toBeVisible();

  const { items } = await staff.request('GET', `/campaigns/${staff.campaignId}/calls`);
  expect(items.map(({ askCents }) => askCents)).toEqual([250_000]);
});

test('hands the imported calls to a new session', async ({ page }) => {
  const { staff } = await createTeam();
  await uploadFile(page, staff, 'e2e/fixtures/ten-donors.csv');
  await pressWhenReady(page, 'Continue');
  await pressWhenReady(page, 'Import 8 rows');
  await getButton(page, 'New session').click();

  await expect(page.getByRole('heading', { name: 'Schedule session' })).toBeVisible();
  await expect(getText(page, '8 calls attached')).toBeVisible();
});

test('imports without the preselected session if it was cancelled', async ({ page }) => {
  const { staff } = await createTeam();
  const { session } = await createSessionWithCalls(staff, []);
  await openCallList(page, staff, session.title);
  await getButton(page, 'Import a CSV').click();
  await staff.request('POST', `/sessions/${session.id}/cancel`);

  await chooseFile(page, 'e2e/fixtures/ten-donors.csv');
  await pressWhenReady(page, 'Continue');
  await pressWhenReady(page, 'Import 8 rows');

  await expect(getText(page, '8 calls are ready.')).toBeVisible();
});

test('keeps a spouse with the same phone as a separate person', async ({ page }) => {
  const { staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor']);
  await uploadFile(
    page,
    staff,
    createCsvFile('spouses.csv', ['First,Last,Phone', 'Samuel,Okafor,312-555-0100']),
  );
  await pressWhenReady(page, 'Continue');
  await page.getByRole('radio', { name: 'Keep separate' }).click();
  await expect(page.getByRole('group', { name: '1 New' })).toBeVisible();
  await pressWhenReady(page, 'Import 1 row');
  await expect(getText(page, '1 imported')).toBeVisible();

  expect((await listContacts(staff)).map(({ firstName }) => firstName).sort()).toEqual(['Miriam', 'Samuel']);
});

import { expect, test } from '@playwright/test';
import { createSessionWithCalls, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { chooseFile, createCsvFile } from '../support/onboarding';

const SAMPLE_PATH = 'server/dev/samples/donors.csv';
const IMPORT_ROUTE = '**/imports';

async function openImport(page, member) {
  await openApp(page, member ?? (await createTeam()).owner);
  await openSidebarItem(page, 'Import a CSV');
  await expect(getButton(page, 'Choose a file')).toBeVisible();
}

/** Leaves the import requests unanswered. Resolves to a function that aborts the first one and unblocks. */
async function blockImportRequests(page) {
  const routes = [];
  await page.route(IMPORT_ROUTE, (route) => routes.push(route));
  return async () => {
    await routes[0].abort();
    await page.unroute(IMPORT_ROUTE);
  };
}

test('import the sample file', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-pick');

  await chooseFile(page, SAMPLE_PATH);
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureScreen(page, 'import-columns');

  await getButton(page, 'First Name: First name').click();
  await expect(page.getByRole('radio', { name: 'First name' })).toBeChecked();
  await captureScreen(page, 'import-field-sheet');

  await getButton(page, 'Close').click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Review the import')).toBeVisible();
  await captureScreen(page, 'import-review');

  const abortRequest = await blockImportRequests(page);
  await getButton(page, /^Import \d+ rows/).click();
  await expect(getText(page, /^Importing/)).toBeVisible();
  await captureScreen(page, 'import-progress');

  await abortRequest();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'import-failed');

  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Start calling')).toBeVisible();
  await captureScreen(page, 'import-summary');
});

test('unrecognized columns', async ({ page }) => {
  const extraHeaders = Array.from({ length: 40 }, (_, index) => `Survey answer ${index + 1}`);
  const lines = [
    ['First', 'Last', 'Best way to reach', ...extraHeaders].join(),
    'Miriam,Okafor,ask her office',
  ];
  await openImport(page);
  await chooseFile(page, createCsvFile('spring-gala-guests.csv', lines));
  await expect(getText(page, 'Choose a column for phone.')).toBeVisible();
  await captureScreen(page, 'import-columns-missing');
});

test('name conflicts and many errors', async ({ page }) => {
  const { staff } = await createTeam();
  await createSessionWithCalls(staff, ['Miriam Okafor', 'Daniel Brandt']);
  const lines = [
    'First name,Last name,Phone,Ask',
    'Samuel,Okafor,312-555-0100,500',
    'Alexandria,Montgomery-Whitfield de la Cruz,312-555-0101,a lot',
    ...Array.from({ length: 3000 }, (_, index) => `Guest,Number ${index + 1},555-0142,`),
  ];
  await openImport(page, staff);
  await chooseFile(page, createCsvFile('households.csv', lines));
  await getButton(page, 'Continue').click();
  await getButton(page, /^No session/).click();
  await page.getByRole('radio', { name: 'Afternoon calls' }).click();
  await expect(getButton(page, 'Import 2 rows')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'import-conflicts');

  await getButton(page, 'Import 2 rows').click();
  await expect(getText(page, '2 imported')).toBeVisible();
  await captureScreen(page, 'import-summary-session');

  await getButton(page, 'See all 3,000').click();
  await expect(getText(page, 'Guest Number 8')).toBeVisible();
  await captureScreen(page, 'import-all-errors');
});

test('refused files', async ({ page }) => {
  await openImport(page);
  await chooseFile(page, createCsvFile('statewide-donors.csv', ['x'.repeat(7_500_000)]));
  await expect(getText(page, 'This file is too large')).toBeVisible();
  await captureScreen(page, 'import-too-large');

  await chooseFile(page, createCsvFile('donors.xlsx', ['PK\x03\x04\x14\x00']), 'Choose another file');
  await expect(getText(page, 'Save it as CSV UTF-8')).toBeVisible();
  await captureScreen(page, 'import-unreadable');
});

test('reading a file, and losing the connection', async ({ page }) => {
  await openImport(page);
  await page.context().setOffline(true);
  await expect(getText(page, 'Importing needs a connection.')).toBeVisible();
  await captureScreen(page, 'import-offline');

  await page.context().setOffline(false);
  await blockImportRequests(page);
  await chooseFile(page, SAMPLE_PATH);
  await expect(getText(page, 'Reading your file')).toBeVisible();
  await captureScreen(page, 'import-reading');
});

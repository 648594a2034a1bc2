import { expect, test } from '@playwright/test';
import { createDemoTeam, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { connectCrm, injectCrmFault, revokeCrmKey, uploadPledge } from '../support/crm';
import { createCallingTeam } from '../support/dialer';
import { API_URL } from '../support/environment';
import { getField } from '../support/onboarding';

const DONORS = [{ name: 'Maximiliana Featherstonehaugh-Villanueva' }, { name: 'Daniel Brandt' }];

async function captureWithText(page, text, name) {
  await getText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `integrations-${name}`);
}

test('connecting a CRM', async ({ page }) => {
  await openApp(page, (await createTeam()).staff);
  await openSidebarItem(page, 'Integrations');
  await captureWithText(page, 'No more retyping', 'empty');
  await getButton(page, /^NGP 7/).click();
  await captureWithText(page, 'Connect NGP 7', 'connect-ngp7');
  await getButton(page, 'Close').click();
  await getButton(page, /^NGP 8/).click();
  await captureWithText(page, 'Connect NGP 8', 'connect-ngp8');
  await getButton(page, 'Close').click();
  await getButton(page, /^Campaign Deputy/).click();
  await getField(page, 'API key').fill('mistyped');
  await getButton(page, 'Connect').click();
  await captureWithText(page, "didn't accept this key", 'connect-error');
  await getField(page, 'API key').fill('test-screenshots-1');
  await getButton(page, 'Connect').click();
  await captureWithText(page, 'Nothing to send yet', 'connected');
});

test('staff Home with errors and an export', async ({ page }) => {
  const { staff, campaignId } = await createDemoTeam();
  await connectCrm(staff, 'ngp7');
  const { items } = await staff.request('GET', `/campaigns/${campaignId}/calls?limit=1`);
  await uploadPledge(staff, items[0]);
  await openApp(page, staff);
  await captureWithText(page, '1 update to export', 'home');
});

test('the demo queue', async ({ page }) => {
  await openApp(page, (await createDemoTeam()).staff);
  await openSidebarItem(page, 'Integrations, 2');
  await expect(getText(page, 'Needs attention')).toBeVisible();
  await captureScreen(page, 'integrations');
  await getButton(page, /^NGP 8/).click();
  await captureWithText(page, 'Replace key', 'actions');
  await getButton(page, 'Disconnect').click();
  await captureWithText(page, 'Disconnect NGP 8?', 'disconnect');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Dismiss /)
    .last()
    .click();
  await captureWithText(page, 'Dismiss this update', 'dismiss');
  await getButton(page, 'Cancel').click();
  await captureWithText(page, /^Synced$/, 'queue');
});

test('retries, an export and a revoked key', async ({ page }) => {
  const { staff, calls } = await createCallingTeam(DONORS);
  const apiKey = await connectCrm(staff, 'ngp8');
  await connectCrm(staff, 'campaigndeputy');
  await injectCrmFault('ngp8', apiKey, { request: 'notes', status: 502, count: 100 });
  await uploadPledge(staff, calls[0]);
  await openApp(page, staff);
  await openSidebarItem(page, /^Integrations/);
  await captureWithText(page, 'Export file', 'export');
  await getButton(page, 'Export file for Campaign Deputy').click();
  await captureWithText(page, 'Do you have the file?', 'export-confirm');
  await getButton(page, 'Not yet').click();
  await captureWithText(page, /^Retry$/, 'retrying');

  await revokeCrmKey('ngp8', apiKey);
  await getButton(page, /^Retry Max/).click();
  await captureWithText(page, 'A key needs replacing', 'invalid');
  await getButton(page, 'Enter a new key').click();
  await captureWithText(page, 'New key for NGP 8', 'replace-key');
});

test('a server without integrations', async ({ page }) => {
  const listUrl = `${API_URL}/campaigns/*/integrations`;
  await page.route(listUrl, (route) => route.abort());
  await openApp(page, (await createTeam()).staff);
  await openSidebarItem(page, 'Integrations');
  await captureWithText(page, /^Retry$/, 'error');

  const headers = { 'access-control-allow-origin': '*' };
  await page.route(listUrl, (route) => route.fulfill({ headers, json: { isAvailable: false, items: [] } }));
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'Integrations are unavailable', 'unavailable');
});

import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { getButton, getText, openApp, openSidebarItem } from './support/app';
import { connectCrm, fetchCrmPeople, generateCrmKey, revokeCrmKey, uploadPledge } from './support/crm';
import { createCallingTeam, getHeading, getOption, openDialer } from './support/dialer';
import { getField } from './support/onboarding';

const DONORS = [{ name: 'Miriam Okafor' }, { name: 'Daniel Brandt' }];
const PLEDGED_PERSON = {
  lastName: 'Okafor',
  canvassResponses: [{ name: 'Canvassed' }],
  notes: [{ text: expect.stringContaining('Pledge: $1,000') }],
};

/** Saves a pledge of the ask on the principal's own phone. */
async function savePledge(browser, principal) {
  const page = await browser.newPage();
  await openDialer(page, principal);
  await getButton(page, 'Log result').click();
  await getOption(page, 'Pledged').click();
  await getButton(page, 'Save & next').click();
  await expect(getHeading(page, 'Daniel Brandt')).toBeVisible();
  return page;
}

async function enterNgp8Key(page, apiKey, buttonName) {
  await getField(page, 'Application name').fill('alvarez.pledgeline');
  await getField(page, 'API key').fill(apiKey);
  await getButton(page, buttonName).click();
}

test('acceptance 6: a saved pledge becomes a job that reaches done and is visible in NGP', async ({
  page,
  browser,
}) => {
  const { staff, principal } = await createCallingTeam(DONORS);
  const apiKey = generateCrmKey();
  await openApp(page, staff);
  await openSidebarItem(page, 'Integrations');
  await getButton(page, /^NGP 8/).click();
  await enterNgp8Key(page, apiKey, 'Connect');
  await expect(getText(page, 'Nothing to send yet')).toBeVisible();

  const principalPage = await savePledge(browser, principal);

  await expect(getText(page, /^Synced$/)).toBeVisible();
  await expect(getText(page, 'NGP 8 · Pledged $1,000')).toBeVisible();
  expect(await fetchCrmPeople('ngp8', apiKey)).toMatchObject([PLEDGED_PERSON]);
  await principalPage.close();
});

test('acceptance 7: a revoked key fails the job, and a new key sends it', async ({ page, browser }) => {
  const { staff, principal } = await createCallingTeam(DONORS);
  const apiKey = await connectCrm(staff, 'ngp8');
  await revokeCrmKey('ngp8', apiKey);
  await openApp(page, staff);
  await expect(getButton(page, '0 Sync errors')).toBeVisible();

  const principalPage = await savePledge(browser, principal);

  await getButton(page, '1 Sync error').click();
  await expect(getText(page, 'Invalid key')).toBeVisible();
  await expect(getText(page, 'NGP 8 no longer accepts the key')).toBeVisible();

  await getButton(page, 'Enter a new key').click();
  await enterNgp8Key(page, `${apiKey}b`, 'Save new key');

  await expect(getText(page, /^Synced$/)).toBeVisible();
  await expect(getText(page, /^Connected$/)).toBeVisible();
  expect(await fetchCrmPeople('ngp8', apiKey)).toMatchObject([PLEDGED_PERSON]);
  await principalPage.close();
});

test('a Campaign Deputy result is finished by its export', async ({ page }) => {
  const { staff, principal, calls } = await createCallingTeam(DONORS);
  const apiKey = await connectCrm(staff, 'campaigndeputy');
  await uploadPledge(principal, calls[0]);
  await openApp(page, staff);
  await getButton(page, /^1 update to export/).click();

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export file for Campaign Deputy').click();
  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  await getButton(page, 'I have it').click();

  const [person] = await fetchCrmPeople('campaigndeputy', apiKey);
  expect(text).toMatch(new RegExp(`${person.id},Miriam,Okafor.+2500\\.00.+'=Hosts in May`));
  await expect(getText(page, 'Everything is in sync')).toBeVisible();
});

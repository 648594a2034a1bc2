import { expect } from '@playwright/test';
import { createDemoTeam, createTeam, requestApi } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { API_URL } from '../support/environment';
import { listInboxCalls, pairPopup, pairThroughApi, submitPairingForm, test } from '../support/extension';

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function captureWithText(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `extension-${name}`);
}

test('inbox and paired browsers', async ({ page }) => {
  const { owner, staff } = await createDemoTeam();
  await pairThroughApi(owner, 'Microsoft Edge on Windows');
  await requestApi('POST', '/extension/calls', {
    token: await pairThroughApi(staff, 'Google Chrome on macOS'),
    body: {
      firstName: 'Maximiliana',
      lastName: 'Featherstonehaugh-Villanueva',
      phones: [{ e164: '8725550170' }],
    },
  });
  await openApp(page, staff);
  await captureWithText(page, 'In the inbox', 'home');
  await getButton(page, '4 In the inbox').click();
  await captureWithText(page, '2 browsers can add calls', 'inbox');

  await getButton(page, 'Select').click();
  for (const name of [/^Lenora/, /^Noor/]) await page.getByRole('checkbox', { name }).click();
  await captureWithText(page, '2 selected', 'inbox-selection');
  await getButton(page, 'Discard').click();
  await captureWithText(page, 'Discarded 2 calls', 'inbox-discarded');
  await getButton(page, 'Add 2 calls to a session').click();
  await captureWithText(page, 'Add 2 calls to', 'inbox-assign');
  await getButton(page, /^Labor leaders/)
    .last()
    .click();
  await captureWithText(page, 'The inbox is clear', 'inbox-clear');

  await getButton(page, 'Paired browsers').click();
  await captureWithText(page, 'Google Chrome on macOS', 'browsers');
  await getButton(page, /^Remove Microsoft Edge/).click();
  await captureWithText(page, 'Remove browser', 'browsers-remove');
});

test('pairing in the app', async ({ page }) => {
  await openApp(page, (await createTeam()).staff);
  await openSidebarItem(page, /^Extension inbox/);
  await captureWithText(page, 'Add calls straight from NGP', 'inbox-empty');

  const codesUrl = `${API_URL}/campaigns/*/pairing-codes`;
  await page.route(codesUrl, (route) => route.abort());
  await getButton(page, 'Pair a browser').click();
  await captureWithText(page, "Couldn't get a code", 'pair-error');
  // The response is changed, because other tests share the server's clock.
  await page.route(codesUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), expiresInSec: 0 } });
  });
  await getButton(page, 'Retry').click();
  await captureWithText(page, 'This code has expired', 'pair-expired');
  await page.unroute(codesUrl);
  await getButton(page, 'Get a new code').click();
  await captureWithText(page, CODE_PATTERN, 'pair');

  const code = await getText(page, CODE_PATTERN).textContent();
  await requestApi('POST', '/auth/pair-browser', { body: { code, name: 'Google Chrome on macOS' } });
  await captureWithText(page, 'is paired', 'pair-done');
});

test('popup', async ({ openPopup }) => {
  const { campaignId, staff } = await createTeam();
  let popup = await openPopup('searchResults');
  await captureWithText(popup, 'Pair this browser', 'popup-not-paired');
  await submitPairingForm(popup, '7KQM-X2FD-9RTB');
  await captureWithText(popup, "That code isn't right", 'popup-wrong-code');
  const browserId = await pairPopup(popup, staff);
  await captureWithText(popup, 'Open a contact in NGP', 'popup-not-a-profile');
  await getButton(popup, 'Unpair').click();
  await captureWithText(popup, 'Unpair this browser?', 'popup-unpair');

  popup = await openPopup('withoutPhone');
  await captureWithText(popup, 'No phone on this profile', 'popup-no-phone');
  await getButton(popup, 'Add to Pledgeline').click();
  await captureWithText(popup, 'Enter a number with its area code', 'popup-field-error');
  await popup.route(`${API_URL}/**`, (route) => route.abort());
  await getButton(popup, 'Add to Pledgeline').click();
  await captureWithText(popup, 'No connection', 'popup-offline');

  popup = await openPopup('contactDetails');
  await popup.getByLabel('Ask').fill('$2,500');
  await popup.getByLabel('Prep notes').fill('Chairs the clinic board. Ask about the spring gala.');
  await captureWithText(popup, 'Prep notes', 'popup-profile');
  await getButton(popup, 'Add to Pledgeline').click();
  await captureWithText(popup, 'is in the inbox', 'popup-sent');
  await captureWithText(await openPopup('contactDetails'), 'Already listed', 'popup-already-listed');

  const [{ contactId }] = await listInboxCalls(staff);
  await staff.request('PUT', `/contacts/${contactId}/do-not-call`);
  await captureWithText(await openPopup('contactDetails'), 'asked not to be called', 'popup-do-not-call');
  await staff.request('DELETE', `/campaigns/${campaignId}/browsers/${browserId}`);
  await captureWithText(await openPopup('contactDetails'), 'was disconnected', 'popup-revoked');
});

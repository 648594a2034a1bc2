import { expect } from '@playwright/test';
import { createSessionWithCalls, createTeam } from './support/api';
import { getButton, getText, openApp, openSidebarItem } from './support/app';
import { API_URL } from './support/environment';
import { listInboxCalls, pairPopup, submitPairingForm, test } from './support/extension';

const ADD_LABEL = 'Add to Pledgeline';

async function openPairedPopup(openPopup, pageName) {
  const { staff } = await createTeam();
  const popup = await openPopup(pageName);
  return { staff, popup, browserId: await pairPopup(popup, staff) };
}

test('acceptance 12: a contact pushed by the extension is listed in the inbox and can be assigned', async ({
  page,
  openPopup,
}) => {
  const { campaignId, staff } = await createTeam();
  const { session } = await createSessionWithCalls(staff, []);
  await openApp(page, staff);
  await openSidebarItem(page, /^Extension inbox/);
  await getButton(page, 'Pair a browser').click();
  const code = await getText(page, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await submitPairingForm(await openPopup('searchResults'), code);
  await getButton(page, 'Done').click();

  const popup = await openPopup('contactDetails');
  await popup.getByLabel('Ask').fill('2,500');
  await popup.getByLabel('Prep notes').fill('Chairs the clinic board');
  await getButton(popup, ADD_LABEL).click();
  await expect(getButton(page, /^Rosalind Abernathy, .*ask \$2,500/)).toBeVisible();
  await getButton(page, 'Add 1 call to a session').click();
  await getButton(page, /^Afternoon calls/)
    .last()
    .click();

  await expect(getText(page, 'The inbox is clear')).toBeVisible();
  const { items } = await staff.request('GET', `/campaigns/${campaignId}/calls?sessionId=${session.id}`);
  expect(items).toMatchObject([
    {
      source: 'extension',
      prepNotes: 'Chairs the clinic board',
      contact: {
        phones: [{ e164: '+13125550171' }, { e164: '+13125550172', extension: '14' }],
        email: 'rosalind@example.com',
        employer: 'Abernathy & Cole',
        externalRefs: [{ system: 'ngp8', externalId: '100000001' }],
      },
    },
  ]);
});

test("has access to the campaign's server only", async ({ openPopup }) => {
  const { popup } = await openPairedPopup(openPopup, 'searchResults');

  const { origins } = await popup.evaluate(() => globalThis.chrome.permissions.getAll());

  expect(origins).toEqual([`${API_URL}/*`]);
});

test('adds one call for a double click', async ({ openPopup }) => {
  const { staff, popup } = await openPairedPopup(openPopup, 'callScript');

  await getButton(popup, ADD_LABEL).dblclick();

  await expect.poll(() => listInboxCalls(staff)).toHaveLength(1);
  await expect((await openPopup('callScript')).getByText('Already listed')).toBeVisible();
});

test('shows markup from the page as text', async ({ openPopup }) => {
  const { popup } = await openPairedPopup(openPopup, 'withoutPhone');
  await popup.getByLabel('Phone').fill('773-555-0142');
  await popup.getByLabel('First name').fill(await popup.getByLabel('Employer').inputValue());

  await getButton(popup, ADD_LABEL).click();

  await expect(popup.getByRole('heading')).toHaveText('<b>Sandoval</b> Design Sandoval is in the inbox');
});

test('keeps the typed values when the server is unreachable and the popup closes', async ({ openPopup }) => {
  const { popup } = await openPairedPopup(openPopup, 'callScript');
  await popup.getByLabel('Prep notes').fill('Prefers evenings');
  await popup.route(`${API_URL}/**`, (route) => route.abort());
  await getButton(popup, ADD_LABEL).click();
  await expect(popup.getByText('No connection')).toBeVisible();

  const reopenedPopup = await openPopup('callScript');

  await expect(reopenedPopup.getByLabel('Prep notes')).toHaveValue('Prefers evenings');
});

test('asks for a new pairing after the browser is removed in the app', async ({ openPopup }) => {
  const { staff, browserId } = await openPairedPopup(openPopup, 'searchResults');
  await staff.request('DELETE', `/campaigns/${staff.campaignId}/browsers/${browserId}`);

  const popup = await openPopup('callScript');

  await expect(popup.getByText('This browser was disconnected')).toBeVisible();
});

test('revokes its token when it is unpaired', async ({ openPopup }) => {
  const { staff, popup } = await openPairedPopup(openPopup, 'searchResults');

  await getButton(popup, 'Unpair').click();
  await getButton(popup, 'Unpair browser').click();

  await expect(popup.getByText('Not paired')).toBeVisible();
  expect(await staff.request('GET', `/campaigns/${staff.campaignId}/browsers`)).toEqual({ items: [] });
});

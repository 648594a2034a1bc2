import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { createDemoTeam, createSessionWithCalls, createTeam } from '../support/api';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { getCallRows, openCallList, openRowMenu, swipeCall } from '../support/callList';

const MIRIAM = 'Miriam Okafor';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Villalobos';
const NAMES = [
  MIRIAM,
  'Daniel Brandt',
  LONG_NAME,
  'Tom Whitfield',
  'Grace Liu',
  'Andre Hollis',
  'Sofia Kessler',
  'Priya Raman',
];

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Opens a session with a call in each status. */
async function openVariedList(page) {
  const { staff, principal } = await createTeam();
  const { session, calls } = await createSessionWithCalls(staff, NAMES);
  const [miriam, daniel, maximiliana, tom, grace, andre, sofia, priya] = calls;
  const saveResult = (call, result) =>
    principal.request('PUT', `/attempts/${randomUUID()}/result`, { callId: call.id, ...result });

  await staff.request('PATCH', `/calls/${miriam.id}`, {
    askCents: 350_000,
    priority: 'high',
    prepNotes: 'Hosted the October reception. Cares about the clinic funding bill. Ask how the move went.',
  });
  await staff.request('PATCH', `/contacts/${miriam.contactId}`, {
    employer: 'Okafor & Lane LLP',
    occupation: 'Attorney',
    email: 'miriam@example.com',
    historyText: '$2,000 in March · $1,000 two years ago',
    phones: [
      { label: 'Mobile', e164: '+13125550142' },
      { label: 'Work', e164: '+13125550178' },
    ],
  });
  await staff.request('PATCH', `/calls/${maximiliana.id}`, { askCents: 10_000_000, priority: 'high' });
  await staff.request('PATCH', `/contacts/${maximiliana.contactId}`, {
    phones: [{ label: 'Mobile', e164: '+14155550111', extension: '204', isWrongNumber: true }],
  });
  await staff.request('PATCH', `/calls/${andre.id}`, {
    askCents: 25_000,
    priority: 'low',
    status: 'skipped',
  });
  await staff.request('PUT', `/contacts/${priya.contactId}/do-not-call`);
  await saveResult(tom, { outcome: 'no_answer' });
  await saveResult(tom, { outcome: 'pledged', pledgeCents: 100_000, notes: 'Check goes out Friday.' });
  await saveResult(grace, { outcome: 'voicemail' });
  for (const call of [daniel, sofia, sofia, sofia]) await saveResult(call, { outcome: 'no_answer' });

  await openCallList(page, principal, session.title);
  await expect(getCallRows(page)).toHaveCount(NAMES.length);
  return { staff, miriam };
}

test('call list', async ({ page, context }) => {
  await openVariedList(page);
  await captureScreen(page, 'call-list');

  await swipeCall(page, LONG_NAME);
  await getButton(page, 'Skip').click({ trial: true });
  await captureScreen(page, 'call-list-swiped');
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'call-list-undo');
  await getButton(page, 'Undo').click();

  await openRowMenu(page, LONG_NAME);
  await captureScreen(page, 'call-list-row-menu');
  await getButton(page, 'Close').click();

  await getField(page, 'Search by name').fill('Zed');
  await expect(getText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'call-list-no-matches');
  await getButton(page, 'Show all calls').click();

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'call-list-menu');
  await getButton(page, /^Select calls/).click();
  await page.getByRole('checkbox', { name: MIRIAM }).click();
  await page.getByRole('checkbox', { name: LONG_NAME }).click();
  await captureScreen(page, 'call-list-selection');
  await getButton(page, 'Move 2 calls').click();
  await captureScreen(page, 'call-list-move');
  await getButton(page, 'Close').last().click();

  await context.setOffline(true);
  await expect(getButton(page, 'Move 2 calls')).toBeDisabled();
  await captureScreen(page, 'call-list-offline');
});

test('call list without calls', async ({ page }) => {
  const { staff } = await createTeam();
  const { session } = await createSessionWithCalls(staff, []);
  const heldRoutes = [];
  await page.route('**/calls?*', (route) => heldRoutes.push(route));
  await openCallList(page, staff, session.title);
  await captureScreen(page, 'call-list-loading');

  const json = { error: { code: 'internal_error', message: 'simulated failure' } };
  const failRequest = (route) => route.fulfill({ status: 500, json });
  await page.route('**/calls?*', failRequest);
  await Promise.all(heldRoutes.map(failRequest));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'call-list-error');

  await page.unroute('**/calls?*');
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'No calls yet')).toBeVisible();
  await captureScreen(page, 'call-list-empty');
});

test('unassigned calls', async ({ page }) => {
  const { staff } = await createDemoTeam();
  const { session } = await createSessionWithCalls(staff, []);
  await openCallList(page, staff, session.title);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Add from unassigned calls').click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'call-list-attach');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openSidebarItem(page, /^Unassigned calls/);
  await getButton(page, 'Select').click({ trial: true });
  await captureScreen(page, 'unassigned-calls');
});

test('callbacks and extras without calls', async ({ page }) => {
  await openApp(page, (await createTeam()).principal);
  await openSidebarItem(page, /^Callbacks and extras/);
  await getButton(page, 'Add a new call').click({ trial: true });
  await captureScreen(page, 'unassigned-calls-empty');
});

test('call detail', async ({ page, context }) => {
  const { staff, miriam } = await openVariedList(page);
  await getCallRows(page, MIRIAM).click();
  await expect(getText(page, 'No calls yet')).toBeVisible();
  await getField(page, 'Giving history').fill('$2,000 in March · $1,000 last year');
  await getField(page, 'Giving history').blur();
  await expect(getText(page, 'Saved')).toBeVisible();
  await captureScreen(page, 'call-detail');

  await getField(page, 'Ask').fill('250000');
  await getField(page, 'Work').fill('555-0178');
  await getField(page, 'Work').blur();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'call-detail-invalid');

  await getButton(page, 'Options for (312) 555-0142').click();
  await captureScreen(page, 'call-detail-phone-menu');
  await getButton(page, 'Close').click();
  await getButton(page, /^Time zone/).click();
  await captureScreen(page, 'call-detail-time-zone');
  await getButton(page, 'Close').click();

  await context.setOffline(true);
  await getButton(page, 'Delete this call').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'Call')).toBeDisabled();
  await captureScreen(page, 'call-detail-offline');
  await context.setOffline(false);
  await getButton(page, 'Do not call').click();
  await captureScreen(page, 'call-detail-confirm-do-not-call');
  await getButton(page, 'Cancel').click();

  await staff.request('DELETE', `/calls/${miriam.id}`);
  await expect(getText(page, 'This call is gone')).toBeVisible();
  await captureScreen(page, 'call-detail-deleted');
});

test('call detail with notices', async ({ page }) => {
  await openVariedList(page);
  const screens = {
    'wrong-number': LONG_NAME,
    'do-not-call': 'Priya Raman',
    skipped: 'Andre Hollis',
    pledge: 'Tom Whitfield',
  };
  for (const [screenName, name] of Object.entries(screens)) {
    await getCallRows(page, name).click();
    await expect(getButton(page, 'Log a result')).toBeVisible();
    await captureScreen(page, `call-detail-${screenName}`);
    await getButton(page, 'Back').click();
  }

  await getCallRows(page, 'Tom Whitfield').click();
  await getButton(page, /^No answer/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'call-detail-history');
});

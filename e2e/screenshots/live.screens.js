import { expect } from '@playwright/test';
import { captureScreen, getButton, getText, openApp, openSidebarItem } from '../support/app';
import { createCallingTeam, getOption, openDialer, setCallScenario } from '../support/dialer';
import { API_URL } from '../support/environment';
import {
  captureWithText,
  connectCall,
  connectCallByApi,
  emitCallEvent,
  getNotes,
  openListen,
  requestPhoneCode,
  test,
} from '../support/live';
import { openSetting } from '../support/team';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';
const NOTES = 'Can do $2,500 now, the rest after the primary. Offer the Feb 9 lunch.';

function createTeamWithDonors() {
  const contact = { employer: 'Okafor & Lane LLP', historyText: '$2,000 in March 2026 · $1,000 in 2024' };
  const prepNotes =
    'Hosted the October reception. Cares about the clinic funding bill. Ask how the move went.';
  return createCallingTeam([
    { name: 'Miriam Okafor', contact, prepNotes, askCents: 350_000 },
    { name: LONG_NAME },
  ]);
}

function refuseRequests(page, path, status, code, details) {
  const json = { error: { code, message: code, details } };
  return page.route(API_URL + path, (route) => route.fulfill({ status, json }));
}

test("the principal's side of a call with a listener", async ({ page, staffPage }) => {
  const { principal, staff, calls } = await createTeamWithDonors();
  await openDialer(page, principal);
  await captureScreen(page, 'live-ready');
  await connectCall(page, calls[0]);
  await getButton(page, 'Note history').click();
  await captureWithText(page, 'Nothing was replaced', 'live-history-empty');
  await getButton(page, 'Close').click();
  await getNotes(page).fill('Daughter starts at Northwestern in the fall.');
  await openListen(staffPage, staff);
  await captureWithText(page, 'someone is listening', 'live-disclosure');
  await getButton(page, "I've told them").click();
  await expect(getButton(page, "I've told them")).toBeHidden();
  await getNotes(staffPage).fill(NOTES);
  await captureWithText(page, 'is typing…', 'live-listened');

  for (const [buttonName, text, name] of [
    [/^1 listening/, 'Listeners are muted', 'live-listeners'],
    ['Note history', 'Add back to notes', 'live-history'],
  ]) {
    await getButton(page, buttonName).click();
    await captureWithText(page, text, name);
    await getButton(page, 'Close').click();
  }
  await getButton(page, 'Keypad').click();
  for (const key of ['2', '1', '4', 'Pound']) await getButton(page, key).click();
  await captureWithText(page, '214#', 'live-keypad');
});

test('a minimized call that drops', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonors();
  await openDialer(page, principal);
  await connectCall(page, calls[0]);
  await getNotes(page).fill(NOTES);
  await getButton(page, 'Minimize').click();
  await captureWithText(page, 'Up first', 'live-bar');
  await openSidebarItem(page, 'Sign out');
  await captureWithText(page, 'This ends your call', 'live-sign-out');
  await getButton(page, 'Cancel').click();

  await emitCallEvent(calls[0], { type: 'ended', reason: 'dropped' });
  await page.reload();
  await captureWithText(page, 'Redial', 'live-dropped');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Miriam Okafor/).click();
  await getText(page, 'Call dropped').scrollIntoViewIfNeeded();
  await captureScreen(page, 'live-dropped-history');
});

test('a minimized call that awaits its result', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonors();
  await openDialer(page, principal);
  await getButton(page, 'Skip').click();
  await connectCall(page, calls[1]);
  await getButton(page, 'Minimize').click();
  await emitCallEvent(calls[1], { type: 'ended' });
  await captureWithText(page, 'Add result', 'live-bar-result');
});

test('a listener who follows a session', async ({ page, context }) => {
  const { principal, staff, calls } = await createTeamWithDonors();
  const attempt = await connectCallByApi(principal, calls[0]);
  await openListen(page, staff);
  await getNotes(page).fill(NOTES);
  await captureScreen(page, 'listen');
  await getButton(page, 'Result').click();
  await getOption(page, 'Declined').click();
  await captureScreen(page, 'listen-result');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  const result = { callId: calls[0].id, outcome: 'pledged', pledgeCents: 250_000 };
  await principal.request('PUT', `/attempts/${attempt.id}/result`, result);
  await captureWithText(page, 'Saved as Pledged', 'listen-waiting');
  await getNotes(page).fill(`${NOTES} Send the`);
  const nextAttempt = await connectCallByApi(principal, calls[1]);
  await captureWithText(page, 'still writing about', 'listen-next-call');
  await getButton(page, /^Switch to/).click();

  await getButton(page, 'Minimize').click();
  await captureWithText(page, 'Live now', 'listen-bar');
  await getButton(page, /^Return to listening/).click();
  await context.setOffline(true);
  await captureWithText(page, "You'll rejoin", 'listen-offline');
  await context.setOffline(false);
  await principal.request('DELETE', `/conferences/${nextAttempt.id}/listeners/${staff.id}`);
  await captureWithText(page, 'no longer listening', 'listen-removed');
  await emitCallEvent(calls[1], { type: 'ended' });
  await captureWithText(page, 'No result is saved yet', 'listen-ended');
});

test('a listener who cannot hear', async ({ page }) => {
  const { principal, staff, calls } = await createTeamWithDonors();
  const attempt = await connectCallByApi(principal, calls[0]);
  await refuseRequests(page, '/conferences/*/listen', 409, 'listener_limit');
  await openApp(page, staff);
  await captureWithText(page, 'Live now', 'listen-home');
  await getButton(page, /^Listen: /).click();
  await captureWithText(page, 'This call is full', 'listen-full');
  await refuseRequests(page, '/conferences/*/listen', 409, 'audio_unavailable');
  await getButton(page, 'Try again').click();
  await captureWithText(page, "Can't hear this call", 'listen-no-audio');

  await page.unrouteAll();
  await principal.request('POST', `/attempts/${attempt.id}/hang-up`);
  await connectCallByApi(principal, calls[1], 'device');
  await captureWithText(page, "There's no audio", 'listen-notes-only');
});

test('Ring my phone', async ({ page, context }) => {
  const { principal, calls } = await createTeamWithDonors();
  await openApp(page, principal);
  await openSetting(page, 'How you call');
  await captureWithText(page, 'For the car', 'call-settings');
  await page.getByRole('radio', { name: /^Ring my phone/ }).click();
  await captureWithText(page, 'Which phone', 'call-settings-number');
  const { code } = await requestPhoneCode(page);
  await captureScreen(page, 'call-settings-code');
  await page.getByRole('textbox').fill(code);
  await captureWithText(page, 'The phone we ring', 'call-settings-verified');

  // The fake telephony opens the line at once.
  await page.route(`${API_URL}/me/line`, (route) => route.fulfill({ json: { isOpen: false } }));
  await setCallScenario(calls[0], 'manual');
  await openDialer(page, principal);
  await getButton(page, 'Call').click();
  await captureWithText(page, 'press a key', 'phone-answer');
  await page.unrouteAll();
  await emitCallEvent(calls[0], { type: 'answered' });
  await expect(page.getByRole('timer')).toBeVisible();
  await context.setOffline(true);
  await captureWithText(page, 'goes on without data', 'phone-offline');
  await context.setOffline(false);
  await getButton(page, 'End call').click();
  await getOption(page, 'Declined').click();
  await getButton(page, 'Save & next').click();
  await captureWithText(page, 'Your phone is on the line', 'phone-line-open');
});

test('dials that the server refuses', async ({ page }) => {
  const { principal } = await createTeamWithDonors();
  await openDialer(page, principal);
  for (const [status, code, text] of [
    [409, 'destination_not_allowed', 'premium number'],
    [409, 'principal_busy', 'Someone else is making'],
    [409, 'phone_unverified', 'Verify my number'],
    [429, 'rate_limited', 'limit on calls'],
  ]) {
    await refuseRequests(page, '/calls/*/dial', status, code, { retryAfterSec: 40 });
    await getButton(page, 'Call').click();
    await captureWithText(page, text, `live-refused-${code.replaceAll('_', '-')}`);
  }
});

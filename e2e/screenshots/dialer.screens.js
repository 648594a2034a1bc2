import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { captureScreen, getButton, openApp } from '../support/app';
import {
  createCallingTeam,
  createPhoneNumber,
  getHeading,
  getOption,
  openDialer,
  setCallScenario,
} from '../support/dialer';
import { API_URL } from '../support/environment';
import { captureWithText, emitCallEvent } from '../support/live';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Montgomery';

function createTeamWithDonor({ name = 'Miriam Okafor', ...contactFields } = {}) {
  const contact = {
    employer: 'Okafor & Lane LLP',
    historyText: '$2,000 in March 2026 · $1,000 in 2024',
    phones: ['Mobile', 'Work'].map((label) => ({ label, e164: createPhoneNumber() })),
    ...contactFields,
  };
  const prepNotes =
    'Hosted the October reception. Cares about the clinic funding bill. Ask how the move went.';
  return createCallingTeam([
    { name, contact, prepNotes, askCents: 350_000 },
    { name: 'Daniel Brandt' },
    { name: 'Priya Raman' },
  ]);
}

test('a call from ready to its result', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonor();
  await setCallScenario(calls[0], 'manual');
  await openDialer(page, principal);
  await captureScreen(page, 'dialer-ready');

  await getButton(page, 'Call').click();
  await captureWithText(page, 'Connecting…', 'dialer-connecting');
  await emitCallEvent(calls[0], { type: 'ringing' });
  await captureWithText(page, 'Ringing…', 'dialer-ringing');
  await emitCallEvent(calls[0], { type: 'answered' });
  await page.getByRole('switch', { name: 'Speaker' }).click();
  await page
    .getByLabel('Notes')
    .fill('Can do $2,500 now, the rest after the primary. Offer the Feb 9 lunch.');
  await captureWithText(page, /^00:/, 'dialer-connected');
  await emitCallEvent(calls[0], { type: 'machineDetected' });
  await captureWithText(page, 'Sounds like voicemail', 'dialer-machine');
  await getButton(page, 'End call').click();

  await getOption(page, 'Pledged').click();
  await getOption(page, '$2,500').click();
  await captureScreen(page, 'result-pledged');
  await page.getByLabel('Pledge amount').fill('5,000');
  await captureWithText(page, 'Check the amount', 'result-over-ask');
  await page.getByLabel('Pledge amount').fill('0');
  await getButton(page, 'Save & next').click();
  await captureWithText(page, 'greater than $0', 'result-invalid');
  await getOption(page, 'Call back').click();
  await getOption(page, 'Tomorrow').click();
  await captureScreen(page, 'result-callback');
  await getOption(page, 'Declined').click();
  await page.getByRole('switch', { name: 'Do not call again' }).click();
  await captureScreen(page, 'result-declined');
  await getOption(page, 'No answer').click();
  await captureScreen(page, 'result-no-answer');
  await getButton(page, 'Close').click();
  await captureWithText(page, 'Close without a result?', 'result-discard');
});

test('a donor with a long name and an open pledge', async ({ page }) => {
  const { principal, calls, session, campaignId } = await createTeamWithDonor({
    name: LONG_NAME,
    historyText: 'Maxed out in the last two cycles, and raised $14,000 at a house party in 2024.',
  });
  const { contactId } = calls[0];
  const earlierCall = await principal.request('POST', `/campaigns/${campaignId}/calls`, { contactId });
  await principal.request('PUT', `/attempts/${randomUUID()}/result`, {
    callId: earlierCall.id,
    outcome: 'pledged',
    pledgeCents: 100_000,
    notes: 'Will mail a check after the holidays.',
    startedAt: new Date(Date.parse(session.startAt) - 9 * 86_400_000).toISOString(),
  });
  await openDialer(page, principal);
  await captureScreen(page, 'dialer-open-pledge');

  await getButton(page, 'Log result').click();
  await captureWithText(page, 'How did it go?', 'result-empty');
  await getOption(page, 'Pledged').click();
  await captureScreen(page, 'result-open-pledge');
});

test('calls that cannot be placed', async ({ page, context }) => {
  const { principal, calls } = await createTeamWithDonor();
  await setCallScenario(calls[0], 'invalid_number');
  await openDialer(page, principal);
  await getButton(page, 'Call').click();
  await captureWithText(page, 'Call failed', 'dialer-failed');
  await getButton(page, 'Back').click();

  await page.evaluate(() => localStorage.setItem('dev:microphone', 'denied'));
  await getButton(page, 'Call').click();
  await captureWithText(page, 'Microphone access is off', 'dialer-microphone-denied');
  await getButton(page, 'Open Settings').click();

  await principal.request('POST', `/calls/${calls[1].id}/dial`, { channel: 'device' });
  await getButton(page, 'Call').click();
  await captureWithText(page, 'End that call', 'dialer-caller-busy');
  await getButton(page, 'End that call').click();
  await expect(getButton(page, 'End that call')).toBeHidden();

  await context.setOffline(true);
  await captureWithText(page, 'You can still log a result', 'dialer-offline');
});

test('a donor whom staff is calling, and who then opts out', async ({ page }) => {
  const { principal, staff, calls } = await createTeamWithDonor();
  await openDialer(page, principal);
  await page.route(`${API_URL}/calls/*/dial`, async (route) => {
    await staff.request('POST', `/calls/${calls[0].id}/dial`, { channel: 'device' });
    await route.continue();
  });
  await getButton(page, 'Call').click();
  await captureWithText(page, 'Someone else on your team', 'dialer-contact-busy');

  await staff.request('PUT', `/contacts/${calls[0].contactId}/do-not-call`);
  await captureWithText(page, 'do-not-call list', 'dialer-do-not-call');
});

test('a donor outside calling hours', async ({ page }) => {
  const { principal } = await createTeamWithDonor({ timeZone: 'Asia/Singapore' });
  await openDialer(page, principal);
  await getButton(page, 'Call').click();
  await captureWithText(page, 'Call anyway', 'dialer-outside-hours');
});

test("a call on the phone's own dialer", async ({ page }) => {
  const { principal } = await createTeamWithDonor();
  await page.route(`${API_URL}/capabilities`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasTelephony: false } });
  });
  await openDialer(page, principal);
  await captureWithText(page, 'your own number will show', 'dialer-device-ready');
  await getButton(page, 'Call').click();
  await captureWithText(page, 'On your phone', 'dialer-device-call');
});

test('the correction of a saved result', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonor();
  await principal.request('PUT', `/attempts/${randomUUID()}/result`, {
    callId: calls[0].id,
    outcome: 'no_answer',
    notes: 'Try after five.',
  });
  await openApp(page, principal);
  await getButton(page, /Miriam Okafor/).click();
  await getButton(page, /No answer/).click();
  await expect(getHeading(page, 'Edit result')).toBeVisible();
  await captureScreen(page, 'result-correction');
});

test('the edit of a result that conflicts with one saved by staff', async ({ page }) => {
  const { principal, staff, calls } = await createTeamWithDonor();
  await openDialer(page, principal);
  await page.route(`${API_URL}/attempts/*/result`, async (route) => {
    const { pathname } = new URL(route.request().url());
    await staff.request('PUT', pathname, { callId: calls[0].id, outcome: 'pledged', pledgeCents: 100_000 });
    await route.continue();
  });
  await getButton(page, 'Log result').click();
  await getOption(page, 'Pledged').click();
  await getButton(page, 'Save & next').click();
  await getButton(page, '1 result not saved').click();
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Already saved as', 'result-conflict');
});

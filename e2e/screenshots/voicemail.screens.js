import { test } from '@playwright/test';
import { createDemoTeam, createTeam, requestApi } from '../support/api';
import { captureScreen, getButton } from '../support/app';
import { createCallingTeam, setCallScenario } from '../support/dialer';
import { captureWithText, emitCallEvent } from '../support/live';
import {
  findTimeZoneAtHour,
  openCallDetail,
  openVoicemails,
  uploadVoicemail,
  waitForRecordedSeconds,
} from '../support/voicemail';

async function createTeamWithDonor(contactFields) {
  const contact = { employer: 'Okafor & Lane LLP', historyText: '$2,000 in March 2026', ...contactFields };
  const prepNotes = 'Hosted the October reception. Cares about the clinic funding bill.';
  const team = await createCallingTeam([
    { name: 'Miriam Okafor', contact, prepNotes, askCents: 350_000 },
    { name: 'Daniel Brandt' },
  ]);
  await setCallScenario(team.calls[0], 'manual');
  return team;
}

async function requestDrop(page) {
  await page.getByRole('checkbox').click();
  await getButton(page, 'Drop this voicemail').click();
}

test('the voicemail library', async ({ page, context }) => {
  const { staff } = await createDemoTeam();
  await uploadVoicemail(staff, { name: 'Thank you for coming to the October reception' });
  await uploadVoicemail(staff, { name: 'Quarter deadline', isIdentificationConfirmed: false });
  await openVoicemails(page, staff);
  await getButton(page, 'Play Sorry I missed you').click();
  await captureWithText(page, /^00:0[2-9] of/, 'voicemails');
  await getButton(page, 'Options for Quarter deadline').click();
  await captureWithText(page, 'Make default', 'voicemails-menu');
  await getButton(page, 'Confirm or rename').click();
  await captureWithText(page, 'Edit voicemail', 'voicemail-edit');
  await getButton(page, 'Close').click();
  await context.setOffline(true);
  await captureWithText(page, /^No connection$/, 'voicemails-offline');
});

test('recording a voicemail', async ({ page }) => {
  const { principal } = await createTeam();
  await page.addInitScript(() => localStorage.setItem('dev:microphone', 'denied'));
  await openVoicemails(page, principal);
  await captureWithText(page, 'Say it once', 'voicemails-empty');
  await getButton(page, 'Record a voicemail').click();
  await captureWithText(page, 'Ready to record', 'voicemail-ready');
  await getButton(page, 'Record').click();
  await captureWithText(page, 'Microphone access is off', 'voicemail-microphone-denied');
  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page);
  await captureScreen(page, 'voicemail-recording');
  await getButton(page, 'Stop').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sorry I missed you');
  await captureScreen(page, 'voicemail-save');
});

test('a drop from request to result', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonor();
  await uploadVoicemail(principal, { name: 'Sorry I missed you' });
  await uploadVoicemail(principal, { name: 'Quarter deadline' });
  await openCallDetail(page, principal, 'Miriam Okafor');
  await captureScreen(page, 'drop-call-detail');
  await getButton(page, 'Drop voicemail').click();
  await captureWithText(page, 'Not sure? Leave it live', 'drop-consent');
  await requestDrop(page);
  await emitCallEvent(calls[0], { type: 'ringing' });
  await captureWithText(page, 'Voicemail is ready', 'drop-requested');
  await emitCallEvent(calls[0], { type: 'answered' });
  await emitCallEvent(calls[0], { type: 'machineDetected' });
  await captureWithText(page, 'Waiting for the beep', 'drop-greeting');
  await emitCallEvent(calls[0], { type: 'voicemailReady' });
  await captureWithText(page, 'Leaving your message', 'drop-playing');
  await emitCallEvent(calls[0], { type: 'playbackEnded', reason: 'finished' });
  await captureWithText(page, 'How did it go?', 'drop-result');
});

test('a drop that a person answers', async ({ page }) => {
  const { principal, calls } = await createTeamWithDonor();
  await uploadVoicemail(principal, { name: 'Sorry I missed you' });
  await openCallDetail(page, principal, 'Miriam Okafor');
  await getButton(page, 'Drop voicemail').click();
  await requestDrop(page);
  await emitCallEvent(calls[0], { type: 'answered' });
  await emitCallEvent(calls[0], { type: 'voicemailUnavailable', reason: 'human' });
  await captureWithText(page, "You're on the line", 'drop-person');
});

test('a drop without a recording', async ({ page }) => {
  const { principal } = await createTeamWithDonor();
  await openCallDetail(page, principal, 'Miriam Okafor');
  await getButton(page, 'Drop voicemail').click();
  await captureWithText(page, 'No recordings yet', 'drop-no-recording');
});

test('a drop outside calling hours', async ({ page }) => {
  const { time } = await requestApi('GET', '/dev/clock');
  const { principal } = await createTeamWithDonor({ timeZone: findTimeZoneAtHour(new Date(time), 22) });
  await openCallDetail(page, principal, 'Miriam Okafor');
  await getButton(page, 'Drop voicemail').click();
  await captureWithText(page, "Can't drop a voicemail now", 'drop-outside-hours');
});

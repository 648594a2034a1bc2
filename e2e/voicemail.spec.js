import { expect, test } from '@playwright/test';
import { requestApi } from './support/api';
import { getButton, getText } from './support/app';
import { createCallingTeam, getHeading, openDialer, setCallScenario } from './support/dialer';
import { connectCall, emitCallEvent, findLiveCall } from './support/live';
import {
  findTimeZoneAtHour,
  openCallDetail,
  openVoicemails,
  uploadVoicemail,
  waitForRecordedSeconds,
} from './support/voicemail';

async function createTeamWithVoicemail(contact) {
  const team = await createCallingTeam([{ name: 'Miriam Okafor', contact }, { name: 'Daniel Brandt' }]);
  await uploadVoicemail(team.staff, { name: 'Sorry I missed you' });
  return team;
}

test('acceptance 9: a drop at 22:00 contact time is blocked with the calling hours', async ({ page }) => {
  const { time } = await requestApi('GET', '/dev/clock');
  const { principal, calls } = await createTeamWithVoicemail({
    timeZone: findTimeZoneAtHour(new Date(time), 22),
  });
  await openCallDetail(page, principal, 'Miriam Okafor');

  await getButton(page, 'Drop voicemail').click();

  await expect(
    getText(page, /^It's 1[01]:\d\d\sPM for Miriam\. Voicemails can go out between 8\sAM and 9\sPM\.$/),
  ).toBeVisible();
  await expect(getButton(page, 'Drop this voicemail')).toBeHidden();
  await expect(principal.request('POST', `/calls/${calls[0].id}/voicemail-drop`, {})).rejects.toThrow(
    'outside_voicemail_hours',
  );
});

test('the caller is on the next call while the voicemail is left', async ({ page }) => {
  const { principal, calls } = await createTeamWithVoicemail();
  await setCallScenario(calls[0], 'manual');
  await openCallDetail(page, principal, 'Miriam Okafor');
  await getButton(page, 'Drop voicemail').click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Drop this voicemail').click();
  await emitCallEvent(calls[0], { type: 'answered' });
  await emitCallEvent(calls[0], { type: 'machineDetected' });

  await getButton(page, 'Go to next call').click();
  await expect(getHeading(page, 'Daniel Brandt')).toBeVisible();
  await connectCall(page, calls[1]);
  await emitCallEvent(calls[0], { type: 'voicemailReady' });
  await emitCallEvent(calls[0], { type: 'playbackEnded', reason: 'finished' });

  await expect(getText(page, 'Voicemail left for Miriam Okafor')).toBeVisible();
  expect((await principal.request('GET', `/calls/${calls[0].id}`)).status).toBe('voicemail_left');
  expect(await findLiveCall(calls[1])).toBeDefined();
});

test('a drop from the Dialer opens Result with Voicemail selected', async ({ page }) => {
  const { principal, calls } = await createTeamWithVoicemail();
  await principal.request('PUT', `/contacts/${calls[0].contactId}/voicemail-consent`, { hasConsent: true });
  await openDialer(page, principal);
  await connectCall(page, calls[0]);
  await emitCallEvent(calls[0], { type: 'machineDetected' });

  await getButton(page, 'Voicemail').click();
  await getButton(page, 'Drop this voicemail').click();
  await expect(getText(page, 'Waiting for the beep')).toBeVisible();
  await emitCallEvent(calls[0], { type: 'voicemailReady' });
  await emitCallEvent(calls[0], { type: 'playbackEnded', reason: 'finished' });

  await expect(page.getByRole('radio', { name: 'Voicemail', exact: true })).toBeChecked();
});

test('a recording is measured by the server, plays back and can be deleted', async ({ page }) => {
  const { staff } = await createCallingTeam([]);
  await openVoicemails(page, staff);
  await getButton(page, 'Record a voicemail').click();
  await getButton(page, 'Record').click();
  await waitForRecordedSeconds(page);
  await getButton(page, 'Stop').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Thank you');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Save voicemail').click();

  await getButton(page, 'Play Thank you').click();
  await expect(getText(page, /^00:\d\d of 00:\d\d$/)).toBeVisible();
  const { items } = await staff.request('GET', `/campaigns/${staff.campaignId}/voicemails`);
  expect(items).toMatchObject([
    { contentType: 'audio/webm', isDefault: true, isIdentificationConfirmed: true },
  ]);

  await getButton(page, 'Options for Thank you').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Delete “Thank you”?')).toBeVisible();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Say it once')).toBeVisible();
});

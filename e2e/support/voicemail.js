import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { getButton, getText, openApp, openSidebarItem } from './app';
import { API_URL } from './environment';

const RECORDING_PATH = path.join(__dirname, '../../server/test/voicemails/recordings/chromium.webm');

export async function uploadVoicemail({ campaignId, token }, { name, isIdentificationConfirmed = true }) {
  const body = new FormData();
  body.set('file', new File([readFileSync(RECORDING_PATH)], 'voicemail.webm'));
  body.set('name', name);
  body.set('isIdentificationConfirmed', String(isIdentificationConfirmed));
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${API_URL}/campaigns/${campaignId}/voicemails`, {
    method: 'POST',
    headers,
    body,
  });
  expect(response.status).toBe(201);
}

/** Returns a fixed-offset zone in which the hour of `date` is `hour`. The sign of an Etc/GMT name is inverted. */
export function findTimeZoneAtHour(date, hour) {
  const offsetHours = ((hour - date.getUTCHours() + 36) % 24) - 12;
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** Replaces the microphone with a tone whose volume varies. Call before the first page load. */
export function installMicrophone(page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const tone = new OscillatorNode(context);
      const modulator = new OscillatorNode(context, { frequency: 0.7 });
      const volume = new GainNode(context, { gain: 0 });
      modulator.connect(new GainNode(context, { gain: 0.3 })).connect(volume.gain);
      const destination = tone.connect(volume).connect(context.createMediaStreamDestination());
      tone.start();
      modulator.start();
      return destination.stream;
    };
  });
}

export async function openVoicemails(page, member) {
  await installMicrophone(page);
  await openApp(page, member);
  await openSidebarItem(page, 'Voicemails');
}

export const waitForRecordedSeconds = (page) =>
  expect(page.getByRole('timer')).toHaveText(/^00:(0[3-9]|[1-5])/);

/** Opens Call detail for the donor `name` from the principal's Home. */
export async function openCallDetail(page, member, name) {
  await openApp(page, member);
  await getText(page, name).first().click();
  await expect(getButton(page, 'Drop voicemail')).toBeVisible();
}

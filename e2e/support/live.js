import { test as baseTest, expect } from '@playwright/test';
import { requestApi } from './api';
import { captureScreen, getButton, getText, openApp } from './app';
import { createPhoneNumber, setCallScenario } from './dialer';

/** Adds `staffPage`, a second phone in a browser context of its own. */
export const test = baseTest.extend({
  async staffPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export const getNotes = (page) => page.getByRole('textbox', { name: 'Notes' });

/** Returns the fake telephony's live call to the contact of `call`, or undefined. */
export async function findLiveCall({ contact }) {
  return (await requestApi('GET', '/dev/calls')).live.find(({ e164 }) => e164 === contact.phones[0].e164);
}

export async function emitCallEvent(call, event) {
  await expect.poll(() => findLiveCall(call)).toBeDefined();
  await requestApi('POST', `/dev/calls/${(await findLiveCall(call)).attemptId}/events`, { body: event });
}

/** Taps Call in the Dialer and answers as the contact of `call`. */
export async function connectCall(page, call) {
  await setCallScenario(call, 'manual');
  await getButton(page, 'Call').click();
  await emitCallEvent(call, { type: 'answered' });
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Connects `call` for a `member` who has no browser, and returns the attempt. */
export async function connectCallByApi(member, call, channel = 'app') {
  await setCallScenario(call, 'manual');
  const body = { channel, isOutsideHoursConfirmed: true };
  const { attempt } = await member.request('POST', `/calls/${call.id}/dial`, body);
  if (channel !== 'device') await emitCallEvent(call, { type: 'answered' });
  return attempt;
}

export async function openListen(page, member) {
  await openApp(page, member);
  await getButton(page, /^Listen: /).click();
  await expect(getText(page, "You're muted")).toBeVisible();
}

/** On the page that asks for the user's number, enters a new one and returns the code that is spoken to it. */
export async function requestPhoneCode(page) {
  const e164 = createPhoneNumber();
  await page.getByLabel('Your phone number').fill(e164);
  await getButton(page, 'Call me').click();
  await expect(getText(page, 'Answer our call')).toBeVisible();
  const [{ code }] = await requestApi('GET', `/dev/code-calls?to=${encodeURIComponent(e164)}`);
  return { e164, code };
}

export async function captureWithText(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

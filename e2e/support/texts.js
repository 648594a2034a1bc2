import { expect } from '@playwright/test';
import { requestApi } from './api';
import { getButton, openApp } from './app';

export const getMessageField = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

/** Returns the latest text that the fake carrier has for the contact of `call`, once there is one. */
export async function waitForSubmission(call) {
  const findSubmission = async () =>
    (await requestApi('GET', '/dev/texts')).find(({ to }) => to === call.contact.phones[0].e164);
  await expect.poll(findSubmission).toBeDefined();
  return findSubmission();
}

export const sendReply = ({ from, to }, body) =>
  requestApi('POST', '/dev/texts/inbound', { body: { from: to, to: from, body } });

export const sendReceipt = ({ id }, status) =>
  requestApi('POST', '/dev/texts/receipts', { body: { id, status } });

/** Opens the app, then Call detail from the row of `name` on the Home of `principal`. */
export async function openCallFromHome(page, principal, name) {
  await openApp(page, principal);
  await getButton(page, new RegExp(name)).first().click();
}

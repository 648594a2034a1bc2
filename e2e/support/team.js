import { expect } from '@playwright/test';
import { requestApi } from './api';
import { getButton, openSidebarItem } from './app';

/** Waits for the invitation to `email` and returns its code. */
export async function waitForInvitationCode(email) {
  const findEmail = async () =>
    (await requestApi('GET', `/dev/emails?to=${email}`)).find(({ subject }) => subject.startsWith('Join '));
  await expect.poll(findEmail).toBeDefined();
  return /^\w{4}-\w{4}-\w{4}/m.exec((await findEmail()).text)[0];
}

export function createInvitation(owner, email, role = 'staff') {
  return owner.request('POST', `/campaigns/${owner.campaignId}/invitations`, { email, role });
}

export async function openSetting(page, name) {
  await openSidebarItem(page, 'Settings');
  await getButton(page, name).click();
}

/** Returns everything that the app has stored in the browser, as text. */
export function readStoredText(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

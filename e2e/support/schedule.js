import { expect } from '@playwright/test';
import { requestApi } from './api';
import { getButton, openApp, openSidebarItem } from './app';

export const MINUTE_MS = 60_000;
export const DAY_MIN = 24 * 60;

export async function getServerTimeMs() {
  return Date.parse((await requestApi('GET', '/dev/clock')).time);
}

/** Schedules a session for the campaign's principal, `delayMin` from the server's current time. */
export async function scheduleSession(member, delayMin, fields) {
  const startAt = new Date((await getServerTimeMs()) + delayMin * MINUTE_MS).toISOString();
  return member.request('POST', `/campaigns/${member.campaignId}/sessions`, {
    title: 'Labor leaders',
    startAt,
    ...fields,
  });
}

/** Sets the notification permission of the app's fake. Call before `openApp`. */
export function setNotificationPermission(page, permission) {
  return page.addInitScript((value) => localStorage.setItem('dev:notifications', value), permission);
}

export async function openSchedule(page, member) {
  await openApp(page, member);
  await openSidebarItem(page, 'Schedule');
  await expect(getButton(page, 'Next week')).toBeVisible();
}

export async function pressSessionAction(page, title, actionName) {
  await getButton(page, `Options for ${title}`).first().click();
  await getButton(page, actionName).click();
}

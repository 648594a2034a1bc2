import { test } from '@playwright/test';
import { requestApi } from './api';
import { isServerExternal } from './environment';

/** Playwright's Date constructor returns a plain Date to a subclass, so a TZDate would ignore its time zone. */
function restoreDateSubclassing() {
  globalThis.Date = new Proxy(Date, {
    construct: (ClockDate, args, newTarget) =>
      Object.setPrototypeOf(new ClockDate(...args), newTarget.prototype),
  });
}

/** Makes the browser's clock run at the server's time. Call before the first page load. */
export async function synchronizeClock(page) {
  const { time } = await requestApi('GET', '/dev/clock');
  await page.context().clock.setSystemTime(time);
  await page.context().addInitScript(restoreDateSubclassing);
}

function storeCredentials({ id, email, displayName, token, campaignId }) {
  if (localStorage.getItem(`drafts:${id}`)) return;
  localStorage.setItem(
    'dev:credentials',
    JSON.stringify({ version: 1, token, user: { id, email, displayName } }),
  );
  localStorage.setItem(
    `drafts:${id}`,
    JSON.stringify({ version: 1, state: { selectedCampaignId: campaignId, drafts: {} } }),
  );
}

/** Opens the app signed out, or on the Home of `member` (see `createTeam`). */
export async function openApp(page, member) {
  await synchronizeClock(page);
  // Fast Refresh of a running `npm run dev` would reload the page in the middle of a test.
  if (isServerExternal) await page.routeWebSocket(/\/(hot|message)$/, () => {});
  if (member) {
    const { request, ...credentials } = member;
    await page.addInitScript(storeCredentials, credentials);
  }
  await page.goto('/');
}

/** Returns the visible button whose accessible name is the string `name`, or matches the pattern `name`. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the visible elements with `text`. Pages lower in the stack stay mounted, but hidden. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function openSidebarItem(page, name) {
  await getButton(page, 'Open menu').click();
  await getButton(page, name).last().click();
}

/** Writes screenshots/<theme>/<name>.png once fonts are loaded and two consecutive frames are equal. */
export async function captureScreen(page, name) {
  const path = `screenshots/${test.info().project.name}/${name}.png`;
  await page.evaluate(() => document.fonts.ready);
  let previousImage = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < 5; captureCount += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

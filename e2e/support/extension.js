import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test as baseTest, chromium, expect } from '@playwright/test';
import { requestApi } from './api';
import { getButton } from './app';
import { API_URL, findChromium } from './environment';

const EXTENSION_DIRECTORY = path.resolve('extension');
const PROFILE_ORIGIN = 'https://crm.example';

export const PROFILE_PATHS = {
  contactDetails: '/ContactsDetails.aspx?VANID=EID101E5F5A',
  callScript: '/ContactDetailScript',
  withoutPhone: '/ContactsDetails.aspx',
  searchResults: '/MyList.aspx',
};

/**
 * Automation cannot click Allow in the browser's permission prompt. This records the same grant through the
 * extensions page, so that the popup's own `permissions.request` succeeds without the prompt.
 */
async function approveServerAccess(context, extensionId) {
  const page = await context.newPage();
  await page.goto('chrome://extensions');
  await page.evaluate(
    ([id, pattern]) => globalThis.chrome.developerPrivate.addHostPermission(id, pattern),
    [extensionId, `${API_URL}/*`],
  );
  await page.close();
}

async function readDebuggingUrl(userDataDirectory) {
  const [port] = (await readFile(path.join(userDataDirectory, 'DevToolsActivePort'), 'utf8')).split('\n');
  return `http://127.0.0.1:${port}`;
}

/** Adds the fixture `openPopup(pageName)`, which opens a page of `PROFILE_PATHS` and returns the real popup. */
export const test = baseTest.extend({
  async openPopup({ colorScheme }, provideFixture, testInfo) {
    const userDataDirectory = testInfo.outputPath('chromium');
    const context = await chromium.launchPersistentContext(userDataDirectory, {
      executablePath: findChromium(),
      viewport: null,
      deviceScaleFactor: undefined,
      ignoreDefaultArgs: ['--disable-extensions'],
      args: ['--enable-unsafe-extension-debugging', '--remote-debugging-port=0', '--screen-info={1600x1200}'],
    });
    const session = await context.browser().newBrowserCDPSession();
    const { id } = await session.send('Extensions.loadUnpacked', { path: EXTENSION_DIRECTORY });
    await approveServerAccess(context, id);
    const [tab] = context.pages();
    let popup;

    async function findTarget(type, urlPrefix) {
      const { targetInfos } = await session.send('Target.getTargets', { filter: [{ type }] });
      return targetInfos.find(({ url }) => url.startsWith(urlPrefix));
    }

    await provideFixture(async (pageName) => {
      const popupUrl = `chrome-extension://${id}/popup.html`;
      await popup?.close();
      await tab.route(`${PROFILE_ORIGIN}/**`, (route) =>
        route.fulfill({ path: `e2e/fixtures/profiles/${pageName}.html` }),
      );
      await tab.goto(PROFILE_ORIGIN + PROFILE_PATHS[pageName]);
      // Like a click on the toolbar icon, this grants `activeTab` and opens the popup.
      const { targetId } = await findTarget('tab', PROFILE_ORIGIN);
      await session.send('Extensions.triggerAction', { id, targetId });
      await expect.poll(() => findTarget('page', popupUrl)).toBeDefined();
      // Playwright ignores a popup that opens after it has connected, so this is a new connection.
      const connection = await chromium.connectOverCDP(await readDebuggingUrl(userDataDirectory));
      popup = connection
        .contexts()[0]
        .pages()
        .find((page) => page.url() === popupUrl);
      await popup.emulateMedia({ colorScheme });
      return popup;
    });
    await context.close();
  },
});

export async function submitPairingForm(popup, code) {
  await popup.getByLabel('Server address').fill(API_URL);
  await popup.getByLabel('Pairing code').fill(code);
  await getButton(popup, 'Pair browser').click();
}

const createPairingCode = (member) => member.request('POST', `/campaigns/${member.campaignId}/pairing-codes`);

/** Pairs the extension in `popup` as `member`, and returns the id of the paired browser. */
export async function pairPopup(popup, member) {
  const { code, browserId } = await createPairingCode(member);
  await submitPairingForm(popup, code);
  await expect(getButton(popup, 'Unpair')).toBeVisible();
  return browserId;
}

/** Pairs a browser named `name` through the API, and returns its token. */
export async function pairThroughApi(member, name) {
  const { code } = await createPairingCode(member);
  return (await requestApi('POST', '/auth/pair-browser', { body: { code, name } })).token;
}

export async function listInboxCalls(member) {
  return (await member.request('GET', `/campaigns/${member.campaignId}/calls?sessionId=inbox`)).items;
}

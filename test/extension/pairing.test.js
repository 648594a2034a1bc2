import { act, screen } from '@testing-library/react-native';
import { CAMPAIGN_ID } from '../../dev/records.fake';
import { getButton } from '../callList/openCallList';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const BROWSER = {
  id: '44444444-4444-4444-8444-444444444444',
  name: 'Chrome on macOS',
  userName: 'Jordan Lee',
  pairedAt: '2031-06-01T15:00:00.000Z',
  lastAddedAt: null,
};
const PAIRING_CODE = { code: '7KQM-X2FD-9RTB', expiresInSec: 5, browserId: BROWSER.id };

async function openEmptyInbox(pairedBrowsers = []) {
  const api = createApi({ role: 'staff', pairedBrowsers });
  api.respondWith('createPairingCode', () => PAIRING_CODE);
  const { user } = await renderApp(api);
  await openSidebarItem(user, /^Extension inbox/);
  await advanceTime(10);
  return { api, user };
}

async function pressButton(user, name) {
  await user.press(getButton(name));
  await advanceTime(10);
}

it('leads from the empty inbox to the server address and a code with its countdown', async () => {
  const { user } = await openEmptyInbox();

  await pressButton(user, 'Pair a browser');

  for (const text of ['http://api.invalid', PAIRING_CODE.code, /expires in 00:0\d/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('replaces an expired code on request', async () => {
  const { api, user } = await openEmptyInbox();
  await pressButton(user, 'Pair a browser');
  for (let second = 0; second <= PAIRING_CODE.expiresInSec; second += 1) await advanceTime(1000);
  api.respondWith('createPairingCode', () => ({ ...PAIRING_CODE, code: 'AAAA-BBBB-CCCC' }));

  await pressButton(user, 'Get a new code');

  expect(screen.getByText('AAAA-BBBB-CCCC')).toBeOnTheScreen();
});

it('retries a failed request for a code', async () => {
  const { api, user } = await openEmptyInbox();
  api.fail('createPairingCode', 500, 'internal_error');
  await pressButton(user, 'Pair a browser');
  api.recover('createPairingCode');

  await pressButton(user, 'Retry');

  expect(screen.getByText(PAIRING_CODE.code)).toBeOnTheScreen();
});

it('confirms the pairing when a browser redeems the code', async () => {
  const { api, user } = await openEmptyInbox();
  await pressButton(user, 'Pair a browser');

  api.records.pairedBrowsers.push(BROWSER);
  await act(async () => api.emitEvent({ type: 'campaign.changed', campaignId: CAMPAIGN_ID }));

  expect(await screen.findByText('Chrome on macOS is paired')).toBeOnTheScreen();
});

it('removes a browser after a confirmation', async () => {
  const { api, user } = await openEmptyInbox([BROWSER]);
  api.respondWith('revokeBrowser', () => {
    api.records.pairedBrowsers = [];
  });
  await pressButton(user, 'Paired browsers');
  await pressButton(user, 'Remove Chrome on macOS, paired by Jordan Lee');

  await pressButton(user, 'Remove browser');

  expect(screen.getByText('No browsers yet')).toBeOnTheScreen();
});

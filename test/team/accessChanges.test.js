import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

const NOT_A_MEMBER_CLOSE_CODE = 4404;
const CACHE_FLUSH_MS = 1000;

async function readStoredText() {
  await advanceTime(CACHE_FLUSH_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Opens the app as staff, with a donor in the stored cache. */
async function openStaffApp() {
  const session = buildSession();
  const api = createApi({
    role: 'staff',
    sessions: [session],
    calls: [buildCall({ sessionId: session.id })],
  });
  await renderApp(api);
  expect(await readStoredText()).toContain('Okafor');
  return api;
}

describe('a removed member', () => {
  it('is taken to the picker with an explanation, even if the next request fails', async () => {
    const api = await openStaffApp();
    api.fail('listCampaigns', 500, 'internal_error');
    await act(async () => api.closeSockets(NOT_A_MEMBER_CLOSE_CODE));

    expect(await screen.findByText('You no longer have access')).toBeOnTheScreen();
  });

  it("has the campaign's donors removed from the device", async () => {
    const api = await openStaffApp();
    api.records.campaigns = [];
    await act(async () => api.closeSockets(NOT_A_MEMBER_CLOSE_CODE));
    await screen.findByText('You no longer have access');

    expect(await readStoredText()).not.toContain('Okafor');
  });
});

it("removes other people's donors from the device of staff who become a principal", async () => {
  const api = await openStaffApp();
  Object.assign(api.records, { sessions: [], calls: [] });
  api.records.campaigns[0].role = 'principal';
  await act(async () => api.emitEvent({ type: 'subscribed' }));
  await advanceTime(CACHE_FLUSH_MS);

  expect(await readStoredText()).not.toContain('Okafor');
});

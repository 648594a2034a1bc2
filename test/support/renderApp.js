import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '../../dev/api.fake';
import { createFakeAudioPlayer } from '../../dev/audioPlayer.fake';
import { createFakeAudioRecorder } from '../../dev/audioRecorder.fake';
import { createFakeCallAudio } from '../../dev/callAudio.fake';
import { FakeDateTimePicker } from '../../dev/dateTimePicker.fake';
import { createFakeLinks } from '../../dev/links.fake';
import { createFakePushService } from '../../dev/push.fake';
import { createRecords } from '../../dev/records.fake';
import { App } from '../../src/App';
import { useCredentialsStore } from '../../src/stores/credentialsStore';

const createdApis = [];

afterEach(() => {
  expect(createdApis.splice(0).flatMap((api) => api.contractViolations)).toEqual([]);
});

/** Advances the fake timers, and renders what results. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a fake API with `createRecords(recordFields)`. A contract violation fails the test. */
export function createApi(recordFields) {
  const api = createFakeApi(createRecords(recordFields));
  createdApis.push(api);
  return api;
}

function createFakeDevice(storedCredentials) {
  let credentialsText = storedCredentials && JSON.stringify(storedCredentials);
  let isConnected = true;
  let connectivityListener;
  return {
    setConnected(value) {
      isConnected = value;
      connectivityListener(value);
    },
    adapters: {
      DateTimePicker: FakeDateTimePicker,
      audioPlayer: createFakeAudioPlayer(),
      audioRecorder: createFakeAudioRecorder(),
      callAudio: createFakeCallAudio(),
      filePicker: { pickFile: jest.fn() },
      fileSharer: { shareCsv: jest.fn(async () => {}) },
      haptics: { playSuccess: jest.fn(), playImpact: jest.fn() },
      links: createFakeLinks(),
      pushService: createFakePushService(),
      mailComposer: { openDraft: jest.fn(async () => {}) },
      phoneDialer: { openDialer: jest.fn(async () => {}) },
      systemSettings: { openSettings: jest.fn() },
      connectivity: {
        subscribe(listener) {
          connectivityListener = listener;
          listener(isConnected);
        },
      },
      tokenStorage: {
        read: async () => credentialsText,
        write: async (text) => (credentialsText = text),
        clear: async () => (credentialsText = null),
      },
    },
  };
}

/**
 * Renders the whole app against `api` (see `createApi`), by default signed in and on the first campaign's Home.
 * Returns `{ user, adapters, setOnline, restartApp }`, where `user` is a user-event instance.
 */
export async function renderApp(
  api,
  { isSignedIn = true, isCampaignSelected = true, adapters: overrides } = {},
) {
  const { user, campaigns } = api.records;
  const device = createFakeDevice(isSignedIn ? { version: 1, token: 'stored-token', user } : null);
  const adapters = { ...device.adapters, transport: api.transport, ...overrides };
  if (isCampaignSelected) {
    const state = { selectedCampaignId: campaigns[0]?.id ?? null, drafts: {} };
    await AsyncStorage.setItem(`drafts:${user.id}`, JSON.stringify({ version: 1, state }));
  }

  async function launchApp() {
    useCredentialsStore.setState(useCredentialsStore.getInitialState());
    render(<App adapters={adapters} />);
    // Each step of the launch (credentials, storage, campaigns, page) renders before the next one starts.
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await advanceTime(10);
  }

  await launchApp();
  return {
    adapters,
    user: userEvent.setup(),
    async setOnline(isOnline) {
      api.setOffline(!isOnline);
      await act(async () => device.setConnected(isOnline));
    },
    /** Simulates a kill and a new launch: only the device's storage is kept. */
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}

export async function openSidebarItem(user, name) {
  await user.press(screen.getByRole('button', { name: 'Open menu' }));
  await user.press(screen.getAllByRole('button', { name }).at(-1));
}

import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { createFakeCallAudio } from '../callAudio.fake';
import { createFakePushService } from '../push.fake';
import { browserAudioPlayer, createBrowserAudioRecorder } from './browserAudio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharer } from './browserFileSharer';

const CREDENTIALS_KEY = 'dev:credentials';
const NOTIFICATIONS_KEY = 'dev:notifications';
const MICROPHONE_KEY = 'dev:microphone';

const isMicrophoneGranted = () => localStorage.getItem(MICROPHONE_KEY) !== 'denied';

const tokenStorage = {
  read: async () => localStorage.getItem(CREDENTIALS_KEY),
  write: async (value) => localStorage.setItem(CREDENTIALS_KEY, value),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

const connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const filePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return null;
    const [{ name, size, file }] = assets;
    return { name, byteCount: size, formPart: file, release() {} };
  },
};

/**
 * Replacements for the adapters that need a phone. In localStorage, set `dev:microphone` to `denied`, or
 * `dev:notifications` to `denied` or `undetermined`, to start without that permission.
 * `window.devCallAudioState` shows the audio that the app has requested.
 */
export function createBrowserAdapters() {
  const pushService = createFakePushService({
    token: randomUUID(),
    permission: localStorage.getItem(NOTIFICATIONS_KEY) ?? 'granted',
  });

  const callAudio = createFakeCallAudio({ isMicrophoneGranted });
  window.devCallAudioState = callAudio.state;

  async function grantPermissions() {
    localStorage.removeItem(MICROPHONE_KEY);
    localStorage.removeItem(NOTIFICATIONS_KEY);
    pushService.store.setState({ permission: 'granted' });
    // Reports the return from the system settings to AppState.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return {
    tokenStorage,
    connectivity,
    filePicker,
    fileSharer: browserFileSharer,
    DateTimePicker: BrowserDateTimePicker,
    audioPlayer: browserAudioPlayer,
    audioRecorder: createBrowserAudioRecorder({ isMicrophoneGranted }),
    callAudio,
    mailComposer: { openDraft: async () => {} },
    phoneDialer: { openDialer: async () => {} },
    pushService,
    systemSettings: { openSettings: grantPermissions },
  };
}

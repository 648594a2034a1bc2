import { getDocumentAsync } from 'expo-document-picker';
import { createFakeCallAudio } from '../callAudio.fake';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const CREDENTIALS_KEY = 'dev:credentials';
const MICROPHONE_KEY = 'dev:microphone';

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

/** Replacements for the adapters that need a phone. Set `dev:microphone` to `denied` in localStorage to deny it. */
export function createBrowserAdapters() {
  return {
    tokenStorage,
    connectivity,
    filePicker,
    DateTimePicker: BrowserDateTimePicker,
    callAudio: createFakeCallAudio({
      isMicrophoneGranted: () => localStorage.getItem(MICROPHONE_KEY) !== 'denied',
    }),
    phoneDialer: { openDialer: async () => {} },
    systemSettings: { openSettings: async () => localStorage.removeItem(MICROPHONE_KEY) },
  };
}

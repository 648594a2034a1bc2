import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { connectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { filePicker } from './filePicker';
import { fileSharer } from './fileSharer';
import { haptics } from './haptics';
import { links } from './links';
import { mailComposer } from './mailComposer';
import { phoneDialer } from './phoneDialer';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';

/**
 * Returns the `adapters` of `App` for a phone.
 *
 * `callAudio` carries the audio of a call that the server places. If it is null, calls use `phoneDialer`.
 * Each entry point passes its own, because this file also runs in a browser and in Expo Go, which lack native
 * WebRTC. The interface is documented in dev/callAudio.fake.js.
 */
export function createNativeAdapters({ apiUrl }) {
  if (!apiUrl)
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is built");
  return {
    transport: { apiUrl, httpAdapter: 'xhr', openSocket: (url) => new WebSocket(url) },
    audioPlayer,
    audioRecorder,
    callAudio: null,
    connectivity,
    DateTimePicker,
    filePicker,
    fileSharer,
    haptics,
    links,
    mailComposer,
    phoneDialer,
    systemSettings,
    tokenStorage,
  };
}

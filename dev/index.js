import '../src/intlPolyfills';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createNativeAdapters } from '../src/adapters/createNativeAdapters';
import { App } from '../src/App';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createFakeCallAudio } from './callAudio.fake';

const adapters = {
  ...createNativeAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL }),
  // The dev server's telephony fake carries no audio.
  callAudio: createFakeCallAudio(),
  ...(Platform.OS === 'web' && createBrowserAdapters()),
};

registerRootComponent(function DevApp() {
  return <App adapters={adapters} />;
});

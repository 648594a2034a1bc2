import '../src/intlPolyfills';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createNativeAdapters } from '../src/adapters/createNativeAdapters';
import { App } from '../src/App';
import { createBrowserAdapters } from './browser/createBrowserAdapters';
import { createFakeCallAudio } from './callAudio.fake';
import { NotificationBanners } from './NotificationBanners';
import { createFakePushService } from './push.fake';

const adapters = {
  ...createNativeAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL }),
  // The dev server's telephony fake carries no audio.
  callAudio: createFakeCallAudio(),
  // Neither a browser nor Expo Go receives pushes. Reminders reach the open app over the socket.
  pushService: createFakePushService({ token: randomUUID() }),
  ...(Platform.OS === 'web' && createBrowserAdapters()),
};

registerRootComponent(function DevApp() {
  return (
    <>
      <App adapters={adapters} />
      <NotificationBanners pushService={adapters.pushService} />
    </>
  );
});

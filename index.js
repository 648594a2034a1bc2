import './src/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createNativeCallAudio } from './src/adapters/callAudio/createNativeCallAudio';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { createPushService } from './src/adapters/pushService';
import { App } from './src/App';

const adapters = {
  ...createNativeAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL }),
  pushService: createPushService(),
  callAudio: createNativeCallAudio(),
};

registerRootComponent(function PhoneApp() {
  return <App adapters={adapters} />;
});

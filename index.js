import './src/intlPolyfills';
import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { App } from './src/App';

const adapters = createNativeAdapters({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

registerRootComponent(function PhoneApp() {
  return <App adapters={adapters} />;
});

import { addEventListener, getInitialURL } from 'expo-linking';

export const links = {
  /** Calls `listener` with the URL that launched the app and each later one. Returns a function that unsubscribes. */
  subscribe(listener) {
    getInitialURL().then((url) => url && listener(url));
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

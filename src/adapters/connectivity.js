import { addEventListener, configure } from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `listener(isConnected)` now and on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    // The default reachability check polls a third-party host. The app's own requests serve that purpose.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

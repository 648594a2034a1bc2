import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isDeviceConnected: true, isServerReachable: true }));

const selectIsOnline = (state) => state.isDeviceConnected && state.isServerReachable;

export function useIsOnline() {
  return useConnectionStore(selectIsOnline);
}

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}

/** After a change of network, the server counts as reachable until a request fails. */
export function setDeviceConnected(isDeviceConnected) {
  useConnectionStore.setState({ isDeviceConnected, isServerReachable: true });
}

/** Calls `listener` each time the app goes from offline to online. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener) {
  return useConnectionStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) listener();
  });
}

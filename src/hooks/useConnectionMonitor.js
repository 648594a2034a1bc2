import { useEffect } from 'react';
import { checkHealth } from '../api/services/systemApi';
import { setDeviceConnected, useConnectionStore } from '../stores/connectionStore';

const HEALTH_CHECK_INTERVAL_MS = 3000;

/** Keeps the connection store current: follows the device's network, and polls a server that is unreachable. */
export function useConnectionMonitor(connectivity) {
  const isPolling = useConnectionStore((state) => state.isDeviceConnected && !state.isServerReachable);

  useEffect(() => connectivity.subscribe(setDeviceConnected), [connectivity]);

  useEffect(() => {
    if (!isPolling) return undefined;
    // The HTTP client records the outcome of every request in the store.
    const timer = setInterval(() => checkHealth().catch(() => {}), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling]);
}

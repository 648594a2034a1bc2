import { useEffect } from 'react';
import { AppState } from 'react-native';
import { deletePushToken, savePushToken } from '../api/services/notificationsApi';
import { useAdapters } from '../contexts/AdaptersContext';
import { subscribeToReconnect } from '../stores/connectionStore';
import { setNotificationPermission } from '../stores/reminderStore';

// A failure in this file needs no message: the server emails the reminder, and the next check tries again.

/** Prompts for permission if needed, and sends the device token to the server. */
async function registerDevice(pushService) {
  const token = await pushService.register();
  setNotificationPermission(token ? 'granted' : 'denied');
  if (token) await savePushToken({ token, platform: pushService.platform });
}

/** Never prompts. Without permission the server must drop the token, or it would push instead of emailing. */
async function checkRegistration(pushService) {
  const permission = await pushService.getPermission();
  setNotificationPermission(permission);
  await (permission === 'granted' ? registerDevice(pushService) : deletePushToken());
}

/** Returns a function that shows the system's permission prompt, unless the user has already answered it. */
export function useEnableNotifications() {
  const { pushService } = useAdapters();
  return () =>
    registerDevice(pushService).catch(async () =>
      setNotificationPermission(await pushService.getPermission()),
    );
}

/** Keeps the signed-in user's device token current: at launch, on return to the app and on reconnect. */
export function usePushRegistration() {
  const { pushService } = useAdapters();
  useEffect(() => {
    const runCheck = () => checkRegistration(pushService).catch(() => {});
    runCheck();
    const unsubscribe = subscribeToReconnect(runCheck);
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && runCheck(),
    );
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [pushService]);
}

/** Invalidates the device token while nobody is signed in, because an offline sign-out never reaches the server. */
export function usePushUnregistration() {
  const { pushService } = useAdapters();
  useEffect(() => {
    const unregisterDevice = () => pushService.unregister().catch(() => {});
    unregisterDevice();
    return subscribeToReconnect(unregisterDevice);
  }, [pushService]);
}

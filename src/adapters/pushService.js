import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Must equal the channel in app.config.js and in the server's push requests. */
const ANDROID_CHANNEL_ID = 'reminders';

const isRemote = (notification) => notification.request.trigger?.type === 'push';

function convertNotification({ request: { identifier, content } }) {
  return { id: identifier, title: content.title, body: content.body, data: content.data ?? {} };
}

// Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
function convertPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Does nothing on iOS. Android 13 shows its permission prompt only once a channel exists. */
function createAndroidChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Call time reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Returns the `PushService` for a phone. It uses the native APNs or FCM token, and no Expo service.
 * A notification is `{ id, title, body, data }`. Each `on*` method returns a function that unsubscribes.
 */
export function createPushService() {
  // In the foreground a push goes only to `onReceive`, so that the app can drop one that it has already shown.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = !isRemote(notification);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    platform: Platform.OS,

    /** Resolves to `'granted'`, `'denied'` or `'undetermined'` without a prompt. */
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    /** Asks for permission if needed. Resolves to the device token, or to null if permission is refused. */
    async register() {
      await createAndroidChannel();
      let permission = await Notifications.getPermissionsAsync();
      if (!permission.granted) permission = await Notifications.requestPermissionsAsync();
      return permission.granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
    },

    /** Removes the shown notifications and invalidates the device token. On Android this needs a connection. */
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    /** Shows a local notification. It replaces a notification with the same `id`. */
    async showNotification({ id, title, body, data }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: 'default' },
        trigger: { channelId: ANDROID_CHANNEL_ID },
      });
    },

    /** Calls `handler` with each push that arrives while the app is in the foreground. */
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        if (isRemote(notification)) handler(convertNotification(notification));
      });
      return () => subscription.remove();
    },

    /** Calls `handler` with each tapped notification, including the one that launched the app. */
    onOpen(handler) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        handler(convertNotification(notification));
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

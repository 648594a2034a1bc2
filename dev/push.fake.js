import { createStore } from 'zustand';

/**
 * Returns a `PushService` that records registrations and fires handlers on demand.
 * `store` holds `{ permission, notifications }`; `notifications` are those that the system would show.
 * `promptAnswer` is the permission that results from the system prompt.
 */
export function createFakePushService({
  permission = 'granted',
  promptAnswer = 'granted',
  token = 'fake-device-token',
} = {}) {
  const store = createStore(() => ({ permission, notifications: [] }));
  const receiveHandlers = new Set();
  const openHandlers = new Set();
  const registrations = [];
  let isRegistered = false;
  let launchNotification = null;

  function addHandler(handlers, handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  function dismissNotification(notification) {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter((shown) => shown !== notification),
    }));
  }

  return {
    platform: 'ios',
    getPermission: async () => store.getState().permission,
    async register() {
      if (store.getState().permission === 'undetermined') store.setState({ permission: promptAnswer });
      isRegistered = store.getState().permission === 'granted';
      if (!isRegistered) return null;
      registrations.push(token);
      return token;
    },
    async unregister() {
      isRegistered = false;
      store.setState({ notifications: [] });
    },
    async showNotification(notification) {
      store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
    },
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onOpen(handler) {
      if (launchNotification) handler(launchNotification);
      launchNotification = null;
      return addHandler(openHandlers, handler);
    },

    store,
    registrations,
    isRegistered: () => isRegistered,
    dismissNotification,
    /** Simulates a push that arrives in the foreground. */
    receivePush: (notification) => receiveHandlers.forEach((handler) => handler(notification)),
    /** Simulates a tap. If the app is not running, the tap is delivered at its next launch. */
    openNotification(notification) {
      dismissNotification(notification);
      if (openHandlers.size === 0) launchNotification = notification;
      openHandlers.forEach((handler) => handler(notification));
    },
  };
}

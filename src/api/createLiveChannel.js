/** Gives the stores and components access to the selected campaign's socket, which `useLiveUpdates` owns. */
export function createLiveChannel() {
  const listeners = new Set();
  let socket = null;

  return {
    setSocket(liveSocket) {
      socket = liveSocket;
    },
    /** Drops `message` while there is no subscribed socket. A `subscribed` event follows the reconnect. */
    sendMessage: (message) => socket?.sendMessage(message),
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),

    /** Calls `listener(event)` for each server event. Returns a function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

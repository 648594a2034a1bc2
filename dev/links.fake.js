/** Returns a `links` adapter. `initialUrl` is the link that launched the app; `openUrl` delivers a later one. */
export function createFakeLinks(initialUrl) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      if (initialUrl) listener(initialUrl);
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}

export const getHostPermission = (serverUrl) => ({ origins: [`${new URL(serverUrl).origin}/*`] });

/** Returns `{ serverUrl, token, campaignName }`, or undefined. `token` is null once the server has refused it. */
export async function loadPairing() {
  const { pairing } = await chrome.storage.local.get('pairing');
  return pairing;
}

export function savePairing(pairing) {
  return chrome.storage.local.set({ pairing });
}

/** Deletes the token and the drafts, and gives up access to the server. */
export async function deletePairing({ serverUrl }) {
  await chrome.storage.local.remove('pairing');
  await chrome.storage.session.clear();
  await chrome.permissions.remove(getHostPermission(serverUrl));
}

// The browser closes a popup at any click outside it, so typed values are kept in memory until the browser exits.

export async function loadDraft(key) {
  const drafts = await chrome.storage.session.get(key);
  return drafts[key];
}

export function saveDraft(key, values) {
  return chrome.storage.session.set({ [key]: values });
}

export function deleteDraft(key) {
  return chrome.storage.session.remove(key);
}

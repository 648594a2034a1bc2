import { parseProfilePage } from './parseProfilePage.js';

/** Runs in the tab, so it cannot refer to this module. Returns the page's HTML with the current field values. */
function serializePage() {
  const root = document.implementation.createHTMLDocument().importNode(document.documentElement, true);
  for (const input of root.querySelectorAll('input:not([type=password])')) {
    input.setAttribute('value', input.value);
    input.toggleAttribute('checked', input.checked);
  }
  for (const element of root.querySelectorAll('script, style, link, base')) element.remove();
  for (const element of root.querySelectorAll('[style]')) element.removeAttribute('style');
  return root.outerHTML;
}

/** Returns `{ url, profile }` for the active tab, or null if it is not a profile or cannot be scripted. */
export async function readActiveProfile() {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  const [injection] = await chrome.scripting
    .executeScript({ target: { tabId: tab.id }, func: serializePage })
    .catch(() => []);
  if (!injection?.result) return null;
  // A parsed document is inert: it runs no script and loads no resource.
  const profile = parseProfilePage(new DOMParser().parseFromString(injection.result, 'text/html'), tab.url);
  return profile && { url: tab.url, profile };
}

/** Formats an integer with thousands separators. The Intl polyfill is too slow for list rows. */
export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 call" or "24 calls". */
export function pluralize(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

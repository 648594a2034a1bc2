const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d{1,2}))?$/;

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the base URL for the typed `address`, or null if it is not HTTPS or a loopback HTTP address. */
export function parseServerUrl(address) {
  const text = address.trim();
  const url = parseUrl(text.includes('://') ? text : `https://${text}`);
  if (!url) return null;
  const { protocol, hostname, origin, pathname } = url;
  const isAllowed = protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTS.includes(hostname));
  return isAllowed && !/[*%]/.test(hostname) ? origin + pathname.replace(/\/+$/, '') : null;
}

/** Returns the cents in `text`, null if it is blank, or NaN if it is not an amount. */
export function parseAskCents(text) {
  const amountText = text.replace(/[$\s]/g, '');
  if (amountText === '') return null;
  const [, dollars, fraction = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  return dollars ? Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0')) : NaN;
}

/** Converts the form's `values` to the API's `Profile`. */
export function toProfile({ firstName, lastName, phones, system, externalId }) {
  return {
    firstName,
    lastName,
    phones: phones.filter(({ number }) => number).map(({ label, number }) => ({ label, e164: number })),
    externalRef: externalId ? { system, externalId } : null,
  };
}

/** Converts the form's `values` to the API's `InboxCallInput`. */
export function toInboxCall(values) {
  return {
    ...toProfile(values),
    email: values.email || null,
    employer: values.employer || null,
    askCents: parseAskCents(values.askCents),
    prepNotes: values.prepNotes,
  };
}

import { pairBrowser } from './api.js';
import { addSubmitHandler, setNotice, showFieldError, showView } from './dom.js';
import { parseServerUrl } from './formValues.js';
import { deleteDraft, getHostPermission, loadDraft, saveDraft, savePairing } from './storage.js';

const DRAFT_KEY = 'pairingForm';

/** Returns a name such as "Google Chrome on macOS". */
function getBrowserName() {
  const { brands = [], platform } = navigator.userAgentData ?? {};
  const product = brands.find(({ brand }) => !/^Not.*Brand$|^Chromium$/.test(brand))?.brand ?? 'Chromium';
  return `${product} on ${platform || 'a computer'}`;
}

/** `revokedPairing` is the pairing whose token the server refused, if there is one. */
export async function showPairingForm({ revokedPairing, onPaired }) {
  const draft = await loadDraft(DRAFT_KEY);
  const form = showView('pairing-form');
  const { serverUrl: addressInput, code: codeInput } = form.elements;
  addressInput.value = draft?.serverUrl ?? revokedPairing?.serverUrl ?? '';
  codeInput.value = draft?.code ?? '';
  if (revokedPairing) setNotice(form, 'revoked');
  (addressInput.value ? codeInput : addressInput).focus();

  form.addEventListener('input', () => saveDraft(DRAFT_KEY, Object.fromEntries(new FormData(form))));
  addSubmitHandler(form, async () => {
    setNotice(form, null);
    const serverUrl = parseServerUrl(addressInput.value);
    if (!serverUrl) return showFieldError(addressInput);
    const permission = getHostPermission(serverUrl);
    if (!(await chrome.permissions.request(permission))) return setNotice(form, 'permission_denied');
    try {
      const pairing = await pairBrowser(serverUrl, { code: codeInput.value, name: getBrowserName() });
      await savePairing({ ...pairing, serverUrl });
    } catch (error) {
      if (error.fields?.code) return showFieldError(codeInput);
      if (error.code === 'rate_limited') return setNotice(form, error.code);
      // A mistyped address must not keep its access.
      await chrome.permissions.remove(permission);
      return setNotice(form, 'server_unreachable');
    }
    await deleteDraft(DRAFT_KEY);
    await onPaired();
  });
}

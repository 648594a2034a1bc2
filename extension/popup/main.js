import { readActiveProfile } from '../profile/readActiveProfile.js';
import { unpairBrowser } from './api.js';
import { showView } from './dom.js';
import { showPairingForm } from './showPairingForm.js';
import { showProfileForm } from './showProfileForm.js';
import { deletePairing, getHostPermission, loadPairing, savePairing } from './storage.js';

const unpairButton = document.getElementById('unpair');

async function showCurrentState() {
  const pairing = await loadPairing();
  const isPaired = Boolean(pairing?.token);
  unpairButton.hidden = !isPaired;
  document.getElementById('campaign-name').textContent = isPaired ? pairing.campaignName : 'Not paired';
  if (!isPaired) return showPairingForm({ revokedPairing: pairing, onPaired: showCurrentState });

  const page = await readActiveProfile();
  if (!page) return showView('not-a-profile');
  return showProfileForm({ pairing, ...page, onRevoked: () => discardToken(pairing) });
}

async function discardToken(pairing) {
  await chrome.permissions.remove(getHostPermission(pairing.serverUrl));
  await savePairing({ ...pairing, token: null });
  await showCurrentState();
}

async function unpair() {
  const pairing = await loadPairing();
  // Without a connection the token is only deleted here, and the app lists the browser until it is removed.
  await unpairBrowser(pairing).catch(() => undefined);
  await deletePairing(pairing);
  await showCurrentState();
}

unpairButton.addEventListener('click', () => {
  const view = showView('unpair-confirmation');
  view.querySelector('[name=confirm]').addEventListener('click', unpair, { once: true });
  view.querySelector('[name=cancel]').addEventListener('click', showCurrentState);
});
showCurrentState();

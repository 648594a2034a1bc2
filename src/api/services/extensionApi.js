import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PairingCode']>} */
export const createPairingCode = (campaignId) =>
  sendRequest('post', `/campaigns/${campaignId}/pairing-codes`);

/** @returns {Promise<Schemas['PairedBrowser'][]>} */
export async function fetchPairedBrowsers(campaignId) {
  const { items } = await sendRequest('get', `/campaigns/${campaignId}/browsers`);
  return items;
}

export const revokeBrowser = (campaignId, browserId) =>
  sendRequest('delete', `/campaigns/${campaignId}/browsers/${browserId}`);

import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

const SEARCH_RESULT_COUNT = 25;

/** @returns {Promise<Schemas['ContactPage']>} */
export const searchContacts = (campaignId, search, signal) =>
  sendRequest('get', `/campaigns/${campaignId}/contacts`, {
    params: { search, limit: SEARCH_RESULT_COUNT },
    signal,
  });

/** @returns {Promise<Schemas['Contact']>} */
export const fetchContact = (contactId) => sendRequest('get', `/contacts/${contactId}`);

/** @param {Schemas['ContactPatch']} data */
export const updateContact = (contactId, data) => sendRequest('patch', `/contacts/${contactId}`, { data });

export const markDoNotCall = (contactId) => sendRequest('put', `/contacts/${contactId}/do-not-call`);

import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Session'][]>} */
export const fetchOpenSessions = (campaignId) => fetchAllPages(`/campaigns/${campaignId}/sessions`);

/** @returns {Promise<Schemas['SessionPage']>} */
export const fetchPastSessions = (campaignId, cursor) =>
  sendRequest('get', `/campaigns/${campaignId}/sessions`, { params: { period: 'past', cursor } });

/** @returns {Promise<Schemas['Session']>} */
export const fetchSession = (sessionId) => sendRequest('get', `/sessions/${sessionId}`);

/** @param {Schemas['SessionInput']} data */
export const createSession = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/sessions`, { data });

export const startSession = (sessionId) => sendRequest('post', `/sessions/${sessionId}/start`);

export const finishSession = (sessionId) => sendRequest('post', `/sessions/${sessionId}/finish`);

/** @returns {Promise<Schemas['Session']>} The session that received the calls. */
export const carrySessionForward = (sessionId) => sendRequest('post', `/sessions/${sessionId}/carry-forward`);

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

/** @returns {Promise<Schemas['Session'][]>} The sessions of every status in `{ startFrom, startBefore }`. */
export const fetchSessionsInRange = (campaignId, range) =>
  fetchAllPages(`/campaigns/${campaignId}/sessions`, { params: { period: 'all', ...range } });

/** @param {Schemas['SessionPatch']} data */
export const updateSession = (sessionId, data) => sendRequest('patch', `/sessions/${sessionId}`, { data });

/** @param {Schemas['SessionDuplicate']} data */
export const duplicateSession = (sessionId, data) =>
  sendRequest('post', `/sessions/${sessionId}/duplicate`, { data });

export const cancelSession = (sessionId) => sendRequest('post', `/sessions/${sessionId}/cancel`);

export const startSession = (sessionId) => sendRequest('post', `/sessions/${sessionId}/start`);

export const finishSession = (sessionId) => sendRequest('post', `/sessions/${sessionId}/finish`);

/** @returns {Promise<Schemas['Session']>} The session that received the calls. */
export const carrySessionForward = (sessionId) => sendRequest('post', `/sessions/${sessionId}/carry-forward`);

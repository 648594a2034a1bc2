import limits from '../generated/limits.json';
import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Call'][]>} Every call of `sessionId`, or of `contactIds`. */
export const fetchCalls = (campaignId, { sessionId, contactIds }, signal) =>
  fetchAllPages(`/campaigns/${campaignId}/calls`, {
    params: { sessionId, contactIds: contactIds?.join(','), limit: limits.maxPageSize },
    signal,
  });

/** @param {Schemas['CallInput']} data */
export const createCall = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/calls`, { data });

/** @param {Schemas['CallPatch']} data */
export const updateCall = (callId, data) => sendRequest('patch', `/calls/${callId}`, { data });

/** @returns {Promise<Schemas['CallMove']>} */
export const moveCall = (callId, afterCallId) =>
  sendRequest('put', `/calls/${callId}/position`, { data: { afterCallId } });

export const deleteCall = (callId) => sendRequest('delete', `/calls/${callId}`);

export const restoreCall = (callId) => sendRequest('post', `/calls/${callId}/restore`);

/** @param {Schemas['CallAssignment']} data */
export const assignCalls = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/call-assignments`, { data });

import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Dial']>} */
export const dialCall = (callId, data) => sendRequest('post', `/calls/${callId}/dial`, { data });

/** @returns {Promise<Schemas['Attempt']>} */
export const fetchAttempt = (attemptId) => sendRequest('get', `/attempts/${attemptId}`);

/** @returns {Promise<Schemas['Attempt'][]>} */
export const fetchContactAttempts = (contactId) => fetchAllPages(`/contacts/${contactId}/attempts`);

export const hangUpAttempt = (attemptId) => sendRequest('post', `/attempts/${attemptId}/hang-up`);

export const discardAttempt = (attemptId) => sendRequest('post', `/attempts/${attemptId}/discard`);

/** @param {Schemas['ResultInput']} data */
export const saveResult = (attemptId, data) => sendRequest('put', `/attempts/${attemptId}/result`, { data });

import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Listen']>} */
export const joinConference = (attemptId) => sendRequest('post', `/conferences/${attemptId}/listen`);

export const leaveConference = (attemptId) => sendRequest('delete', `/conferences/${attemptId}/listen`);

/** @returns {Promise<Schemas['Attempt']>} */
export const removeListener = (attemptId, userId) =>
  sendRequest('delete', `/conferences/${attemptId}/listeners/${userId}`);

/** @returns {Promise<Schemas['Attempt']>} */
export const acknowledgeDisclosure = (attemptId, listenerIds) =>
  sendRequest('post', `/conferences/${attemptId}/disclosure`, { data: { listenerIds } });

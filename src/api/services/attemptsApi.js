import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Dial']>} */
export const dialCall = (callId, data) => sendRequest('post', `/calls/${callId}/dial`, { data });

/** @returns {Promise<Schemas['Attempt']>} */
export const fetchAttempt = (attemptId) => sendRequest('get', `/attempts/${attemptId}`);

/** @returns {Promise<Schemas['Attempt'][]>} */
export const fetchContactAttempts = (contactId) =>
  fetchAllPages(`/contacts/${contactId}/attempts`, { params: { includeUnsaved: true } });

export const hangUpAttempt = (attemptId) => sendRequest('post', `/attempts/${attemptId}/hang-up`);

export const discardAttempt = (attemptId) => sendRequest('post', `/attempts/${attemptId}/discard`);

/** @param {Schemas['ResultInput']} data */
export const saveResult = (attemptId, data) => sendRequest('put', `/attempts/${attemptId}/result`, { data });

export const sendDigits = (attemptId, digits) =>
  sendRequest('post', `/attempts/${attemptId}/digits`, { data: { digits } });

/** @returns {Promise<Schemas['Attempt']>} */
export const setCallerMuted = (attemptId, isMuted) =>
  sendRequest('put', `/attempts/${attemptId}/mute`, { data: { isMuted } });

/** @param {Schemas['NotesInput']} data */
export const uploadNotes = (attemptId, data) => sendRequest('put', `/attempts/${attemptId}/notes`, { data });

/** @returns {Promise<Schemas['NoteSnapshot'][]>} */
export const fetchNoteHistory = (attemptId) => fetchAllPages(`/attempts/${attemptId}/note-history`);

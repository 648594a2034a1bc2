import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** Allows a 60-second recording on a connection of about 0.1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<Schemas['Voicemail'][]>} */
export const fetchVoicemails = (campaignId) => fetchAllPages(`/campaigns/${campaignId}/voicemails`);

/** @returns {Promise<Schemas['Voicemail']>} */
export function createVoicemail(campaignId, { formPart, ...fields }) {
  const data = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) data.append(fieldName, String(value));
  data.append('file', formPart);
  return sendRequest('post', `/campaigns/${campaignId}/voicemails`, { data, timeout: UPLOAD_TIMEOUT_MS });
}

/** @param {Schemas['VoicemailPatch']} data */
export const updateVoicemail = ({ campaignId, id }, data) =>
  sendRequest('patch', `/campaigns/${campaignId}/voicemails/${id}`, { data });

export const deleteVoicemail = ({ campaignId, id }) =>
  sendRequest('delete', `/campaigns/${campaignId}/voicemails/${id}`);

/** @returns {Promise<Schemas['Contact']>} */
export const setVoicemailConsent = (contactId, hasConsent) =>
  sendRequest('put', `/contacts/${contactId}/voicemail-consent`, { data: { hasConsent } });

/** @returns {Promise<Schemas['Dial']>} */
export const requestVoicemailDrop = (callId, data) =>
  sendRequest('post', `/calls/${callId}/voicemail-drop`, { data });

/** @returns {Promise<Schemas['Attempt']>} */
export const cancelVoicemailDrop = (attemptId) =>
  sendRequest('delete', `/attempts/${attemptId}/voicemail-drop`);

/** @returns {Promise<Schemas['Attempt']>} */
export const detachCaller = (attemptId) => sendRequest('post', `/attempts/${attemptId}/detach`);

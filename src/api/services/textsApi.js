import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TextingStatus']>} */
export const fetchTextingStatus = (campaignId) => sendRequest('get', `/campaigns/${campaignId}/texting`);

/** @returns {Promise<Schemas['ThreadPage']>} */
export const fetchThreads = (campaignId, cursor) =>
  sendRequest('get', `/campaigns/${campaignId}/threads`, { params: { cursor } });

/** @returns {Promise<Schemas['Thread']>} */
export const fetchThread = (threadId) => sendRequest('get', `/threads/${threadId}`);

/** @returns {Promise<Schemas['Thread']>} */
export const openCallThread = (callId, e164) =>
  sendRequest('put', `/calls/${callId}/thread`, { data: { e164 } });

/** @returns {Promise<Schemas['TextMessagePage']>} */
export const fetchTexts = (threadId, cursor) =>
  sendRequest('get', `/threads/${threadId}/texts`, { params: { cursor } });

/** @param {Schemas['CallTextInput']} data */
export const sendCallText = (callId, data) => sendRequest('post', `/calls/${callId}/text`, { data });

/** @param {Schemas['TextInput']} data */
export const sendThreadText = (threadId, data) => sendRequest('post', `/threads/${threadId}/texts`, { data });

/** @param {Schemas['TextRetryInput']} data */
export const retryText = ({ threadId, id }, data) =>
  sendRequest('post', `/threads/${threadId}/texts/${id}/retry`, { data });

export const markThreadRead = (threadId, sequence) =>
  sendRequest('put', `/threads/${threadId}/read`, { data: { sequence } });

export const setThreadOptOut = (threadId, isOptedOut) =>
  sendRequest(isOptedOut ? 'put' : 'delete', `/threads/${threadId}/opt-out`);

/** @returns {Promise<Schemas['TextTemplate'][]>} */
export const fetchTemplates = async (campaignId) =>
  (await sendRequest('get', `/campaigns/${campaignId}/text-templates`)).items;

/** @param {Schemas['TextTemplateInput']} data */
export const saveTemplate = (campaignId, templateId, data) =>
  sendRequest('put', `/campaigns/${campaignId}/text-templates/${templateId}`, { data });

export const deleteTemplate = (campaignId, templateId) =>
  sendRequest('delete', `/campaigns/${campaignId}/text-templates/${templateId}`);

import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

const JOB_PAGE_SIZE = 20;

/** @returns {Promise<Schemas['IntegrationList']>} */
export const fetchIntegrations = (campaignId) => sendRequest('get', `/campaigns/${campaignId}/integrations`);

/**
 * @param {Schemas['IntegrationInput']} data
 * @returns {Promise<Schemas['Integration']>}
 */
export const connectIntegration = (data) => sendRequest('post', '/integrations', { data });

export const disconnectIntegration = (campaignId, integrationId) =>
  sendRequest('delete', `/campaigns/${campaignId}/integrations/${integrationId}`);

/** @returns {Promise<Schemas['SyncJobPage']>} */
export const fetchSyncJobs = (campaignId, { group, cursor }) =>
  sendRequest('get', `/campaigns/${campaignId}/sync-jobs`, {
    params: { group, cursor, limit: JOB_PAGE_SIZE },
  });

export const retrySyncJobs = (campaignId) => sendRequest('post', `/campaigns/${campaignId}/sync-jobs/retry`);

export const retrySyncJob = (campaignId, jobId) =>
  sendRequest('post', `/campaigns/${campaignId}/sync-jobs/${jobId}/retry`);

export const dismissSyncJob = (campaignId, jobId) =>
  sendRequest('post', `/campaigns/${campaignId}/sync-jobs/${jobId}/dismiss`);

/** @returns {Promise<Schemas['CrmExport']>} */
export const fetchCrmExport = (campaignId, system) =>
  sendRequest('get', `/campaigns/${campaignId}/crm-export`, { params: { system } });

export const confirmCrmExport = (campaignId, jobIds) =>
  sendRequest('post', `/campaigns/${campaignId}/crm-export/confirm`, { data: { jobIds } });

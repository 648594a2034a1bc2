import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Campaign'][]>} */
export const fetchCampaigns = () => fetchAllPages('/campaigns');

/** @param {Schemas['CampaignInput']} data */
export const createCampaign = (data) => sendRequest('post', '/campaigns', { data });

/** @param {Schemas['CampaignPatch']} data */
export const updateCampaign = (campaignId, data) =>
  sendRequest('patch', `/campaigns/${campaignId}`, { data });

/** @param {Schemas['CampaignDeletionInput']} data */
export const deleteCampaign = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/deletion`, { data });

/** @returns {Promise<Schemas['Member'][]>} */
export const fetchMembers = (campaignId) => fetchAllPages(`/campaigns/${campaignId}/members`);

/** @returns {Promise<Schemas['Home']>} */
export const fetchHome = (campaignId) => sendRequest('get', `/campaigns/${campaignId}/home`);

export const placeCodeCall = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/caller-id/code-call`, { data });

/** @returns {Promise<Schemas['Campaign']>} */
export const verifyCallerId = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/caller-id/verify`, { data });

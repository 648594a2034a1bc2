import { fetchAllPages, sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Team']>} */
export const fetchTeam = (campaignId) => sendRequest('get', `/campaigns/${campaignId}/team`);

/** @param {Schemas['MemberPatch']} data */
export const changeMemberRole = (campaignId, userId, data) =>
  sendRequest('patch', `/campaigns/${campaignId}/members/${userId}`, { data });

export const removeMember = (campaignId, userId) =>
  sendRequest('delete', `/campaigns/${campaignId}/members/${userId}`);

export const leaveCampaign = (campaignId) => sendRequest('delete', `/campaigns/${campaignId}/membership`);

/** @param {Schemas['OwnerInput']} data */
export const transferOwnership = (campaignId, data) =>
  sendRequest('put', `/campaigns/${campaignId}/owner`, { data });

/** @param {Schemas['InvitationInput']} data */
export const createInvitation = (campaignId, data) =>
  sendRequest('post', `/campaigns/${campaignId}/invitations`, { data });

/** @returns {Promise<Schemas['Invitation']>} */
export const resendInvitation = (campaignId, invitationId) =>
  sendRequest('post', `/campaigns/${campaignId}/invitations/${invitationId}/resend`);

export const revokeInvitation = (campaignId, invitationId) =>
  sendRequest('delete', `/campaigns/${campaignId}/invitations/${invitationId}`);

/** @returns {Promise<Schemas['ReceivedInvitation'][]>} */
export const fetchReceivedInvitations = () => fetchAllPages('/me/invitations');

/** @returns {Promise<Schemas['Campaign']>} */
export const acceptInvitation = (invitationId) =>
  sendRequest('post', `/me/invitations/${invitationId}/accept`);

export const declineInvitation = (invitationId) =>
  sendRequest('post', `/me/invitations/${invitationId}/decline`);

/** @returns {Promise<Schemas['Campaign']>} */
export const redeemInvitationCode = (data) => sendRequest('post', '/me/invitations/redeem', { data });

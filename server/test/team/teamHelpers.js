import { deliverEmails, generateEmail } from '../support/accounts.js';
import { requireSuccess } from '../support/factories.js';

export const DAY_MS = 24 * 60 * 60_000;

export function postInvitation(owner, fields) {
  return owner.post(`/campaigns/${owner.campaignId}/invitations`, {
    email: generateEmail(),
    role: 'staff',
    ...fields,
  });
}

/** Returns the code in the newest email to `email`. */
export async function receiveInvitationCode(server, email) {
  const [message] = await deliverEmails(server, email);
  return message.text.match(/^\w{4}-\w{4}-\w{4}$/m)[0];
}

/** Creates an invitation and returns it with its emailed `code` and its `path`. */
export async function sendInvitation(server, owner, fields) {
  const invitation = requireSuccess(await postInvitation(owner, fields));
  const path = `/campaigns/${owner.campaignId}/invitations/${invitation.id}`;
  return { ...invitation, path, code: await receiveInvitationCode(server, invitation.email) };
}

export const redeemCode = (user, code) => user.post('/me/invitations/redeem', { code });

export async function getTeam(owner) {
  return requireSuccess(await owner.get(`/campaigns/${owner.campaignId}/team`));
}

export function removeMember(owner, member) {
  return owner.delete(`/campaigns/${owner.campaignId}/members/${member.id}`);
}

export function changeRole(owner, member, role) {
  return owner.patch(`/campaigns/${owner.campaignId}/members/${member.id}`, { role });
}

export function transferOwnership(owner, member, formerOwnerRole = 'staff') {
  return owner.put(`/campaigns/${owner.campaignId}/owner`, { userId: member.id, formerOwnerRole });
}

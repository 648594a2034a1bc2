import { PageQuerySchema } from '../../http/schemas.js';
import { CampaignSchema } from '../campaigns/schemas.js';
import { acceptInvitation, declineInvitation, redeemInvitationCode } from './answers.js';
import { createInvitation, resendInvitation, revokeInvitation } from './invitations.js';
import { changeMembership, leaveCampaign, transferOwnership } from './members.js';
import { getTeam, listReceivedInvitations } from './queries.js';
import {
  InvitationCodeInputSchema,
  InvitationInputSchema,
  InvitationSchema,
  MemberPatchSchema,
  OwnerInputSchema,
  ReceivedInvitationPageSchema,
  TeamSchema,
} from './schemas.js';

const OWNER_ACCESS = { resource: 'campaign', roles: ['owner'] };

export const teamRoutes = [
  {
    operationId: 'getTeam',
    summary: 'Get the members, with their emails and open work, and the unanswered invitations',
    method: 'get',
    path: '/campaigns/{id}/team',
    access: OWNER_ACCESS,
    response: TeamSchema,
    handle: (context) => getTeam(context),
  },
  {
    operationId: 'changeMemberRole',
    summary:
      "Change a role. A former principal's open sessions and calls pass to the owner. Code: 409 `owner_required`",
    method: 'patch',
    path: '/campaigns/{id}/members/{userId}',
    access: OWNER_ACCESS,
    body: MemberPatchSchema,
    handle: (context, { params, body }) => changeMembership(context, params.userId, body.role),
  },
  {
    operationId: 'removeMember',
    summary:
      'Remove a member. Their live call ends, and their open sessions and calls pass to the owner. ' +
      'Code: 409 `owner_required`',
    method: 'delete',
    path: '/campaigns/{id}/members/{userId}',
    access: OWNER_ACCESS,
    handle: (context, { params }) => changeMembership(context, params.userId, null),
  },
  {
    operationId: 'leaveCampaign',
    summary: 'Leave the campaign, with the effects of `removeMember`',
    method: 'delete',
    path: '/campaigns/{id}/membership',
    access: { resource: 'campaign', roles: ['principal', 'staff'] },
    handle: (context) => leaveCampaign(context),
  },
  {
    operationId: 'transferOwnership',
    summary: 'Make the member `userId` the owner, and give the former owner `formerOwnerRole`',
    method: 'put',
    path: '/campaigns/{id}/owner',
    access: OWNER_ACCESS,
    body: OwnerInputSchema,
    handle: (context, { body }) => transferOwnership(context, body),
  },
  {
    operationId: 'createInvitation',
    summary: 'Email an invitation. Field codes: `already_member`, `already_invited`',
    method: 'post',
    path: '/campaigns/{id}/invitations',
    access: OWNER_ACCESS,
    body: InvitationInputSchema,
    status: 201,
    response: InvitationSchema,
    handle: (context, { body }) => createInvitation(context, body),
  },
  {
    operationId: 'resendInvitation',
    summary: 'Email an invitation again, with a new code and a new expiry time',
    method: 'post',
    path: '/campaigns/{id}/invitations/{invitationId}/resend',
    access: OWNER_ACCESS,
    response: InvitationSchema,
    handle: (context, { params }) => resendInvitation(context, params.invitationId),
  },
  {
    operationId: 'revokeInvitation',
    summary: 'Delete an unanswered invitation',
    method: 'delete',
    path: '/campaigns/{id}/invitations/{invitationId}',
    access: OWNER_ACCESS,
    handle: (context, { params }) => revokeInvitation(context, params.invitationId),
  },
  {
    operationId: 'listReceivedInvitations',
    summary: "List the open invitations to the user's email by campaign name",
    method: 'get',
    path: '/me/invitations',
    access: 'user',
    query: PageQuerySchema,
    response: ReceivedInvitationPageSchema,
    handle: (context, { query }) => listReceivedInvitations(context, query),
  },
  {
    operationId: 'acceptInvitation',
    summary: "Accept an invitation to the user's email. Code: 404 `invitation_unavailable`",
    method: 'post',
    path: '/me/invitations/{id}/accept',
    access: 'user',
    response: CampaignSchema,
    handle: (context, { params }) => acceptInvitation(context, params.id),
  },
  {
    operationId: 'declineInvitation',
    summary: "Decline an invitation to the user's email. Code: 404 `invitation_unavailable`",
    method: 'post',
    path: '/me/invitations/{id}/decline',
    access: 'user',
    handle: (context, { params }) => declineInvitation(context, params.id),
  },
  {
    operationId: 'redeemInvitationCode',
    summary:
      'Accept an invitation to any email by its code. ' +
      'Code: 409 `already_joined`. Field codes: `wrong_code`, `expired_code`',
    method: 'post',
    path: '/me/invitations/redeem',
    access: 'user',
    body: InvitationCodeInputSchema,
    response: CampaignSchema,
    handle: (context, { body }) => redeemInvitationCode(context, body),
  },
];

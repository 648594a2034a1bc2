import { ROLES } from '../../constants.js';
import { PageQuerySchema } from '../../http/schemas.js';
import { placeCodeCall, verifyCallerId } from './callerId.js';
import { getCampaign, listCampaigns, listMembers } from './queries.js';
import {
  CallerIdCodeInputSchema,
  CampaignDeletionInputSchema,
  CampaignInputSchema,
  CampaignPageSchema,
  CampaignPatchSchema,
  CampaignSchema,
  CodeCallInputSchema,
  MemberPageSchema,
} from './schemas.js';
import { createCampaign, deleteCampaign, updateCampaign } from './service.js';

const MEMBER_ACCESS = { resource: 'campaign', roles: ROLES };
const OWNER_ACCESS = { resource: 'campaign', roles: ['owner'] };

export const campaignRoutes = [
  {
    operationId: 'listCampaigns',
    summary: "List the user's campaigns by name",
    method: 'get',
    path: '/campaigns',
    access: 'user',
    query: PageQuerySchema,
    response: CampaignPageSchema,
    handle: (context, { query }) => listCampaigns(context, query),
  },
  {
    operationId: 'createCampaign',
    summary: 'Create a campaign that the user owns. `callerIdE164` is normalized and starts unverified',
    method: 'post',
    path: '/campaigns',
    access: 'user',
    body: CampaignInputSchema,
    status: 201,
    response: CampaignSchema,
    handle: (context, { body }) => createCampaign(context, body),
  },
  {
    operationId: 'getCampaign',
    summary: "Get a campaign with the user's role",
    method: 'get',
    path: '/campaigns/{id}',
    access: MEMBER_ACCESS,
    response: CampaignSchema,
    handle: (context, { params }) => getCampaign(context, params.id),
  },
  {
    operationId: 'updateCampaign',
    summary: 'Change the given settings. Field code: `invalid_url`',
    method: 'patch',
    path: '/campaigns/{id}',
    access: OWNER_ACCESS,
    body: CampaignPatchSchema,
    response: CampaignSchema,
    handle: (context, { body }) => updateCampaign(context, body),
  },
  {
    operationId: 'deleteCampaign',
    summary: "End the campaign's live calls and delete it with all its records. Field code: `name_mismatch`",
    method: 'post',
    path: '/campaigns/{id}/deletion',
    access: OWNER_ACCESS,
    body: CampaignDeletionInputSchema,
    handle: (context, { body }) => deleteCampaign(context, body),
  },
  {
    operationId: 'listMembers',
    summary: 'List the active members by name',
    method: 'get',
    path: '/campaigns/{id}/members',
    access: MEMBER_ACCESS,
    query: PageQuerySchema,
    response: MemberPageSchema,
    handle: (context, { query }) => listMembers(context, query),
  },
  {
    operationId: 'placeCodeCall',
    summary:
      "Speak a code to `callerIdE164`, by default the campaign's number. A verified number stays in force. " +
      'Codes: 409 `telephony_unavailable`, 502 `code_call_failed`. Field code: `unsupported_number`',
    method: 'post',
    path: '/campaigns/{id}/caller-id/code-call',
    access: OWNER_ACCESS,
    body: CodeCallInputSchema,
    status: 202,
    handle: (context, { body }) => placeCodeCall(context, body),
  },
  {
    operationId: 'verifyCallerId',
    summary:
      'Make the number of the latest code call the verified caller ID. ' +
      'Code: 409 `caller_id_taken`. Field codes: `wrong_code`, `expired_code`',
    method: 'post',
    path: '/campaigns/{id}/caller-id/verify',
    access: OWNER_ACCESS,
    body: CallerIdCodeInputSchema,
    response: CampaignSchema,
    handle: (context, { body }) => verifyCallerId(context, body),
  },
];

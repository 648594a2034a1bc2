import { ROLES } from '../../constants.js';
import { moveCallsToSession } from './assignment.js';
import { moveCall } from './ordering.js';
import { getCall, listCalls } from './queries.js';
import {
  CallAssignmentSchema,
  CallInputSchema,
  CallMoveSchema,
  CallPageSchema,
  CallPatchSchema,
  CallPositionSchema,
  CallQuerySchema,
  CallSchema,
} from './schemas.js';
import { createCall, deleteCall, restoreCall, updateCall } from './service.js';

const CAMPAIGN_ACCESS = { resource: 'campaign', roles: ROLES };
const CALL_ACCESS = { resource: 'call', roles: ROLES };

export const callRoutes = [
  {
    operationId: 'listCalls',
    summary: 'List calls in list order',
    method: 'get',
    path: '/campaigns/{id}/calls',
    access: CAMPAIGN_ACCESS,
    query: CallQuerySchema,
    response: CallPageSchema,
    handle: (context, { query }) => listCalls(context, query),
  },
  {
    operationId: 'createCall',
    summary: 'Add a call for a new or an existing contact. A known number is a 409 `duplicate_phone`',
    method: 'post',
    path: '/campaigns/{id}/calls',
    access: CAMPAIGN_ACCESS,
    body: CallInputSchema,
    status: 201,
    response: CallSchema,
    handle: (context, { body }) => createCall(context, body),
  },
  {
    operationId: 'assignCalls',
    summary: 'Move calls to the end of a session, or out of their session',
    method: 'post',
    path: '/campaigns/{id}/call-assignments',
    access: CAMPAIGN_ACCESS,
    body: CallAssignmentSchema,
    handle: (context, { body }) => moveCallsToSession(context, body),
  },
  {
    operationId: 'getCall',
    summary: 'Get a call',
    method: 'get',
    path: '/calls/{id}',
    access: CALL_ACCESS,
    response: CallSchema,
    handle: (context, { params }) => getCall(context, params.id),
  },
  {
    operationId: 'updateCall',
    summary: 'Change the given fields of a call',
    method: 'patch',
    path: '/calls/{id}',
    access: CALL_ACCESS,
    body: CallPatchSchema,
    response: CallSchema,
    handle: (context, { params, body }) => updateCall(context, params.id, body),
  },
  {
    operationId: 'moveCall',
    summary: 'Reorder a call within its session. No effect if `afterCallId` has left the session',
    method: 'put',
    path: '/calls/{id}/position',
    access: CALL_ACCESS,
    body: CallPositionSchema,
    response: CallMoveSchema,
    handle: (context, { params, body }) => moveCall(context, params.id, body),
  },
  {
    operationId: 'deleteCall',
    summary: 'Delete a call. Its attempts and pledges are kept',
    method: 'delete',
    path: '/calls/{id}',
    access: CALL_ACCESS,
    handle: (context, { params }) => deleteCall(context, params.id),
  },
  {
    operationId: 'restoreCall',
    summary: 'Undo the deletion of a call',
    method: 'post',
    path: '/calls/{id}/restore',
    access: CALL_ACCESS,
    response: CallSchema,
    handle: (context, { params }) => restoreCall(context, params.id),
  },
];

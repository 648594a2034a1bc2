import { ROLES, STAFF_ROLES } from '../../constants.js';
import { AttemptSchema } from '../attempts/schemas.js';
import { DisclosureInputSchema, ListenSchema } from './schemas.js';
import { acknowledgeDisclosure, disconnectListener, joinConference, removeListener } from './service.js';

// A conference has the id of its attempt.
const LISTENER_ACCESS = { resource: 'attempt', roles: STAFF_ROLES };
const CALLER_ACCESS = { resource: 'attempt', roles: ROLES };

export const conferenceRoutes = [
  {
    operationId: 'joinConference',
    summary:
      'Listen to a live call, muted. Idempotent. 409 codes: `call_ended`, `own_call`, `listener_limit`, ' +
      '`listener_removed`, `audio_unavailable`',
    method: 'post',
    path: '/conferences/{id}/listen',
    access: LISTENER_ACCESS,
    response: ListenSchema,
    handle: (context, { params }) => joinConference(context, params.id),
  },
  {
    operationId: 'leaveConference',
    summary: 'Stop listening. Idempotent',
    method: 'delete',
    path: '/conferences/{id}/listen',
    access: LISTENER_ACCESS,
    handle: (context, { params }) => disconnectListener(context, params.id, context.user.id),
  },
  {
    operationId: 'removeListener',
    summary: 'Remove a listener, who cannot rejoin this call. Caller only',
    method: 'delete',
    path: '/conferences/{id}/listeners/{userId}',
    access: CALLER_ACCESS,
    response: AttemptSchema,
    handle: (context, { params }) => removeListener(context, params.id, params.userId),
  },
  {
    operationId: 'acknowledgeDisclosure',
    summary: 'Log that the contact was told about `listenerIds`. Caller only. Idempotent',
    method: 'post',
    path: '/conferences/{id}/disclosure',
    access: CALLER_ACCESS,
    body: DisclosureInputSchema,
    response: AttemptSchema,
    handle: (context, { params, body }) => acknowledgeDisclosure(context, params.id, body),
  },
];

import { ROLES } from '../../constants.js';
import { cancelSession, createSession, duplicateSession, updateSession } from './planning.js';
import { getSession, listSessions } from './queries.js';
import {
  SessionDuplicateSchema,
  SessionInputSchema,
  SessionPageSchema,
  SessionPatchSchema,
  SessionQuerySchema,
  SessionSchema,
} from './schemas.js';
import { carrySessionForward, finishSession, startSession } from './service.js';

const SESSION_ACCESS = { resource: 'session', roles: ROLES };

export const sessionRoutes = [
  {
    operationId: 'listSessions',
    summary: 'List call-time sessions',
    method: 'get',
    path: '/campaigns/{id}/sessions',
    access: { resource: 'campaign', roles: ROLES },
    query: SessionQuerySchema,
    response: SessionPageSchema,
    handle: (context, { query }) => listSessions(context, query),
  },
  {
    operationId: 'createSession',
    summary: 'Create a call-time session and attach calls to it',
    method: 'post',
    path: '/campaigns/{id}/sessions',
    access: { resource: 'campaign', roles: ROLES },
    body: SessionInputSchema,
    status: 201,
    response: SessionSchema,
    handle: (context, { body }) => createSession(context, body),
  },
  {
    operationId: 'getSession',
    summary: 'Get a session with its totals',
    method: 'get',
    path: '/sessions/{id}',
    access: SESSION_ACCESS,
    response: SessionSchema,
    handle: (context, { params }) => getSession(context, params.id),
  },
  {
    operationId: 'updateSession',
    summary: 'Edit or reschedule an open session. Its reminders and calendar entry follow',
    method: 'patch',
    path: '/sessions/{id}',
    access: SESSION_ACCESS,
    body: SessionPatchSchema,
    response: SessionSchema,
    handle: (context, { params, body }) => updateSession(context, params.id, body),
  },
  {
    operationId: 'cancelSession',
    summary: 'Cancel an open session and return its open calls to the unassigned list',
    method: 'post',
    path: '/sessions/{id}/cancel',
    access: SESSION_ACCESS,
    response: SessionSchema,
    handle: (context, { params }) => cancelSession(context, params.id),
  },
  {
    operationId: 'duplicateSession',
    summary: 'Schedule a copy of a session. An omitted field keeps the value of the original',
    method: 'post',
    path: '/sessions/{id}/duplicate',
    access: SESSION_ACCESS,
    body: SessionDuplicateSchema,
    status: 201,
    response: SessionSchema,
    handle: (context, { params, body }) => duplicateSession(context, params.id, body),
  },
  {
    operationId: 'startSession',
    summary: "Make a session active and add the principal's due callbacks to it",
    method: 'post',
    path: '/sessions/{id}/start',
    access: SESSION_ACCESS,
    response: SessionSchema,
    handle: (context, { params }) => startSession(context, params.id),
  },
  {
    operationId: 'finishSession',
    summary: 'Mark a session as done',
    method: 'post',
    path: '/sessions/{id}/finish',
    access: SESSION_ACCESS,
    response: SessionSchema,
    handle: (context, { params }) => finishSession(context, params.id),
  },
  {
    operationId: 'carrySessionForward',
    summary: "Finish a session and move its remaining calls to the principal's next one, which is returned",
    method: 'post',
    path: '/sessions/{id}/carry-forward',
    access: SESSION_ACCESS,
    response: SessionSchema,
    handle: (context, { params }) => carrySessionForward(context, params.id),
  },
];

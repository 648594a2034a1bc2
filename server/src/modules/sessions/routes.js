import { ROLES } from '../../constants.js';
import { getSession, listSessions } from './queries.js';
import { SessionInputSchema, SessionPageSchema, SessionQuerySchema, SessionSchema } from './schemas.js';
import { carrySessionForward, createSession, finishSession, startSession } from './service.js';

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

import { ROLES } from '../../constants.js';
import { sendDigits, setCallerMuted } from './callerControls.js';
import { dialCall } from './dial.js';
import { discardAttempt, endAttempt } from './liveState.js';
import { findAttempt, listContactAttempts } from './queries.js';
import { saveResult } from './results.js';
import {
  AttemptPageSchema,
  AttemptQuerySchema,
  AttemptSchema,
  DialInputSchema,
  DialSchema,
  DigitsInputSchema,
  MuteInputSchema,
  ResultInputSchema,
  SavedResultSchema,
} from './schemas.js';

const ATTEMPT_ACCESS = { resource: 'attempt', roles: ROLES };

export const attemptRoutes = [
  {
    operationId: 'dialCall',
    summary:
      'Start an attempt. 409 codes: `do_not_call`, `outside_calling_hours`, `caller_id_unverified`, ' +
      '`telephony_unavailable`, `destination_not_allowed`, `phone_unverified`, `caller_busy`, `contact_busy`, ' +
      '`principal_busy`. 429 `rate_limited`',
    method: 'post',
    path: '/calls/{id}/dial',
    access: { resource: 'call', roles: ROLES },
    body: DialInputSchema,
    status: 201,
    response: DialSchema,
    handle: (context, { params, body }) => dialCall(context, params.id, body),
  },
  {
    operationId: 'getAttempt',
    summary: 'Get an attempt with its live state and result',
    method: 'get',
    path: '/attempts/{id}',
    access: ATTEMPT_ACCESS,
    response: AttemptSchema,
    handle: (context, { params }) => findAttempt(context.database, params.id),
  },
  {
    operationId: 'hangUpAttempt',
    summary: 'End a live attempt',
    method: 'post',
    path: '/attempts/{id}/hang-up',
    access: ATTEMPT_ACCESS,
    response: AttemptSchema,
    handle: (context, { params }) => endAttempt(context, params.id),
  },
  {
    operationId: 'sendDigits',
    summary:
      'Send keypad digits. Caller only. 409 codes: `call_ended`, `call_not_connected`, `telephony_unavailable`',
    method: 'post',
    path: '/attempts/{id}/digits',
    access: ATTEMPT_ACCESS,
    body: DigitsInputSchema,
    handle: (context, { params, body }) => sendDigits(context, params.id, body),
  },
  {
    operationId: 'setCallerMuted',
    summary:
      'Mute the caller at the media server. Caller only. 409 codes: `call_ended`, `telephony_unavailable`',
    method: 'put',
    path: '/attempts/{id}/mute',
    access: ATTEMPT_ACCESS,
    body: MuteInputSchema,
    response: AttemptSchema,
    handle: (context, { params, body }) => setCallerMuted(context, params.id, body),
  },
  {
    operationId: 'discardAttempt',
    summary: 'End an attempt without a result. No effect on a saved result',
    method: 'post',
    path: '/attempts/{id}/discard',
    access: ATTEMPT_ACCESS,
    handle: (context, { params }) => discardAttempt(context, params.id),
  },
  {
    operationId: 'saveResult',
    summary:
      'Save or correct a result. Idempotent; a different result at a stale revision is a 409 `result_conflict`',
    method: 'put',
    path: '/attempts/{id}/result',
    access: { resource: 'currentOrFormerCall', idField: 'callId', roles: ROLES },
    body: ResultInputSchema,
    response: SavedResultSchema,
    handle: (context, { params, body }) => saveResult(context, params.id, body),
  },
  {
    operationId: 'listContactAttempts',
    summary: "List a contact's results, latest first",
    method: 'get',
    path: '/contacts/{id}/attempts',
    access: { resource: 'contact', roles: ROLES },
    query: AttemptQuerySchema,
    response: AttemptPageSchema,
    handle: (context, { params, query }) => listContactAttempts(context, params.id, query),
  },
];

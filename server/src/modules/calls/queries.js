import { z } from '@hono/zod-openapi';
import { queryRow, queryRows } from '../../db/database.js';
import { IS_IN_INBOX, IS_UNASSIGNED } from '../../db/schema/calls.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { IdSchema } from '../../http/schemas.js';
import {
  addPhoneTimeZones,
  CONTACT_COLUMNS,
  IS_DO_NOT_CALL,
  LOCKED_CONTACT,
  selectLastResult,
} from '../contacts/queries.js';

const CursorSchema = z.tuple([z.int(), IdSchema]);
const FIRST_PAGE_KEY = [Number.MIN_SAFE_INTEGER, '00000000-0000-0000-0000-000000000000'];

/** For a `calls` row aliased `call`: the call can be offered as the next one. */
export const IS_CALLABLE = `(call.status = 'pending' and call.deleted_at is null and not exists(
  select from contacts contact where contact.id = call.contact_id and ${IS_DO_NOT_CALL}))`;

// $1 is `principalScopeId` and $2 is the campaign id.
const IS_CALL_VISIBLE = `campaign_id = $2 and deleted_at is null and ($1::uuid is null or principal_id = $1)`;

const CALL_COLUMNS = `
  call.id, call.campaign_id as "campaignId", call.session_id as "sessionId", call.principal_id as "principalId",
  call.contact_id as "contactId", call.position, call.ask_cents as "askCents", call.priority,
  call.prep_notes as "prepNotes", call.status, call.attempt_count as attempts, call.callback_at as "callbackAt",
  call.source, call.updated_at as "updatedAt",
  ${selectLastResult('attempt.call_id = call.id')} as "lastResult",
  (select to_json(contact_row) from (
    select ${CONTACT_COLUMNS} from contacts contact where contact.id = call.contact_id
  ) contact_row) as contact`;

const buildListQuery = (condition) => `
  select ${CALL_COLUMNS} from (
    select * from calls where ${IS_CALL_VISIBLE} and (position, id) > ($3, $4) and ${condition}
    order by position, id limit $5
  ) call
  order by call.position, call.id`;

const ALL_CALLS_QUERY = buildListQuery('true');
const SESSION_CALLS_QUERY = buildListQuery('session_id = $6');
const CONTACT_CALLS_QUERY = buildListQuery('contact_id = any($6)');
const UNASSIGNED_CALLS_QUERY = buildListQuery(IS_UNASSIGNED);
const INBOX_CALLS_QUERY = buildListQuery(IS_IN_INBOX);
const SINGLE_CALL_QUERY = `select ${CALL_COLUMNS} from calls call where ${IS_CALL_VISIBLE} and id = $3`;

function selectListQuery({ sessionId, contactIds }) {
  if (sessionId === 'none') return [UNASSIGNED_CALLS_QUERY];
  if (sessionId === 'inbox') return [INBOX_CALLS_QUERY];
  if (sessionId) return [SESSION_CALLS_QUERY, sessionId];
  if (contactIds) return [CONTACT_CALLS_QUERY, contactIds];
  return [ALL_CALLS_QUERY];
}

export async function listCalls({ database, campaign, principalScopeId }, { limit, cursor, ...filter }) {
  const [text, ...filterValues] = selectListQuery(filter);
  const sortKey = decodeCursor(cursor, CursorSchema) ?? FIRST_PAGE_KEY;
  const rows = await queryRows(database, text, [
    principalScopeId,
    campaign.id,
    ...sortKey,
    limit + 1,
    ...filterValues,
  ]);
  await addPhoneTimeZones(rows.map((call) => call.contact));
  return createPage(rows, limit, (call) => [call.position, call.id]);
}

/** Returns the call, or null if it is deleted or belongs to another principal. */
export async function findCall({ database, campaign, principalScopeId }, callId) {
  const call = await queryRow(database, SINGLE_CALL_QUERY, [principalScopeId, campaign.id, callId]);
  if (!call) return null;
  await addPhoneTimeZones([call.contact]);
  return call;
}

export async function getCall(context, callId) {
  const call = await findCall(context, callId);
  if (!call) throw createNotFoundError('call', callId);
  return call;
}

/** Returns the stored fields of a call, deleted or not, and its `contact`, which it locks like `lockContact`. */
export function lockCall(transaction, callId) {
  return queryRow(
    transaction,
    `select call.id, call.campaign_id as "campaignId", call.contact_id as "contactId",
       call.session_id as "sessionId", call.principal_id as "principalId",
       call.deleted_at is not null as "isDeleted", ${LOCKED_CONTACT} as contact
     from calls call join contacts contact on contact.id = call.contact_id
     where call.id = $1 for no key update of contact`,
    [callId],
  );
}

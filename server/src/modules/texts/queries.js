import { z } from '@hono/zod-openapi';
import { queryRow, queryRows } from '../../db/database.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import { formatAmount } from '../../utils/formatAmount.js';
import { getContactTimeZones } from '../contacts/phoneTimeZones.js';
import { IS_CONTACT_VISIBLE, matchUsableNumber, selectLastResult } from '../contacts/queries.js';
import { getUnavailableReason } from './availability.js';
import { OPT_OUT_FOOTER } from './composition.js';

const CursorSchema = z.tuple([z.int()]);
const FIRST_PAGE_KEY = [Number.MAX_SAFE_INTEGER];

// SQL fragments for a `threads` row aliased `thread`. $1 is `principalScopeId` and $2 is the user's id.

export const THREADS_WITH_CONTACTS =
  'threads thread left join contacts contact on contact.id = thread.contact_id';

/** The sources of the opt-outs of the thread's number, and of the other numbers of its contact. */
export const OPT_OUT_SOURCES_OF_THREAD = `array(
  select distinct opt_out.source::text from unnest(thread.e164 || contact.phone_numbers) number
  join opt_outs opt_out on opt_out.campaign_id = thread.campaign_id and opt_out.e164 = number)`;

/** The contact no longer has the thread's number, or it is flagged as wrong, and there is no reply to answer. */
export const IS_NUMBER_OBSOLETE = `(contact.id is not null and not ${matchUsableNumber('thread.e164')}
  and not exists(select from texts where thread_id = thread.id and direction = 'in'))`;

const UNREAD_COUNT = `(
  select count(*) from texts where thread_id = thread.id and direction = 'in' and sequence > coalesce(
    (select sequence from thread_reads where thread_id = thread.id and user_id = $2), 0))`;

const SUMMARY_COLUMNS = `
  thread.id, thread.e164, ${OPT_OUT_SOURCES_OF_THREAD} as "optOutSources", ${UNREAD_COUNT} as "unreadCount",
  case when contact.id is not null then json_build_object(
    'id', contact.id, 'firstName', contact.first_name, 'lastName', contact.last_name) end as contact`;

/** For a `texts` row aliased `message`. */
const TEXT_COLUMNS = `
  message.id, message.thread_id as "threadId", thread.contact_id as "contactId", message.sequence,
  message.direction, message.body, message.status, message.failure_reason as "failureReason",
  message.sender_id as "senderId", (select display_name from users where id = message.sender_id) as "senderName",
  message.is_automatic as "isAutomatic", message.provider_id as "providerId",
  message.created_at as "createdAt", message.sent_at as "sentAt"`;

const TEXTS_WITH_THREADS = 'texts message join threads thread on thread.id = message.thread_id';

const THREAD_QUERY = `
  select ${SUMMARY_COLUMNS}, contact.time_zone as "timeZone", call.id as "callId", call.ask_cents as "askCents",
    ${selectLastResult('attempt.contact_id = contact.id')} as "lastResult",
    (select amount_cents from pledges where contact_id = contact.id order by pledged_at desc limit 1) as "pledgeCents",
    (select display_name from users where id = call.principal_id) as "principalName",
    (select donation_url from campaigns where id = thread.campaign_id) as "donationUrl",
    exists(select from texts where thread_id = thread.id and direction = 'out' and not is_automatic
      and status in ('sent', 'delivered')) as "hasSentText"
  from ${THREADS_WITH_CONTACTS}
  left join lateral (
    select id, ask_cents, principal_id from calls
    where contact_id = contact.id and deleted_at is null and ($1::uuid is null or principal_id = $1)
    order by id is not distinct from thread.call_id desc, updated_at desc limit 1
  ) call on true
  where thread.id = $3`;

export async function getThread(executor, { principalScopeId, user, role }, threadId) {
  const row = await queryRow(executor, THREAD_QUERY, [principalScopeId, user.id, threadId]);
  if (!row) throw createNotFoundError('thread', threadId);
  const { timeZone, askCents, pledgeCents, principalName, donationUrl, hasSentText, ...thread } = row;
  return {
    ...thread,
    timeZones: await getContactTimeZones({ timeZone }, thread.e164),
    optOutFooter: hasSentText ? null : OPT_OUT_FOOTER,
    mergeValues: {
      first_name: thread.contact?.firstName ?? null,
      ask: askCents ? formatAmount(askCents) : null,
      pledge: pledgeCents ? formatAmount(pledgeCents) : null,
      principal_name: principalName ?? (role === 'staff' ? null : user.displayName),
      donate_link: donationUrl,
    },
  };
}

/** Returns the result of `getThread` with `isNumberObsolete`. */
export async function getSendingThread(executor, context, threadId) {
  const { isNumberObsolete } = await queryRow(
    executor,
    `select ${IS_NUMBER_OBSOLETE} as "isNumberObsolete" from ${THREADS_WITH_CONTACTS} where thread.id = $1`,
    [threadId],
  );
  return { ...(await getThread(executor, context, threadId)), isNumberObsolete };
}

/** Lists the threads that have a text, latest first. */
export async function listThreads({ database, campaign, principalScopeId, user }, { limit, cursor }) {
  const rows = await queryRows(
    database,
    `select ${SUMMARY_COLUMNS}, (select to_json(last_text) from (
       select ${TEXT_COLUMNS} from texts message where thread_id = thread.id and sequence = thread.last_sequence
     ) last_text) as "lastText"
     from ${THREADS_WITH_CONTACTS}
     where thread.campaign_id = $3 and thread.last_sequence < $4 and ${IS_CONTACT_VISIBLE}
     order by thread.last_sequence desc limit $5`,
    [
      principalScopeId,
      user.id,
      campaign.id,
      ...(decodeCursor(cursor, CursorSchema) ?? FIRST_PAGE_KEY),
      limit + 1,
    ],
  );
  return createPage(rows, limit, (thread) => [thread.lastText.sequence]);
}

/** Lists the texts of a thread, latest first. */
export async function listTexts({ database }, threadId, { limit, cursor }) {
  const rows = await queryRows(
    database,
    `select ${TEXT_COLUMNS} from ${TEXTS_WITH_THREADS}
     where thread.id = $1 and message.sequence < $2 order by message.sequence desc limit $3`,
    [threadId, ...(decodeCursor(cursor, CursorSchema) ?? FIRST_PAGE_KEY), limit + 1],
  );
  return createPage(rows, limit, (text) => [text.sequence]);
}

export function findText(executor, textId) {
  return queryRow(executor, `select ${TEXT_COLUMNS} from ${TEXTS_WITH_THREADS} where message.id = $1`, [
    textId,
  ]);
}

export async function getTextingStatus({ database, adapters, campaign, principalScopeId, user }) {
  const { unreadCount } = await queryRow(
    database,
    `select coalesce(sum(${UNREAD_COUNT}), 0)::int as "unreadCount" from ${THREADS_WITH_CONTACTS}
     where thread.campaign_id = $3 and thread.last_sequence is not null and ${IS_CONTACT_VISIBLE}`,
    [principalScopeId, user.id, campaign.id],
  );
  return { unavailableReason: getUnavailableReason(adapters, campaign), unreadCount };
}

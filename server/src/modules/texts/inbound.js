import { subHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { texts } from '../../db/schema/texts.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { isDestinationAllowed } from '../../utils/destinations.js';
import { addStop, liftStop } from '../contacts/optOuts.js';
import { publishListChange } from '../live/events.js';
import { pushToUser } from '../notifications/pushTokens.js';
import { createDoNotCallJobs } from '../sync/createJobs.js';
import { OPT_OUT_FOOTER } from './composition.js';
import { enqueueDelivery } from './delivery.js';
import { detectKeyword } from './keywords.js';
import { appendText, findOrCreateThread, lockNumber, publishThreadChange } from './threads.js';

/** Bounds a loop with another automatic responder. */
const HELP_REPLY_INTERVAL_HOURS = 1;
const PUSH_TIME_TO_LIVE_SEC = 24 * 60 * 60;

/** Returns the latest thread between the two numbers, even if its campaign has changed its caller ID since. */
function findLatestThread(executor, { from, to }) {
  return queryRow(
    executor,
    `select thread.campaign_id as "campaignId", thread.contact_id as "contactId"
     from threads thread join texts message on message.thread_id = thread.id
     where thread.e164 = $1 and message.campaign_e164 = $2 order by message.sequence desc limit 1`,
    [from, to],
  );
}

/** Locks the contacts that have `e164` and returns their ids, most recently changed first. */
async function lockContactsWithNumber(transaction, campaignId, e164) {
  const rows = await queryRows(
    transaction,
    `select id from contacts
     where array[campaign_id] @> array[$1::uuid] and to_tsvector('simple', search_text) @@ to_tsquery('simple', $3)
       and $2 = any(phone_numbers)
     order by updated_at desc for no key update`,
    [campaignId, e164, e164.slice(1)],
  );
  return rows.map(({ id }) => id);
}

async function queueHelpReply(transaction, { config }, campaign, inboundText) {
  const { threadId, campaignE164, createdAt, from } = inboundText;
  const isRecentReply = and(
    eq(texts.threadId, threadId),
    eq(texts.isAutomatic, true),
    gt(texts.createdAt, subHours(createdAt, HELP_REPLY_INTERVAL_HOURS)),
  );
  if (
    !isDestinationAllowed(from, config.callCountries) ||
    (await transaction.$count(texts, isRecentReply)) > 0
  )
    return;

  const phoneText = parsePhoneNumberWithError(campaign.callerIdE164).formatNational();
  const reply = await appendText(transaction, {
    threadId,
    campaignE164,
    createdAt,
    direction: 'out',
    body: `${campaign.name}: for help, call ${phoneText}. ${OPT_OUT_FOOTER}`,
    status: 'queued',
    queuedAt: createdAt,
    isAutomatic: true,
    isOutsideHoursConfirmed: true,
  });
  await enqueueDelivery(transaction, reply.id);
}

async function applyStop(transaction, context, number, contactIds) {
  await addStop(transaction, number, contactIds);
  await createDoNotCallJobs(transaction, context, contactIds);
}

/**
 * Applies a STOP to the campaign whose caller ID `to` is now, if that is not the campaign `campaignId` that last
 * texted from it: the sender may mean either. Returns the ids of the further campaigns that it changed.
 */
async function forwardStop(transaction, context, campaignId, { from, to }) {
  const campaign = await queryRow(
    transaction,
    'select id from campaigns where caller_id_e164 = $1 and caller_id_verified and id <> $2',
    [to, campaignId],
  );
  if (!campaign) return [];
  const contactIds = await lockContactsWithNumber(transaction, campaign.id, from);
  await applyStop(transaction, context, { campaignId: campaign.id, e164: from }, contactIds);
  return [campaign.id];
}

/** Returns `{ campaignIds, threadId, keyword }`, or null if `to` is no campaign's or the text is already stored. */
async function storeInboundText(transaction, context, { providerId, from, to, body }) {
  const latestThread = await findLatestThread(transaction, { from, to });
  const campaign = await queryRow(
    transaction,
    `select id, name, caller_id_e164 as "callerIdE164" from campaigns
     where id = $1 or ($1::uuid is null and caller_id_e164 = $2 and caller_id_verified)`,
    [latestThread?.campaignId, to],
  );
  if (!campaign) return null;
  const number = { campaignId: campaign.id, e164: from };
  const contactIds = await lockContactsWithNumber(transaction, campaign.id, from);
  await lockNumber(transaction, number);
  if ((await transaction.$count(texts, eq(texts.providerId, providerId))) > 0) return null;

  const contactId = latestThread?.contactId ?? contactIds[0] ?? null;
  const thread = await findOrCreateThread(transaction, { ...number, contactId });
  const now = context.adapters.clock.now();
  const text = await appendText(transaction, {
    threadId: thread.id,
    campaignE164: to,
    direction: 'in',
    body,
    status: 'delivered',
    providerId,
    createdAt: now,
    sentAt: now,
  });
  await enqueueJob(transaction, 'pushTextReply', { threadId: thread.id });

  const keyword = detectKeyword(body);
  const campaignIds = [campaign.id];
  if (keyword === 'stop') {
    await applyStop(transaction, context, number, contactId ? [contactId, ...contactIds] : []);
    campaignIds.push(...(await forwardStop(transaction, context, campaign.id, { from, to })));
  }
  if (keyword === 'start') await liftStop(transaction, number);
  if (keyword === 'help') await queueHelpReply(transaction, context, campaign, { ...text, from });
  return { campaignIds, threadId: thread.id, keyword };
}

/** Stores the text `{ providerId, from, to, body }` once, and applies STOP, START or HELP. The numbers are E.164. */
export async function receiveText(context, message) {
  const stored = await runTransaction(context.database, (transaction) =>
    storeInboundText(transaction, context, message),
  );
  if (!stored) return;
  // Other contacts can share the opted-out numbers, so the event names no contact.
  if (['stop', 'start'].includes(stored.keyword)) {
    for (const campaignId of stored.campaignIds) publishListChange(context, campaignId);
  }
  await publishThreadChange(context, stored.threadId);
}

/** Notifies the members who can see the thread. The push has no name or text: it shows on a lock screen. */
export async function pushTextReply(context, { threadId }) {
  const recipients = await queryRows(
    context.database,
    `select member.user_id as "userId", campaign.id as "campaignId", campaign.name
     from threads thread
     join campaigns campaign on campaign.id = thread.campaign_id
     join memberships member on member.campaign_id = campaign.id and member.status = 'active'
     left join notification_settings settings on settings.user_id = member.user_id
     where thread.id = $1 and coalesce(settings.is_text_reply_enabled, true) and (member.role <> 'principal'
       or exists(select from calls where contact_id = thread.contact_id and principal_id = member.user_id))`,
    [threadId],
  );
  await Promise.all(
    recipients.map(({ userId, campaignId, name }) =>
      pushToUser(context, userId, {
        id: threadId,
        title: name,
        body: 'You have a new text.',
        data: { campaignId, threadId },
        timeToLiveSec: PUSH_TIME_TO_LIVE_SEC,
      }),
    ),
  );
}

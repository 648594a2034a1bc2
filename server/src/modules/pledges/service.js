import { queryRow, queryRows } from '../../db/database.js';
import { createFieldError, createNotFoundError } from '../../http/errors.js';

/**
 * Returns the id of the pledge that a `pledged` result of `attempt` writes: `requestedId` to update a
 * pledge, otherwise the attempt's id. The result that created `requestedId` may be uploaded later.
 */
export async function resolvePledgeId(transaction, attempt, requestedId) {
  const pledgeId = requestedId ?? attempt.id;
  const foreignAttempt = await queryRow(
    transaction,
    'select id from attempts where (id = $1 or pledge_id = $1) and contact_id <> $2',
    [pledgeId, attempt.contactId],
  );
  // A concurrent request has used the attempt's id for another contact.
  if (foreignAttempt && !requestedId) throw createNotFoundError('attempt', attempt.id);
  if (foreignAttempt) {
    throw createFieldError('pledgeId', 'invalid', `pledge ${pledgeId} is not a pledge of this contact`);
  }
  return pledgeId;
}

/**
 * The earliest attempt dates the pledge; the latest one sets its amount and due date.
 * Its payments on calls are deleted, for `INSERT_PAYMENTS` to derive again.
 */
const UPSERT_PLEDGE = `
  with deleted as (delete from payments where pledge_id = $1 and attempt_id is not null)
  insert into pledges (id, campaign_id, contact_id, session_id, principal_id, pledged_at, amount_cents, due_date)
  select $1, earliest.campaign_id, earliest.contact_id, earliest.session_id, earliest.principal_id,
    earliest.started_at, latest.pledge_cents, latest.pledge_date
  from (select * from attempts where pledge_id = $1 order by started_at, id limit 1) earliest,
    (select * from attempts where pledge_id = $1 order by started_at desc, id desc limit 1) latest
  on conflict (id) do update set
    session_id = excluded.session_id, principal_id = excluded.principal_id, pledged_at = excluded.pledged_at,
    amount_cents = excluded.amount_cents, due_date = excluded.due_date
  returning exists(select from attempts where pledge_id = $1 and is_paid) as "hasPayments"`;

/** Each attempt on which the donor gave pays the part of its pledge amount that was unpaid until then. */
const INSERT_PAYMENTS = `
  insert into payments (campaign_id, contact_id, pledge_id, principal_id, attempt_id, amount_cents, paid_on)
  select campaign_id, contact_id, pledge_id, principal_id, id, balance_cents, (started_at at time zone $2)::date
  from (
    select *, pledge_cents - greatest(
      max(pledge_cents) over (order by started_at, id rows between unbounded preceding and 1 preceding),
      (select coalesce(sum(amount_cents), 0) from payments where pledge_id = $1)
    ) as balance_cents
    from attempts where pledge_id = $1 and is_paid
  ) paid_attempt
  where balance_cents > 0`;

/**
 * Derives the pledges `pledgeIds`, and their payments on calls, from the attempts that refer to them.
 * The result does not depend on the order in which results were uploaded or corrected.
 */
export async function refreshPledges(transaction, pledgeIds, timeZone) {
  for (const pledgeId of pledgeIds) {
    const pledge = await queryRow(transaction, UPSERT_PLEDGE, [pledgeId]);
    if (!pledge) await queryRows(transaction, 'delete from pledges where id = $1', [pledgeId]);
    else if (pledge.hasPayments) await queryRows(transaction, INSERT_PAYMENTS, [pledgeId, timeZone]);
  }
}

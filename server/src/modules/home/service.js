import { queryRow } from '../../db/database.js';
import { IS_IN_INBOX, IS_UNASSIGNED } from '../../db/schema/calls.js';
import { ATTEMPT_COLUMNS, CURRENT_LISTENERS } from '../attempts/queries.js';
import { IS_CALLABLE } from '../calls/queries.js';

// $1 is the campaign id and $2 the current time. `viewer` and `today` are defined in `HOME_QUERY`.

const selectTotals = (condition) => `
  (select coalesce(sum(amount_cents), 0) from pledges
   where campaign_id = $1 and pledged_at >= today.start_at and pledged_at < today.end_at and ${condition}
  ) as "pledgedTodayCents",
  (select coalesce(sum(amount_cents), 0) from payments
   where campaign_id = $1 and paid_on = today.date and ${condition}
  ) as "raisedTodayCents"`;

const OWN_OPEN_SESSIONS = `
  select id from sessions where campaign_id = $1 and principal_id = viewer.id and status in ('scheduled', 'active')`;

// A session left open on an earlier day is next only if no other session is open.
const PRINCIPAL_FIGURES = `
  select
    (${OWN_OPEN_SESSIONS}
     order by start_at < today.start_at, status = 'active' desc,
       case when status = 'active' or start_at < today.start_at then start_at end desc, start_at
     limit 1) as "nextSessionId",
    (select count(*) from calls call
     where session_id = any(array(${OWN_OPEN_SESSIONS} and (status = 'active' or start_at < today.end_at)))
       and ${IS_CALLABLE}
    ) + (
     select count(*) from calls call
     where campaign_id = $1 and principal_id = viewer.id and session_id is null
       and (callback_at is null or callback_at <= $2) and ${IS_CALLABLE}
    ) as "queueCount",
    ${selectTotals('principal_id = viewer.id')}
  where viewer.role = 'principal' or (viewer.role = 'owner' and (
    exists(select from sessions where campaign_id = $1 and principal_id = viewer.id)
    or not exists(select from memberships where campaign_id = $1 and role = 'principal' and status = 'active')))`;

const LIVE_CALLS = `
  select attempt.id as "attemptId", call.id as "callId", call.session_id as "sessionId",
    contact.first_name || ' ' || contact.last_name as "contactName", caller.display_name as "callerName",
    call.ask_cents as "askCents", attempt.connected_at as "connectedAt", attempt.caller_id as "callerId",
    attempt.principal_id as "principalId", attempt.contact_id as "contactId", attempt.state, attempt.channel,
    (select count(*) from ${CURRENT_LISTENERS}) as "listenerCount"
  from attempts attempt
  join calls call on call.id = attempt.call_id
  join contacts contact on contact.id = attempt.contact_id
  left join users caller on caller.id = attempt.caller_id
  where attempt.campaign_id = $1 and attempt.ended_at is null and not attempt.is_detached
  order by attempt.started_at`;

const STAFF_FIGURES = `
  select
    (select coalesce(json_agg(live_call), '[]') from (${LIVE_CALLS}) live_call) as "liveCalls",
    (select count(*) from calls where campaign_id = $1 and ${IS_UNASSIGNED}) as "unassignedCallCount",
    (select count(*) from sync_jobs where campaign_id = $1 and state = 'error') as "syncErrorCount",
    (select count(*) from sync_jobs where campaign_id = $1 and state = 'awaiting_export') as "awaitingExportCount",
    (select count(*) from calls where campaign_id = $1 and ${IS_IN_INBOX}) as "inboxCallCount",
    ${selectTotals('true')}
  where viewer.role <> 'principal'`;

const UNFINISHED_ATTEMPT = `
  select ${ATTEMPT_COLUMNS} from attempts attempt join calls call on call.id = attempt.call_id
  where attempt.campaign_id = $1 and attempt.caller_id = viewer.id and attempt.outcome is null and not attempt.is_discarded
    and not attempt.is_detached and attempt.connected_at is not null and call.status = 'in_progress' and call.deleted_at is null
  order by attempt.started_at desc limit 1`;

// `offset 0` hides the values from the planner. It then reuses one plan; planning takes longer than the query.
const HOME_QUERY = `
  select today.date,
    exists(select from calls where campaign_id = $1 and deleted_at is null
      and (viewer.role <> 'principal' or principal_id = viewer.id)) as "hasCalls",
    (select to_json(attempt) from (${UNFINISHED_ATTEMPT}) attempt) as "unfinishedAttempt",
    (select to_json(figures) from (${PRINCIPAL_FIGURES}) figures) as principal,
    (select to_json(figures) from (${STAFF_FIGURES}) figures) as staff
  from (select $4::uuid as id, $5::text as role offset 0) viewer, (
    select date, date::timestamp at time zone $3 as start_at, (date + 1)::timestamp at time zone $3 as end_at
    from (select ($2::timestamptz at time zone $3)::date as date) local_day
    offset 0
  ) today`;

export function getHome({ database, adapters, campaign, user, role }) {
  return queryRow(database, HOME_QUERY, [
    campaign.id,
    adapters.clock.now(),
    campaign.timeZone,
    user.id,
    role,
  ]);
}

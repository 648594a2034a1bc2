import { queryRow } from '../../db/database.js';
import { ATTEMPT_COLUMNS } from '../attempts/queries.js';
import { IS_CALLABLE } from '../calls/queries.js';

// $1 is the campaign id, $2 the user id, $3 the role, $4 the current time and $5 the campaign's time zone.

const selectTotals = (condition) => `
  (select coalesce(sum(amount_cents), 0) from pledges
   where campaign_id = $1 and pledged_at >= today.start_at and pledged_at < today.end_at and ${condition}
  ) as "pledgedTodayCents",
  (select coalesce(sum(amount_cents), 0) from payments
   where campaign_id = $1 and paid_on = today.date and ${condition}
  ) as "raisedTodayCents"`;

const OWN_OPEN_SESSIONS = `
  select id from sessions where campaign_id = $1 and principal_id = $2 and status in ('scheduled', 'active')`;

// A session left open on an earlier day is next only if no other session is open.
const PRINCIPAL_FIGURES = `
  select
    (${OWN_OPEN_SESSIONS}
     order by start_at < today.start_at, status = 'active' desc,
       case when status = 'active' or start_at < today.start_at then start_at end desc, start_at
     limit 1) as "nextSessionId",
    (select count(*) from calls call
     where session_id in (${OWN_OPEN_SESSIONS} and (status = 'active' or start_at < today.end_at)) and ${IS_CALLABLE}
    ) + (
     select count(*) from calls call
     where campaign_id = $1 and principal_id = $2 and session_id is null
       and (callback_at is null or callback_at <= $4) and ${IS_CALLABLE}
    ) as "queueCount",
    ${selectTotals('principal_id = $2')}
  where $3 = 'principal' or ($3 = 'owner' and (
    exists(select from sessions where campaign_id = $1 and principal_id = $2)
    or not exists(select from memberships where campaign_id = $1 and role = 'principal' and status = 'active')))`;

const LIVE_CALLS = `
  select attempt.id as "attemptId", call.id as "callId", call.session_id as "sessionId",
    contact.first_name || ' ' || contact.last_name as "contactName", caller.display_name as "callerName",
    call.ask_cents as "askCents", attempt.connected_at as "connectedAt"
  from attempts attempt
  join calls call on call.id = attempt.call_id
  join contacts contact on contact.id = attempt.contact_id
  left join users caller on caller.id = attempt.caller_id
  where attempt.campaign_id = $1 and attempt.ended_at is null
  order by attempt.started_at`;

const STAFF_FIGURES = `
  select
    (select coalesce(json_agg(live_call), '[]') from (${LIVE_CALLS}) live_call) as "liveCalls",
    (select count(*) from calls
     where campaign_id = $1 and session_id is null and deleted_at is null
       and status in ('pending', 'in_progress', 'skipped')) as "unassignedCallCount",
    ${selectTotals('true')}
  where $3 <> 'principal'`;

const UNFINISHED_ATTEMPT = `
  select ${ATTEMPT_COLUMNS} from attempts attempt join calls call on call.id = attempt.call_id
  where attempt.campaign_id = $1 and attempt.caller_id = $2 and attempt.outcome is null and not attempt.is_discarded
    and attempt.connected_at is not null and call.status = 'in_progress' and call.deleted_at is null
  order by attempt.started_at desc limit 1`;

const HOME_QUERY = `
  select today.date,
    exists(select from calls where campaign_id = $1 and deleted_at is null
      and ($3::text <> 'principal' or principal_id = $2)) as "hasCalls",
    (select to_json(attempt) from (${UNFINISHED_ATTEMPT}) attempt) as "unfinishedAttempt",
    (select to_json(figures) from (${PRINCIPAL_FIGURES}) figures) as principal,
    (select to_json(figures) from (${STAFF_FIGURES}) figures) as staff
  from (
    select date, date::timestamp at time zone $5 as start_at, (date + 1)::timestamp at time zone $5 as end_at
    from (select ($4::timestamptz at time zone $5)::date as date) local_day
  ) today`;

export function getHome({ database, adapters, campaign, user, role }) {
  return queryRow(database, HOME_QUERY, [
    campaign.id,
    user.id,
    role,
    adapters.clock.now(),
    campaign.timeZone,
  ]);
}

import { queryRow } from '../../db/database.js';
import { IS_CALLABLE } from '../calls/queries.js';

/** Returns a session with its campaign's name and time zone, or undefined if it was deleted. */
export function findSessionWithCampaign(executor, sessionId) {
  return queryRow(
    executor,
    `select session.id, session.campaign_id as "campaignId", session.principal_id as "principalId",
       session.title, session.status, session.start_at as "startAt", session.duration_min as "durationMin",
       session.reminder_offsets_min as "reminderOffsetsMin", session.calendar_revision as "calendarRevision",
       campaign.name as "campaignName", campaign.time_zone as "timeZone",
       (select count(*) from calls call where session_id = session.id and ${IS_CALLABLE}) as "pendingCount"
     from sessions session join campaigns campaign on campaign.id = session.campaign_id
     where session.id = $1`,
    [sessionId],
  );
}

/** Returns `{ id, email, displayName }`, or undefined if `userId` is not an active member of the campaign. */
export function findActiveMember(executor, campaignId, userId) {
  return queryRow(
    executor,
    `select users.id, email, display_name as "displayName"
     from memberships join users on users.id = memberships.user_id
     where campaign_id = $1 and user_id = $2 and status = 'active'`,
    [campaignId, userId],
  );
}

/**
 * Returns a reminder that is unsent, or undefined. After an outage several reminders of a session are due at
 * `now`; only the one that is closest to the start is returned.
 */
export function findUnsentReminder(executor, reminderId, now) {
  return queryRow(
    executor,
    `select session_id as "sessionId", start_at as "startAt" from reminders reminder
     where id = $1 and sent_at is null and not exists(
       select from reminders later
       where later.session_id = reminder.session_id and later.offset_min < reminder.offset_min
         and later.start_at - make_interval(mins => later.offset_min) <= $2)`,
    [reminderId, now],
  );
}

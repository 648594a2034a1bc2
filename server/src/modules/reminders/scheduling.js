import { subMinutes } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import { reminders } from '../../db/schema/notifications.js';
import { sessions } from '../../db/schema/sessions.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { removeJob } from '../../jobs/removeJob.js';

/** graphile-worker waits e^n seconds after attempt n, so these attempts span about 1.5 hours. */
const MAX_REMINDER_ATTEMPT_COUNT = 9;

const getJobKey = (reminderId) => `reminder:${reminderId}`;

/**
 * Makes the reminders and jobs of `session` match its row, which `transaction` has locked.
 * A reminder whose start and offset are unchanged keeps its id. None is added for an offset that has passed.
 */
export async function syncReminders(transaction, session, now) {
  const offsetsMin = session.status === 'scheduled' ? session.reminderOffsetsMin : [];
  const storedReminders = await transaction
    .select()
    .from(reminders)
    .where(eq(reminders.sessionId, session.id));
  for (const { id, startAt, offsetMin } of storedReminders) {
    if (startAt.getTime() === session.startAt.getTime() && offsetsMin.includes(offsetMin)) continue;
    await transaction.delete(reminders).where(eq(reminders.id, id));
    await removeJob(transaction, getJobKey(id));
  }

  for (const offsetMin of offsetsMin) {
    const delayMs = subMinutes(session.startAt, offsetMin) - now;
    if (delayMs <= 0) continue;
    const [reminder] = await transaction
      .insert(reminders)
      .values({ sessionId: session.id, startAt: session.startAt, offsetMin })
      .onConflictDoNothing()
      .returning();
    if (!reminder) continue;
    const options = { delayMs, jobKey: getJobKey(reminder.id), maxAttempts: MAX_REMINDER_ATTEMPT_COUNT };
    await enqueueJob(transaction, 'sendReminder', { reminderId: reminder.id }, options);
  }
}

/** Emails a new revision of the calendar entry to the principal, and its cancellation to `formerPrincipalId`. */
export async function queueCalendarEntry(transaction, session, formerPrincipalId) {
  await transaction
    .update(sessions)
    .set({ calendarRevision: sql`${sessions.calendarRevision} + 1` })
    .where(eq(sessions.id, session.id));
  for (const userId of new Set([session.principalId, formerPrincipalId])) {
    if (!userId) continue;
    const jobKey = `calendar:${session.id}:${userId}`;
    await enqueueJob(transaction, 'sendCalendarEntry', { sessionId: session.id, userId }, { jobKey });
  }
}

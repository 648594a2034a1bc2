import { eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import { reminders } from '../../db/schema/notifications.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { pushToUser } from '../notifications/pushTokens.js';
import { getNotificationSettings } from '../notifications/settings.js';
import {
  createCalendarEntryEmail,
  createCancellationEmail,
  createReminderEmail,
  createReminderNotification,
} from './messages.js';
import { findActiveMember, findSessionWithCampaign, findUnsentReminder } from './queries.js';

const RECOVERY_DELAY_MS = 2 * 60_000;

// Both tasks decide from the current rows, because any of them can change after the job was enqueued.

function isReminderCurrent(reminder, session, now) {
  if (session?.status !== 'scheduled') return false;
  return session.startAt.getTime() === reminder.startAt.getTime() && session.startAt > now;
}

/** Sends a reminder over the socket and as a push or, failing that, an email. A retry repeats the same id. */
export async function sendReminder(context, { reminderId }) {
  const { database, adapters, liveEvents } = context;
  const now = adapters.clock.now();
  const reminder = await findUnsentReminder(database, reminderId, now);
  if (!reminder) return;
  const session = await findSessionWithCampaign(database, reminder.sessionId);
  if (!isReminderCurrent(reminder, session, now)) return;
  const principal = await findActiveMember(database, session.campaignId, session.principalId);
  if (!principal) return;
  const settings = await getNotificationSettings(database, principal.id);
  if (!settings.isReminderEnabled) return;

  // If this process is killed, its job stays locked for hours. The second job does nothing once `sentAt` is set.
  const recoveryOptions = {
    delayMs: RECOVERY_DELAY_MS,
    jobKey: `reminder-recovery:${reminderId}`,
    maxAttempts: 1,
  };
  await enqueueJob(database, 'sendReminder', { reminderId }, recoveryOptions);

  const notification = createReminderNotification(reminderId, session, now);
  liveEvents.publish({ type: 'reminder.due', recipientId: principal.id, notification });
  const timeToLiveSec = Math.ceil((session.startAt - now) / 1000);
  const isPushed = await pushToUser(context, principal.id, { ...notification, timeToLiveSec });
  if (!isPushed && settings.isReminderEmailEnabled) {
    await adapters.mailer.send({ to: principal.email, ...createReminderEmail(reminderId, session, now) });
  }
  await database.update(reminders).set({ sentAt: now }).where(eq(reminders.id, reminderId));
}

/** Emails `userId` the session's calendar entry, or its cancellation if the session is no longer theirs. */
export async function sendCalendarEntry({ config, database, adapters }, { sessionId, userId }) {
  const session = await findSessionWithCampaign(database, sessionId);
  if (!session) return;
  // A removed member still gets the cancellation, or the entry's alarms would stay in their calendar.
  const [recipient] = await database.select().from(users).where(eq(users.id, userId));
  if (!recipient) return;
  const { isCalendarEmailEnabled } = await getNotificationSettings(database, userId);
  if (!isCalendarEmailEnabled) return;

  const isCancelled = session.status === 'cancelled' || session.principalId !== userId;
  const createEmail = isCancelled ? createCancellationEmail : createCalendarEntryEmail;
  const options = { recipient, organizer: config.mailFrom, now: adapters.clock.now() };
  await adapters.mailer.send({ to: recipient.email, ...createEmail(session, options) });
}

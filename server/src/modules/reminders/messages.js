import { tz } from '@date-fns/tz';
import { addMinutes, format, formatDuration } from 'date-fns';
import createCalendar from 'ical-generator';
import { joinParagraphs } from '../../utils/emailText.js';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;

// `session` is the result of `findSessionWithCampaign` throughout this file.

const getSessionUrl = (session) => `pledgeline://campaigns/${session.campaignId}/sessions/${session.id}`;
const formatStart = (session, pattern) => format(session.startAt, pattern, { in: tz(session.timeZone) });

function formatMinutes(minuteCount) {
  return formatDuration({
    days: Math.floor(minuteCount / MINUTES_PER_DAY),
    hours: Math.floor((minuteCount % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: minuteCount % MINUTES_PER_HOUR,
  });
}

/** Returns, for example, "Wednesday, June 11 at 2:00 PM CDT". */
function formatFullStart({ startAt, timeZone }) {
  const zoneName = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'short' })
    .formatToParts(startAt)
    .find((part) => part.type === 'timeZoneName').value;
  return `${formatStart({ startAt, timeZone }, "EEEE, MMMM d 'at' h:mm a")} ${zoneName}`;
}

function describeStartDelay(session, now) {
  const minuteCount = Math.max(1, Math.round((session.startAt - now) / 60_000));
  return `Call time starts in ${formatMinutes(minuteCount)}`;
}

/** Returns the notification for the socket and the push gateway. It names no donor: it shows on a lock screen. */
export function createReminderNotification(reminderId, session, now) {
  const callSummary =
    session.pendingCount === 1 ? '1 call is ready' : `${session.pendingCount} calls are ready`;
  return {
    id: reminderId,
    title: session.title,
    body: `${describeStartDelay(session, now)}. ${session.pendingCount > 0 ? callSummary : 'The list is still empty'}.`,
    data: { reminderId, campaignId: session.campaignId, sessionId: session.id },
  };
}

export function createReminderEmail(reminderId, session, now) {
  return {
    // Mail clients drop a resent message that has the same Message-ID.
    messageId: `<${reminderId}@reminders.pledgeline.app>`,
    subject: `${describeStartDelay(session, now)}: ${session.title}`,
    text: joinParagraphs(
      `${session.title}, for ${session.campaignName}, starts ${formatFullStart(session)}.`,
      `Open it on your phone: ${getSessionUrl(session)}`,
      "You got this email because the reminder couldn't be pushed to your phone. You can change that in Pledgeline, under Settings and then Notifications.",
    ),
  };
}

function createCalendarEvent(session, { method, recipient, organizer, now }) {
  const isCancellation = method === 'CANCEL';
  const calendar = createCalendar({ method, prodId: { company: 'Pledgeline', product: 'Call time' } });
  calendar.createEvent({
    id: session.id,
    sequence: session.calendarRevision,
    stamp: now,
    status: isCancellation ? 'CANCELLED' : 'CONFIRMED',
    start: session.startAt,
    end: addMinutes(session.startAt, session.durationMin),
    summary: `Call time: ${session.title}`,
    description: `${session.campaignName}\n${getSessionUrl(session)}`,
    url: getSessionUrl(session),
    organizer,
    attendees: [{ name: recipient.displayName, email: recipient.email, status: 'ACCEPTED', rsvp: false }],
    alarms: isCancellation
      ? []
      : session.reminderOffsetsMin.map((offsetMin) => ({ type: 'display', trigger: offsetMin * 60 })),
  });
  return { method, filename: 'call-time.ics', content: calendar.toString() };
}

/** `options` is `{ recipient, organizer, now }` here and in `createCancellationEmail`. */
export function createCalendarEntryEmail(session, options) {
  const action = session.calendarRevision > 1 ? 'Updated' : 'Scheduled';
  return {
    subject: `${action}: ${session.title}, ${formatStart(session, 'EEE, MMM d, h:mm a')}`,
    text: joinParagraphs(
      `You have call time for ${session.campaignName}.`,
      `${session.title}\n${formatFullStart(session)}, for ${formatMinutes(session.durationMin)}`,
      `The calendar entry is attached. Open the session on your phone: ${getSessionUrl(session)}`,
    ),
    icalEvent: createCalendarEvent(session, { ...options, method: 'REQUEST' }),
  };
}

export function createCancellationEmail(session, options) {
  const reason = session.status === 'cancelled' ? 'was cancelled' : 'was handed to someone else';
  return {
    subject: `Cancelled: ${session.title}`,
    text: joinParagraphs(
      `${session.title}, for ${session.campaignName}, ${reason}. It's no longer on your schedule.`,
      'The attached entry removes it from your calendar.',
    ),
    icalEvent: createCalendarEvent(session, { ...options, method: 'CANCEL' }),
  };
}

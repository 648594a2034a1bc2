import { discardUnfinishedAttempt, expireAttempt, expirePlacement } from './attempts/recovery.js';
import { deleteExpiredEmailCode, sendEmailCode } from './auth/tasks.js';
import { queueDueCallbacks } from './calls/callbacks.js';
import { closeIdleLine } from './lines/line.js';
import { publishSavedNotes } from './notes/service.js';
import { sendInvitation } from './team/tasks.js';
import { deliverText, expireTextSubmission } from './texts/delivery.js';
import { pushTextReply } from './texts/inbound.js';
import { sendCalendarEntry, sendReminder } from './reminders/tasks.js';
import { createNotesJobs } from './sync/createJobs.js';
import { runSyncQueue } from './sync/tasks.js';
import { saveDetachedResult } from './voicemails/detach.js';

/** The job queue's tasks by name. The names are stored with pending jobs, so a rename needs a migration. */
export const tasks = {
  closeIdleLine,
  discardUnfinishedAttempt,
  expirePlacement,
  publishSavedNotes,
  deleteExpiredEmailCode,
  sendEmailCode,
  sendInvitation,
  expireAttempt,
  queueDueCallbacks,
  saveDetachedResult,
  sendReminder,
  sendCalendarEntry,
  createNotesJobs,
  runSyncQueue,
  deliverText,
  expireTextSubmission,
  pushTextReply,
};

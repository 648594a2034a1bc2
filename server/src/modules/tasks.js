import { expireAttempt } from './attempts/liveState.js';
import { deleteExpiredEmailCode, sendEmailCode } from './auth/tasks.js';
import { queueDueCallbacks } from './calls/callbacks.js';

/** The job queue's tasks by name. The names are stored with pending jobs, so a rename needs a migration. */
export const tasks = { deleteExpiredEmailCode, sendEmailCode, expireAttempt, queueDueCallbacks };

export const INTEGRATION_STATUSES = ['ok', 'invalid'];
export const SYNC_JOB_KINDS = ['result', 'correction', 'notes', 'do_not_call'];
export const SYNC_JOB_STATES = ['queued', 'sending', 'done', 'error', 'awaiting_export', 'dismissed'];
export const SYNC_ERROR_CODES = [
  'key_rejected',
  'not_permitted',
  'rejected',
  'result_code_missing',
  'timeout',
  'unreachable',
  'unavailable',
  'rate_limited',
  'person_pending',
  'internal_error',
];

/** The delay before each retry. A failure of the last retry moves the job to `error`. */
export const RETRY_DELAYS_MIN = [1, 5, 30, 120];
/** Runs after other due jobs, so that a backlog for a slow CRM does not come before codes and reminders. */
export const SYNC_TASK_PRIORITY = 10;
export const MAX_EXPORT_ROW_COUNT = 2000;

/** The outcomes as they are written to a CRM. */
export const OUTCOME_LABELS = {
  pledged: 'Pledged',
  declined: 'Declined',
  callback: 'Call back',
  no_answer: 'No answer',
  voicemail: 'Left voicemail',
  wrong_number: 'Wrong number',
  refused: 'Refused',
};

import { pluralize } from './numbers';

export const ROLE_LABELS = { owner: 'Owner', principal: 'Principal', staff: 'Staff' };

export const PRIORITY_LABELS = { high: 'High', normal: 'Normal', low: 'Low' };

// Each of the following values can be spread into a `Badge` or an `IconBox`.

export const CALL_STATUS_DISPLAY = {
  pending: { label: 'To call', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'success' },
  completed: { label: 'Done', tone: 'success', icon: 'checkmark' },
  voicemail_left: { label: 'Voicemail', tone: 'warning' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  failed: { label: 'Not reached', tone: 'danger' },
};

export const SESSION_STATUS_DISPLAY = {
  scheduled: { label: 'Scheduled', tone: 'accent' },
  active: { label: 'Active', tone: 'success' },
  done: { label: 'Done', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const OUTCOME_DISPLAY = {
  pledged: { label: 'Pledged', tone: 'success', icon: 'ribbon' },
  callback: { label: 'Call back', tone: 'accent', icon: 'time-outline' },
  no_answer: { label: 'No answer', tone: 'neutral', icon: 'call-outline' },
  voicemail: { label: 'Voicemail', tone: 'warning', icon: 'recording-outline' },
  declined: { label: 'Declined', tone: 'neutral', icon: 'thumbs-down-outline' },
  refused: { label: 'Refused', tone: 'danger', icon: 'hand-left-outline' },
  wrong_number: { label: 'Wrong number', tone: 'danger', icon: 'alert-circle-outline' },
};

/** Counts the results among `writes` ("2 results"), or, if there is none, the writes ("1 change"). */
export function describeWriteCount(writes) {
  const resultCount = writes.filter((write) => write.type === 'saveResult').length;
  return resultCount > 0 ? pluralize(resultCount, 'result') : pluralize(writes.length, 'change');
}

import { formatDayAndTime, formatZonedTime } from './dates';
import { describeOutcome } from './labels';

const EXPORT_NOTICE = 'Notes and pledges can’t be sent directly, so you get a file to load into it.';

export const CRM_DISPLAY = {
  ngp8: {
    name: 'NGP 8',
    icon: 'server',
    hint: 'Results, notes and pledges',
    summary: 'Each saved call goes to the donor’s record by itself: the result, your notes and any pledge.',
    keySteps: [
      'NGP 8 has a solid blue bar across the top. If yours is light gray, connect NGP 7 instead.',
      'Ask NGP VAN, or your NGP administrator, for an API key that can find and update people, add notes and record contact results.',
      'The key comes with an application name. Enter both here.',
    ],
  },
  ngp7: {
    name: 'NGP 7',
    icon: 'albums',
    hint: 'Contacts, plus an export file',
    summary: `The people you call are added to NGP 7. ${EXPORT_NOTICE}`,
    keySteps: [
      'NGP 7 is light gray, and its address starts with www2. If yours has a blue bar, connect NGP 8 instead.',
      'Ask NGP VAN for your account’s API key, and paste it here.',
    ],
  },
  campaigndeputy: {
    name: 'Campaign Deputy',
    icon: 'star',
    hint: 'People and lists, plus an export file',
    summary: `The people you call are added to lists such as “Pledgeline: Pledged”. ${EXPORT_NOTICE}`,
    keySteps: [
      'In Campaign Deputy, open Settings, then Integrations, then Campaign Deputy API. An administrator may have to turn it on.',
      'Create a key with people-read, people-write, list-read and list-write, and paste it here.',
    ],
  },
};

export const JOB_STATE_DISPLAY = {
  queued: { label: 'Waiting', tone: 'neutral' },
  sending: { label: 'Sending', tone: 'accent' },
  awaiting_export: { label: 'To export', tone: 'warning' },
  done: { label: 'Synced', tone: 'success', icon: 'checkmark' },
  error: { label: 'Not sent', tone: 'danger' },
};

/** Returns what the job carries, such as "Pledged $2,500". */
export function describeJobContent(job) {
  if (job.kind === 'do_not_call') return 'Do not call';
  if (job.kind === 'notes') return 'Updated notes';
  return job.kind === 'correction' ? `Corrected: ${describeOutcome(job)}` : describeOutcome(job);
}

/** Returns the reason for the job's last failure. */
export function describeJobError({ target, lastError, errorDetail }) {
  const { name } = CRM_DISPLAY[target];
  switch (lastError) {
    case 'key_rejected':
      return `${name} no longer accepts the key. This is sent as soon as you enter a new one.`;
    case 'not_permitted':
      return `The key isn't allowed to do this. Ask ${name} to give it more access, then retry.`;
    case 'rejected':
      return errorDetail
        ? `${name} refused this: “${errorDetail}”`
        : `${name} refused this without saying why.`;
    case 'result_code_missing':
      return `Your ${name} account has no “${errorDetail}” option for calls. Have it added, then retry.`;
    case 'timeout':
      return `${name} didn't answer in time.`;
    case 'unreachable':
    case 'unavailable':
      return `${name} wasn't available.`;
    case 'rate_limited':
      return `${name} asked us to slow down.`;
    case 'person_pending':
      return `${name} is still adding this person.`;
    default:
      return 'Something went wrong on our side.';
  }
}

/** Returns why an unfinished job has not been sent and what happens next, or null if it is simply in line. */
export function describeJobDelay(job, timeZone) {
  if (job.state === 'error') {
    return job.tries > 0
      ? `${describeJobError(job)} We tried ${job.tries + 1} times.`
      : describeJobError(job);
  }
  if (job.isBlocked) return 'Goes out after an earlier update for this person.';
  if (job.state !== 'queued' || !job.lastError) return null;
  return `${describeJobError(job)} Next try at ${formatZonedTime(job.nextRunAt, timeZone)}.`;
}

export function describeIntegration({ status, accountName, lastSyncedAt }, timeZone) {
  if (status === 'invalid') return 'The key no longer works';
  const syncText = lastSyncedAt
    ? `Last sync: ${formatDayAndTime(lastSyncedAt, timeZone)}`
    : 'Nothing synced yet';
  return accountName ? `${accountName}\n${syncText}` : syncText;
}

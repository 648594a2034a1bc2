import { formatMoney } from './money';
import { pluralize } from './numbers';

export const ROLE_LABELS = { owner: 'Owner', principal: 'Principal', staff: 'Staff' };

export const CALL_PRIORITY_LABELS = { high: 'High', normal: 'Normal', low: 'Low' };

export const PRIORITY_OPTIONS = Object.entries(CALL_PRIORITY_LABELS).map(([value, label]) => ({
  value,
  label,
}));

// Each of the following values can be spread into a `Badge` or an `IconBox`.

/** Keyed by the value of `getListStatus`, in the order of the status filter. */
export const CALL_STATUS_DISPLAY = {
  pending: { label: 'To call', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'success' },
  completed: { label: 'Done', tone: 'success', icon: 'checkmark' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  voicemail_left: { label: 'Voicemail', tone: 'warning' },
  failed: { label: 'Not reached', tone: 'danger' },
  do_not_call: { label: 'Do not call', tone: 'danger' },
};

export const SESSION_STATUS_DISPLAY = {
  scheduled: { label: 'Scheduled', tone: 'accent' },
  active: { label: 'Active', tone: 'success' },
  done: { label: 'Done', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const CHANNEL_DISPLAY = {
  app: {
    label: 'In the app',
    icon: 'wifi',
    description: "Over Wi-Fi or data. Donors see the campaign's number.",
  },
  phone: {
    label: 'Ring my phone',
    icon: 'car',
    description: "For the car or weak data. Donors see the campaign's number.",
  },
  device: {
    label: "My phone's dialer",
    icon: 'phone-portrait',
    description: "Your own number will show, and staff can't listen in.",
  },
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

/** Returns "Pledged $2,500", "Gave $2,500" or the label of the outcome. */
export function describeOutcome({ outcome, pledgeCents, isPaid }) {
  if (outcome !== 'pledged') return OUTCOME_DISPLAY[outcome].label;
  return `${isPaid ? 'Gave' : 'Pledged'} ${formatMoney(pledgeCents)}`;
}

/** Counts the results among `writes` ("2 results"), or, if there is none, the writes ("1 change"). */
export function describeWriteCount(writes) {
  const resultCount = writes.filter((write) => write.type === 'saveResult').length;
  return resultCount > 0 ? pluralize(resultCount, 'result') : pluralize(writes.length, 'change');
}

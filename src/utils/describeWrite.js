import { getZoneName } from './dates';
import { describeError, describeFieldError } from './errorMessages';
import { describeOutcome, OUTCOME_DISPLAY, CALL_PRIORITY_LABELS } from './labels';
import { formatMoney } from './money';
import { formatPhone } from './phones';

const FIELD_LABELS = {
  askCents: 'Ask',
  callbackAt: 'Callback',
  city: 'City',
  email: 'Email',
  employer: 'Employer',
  firstName: 'First name',
  historyText: 'Giving history',
  lastName: 'Last name',
  notes: 'Notes',
  occupation: 'Occupation',
  phones: 'Phone numbers',
  pledgeCents: 'Pledge amount',
  pledgeDate: 'Pledge date',
  prepNotes: 'Prep notes',
  priority: 'Priority',
  state: 'State',
  timeZone: 'Time zone',
};

/** Any other field of a patch is text. */
const VALUE_FORMATTERS = {
  askCents: formatMoney,
  phones: (phones) => phones.map((phone) => formatPhone(phone)).join(', '),
  priority: (priority) => CALL_PRIORITY_LABELS[priority],
  timeZone: getZoneName,
};

const FIXED_DESCRIPTIONS = {
  discardAttempt: { icon: 'close', summary: 'Call closed without a result' },
  createCall: { icon: 'call', summary: 'New call' },
  moveCall: { icon: 'swap-vertical', summary: 'Moved in the list' },
  deleteCall: { icon: 'trash', summary: 'Call deleted' },
  restoreCall: { icon: 'arrow-undo', summary: 'Call put back' },
  markDoNotCall: { icon: 'ban', summary: 'Marked do not call' },
  startSession: { icon: 'play', summary: 'Session started' },
  finishSession: { icon: 'flag', summary: 'Session finished' },
};

const getFieldLabel = (fieldName) => FIELD_LABELS[fieldName.split('.')[0]] ?? 'Details';

function formatFieldValue([fieldName, value]) {
  if (!value) return 'Removed';
  return VALUE_FORMATTERS[fieldName]?.(value) ?? value;
}

function describePatch(patch) {
  if (patch.status)
    return { icon: 'play-skip-forward', summary: patch.status === 'skipped' ? 'Skipped' : 'Skip undone' };
  const summary = `${Object.keys(patch).map(getFieldLabel).join(', ')} changed`;
  return { icon: 'create', summary, text: Object.entries(patch).map(formatFieldValue).join('\n') };
}

/** Returns `{ icon, summary, text? }` for a queued write. `text` is what the user entered. */
export function describeWrite({ type, payload: { message, result, patch, text } }) {
  if (type === 'saveNotes') return { icon: 'create', summary: 'Call notes', text };
  if (type === 'sendText') return { icon: 'chatbubble', summary: 'Follow-up text', text: message.body };
  if (result)
    return {
      icon: OUTCOME_DISPLAY[result.outcome].icon,
      summary: describeOutcome(result),
      text: result.notes,
    };
  return patch ? describePatch(patch) : FIXED_DESCRIPTIONS[type];
}

/** Returns the reason, in the user's words, for which the server refused a write. */
export function describeRefusal(refusal) {
  if (refusal.code === 'result_conflict') {
    return `A different result was already saved for this call: ${describeOutcome(refusal.details.attempt)}.`;
  }
  const fieldMessages = Object.entries(refusal.fields ?? {}).map(
    ([fieldName, fieldCode]) => `${getFieldLabel(fieldName)}: ${describeFieldError(fieldName, fieldCode)}`,
  );
  return fieldMessages.join(' ') || describeError(refusal);
}

import { LIMITS } from '../../constants.js';

const MAX_QUOTED_LENGTH = 40;
const MAX_AMOUNT_TEXT = `$${(LIMITS.maxAmountCents / 100).toLocaleString('en-US')}`;

const FIELD_LABELS = {
  firstName: 'first name',
  lastName: 'last name',
  phone: 'phone number',
  employer: 'employer',
  occupation: 'occupation',
  city: 'city',
  state: 'state',
  historyText: 'giving history',
  prepNotes: 'prep notes',
};

/** The user's text for each issue code. `value` is the quoted cell and `label` names the field. */
const REASONS = {
  missing_value: ({ label }) => `No ${label}.`,
  name_too_long: ({ label }) => `The ${label} is longer than ${LIMITS.maxNameLength} characters.`,
  extra_cells: () =>
    'This row has more cells than the header. Put quotes around any value with a comma in it.',
  phone_no_area_code: ({ value }) => `The phone number ${value} has no area code.`,
  phone_rounded: ({ value }) =>
    `The spreadsheet rounded the phone number to ${value}. Format the column as text and export it again.`,
  phone_invalid: ({ value }) => `${value} isn't a phone number we can call.`,
  too_many_phones: () => `A contact can have ${LIMITS.maxPhoneCount} phone numbers. The rest were left out.`,
  ask_unreadable: ({ value }) => `The ask ${value} isn't a dollar amount, so it was left out.`,
  ask_ambiguous: ({ value }) =>
    `The ask ${value} can be read two ways, so it was left out. Write it like 1250 or 1,250.00.`,
  ask_too_large: ({ value }) => `The ask ${value} is over the ${MAX_AMOUNT_TEXT} limit, so it was left out.`,
  email_invalid: ({ value }) => `${value} isn't an email address, so it was left out.`,
  time_zone_unknown: ({ value }) => `${value} isn't a time zone we know, so it was left out.`,
  priority_unknown: ({ value }) => `The priority ${value} isn't high, normal or low, so it was left out.`,
  do_not_call_unclear: ({ value }) =>
    `The do-not-call column says ${value}. To be safe, this person is marked do not call.`,
  consent_unclear: ({ value }) => `The voicemail consent ${value} isn't yes or no, so it was left out.`,
  crm_id_invalid: ({ value }) => `The CRM ID ${value} is rounded or incomplete, so it was left out.`,
  text_shortened: ({ label }) => `The text for ${label} was too long and was shortened.`,
  renamed_by_crm_id: ({ value }) => `This CRM ID belonged to ${value}. That contact now has this row's name.`,
  already_called: () => 'Already called or skipped in this list, so no new call was added.',
  callback_scheduled: () => 'A callback is already scheduled, so no new call was added.',
};

function quoteText(text) {
  const isLong = text.length > MAX_QUOTED_LENGTH;
  return `"${isLong ? `${truncateText(text, MAX_QUOTED_LENGTH)}…` : text}"`;
}

/** Shortens `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '') : text;
}

/** Returns `{ code, field, reason }` for an error or a warning about the cell `text`. */
export function createIssue(code, field = null, text = '') {
  return { code, field, reason: REASONS[code]({ value: quoteText(text), label: FIELD_LABELS[field] }) };
}

import { getFullName } from './names';
import { formatPhone } from './phones';
import { fillMergeFields, listMergeFields } from './textComposition';

export const UNAVAILABLE_MESSAGES = {
  texting_unavailable: "Texting isn't set up on this server.",
  caller_id_unverified: "Texting needs the campaign's caller ID to be verified.",
  number_not_routed: "Texting isn't set up for the campaign's number.",
};

export const TEMPLATE_PURPOSE_OPTIONS = [
  { value: 'general', label: 'Any time' },
  { value: 'thanks', label: 'After a pledge' },
  { value: 'missed_call', label: 'After a missed call' },
];

const PURPOSES_BY_OUTCOME = { pledged: 'thanks', no_answer: 'missed_call', voicemail: 'missed_call' };
const STATUS_LABELS = { queued: 'Queued', sent: 'Sent', delivered: 'Delivered' };
const FAILURE_LABELS = {
  rejected: 'Not delivered',
  opted_out: 'Not sent: they opted out',
  sender_changed: "Not sent: the campaign's number changed",
  expired: 'Not sent: it waited more than a day',
  unconfirmed: 'May not have been sent',
};

export const describeTextStatus = ({ status, failureReason }) =>
  STATUS_LABELS[status] ?? FAILURE_LABELS[failureReason];

export const getThreadName = ({ contact, e164 }, country) =>
  contact ? getFullName(contact) : formatPhone({ e164 }, country);

export function describeOptOut({ contact, optOutSources }) {
  const name = contact?.firstName ?? 'This number';
  return optOutSources.includes('stop')
    ? `${name} asked to stop. Only they can undo that, by texting START.`
    : `${name} is on the do-not-call list.`;
}

/**
 * Returns the filled-in body of the template that fits a result, or undefined. A template with the donation link
 * is preferred, unless the donor has already paid. One with a merge field that has no value is never used.
 */
export function getFollowUpBody(templates, { outcome, isPaid }, mergeValues) {
  const candidates = templates.filter(
    ({ purpose, body }) =>
      purpose === PURPOSES_BY_OUTCOME[outcome] && listMergeFields(body).every((name) => mergeValues[name]),
  );
  const hasLink = ({ body }) => body.includes('{donate_link}');
  const template =
    outcome === 'pledged' && isPaid
      ? candidates.find((candidate) => !hasLink(candidate))
      : (candidates.find(hasLink) ?? candidates[0]);
  return template && fillMergeFields(template.body, mergeValues);
}

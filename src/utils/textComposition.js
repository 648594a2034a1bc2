import { SegmentedMessage } from 'sms-segments-calculator';
import limits from '../api/generated/limits.json';
import { pluralize } from './numbers';

const MERGE_FIELD_PATTERN = /\{(\w+)\}/g;

export const MERGE_FIELDS = [
  { name: 'first_name', label: 'First name' },
  { name: 'ask', label: 'Ask' },
  { name: 'pledge', label: 'Pledge' },
  { name: 'principal_name', label: 'Principal' },
  { name: 'donate_link', label: 'Donation link' },
];

/** Phone keyboards substitute these for their GSM-7 equivalents. */
const PLAIN_PUNCTUATION = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '…': '...',
  '\u00a0': ' ',
};

export const isMergeField = (name) => MERGE_FIELDS.some((field) => field.name === name);

export const listMergeFields = (body) => [
  ...new Set([...body.matchAll(MERGE_FIELD_PATTERN)].map(([, name]) => name)),
];

/** Returns `body` with each merge field that has a value filled in. */
export function fillMergeFields(body, mergeValues) {
  return body.replace(
    MERGE_FIELD_PATTERN,
    (match, name) => (isMergeField(name) && mergeValues[name]) || match,
  );
}

export function simplifyPunctuation(body) {
  return [...body].map((character) => PLAIN_PUNCTUATION[character] ?? character).join('');
}

function describeProblem(missingFields, segmentCount) {
  if (missingFields.length > 0) {
    const names = missingFields.map((name) => `{${name}}`).join(' or ');
    return `There's nothing to fill in for ${names}. Reword that part to send.`;
  }
  return segmentCount > limits.maxSegmentCount
    ? `Too long. A text can have ${limits.maxSegmentCount} segments.`
    : null;
}

/**
 * Measures `body` as the server will send it. Returns `{ summary, unicodeCharacter, problem }`, where
 * `unicodeCharacter` is the first one outside GSM-7, and `problem` says why the text cannot be sent.
 */
export function measureText(body, { mergeValues, optOutFooter }) {
  const filledBody = fillMergeFields(body.trim(), mergeValues).replaceAll('\r\n', '\n');
  const isFooterMissing = optOutFooter && !filledBody.endsWith(optOutFooter);
  const message = new SegmentedMessage(isFooterMissing ? `${filledBody}\n${optOutFooter}` : filledBody);
  return {
    summary: `${pluralize(message.graphemes.length, 'character')} · ${pluralize(message.segmentsCount, 'segment')}`,
    unicodeCharacter: message.getNonGsmCharacters()[0],
    problem: describeProblem(listMergeFields(filledBody), message.segmentsCount),
  };
}

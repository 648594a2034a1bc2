import { LIMITS } from '../../constants.js';
import { splitWords } from '../contacts/searchText.js';
import { parsePhoneCell } from './cells/parsePhoneCell.js';
import { createIssue, truncateText } from './issues.js';

const DEFAULT_LABEL = 'Phone';
const FAX_LABEL = 'Fax';
const LABEL_PATTERNS = [
  [FAX_LABEL, /fax/],
  ['Mobile', /mobile|cell|iphone/],
  ['Home', /home/],
  ['Assistant', /assistant/],
  ['Work', /work|business|office|company/],
];
const PREFERRED_HEADER_PATTERN = /pref|primary|best/i;
const EXTENSION_PATTERN = /^(?:x|ext\.?)?\s*(\d{1,20})(?:\.0)?$/i;

function findLabel(text) {
  const key = splitWords(text).join('');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Returns the label in a cell of a `phoneLabel` column. Google Contacts marks the primary one with "*". */
function parseLabel(text) {
  const label = truncateText(text.replace(/^\*\s*/, ''), LIMITS.maxPhoneLabelLength).trim();
  return findLabel(label) ?? label;
}

/**
 * Returns `{ index, label, labelIndex, extensionIndex }` for each phone column, preferred columns first.
 * An extension column follows its phone column. Label columns all precede or all follow theirs.
 */
export function getPhoneColumns(headers, mapping) {
  const labelOffset = mapping.indexOf('phoneLabel') < mapping.indexOf('phone') ? -1 : 1;
  const relatedIndexes = [...mapping.keys()].filter((index) => mapping[index]?.startsWith('phone'));
  const findRelatedIndex = (index, field, offset) => {
    const candidates = relatedIndexes.filter((other) => Math.sign(other - index) === offset);
    if (offset < 0) candidates.reverse();
    const nearestIndex = candidates.find((other) => [field, 'phone'].includes(mapping[other]));
    return mapping[nearestIndex] === field ? nearestIndex : -1;
  };
  const isPreferred = (index) => PREFERRED_HEADER_PATTERN.test(headers[index]);

  return relatedIndexes
    .filter((index) => mapping[index] === 'phone')
    .sort((a, b) => isPreferred(b) - isPreferred(a))
    .map((index) => ({
      index,
      label: findLabel(headers[index]) ?? DEFAULT_LABEL,
      labelIndex: findRelatedIndex(index, 'phoneLabel', labelOffset),
      extensionIndex: findRelatedIndex(index, 'phoneExtension', 1),
    }));
}

/**
 * Returns `phones` followed by those of `addedPhones` that it lacks. A repeated number contributes only an
 * extension or a label that the first lacks.
 */
export function mergePhones(phones, addedPhones) {
  const mergedPhones = [...phones];
  for (const added of addedPhones) {
    const isSameLine = ({ e164, extension }) =>
      e164 === added.e164 && (!extension || !added.extension || extension === added.extension);
    const index = mergedPhones.findIndex(isSameLine);
    if (index === -1) {
      mergedPhones.push(added);
      continue;
    }
    const phone = mergedPhones[index];
    const label = phone.label === DEFAULT_LABEL ? added.label : phone.label;
    mergedPhones[index] = { ...phone, label, extension: phone.extension ?? added.extension };
  }
  return mergedPhones;
}

/** Returns the usable `phones` in `cells`, and `phoneIssues` for the other numbers. Fax numbers are ignored. */
export function readPhones(cells, phoneColumns, country) {
  const phones = [];
  const phoneIssues = [];
  for (const column of phoneColumns) {
    if (!cells[column.index]) continue;
    const columnLabel = (cells[column.labelIndex] && parseLabel(cells[column.labelIndex])) || column.label;
    const columnExtension = EXTENSION_PATTERN.exec(cells[column.extensionIndex] ?? '')?.[1] ?? null;
    for (const result of parsePhoneCell(cells[column.index], country)) {
      const label = result.label ? findLabel(result.label) : columnLabel;
      if (label === FAX_LABEL) continue;
      if (result.errorCode) phoneIssues.push(createIssue(result.errorCode, 'phone', result.text));
      else phones.push({ label, e164: result.e164, extension: result.extension ?? columnExtension });
    }
  }
  return { phones: mergePhones([], phones), phoneIssues };
}

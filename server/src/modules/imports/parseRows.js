import { LIMITS } from '../../constants.js';
import { EmailSchema } from '../../http/schemas.js';
import { parseAmount } from './cells/parseAmount.js';
import { parseFlag, parsePriority, parseTimeZone } from './cells/parseChoices.js';
import { splitFullName } from './cells/splitFullName.js';
import { CRM_SYSTEMS_BY_FIELD, IMPORT_FIELDS } from './fields.js';
import { createIssue, truncateText } from './issues.js';
import { getPhoneColumns, readPhones } from './rowPhones.js';

const PLACEHOLDER_PATTERN = /^(#?n\/a|#(ref|value)!|#name\?|(\$ *)?[-–—]+)$/i;
// "Null" and "None" are also surnames.
const NULL_WORD_PATTERN = /^(null|none|nan|na)$/i;
const NAME_FIELDS = ['firstName', 'lastName'];
// Exports write ="0142" or '+44 to keep a spreadsheet from reformatting a value.
const TEXT_GUARD_PATTERN = /^="(.*)"$|^'([+\d].*)$/;
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;
const MAX_EMAIL_WORD_COUNT = 20;
const CRM_ID_PATTERN = /^[\w-]{1,100}$/;
const SPLIT_AMOUNT_PATTERN = /^\$?\d+,(\d{3}(\.\d+)?|\d\d)$/;

function cleanCell(cell, field) {
  if (!field || !cell) return '';
  const text = cell.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(TEXT_GUARD_PATTERN, '$1$2').trim();
  const isBlank =
    PLACEHOLDER_PATTERN.test(text) || (NULL_WORD_PATTERN.test(text) && !NAME_FIELDS.includes(field));
  return isBlank ? '' : text.normalize('NFC');
}

// The functions below take a `source`, `{ cells, layout, warnings }`, and append to its `warnings`.

/** Returns the non-blank cells of the columns that are mapped to `field`. */
function getTexts({ cells, layout }, field) {
  return layout.indexesByField[field].map((index) => cells[index]).filter(Boolean);
}

/** Returns the first non-blank cell of `field` on a single line, or ''. */
function getLine({ cells, layout }, field) {
  const index = layout.indexesByField[field].find((candidate) => cells[candidate]);
  return index === undefined ? '' : cells[index].replace(/\s+/g, ' ');
}

function limitText(source, field, text, maxLength) {
  if (text.length > maxLength) source.warnings.push(createIssue('text_shortened', field));
  return truncateText(text, maxLength).trim() || null;
}

/** Returns `parse(text)` for the cell of `field`. A result of null is reported as `warningCode`. */
function readValue(source, field, parse, warningCode) {
  const text = getLine(source, field);
  if (!text) return null;
  const value = parse(text);
  if (value === null) source.warnings.push(createIssue(warningCode, field, text));
  return value;
}

function readDetail(source, field) {
  return limitText(source, field, getLine(source, field), LIMITS.maxDetailLength);
}

function readName(source) {
  const fullName = getLine(source, 'fullName');
  const parts = fullName ? splitFullName(truncateText(fullName, 3 * LIMITS.maxNameLength)) : {};
  return {
    firstName: getLine(source, 'firstName') || parts.firstName || null,
    lastName: getLine(source, 'lastName') || parts.lastName || null,
  };
}

/** Returns the first valid address. A cell can list several, or have the form "Name <address>". */
function readEmail(source) {
  const texts = getTexts(source, 'email');
  for (const word of texts.join(' ').split(/[\s,;:<>]+/, MAX_EMAIL_WORD_COUNT)) {
    const { data: email } = EmailSchema.safeParse(word);
    if (email) return email;
  }
  if (texts.length > 0) source.warnings.push(createIssue('email_invalid', 'email', texts[0]));
  return null;
}

function readAskCents(source) {
  const text = getLine(source, 'ask');
  if (!text) return null;
  const { cents, errorCode } = parseAmount(text);
  if (errorCode) source.warnings.push(createIssue(errorCode, 'ask', text));
  return cents || null;
}

function readPrepNotes(source) {
  const { cells, layout } = source;
  const extraLines = layout.indexesByField.extraNotes
    .filter((index) => cells[index])
    .map((index) => `${truncateText(layout.headers[index], LIMITS.maxNameLength)}: ${cells[index]}`);
  const text = [...getTexts(source, 'prepNotes'), ...extraLines].join('\n');
  return limitText(source, 'prepNotes', text, LIMITS.maxNotesLength);
}

/** Any value but a clear "no" sets the flag: a missed opt-out does more harm than a missed call. */
function readDoNotCall(source) {
  const text = getTexts(source, 'doNotCall').find((cell) => parseFlag(cell) !== false);
  if (!text) return false;
  if (parseFlag(text) === null) source.warnings.push(createIssue('do_not_call_unclear', 'doNotCall', text));
  return true;
}

/** A rounded id such as "1.01E+08" is rejected, since it would match several people. */
function parseCrmId(text) {
  const id = text.replace(/[.,]0{1,2}$/, '').replace(/(?<=\d)[,. ](?=\d{3}\b)/g, '');
  return CRM_ID_PATTERN.test(id) && !/^0+$/.test(id) ? id : null;
}

function readExternalRefs(source) {
  return Object.entries(CRM_SYSTEMS_BY_FIELD)
    .map(([field, system]) => ({
      system,
      externalId: readValue(source, field, parseCrmId, 'crm_id_invalid'),
    }))
    .filter(({ externalId }) => externalId);
}

function readValues(source, phones) {
  const historyText = getTexts(source, 'historyText').join('\n');
  const { firstName, lastName } = readName(source);
  return {
    firstName,
    lastName,
    phones,
    email: readEmail(source),
    employer: readDetail(source, 'employer'),
    occupation: readDetail(source, 'occupation'),
    city: readDetail(source, 'city'),
    state: readDetail(source, 'state'),
    timeZone: readValue(source, 'timeZone', parseTimeZone, 'time_zone_unknown'),
    historyText: limitText(source, 'historyText', historyText, LIMITS.maxNotesLength),
    externalRefs: readExternalRefs(source),
    doNotCall: readDoNotCall(source),
    hasVoicemailConsent: readValue(source, 'voicemailConsent', parseFlag, 'consent_unclear'),
    askCents: readAskCents(source),
    priority: readValue(source, 'priority', parsePriority, 'priority_unknown'),
    prepNotes: readPrepNotes(source),
  };
}

/** Returns true if an unquoted delimiter, as in `$1,000`, has moved cells into the wrong columns. */
function hasShiftedCells(rawCells, { headers, indexesByField }) {
  if (rawCells.length <= headers.length) return false;
  const isSplitAmount = (index) => SPLIT_AMOUNT_PATTERN.test(`${rawCells[index]},${rawCells[index + 1]}`);
  return rawCells.slice(headers.length).some(Boolean) || indexesByField.ask.some(isSplitAmount);
}

/** Returns the issue for which a row is skipped, with the reasons of all its required fields, or null. */
function findRequiredFieldError(values, phoneIssues) {
  const issues = [];
  for (const field of NAME_FIELDS) {
    if (!values[field]) issues.push(createIssue('missing_value', field));
    else if (values[field].length > LIMITS.maxNameLength) issues.push(createIssue('name_too_long', field));
  }
  if (values.phones.length === 0) issues.push(phoneIssues[0] ?? createIssue('missing_value', 'phone'));
  if (issues.length === 0) return null;
  return { ...issues[0], reason: issues.map((issue) => issue.reason).join(' ') };
}

/**
 * Returns `{ row, values, error, warnings }` for each record of `table`. `values` is an ImportValues, in
 * which a blank cell is null. A row with an `error` is not imported.
 */
export function parseRows({ headers, records }, mapping, country) {
  const getIndexes = (field) => [...mapping.keys()].filter((index) => mapping[index] === field);
  const indexesByField = Object.fromEntries(IMPORT_FIELDS.map((field) => [field, getIndexes(field)]));
  const layout = { headers, indexesByField };
  const phoneColumns = getPhoneColumns(headers, mapping);

  return records.map(({ row, cells: rawCells }) => {
    const cells = mapping.map((field, index) => cleanCell(rawCells[index], field));
    const { phones, phoneIssues } = readPhones(cells, phoneColumns, country);
    const warnings = phoneIssues.slice(0, LIMITS.maxPhoneCount);
    const values = readValues({ cells, layout, warnings }, phones);
    const error = hasShiftedCells(rawCells, layout)
      ? createIssue('extra_cells')
      : findRequiredFieldError(values, phoneIssues);
    return { row, values, error, warnings };
  });
}

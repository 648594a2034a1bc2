import { findPhoneNumbersInText } from 'libphonenumber-js';
import { parsePhone } from '../../../utils/phoneNumbers.js';

const MAX_CELL_LENGTH = 400;
const LOCAL_NUMBER_DIGIT_COUNT = 7;
const MIN_DIGIT_COUNT_OF_TWO_NUMBERS = 20;

const PLAIN_US_PATTERN = /^(?:\+?1[ .-]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})$/;
const SCIENTIFIC_PATTERN = /^\+?(\d)(?:[.,](\d+))?e\+?(\d{1,2})$/i;
// A spreadsheet's number format: "3125550142.0" or "3,125,550,142".
const NUMERIC_PATTERN = /^(\+?\d{7,15}|\d{1,3}(?:,\d{3}){3})(?:[.,]0+)?$/;
// A comma or semicolon before "x12" introduces an extension, not another number.
const SEPARATOR_PATTERN = /:::|[\n|&]|\b(?:or|and)\b|[,;](?!\s*(?:x|ext))/i;
const LABEL_PATTERN = /\b(cell|mobile|home|work|office|business|fax)\b/i;
const LEADING_LABEL_PATTERN = /(?=\b(?:cell|mobile|home|work|office|business|fax)\b)/i;

const countDigits = (text) => text.replace(/\D/g, '').length;

/** Returns the digits of a number that a spreadsheet reformatted, or `text` if digits were lost or it is not one. */
function restoreDigits(text) {
  const numericMatch = NUMERIC_PATTERN.exec(text);
  if (numericMatch) return numericMatch[1].replaceAll(',', '');
  const [, firstDigit, fraction = '', exponent] = SCIENTIFIC_PATTERN.exec(text) ?? [];
  // Trailing zeros can be the padding of a rounded number.
  const isExact = fraction.length === Number(exponent) && !fraction.endsWith('0');
  return isExact ? firstDigit + fraction : text;
}

/** Splits `text` where only a slash, a label or a space separates its numbers. */
function splitAdjacentNumbers(text, country) {
  if (text.includes('/')) {
    const parts = text.split('/');
    // A slash can also follow an area code: "312/555-0142".
    if (countDigits(parts[0]) >= LOCAL_NUMBER_DIGIT_COUNT) return parts;
  }
  if (countDigits(text) < MIN_DIGIT_COUNT_OF_TWO_NUMBERS) return [text];
  if (text.search(LABEL_PATTERN) === 0) return text.split(LEADING_LABEL_PATTERN);
  const matches = findPhoneNumbersInText(text, country);
  if (matches.length < 2) return [text];
  return matches.map(({ startsAt }, index) => text.slice(startsAt, matches[index + 1]?.startsAt));
}

function parseNumber(text, country) {
  if (SCIENTIFIC_PATTERN.test(text)) return { text, errorCode: 'phone_rounded' };
  const phone = parsePhone(text, country);
  if (phone) return { ...phone, label: LABEL_PATTERN.exec(text)?.[1] };
  const [numberText] = text.split(/x|#/i);
  const isLocalNumber = countDigits(numberText) === LOCAL_NUMBER_DIGIT_COUNT && !text.startsWith('+');
  return { text, errorCode: isLocalNumber ? 'phone_no_area_code' : 'phone_invalid' };
}

/**
 * Returns one result for each number in `cell`: `{ e164, extension, label? }`, or `{ text, errorCode }` with
 * `phone_no_area_code`, `phone_rounded` or `phone_invalid`. `label` is a word such as "cell" beside the number.
 */
export function parsePhoneCell(cell, country) {
  // Most cells hold one plain US number. `parsePhone` gives the same result, but is a fifth of an import's time.
  const plainMatch = country === 'US' && PLAIN_US_PATTERN.exec(cell);
  if (plainMatch) return [{ e164: `+1${plainMatch.slice(1).join('')}`, extension: null }];

  if (cell.length > MAX_CELL_LENGTH) return [{ text: cell, errorCode: 'phone_invalid' }];
  const text = restoreDigits(cell.replace(/\s/g, (space) => (space === '\n' ? space : ' ')));
  if (SCIENTIFIC_PATTERN.test(text)) return [{ text, errorCode: 'phone_rounded' }];
  const numberTexts = text
    .split(SEPARATOR_PATTERN)
    .flatMap((part) => splitAdjacentNumbers(part.trim(), country))
    .filter((part) => /\d/.test(part));
  if (numberTexts.length === 0) return [{ text, errorCode: 'phone_invalid' }];
  return numberTexts.map((numberText) => parseNumber(numberText.trim(), country));
}

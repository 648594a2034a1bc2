import { LIMITS } from '../../../constants.js';

const MAX_TEXT_LENGTH = 40;
const CURRENCY_PATTERN = /^(us\$|usd|\$)\s*|\s*(usd|dollars|\$)$/g;

/** Each pattern captures the integer part and the fraction. Digits are grouped in threes or not at all. */
const NUMBER_PATTERNS = [
  /^(\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?$/,
  /^(\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d{1,2}))?$/,
];

/** "1.250" is $1,250 with a grouping point, and $1.25 with a decimal point. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Parses a dollar amount. Returns `{ cents }`, which can be 0, or `{ errorCode }` with
 * `ask_unreadable`, `ask_ambiguous` or `ask_too_large`.
 */
export function parseAmount(text) {
  if (text.length > MAX_TEXT_LENGTH) return { errorCode: 'ask_unreadable' };
  const amountText = text.normalize('NFKC').toLowerCase().replace(CURRENCY_PATTERN, '');
  const numberText = amountText.replace(/\s?k$/, '');
  if (AMBIGUOUS_PATTERN.test(numberText)) return { errorCode: 'ask_ambiguous' };
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return { errorCode: 'ask_unreadable' };

  // Shifts the decimal point in the text, which avoids floating-point rounding.
  const [, integerText, fractionText = ''] = match;
  const shift = numberText === amountText ? 2 : 5;
  if (/[1-9]/.test(fractionText.slice(shift))) return { errorCode: 'ask_unreadable' };
  const cents = Number(integerText.replace(/\D/g, '') + fractionText.slice(0, shift).padEnd(shift, '0'));
  return cents > LIMITS.maxAmountCents ? { errorCode: 'ask_too_large' } : { cents };
}

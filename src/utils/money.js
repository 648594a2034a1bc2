import limits from '../api/generated/limits.json';
import { formatCount } from './numbers';

// A comma followed by three digits groups thousands. Followed by fewer, it is the decimal key of a keypad.
const AMOUNT_PATTERN = /^(\d{1,3}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))?$/;

/** Returns "2,500" or "2,500.50". */
export function formatAmount(cents) {
  const dollars = formatCount(Math.trunc(cents / 100));
  return cents % 100 === 0 ? dollars : `${dollars}.${String(cents % 100).padStart(2, '0')}`;
}

/** Returns "$2,500" or "$2,500.50". */
export function formatMoney(cents) {
  return `$${formatAmount(cents)}`;
}

/** Returns the cents that the user typed, null for a blank field, or NaN if `text` is not an amount. */
export function parseAmount(text) {
  const amountText = text.replace(/[$\s]/g, '');
  if (amountText === '') return null;
  const [, dollars, fraction = ''] = AMOUNT_PATTERN.exec(amountText) ?? [];
  if (!dollars && !fraction) return NaN;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Returns the error message for the typed amount `text`, or undefined if it is valid. */
export function validateAmount(text, { isRequired = false } = {}) {
  const cents = parseAmount(text);
  if (cents === null && !isRequired) return undefined;
  if (Number.isNaN(cents)) return 'Enter an amount like 250 or 1,000.';
  if (!cents) return 'Enter an amount greater than $0.';
  if (cents > limits.maxAmountCents)
    return `The most you can enter is ${formatMoney(limits.maxAmountCents)}.`;
  return undefined;
}

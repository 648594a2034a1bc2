const ENCODED_ID_PATTERN = /^EID([0-9A-F]+)([A-Q])$/;
const CHECK_LETTERS = 'ABCDEFGHIJKLMNOPQ';

/**
 * Returns the decimal VAN id in `text`, or an empty string. An encoded id is `EID`, the id in reversed
 * hexadecimal, and the check letter at index `id % 17`.
 */
export function parseVanId(text) {
  if (/^\d+$/.test(text)) return text;
  const [, reversedDigits, checkLetter] = ENCODED_ID_PATTERN.exec(text.toUpperCase()) ?? [];
  if (!reversedDigits) return '';
  const id = Number.parseInt([...reversedDigits].reverse().join(''), 16);
  return CHECK_LETTERS[id % CHECK_LETTERS.length] === checkLetter ? String(id) : '';
}

const PHONE_SUFFIX_LENGTHS = [10, 7, 4];
const PHONE_QUERY_PATTERN = /^[\d\s().+-]+$/;

/** Letters that Unicode normalization does not decompose. */
const LETTER_REPLACEMENTS = { æ: 'ae', ð: 'd', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th' };
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitWords(text) {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
  return unaccentedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the `phoneNumbers` and `searchText` columns, which must be written with any change to `contact`. */
export function getIndexedColumns({ firstName, lastName, email, employer, phones }) {
  const phoneNumbers = [...new Set(phones.map((phone) => phone.e164))];
  const words = splitWords([firstName, lastName, email, employer].join(' '));
  const phoneWords = phoneNumbers.flatMap((e164) => [
    e164.slice(1),
    ...PHONE_SUFFIX_LENGTHS.map((length) => e164.slice(-length)),
  ]);
  return { phoneNumbers, searchText: [...new Set([...words, ...phoneWords])].join(' ') };
}

/** Returns a tsquery that matches each word of `search` as a prefix, or null if it has no word. */
export function buildSearchQuery(search) {
  const words = splitWords(PHONE_QUERY_PATTERN.test(search) ? search.replace(/\D/g, '') : search);
  return words.length > 0 ? words.map((word) => `${word}:*`).join(' & ') : null;
}

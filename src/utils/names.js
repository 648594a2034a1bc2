export function getFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

/** Returns the initials of the first and the last word of `name`. */
export function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** Returns `text` in lower case without accents or apostrophes, for comparing a search with a name. */
export function normalizeForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

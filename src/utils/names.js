export function getFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

/** Returns "Jordan", "Jordan and Sam" or "Jordan, Sam and Ana". */
export function joinNames(names) {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

/** Returns the initials of the first and the last word of `name`. */
export function getNameInitials(name) {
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

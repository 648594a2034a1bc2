const TITLE_PATTERN =
  /^((the )?(mr|mrs|ms|mx|miss|dr|prof|rev|rabbi|hon|honorable|judge|mayor|sen|senator|rep|gov)\.? ((and|&) )?)+(?=\S+ \S)/i;
const SUFFIX_PATTERN = /([ ,]+(jr|sr|ii|iii|iv|esq|m\.?d|ph\.?d|dds|cpa)\.?)+$/i;
const PARTICLE_PATTERN = /^(van|von|de|del|della|der|den|di|da|dos|du|la|las|le|los|st\.?|bin|al|el)$/i;
const INITIAL_PATTERN = /^\p{L}\.?$/u;

/** Drops middle initials, but keeps "Mary Ann", "J. Robert" and "J. B." whole. */
function joinGivenNames(words) {
  if (words.length === 0 || INITIAL_PATTERN.test(words[0])) return words.join(' ');
  return words.filter((word) => !INITIAL_PATTERN.test(word)).join(' ');
}

/**
 * Splits "First Last" or "Last, First", with single spaces, into `{ firstName, lastName }`.
 * Titles are dropped. A suffix stays with the last name, since it tells a parent from a child.
 */
export function splitFullName(fullName) {
  const suffix = (SUFFIX_PATTERN.exec(fullName)?.[0] ?? '').replace(/[ ,]+/g, ' ');
  const name = fullName.replace(SUFFIX_PATTERN, '').replace(TITLE_PATTERN, '');

  if (name.includes(',')) {
    const [familyName, ...givenNames] = name.split(',');
    const givenWords = givenNames.join(' ').split(' ').filter(Boolean);
    return { firstName: joinGivenNames(givenWords), lastName: (familyName.trim() + suffix).trim() };
  }

  const words = name.split(' ');
  if (words.length === 1) return { firstName: name, lastName: '' };
  if (words.length === 2 && /^(mr|mrs|ms|dr)\.?$/i.test(words[0]))
    return { firstName: '', lastName: words[1] };
  let lastNameIndex = words.length - 1;
  while (lastNameIndex > 1 && PARTICLE_PATTERN.test(words[lastNameIndex - 1])) lastNameIndex -= 1;
  return {
    firstName: joinGivenNames(words.slice(0, lastNameIndex)),
    lastName: words.slice(lastNameIndex).join(' ') + suffix,
  };
}

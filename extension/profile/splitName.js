const AGE_AND_SEX_PATTERN = /\s[-–—]\s*\d+\s*[A-Z]?$/;
const TITLE_PATTERN = /^(mr|mrs|ms|mx|dr|hon|rev|sen|rep)\.?\s+/i;
const SUFFIX_PATTERN = /,?\s+(jr|sr|ii|iii|iv|md|phd|esq)\.?$/i;
const SURNAME_PARTICLE_PATTERN = /^(da|de|del|della|di|du|la|le|st\.?|van|von)$/i;

/** Returns `{ firstName, lastName }` for "First M. Last" or "Last, First M.", without titles and middle names. */
export function splitName(text) {
  const name = text
    .replace(AGE_AND_SEX_PATTERN, '')
    .replace(/\s*(\(.*?\)|["“].*?["”])/g, '')
    .replace(SUFFIX_PATTERN, '')
    .replace(TITLE_PATTERN, '')
    .trim();
  if (name.includes(',')) {
    const [lastName, givenNames] = name.split(/\s*,\s*/);
    return { firstName: givenNames.split(' ')[0], lastName: lastName.replace(SUFFIX_PATTERN, '') };
  }
  const [firstName, ...otherWords] = name.split(' ');
  const particleIndex = otherWords.findIndex((word) => SURNAME_PARTICLE_PATTERN.test(word));
  return { firstName, lastName: otherWords.slice(particleIndex === -1 ? -1 : particleIndex).join(' ') };
}

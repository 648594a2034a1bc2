import { findTimeZone } from '../../../utils/timeZones.js';

/** Converts `{ value: 'alias alias' }` to a map from alias to value. */
function indexAliases(aliasesByValue) {
  return new Map(
    Object.entries(aliasesByValue).flatMap(([value, aliases]) =>
      aliases.split(' ').map((alias) => [alias, value]),
    ),
  );
}

const TRUE_PATTERN = /^(1([.,]0+)?|y|yes|t|true|x|✓|checked)$/i;
const FALSE_PATTERN = /^(0([.,]0+)?|n|no|f|false|unchecked)$/i;

const PRIORITIES = indexAliases({
  high: 'high h hi top urgent 1 a',
  normal: 'normal n medium med m 2 b',
  low: 'low l lo 3 c',
});

// People write "EST" for Eastern time all year. In the zone database, it has no daylight saving.
const US_TIME_ZONES = indexAliases({
  'America/New_York': 'eastern et est edt',
  'America/Chicago': 'central ct cst cdt',
  'America/Denver': 'mountain mt mst mdt',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific pt pst pdt',
  'America/Anchorage': 'alaska akt akst akdt',
  'Pacific/Honolulu': 'hawaii ht hst',
});

// `findTimeZone` is slow, so each valid name is looked up once. There are about 600.
const timeZonesByName = new Map();

/** Returns true or false, or null if `text` is neither. */
export function parseFlag(text) {
  if (TRUE_PATTERN.test(text)) return true;
  return FALSE_PATTERN.test(text) ? false : null;
}

/** Returns one of `CALL_PRIORITIES`, or null. */
export function parsePriority(text) {
  return PRIORITIES.get(text.toLowerCase()) ?? null;
}

/** Returns the IANA zone for an IANA name or the name of a US zone, or null. */
export function parseTimeZone(text) {
  const name = text.toLowerCase();
  const usTimeZone = US_TIME_ZONES.get(name.replace(/( standard| daylight)? time( \(us & canada\))?$/, ''));
  if (usTimeZone) return usTimeZone;
  // Other abbreviations are ambiguous: Intl resolves "BST" to Bangladesh.
  if (!name.includes('/')) return null;
  const timeZone = timeZonesByName.get(name) ?? findTimeZone(name);
  if (timeZone) timeZonesByName.set(name, timeZone);
  return timeZone;
}

const STOP_KEYWORDS = ['stop', 'stopall', 'quit', 'end', 'revoke', 'optout', 'cancel', 'unsubscribe'];
const STOP_VARIANTS = ['stop2end', 'stop2quit', 'remove'];
const START_KEYWORDS = ['start', 'unstop'];

const COURTESY_PATTERN = /\b(please|pls|plz|kindly|now|thanks|thank you)\b/g;
const CONTACT_VERB = '(text|txt|message|contact|call)';
const CONTACT_GERUND = '(texting|txting|messaging|contacting|calling|bothering)';

/** Requests that opt out wherever they are in a message. */
const STOP_PHRASE_PATTERNS = [
  new RegExp(
    `(?<!\\b(dont|never|not) )\\b(stop|quit) ${CONTACT_GERUND}( (and|or) ${CONTACT_GERUND})?( (me|us|this number)\\b|$)`,
  ),
  /(?<!\b(dont|never|not) )\b(stop|quit) sending (me|us|these)\b/,
  /(?<!\b(dont|never|not) )\b(stop|quit)( (sending|all|the|these|your))* (texts|(text )?messages|calls)( to (me|us))?$/,
  /\bi( want|d like| would like| wish) to (unsubscribe|opt out)$/,
  /^((wrong number|not interested) stop|stop (wrong number|not interested))$/,
  new RegExp(`\\b(dont|do not|never) (ever )?${CONTACT_VERB}( me| us| this number)? (again|anymore)\\b`),
  /(?<!\b(dont|never|not) )\b(remove|take|delete) (me|us|my number) (from|off)( of)?( \w+){1,2} lists?\b/,
  /(?<!\b(dont|never|not) )\b(unsubscribe (me|us)|opt (me|us) out|lose my number|no more (texts|messages))\b/,
];

/** Requests that opt out only as a whole sentence: "Don't call me before noon" is not one. */
const STOP_SENTENCE_PATTERN = new RegExp(
  `^((remove|delete) (me|my number)|take me off|leave me alone|(stop ?)+(it)?|unsubscribe|(dont|do not) ${CONTACT_VERB}( me| us| this number)?)$`,
);

/** Words that opt out as a whole clause. "Don't call, text me" shows why a sentence pattern cannot apply to one. */
const STOP_CLAUSE_PATTERN = /^(stop ?(all)?|unsubscribe|opt ?out|revoke|remove me)$/;
const CLAUSE_SEPARATOR_PATTERN = /[.!?\n,;:–—]| - /;

function normalizeWords(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

const removeCourtesies = (words) => words.replace(COURTESY_PATTERN, ' ').replace(/ +/g, ' ').trim();

function isStopRequest(sentence) {
  const words = normalizeWords(sentence);
  if (STOP_PHRASE_PATTERNS.some((pattern) => pattern.test(removeCourtesies(words)))) return true;
  // "Don't call now" asks for a later call.
  return !/\bcall( me| us)? now$/.test(words) && STOP_SENTENCE_PATTERN.test(removeCourtesies(words));
}

const isStopClause = (clause) => STOP_CLAUSE_PATTERN.test(removeCourtesies(normalizeWords(clause)));

/** Returns `'stop'`, `'start'`, `'help'` or null for the inbound text `body`. */
export function detectKeyword(body) {
  const keyword = removeCourtesies(normalizeWords(body)).replaceAll(' ', '');
  if (STOP_KEYWORDS.includes(keyword) || STOP_VARIANTS.includes(keyword)) return 'stop';
  if (body.split(/[.!?\n]/).some(isStopRequest)) return 'stop';
  if (body.split(CLAUSE_SEPARATOR_PATTERN).some(isStopClause)) return 'stop';
  if (START_KEYWORDS.includes(keyword)) return 'start';
  return keyword === 'help' ? 'help' : null;
}

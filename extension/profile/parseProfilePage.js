import { findValue, listLabeledFields, readText } from './labeledFields.js';
import { parseVanId } from './parseVanId.js';
import { splitName } from './splitName.js';

const MAX_PHONE_COUNT = 12;
const PROFILE_PATH_PATTERN = /ContactsDetails|ContactDetailScript/i;
const PHONE_PATTERN = /\+?\(?\d[\d\s().-]{7,18}\d(?:\s*(?:x|ext\.?)\s*\d+)?/i;
const EMAIL_PATTERN = /[^\s<>@*:,;]+@[^\s<>@*,;]+\.[a-z]{2,}/i;
const PHONE_LABEL_PATTERN = /\b(phones?|telephone|cell|mobile)\b|^(home|work|office)$/i;
const DO_NOT_CALL_PATTERN = /\b(do not call|no ?call)\b/i;
const PHONE_TYPES = [
  ['Mobile', /cell|mobile/i],
  ['Home', /home/i],
  ['Work', /work|office|business/i],
];

/** These parts hold the CRM's support number, the signed-in user, or another person. */
const UNRELATED_SELECTOR = 'nav, footer, [role=navigation], [role=contentinfo], [id*=designated i]';
const PHONE_SELECTOR = 'a[href^="tel:" i], #current-number, [id$=PhonesFullPhone]';
const NAME_SELECTORS = ['.person-phone-panel h1', '.person-phone-panel > :first-child', 'h1', 'h2'];

function findUrlParameter(url, namePattern) {
  return [...url.searchParams].find(([name]) => namePattern.test(name))?.[1] ?? '';
}

/** Returns `{ system, externalId }`, where `externalId` can be empty, or null if the page is not a profile. */
function identifyProfile(root, fields, url) {
  const contactId = findValue(fields, /^contact id$/i) || findUrlParameter(url, /^contactid$/i);
  if (/(^|\.)myngp\.com$/.test(url.hostname)) {
    return contactId ? { system: 'ngp7', externalId: contactId } : null;
  }
  const vanIds = [
    findUrlParameter(url, /^vanid$/i),
    root.querySelector('input[type=hidden][name$=vanid i]')?.value ?? '',
    findValue(fields, /^van ?id$/i),
  ];
  const externalId = vanIds.map(parseVanId).find(Boolean) ?? '';
  return externalId || PROFILE_PATH_PATTERN.test(url.pathname) ? { system: 'ngp8', externalId } : null;
}

function readName(root, fields) {
  const firstName = findValue(fields, /^first( name)?$/i);
  const lastName = findValue(fields, /^last( name)?$/i);
  if (firstName && lastName) return { firstName, lastName };
  const heading = NAME_SELECTORS.map((selector) => readText(root.querySelector(selector))).find(Boolean);
  return splitName(heading ?? findValue(fields, /^(full |contact )?name$/i));
}

/** Returns the address of a `tel:` or `mailto:` link, without its scheme and query. */
function readLinkTarget(link) {
  const [target] = link.getAttribute('href').replace(/^\w+:/, '').split('?');
  return new URLSearchParams(`target=${target.replaceAll('+', '%2B')}`).get('target');
}

function readPhones(root, fields) {
  const labeledTexts = fields
    .filter(({ label }) => PHONE_LABEL_PATTERN.test(label) || /fax/i.test(label))
    .map(({ label, value }) => ({ caption: label, text: value }));
  const linkedTexts = [...root.querySelectorAll(PHONE_SELECTOR)].map((element) => ({
    caption: readText(element.closest('tr, li') ?? element),
    text:
      PHONE_PATTERN.test(readText(element)) || !element.href ? readText(element) : readLinkTarget(element),
  }));

  const phonesByDigits = new Map();
  for (const { caption, text } of [...labeledTexts, ...linkedTexts]) {
    const [number] = PHONE_PATTERN.exec(text) ?? [];
    const digits = number?.replace(/\D/g, '').replace(/^1/, '') ?? '';
    if (digits.length < 9) continue;
    const captions = `${phonesByDigits.get(digits)?.captions ?? ''} ${caption}`;
    phonesByDigits.set(digits, { number: phonesByDigits.get(digits)?.number ?? number, captions });
  }
  return [...phonesByDigits.values()]
    .filter(({ captions }) => !/fax/i.test(captions))
    .slice(0, MAX_PHONE_COUNT)
    .map(({ number, captions }) => ({
      label: PHONE_TYPES.find(([, pattern]) => pattern.test(captions))?.[0] ?? 'Phone',
      number,
    }));
}

function readEmail(root, fields) {
  const texts = [
    ...fields.filter(({ label }) => /e-?mail/i.test(label)).map(({ value }) => value),
    ...[...root.querySelectorAll('a[href^="mailto:" i]')].map(readLinkTarget),
    ...[...root.querySelectorAll('[id*=_EMail_] td')].map(readText),
  ];
  return texts.map((text) => EMAIL_PATTERN.exec(text)?.[0]).find(Boolean) ?? '';
}

function hasDoNotCallMark({ label, value, element }) {
  const checkbox = element?.matches('[type=checkbox]') ? element : element?.querySelector('[type=checkbox]');
  if (/^suppressions?$/i.test(label)) return !checkbox && DO_NOT_CALL_PATTERN.test(value);
  if (!DO_NOT_CALL_PATTERN.test(label)) return false;
  return checkbox ? checkbox.checked : /^(yes|true|1)$/i.test(value);
}

/**
 * Reads the NGP contact profile in `pageDocument`, which was loaded from `pageUrl`. Returns null for any other
 * page, or `{ system, externalId, firstName, lastName, phones: [{ label, number }], email, employer,
 * isDoNotCall }` with an empty string for each value that was not found.
 */
export function parseProfilePage(pageDocument, pageUrl) {
  const root = pageDocument.cloneNode(true);
  for (const element of root.querySelectorAll(UNRELATED_SELECTOR)) element.remove();
  const fields = listLabeledFields(root);
  const identity = identifyProfile(root, fields, new URL(pageUrl));
  if (!identity) return null;
  return {
    ...identity,
    ...readName(root, fields),
    phones: readPhones(root, fields),
    email: readEmail(root, fields),
    employer: findValue(fields, /^(employer|company)( name)?$/i),
    isDoNotCall: fields.some(hasDoNotCallMark),
  };
}

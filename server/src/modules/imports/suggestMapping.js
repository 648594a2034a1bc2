import { splitWords } from '../contacts/searchText.js';

const MAX_HEADER_LENGTH = 100;

/** Each field's headers, normalized by `normalizeHeader`. The first that a file has is the one suggested. */
const HEADERS_BY_FIELD = {
  firstName: 'firstname first givenname fname forename',
  lastName: 'lastname last familyname surname lname',
  fullName: 'fullname name displayname donor contact prospect',
  email: 'preferredemail primaryemail email emailaddress emailvalue personalemail homeemail workemail',
  employer: 'employer employername company companyname organization organizationname',
  occupation: 'occupation jobtitle profession organizationtitle',
  city: 'city town homecity addresscity mailingcity mcity businesscity',
  state:
    'state stateprovince province homestate addressstate addressregion mailingstate mstate businessstate',
  timeZone: 'timezone tz',
  historyText: 'givinghistory history historytext donationhistory contributionhistory pastgiving',
  // "Amount" is absent: in contribution reports it is a past gift.
  ask: 'ask askamount askamt askusd askamountusd suggestedask targetask amounttoask',
  priority: 'priority callpriority',
  prepNotes: 'prepnotes prepnote notes note callnotes notetext comments talkingpoints',
  doNotCall: 'donotcall nocall nocalls dnc dontcall donotcontact donotphone',
  voicemailConsent: 'voicemailconsent vmconsent recordedmessageconsent',
  // "Voter File VANID" is absent: it is an id in the voter file, a different database from the CRM's.
  ngp8Id: 'vanid mycampaignvanid mycvanid mycampaignid ngp8id',
  ngp7Id: 'ngp7id ngp7contactid',
  campaignDeputyId: 'campaigndeputyid campaigndeputypersonid',
};

/** Fields that take every matching column. The first non-blank cell is used, or all are combined. */
const MULTI_COLUMN_FIELDS = ['phone', 'phoneLabel', 'phoneExtension', 'email', 'prepNotes', 'doNotCall'];

const KNOWN_HEADERS = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers.split(' ').map((header, rank) => [header, { field, rank }]),
  ),
);

const PHONE_KIND =
  '(pref|preferred|primary|main|best|day|daytime|evening|home|work|business|office|direct|mobile|cell|cellular|car|other|alt|alternate|secondary|personal|optin|companymain|assistants?|radio)';
const PHONE_NOUN = '(phones?|telephone|tel|mobile|cell|landline)';
const PHONE_HEADER = `${PHONE_KIND}?${PHONE_NOUN}(numbers?|num|no)?${PHONE_KIND}?`;
const PHONE_PATTERNS = {
  phone: new RegExp(`^(${PHONE_HEADER}(value)?|${PHONE_KIND}?number)$`),
  phoneLabel: new RegExp(`^${PHONE_NOUN}(label|type)$`),
  phoneExtension: new RegExp(`^(${PHONE_HEADER}|${PHONE_KIND})?(ext|extension)$`),
};
const FLAG_VALUE_PATTERN = /^(t|f|true|false|y|n|yes|no|0|1)$/i;

/** "Donor First Name" → "firstname"; "E-mail 2 - Value" → "emailvalue". */
function normalizeHeader(header) {
  return splitWords(header.slice(0, MAX_HEADER_LENGTH))
    .join('')
    .replace(/^(donor|contact|contributor|prospect)(?=.)/, '')
    .replace(/(?<!ngp)\d/g, '');
}

function matchHeader(header) {
  const key = normalizeHeader(header);
  const phoneField = Object.keys(PHONE_PATTERNS).find((field) => PHONE_PATTERNS[field].test(key));
  return phoneField ? { field: phoneField, rank: 0 } : KNOWN_HEADERS.get(key);
}

/** Returns the field that `header` names, or undefined. */
export function findHeaderField(header) {
  return matchHeader(header)?.field;
}

/** ActBlue's "Mobile" column says whether a gift was made on a phone. */
function isFlagColumn(records, index) {
  const values = records.map(({ cells }) => cells[index]).filter(Boolean);
  return values.length > 0 && values.every((value) => FLAG_VALUE_PATTERN.test(value));
}

/** Returns a field or null for each column of `table`. */
export function suggestMapping({ headers, records }) {
  const candidates = headers
    .map((header, index) => ({ index, ...matchHeader(header) }))
    .filter(({ field, index }) => field && !(field === 'phone' && isFlagColumn(records, index)))
    .sort((a, b) => a.rank - b.rank);

  const mapping = headers.map(() => null);
  for (const { field, index } of candidates) {
    if (MULTI_COLUMN_FIELDS.includes(field) || !mapping.includes(field)) mapping[index] = field;
  }
  // Beside separate name columns, a full name is redundant.
  const hasNameColumns = mapping.includes('firstName') && mapping.includes('lastName');
  return mapping.map((field) => (field === 'fullName' && hasNameColumns ? null : field));
}

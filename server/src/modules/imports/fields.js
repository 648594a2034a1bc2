/** The CRM system of each field that holds a CRM id. */
export const CRM_SYSTEMS_BY_FIELD = { ngp8Id: 'ngp8', ngp7Id: 'ngp7', campaignDeputyId: 'campaigndeputy' };

/**
 * What a column can be mapped to. `phoneLabel` and `phoneExtension` describe an adjacent `phone` column.
 * `extraNotes` appends "Header: value" to the prep notes.
 */
export const IMPORT_FIELDS = [
  'firstName',
  'lastName',
  'fullName',
  'phone',
  'phoneLabel',
  'phoneExtension',
  'email',
  'employer',
  'occupation',
  'city',
  'state',
  'timeZone',
  'historyText',
  'ask',
  'priority',
  'prepNotes',
  'extraNotes',
  'doNotCall',
  'voicemailConsent',
  ...Object.keys(CRM_SYSTEMS_BY_FIELD),
];

export const REQUIRED_FIELDS = ['firstName', 'lastName', 'phone'];

/** Returns the required fields that no column of `mapping` supplies. `fullName` supplies both names. */
export function getMissingFields(mapping) {
  const mappedFields = mapping.includes('fullName') ? [...mapping, 'firstName', 'lastName'] : mapping;
  return REQUIRED_FIELDS.filter((field) => !mappedFields.includes(field));
}

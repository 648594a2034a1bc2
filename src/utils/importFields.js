/** The user's words for each `ImportField` of the API, grouped as the field sheet lists them. */
export const IMPORT_FIELD_GROUPS = [
  {
    title: 'Name and phone',
    fields: [
      { field: 'firstName', label: 'First name' },
      { field: 'lastName', label: 'Last name' },
      { field: 'fullName', label: 'Full name', hint: 'Split into first and last name' },
      { field: 'phone', label: 'Phone', hint: 'Use it for as many columns as you need' },
      { field: 'phoneLabel', label: 'Phone type', hint: 'Describes the phone column next to it' },
      { field: 'phoneExtension', label: 'Extension', hint: 'Belongs to the phone column next to it' },
    ],
  },
  {
    title: 'For the call',
    fields: [
      { field: 'ask', label: 'Ask' },
      { field: 'priority', label: 'Priority' },
      { field: 'historyText', label: 'Giving history' },
      { field: 'prepNotes', label: 'Prep notes' },
      { field: 'extraNotes', label: 'Add to prep notes', hint: "Added under the column's name" },
    ],
  },
  {
    title: 'About the donor',
    fields: [
      { field: 'email', label: 'Email' },
      { field: 'employer', label: 'Employer' },
      { field: 'occupation', label: 'Occupation' },
      { field: 'city', label: 'City' },
      { field: 'state', label: 'State' },
      { field: 'timeZone', label: 'Time zone' },
      { field: 'doNotCall', label: 'Do not call' },
      { field: 'voicemailConsent', label: 'Voicemail consent' },
    ],
  },
  {
    title: 'Your CRM',
    fields: [
      { field: 'ngp8Id', label: 'NGP 8 VANID' },
      { field: 'ngp7Id', label: 'NGP 7 ID' },
      { field: 'campaignDeputyId', label: 'Campaign Deputy ID' },
    ],
  },
];

export const IMPORT_FIELD_LABELS = Object.fromEntries(
  IMPORT_FIELD_GROUPS.flatMap(({ fields }) => fields.map(({ field, label }) => [field, label])),
);

/** Returns "Choose a column for first name, last name and phone." */
export function describeMissingFields(missingFields) {
  const labels = missingFields.map((field) => IMPORT_FIELD_LABELS[field].toLowerCase());
  const list = [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
  return `Choose a column for ${list}.`;
}

/** Returns the distinct values that `previewRows` have in the column `columnIndex`, on one line. */
export function formatSamples(previewRows, columnIndex) {
  const values = previewRows.map(({ cells }) => cells[columnIndex].replace(/\s+/g, ' ').trim());
  return [...new Set(values.filter(Boolean))].join(' · ') || 'Empty in the first rows';
}

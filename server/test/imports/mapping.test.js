import { beforeEach, describe, expect, it } from 'vitest';
import { createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { BASIC_HEADER, importFile, importRow, listCalls, listContacts, postImport } from './importHelpers.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  ({ staff } = await createTeam(server));
});

/** Imports one row, given as `[header, cell]` pairs, and returns its call. */
async function importPairs(pairs) {
  const batch = await importFile(
    staff,
    [0, 1].map((side) => pairs.map((pair) => pair[side]).join('\t')),
  );
  expect(batch).toMatchObject({ rowsOk: 1, warnings: [] });
  return (await listCalls(staff))[0];
}

const importColumns = (cellsByHeader) => importPairs(Object.entries(cellsByHeader));
const MIRIAM = { firstName: 'Miriam', lastName: 'Okafor' };

describe('suggested mapping', () => {
  it.each([' FIRST_NAME , last-name ,PHONE NUMBER', 'firstName,lastName,Tel.', 'Given Name,Surname,Cell #'])(
    'maps the header %s',
    async (header) => {
      const batch = await importFile(staff, [header, 'Miriam,Okafor,312-555-0142']);

      expect(batch.columns.map((column) => column.field)).toEqual(['firstName', 'lastName', 'phone']);
    },
  );

  it('reads an NGP 8 export', async () => {
    const { contact } = await importColumns({
      VANID: '100200300',
      Last: 'Okafor',
      First: 'Miriam',
      Mid: 'A',
      HomePhone: '3125550141',
      'Preferred Phone': '3125550142',
      'Cell Phone': '3125550142',
      NoCall: '0',
      City: 'Evanston',
      'State/Province': 'IL',
      PreferredEmail: 'miriam@example.com',
      NoEmail: '1',
    });

    expect(contact).toMatchObject({
      ...MIRIAM,
      city: 'Evanston',
      state: 'IL',
      email: 'miriam@example.com',
      doNotCall: false,
      externalRefs: [{ system: 'ngp8', externalId: '100200300' }],
      phones: [
        { label: 'Mobile', e164: '+13125550142' },
        { label: 'Home', e164: '+13125550141' },
      ],
    });
  });

  it('reads a VAN Standard Text export', async () => {
    const { contact } = await importColumns({
      'Voter File VANID': '771',
      mCity: 'Chicago',
      City: 'Evanston',
      LastName: 'Okafor',
      FirstName: 'Miriam',
      'Pref Phone': '3125550142',
      WorkPhone: '3125550143',
      WorkPhoneExt: '12',
    });

    expect(contact).toMatchObject({
      ...MIRIAM,
      city: 'Evanston',
      externalRefs: [],
      phones: [
        { e164: '+13125550142', extension: null },
        { label: 'Work', extension: '12' },
      ],
    });
  });

  it('reads a VAN export job', async () => {
    const { contact } = await importColumns({
      VanID: '88',
      FirstName: 'Miriam',
      LastName: 'Okafor',
      HomePhone: '3125550141',
      IsHomePhoneACellExchange: '0',
      OptInPhone: '3125550142',
      OptInPhoneType: 'Cell',
      StateHouse: '018',
      PollingCity: 'Skokie',
    });

    expect(contact).toMatchObject({
      ...MIRIAM,
      city: null,
      state: null,
      phones: [{ e164: '+13125550141' }, { e164: '+13125550142' }],
    });
  });

  it('reads an ActBlue export, with its repeated headers, and takes no gift for an ask', async () => {
    const call = await importPairs([
      ['Amount', '25.00'],
      ['Donor First Name', 'Miriam'],
      ['Donor Last Name', 'Okafor'],
      ['Donor City', 'Evanston'],
      ['Donor Employer', 'Lakeside Clinic'],
      ['Donor Phone', '3125550142'],
      ['Check Number', '1001'],
      ['Employer City', 'Chicago'],
      ['Fundraiser Contact First Name', 'Ada'],
      ['Reserved', ''],
      ['Reserved', ''],
      ['Mobile', 't'],
      ['Text Message Opt In', 'opt_in'],
    ]);

    expect(call).toMatchObject({
      askCents: null,
      contact: { ...MIRIAM, city: 'Evanston', employer: 'Lakeside Clinic', hasVoicemailConsent: false },
    });
  });

  it.each(['Label', 'Type'])('reads a Google Contacts export with %s columns', async (word) => {
    const { contact } = await importColumns({
      Name: 'Dr. M. Okafor',
      'Given Name': 'Miriam',
      'Family Name': 'Okafor',
      'Organization 1 - Name': 'Lakeside Clinic',
      'E-mail 1 - Value': 'miriam@example.com ::: m@example.org',
      [`Phone 1 - ${word}`]: '* Mobile',
      'Phone 1 - Value': '312-555-0142 ::: 312-555-0143',
      [`Phone 2 - ${word}`]: 'Work Fax',
      'Phone 2 - Value': '312-555-0144',
      [`Phone 3 - ${word}`]: 'Cabin',
      'Phone 3 - Value': '312-555-0145',
    });

    expect(contact).toMatchObject({ ...MIRIAM, employer: 'Lakeside Clinic', email: 'miriam@example.com' });
    expect(contact.phones.map((phone) => phone.label)).toEqual(['Mobile', 'Mobile', 'Cabin']);
  });

  it('reads an Outlook export and ignores its fax columns', async () => {
    const { contact } = await importColumns({
      Title: 'Dr.',
      'First Name': 'Miriam',
      'Last Name': 'Okafor',
      Company: 'Lakeside Clinic',
      'Job Title': 'Surgeon',
      'Business Fax': '312-555-0140',
      'Business Phone': '312-555-0141',
      'Home Phone 2': '312-555-0142',
      'Mobile Phone': '312-555-0143',
      'E-mail Address': '',
      'E-mail 2 Address': 'miriam@example.com',
    });

    expect(contact).toMatchObject({ ...MIRIAM, occupation: 'Surgeon', email: 'miriam@example.com' });
    expect(contact.phones.map((phone) => phone.label)).toEqual(['Work', 'Home', 'Mobile']);
  });

  it('keeps both of two columns named Phone', async () => {
    const { contact } = await importPairs([
      ['Name', 'Miriam Okafor'],
      ['Phone', '3125550142'],
      ['Phone', '3125550143'],
    ]);

    expect(contact.phones).toHaveLength(2);
  });

  it.each([
    ['Miriam Okafor', 'Miriam', 'Okafor'],
    ['Okafor, Miriam A.', 'Miriam', 'Okafor'],
    ['Sen. Ana de la Cruz', 'Ana', 'de la Cruz'],
    ['Mr. and Mrs. Tobias Q. Renner, Jr.', 'Tobias', 'Renner Jr.'],
    ['Mary Ann Voss', 'Mary Ann', 'Voss'],
    ['Van Ma', 'Van', 'Ma'],
  ])('splits the full name %s', async (fullName, firstName, lastName) => {
    const { contact } = await importColumns({ 'Full Name': fullName, Phone: '3125550142' });

    expect(contact).toMatchObject({ firstName, lastName });
  });

  it('leaves an unknown column unmapped', async () => {
    const { batch } = await importRow(staff, { Spouse: 'Daniel' });

    expect(batch.columns[3]).toEqual({ index: 3, header: 'Spouse', field: null });
  });
});

describe('chosen mapping', () => {
  const UNKNOWN_HEADER_LINES = ['Name,Reach at,Spouse', 'Miriam Okafor,312-555-0142,Daniel'];

  it('overrides the suggestion', async () => {
    await importFile(staff, [BASIC_HEADER, 'Okafor,Miriam,312-555-0142'], {
      mapping: ['lastName', 'firstName', 'phone'],
    });

    expect(await listContacts(staff)).toMatchObject([MIRIAM]);
  });

  it('appends any other column to the prep notes', async () => {
    await importFile(
      staff,
      ['Name,Phone,Spouse,Notes,Club', 'Miriam Okafor,312-555-0142,Daniel,Met in May,'],
      {
        mapping: ['fullName', 'phone', 'extraNotes', 'prepNotes', 'extraNotes'],
      },
    );

    expect(await listCalls(staff)).toMatchObject([{ prepNotes: 'Met in May\nSpouse: Daniel' }]);
  });

  it('returns the columns and the preview of a dry run that lacks a required field', async () => {
    expect(await importFile(staff, UNKNOWN_HEADER_LINES, { dryRun: true })).toMatchObject({
      missingFields: ['phone'],
      rowsOk: 0,
      errors: [],
      columns: [{ field: 'fullName' }, { header: 'Reach at', field: null }, { field: null }],
      previewRows: [{ cells: ['Miriam Okafor', '312-555-0142', 'Daniel'], values: MIRIAM }],
    });
  });

  it('refuses an import that lacks a required field', async () => {
    const { status, body } = await postImport(staff, UNKNOWN_HEADER_LINES);

    expect(status).toBe(422);
    expect(body.error).toMatchObject({ code: 'mapping_incomplete', details: { missingFields: ['phone'] } });
  });

  it.each(['[', '["shoeSize"]', '["fullName","phone",null,null]'])(
    'refuses the mapping %s',
    async (mapping) => {
      const { status, body } = await postImport(staff, UNKNOWN_HEADER_LINES, { mapping });

      expect([status, body.error.code]).toEqual([422, 'validation_failed']);
    },
  );
});

import { beforeEach, describe, expect, it } from 'vitest';
import { ContactInputSchema } from '../../src/modules/contacts/schemas.js';
import { createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { importRow } from './importHelpers.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  ({ staff } = await createTeam(server));
});

describe('phones', () => {
  it.each([
    ['(312) 555-0142', '+13125550142', null],
    ['1-312-555-0142', '+13125550142', null],
    ['312.555.0142', '+13125550142', null],
    ['312/555-0142', '+13125550142', null],
    ['3125550142.0', '+13125550142', null],
    ['3.125550142E+09', '+13125550142', null],
    ['="3125550142"', '+13125550142', null],
    ['+44 20 7946 0958', '+442079460958', null],
    ['312-555-0142 x12', '+13125550142', '12'],
    ['312-555-0142, ext. 12', '+13125550142', '12'],
    ['(299) 555-0142', '+12995550142', null],
  ])('normalizes %s', async (cell, e164, extension) => {
    const { contact } = await importRow(staff, { Phone: cell });

    expect(contact.phones).toMatchObject([{ e164, extension }]);
  });

  it.each(['; ', ', ', ' / ', ' or ', '\n', ' '])('keeps two numbers separated by %j', async (separator) => {
    const { contact } = await importRow(staff, { Phone: `312-555-0142${separator}(312) 555-0143` });

    expect(contact.phones).toMatchObject([{ e164: '+13125550142' }, { e164: '+13125550143' }]);
  });

  it.each([
    'cell: 312-555-0142 work: 312-555-0143 fax: 312-555-0144',
    '312-555-0142 (cell), 312-555-0143 (work), 312-555-0144 (fax)',
  ])('takes the labels from the cell %s', async (cell) => {
    const { contact } = await importRow(staff, { Phone: cell });

    expect(contact.phones.map((phone) => phone.label)).toEqual(['Mobile', 'Work']);
  });

  it('imports a row with one usable number and warns about the other', async () => {
    const { batch, contact } = await importRow(staff, { 'Home Phone': '555-0143' });

    expect(contact.phones).toMatchObject([{ e164: '+13125550142' }]);
    expect(batch.warnings).toMatchObject([{ row: 2, code: 'phone_no_area_code' }]);
  });

  it.each([
    ['555-0142', 'no area code'],
    ['3.12555E+09', 'spreadsheet rounded'],
    ['3,12555E+09', 'spreadsheet rounded'],
    ['3.125550000E+09', 'spreadsheet rounded'],
    ['ask her assistant', "isn't a phone number"],
  ])('skips a row with %s and names the cause', async (cell, cause) => {
    const { batch } = await importRow(staff, { Phone: cell });

    expect(batch.errors).toMatchObject([{ row: 2, field: 'phone', reason: expect.stringContaining(cause) }]);
  });
});

describe('required fields', () => {
  it.each([
    ['First Name', 'No first name.'],
    ['Last Name', 'No last name.'],
    ['Phone', 'No phone number.'],
  ])('skips a row with a blank %s', async (header, reason) => {
    const { batch } = await importRow(staff, { [header]: ' ' });

    expect(batch).toMatchObject({ rowsOk: 0, errors: [{ row: 2, code: 'missing_value', reason }] });
  });

  it('skips a row whose name is too long', async () => {
    const { batch } = await importRow(staff, { 'Last Name': 'a'.repeat(101) });

    expect(batch.errors).toMatchObject([{ code: 'name_too_long', field: 'lastName' }]);
  });

  it('accepts the surname Null', async () => {
    expect((await importRow(staff, { 'Last Name': 'Null' })).contact.lastName).toBe('Null');
  });
});

describe('asks', () => {
  it.each(['1000', '$1,000.00', '1.000,00', '1k', '1,000', '1 000', 'USD 1000.0'])(
    'reads %s as $1,000',
    async (cell) => {
      expect((await importRow(staff, { Ask: cell })).call.askCents).toBe(100_000);
    },
  );

  it.each([
    ['max out', 'ask_unreadable'],
    ['500-1000', 'ask_unreadable'],
    ['-500', 'ask_unreadable'],
    ['€500', 'ask_unreadable'],
    ['1.250', 'ask_ambiguous'],
    ['100000.01', 'ask_too_large'],
  ])('imports a row without the ask %s and says so', async (cell, code) => {
    const { batch, call } = await importRow(staff, { Ask: cell });

    expect(call.askCents).toBeNull();
    expect(batch.warnings).toMatchObject([{ row: 2, code, reason: expect.stringContaining(cell) }]);
  });

  it.each(['0', 'N/A', '$ -'])('reads %s as no ask', async (cell) => {
    const { batch, call } = await importRow(staff, { Ask: cell });

    expect([call.askCents, batch.warnings]).toEqual([null, []]);
  });
});

describe('optional fields', () => {
  it('stores each one', async () => {
    const { call } = await importRow(staff, {
      Email: 'Miriam@Example.com',
      Employer: 'Lakeside Clinic',
      Occupation: 'Surgeon',
      City: 'Evanston',
      State: 'IL',
      'Time Zone': 'america/denver',
      'Giving History': '$500 in 2030',
      Priority: 'High',
      'Prep Notes': 'Met in May',
      'Voicemail Consent': 'Yes',
    });

    expect(call).toMatchObject({
      priority: 'high',
      prepNotes: 'Met in May',
      contact: {
        email: 'miriam@example.com',
        employer: 'Lakeside Clinic',
        occupation: 'Surgeon',
        city: 'Evanston',
        state: 'IL',
        timeZone: 'America/Denver',
        historyText: '$500 in 2030',
        hasVoicemailConsent: true,
      },
    });
  });

  it('records who imported a voicemail consent', async () => {
    const { contact } = await importRow(staff, { 'Voicemail Consent': '1' });

    const { rows } = await server.database.$client.query(
      'select voicemail_consent_user_id as "userId" from contacts where id = $1',
      [contact.id],
    );
    expect(rows).toEqual([{ userId: staff.id }]);
  });

  it('reads EST as Eastern time with daylight saving', async () => {
    expect((await importRow(staff, { 'Time Zone': 'EST' })).contact.timeZone).toBe('America/New_York');
  });

  it.each([
    ['Email', 'miriam at example', 'email_invalid'],
    ['Time Zone', 'BST', 'time_zone_unknown'],
    ['Priority', 'soon', 'priority_unknown'],
    ['Voicemail Consent', 'maybe', 'consent_unclear'],
    ['VANID', '1.002E+08', 'crm_id_invalid'],
  ])('imports a row with the %s %s and warns about it', async (header, cell, code) => {
    const { batch } = await importRow(staff, { [header]: cell });

    expect(batch).toMatchObject({ rowsOk: 1, warnings: [{ row: 2, code }] });
  });

  it('shortens values to the limits of the contact API', async () => {
    const numbers = Array.from({ length: 13 }, (_, index) => `312-555-01${10 + index}`);

    const { batch, contact } = await importRow(staff, {
      Phone: numbers.join(';'),
      Employer: `a${'🙂'.repeat(150)}`,
      History: 'h'.repeat(10_001),
    });

    expect(ContactInputSchema.safeParse(contact).error).toBeUndefined();
    expect(batch.warnings.map((warning) => warning.code)).toEqual([
      'text_shortened',
      'text_shortened',
      'too_many_phones',
    ]);
  });
});

describe('do not call', () => {
  it.each([
    ['1', true],
    ['TRUE', true],
    ['asked us to stop', true],
    ['0', false],
    ['', false],
  ])('reads NoCall %j as %s', async (cell, doNotCall) => {
    expect((await importRow(staff, { NoCall: cell })).contact.doNotCall).toBe(doNotCall);
  });

  it('never clears the flag', async () => {
    await importRow(staff, { NoCall: '1' });

    expect((await importRow(staff, { NoCall: '0' })).contact.doNotCall).toBe(true);
  });

  it('extends an opt-out to a number that a later import adds', async () => {
    await importRow(staff, { NoCall: '1' });
    const { contact } = await importRow(staff, { Cell: '312-555-0143' });

    const { body } = await staff.patch(`/contacts/${contact.id}`, { phones: [{ e164: '312-555-0143' }] });

    expect(body.doNotCall).toBe(true);
  });
});

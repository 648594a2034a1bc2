import { beforeEach, describe, expect, it } from 'vitest';
import { createCall, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { BASIC_HEADER, importFile, importRow, listCalls, listContacts } from './importHelpers.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  ({ staff } = await createTeam(server));
});

const MIRIAM_LINE = 'Miriam,Okafor,312-555-0142';
const DANIEL_LINE = 'Daniel,Okafor,(312) 555-0142';
const HOUSEHOLD_LINES = [BASIC_HEADER, MIRIAM_LINE, DANIEL_LINE];
const listFirstNames = async () => (await listContacts(staff)).map((contact) => contact.firstName);

describe('the same phone', () => {
  it('updates a contact that was added by hand', async () => {
    const { contactId } = await createCall(staff, { contact: { phones: [{ e164: '+13125550142' }] } });

    const { batch } = await importRow(staff, { Employer: 'Lakeside Clinic' });

    expect(batch).toMatchObject({ newCount: 0, updatedCount: 1 });
    expect(await listContacts(staff)).toMatchObject([{ id: contactId, employer: 'Lakeside Clinic' }]);
  });

  it('combines two rows of a file into one contact and one call', async () => {
    await importFile(staff, [
      `${BASIC_HEADER},Ask,City,Notes`,
      `${MIRIAM_LINE},500,,Golf`,
      `${MIRIAM_LINE},,Evanston,Parks`,
    ]);

    expect(await listCalls(staff)).toMatchObject([
      { askCents: 50_000, prepNotes: 'Golf\nParks', contact: { city: 'Evanston' } },
    ]);
  });

  it('erases nothing for a blank cell', async () => {
    const cells = {
      Cell: '312-555-0143',
      Email: 'm@example.com',
      Ask: '500',
      Priority: 'low',
      Notes: 'Golf',
      'Voicemail Consent': 'yes',
    };
    const before = await importRow(staff, cells);

    const after = await importRow(
      staff,
      Object.fromEntries(Object.keys(cells).map((header) => [header, ''])),
    );

    expect(after.call).toEqual(before.call);
  });

  it('makes updated values searchable', async () => {
    await importRow(staff, {});
    await importRow(staff, { Employer: 'Lakeside Clinic' });

    const { body } = await staff.get(`/campaigns/${staff.campaignId}/contacts?search=lakes`);

    expect(body.items).toHaveLength(1);
  });

  it('does not match a contact of another campaign', async () => {
    await importRow((await createTeam(server)).staff, {});

    expect((await importRow(staff, {})).batch.newCount).toBe(1);
  });
});

describe('the same phone with a different name', () => {
  it('lists the row in the preview', async () => {
    const batch = await importFile(staff, HOUSEHOLD_LINES, { dryRun: true });

    expect(batch.nameConflicts).toEqual([
      {
        row: 3,
        name: 'Daniel Okafor',
        e164: '+13125550142',
        existingName: 'Miriam Okafor',
        existingRow: 2,
        resolution: 'update',
      },
    ]);
  });

  it('ignores differences in case and accents', async () => {
    const batch = await importFile(staff, [
      BASIC_HEADER,
      'José,Muñoz,312-555-0142',
      'JOSE,MUNOZ,312-555-0142',
    ]);

    expect(batch).toMatchObject({ newCount: 1, nameConflicts: [] });
  });

  it('updates the contact by default, keeps the former name and clears the consent', async () => {
    await importRow(staff, { History: '$500 in 2030', 'Voicemail Consent': 'yes' });

    await importFile(staff, [BASIC_HEADER, DANIEL_LINE]);

    expect(await listContacts(staff)).toMatchObject([
      {
        firstName: 'Daniel',
        historyText: '$500 in 2030\nFormerly listed as Miriam Okafor',
        hasVoicemailConsent: false,
      },
    ]);
  });

  it('clears the consent when a row adds a number', async () => {
    await importRow(staff, { 'Voicemail Consent': 'yes' });

    const { contact } = await importRow(staff, { 'Work Phone': '312-555-0199' });

    expect(contact).toMatchObject({ phones: [{}, {}], hasVoicemailConsent: false });
  });

  it('keeps the former name when a later import replaces the giving history', async () => {
    await importFile(staff, HOUSEHOLD_LINES);

    const { contact } = await importRow(staff, { 'First Name': 'Daniel', History: '$50 in 2031' });

    expect(contact.historyText).toBe('$50 in 2031\nFormerly listed as Miriam Okafor');
  });

  it('keeps separate people when chosen for all rows', async () => {
    await importFile(staff, HOUSEHOLD_LINES, { conflictResolution: 'separate' });

    expect(await listFirstNames()).toEqual(['Daniel', 'Miriam']);
  });

  it('lets the choice for one row override the choice for all', async () => {
    await importFile(staff, [...HOUSEHOLD_LINES, 'Mimi,Okafor,312-555-0142'], {
      conflictResolution: 'separate',
      rowResolutions: { 4: 'update' },
    });

    expect(await listFirstNames()).toEqual(['Daniel', 'Mimi']);
  });

  it.each(['update', 'separate'])(
    'changes nothing when a file first imported with %s is sent again',
    async (conflictResolution) => {
      await importFile(staff, HOUSEHOLD_LINES, { conflictResolution });
      const calls = await listCalls(staff);

      await importFile(staff, HOUSEHOLD_LINES);

      expect(await listCalls(staff)).toEqual(calls);
    },
  );

  it('changes nothing when a file is sent again with the same mixed choices', async () => {
    const lines = [...HOUSEHOLD_LINES, 'Mimi,Okafor,312-555-0142'];
    await importFile(staff, lines, { rowResolutions: { 3: 'separate' } });
    const calls = await listCalls(staff);

    await importFile(staff, lines, { rowResolutions: { 3: 'separate' } });

    expect(await listCalls(staff)).toEqual(calls);
  });
});

describe('CRM ids', () => {
  const HEADER = `${BASIC_HEADER},VANID`;

  it('matches the id before the phone', async () => {
    await importFile(staff, [HEADER, `${MIRIAM_LINE},101`, 'Tobias,Renner,312-555-0150,']);

    await importFile(staff, [HEADER, 'Miriam,Okafor,312-555-0150,101']);

    expect(await listContacts(staff)).toMatchObject([
      { firstName: 'Miriam', phones: [{ e164: '+13125550142' }, { e164: '+13125550150' }] },
      { firstName: 'Tobias', externalRefs: [] },
    ]);
  });

  it('never merges rows with different ids', async () => {
    const batch = await importFile(staff, [
      HEADER,
      `${MIRIAM_LINE},101`,
      `${DANIEL_LINE},102`,
      `${MIRIAM_LINE},103`,
    ]);

    expect(batch).toMatchObject({ newCount: 3, nameConflicts: [] });
  });

  it('adds the id of a second CRM to a contact', async () => {
    await importRow(staff, { VANID: '101.0' });

    const { contact } = await importRow(staff, { 'Campaign Deputy ID': 'p-7' });

    expect(contact.externalRefs).toEqual([
      { system: 'ngp8', externalId: '101' },
      { system: 'campaigndeputy', externalId: 'p-7' },
    ]);
  });

  it.each(['100,200,301', '100.200.301', '100 200 301'])('reads the grouped id %s', async (cell) => {
    const { contact } = await importRow(staff, { VANID: cell });

    expect(contact.externalRefs).toEqual([{ system: 'ngp8', externalId: '100200301' }]);
  });

  it('warns when an id renames a contact', async () => {
    await importRow(staff, { VANID: '101' });

    const { batch } = await importRow(staff, { VANID: '101', 'Last Name': 'Voss', Phone: '312-555-0160' });

    expect(batch).toMatchObject({ updatedCount: 1, warnings: [{ code: 'renamed_by_crm_id' }] });
  });
});

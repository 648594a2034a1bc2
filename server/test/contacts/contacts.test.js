import { beforeAll, describe, expect, it } from 'vitest';
import { createCall, createCallList, createTeam, requireSuccess, saveResult } from '../support/factories.js';
import { listAllPages } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function searchLastNames(member, search) {
  const path = `/campaigns/${member.campaignId}/contacts?${new URLSearchParams({ search })}`;
  return requireSuccess(await member.get(path)).items.map((contact) => contact.lastName);
}

describe('search', () => {
  let staff;

  beforeAll(async () => {
    ({ staff } = await createTeam(server));
    for (const contact of [
      { firstName: 'José', lastName: 'Muñoz', phones: [{ e164: '+17735550142' }], email: 'pepe@example.org' },
      { firstName: 'Mary-Kate', lastName: 'O’Brien', employer: 'AT&T' },
      { firstName: 'Søren', lastName: 'Wałęsa' },
      { firstName: '明', lastName: '王' },
    ]) {
      await createCall(staff, { contact });
    }
  });

  it.each([
    ['jose munoz', 'Muñoz'],
    ['MUÑ', 'Muñoz'],
    ['Munoz, Jo', 'Muñoz'],
    ['pepe@example.org', 'Muñoz'],
    ['(773) 555-0142', 'Muñoz'],
    ['+1 773 555 0142', 'Muñoz'],
    ['773.555', 'Muñoz'],
    ['555-0142', 'Muñoz'],
    ['0142', 'Muñoz'],
    ["o'brien", 'O’Brien'],
    ['obrien', 'O’Brien'],
    ['kate', 'O’Brien'],
    ['at&t', 'O’Brien'],
    ['soren walesa', 'Wałęsa'],
    ['Søren', 'Wałęsa'],
    ['王', '王'],
  ])('finds %s', async (search, lastName) => {
    expect(await searchLastNames(staff, search)).toEqual([lastName]);
  });

  it.each(['%', '_', "'", '\\', ':*', '!x & (', '()', '🙂', 'jose brien'])(
    'finds nobody for %s',
    async (search) => {
      expect(await searchLastNames(staff, search)).toEqual([]);
    },
  );

  it("does not find another campaign's contact", async () => {
    const { owner } = await createTeam(server);
    expect(await searchLastNames(owner, 'jose')).toEqual([]);
  });
});

it.each(['', 'okafor'])('pages through contacts with the same name for the search "%s"', async (search) => {
  const { campaign, staff, calls } = await createCallList(server, 5);
  const items = await listAllPages(staff, `/campaigns/${campaign.id}/contacts?limit=2&search=${search}`);
  expect(items.map((contact) => contact.id)).toEqual(calls.map((call) => call.contactId).sort());
});

describe('editing a contact', () => {
  it('changes only the given field', async () => {
    const { principal, call } = await createCallList(server);
    const { body } = await principal.patch(`/contacts/${call.contactId}`, { employer: 'Lakeside Steel' });
    expect(body).toEqual({ ...call.contact, employer: 'Lakeside Steel' });
  });

  it('updates the search index', async () => {
    const { staff, call } = await createCallList(server);
    await staff.patch(`/contacts/${call.contactId}`, { lastName: 'Lindqvist' });
    expect(await searchLastNames(staff, 'miriam lind')).toEqual(['Lindqvist']);
  });

  it('keeps the flag of a wrong number', async () => {
    const { principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'wrong_number' });
    const phones = [{ e164: call.contact.phones[0].e164 }, { e164: '773-555-0199' }];
    const { body } = await principal.patch(`/contacts/${call.contactId}`, { phones });
    expect(body.phones.map((phone) => phone.isWrongNumber)).toEqual([true, false]);
  });

  it.each([[{ phones: [] }], [{ firstName: ' ' }], [{ timeZone: 'Mars/Olympus' }], [{ email: 'miriam' }]])(
    'refuses %j',
    async (patch) => {
      const { staff, call } = await createCallList(server);
      const { body } = await staff.patch(`/contacts/${call.contactId}`, patch);
      expect(Object.keys(body.error.fields)).toEqual(Object.keys(patch));
    },
  );
});

import { describe, expect, it } from 'vitest';
import {
  buildProfile,
  checkProfile,
  listInboxCalls,
  pairBrowser,
  pushProfile,
} from '../support/extension.js';
import {
  createCall,
  createSession,
  createTeam,
  generatePhoneNumber,
  saveResult,
} from '../support/factories.js';
import { assignCalls, getHome, listCalls } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const EXTERNAL_REF = { system: 'ngp7', externalId: '4410' };

async function createPairedTeam() {
  const team = await createTeam(server);
  return { ...team, browser: await pairBrowser(server, team.staff) };
}

/** Returns a paired team with a `call` to a stored contact, and a `profile` with its name and number. */
async function createKnownContact(contact) {
  const team = await createPairedTeam();
  const call = await createCall(team.staff, { contact });
  return { ...team, call, profile: buildProfile({ phones: [{ e164: call.contact.phones[0].e164 }] }) };
}

describe('a pushed profile', () => {
  it('becomes a call in the inbox', async () => {
    const { staff, browser } = await createPairedTeam();
    const phones = [{ label: 'Mobile', e164: '(773) 555-0142' }];
    const fields = { askCents: 250_000, prepNotes: 'Hosted in May' };

    await pushProfile(browser, buildProfile({ ...fields, phones, externalRef: EXTERNAL_REF }));

    expect(await listInboxCalls(staff)).toMatchObject([
      {
        ...fields,
        source: 'extension',
        contact: { phones: [{ label: 'Mobile', e164: '+17735550142' }], externalRefs: [EXTERNAL_REF] },
      },
    ]);
  });

  it('is added once by concurrent requests', async () => {
    const { staff, browser } = await createPairedTeam();
    const profile = buildProfile({ isRepeatAllowed: true });
    await Promise.all([pushProfile(browser, profile), pushProfile(browser, profile)]);
    expect(await listInboxCalls(staff)).toHaveLength(1);
  });

  it('is announced to staff', async () => {
    const { staff, browser } = await createPairedTeam();
    const socket = await subscribeSocket(server.url, staff);
    await pushProfile(browser);
    const [{ contactId }] = await listInboxCalls(staff);
    expect((await socket.waitForMessage('calls.changed')).contactIds).toEqual([contactId]);
  });

  it('counts as an inbox call and as an unassigned call', async () => {
    const { staff, browser } = await createKnownContact();
    await pushProfile(browser);
    expect((await getHome(staff)).staff).toMatchObject({ inboxCallCount: 1, unassignedCallCount: 2 });
  });

  it('is hidden from a principal', async () => {
    const { principal, browser } = await createPairedTeam();
    await pushProfile(browser);
    expect(await listInboxCalls(principal)).toEqual([]);
  });

  it('leaves the inbox when it is assigned', async () => {
    const { staff, browser } = await createPairedTeam();
    const session = await createSession(staff);
    await pushProfile(browser);
    await assignCalls(staff, await listInboxCalls(staff), session);
    expect([(await listInboxCalls(staff)).length, (await listCalls(staff, session)).length]).toEqual([0, 1]);
  });

  it('can be added again after it was discarded', async () => {
    const { staff, browser } = await createPairedTeam();
    const profile = buildProfile();
    await pushProfile(browser, profile);
    await staff.delete(`/calls/${(await listInboxCalls(staff))[0].id}`);
    expect((await pushProfile(browser, profile)).status).toBe(204);
  });

  it.each([
    [[], { phones: 'required' }],
    [[{ e164: '555-0142' }], { 'phones.0.e164': 'invalid_phone' }],
  ])('is refused with the phones %j', async (phones, expectedFields) => {
    const { browser } = await createPairedTeam();
    expect((await pushProfile(browser, buildProfile({ phones }))).body.error.fields).toEqual(expectedFields);
  });

  it('is refused if its number opted out under another name', async () => {
    const { staff, browser, call, profile } = await createKnownContact({ firstName: 'Chidi' });
    await staff.put(`/contacts/${call.contactId}/do-not-call`);
    expect((await pushProfile(browser, profile)).body.error.code).toBe('do_not_call');
  });

  it('is refused while the contact has an open call', async () => {
    const { browser, profile } = await createKnownContact();
    expect((await pushProfile(browser, profile)).body.error).toMatchObject({
      code: 'already_listed',
      details: { listedIn: 'unassigned' },
    });
  });

  it('is accepted once the earlier call is completed', async () => {
    const { staff, browser, call, profile } = await createKnownContact();
    await saveResult(staff, call, { outcome: 'declined' });
    expect((await pushProfile(browser, profile)).status).toBe(204);
  });
});

describe('matching', () => {
  it('finds a contact by CRM id despite another name and number', async () => {
    const { browser } = await createPairedTeam();
    await pushProfile(browser, buildProfile({ externalRef: EXTERNAL_REF }));
    const profile = buildProfile({ firstName: 'Mimi', externalRef: EXTERNAL_REF });
    expect((await checkProfile(browser, profile)).listedIn).toBe('inbox');
  });

  it('finds a contact by number and name, ignoring case and accents', async () => {
    const { staff, browser, call, profile } = await createKnownContact();
    await pushProfile(browser, { ...profile, firstName: 'MÍRIAM', isRepeatAllowed: true });
    expect(await listInboxCalls(staff)).toMatchObject([{ contactId: call.contactId }]);
  });

  it('keeps another name on the same number separate', async () => {
    const { staff, browser, profile } = await createKnownContact();
    await pushProfile(browser, { ...profile, firstName: 'Chidi' });
    expect(await listInboxCalls(staff)).toMatchObject([{ contact: { firstName: 'Chidi' } }]);
  });

  it('keeps another CRM id with the same name and number separate', async () => {
    const { staff, browser } = await createPairedTeam();
    const profile = buildProfile({ externalRef: EXTERNAL_REF });
    await pushProfile(browser, profile);
    await pushProfile(browser, { ...profile, externalRef: { ...EXTERNAL_REF, externalId: '4411' } });
    expect(await listInboxCalls(staff)).toHaveLength(2);
  });

  it('fills blank details and adds numbers without changing what staff entered', async () => {
    const storedFields = { employer: 'Okafor & Lane LLP', historyText: '$500 in 2030' };
    const { staff, browser, profile } = await createKnownContact(storedFields);
    const addedPhone = { e164: generatePhoneNumber() };
    const pageFields = { phones: [addedPhone, ...profile.phones], employer: 'Self', email: 'm@example.com' };

    await pushProfile(browser, { ...profile, ...pageFields, isRepeatAllowed: true });

    expect((await listInboxCalls(staff))[0].contact).toMatchObject({
      ...storedFields,
      email: 'm@example.com',
      phones: [...profile.phones, addedPhone],
    });
  });

  it("ignores another campaign's contacts", async () => {
    const { profile } = await createKnownContact();
    const { browser } = await createPairedTeam();
    expect((await checkProfile(browser, profile)).listedIn).toBeNull();
  });
});

it('reports the status of a profile without any contact data', async () => {
  const { staff, browser, call, profile } = await createKnownContact();
  await assignCalls(staff, [call], await createSession(staff));
  expect(await checkProfile(browser, profile)).toEqual({
    campaignName: 'Alvarez for Senate',
    hasPhone: true,
    hasCrmDetails: false,
    isDoNotCall: false,
    listedIn: 'session',
  });
});

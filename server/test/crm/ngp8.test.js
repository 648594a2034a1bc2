import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { receiveText } from '../../src/modules/texts/inbound.js';
import { createCall, createCallList, saveResult } from '../support/factories.js';
import {
  createConnectedList,
  listJobs,
  listJobStates,
  PLEDGE,
  runJobsAfter,
  setExternalId,
  setUpCrmServer,
} from './crmSupport.js';

const server = await setUpCrmServer();

const listResultNames = (person) => person.canvassResponses.map(({ name }) => name);

/** Saves and sends `result`. Returns the connected list with the `attempt` and the CRM's `person`. */
async function syncResult(result = PLEDGE) {
  const list = await createConnectedList(server);
  const { attempt } = await saveResult(list.principal, list.call, result);
  await server.runDueJobs();
  return { ...list, attempt, person: list.account.people[0] };
}

async function syncCorrection({ principal, call, attempt }, fields) {
  await saveResult(principal, call, { ...PLEDGE, attemptId: attempt.id, revision: 2, ...fields });
  await server.runDueJobs();
}

const putNotes = ({ staff, attempt }, text) =>
  staff.put(`/attempts/${attempt.id}/notes`, { text, clientId: randomUUID() });

describe('a result', () => {
  it('creates no job without a CRM', async () => {
    const { staff, call } = await createCallList(server);
    await saveResult(staff, call, PLEDGE);
    expect(await listJobs(staff)).toEqual([]);
  });

  it('creates one job for a repeated upload', async () => {
    const { staff, principal, call, attempt } = await syncResult();
    await saveResult(principal, call, { ...PLEDGE, attemptId: attempt.id });
    expect(await listJobStates(staff)).toEqual(['done']);
  });

  it('is written as a note with the pledge', async () => {
    const { person, attempt } = await syncResult();
    expect(person.notes.map(({ text }) => text.split('\n'))).toEqual([
      [
        'Call by Elena Alvarez on Jun 11, 2031 at 2:00 PM: Pledged.',
        'Pledge: $2,500, expected by Jul 1, 2031.',
        'Hosts in May.',
        `[Pledgeline ${attempt.id.slice(0, 8)}-r1]`,
      ],
    ]);
  });

  it('is never posted as a contribution', async () => {
    const { staff, account } = await syncResult({ ...PLEDGE, isPaid: true });
    expect(await listJobStates(staff)).toEqual(['done']);
    expect(account.requests.join()).not.toContain('contributions');
  });

  it('has the dialed number', async () => {
    const { person, call } = await syncResult();
    expect(person.canvassResponses[0].phone.phoneNumber).toBe(call.contact.phones[0].e164.slice(2));
  });

  it.each([
    ['declined', 'Canvassed'],
    ['no_answer', 'Not Home'],
    ['voicemail', 'Left Message'],
    ['wrong_number', 'Wrong Number'],
    ['refused', 'Refused'],
  ])('%s gets the result code %s', async (outcome, expectedName) => {
    expect(listResultNames((await syncResult({ outcome })).person)).toEqual([expectedName]);
  });

  it("uses the account's own id for a result code", async () => {
    const { staff, call, account } = await createConnectedList(server);
    account.resultCodes = [{ resultCodeId: 205, name: 'Contacted' }];
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(account.people[0].canvassResponses).toMatchObject([{ resultCodeId: 205 }]);
  });

  it('names a result code that the account lacks', async () => {
    const { staff, call, account } = await createConnectedList(server);
    account.resultCodes = [];
    await saveResult(staff, call, { outcome: 'refused' });
    await server.runDueJobs();
    expect(await listJobs(staff)).toMatchObject([
      { state: 'error', lastError: 'result_code_missing', errorDetail: 'Refused' },
    ]);
  });

  it.each(['word ', 'x', '🎉'])('splits long notes of %s without losing text', async (unit) => {
    const notes = unit.repeat(9000 / unit.length).trim();
    const { person } = await syncResult({ ...PLEDGE, notes });
    const parts = person.notes.map(({ text }) => text.replace(/\n\[Pledgeline .+, part \d of 2\]$/, ''));
    expect(parts.map((part) => part.isWellFormed())).toEqual([true, true]);
    expect(parts.join('')).toContain(notes);
  });
});

describe('the person', () => {
  it('is stored on the contact after matching', async () => {
    const { staff, call, person } = await syncResult();
    const { body } = await staff.get(`/contacts/${call.contactId}`);
    expect(body.externalRefs).toEqual([{ system: 'ngp8', externalId: String(person.vanId) }]);
  });

  it('is found by a known id without matching', async () => {
    const { staff, call, fake, apiKey, account } = await createConnectedList(server);
    const person = fake.addPerson(apiKey, { firstName: 'Mimi', lastName: 'Lane' });
    await setExternalId(server, call.contactId, 'ngp8', person.vanId);
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(account.people).toMatchObject([{ vanId: person.vanId, notes: [{}] }]);
  });

  it('is matched again if the known id is gone', async () => {
    const { staff, fake, apiKey, account } = await createConnectedList(server);
    const person = fake.addPerson(apiKey, { emails: [{ email: 'miriam@example.com' }] });
    const call = await createCall(staff, { contact: { email: 'miriam@example.com' } });
    await setExternalId(server, call.contactId, 'ngp8', 1);
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(account.people).toMatchObject([{ vanId: person.vanId, notes: [{}] }]);
  });

  it('is suppressed once for do-not-call', async () => {
    const { staff, call, person } = await syncResult();
    await staff.put(`/contacts/${call.contactId}/do-not-call`);
    await staff.put(`/contacts/${call.contactId}/do-not-call`);
    await server.runDueJobs();
    expect(person.suppressions).toEqual([{ suppressionCode: 'NC' }]);
  });
});

it('suppresses calls to a contact who replies STOP', async () => {
  const { campaign, call, person } = await syncResult();
  const from = call.contact.phones[0].e164;
  await receiveText(server.context, {
    providerId: randomUUID(),
    from,
    to: campaign.callerIdE164,
    body: 'STOP',
  });
  await server.runDueJobs();
  expect(person.suppressions).toEqual([{ suppressionCode: 'NC' }]);
});

describe('a correction', () => {
  it('adds a note', async () => {
    const list = await syncResult();
    await syncCorrection(list, { pledgeCents: 100_000 });
    expect(list.person.notes[1].text).toMatch(/^Correction of the call.+Pledge: \$1,000.+-r2\]$/s);
  });

  it('posts no contact result for the same outcome', async () => {
    const list = await syncResult();
    await syncCorrection(list, { pledgeCents: 100_000 });
    expect(list.account.requests.filter((request) => /^POST .+canvassResponses/.test(request))).toHaveLength(
      1,
    );
  });

  it('posts a contact result for a changed outcome', async () => {
    const list = await syncResult();
    await syncCorrection(list, { outcome: 'refused' });
    expect(listResultNames(list.person)).toEqual(['Canvassed', 'Refused']);
  });
});

describe('notes typed after the sync', () => {
  it('add one note once the typing has ended', async () => {
    const list = await syncResult();
    await putNotes(list, 'Hosts in');
    await server.runDueJobs();
    await putNotes(list, 'Hosts in June.');
    await runJobsAfter(server, 1);
    expect(list.person.notes.slice(1)).toMatchObject([
      { text: expect.stringMatching(/^Updated notes.+Hosts in June\./s) },
    ]);
  });

  it('add nothing if a correction has sent them', async () => {
    const list = await syncResult();
    await syncCorrection(list, { notes: 'Hosts in June.' });
    await runJobsAfter(server, 1);
    expect((await listJobs(list.staff)).map(({ kind }) => kind)).toEqual(['result', 'correction']);
  });
});

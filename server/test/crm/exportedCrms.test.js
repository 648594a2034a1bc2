import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { createCall, createTeam, requireSuccess, saveResult } from '../support/factories.js';
import {
  createConnectedList,
  generateKey,
  listJobs,
  listJobStates,
  PLEDGE,
  postIntegration,
  runJobsAfter,
  setExternalId,
  setUpCrmServer,
} from './crmSupport.js';

const server = await setUpCrmServer();

async function syncResult({ staff, call }, result = PLEDGE) {
  await saveResult(staff, call, result);
  await server.runDueJobs();
}

async function getExport({ staff, integration }) {
  const file = requireSuccess(
    await staff.get(`/campaigns/${staff.campaignId}/crm-export?system=${integration.system}`),
  );
  return { ...file, rows: Papa.parse(file.text, { header: true }).data };
}

const confirmExport = (member, { jobIds }) =>
  member.post(`/campaigns/${member.campaignId}/crm-export/confirm`, { jobIds });

it('creates one job for each connected CRM', async () => {
  const list = await createConnectedList(server, 'ngp7');
  await postIntegration(list.staff, { system: 'ngp8', apiKey: generateKey() });
  await syncResult(list);
  const entries = (await listJobs(list.staff)).map(({ target, state }) => [target, state]);
  expect(entries.toSorted()).toEqual([
    ['ngp7', 'awaiting_export'],
    ['ngp8', 'done'],
  ]);
});

describe('NGP 7', () => {
  it('gets no contact whose id is known', async () => {
    const list = await createConnectedList(server, 'ngp7');
    await setExternalId(server, list.call.contactId, 'ngp7', 'VN97A11GJ53');
    await syncResult(list);
    expect(list.account.people).toEqual([]);
    expect((await getExport(list)).rows).toMatchObject([{ 'CRM ID': 'VN97A11GJ53' }]);
  });

  it('explains a refusal that is a bare array', async () => {
    const { staff } = await createConnectedList(server, 'ngp7');
    await syncResult({ staff, call: await createCall(staff, { contact: { firstName: 'R2' } }) });
    expect(await listJobs(staff)).toMatchObject([
      { state: 'error', errorDetail: 'First name may not contain numbers' },
    ]);
  });
});

describe('Campaign Deputy', () => {
  const createList = () => createConnectedList(server, 'campaigndeputy');

  it("gets the person once in the outcome's list", async () => {
    const list = await createList();
    await syncResult(list);
    await syncResult(list);
    const members = [{ personId: list.account.people[0].id }];
    expect(list.account.lists).toMatchObject([{ name: 'Pledgeline: Pledged', members }]);
  });

  it('matches a person on a later page by name and email', async () => {
    const { staff, fake, apiKey, account } = await createList();
    const name = { givenName: 'MIRIAM', familyName: 'Okafor' };
    const { id } = fake.addPerson(apiKey, { name, primaryEmailAddress: 'miriam@example.com' });
    for (let index = 0; index < 30; index += 1) fake.addPerson(apiKey, { name });
    await syncResult({ staff, call: await createCall(staff, { contact: { email: 'miriam@example.com' } }) });
    expect(account.lists[0].members).toEqual([{ personId: id }]);
  });

  it('follows an id that an edit has replaced', async () => {
    const list = await createList();
    await syncResult(list);
    const { id } = list.fake.editPerson(list.account.people[0], { name: { givenName: 'Mimi' } });
    await syncResult(list, { outcome: 'refused' });
    expect((await getExport(list)).rows.map((row) => row['CRM ID'])).toEqual([id, id]);
  });

  it('gets no second person after a 500 that created one', async () => {
    const list = await createList();
    list.account.hiddenReadCount = 0;
    list.fake.injectFault(list.apiKey, { request: 'PUT /people', status: 500, isApplied: true });
    await syncResult(list);
    await runJobsAfter(server, 1);
    expect(await listJobStates(list.staff)).toEqual(['awaiting_export']);
    expect(list.account.people).toHaveLength(1);
  });

  it('gets no second person while the first is not readable yet', async () => {
    const list = await createList();
    list.fake.injectFault(list.apiKey, { request: 'PUT /people', status: 500, isApplied: true });
    await syncResult(list);
    await list.staff.post(`/campaigns/${list.campaign.id}/sync-jobs/retry`);
    await server.runDueJobs();
    expect(await listJobs(list.staff)).toMatchObject([{ state: 'queued', lastError: 'person_pending' }]);
    expect(list.account.people).toHaveLength(1);
  });
});

describe('the export', () => {
  async function createExportedList(result) {
    const list = await createConnectedList(server, 'ngp7');
    await syncResult(list, result);
    return { ...list, file: await getExport(list) };
  }

  it("has the result under the CRM's id", async () => {
    const { file, account } = await createExportedList();
    expect(file.rows).toMatchObject([
      {
        'CRM ID': account.people[0].contactId,
        Result: 'Pledged',
        'Pledge amount': '2500.00',
        'Pledge date': '2031-07-01',
        Notes: 'Hosts in May.',
      },
    ]);
  });

  it('has a row for do-not-call', async () => {
    const list = await createConnectedList(server, 'ngp7');
    await list.staff.put(`/contacts/${list.call.contactId}/do-not-call`);
    await server.runDueJobs();
    expect((await getExport(list)).rows).toMatchObject([{ Entry: 'Do not call', 'Last name': 'Okafor' }]);
  });

  it.each(['=1+1', '+1 guest', '-2', '@home', '=1+1\nsecond line'])('keeps %j as text', async (notes) => {
    const { file } = await createExportedList({ ...PLEDGE, notes });
    expect(file.rows[0].Notes).toBe(`'${notes}`);
  });

  it('is counted on Home until it is confirmed', async () => {
    const { staff } = await createExportedList();
    expect((await staff.get(`/campaigns/${staff.campaignId}/home`)).body.staff.awaitingExportCount).toBe(1);
  });

  it('finishes only the jobs that were in the file', async () => {
    const list = await createExportedList();
    await syncResult(list, { outcome: 'refused' });
    await confirmExport(list.staff, list.file);
    expect(await listJobStates(list.staff)).toEqual(['done', 'awaiting_export']);
  });

  it('cannot be confirmed by another campaign', async () => {
    const { staff, file } = await createExportedList();
    await confirmExport((await createTeam(server)).staff, file);
    expect(await listJobStates(staff)).toEqual(['awaiting_export']);
  });
});

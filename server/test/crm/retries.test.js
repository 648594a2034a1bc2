import { describe, expect, it, vi } from 'vitest';
import { LEASE_DURATION_MIN } from '../../src/modules/sync/jobStates.js';
import { runSyncQueue } from '../../src/modules/sync/tasks.js';
import { generateEmail, postSignUp } from '../support/accounts.js';
import { createTeam, saveResult } from '../support/factories.js';
import { subscribeSocket } from '../support/socketClient.js';
import {
  createConnectedList,
  getReplacementKey,
  listIntegrations,
  listJobs,
  listJobStates,
  PLEDGE,
  postIntegration,
  postJobAction,
  runJobsAfter,
  setUpCrmServer,
} from './crmSupport.js';

const server = await setUpCrmServer();

const NOTE_REQUEST = 'POST .+/notes';
const countNoteRequests = ({ requests }) => requests.filter((line) => line.match(NOTE_REQUEST)).length;

/** Saves a pledge and runs its job, whose note request meets `fault`. */
async function sendWithFault(fault) {
  const list = await createConnectedList(server);
  list.fake.injectFault(list.apiKey, { request: NOTE_REQUEST, ...fault });
  await saveResult(list.staff, list.call, PLEDGE);
  await server.runDueJobs();
  return { ...list, job: (await listJobs(list.staff))[0] };
}

async function sendWithRevokedKey() {
  const list = await createConnectedList(server);
  list.fake.revokeKey(list.apiKey);
  await saveResult(list.staff, list.call, PLEDGE);
  await server.runDueJobs();
  return list;
}

describe('a failing CRM', () => {
  it('is retried after 1, 5, 30 and 120 minutes', async () => {
    const { account } = await sendWithFault({ status: 502, count: Infinity });
    const requestCounts = [];
    for (const delayMin of [1, 5, 30, 120]) {
      await runJobsAfter(server, delayMin - 0.5);
      const countBeforeDueTime = countNoteRequests(account);
      await runJobsAfter(server, 0.5);
      requestCounts.push([countBeforeDueTime, countNoteRequests(account)]);
    }
    expect(requestCounts).toEqual([
      [1, 2],
      [2, 3],
      [3, 4],
      [4, 5],
    ]);
  });

  it('gives an error after the fourth retry', async () => {
    const { staff } = await sendWithFault({ status: 502, count: Infinity });
    for (const delayMin of [1, 5, 30, 120]) await runJobsAfter(server, delayMin);
    expect(await listJobs(staff)).toMatchObject([
      { state: 'error', tries: 4, lastError: 'unavailable', nextRunAt: null },
    ]);
  });

  it.each([
    [400, 'error', 'rejected'],
    [403, 'error', 'not_permitted'],
    [408, 'queued', 'timeout'],
    [429, 'queued', 'rate_limited'],
  ])('with status %i leaves the job in %s', async (status, state, lastError) => {
    expect((await sendWithFault({ status })).job).toMatchObject({ state, lastError, tries: 0 });
  });
});

it('runs a sync job after the other due jobs', async () => {
  const { staff, call, fake, apiKey } = await createConnectedList(server);
  const email = generateEmail();
  let wasCodeSentFirst;
  const onRequest = () => (wasCodeSentFirst = server.sentEmails.some(({ to }) => to === email));
  fake.injectFault(apiKey, { request: NOTE_REQUEST, isApplied: true, onRequest });
  await saveResult(staff, call, PLEDGE);
  await postSignUp(server, { email });
  await server.runDueJobs();
  expect(wasCodeSentFirst).toBe(true);
});

describe('a resend', () => {
  it('adds no second note after a 500 that applied the write', async () => {
    const { staff, account } = await sendWithFault({ status: 500, isApplied: true });
    await runJobsAfter(server, 1);
    expect(await listJobStates(staff)).toEqual(['done']);
    expect(account.people[0].notes).toHaveLength(1);
  });

  it('finds its note on a later page', async () => {
    const { account } = await sendWithFault({ status: 500, isApplied: true });
    account.people[0].notes.unshift(...Array(60).fill({ text: 'An older note' }));
    await runJobsAfter(server, 1);
    expect(account.people[0].notes).toHaveLength(61);
  });

  it('adds the note after a 500 that did not apply it', async () => {
    const { account } = await sendWithFault({ status: 500 });
    await runJobsAfter(server, 1);
    expect(account.people[0].notes).toHaveLength(1);
  });

  it('adds no second person', async () => {
    const { account } = await sendWithFault({ request: 'findOrCreate', status: 500, isApplied: true });
    await runJobsAfter(server, 1);
    expect(account.people).toMatchObject([{ notes: [{}] }]);
  });
});

describe('the jobs of one contact', () => {
  it('wait for an earlier job that is being retried', async () => {
    const { staff, call, account } = await sendWithFault({ status: 502 });
    await saveResult(staff, call, { outcome: 'refused' });
    await server.runDueJobs();
    expect((await listJobs(staff))[1]).toMatchObject({ state: 'queued', isBlocked: true });
    await runJobsAfter(server, 1);
    expect(account.people[0].canvassResponses.map(({ name }) => name)).toEqual(['Canvassed', 'Refused']);
  });

  it('create one person when workers run at once', async () => {
    const { staff, call, integration, account } = await createConnectedList(server);
    await saveResult(staff, call, { outcome: 'no_answer' });
    await saveResult(staff, call, PLEDGE);
    const queue = { integrationId: integration.id, contactId: call.contactId };
    await Promise.all([1, 2, 3].map(() => runSyncQueue(server.context, queue)));
    await server.runDueJobs();
    expect(account.requests.filter((line) => line.endsWith('findOrCreate'))).toHaveLength(1);
    expect(account.people[0].notes).toHaveLength(2);
  });

  it('are not continued by a worker whose lease has expired', async () => {
    const { staff, call, fake, apiKey, integration, account } = await createConnectedList(server);
    let resumeWorker;
    const onRequest = () => new Promise((resolve) => (resumeWorker = resolve));
    fake.injectFault(apiKey, { request: 'findOrCreate', isApplied: true, onRequest });
    await saveResult(staff, call, PLEDGE);
    const stalledRun = runSyncQueue(server.context, {
      integrationId: integration.id,
      contactId: call.contactId,
    });
    await vi.waitUntil(() => resumeWorker, { timeout: 10_000 });
    await runJobsAfter(server, LEASE_DURATION_MIN);
    resumeWorker();
    await stalledRun;
    expect(account.people[0].notes).toHaveLength(1);
  });
});

describe('a revoked key', () => {
  it('fails the job at once and invalidates the integration', async () => {
    const { staff } = await sendWithRevokedKey();
    expect(await listJobs(staff)).toMatchObject([{ state: 'error', lastError: 'key_rejected' }]);
    expect(await listIntegrations(staff)).toMatchObject([{ status: 'invalid', errorCount: 1 }]);
  });

  it('refuses a retry', async () => {
    const { staff } = await sendWithRevokedKey();
    const [job] = await listJobs(staff);
    expect((await postJobAction(staff, job, 'retry')).body.error.code).toBe('integration_invalid');
  });

  it('is replaced by a key that sends the results saved meanwhile too', async () => {
    const { staff, call, apiKey } = await sendWithRevokedKey();
    await saveResult(staff, call, { outcome: 'refused' });
    await server.runDueJobs();
    expect(await listJobStates(staff)).toEqual(['error', 'error']);
    await postIntegration(staff, { apiKey: getReplacementKey(apiKey) });
    await server.runDueJobs();
    expect(await listJobStates(staff)).toEqual(['done', 'done']);
  });

  it('does not invalidate a key that replaced it during the request', async () => {
    const { staff, call, fake, apiKey } = await createConnectedList(server);
    const onRequest = () => postIntegration(staff, { apiKey: getReplacementKey(apiKey) });
    fake.injectFault(apiKey, { request: NOTE_REQUEST, status: 401, onRequest });
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(await listJobStates(staff)).toEqual(['done']);
  });
});

describe('staff', () => {
  it.each([400, 502])('can retry a job at once after status %i', async (status) => {
    const { staff, job } = await sendWithFault({ status });
    await postJobAction(staff, job, 'retry');
    await server.runDueJobs();
    expect(await listJobStates(staff)).toEqual(['done']);
  });

  it('can retry all jobs', async () => {
    const { staff } = await sendWithFault({ status: 400 });
    await staff.post(`/campaigns/${staff.campaignId}/sync-jobs/retry`);
    await server.runDueJobs();
    expect(await listJobStates(staff)).toEqual(['done']);
  });

  it('can dismiss a job, which releases the next one', async () => {
    const { staff, call, job } = await sendWithFault({ status: 400 });
    await saveResult(staff, call, { outcome: 'refused' });
    await server.runDueJobs();
    await postJobAction(staff, job, 'dismiss');
    await server.runDueJobs();
    expect(await listJobs(staff)).toMatchObject([{ outcome: 'refused', state: 'done' }]);
  });

  it.each(['retry', 'dismiss'])("cannot %s another campaign's job", async (action) => {
    const { job } = await sendWithFault({ status: 400 });
    expect((await postJobAction((await createTeam(server)).staff, job, action)).status).toBe(404);
  });

  it('see the error count on Home', async () => {
    const { staff } = await sendWithFault({ status: 400 });
    expect((await staff.get(`/campaigns/${staff.campaignId}/home`)).body.staff.syncErrorCount).toBe(1);
  });

  it('are told of a change over the socket', async () => {
    const { staff, call } = await createConnectedList(server);
    const socket = await subscribeSocket(server.url, staff);
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(await socket.waitForMessage('sync.changed')).toMatchObject({ campaignId: staff.campaignId });
  });
});

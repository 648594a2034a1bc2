import { fork } from 'node:child_process';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LEASE_DURATION_MIN } from '../../src/modules/sync/jobStates.js';
import { saveResult } from '../support/factories.js';
import {
  createConnectedList,
  listJobs,
  listJobStates,
  PLEDGE,
  runJobsAfter,
  setUpCrmServer,
} from './crmSupport.js';

const PROCESS_TEST_TIMEOUT_MS = 90_000;

describe('a timeout', async () => {
  const server = await setUpCrmServer({ requestTimeoutMs: 3000 });

  it('causes no second note', async () => {
    const { staff, call, fake, apiKey, account } = await createConnectedList(server);
    fake.injectFault(apiKey, {
      request: 'POST .+/notes',
      isApplied: true,
      onRequest: () => new Promise(() => {}),
    });
    await saveResult(staff, call, PLEDGE);
    await server.runDueJobs();
    expect(await listJobs(staff)).toMatchObject([{ state: 'queued', lastError: 'timeout' }]);

    await runJobsAfter(server, 1);

    expect(await listJobStates(staff)).toEqual(['done']);
    expect(account.people[0].notes).toHaveLength(1);
  });
});

describe('a killed worker', async () => {
  const server = await setUpCrmServer();

  it.each([
    ['before it has stored the note step', 'POST .+/notes'],
    ['between the note and the contact result', 'GET .+/contactTypes'],
  ])(
    'causes no second note %s',
    async (description, request) => {
      const { staff, call, fake, apiKey, account } = await createConnectedList(server);
      await saveResult(staff, call, PLEDGE);
      const settings = {
        databaseUrl: server.databaseUrl,
        baseUrls: server.crmBaseUrls,
        time: server.clock.now(),
      };
      const worker = fork(new URL('runWorker.js', import.meta.url), [JSON.stringify(settings)], {
        execArgv: [],
      });
      onTestFinished(() => worker.kill('SIGKILL'));
      fake.injectFault(apiKey, { request, isApplied: true, onRequest: () => worker.kill('SIGKILL') });
      await once(worker, 'exit');
      expect(await listJobStates(staff)).toEqual(['sending']);

      await runJobsAfter(server, LEASE_DURATION_MIN);

      expect(await listJobStates(staff)).toEqual(['done']);
      expect(account.people).toMatchObject([{ notes: [{}], canvassResponses: [{}] }]);
    },
    PROCESS_TEST_TIMEOUT_MS,
  );
});

import { expect, it } from 'vitest';
import { requireSuccess, saveResult } from '../support/factories.js';
import { createGreetingCall, emitEvent } from '../voicemails/voicemailHelpers.js';
import { createConnectedList, generateKey, listJobs, postIntegration, setUpCrmServer } from './crmSupport.js';

const server = await setUpCrmServer();

it('sends an opt-out although an earlier job of the contact has failed', async () => {
  const { staff, call, account } = await createConnectedList(server);
  account.resultCodes = [];
  await saveResult(staff, call, { outcome: 'refused' });
  await server.runDueJobs();
  await staff.put(`/contacts/${call.contactId}/do-not-call`);
  await server.runDueJobs();
  expect(account.people[0].suppressions).toEqual([{ suppressionCode: 'NC' }]);
});

it("sends a thread's staff opt-out", async () => {
  const { staff, call, account } = await createConnectedList(server);
  const thread = requireSuccess(await staff.put(`/calls/${call.id}/thread`, {}));
  await staff.put(`/threads/${thread.id}/opt-out`);
  await server.runDueJobs();
  expect(account.people[0].suppressions).toEqual([{ suppressionCode: 'NC' }]);
});

it('sends the result that the server saves for a detached attempt', async () => {
  const { staff, principal, attempt } = await createGreetingCall(server);
  requireSuccess(await postIntegration(staff, { apiKey: generateKey() }));
  requireSuccess(await principal.post(`/attempts/${attempt.id}/detach`));
  await emitEvent(server, attempt, 'voicemailUnavailable', 'no_beep');
  await server.runDueJobs();
  expect(await listJobs(staff)).toMatchObject([
    { attemptId: attempt.id, outcome: 'no_answer', state: 'done' },
  ]);
});

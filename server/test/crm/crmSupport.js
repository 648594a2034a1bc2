import { randomBytes } from 'node:crypto';
import { afterAll } from 'vitest';
import { createTestKey } from '../../dev/crm/createFakeCrm.js';
import { startFakeCrms } from '../../dev/crm/startFakeCrms.js';
import { createCallList, requireSuccess } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

export const PLEDGE = {
  outcome: 'pledged',
  pledgeCents: 250_000,
  pledgeDate: '2031-07-01',
  notes: 'Hosts in May.',
};

/** Like `setUpTestServer`, with the production CRM clients on loopback fakes, which are `server.crmFakes`. */
export async function setUpCrmServer(options) {
  const { fakes, baseUrls, adapter, stop } = await startFakeCrms(options);
  afterAll(stop);
  return Object.assign(setUpTestServer({ adapters: { crm: adapter } }), {
    crmFakes: fakes,
    crmBaseUrls: baseUrls,
  });
}

export const generateKey = () => createTestKey(randomBytes(6).toString('hex'));
export const getReplacementKey = (apiKey) => `${apiKey}b`;

export function postIntegration(member, fields) {
  return member.post('/integrations', {
    campaignId: member.campaignId,
    system: 'ngp8',
    applicationName: 'test.app',
    ...fields,
  });
}

/** Returns a call list whose campaign is connected to a new `account` of the `fake` of `system`. */
export async function createConnectedList(server, system = 'ngp8') {
  const list = await createCallList(server);
  const apiKey = generateKey();
  const integration = requireSuccess(await postIntegration(list.staff, { system, apiKey }));
  const fake = server.crmFakes[system];
  return { ...list, integration, apiKey, fake, account: fake.getAccount(apiKey) };
}

/** Returns the campaign's jobs, oldest first. */
export async function listJobs(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/sync-jobs`)).items.toReversed();
}

export const listJobStates = async (member) => (await listJobs(member)).map(({ state }) => state);

export async function listIntegrations(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/integrations`)).items;
}

export const postJobAction = (member, job, action) =>
  member.post(`/campaigns/${member.campaignId}/sync-jobs/${job.id}/${action}`);

export async function runJobsAfter(server, durationMin) {
  await server.clock.advance(durationMin * 60_000);
  await server.runDueJobs();
}

export function setExternalId({ database }, contactId, system, externalId) {
  const externalRefs = JSON.stringify([{ system, externalId: String(externalId) }]);
  return database.$client.query('update contacts set external_refs = $2 where id = $1', [
    contactId,
    externalRefs,
  ]);
}

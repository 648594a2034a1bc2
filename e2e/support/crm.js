import { randomBytes } from 'node:crypto';
import { requestApi } from './api';

/** Returns a key to a new account of any fake CRM. Appending a letter gives another key to the same account. */
export const generateCrmKey = () => `test-${randomBytes(6).toString('hex')}-1`;

/** Connects the campaign of `member` to a new account of the fake `system`, and returns its key. */
export async function connectCrm({ campaignId, request }, system) {
  const apiKey = generateCrmKey();
  await request('POST', '/integrations', { campaignId, system, apiKey, applicationName: 'test.app' });
  return apiKey;
}

export const revokeCrmKey = (system, apiKey) => requestApi('DELETE', `/dev/crm/${system}/keys/${apiKey}`);

export const fetchCrmPeople = (system, apiKey) =>
  requestApi('GET', `/dev/crm/${system}/keys/${apiKey}/people`);

/** `fault` is `{ request, status, count? }`; see server/dev/crm/createFakeCrm.js. */
export const injectCrmFault = (system, apiKey, fault) =>
  requestApi('POST', `/dev/crm/${system}/keys/${apiKey}/faults`, { body: fault });

export function uploadPledge(member, call) {
  const result = { callId: call.id, outcome: 'pledged', pledgeCents: 250_000, notes: '=Hosts in May' };
  return member.request('PUT', `/attempts/${crypto.randomUUID()}/result`, result);
}

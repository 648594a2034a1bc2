import { randomUUID } from 'expo-crypto';
import { CAMPAIGN_ID, USER } from '../../dev/records.fake';
import { configureHttpClient } from '../../src/api/httpClient';
import { createWorkspace } from '../../src/stores/createWorkspace';
import { useCredentialsStore } from '../../src/stores/credentialsStore';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** Restores and starts a workspace without rendering, as a launch of the app does. Stops the previous one. */
export async function startWorkspace(api, { userId = USER.id } = {}) {
  stopFunctions.splice(0).forEach((stop) => stop());
  const token = randomUUID();
  useCredentialsStore.setState({ token });
  configureHttpClient(api.transport, { getToken: () => token, onTokenRejected: () => {} });
  const workspace = createWorkspace({ userId, token });
  await workspace.restore();
  stopFunctions.push(workspace.start());
  return { ...workspace, getWrites: () => workspace.writeQueue.store.getState().writes };
}

export function buildWrite(type, call, payload) {
  return {
    type,
    campaignId: CAMPAIGN_ID,
    subject: `${call.contact.firstName} ${call.contact.lastName}`,
    payload: { callId: call.id, contactId: call.contactId, ...payload },
  };
}

export function buildResultWrite(call, resultFields, attemptId = randomUUID()) {
  const result = {
    callId: call.id,
    outcome: 'pledged',
    pledgeCents: 250_000,
    startedAt: new Date().toISOString(),
  };
  return buildWrite('saveResult', call, { attemptId, result: { ...result, ...resultFields } });
}

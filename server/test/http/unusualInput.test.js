import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { routes } from '../../src/modules/routes.js';
import { PASSWORD } from '../support/accounts.js';
import { pairBrowser } from '../support/extension.js';
import { createCallList, createTeam, generatePhoneNumber } from '../support/factories.js';
import { createLiveCall } from '../support/liveCalls.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const FUTURE_TIME = '2031-07-01T15:00:00Z';
const encodeCursor = (sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const UNUSUAL_VALUES = [
  null,
  '',
  'a\0b',
  '\ud83d',
  '🎉'.repeat(50),
  // Unicode normalization expands each of these characters to six.
  '㌖'.repeat(200),
  "'&|!:*\\\r\n",
  -1,
  2 ** 31,
  1e21,
  '2031-02-30',
  '2031-02-30T00:00:00Z',
  '0000-01-01T00:00:00Z',
  '2999-12-31T23:59:59-23:59',
  encodeCursor(['a\0', randomUUID()]),
  encodeCursor([2 ** 53 - 1]),
];

/** Returns a valid value for each field name that some route requires. */
function createValidFields({ call, session, staff, attempt }) {
  const contact = { firstName: 'Ruth', lastName: 'Adler', phones: [{ e164: generatePhoneNumber() }] };
  return {
    ...contact,
    contact,
    callId: call.id,
    callIds: [call.id],
    sessionId: session.id,
    afterCallId: null,
    userId: staff.id,
    listenerIds: [staff.id],
    clientId: attempt.id,
    name: 'Friends of Ruth',
    displayName: 'Ruth Adler',
    title: 'Call time',
    text: 'Notes',
    body: 'Hello',
    sequence: 1,
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
    code: '123456',
    timeZone: 'America/Chicago',
    callerIdE164: generatePhoneNumber(),
    phone: generatePhoneNumber(),
    role: 'staff',
    formerOwnerRole: 'staff',
    startAt: FUTURE_TIME,
    outcome: 'pledged',
    pledgeCents: 5000,
    digits: '1',
    isMuted: true,
    hasConsent: true,
    token: 'device-token',
    platform: 'ios',
    campaignId: call.campaignId,
    system: 'ngp7',
    apiKey: 'test-input-1',
    jobIds: [],
  };
}

function buildPath({ path, operationId }, { thread, campaign, call, session, attempt, staff }) {
  const idsByResource = {
    campaigns: campaign.id,
    calls: call.id,
    contacts: call.contactId,
    sessions: session.id,
    // A repeated attempt id would be refused before its fields reach the database.
    attempts: operationId === 'saveResult' ? randomUUID() : attempt.id,
    conferences: attempt.id,
    threads: thread?.id,
  };
  return path
    .replace('{id}', idsByResource[path.split('/')[1]])
    .replace('{userId}', staff.id)
    .replace(/\{(textId|templateId)\}/, randomUUID())
    .replace('{voicemailId}', randomUUID());
}

function sendRequest(route, list, fieldName, value) {
  const path = buildPath(route, list);
  if (route.query) return list.owner.get(`${path}?${new URLSearchParams({ [fieldName]: value })}`);
  return (list.browser ?? list.owner)[route.method](path, { ...createValidFields(list), [fieldName]: value });
}

const cases = routes.flatMap((route) =>
  Object.keys((route.body ?? route.query)?.shape ?? {}).map((fieldName) => ({ route, fieldName })),
);

it.each([
  ['multipart/form-data; boundary=missing', 400],
  ['application/json', 415],
])('refuses an import whose %s body has no form with status %i', async (contentType, expectedStatus) => {
  const { staff } = await createTeam(server);

  const { status } = await staff.post(
    `/campaigns/${staff.campaignId}/imports`,
    {},
    { 'content-type': contentType },
  );

  expect(status).toBe(expectedStatus);
});

describe('unusual input', () => {
  it.each(cases)('causes no server error in $route.operationId $fieldName', async ({ route, fieldName }) => {
    const list = await createLiveCall(server);
    if (route.access === 'extension') list.browser = await pairBrowser(server, list.owner);
    if (route.path.startsWith('/threads/'))
      list.thread = (await list.owner.put(`/calls/${list.call.id}/thread`, {})).body;
    const { call, session, principal } = await createCallList(server);
    const foreignIds = [call.id, call.contactId, session.id, principal.id];
    const failedValues = [];

    for (const value of [...UNUSUAL_VALUES, ...foreignIds, foreignIds]) {
      const { status } = await sendRequest(route, list, fieldName, value);
      if (status >= 500) failedValues.push(value);
    }

    expect(failedValues).toEqual([]);
  });
});

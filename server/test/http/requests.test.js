import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCallList, createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const encodeCursor = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function sendText(member, method, path, body) {
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + path, { method, headers, body, duplex: 'half' });
  return { status: response.status, code: (await response.json()).error?.code };
}

it('reports its health', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 200, body: { status: 'ok' } });
});

it('serves the OpenAPI document', async () => {
  expect((await server.anonymous.get('/openapi.json')).body.paths).toHaveProperty(['/calls/{id}/dial']);
});

it.each([
  ['get', '/unknown'],
  ['delete', '/health'],
  ['get', '/calls/123'],
  ['get', '/calls/%00'],
  ['get', '/calls/%E0%A4%A'],
  ['get', `/calls/${randomUUID()}`],
])('answers %s %s with 404', async (method, path) => {
  const { staff } = await createTeam(server);
  expect(await staff[method](path)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

describe.each([
  ['PATCH', (call) => `/calls/${call.id}`],
  ['PUT', () => `/attempts/${randomUUID()}/result`],
])('the body of a %s request', (method, getPath) => {
  it.each([
    ['malformed JSON', '{"callId":', 400, 'bad_request'],
    ['no JSON', '', 400, 'bad_request'],
    ['null', 'null', 422, 'validation_failed'],
    ['an array', '[]', 422, 'validation_failed'],
    ['too large', JSON.stringify({ notes: 'x'.repeat(600_000) }), 413, 'body_too_large'],
  ])('is refused if it is %s', async (name, body, status, code) => {
    const { staff, call } = await createCallList(server);
    expect(await sendText(staff, method, getPath(call), body)).toEqual({ status, code });
  });
});

it('applies the size limit to a chunked body', async () => {
  const { staff, call } = await createCallList(server);
  const body = new Blob([JSON.stringify({ prepNotes: 'x'.repeat(600_000) })]).stream();
  expect(await sendText(staff, 'PATCH', `/calls/${call.id}`, body)).toEqual({
    status: 413,
    code: 'body_too_large',
  });
});

it.each([
  ['a NUL character', 'a\0b', 'invalid'],
  ['a lone surrogate', 'a\ud800b', 'invalid'],
  ['too many characters', 'a'.repeat(10_001), 'too_long'],
])('refuses text with %s', async (name, prepNotes, fieldCode) => {
  const { staff, call } = await createCallList(server);
  const { body } = await staff.patch(`/calls/${call.id}`, { prepNotes });
  expect(body.error.fields).toEqual({ prepNotes: fieldCode });
});

it.each([
  'calls?limit=0',
  'calls?limit=501',
  'calls?limit=ten',
  'calls?sessionId=1',
  'calls?contactIds=1,2',
  'calls?cursor=garbage',
  `calls?cursor=${encodeCursor([1e30, 'x'])}`,
  `contacts?cursor=${encodeCursor(['\0', 'a', '00000000-0000-0000-0000-000000000000'])}`,
  'contacts?search=%00',
  'sessions?period=soon',
])('refuses the query %s', async (path) => {
  const { campaign, staff } = await createTeam(server);
  expect((await staff.get(`/campaigns/${campaign.id}/${path}`)).status).toBe(422);
});

import { expect, it } from 'vitest';
import { createCallList } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ adapters: { telephony: null } });

it('reports that the server places no calls', async () => {
  expect((await server.anonymous.get('/capabilities')).body.hasTelephony).toBe(false);
});

it('refuses the app channel', async () => {
  const { principal, call } = await createCallList(server);
  const response = await principal.post(`/calls/${call.id}/dial`, {});
  expect(response).toMatchObject({ status: 409, body: { error: { code: 'telephony_unavailable' } } });
});

it("records a call on the phone's own dialer as connected", async () => {
  const { principal, call } = await createCallList(server);
  const { body } = await principal.post(`/calls/${call.id}/dial`, { channel: 'device' });
  expect(body).toMatchObject({ attempt: { state: 'connected', channel: 'device' }, audio: null });
});

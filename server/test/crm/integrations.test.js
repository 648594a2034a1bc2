import { describe, expect, it } from 'vitest';
import { createKeyCipher } from '../../src/adapters/crm/createKeyCipher.js';
import { readConfig } from '../../src/config.js';
import { CRM_SYSTEMS } from '../../src/constants.js';
import { createTeam, saveResult } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import {
  createConnectedList,
  generateKey,
  listIntegrations,
  listJobs,
  PLEDGE,
  postIntegration,
  setUpCrmServer,
} from './crmSupport.js';

describe('with an encryption key', async () => {
  const server = await setUpCrmServer();

  it.each(CRM_SYSTEMS)('connects %s', async (system) => {
    const { staff } = await createConnectedList(server, system);
    expect(await listIntegrations(staff)).toMatchObject([{ system, status: 'ok', errorCount: 0 }]);
  });

  it.each(CRM_SYSTEMS)('stores nothing if %s refuses the key', async (system) => {
    const { staff } = await createTeam(server);
    const { body } = await postIntegration(staff, { system, apiKey: 'unknown' });
    expect(body.error.fields).toEqual({ apiKey: 'key_rejected' });
    expect(await listIntegrations(staff)).toEqual([]);
  });

  it.each([
    ['|1', 201],
    ['|0', 422],
  ])('keeps the mode %s of a pasted NGP 8 key', async (suffix, expectedStatus) => {
    const { staff } = await createTeam(server);
    expect((await postIntegration(staff, { apiKey: ` ${generateKey()}${suffix}\n` })).status).toBe(
      expectedStatus,
    );
  });

  it('requires an application name for NGP 8', async () => {
    const { staff } = await createTeam(server);
    const { body } = await postIntegration(staff, { apiKey: generateKey(), applicationName: undefined });
    expect(body.error.fields).toEqual({ applicationName: 'required' });
  });

  it('does not blame the key for an outage', async () => {
    const { staff } = await createTeam(server);
    const apiKey = generateKey();
    server.crmFakes.ngp8.injectFault(apiKey, { request: 'echoes', status: 502 });
    expect((await postIntegration(staff, { apiKey })).body.error.code).toBe('crm_unavailable');
  });

  it('neither returns the key nor stores it in clear text', async () => {
    const { staff, apiKey, integration } = await createConnectedList(server);
    const { rows } = await server.database.$client.query('select * from integrations where id = $1', [
      integration.id,
    ]);
    const storedBytes = Buffer.from(rows[0].encrypted_credentials, 'base64').toString();
    expect(JSON.stringify([rows, storedBytes, integration, await listIntegrations(staff)])).not.toContain(
      apiKey,
    );
  });

  it('sends nothing after a disconnect', async () => {
    const { staff, call, integration, account } = await createConnectedList(server);
    await saveResult(staff, call, PLEDGE);
    await staff.delete(`/campaigns/${staff.campaignId}/integrations/${integration.id}`);
    await server.runDueJobs();
    expect([await listIntegrations(staff), await listJobs(staff), account.people]).toEqual([[], [], []]);
  });

  it("does not disconnect another campaign's integration", async () => {
    const { staff, integration } = await createConnectedList(server);
    const { owner } = await createTeam(server);
    await owner.delete(`/campaigns/${owner.campaignId}/integrations/${integration.id}`);
    expect(await listIntegrations(staff)).toHaveLength(1);
  });
});

describe('without an encryption key', () => {
  const server = setUpTestServer();

  it('reports that integrations are unavailable', async () => {
    const { staff } = await createTeam(server);
    expect((await staff.get(`/campaigns/${staff.campaignId}/integrations`)).body.isAvailable).toBe(false);
    expect((await postIntegration(staff, { apiKey: generateKey() })).body.error.code).toBe(
      'integrations_unavailable',
    );
  });
});

describe('the key cipher', () => {
  const createCipher = (byte) => createKeyCipher(Buffer.alloc(32, byte));
  const encryptedText = createCipher(1).encryptCredentials({ apiKey: 'secret' }, 'scope');

  it('does not decrypt in another scope', () => {
    expect(createCipher(1).decryptCredentials(encryptedText, 'other')).toBeNull();
  });

  it('does not decrypt with another encryption key', () => {
    expect(createCipher(2).decryptCredentials(encryptedText, 'scope')).toBeNull();
  });
});

describe('the configuration', () => {
  const environment = {
    DATABASE_URL: 'postgres://127.0.0.1/a',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'a@example.com',
  };

  it('has no default encryption key', () => {
    expect(readConfig(environment).crm).toBeUndefined();
  });

  it.each([
    ['CRM_ENCRYPTION_KEY', 'short'],
    ['NGP8_BASE_URL', 'http://crm.invalid'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readConfig({ ...environment, [name]: value })).toThrow(name);
  });
});

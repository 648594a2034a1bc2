import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';
import { createCrmAdapter } from '../../src/adapters/crm/createCrmAdapter.js';
import { createFakeCampaignDeputy } from './campaignDeputy.fake.js';
import { createFakeNgp7 } from './ngp7.fake.js';
import { createFakeNgp8 } from './ngp8.fake.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
/** Fixed, so that the keys in the dev database can be decrypted after a restart. */
const ENCRYPTION_KEY = Buffer.alloc(32, 'pledgeline-dev');

export const createDevCrmAdapter = (options) =>
  createCrmAdapter({ ...options, encryptionKey: ENCRYPTION_KEY });

/** Serves a fake of each CRM on loopback. Returns `{ fakes, baseUrls, adapter, stop }`; `adapter` has the production clients. */
export async function startFakeCrms({ requestTimeoutMs } = {}) {
  const fakes = {
    ngp8: createFakeNgp8(),
    ngp7: createFakeNgp7(),
    campaigndeputy: createFakeCampaignDeputy(),
  };
  const app = new Hono();
  for (const [system, fake] of Object.entries(fakes)) app.mount(`/${system}`, fake.app.fetch);
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port: 0 });
  await once(server, 'listening');
  const origin = `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
  const baseUrls = Object.fromEntries(Object.keys(fakes).map((system) => [system, `${origin}/${system}`]));

  function stop() {
    server.closeAllConnections();
    return new Promise((resolve) => server.close(resolve));
  }

  return { fakes, baseUrls, stop, adapter: createDevCrmAdapter({ baseUrls, requestTimeoutMs }) };
}

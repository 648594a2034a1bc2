import { createCampaignDeputyClient } from './createCampaignDeputyClient.js';
import { createKeyCipher } from './createKeyCipher.js';
import { createNgp7Client } from './createNgp7Client.js';
import { createNgp8Client } from './createNgp8Client.js';

const REQUEST_TIMEOUT_MS = 20_000;
const CLIENT_FACTORIES = {
  ngp8: createNgp8Client,
  ngp7: createNgp7Client,
  campaigndeputy: createCampaignDeputyClient,
};

/** `baseUrls` has one URL per CRM system. `requestTimeoutMs` is the upper limit of every request. */
export function createCrmAdapter({ encryptionKey, baseUrls, requestTimeoutMs = REQUEST_TIMEOUT_MS }) {
  function createClient(system, { apiKey, applicationName }, { timeoutMs = requestTimeoutMs } = {}) {
    return CLIENT_FACTORIES[system]({
      apiKey,
      applicationName,
      baseUrl: baseUrls[system],
      timeoutMs: Math.min(timeoutMs, requestTimeoutMs),
    });
  }

  return { createClient, ...createKeyCipher(encryptionKey) };
}

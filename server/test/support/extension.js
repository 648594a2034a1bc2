import { generatePhoneNumber, requireSuccess } from './factories.js';
import { createHttpClient } from './httpClient.js';

export async function createPairingCode(member) {
  return requireSuccess(await member.post(`/campaigns/${member.campaignId}/pairing-codes`));
}

export function postPairing(server, code) {
  return server.anonymous.post('/auth/pair-browser', { code, name: 'Chrome on macOS' });
}

/** Pairs a browser as `member`. Returns `{ id, token }` and the methods of `createHttpClient`. */
export async function pairBrowser(server, member) {
  const { code, browserId } = await createPairingCode(member);
  const { token } = requireSuccess(await postPairing(server, code));
  return { id: browserId, token, ...createHttpClient(server.url, token) };
}

export function buildProfile(fields) {
  return { firstName: 'Miriam', lastName: 'Okafor', phones: [{ e164: generatePhoneNumber() }], ...fields };
}

export function pushProfile(browser, profile = buildProfile()) {
  return browser.post('/extension/calls', profile);
}

export async function checkProfile(browser, profile) {
  return requireSuccess(await browser.post('/extension/profile-checks', profile));
}

export async function listInboxCalls(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/calls?sessionId=inbox`)).items;
}

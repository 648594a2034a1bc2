import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createAsteriskTelephony } from '../../src/adapters/asterisk/createAsteriskTelephony.js';
import { readConfig } from '../../src/config.js';
import { createDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { describeTelephonyContract } from './contract.js';
import { setUpMedia } from './support/setUpMedia.js';
import { createServerEnvironment } from './support/startProductionServer.js';
import { waitUntil } from './support/waitUntil.js';

const SIP_STATUSES = { busy: 486, no_answer: 480, invalid_number: 404, error: 503 };
const CODE_LENGTH = 6;

const media = setUpMedia();
const logger = createLogger({ level: 'error' });
let temporaryDatabase;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
});
afterAll(() => temporaryDatabase.drop());

const waitForContact = ({ e164 }) => media.trunk.waitForCall(e164);

const network = {
  joinCaller: (audio) => media.connectPhone(audio, 'caller'),
  acceptLine: ({ e164 }) => media.answerLine(e164),
  ringContact: async (call) => (await waitForContact(call)).ring(),
  answerContact: async (call) => (await waitForContact(call)).answer(),
  rejectContact: async (call, reason) => (await waitForContact(call)).reject(SIP_STATUSES[reason]),
  async hangUpContact(call) {
    const contact = await waitForContact(call);
    const isBridged = async () =>
      (await media.asterisk.ari.request('GET', '/bridges')).some(({ channels }) =>
        channels.includes(`contact.${call.attemptId}`),
      );
    await waitUntil('the contact is in the bridge', isBridged);
    contact.hangUp();
  },
  joinAndLeaveListener: async ({ audio }) => (await media.connectPhone(audio)).disconnect(),
  getReceivedDigits: async (call) => (await waitForContact(call)).audio.received.keys,
  async receiveCode(e164) {
    const call = await media.trunk.waitForCall(e164);
    await call.answer();
    await waitUntil('the code is spoken', () => call.audio.received.spokenDigits.length >= CODE_LENGTH);
    return call.audio.received.spokenDigits.slice(0, CODE_LENGTH);
  },
};

describeTelephonyContract('Asterisk', () => {
  const { databaseUrl } = temporaryDatabase;
  const config = readConfig(createServerEnvironment({ databaseUrl, asterisk: media.asterisk }));
  const database = createDatabase({ databaseUrl, logger });
  const telephony = createAsteriskTelephony({ settings: config.asterisk, database, logger });
  onTestFinished(async () => {
    await telephony.stop();
    await database.$client.end();
  });
  return { telephony, network };
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createAsteriskTelephony } from '../../../src/adapters/asterisk/createAsteriskTelephony.js';
import { readConfig } from '../../../src/config.js';
import { createDatabase } from '../../../src/db/database.js';
import { createLogger } from '../../../src/logger.js';
import { generatePhoneNumber } from '../../support/factories.js';
import { createServerEnvironment } from './startProductionServer.js';
import { createRecordingSignal, encodeAudioFile } from './voicemailAudio.js';
import { waitUntil } from './waitUntil.js';

/** `long` exceeds the 20 s that chan_websocket can queue. */
const TONE_DURATIONS_MS = { short: 600, long: 7000 };

/** Runs the Asterisk adapter, and an HTTP server with the recordings, for the calling test file. */
export function setUpVoicemailAdapter(media) {
  const events = [];
  const recordings = new Map();
  const httpServer = createServer((request, response) => {
    const recording = recordings.get(request.url.slice(1));
    response.writeHead(recording ? 200 : 404).end(recording);
  });
  let temporaryDatabase;
  let database;

  function createCall(parameters) {
    const { attemptId } = parameters;
    const listEvents = () =>
      events
        .filter((event) => event.attemptId === attemptId)
        .map(({ type, reason }) => (reason ? `${type}:${reason}` : type));
    return {
      ...parameters,
      listEvents,
      waitForEvent: (type) =>
        waitUntil(`${type} is emitted`, () => listEvents().some((name) => name.startsWith(type))),
      playRecording: (name = 'short') =>
        adapter.telephony.playRecording(attemptId, {
          audioUrl: `http://127.0.0.1:${httpServer.address().port}/${name}`,
        }),
    };
  }

  const adapter = {
    async start() {
      const { databaseUrl } = temporaryDatabase;
      const config = readConfig(createServerEnvironment({ databaseUrl, asterisk: media.asterisk }));
      const logger = createLogger({ level: 'error' });
      adapter.telephony = createAsteriskTelephony({ settings: config.asterisk, database, logger });
      adapter.telephony.onEvent(async (event) => events.push(event));
      await adapter.telephony.start();
    },

    async placeCall(fields) {
      const call = {
        attemptId: randomUUID(),
        e164: generatePhoneNumber(),
        callerIdE164: generatePhoneNumber(),
        ...fields,
      };
      await adapter.telephony.placeCall(call);
      return createCall(call);
    },

    /** Answers `call` and sends the mu-law `audio`, then silence. `endFrameCount` is where `audio` ends. */
    async answerCall(call, audio) {
      const contact = await media.trunk.waitForCall(call.e164);
      await contact.answer(null);
      return { ...call, contact, endFrameCount: contact.audio.play(audio) };
    },

    /** Like `answerCall`, for a new call with "Ring my phone". Its `line` transmits the caller's tone. */
    async connectLineCall(audio) {
      const call = await adapter.placeCall({
        callerLine: { userId: randomUUID(), e164: generatePhoneNumber() },
      });
      const line = await media.answerLine(call.callerLine.e164);
      return { ...(await adapter.answerCall(call, audio)), line };
    },
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    database = createDatabase({ ...temporaryDatabase, logger: createLogger({ level: 'error' }) });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    await adapter.start();
    for (const [name, toneDurationMs] of Object.entries(TONE_DURATIONS_MS)) {
      const file = encodeAudioFile(createRecordingSignal(toneDurationMs), 'm4a');
      recordings.set(name, await adapter.telephony.convertRecording(file));
    }
  });

  afterAll(async () => {
    httpServer.close();
    await adapter.telephony.stop();
    await database.$client.end();
    await temporaryDatabase.drop();
  });
  return adapter;
}

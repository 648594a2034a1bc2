import { afterAll, beforeAll, beforeEach, expect, inject } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases.js';
import { createDatabase } from '../../../src/db/database.js';
import { createLogger } from '../../../src/logger.js';
import { createCall, createCallList, generatePhoneNumber, requireSuccess } from '../../support/factories.js';
import { startProductionServer } from './startProductionServer.js';

/**
 * Runs the production entry point against `media` for the calling test file. The returned object is filled in
 * `beforeAll` and works with test/support/factories.js. A server that a test has killed is started again.
 */
export function setUpProductionServer(media) {
  let temporaryDatabase;

  const server = {
    process: null,

    startProcess: (options) =>
      startProductionServer({
        databaseUrl: temporaryDatabase.databaseUrl,
        asterisk: media.asterisk,
        ...options,
      }),

    async start() {
      server.process = await server.startProcess();
      server.url = server.process.url;
    },

    async kill(signal) {
      const exitCode = await server.process.kill(signal);
      server.process = null;
      return exitCode;
    },

    /** Dials a new contact as the principal of `team`. Returns the response's body, with `team` and helpers. */
    async dial({ team: givenTeam, phone = generatePhoneNumber(), channel = 'app' } = {}) {
      const team = givenTeam ?? (await createCallList(server, 0));
      const { principal, session, staff } = team;
      const call = await createCall(staff, { sessionId: session.id, contact: { phones: [{ e164: phone }] } });
      const { attempt, audio } = requireSuccess(
        await principal.post(`/calls/${call.id}/dial`, { channel, isOutsideHoursConfirmed: true }),
      );
      const getAttempt = async () => requireSuccess(await principal.get(`/attempts/${attempt.id}`));
      return {
        ...team,
        team,
        attempt,
        audio,
        getAttempt,
        expectAttempt: (fields) => expect.poll(getAttempt).toMatchObject(fields),
      };
    },

    /** Like `dial`, and adds the principal's `phone` and the answered trunk call `contact`. */
    async connectCall(options) {
      // The phone opens first, since the caller has only 10 s to join.
      const phone = await media.openPhone();
      const call = await server.dial(options);
      await phone.connect(call.audio, 'caller');
      const contact = await media.trunk.waitForCall(call.attempt.e164);
      await contact.answer();
      await call.expectAttempt({ state: 'connected' });
      return { ...call, phone, contact };
    },
  };

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase({ templateName: inject('templateName') });
    server.database = createDatabase({ ...temporaryDatabase, logger: createLogger({ level: 'error' }) });
  });

  beforeEach(async () => {
    if (!server.process) await server.start();
  });

  afterAll(async () => {
    await server.process?.kill();
    await server.database.$client.end();
    await temporaryDatabase.drop();
  });
  return server;
}

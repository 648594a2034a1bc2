import { afterAll, beforeAll, beforeEach, describe, expect, inject, it } from 'vitest';
import { createTemporaryDatabase } from '../dev/databases.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/logins.js';
import { startDevServer } from '../dev/startDevServer.js';
import { queryRow } from '../src/db/database.js';
import { createCall, requireSuccess } from './support/factories.js';
import { createHttpClient } from './support/httpClient.js';
import { TEST_START_TIME } from './support/testServer.js';

let temporaryDatabase;
let server;
let anonymous;

async function startSeededServer() {
  server = await startDevServer({
    databaseUrl: temporaryDatabase.databaseUrl,
    isDemoSeeded: true,
    startTime: TEST_START_TIME,
    telephonyOptions: { defaultScenario: 'manual', wait: async () => {} },
  });
  anonymous = createHttpClient(server.url);
}

async function restartServer() {
  await server.stop();
  await startSeededServer();
}

/** Returns the principal of a new campaign from `path`, with the methods of `createHttpClient`. */
async function createPrincipal(path) {
  const { campaignId, principal } = requireSuccess(await anonymous.post(path));
  return { ...principal, campaignId, ...createHttpClient(server.url, principal.token) };
}

async function dialNewContact(contact) {
  const principal = await createPrincipal('/dev/teams');
  const call = await createCall(principal, { contact });
  const { attempt } = requireSuccess(await principal.post(`/calls/${call.id}/dial`, {}));
  const getAttempt = async () =>
    requireSuccess(await createHttpClient(server.url, principal.token).get(`/attempts/${attempt.id}`));
  return { attemptId: attempt.id, getAttempt };
}

async function getHome(principal) {
  return requireSuccess(await principal.get(`/campaigns/${principal.campaignId}/home`));
}

async function listNextSessionCalls(principal) {
  const { nextSessionId } = (await getHome(principal)).principal;
  return requireSuccess(
    await principal.get(`/campaigns/${principal.campaignId}/calls?sessionId=${nextSessionId}`),
  ).items;
}

async function getPageText() {
  return (await fetch(`${server.url}/dev`)).text();
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase({ templateName: inject('templateName') });
  await startSeededServer();
});
beforeEach(() => server.clock.setTime(TEST_START_TIME));
afterAll(async () => {
  await server?.stop();
  await temporaryDatabase?.drop();
});

describe('startup', () => {
  it('does not seed again after a restart', async () => {
    const countRows = () =>
      queryRow(
        server.context.database,
        'select (select count(*) from campaigns) as campaigns, (select count(*) from calls) as calls',
      );
    const expectedCounts = await countRows();

    await restartServer();

    expect(await countRows()).toEqual(expectedCounts);
  });

  it('ends an attempt that the previous run left live', async () => {
    const { getAttempt } = await dialNewContact();

    await restartServer();

    expect(await getAttempt()).toMatchObject({ state: 'failed', endReason: 'dropped' });
  });

  it('rejects if the port is in use', async () => {
    const startPromise = startDevServer({ databaseUrl: temporaryDatabase.databaseUrl, port: server.port });

    await expect(startPromise).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });

  it('allows requests from a preview on any port', async () => {
    const response = await fetch(`${server.url}/health`, { headers: { origin: 'http://localhost:8099' } });

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
  });
});

describe('demo campaign', () => {
  it.each(DEMO_LOGINS)('signs in $email', async ({ email, displayName }) => {
    const { body } = await anonymous.post('/auth/sign-in', { email, password: DEMO_PASSWORD });

    expect(body.user).toMatchObject({ email, displayName });
  });

  it('starts the next session with the featured donors', async () => {
    const calls = await listNextSessionCalls(await createPrincipal('/dev/demo-campaigns'));

    expect(calls).toHaveLength(24);
    expect(calls.slice(0, 3)).toMatchObject([
      { askCents: 350_000, contact: { lastName: 'Okafor', lastResult: { outcome: 'voicemail' } } },
      { callbackAt: expect.any(String), contact: { lastName: 'Brandt' } },
      { contact: { lastName: 'Raman', openPledge: { balanceCents: 250_000 } } },
    ]);
  });

  it('has calls in every resting status in the next session', async () => {
    const calls = await listNextSessionCalls(await createPrincipal('/dev/demo-campaigns'));

    expect(new Set(calls.map((call) => call.status))).toEqual(
      new Set(['pending', 'completed', 'voicemail_left', 'skipped', 'failed']),
    );
  });

  it('has one do-not-call contact in the next session', async () => {
    const calls = await listNextSessionCalls(await createPrincipal('/dev/demo-campaigns'));

    expect(calls.filter((call) => call.contact.doNotCall)).toHaveLength(1);
  });

  it('gives each donor distinct 555-01xx numbers', async () => {
    const principal = await createPrincipal('/dev/demo-campaigns');

    const { phoneNumbers } = await queryRow(
      server.context.database,
      'select array(select unnest(phone_numbers) from contacts where campaign_id = $1) as "phoneNumbers"',
      [principal.campaignId],
    );

    expect(new Set(phoneNumbers).size).toBe(phoneNumbers.length);
    expect(phoneNumbers.filter((e164) => !/^\+1\d{3}55501\d\d$/.test(e164))).toEqual([]);
  });

  describe.each(['2031-06-11T00:01:00-05:00', '2031-06-14T14:00:00-05:00', '2031-06-16T23:55:00-05:00'])(
    'seeded at %s',
    (time) => {
      beforeEach(() => server.clock.setTime(time));

      it('has money pledged and raised today', async () => {
        const { principal } = await getHome(await createPrincipal('/dev/demo-campaigns'));

        expect(principal.raisedTodayCents).toBeGreaterThan(0);
        expect(principal.pledgedTodayCents).toBeGreaterThan(principal.raisedTodayCents);
      });

      it('has no attempt in the future', async () => {
        const principal = await createPrincipal('/dev/demo-campaigns');

        const { lastEndedAt } = await queryRow(
          server.context.database,
          'select max(ended_at) as "lastEndedAt" from attempts where campaign_id = $1',
          [principal.campaignId],
        );

        expect(lastEndedAt.getTime()).toBeLessThanOrEqual(server.clock.now().getTime());
      });
    },
  );
});

describe('/dev routes', () => {
  it('creates a team with no calls', async () => {
    expect((await getHome(await createPrincipal('/dev/teams'))).hasCalls).toBe(false);
  });

  it('lists the emails that a recipient received over SMTP, newest first', async () => {
    await server.mailer.send({ to: 'sam@example.com', subject: 'First', text: 'One' });
    await server.mailer.send({ to: 'other@example.com', subject: 'Other', text: 'Two' });
    await server.mailer.send({ to: 'sam@example.com', subject: 'Second', text: 'Three' });

    const { body } = await anonymous.get('/dev/emails?to=Sam@example.com');

    expect(body).toEqual([
      { to: 'sam@example.com', subject: 'Second', text: 'Three\n' },
      { to: 'sam@example.com', subject: 'First', text: 'One\n' },
    ]);
  });

  it('lists the code calls to a number whose plus sign is not escaped', async () => {
    await server.telephony.placeCodeCall({ e164: '+13125550111', code: '111111' });
    await server.telephony.placeCodeCall({ e164: '+13125550122', code: '222222' });

    const { body } = await anonymous.get('/dev/code-calls?to=+13125550111');

    expect(body).toEqual([{ e164: '+13125550111', code: '111111' }]);
  });

  it('applies the chosen scenario to the next call to a number', async () => {
    const e164 = '+13125550133';
    await anonymous.put('/dev/next-call', { scenario: 'busy', e164 });

    const { getAttempt } = await dialNewContact({ phones: [{ e164 }] });

    await expect.poll(getAttempt).toMatchObject({ state: 'ended', endReason: 'busy' });
  });

  it('refuses an unknown scenario', async () => {
    expect((await anonymous.put('/dev/next-call', { scenario: 'unknown' })).status).toBe(422);
  });

  it('lets the contact hang up', async () => {
    const { attemptId, getAttempt } = await dialNewContact();

    await anonymous.post(`/dev/calls/${attemptId}/events`, { type: 'ended' });

    expect(await getAttempt()).toMatchObject({ state: 'ended', endReason: 'contact_hangup' });
  });

  it('sets the clock', async () => {
    await anonymous.put('/dev/clock', { time: '2032-02-03T15:00:00Z' });

    expect((await anonymous.get('/dev/clock')).body.time).toMatch(/^2032-02-03T15:00/);
  });
});

describe('/dev page', () => {
  it('shows an emailed code', async () => {
    await server.mailer.send({ to: 'sam@example.com', subject: 'Confirm', text: 'Your code is 482913.' });

    expect(await getPageText()).toContain('<strong class="code">482913</strong>');
  });

  it('escapes the text of emails and contacts', async () => {
    await server.mailer.send({ to: 'sam@example.com', subject: '<i>subject', text: '<i>text' });
    await dialNewContact({ firstName: '<i>name' });

    const pageText = await getPageText();

    expect(pageText.match(/&lt;i&gt;\w+/g)).toEqual(['&lt;i&gt;name', '&lt;i&gt;subject', '&lt;i&gt;text']);
    expect(pageText).not.toContain('<i>');
  });
});

import { readFile } from 'node:fs/promises';
import { Hono } from 'hono';
import { validator } from 'hono/validator';
import { z } from 'zod';
import { END_REASONS } from '../src/constants.js';
import { createNotFoundError, createValidationError } from '../src/http/errors.js';
import { createTextRoutes } from './createTextRoutes.js';
import { createCrmRoutes } from './crm/createCrmRoutes.js';
import { createTestCampaign } from './demo/campaigns.js';
import { getPageState } from './page/getPageState.js';
import { renderPage } from './page/renderPage.js';
import { CALL_SCENARIOS } from './telephony.fake.js';

const STATIC_FILE_TYPES = {
  'page/styles.css': 'text/css',
  'page/browser.js': 'text/javascript',
  'samples/donors.csv': 'text/csv',
};

const VOICEMAIL_EVENT_REASONS = ['human', 'no_beep', 'speech', 'finished', 'interrupted', 'failed'];

const NextCallSchema = z.object({
  scenario: z.enum(Object.keys(CALL_SCENARIOS)),
  e164: z
    .string()
    .regex(/^\+\d+$/)
    .optional(),
});
const CallEventSchema = z.object({
  type: z.enum([
    'ringing',
    'answered',
    'machineDetected',
    'voicemailReady',
    'voicemailUnavailable',
    'callerSpoke',
    'playbackEnded',
    'ended',
  ]),
  reason: z.enum([...END_REASONS, ...VOICEMAIL_EVENT_REASONS]).default('contact_hangup'),
});
const ClockSchema = z.object({ time: z.iso.datetime({ offset: true }) });
const ClockAdvanceSchema = z.object({ durationMs: z.int32().positive() });

function validateBody(schema) {
  return validator('json', (body) => {
    const { data, error } = schema.safeParse(body);
    if (error) throw createValidationError(error);
    return data;
  });
}

/** An unescaped `+` in a query string is decoded as a space, which no address or number contains. */
function normalizeRecipient(recipient) {
  return recipient.replaceAll(' ', '+').toLowerCase();
}

function filterByRecipient(items, fieldName, recipient) {
  if (!recipient) return items;
  return items.filter((item) => normalizeRecipient(item[fieldName]) === normalizeRecipient(recipient));
}

/** Returns the routes that show and control the fakes. They have no authentication. */
export function createDevRoutes({ context, emails, crmFakes, kannel, pushes }) {
  const { clock, telephony } = context.adapters;
  const routes = new Hono();

  routes.get('/', async ({ html }) =>
    html(renderPage(await getPageState({ context, emails, crmFakes, kannel, pushes }))),
  );
  for (const [filePath, contentType] of Object.entries(STATIC_FILE_TYPES)) {
    routes.get(`/${filePath}`, async ({ body }) =>
      body(await readFile(new URL(filePath, import.meta.url)), 200, {
        'content-type': `${contentType}; charset=utf-8`,
      }),
    );
  }

  routes.route('/crm', createCrmRoutes(crmFakes));
  routes.get('/emails', ({ req, json }) => json(filterByRecipient(emails, 'to', req.query('to'))));
  routes.get('/pushes', ({ json }) => json(pushes));
  routes.route('/texts', createTextRoutes(kannel));
  routes.get('/code-calls', ({ req, json }) =>
    json(filterByRecipient(telephony.codeCalls, 'e164', req.query('to'))),
  );

  routes.get('/calls', ({ json }) => json({ live: telephony.getLiveCalls(), placed: telephony.placedCalls }));
  routes.put('/next-call', validateBody(NextCallSchema), ({ req, body }) => {
    const { scenario, e164 } = req.valid('json');
    telephony.setNextScenario(scenario, e164);
    return body(null, 204);
  });
  routes.post('/calls/:attemptId/events', validateBody(CallEventSchema), async ({ req, body }) => {
    const attemptId = req.param('attemptId');
    const isLive = telephony.getLiveCalls().some((call) => call.attemptId === attemptId);
    if (!isLive) throw createNotFoundError('live call', attemptId);
    await telephony.emitEvent({ attemptId, ...req.valid('json') });
    return body(null, 204);
  });

  routes.delete('/calls/:attemptId/listeners/:userId', async ({ req, body }) => {
    await telephony.emitEvent({ ...req.param(), type: 'listenerLeft' });
    return body(null, 204);
  });
  routes.delete('/lines/:userId', async ({ req, body }) => {
    await telephony.closeLine(req.param('userId'));
    return body(null, 204);
  });

  routes.get('/clock', ({ json }) => json({ time: clock.now() }));
  routes.put('/clock', validateBody(ClockSchema), async ({ req, json }) => {
    await clock.setTime(req.valid('json').time);
    return json({ time: clock.now() });
  });
  routes.post('/clock/advance', validateBody(ClockAdvanceSchema), async ({ req, json }) => {
    await clock.advance(req.valid('json').durationMs);
    return json({ time: clock.now() });
  });
  routes.delete('/clock', async ({ json }) => {
    await clock.setTime(new Date());
    return json({ time: clock.now() });
  });

  routes.post('/demo-campaigns', async ({ json }) =>
    json(await createTestCampaign(context, { hasCallHistory: true }), 201),
  );
  routes.post('/teams', async ({ json }) =>
    json(await createTestCampaign(context, { hasCallHistory: false }), 201),
  );

  return routes;
}

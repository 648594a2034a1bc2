import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createFakeCrm, readBasicAuthorization } from './createFakeCrm.js';

const PHONE_CONTACT_TYPE_ID = 1;
const MAX_NOTE_LENGTH = 7000;
const MAX_VALIDATED_NOTE_LENGTH = 8000;
const MAX_NOTES_PAGE_SIZE = 50;
const SECTIONS = ['phones', 'emails', 'addresses', 'suppressions'];
const RESULT_CODES = {
  'Not Home': 1,
  Refused: 2,
  Canvassed: 14,
  'Call Back': 17,
  'Left Message': 19,
  'Wrong Number': 20,
};
const ERRORS = {
  400: { code: 'INVALID_PARAMETER', text: 'A valid phone number is required' },
  401: { code: 'UNAUTHORIZED', text: 'Unauthorized' },
  403: { code: 'FORBIDDEN', text: 'Access to this action is restricted' },
  404: { code: 'NOT_FOUND', text: 'Not found' },
  429: { code: '429', text: 'Rate limit exceeded. Try again in 30 ms.' },
  500: { code: 'INTERNAL_SERVER_ERROR', text: 'An unknown error occurred' },
};

function createErrorResponse(status, text) {
  if (!ERRORS[status]) {
    return new Response('<html><h1>Error</h1></html>', { status, headers: { 'content-type': 'text/html' } });
  }
  return Response.json({ errors: [{ ...ERRORS[status], ...(text && { text }) }] }, { status });
}

/** The account has only My Campaign, so another mode is refused. */
function readKey(request) {
  const [applicationName, password = ''] = readBasicAuthorization(request);
  return applicationName && password.endsWith('|1') ? password.slice(0, -2) : undefined;
}

function createAccount() {
  const resultCodes = Object.entries(RESULT_CODES).map(([name, resultCodeId]) => ({ resultCodeId, name }));
  return { people: [], resultCodes };
}

function insertPerson(account, fields) {
  const collections = [...SECTIONS, 'notes', 'canvassResponses', 'contributions'].map((name) => [name, []]);
  const person = {
    vanId: randomInt(100_000_000, 999_999_999),
    ...Object.fromEntries(collections),
    ...fields,
  };
  account.people.push(person);
  return person;
}

/** A match needs an email, or both names and a phone. With less, every find-or-create adds a person. */
function findMatch({ people }, { firstName, lastName, emails = [], phones = [] }) {
  const hasCommonValue = (stored, posted, key) =>
    stored.some((item) => posted.some((other) => item[key].toLowerCase() === other[key].toLowerCase()));
  const isSameName = (person) =>
    `${person.firstName} ${person.lastName}`.toLowerCase() === `${firstName} ${lastName}`.toLowerCase();
  return people.find(
    (person) =>
      hasCommonValue(person.emails, emails, 'email') ||
      (isSameName(person) && hasCommonValue(person.phones, phones, 'phoneNumber')),
  );
}

function createMatchResponse({ vanId }) {
  return Response.json(
    { vanId, status: 'Matched' },
    { status: 302, headers: { location: `/people/${vanId}` } },
  );
}

function addPeopleRoutes(app) {
  app.post('/people/find', async ({ req, get, json }) => {
    const match = findMatch(get('account'), await req.json());
    return match ? createMatchResponse(match) : json({ vanId: null, status: 'Unmatched' }, 404);
  });
  app.post('/people/findOrCreate', async ({ req, get, json }) => {
    const fields = await req.json();
    const match = findMatch(get('account'), fields);
    if (match) return createMatchResponse(match);
    return json({ vanId: insertPerson(get('account'), fields).vanId, status: 'UnmatchedStored' }, 201);
  });
  app.use('/people/:vanId/*', async ({ req, get, set, html }, next) => {
    if (!/^\d+$/.test(req.param('vanId'))) return html('<html><h1>Not Found</h1></html>', 404);
    const person = get('account').people.find(({ vanId }) => vanId === Number(req.param('vanId')));
    if (!person) return createErrorResponse(404);
    set('person', person);
    return next();
  });
  app.get('/people/:vanId', ({ req, get, json }) => {
    const { notes, canvassResponses, contributions, ...person } = get('person');
    const expandedSections = req.query('$expand')?.split(',') ?? [];
    for (const section of SECTIONS) if (!expandedSections.includes(section)) person[section] = null;
    return json(person);
  });
  app.post('/people/:vanId', async ({ req, get }) => {
    const person = get('person');
    for (const [name, value] of Object.entries(await req.json())) {
      person[name] = SECTIONS.includes(name) ? [...person[name], ...value] : value;
    }
    return createMatchResponse(person);
  });
}

function addNoteRoutes(app) {
  app.post('/people/:vanId/notes', async ({ req, get, body }) => {
    const note = await req.json();
    if (!note.text || note.text.length > MAX_VALIDATED_NOTE_LENGTH)
      return createErrorResponse(400, 'Invalid text');
    if (note.text.length > MAX_NOTE_LENGTH) return createErrorResponse(500);
    get('person').notes.push(note);
    return body(null, 204);
  });
  app.get('/people/:vanId/notes', ({ req, get, json }) => {
    const notes = get('person').notes.filter(({ isViewRestricted }) => !isViewRestricted);
    const pageSize = Number(req.query('$top') ?? 25);
    if (pageSize > MAX_NOTES_PAGE_SIZE) return createErrorResponse(400, 'Invalid $top');
    const startIndex = Number(req.query('$skip') ?? 0);
    const endIndex = startIndex + pageSize;
    const nextPageLink =
      endIndex < notes.length ? `https://127.0.0.1:443${req.path}?$skip=${endIndex}` : null;
    return json({ items: notes.slice(startIndex, endIndex), nextPageLink, count: notes.length });
  });
}

function addCanvassRoutes(app) {
  app.get('/canvassResponses/contactTypes', ({ json }) =>
    json([
      { contactTypeId: 2, name: 'Walk' },
      { contactTypeId: PHONE_CONTACT_TYPE_ID, name: 'Phone' },
    ]),
  );
  app.get('/canvassResponses/resultCodes', ({ get, json }) => json(get('account').resultCodes));
  app.post('/people/:vanId/canvassResponses', async ({ req, get, body }) => {
    const { canvassContext, resultCodeId } = await req.json();
    const resultCode = get('account').resultCodes.find((code) => code.resultCodeId === resultCodeId);
    if (!resultCode) return createErrorResponse(400, 'Invalid resultCodeId');
    if (canvassContext.contactTypeId === PHONE_CONTACT_TYPE_ID && !canvassContext.phone)
      return createErrorResponse(400);
    // NGP de-duplicates contact history by an unpublished rule. This fake drops only an identical entry.
    const { canvassResponses } = get('person');
    const entry = { ...canvassContext, ...resultCode };
    if (!canvassResponses.some((other) => isDeepStrictEqual(other, entry))) canvassResponses.push(entry);
    return body(null, 204);
  });
}

/** Returns a fake of the NGP VAN API v4. `addPerson(apiKey, fields)` takes the API's fields and `contributions`. */
export function createFakeNgp8() {
  const crm = createFakeCrm({ readKey, createAccount, createErrorResponse });
  const { app } = crm;
  app.post('/echoes', async ({ req, json }) => json({ ...(await req.json()), dateSent: new Date() }));
  app.get('/apiKeyProfiles', ({ json }) =>
    json({
      items: [{ committeeName: 'Alvarez for Senate', hasMyCampaign: true }],
      nextPageLink: null,
      count: 1,
    }),
  );
  app.get('/contributions/recentContributions', ({ req, get, json }) => {
    const person = get('account').people.find(({ vanId }) => vanId === Number(req.query('vanId')));
    const items = person?.contributions ?? [];
    return json({ items, nextPageLink: null, count: items.length });
  });
  addPeopleRoutes(app);
  addNoteRoutes(app);
  addCanvassRoutes(app);
  return { ...crm, addPerson: (apiKey, fields) => insertPerson(crm.getAccount(apiKey), fields) };
}

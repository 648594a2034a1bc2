import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { createFakeCrm } from './createFakeCrm.js';

const PAGE_SIZE = 25;

const generateId = () => randomBytes(14).toString('hex').slice(1);
const createErrorResponse = (status) => Response.json({ message: `Refused with ${status}` }, { status });
const readKey = (request) => request.header('authorization')?.match(/^Bearer (.+)$/)?.[1];

/** A created person is missing from the next `hiddenReadCount` reads, which stands for a delay of seconds. */
const createAccount = () => ({ people: [], lists: [], hiddenReadCount: 1 });

function insertPerson(account, fields) {
  const identity = {
    id: generateId(),
    legacyId: randomInt(1, 2 ** 31),
    createOnUTC: new Date().toISOString(),
  };
  const person = { ...identity, hiddenReadCount: 0, ...fields };
  account.people.unshift(person);
  return person;
}

/** Returns the fields that are known to be readable, or null while the person is hidden. */
function readPerson(person) {
  if (person.hiddenReadCount > 0) {
    person.hiddenReadCount -= 1;
    return null;
  }
  const { id, legacyId, name, primaryEmailAddress, occupation, createOnUTC } = person;
  return { id, legacyId, name, primaryEmailAddress, occupation, createOnUTC };
}

function createPageResponse(request, items) {
  const startIndex = Number(request.query('lastEvaluatedKey') ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  const lastEvaluatedKey = endIndex < items.length ? String(endIndex) : null;
  return Response.json({
    data: items.slice(startIndex, endIndex),
    metadata: { lastEvaluatedKey, totalRecords: null },
  });
}

function addPeopleRoutes(app) {
  const findPerson = (account, request) => account.people.find(({ id }) => id === request.param('id'));

  app.get('/peoples', ({ req, get }) =>
    createPageResponse(req, get('account').people.map(readPerson).filter(Boolean)),
  );
  app.get('/people/:id', ({ req, get, json, body }) => {
    const person = findPerson(get('account'), req);
    const data = person && readPerson(person);
    return data
      ? json({ data: { ...data, createOnUTC: data.createOnUTC.replace('Z', '') } })
      : body(null, 204);
  });
  app.put('/people', async ({ req, get, json }) => {
    const account = get('account');
    const person = insertPerson(account, { ...(await req.json()), hiddenReadCount: account.hiddenReadCount });
    return json({ data: { personId: person.id, messages: [] } });
  });
  app.post('/people', async ({ req, get, json }) => {
    const { person } = await req.json();
    const isKnown = get('account').people.some(
      (other) => other.primaryEmailAddress === person.primaryEmailAddress,
    );
    if (!isKnown)
      insertPerson(get('account'), { ...person, hiddenReadCount: get('account').hiddenReadCount });
    return json({ requestId: randomUUID(), status: 'queued', receivedAtUtc: new Date() }, 201);
  });
  app.patch('/people/:id', async ({ req, get }) => {
    const { person: fields } = await req.json();
    const person = findPerson(get('account'), req);
    if (!fields || !person) return createErrorResponse(400);
    Object.assign(person, fields);
    return createErrorResponse(500);
  });
}

function addListRoutes(app) {
  app.get('/lists', ({ req, get }) =>
    createPageResponse(
      req,
      get('account').lists.map(({ members, ...list }) => list),
    ),
  );
  app.post('/lists', async ({ req, get, json }) => {
    const list = { id: generateId(), ...(await req.json()) };
    if (get('account').lists.some(({ name }) => name === list.name)) return createErrorResponse(409);
    get('account').lists.push({ ...list, members: [] });
    return json({ data: list });
  });
  app.on(['GET', 'PUT'], '/lists/:id', async ({ req, get, json }) => {
    const list = get('account').lists.find(({ id }) => id === req.param('id'));
    if (!list) return createErrorResponse(404);
    if (req.method === 'GET') return createPageResponse(req, list.members);
    const { personId } = await req.json();
    if (!get('account').people.some(({ id }) => id === personId)) return createErrorResponse(400);
    list.members.push({ personId });
    return json({ data: { personId } });
  });
}

/** Returns a fake of the Campaign Deputy API v1. `editPerson` replaces the id, as an edit in its web app can. */
export function createFakeCampaignDeputy() {
  const crm = createFakeCrm({ readKey, createAccount, createErrorResponse });
  addPeopleRoutes(crm.app);
  addListRoutes(crm.app);
  return {
    ...crm,
    addPerson: (apiKey, fields) => insertPerson(crm.getAccount(apiKey), fields),
    editPerson: (person, fields) => Object.assign(person, fields, { id: generateId() }),
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq } from 'drizzle-orm';
import { CrmError } from '../../../adapters/crm/CrmError.js';
import { crmPeople } from '../../../db/schema/integrations.js';
import { OUTCOME_LABELS } from '../constants.js';

/** A new person can be unreadable for some seconds. Within this time, absence does not prove a failed create. */
const VISIBILITY_TIMEOUT_MS = 50_000;
const VISIBILITY_POLL_DELAYS_MS = [0, 250, 1000, 2000];

const isSameText = (first, second) =>
  Boolean(first && second) && first.localeCompare(second, 'en', { sensitivity: 'base' }) === 0;

const createPendingError = () => new CrmError('person_pending', 'the new record is not readable yet');

/** The API has no search. A scan can be long, so each page renews the job's lease. */
async function findInPages({ saveProgress }, pages, predicate) {
  for await (const items of pages) {
    const item = items.find(predicate);
    if (item) return item;
    await saveProgress();
  }
  return undefined;
}

async function findLink({ database }, { contactId, integrationId }) {
  const [link] = await database
    .select()
    .from(crmPeople)
    .where(and(eq(crmPeople.contactId, contactId), eq(crmPeople.integrationId, integrationId)));
  return link ?? {};
}

function storeLink({ database }, { contactId, integrationId }, values) {
  return database
    .insert(crmPeople)
    .values({ contactId, integrationId, ...values })
    .onConflictDoUpdate({ target: [crmPeople.contactId, crmPeople.integrationId], set: values });
}

/** After a create with an unknown result, the name suffices for a contact with no email: phones may be unreadable. */
function isMatch(person, contact, { creationStartedAt }) {
  const { name, primaryEmailAddress, primaryPhone } = person;
  if (!isSameText(name?.givenName, contact.firstName) || !isSameText(name.familyName, contact.lastName)) {
    return false;
  }
  if (isSameText(primaryEmailAddress, contact.email)) return true;
  if (contact.phones.some(({ e164 }) => e164 === primaryPhone)) return true;
  return Boolean(creationStartedAt) && !primaryEmailAddress && !contact.email;
}

/** An edit in Campaign Deputy can replace a person's `id`, but keeps the `legacyId`. */
async function findPerson(delivery, link) {
  const { client, contact, knownId } = delivery;
  const scanPeople = (predicate) => findInPages(delivery, client.iteratePeople(), predicate);
  return (
    (knownId && (await client.getPerson(knownId))) ||
    (link.legacyId && (await scanPeople(({ legacyId }) => legacyId === link.legacyId))) ||
    scanPeople((person) => isMatch(person, contact, link))
  );
}

async function createPerson(context, { client, contact, job, storeExternalId }, link) {
  const now = context.adapters.clock.now();
  if (link.creationStartedAt && now - link.creationStartedAt < VISIBILITY_TIMEOUT_MS)
    throw createPendingError();
  await storeLink(context, job, { creationStartedAt: now });
  const personId = await storeExternalId(await client.createPerson(contact));
  for (const delayMs of VISIBILITY_POLL_DELAYS_MS) {
    await sleep(delayMs);
    const person = await client.getPerson(personId);
    if (person) return person;
  }
  throw createPendingError();
}

async function resolvePersonId(context, delivery) {
  const link = await findLink(context, delivery.job);
  const person = (await findPerson(delivery, link)) ?? (await createPerson(context, delivery, link));
  await delivery.storeExternalId(person.id);
  await storeLink(context, delivery.job, { legacyId: person.legacyId ?? null, creationStartedAt: null });
  return person.id;
}

async function resolveListId(delivery, name) {
  const findList = () => findInPages(delivery, delivery.client.iterateLists(), (list) => list.name === name);
  const existingList = await findList();
  if (existingList) return existingList.id;
  await delivery.client.createList(name);
  const createdList = await findList();
  if (!createdList) throw createPendingError();
  return createdList.id;
}

/** Sends the person, and the outcome as membership of a list. The API has no known route for the rest. */
export async function sendToCampaignDeputy(context, delivery) {
  const { client, job, runStep } = delivery;
  const personId = await resolvePersonId(context, delivery);
  const label = job.kind === 'do_not_call' ? 'Do not call' : OUTCOME_LABELS[job.result.outcome];
  await runStep('list', async () => {
    const listId = await resolveListId(delivery, `Pledgeline: ${label}`);
    const isPerson = (member) => member.personId === personId;
    if (await findInPages(delivery, client.iterateListMembers(listId), isPerson)) return;
    await client.addListMember(listId, personId);
  });
  return 'awaiting_export';
}

import { z } from 'zod';
import { createCrmRequester, parseCrmBody } from './createCrmRequester.js';

const PersonSchema = z.object({
  id: z.string(),
  legacyId: z.int().nullish(),
  name: z.object({ givenName: z.string().nullish(), familyName: z.string().nullish() }).nullish(),
  primaryEmailAddress: z.string().nullish(),
  primaryPhone: z.unknown().optional(),
});
const ListSchema = z.object({ id: z.coerce.string(), name: z.string() });
const MemberSchema = z.object({ personId: z.string() });
// The API returns `personId`, and its specification promises `id`.
const CreatedPersonSchema = z.union([
  z.object({ personId: z.string() }).transform(({ personId }) => personId),
  z.object({ id: z.string() }).transform(({ id }) => id),
]);
const MetadataSchema = z.object({ lastEvaluatedKey: z.string().nullish() }).nullish();

/** Returns a client of the Campaign Deputy API v1. Each `iterate` method yields one array per page. */
export function createCampaignDeputyClient({ baseUrl, timeoutMs, apiKey }) {
  const sendRequest = createCrmRequester({ baseUrl, authorization: `Bearer ${apiKey}`, apiKey, timeoutMs });

  async function* iteratePages(path, parameters, itemSchema) {
    const pageSchema = z.object({ data: z.array(itemSchema), metadata: MetadataSchema });
    const query = new URLSearchParams(parameters);
    for (;;) {
      const { body } = await sendRequest('GET', `${path}?${query}`);
      const { data, metadata } = parseCrmBody(pageSchema, body);
      yield data;
      if (!metadata?.lastEvaluatedKey) return;
      query.set('lastEvaluatedKey', metadata.lastEvaluatedKey);
    }
  }

  return {
    /** The API has no route for this, so one page is read. It does not name the account. */
    async checkKey() {
      await sendRequest('GET', '/peoples');
      return null;
    },

    /** Returns null for an unknown or replaced id, and for some seconds after the person was created. */
    async getPerson(personId) {
      const { status, body } = await sendRequest('GET', `/people/${encodeURIComponent(personId)}`);
      return status === 204 ? null : parseCrmBody(PersonSchema, body?.data);
    },

    /** Always creates a person. Returns the id. */
    async createPerson({ firstName, lastName, email, phones, employer, occupation }) {
      const body = {
        name: { givenName: firstName, familyName: lastName },
        primaryEmailAddress: email ?? undefined,
        primaryPhone: phones[0]?.e164,
        employer: employer ?? undefined,
        occupation: occupation ?? undefined,
      };
      return parseCrmBody(CreatedPersonSchema, (await sendRequest('PUT', '/people', { body })).body?.data);
    },

    /** Does nothing if a list has this name. */
    async createList(name) {
      await sendRequest('POST', '/lists', { body: { name, listType: 'list' }, acceptedStatuses: [409] });
    },

    async addListMember(listId, personId) {
      await sendRequest('PUT', `/lists/${encodeURIComponent(listId)}`, { body: { personId } });
    },

    iteratePeople: () => iteratePages('/peoples', { sortKey: 'lastupdated' }, PersonSchema),
    iterateLists: () => iteratePages('/lists', { listType: 'list', pageSize: 100 }, ListSchema),
    iterateListMembers: (listId) =>
      iteratePages(`/lists/${encodeURIComponent(listId)}`, { pageSize: 100 }, MemberSchema),
  };
}

import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { createCrmRequester, formatBasicAuthorization, parseCrmBody } from './createCrmRequester.js';

const MY_CAMPAIGN_MODE = 1;
const API_INPUT_TYPE_ID = 11;
const NOTES_PAGE_SIZE = 50;
const MAX_EMPLOYMENT_LENGTH = 50;
const VAN_ID_PATTERN = /^\d{1,10}$/;

const createPageSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), nextPageLink: z.string().nullish() });
const PersonSchema = z.looseObject({ vanId: z.int() });
const NotePageSchema = createPageSchema(z.object({ text: z.string().nullish() }));
const ProfilePageSchema = createPageSchema(z.object({ committeeName: z.string().nullish() }));
const ContributionPageSchema = createPageSchema(
  z.object({ amount: z.coerce.number(), dateReceived: z.string() }),
);
const ContactTypesSchema = z.array(z.object({ contactTypeId: z.int(), name: z.string() }));
const ResultCodesSchema = z.array(z.object({ resultCodeId: z.int(), name: z.string() }));

function describePhone(e164) {
  const { countryCallingCode, nationalNumber } = parsePhoneNumberFromString(e164);
  return { dialingPrefix: countryCallingCode, phoneNumber: nationalNumber };
}

function describePerson({ firstName, lastName, email, phones, employer, occupation }) {
  return {
    firstName,
    lastName,
    employer: employer?.slice(0, MAX_EMPLOYMENT_LENGTH),
    occupation: occupation?.slice(0, MAX_EMPLOYMENT_LENGTH),
    emails: email ? [{ email }] : [],
    phones: phones.map(({ e164 }) => describePhone(e164)),
  };
}

/** Returns a client of the NGP VAN API v4. `apiKey` can end in a database mode, such as `|1`. */
export function createNgp8Client({ baseUrl, timeoutMs, applicationName, apiKey: pastedKey }) {
  const [apiKey, mode = MY_CAMPAIGN_MODE] = pastedKey.split('|');
  const authorization = formatBasicAuthorization(applicationName, `${apiKey}|${mode}`);
  const sendRequest = createCrmRequester({ baseUrl, authorization, apiKey, timeoutMs });

  async function fetchBody(schema, path) {
    return parseCrmBody(schema, (await sendRequest('GET', path)).body);
  }

  return {
    /** Returns the committee's name, or null if the key is not granted its own profile. */
    async checkKey() {
      await sendRequest('POST', '/echoes', { body: { message: 'Pledgeline' } });
      const { status, body } = await sendRequest('GET', '/apiKeyProfiles', { acceptedStatuses: [403] });
      return status === 403 ? null : (parseCrmBody(ProfilePageSchema, body).items[0]?.committeeName ?? null);
    },

    /** Returns the person with the collections in `sections`, or null if `vanId` is unknown. */
    async getPerson(vanId, sections = []) {
      if (!VAN_ID_PATTERN.test(vanId)) return null;
      const query = sections.length > 0 ? `?$expand=${sections.join(',')}` : '';
      const response = await sendRequest('GET', `/people/${vanId}${query}`, { acceptedStatuses: [404] });
      return response.status === 404 ? null : parseCrmBody(PersonSchema, response.body);
    },

    /** Returns the VAN id. `find` comes first because `findOrCreate` can overwrite the person that it matches. */
    async findOrCreatePerson(contact) {
      const body = describePerson(contact);
      const match = await sendRequest('POST', '/people/find', { body, acceptedStatuses: [302, 404] });
      const response =
        match.status === 404
          ? await sendRequest('POST', '/people/findOrCreate', { body, acceptedStatuses: [302] })
          : match;
      return String(parseCrmBody(PersonSchema, response.body).vanId);
    },

    async listRecentContributions(vanId) {
      return (await fetchBody(ContributionPageSchema, `/contributions/recentContributions?vanId=${vanId}`))
        .items;
    },

    listContactTypes: () => fetchBody(ContactTypesSchema, '/canvassResponses/contactTypes'),

    listResultCodes: (contactTypeId) =>
      fetchBody(
        ResultCodesSchema,
        `/canvassResponses/resultCodes?contactTypeId=${contactTypeId}&inputTypeId=${API_INPUT_TYPE_ID}`,
      ),

    async createContactResult(vanId, { contactTypeId, resultCodeId, startedAt, e164 }) {
      const canvassContext = {
        contactTypeId,
        inputTypeId: API_INPUT_TYPE_ID,
        dateCanvassed: startedAt,
        phone: describePhone(e164),
      };
      await sendRequest('POST', `/people/${vanId}/canvassResponses`, {
        body: { canvassContext, resultCodeId },
      });
    },

    /** A restricted note could not be read back. */
    async createNote(vanId, text) {
      await sendRequest('POST', `/people/${vanId}/notes`, { body: { text, isViewRestricted: false } });
    },

    /** Pages by `$skip`: `nextPageLink` is absolute, and the key must reach only `baseUrl`. */
    async listNoteTexts(vanId) {
      const texts = [];
      for (;;) {
        const path = `/people/${vanId}/notes?$top=${NOTES_PAGE_SIZE}&$skip=${texts.length}`;
        const { items, nextPageLink } = await fetchBody(NotePageSchema, path);
        texts.push(...items.map(({ text }) => text ?? ''));
        if (!nextPageLink || items.length === 0) return texts;
      }
    },

    async suppressCalls(vanId) {
      const body = { suppressions: [{ suppressionCode: 'NC' }] };
      const response = await sendRequest('POST', `/people/${vanId}`, { body, acceptedStatuses: [302] });
      parseCrmBody(PersonSchema, response.body);
    },
  };
}

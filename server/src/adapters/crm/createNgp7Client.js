import { z } from 'zod';
import { createCrmRequester, formatBasicAuthorization, parseCrmBody } from './createCrmRequester.js';

const PHONE_TYPES = ['HOME', 'WORK', 'MOBILE'];
const ContactSchema = z.object({ contactId: z.string().min(1) });

function describePhone({ label, e164 }) {
  const type = PHONE_TYPES.find((phoneType) => phoneType === label?.toUpperCase()) ?? 'OTHER';
  return { number: e164.replace(/^\+1/, ''), type };
}

/** Returns a client of the NGP API v2. */
export function createNgp7Client({ baseUrl, timeoutMs, apiKey }) {
  const authorization = formatBasicAuthorization('apiuser', apiKey);
  const sendRequest = createCrmRequester({ baseUrl, authorization, apiKey, timeoutMs });

  return {
    /** The API has no route for this, so a small list is read. It does not name the account. */
    async checkKey() {
      await sendRequest('GET', '/designations');
      return null;
    },

    /** Returns the contact id. */
    async findOrCreateContact({ firstName, lastName, email, phones, employer, occupation }) {
      const body = {
        type: 'INDIVIDUAL',
        firstName,
        lastName,
        // A match is merged with this data, so a missing value is omitted.
        employer: employer ?? undefined,
        occupation: occupation ?? undefined,
        emails: email ? [{ address: email }] : undefined,
        phones: phones.map(describePhone),
      };
      const response = await sendRequest('POST', '/contacts/findOrCreate', { body });
      return parseCrmBody(ContactSchema, response.body).contactId;
    },
  };
}

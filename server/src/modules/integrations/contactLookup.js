import { format, parseISO } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import { integrations } from '../../db/schema/integrations.js';
import { formatAmount } from '../../utils/formatAmount.js';
import { parsePhone } from '../../utils/phoneNumbers.js';
import { createIntegrationClient } from './credentials.js';

const LOOKUP_TIMEOUT_MS = 2000;
const MAX_CONTRIBUTION_COUNT = 5;

const sortPreferredFirst = (items) =>
  (items ?? []).toSorted((first, second) => Boolean(second.isPreferred) - Boolean(first.isPreferred));

function getPhoneLabel({ deviceType, phoneType }) {
  if (deviceType === 'Cell' || phoneType === 'Cell') return 'Mobile';
  return { Personal: 'Home', Work: 'Work' }[phoneType] ?? 'Phone';
}

function listPhones(person) {
  return sortPreferredFirst(person.phones)
    .filter(({ deviceType }) => deviceType !== 'Fax')
    .map((phone) => ({
      label: getPhoneLabel(phone),
      e164: parsePhone(`+${phone.dialingPrefix || 1}${phone.phoneNumber}`)?.e164,
    }))
    .filter(({ e164 }) => e164);
}

/** Returns null if there are no contributions or they cannot be read: a key is granted each route separately. */
async function fetchHistoryText(client, vanId) {
  const contributions = await client.listRecentContributions(vanId).catch(() => []);
  const entries = contributions
    .toSorted((first, second) => second.dateReceived.localeCompare(first.dateReceived))
    .slice(0, MAX_CONTRIBUTION_COUNT)
    .map(({ amount, dateReceived }) => {
      const month = format(parseISO(dateReceived.slice(0, 10)), 'MMMM yyyy');
      return `${formatAmount(Math.round(amount * 100))} in ${month}`;
    });
  return entries.join('\n') || null;
}

async function fetchContact(client, vanId) {
  const person = await client.getPerson(vanId, ['phones', 'emails', 'addresses']);
  if (!person) return null;
  const [address] = sortPreferredFirst(person.addresses);
  return {
    firstName: person.firstName ?? '',
    lastName: person.lastName ?? '',
    phones: listPhones(person),
    email: sortPreferredFirst(person.emails)[0]?.email ?? null,
    employer: person.employer ?? null,
    occupation: person.occupation ?? null,
    city: address?.city ?? null,
    state: address?.stateOrProvince ?? null,
    historyText: await fetchHistoryText(client, vanId),
  };
}

/**
 * Returns the details of the person `externalId` from the NGP 8 account of `context.campaign`. Returns null
 * for another `system`, without a working connection, and on any CRM failure. Takes at most 4 seconds.
 */
export async function lookUpCrmContact(context, { system, externalId }) {
  if (system !== 'ngp8') return null;
  const [integration] = await context.database
    .select()
    .from(integrations)
    .where(and(eq(integrations.campaignId, context.campaign.id), eq(integrations.system, system)));
  if (integration?.status !== 'ok') return null;
  try {
    const client = createIntegrationClient(context, integration, { timeoutMs: LOOKUP_TIMEOUT_MS });
    return await fetchContact(client, externalId);
  } catch (error) {
    context.logger.warn({ error }, 'CRM contact lookup failed');
    return null;
  }
}

import { eq } from 'drizzle-orm';
import { queryRows } from '../../db/database.js';
import { campaigns } from '../../db/schema/campaigns.js';
import { contacts } from '../../db/schema/contacts.js';
import { createIntegrationClient } from '../integrations/credentials.js';
import { renewLease } from './jobStates.js';

const REPLACE_EXTERNAL_REF = `
  update contacts set external_refs = (
    select coalesce(jsonb_agg(ref), '[]') from jsonb_array_elements(external_refs) ref where ref->>'system' <> $2
  ) || jsonb_build_object('system', $2::text, 'externalId', $3::text)
  where id = $1`;

/** Returns what a sender needs to deliver the leased `job` to the CRM of `integration`. */
export async function createDelivery(context, { job, integration }) {
  const { database } = context;
  const [{ contact, timeZone }] = await database
    .select({ contact: contacts, timeZone: campaigns.timeZone })
    .from(contacts)
    .innerJoin(campaigns, eq(campaigns.id, contacts.campaignId))
    .where(eq(contacts.id, job.contactId));
  const knownId = contact.externalRefs.find(({ system }) => system === integration.system)?.externalId;
  const steps = { ...job.steps };
  const saveProgress = () => renewLease(context, { ...job, steps });

  /**
   * Runs `write` unless an earlier try completed the step. If an earlier try only started it, its request
   * may have been applied, so `checkIsApplied` reads the CRM first. Omit it for a write that can be repeated.
   */
  async function runStep(stepName, write, checkIsApplied) {
    if (steps[stepName] === 'done') return;
    if (steps[stepName] !== 'started' || !(await checkIsApplied?.())) {
      steps[stepName] = 'started';
      await saveProgress();
      await write();
    }
    steps[stepName] = 'done';
    await saveProgress();
  }

  async function storeExternalId(externalId) {
    await queryRows(database, REPLACE_EXTERNAL_REF, [contact.id, integration.system, externalId]);
    return externalId;
  }

  // A wrong number belongs to someone else, whom it could match. A person needs one number to be matched again.
  const validPhones = contact.phones.filter(({ isWrongNumber }) => !isWrongNumber);
  return {
    job,
    contact: { ...contact, phones: validPhones.length > 0 ? validPhones : contact.phones },
    timeZone,
    knownId,
    client: createIntegrationClient(context, integration),
    runStep,
    saveProgress,
    storeExternalId,
  };
}

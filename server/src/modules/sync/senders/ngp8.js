import { CrmError } from '../../../adapters/crm/CrmError.js';
import { queryRow } from '../../../db/database.js';
import { createNoteParts } from '../noteText.js';

/** Result codes and their ids vary by account. The first name that the account has is used. */
const RESULT_CODE_NAMES = {
  pledged: ['Canvassed', 'Contacted'],
  declined: ['Canvassed', 'Contacted'],
  callback: ['Call Back', 'Come Back', 'Canvassed', 'Contacted'],
  no_answer: ['No Answer', 'Not Home'],
  voicemail: ['Left Message', 'No Answer', 'Not Home'],
  wrong_number: ['Wrong Number'],
  refused: ['Refused'],
};

function requireByName(items, names) {
  const item = names
    .map((name) => items.find((candidate) => candidate.name.toLowerCase() === name.toLowerCase()))
    .find(Boolean);
  if (item) return item;
  throw new CrmError('result_code_missing', `account has none of ${names.join(', ')}`, { detail: names[0] });
}

/** A known id is matched again only if NGP no longer has it, for example after a merge. */
async function resolveVanId({ client, contact, knownId, storeExternalId }) {
  if (knownId && (await client.getPerson(knownId))) return knownId;
  return storeExternalId(await client.findOrCreatePerson(contact));
}

/** Returns the outcome of the latest contact result that an earlier job of the attempt has posted. */
async function findPostedOutcome({ database }, job) {
  const row = await queryRow(
    database,
    `select result->>'outcome' as outcome from sync_jobs
     where attempt_id = $1 and integration_id = $2 and position < $3 and steps->>'result' = 'done'
     order by position desc limit 1`,
    [job.attemptId, job.integrationId, job.position],
  );
  return row?.outcome;
}

async function sendContactResult({ client, contact, job: { result } }, vanId) {
  // NGP requires a number, and would flag a guessed one as wrong. The note has the outcome.
  if (!result.e164 && result.outcome === 'wrong_number') return;
  const { contactTypeId } = requireByName(await client.listContactTypes(), ['Phone']);
  const resultCodes = await client.listResultCodes(contactTypeId);
  await client.createContactResult(vanId, {
    contactTypeId,
    resultCodeId: requireByName(resultCodes, RESULT_CODE_NAMES[result.outcome]).resultCodeId,
    startedAt: new Date(result.startedAt).toISOString(),
    e164: result.e164 ?? contact.phones[0].e164,
  });
}

/** A pledge goes in the note. As a contribution, it would put unreceived money in a compliance report. */
export async function sendToNgp8(context, delivery) {
  const { client, job, timeZone, runStep } = delivery;
  const vanId = await resolveVanId(delivery);
  if (job.kind === 'do_not_call') {
    await runStep('doNotCall', () => client.suppressCalls(vanId));
    return 'done';
  }

  for (const [index, { text, marker }] of createNoteParts(job, timeZone).entries()) {
    await runStep(
      `note${index}`,
      () => client.createNote(vanId, text),
      async () => (await client.listNoteTexts(vanId)).some((noteText) => noteText.includes(marker)),
    );
  }
  if ((await findPostedOutcome(context, job)) !== job.result.outcome) {
    await runStep('result', () => sendContactResult(delivery, vanId));
  }
  return 'done';
}

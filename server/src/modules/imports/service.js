import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../constants.js';
import { runTransaction } from '../../db/database.js';
import { importBatches } from '../../db/schema/imports.js';
import { ApiError, createFieldError } from '../../http/errors.js';
import { addOptOuts, extendOptOuts } from '../contacts/optOuts.js';
import { publishListChange } from '../live/events.js';
import { requireSession } from '../sessions/queries.js';
import { getChangedContact } from './contactDrafts.js';
import { decodeFile } from './decodeFile.js';
import { describeBatch } from './describeBatch.js';
import { getMissingFields } from './fields.js';
import { truncateText } from './issues.js';
import { matchRows } from './matchRows.js';
import { parseRows } from './parseRows.js';
import { parseTable } from './parseTable.js';
import { planCalls } from './planCalls.js';
import {
  findListCalls,
  findMatchingContacts,
  insertCalls,
  insertContacts,
  lockImports,
  updateCalls,
  updateContacts,
} from './queries.js';
import { suggestMapping } from './suggestMapping.js';

const getIds = (records) => records.map((record) => record.id);

function resolveMapping(table, requestedMapping) {
  if (!requestedMapping) return suggestMapping(table);
  const columnCount = table.headers.length;
  if (requestedMapping.length > columnCount) {
    const message = `mapping has ${requestedMapping.length} entries, but file has ${columnCount} columns`;
    throw createFieldError('mapping', 'invalid', message);
  }
  return table.headers.map((_, index) => requestedMapping[index] ?? null);
}

async function parseUpload({ campaign }, input) {
  const table = parseTable(await decodeFile(input.file));
  const mapping = resolveMapping(table, input.mapping);
  const parsedRows = parseRows(table, mapping, campaign.country);
  return {
    fileName: truncateText(input.file.name.replaceAll('\0', ''), LIMITS.maxDetailLength),
    table,
    mapping,
    missingFields: getMissingFields(mapping),
    parsedRows,
    validRows: parsedRows.filter(({ error }) => !error),
  };
}

/** Computes what importing `validRows` changes. The preview and the import share it, so that they agree. */
async function planImport(executor, context, input, validRows, { isLocking }) {
  const session = input.sessionId ? await requireSession(executor, context, input.sessionId) : null;
  const storedContacts = await findMatchingContacts(executor, context.campaign.id, validRows, { isLocking });
  const storedCalls = await findListCalls(executor, getIds(storedContacts), session?.id);
  // Planning appends warnings, and `runTransaction` can repeat it, so it works on copies.
  const importedRows = validRows.map((parsedRow) => ({ ...parsedRow, warnings: [...parsedRow.warnings] }));
  const matches = matchRows(importedRows, storedContacts, input);
  const callPlan = planCalls(matches.drafts, storedCalls, context.adapters.clock.now());
  return { session, importedRows, ...matches, ...callPlan };
}

/** Stores `plan`. Returns true if it can affect calls outside the target list. */
async function applyPlan(transaction, context, { session, drafts, newCalls, changedCalls }) {
  const newContacts = drafts.filter((draft) => !draft.storedContact).map(getChangedContact);
  const changedContacts = drafts
    .filter((draft) => draft.storedContact)
    .map(getChangedContact)
    .filter(Boolean);
  const optedOutContactIds = drafts.filter((draft) => draft.doNotCall).map((draft) => draft.contact.id);

  await insertContacts(transaction, context, newContacts);
  await updateContacts(transaction, context, changedContacts);
  await extendOptOuts(transaction, getIds(changedContacts));
  await addOptOuts(transaction, optedOutContactIds, 'import');
  await insertCalls(transaction, context.campaign.id, session, newCalls);
  await updateCalls(transaction, changedCalls);
  // A changed call outside a session can be in a principal's own queue.
  return changedContacts.length > 0 || optedOutContactIds.length > 0 || (!session && changedCalls.length > 0);
}

async function runImport(context, input, upload) {
  const { database, campaign, user } = context;
  const { batch, session, hasWiderEffect } = await runTransaction(database, async (transaction) => {
    await lockImports(transaction, campaign.id);
    const plan = await planImport(transaction, context, input, upload.validRows, { isLocking: true });
    const result = {
      batch: { id: randomUUID(), ...describeBatch(upload, plan), callIds: plan.callIds },
      session: plan.session,
      hasWiderEffect: await applyPlan(transaction, context, plan),
    };
    await transaction
      .insert(importBatches)
      .values({ ...result.batch, campaignId: campaign.id, userId: user.id });
    return result;
  });
  if (hasWiderEffect) publishListChange(context, campaign.id);
  else publishListChange(context, campaign.id, session ? [session.principalId] : []);
  return batch;
}

export async function createImport(context, input) {
  const upload = await parseUpload(context, input);
  if (input.dryRun === 'true') {
    const plan = await planImport(context.database, context, input, upload.validRows, { isLocking: false });
    return { id: null, ...describeBatch(upload, plan), callIds: [] };
  }
  const { missingFields } = upload;
  if (missingFields.length > 0) {
    throw new ApiError(422, 'mapping_incomplete', `mapping has no column for ${missingFields.join(', ')}`, {
      details: { missingFields },
    });
  }
  return runImport(context, input, upload);
}

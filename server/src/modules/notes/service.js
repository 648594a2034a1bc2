import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { noteUploads } from '../../db/schema/notes.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { findAttempt } from '../attempts/queries.js';
import { publishContactChange, publishNotesChange } from '../live/events.js';
import { scheduleNotesJobs } from '../sync/createJobs.js';
import { storeSnapshot } from './history.js';

const SAVED_NOTES_DEBOUNCE_MS = 3000;

const NOTES_COLUMNS = `
  id as "attemptId", notes as text, notes_version as "notesVersion", notes_author_id as "authorId",
  (select display_name from users where id = notes_author_id) as "authorName"`;

const UPDATE_NOTES = `
  update attempts set notes = $3, notes_author_id = $2, notes_version = notes_version + 1 where id = $1`;

const RETURNING_CHANGE = `
  returning id, campaign_id as "campaignId", principal_id as "principalId", caller_id as "callerId",
    notes_version as "notesVersion"`;

/** Returns the current notes of each of `attemptIds`. */
export function listNotes(executor, attemptIds) {
  return queryRows(executor, `select ${NOTES_COLUMNS} from attempts where id = any($1)`, [attemptIds]);
}

/**
 * Makes `text` the notes of the attempt, written by the user. Returns `{ notesVersion, changedAttempt? }`.
 * `changedAttempt` is for `publishNotesChange`, and is absent if the notes already equal `text`.
 */
export async function replaceNotes(transaction, { adapters, user }, attemptId, text) {
  const { hasResult, ...notes } = await queryRow(
    transaction,
    `select ${NOTES_COLUMNS}, outcome is not null as "hasResult" from attempts where id = $1 for no key update`,
    [attemptId],
  );
  if (notes.text === text) return { notesVersion: notes.notesVersion };
  if (notes.authorId !== user.id && notes.text.trim())
    await storeSnapshot(transaction, notes, adapters.clock.now());
  if (hasResult) {
    const options = { delayMs: SAVED_NOTES_DEBOUNCE_MS, jobKey: `publishSavedNotes:${attemptId}` };
    await enqueueJob(transaction, 'publishSavedNotes', { attemptId }, options);
    await scheduleNotesJobs(transaction, attemptId);
  }
  const changedAttempt = await queryRow(transaction, UPDATE_NOTES + RETURNING_CHANGE, [
    attemptId,
    user.id,
    text,
  ]);
  return { notesVersion: changedAttempt.notesVersion, changedAttempt };
}

/** Stores `text` from a socket message and returns its `notesVersion`. */
export async function saveTypedNotes(context, attemptId, text) {
  const { database, user } = context;
  // Most keystrokes continue the user's own text during the call, which takes one statement.
  const continuedAttempt = await queryRow(
    database,
    `${UPDATE_NOTES} and notes_author_id = $2 and notes <> $3 and outcome is null ${RETURNING_CHANGE}`,
    [attemptId, user.id, text],
  );
  const { notesVersion, changedAttempt } = continuedAttempt
    ? { notesVersion: continuedAttempt.notesVersion, changedAttempt: continuedAttempt }
    : await runTransaction(database, (transaction) => replaceNotes(transaction, context, attemptId, text));
  if (changedAttempt) publishNotesChange(context, changedAttempt, { typingUserId: user.id });
  return notesVersion;
}

export async function uploadNotes(context, attemptId, { text, clientId }) {
  const change = await runTransaction(context.database, async (transaction) => {
    const { rowCount } = await transaction
      .insert(noteUploads)
      .values({ attemptId, clientId })
      .onConflictDoNothing();
    return rowCount === 0 ? null : replaceNotes(transaction, context, attemptId, text);
  });
  if (change?.changedAttempt) publishNotesChange(context, change.changedAttempt);
  const [notes] = await listNotes(context.database, [attemptId]);
  return notes;
}

/** Runs when typing pauses in the notes of a saved result, which calls and contacts include as `lastResult`. */
export async function publishSavedNotes(context, { attemptId }) {
  const attempt = await findAttempt(context.database, attemptId);
  if (!attempt) return;
  publishContactChange(context, {
    id: attempt.contactId,
    campaignId: attempt.campaignId,
    principalIds: [attempt.principalId, attempt.callerId],
  });
}

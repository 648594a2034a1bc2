import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { queryRow, queryRows } from '../../db/database.js';
import { noteSnapshots } from '../../db/schema/notes.js';
import { createPage, decodeCursor } from '../../http/pagination.js';

const SIMULTANEOUS_TYPING_WINDOW_MS = 10_000;
const CursorSchema = z.tuple([z.int32()]);

/** Returns true if `text` results from `earlierText` by insertions alone. */
function isSubsequence(earlierText, text) {
  let index = 0;
  for (const character of earlierText) {
    index = text.indexOf(character, index) + character.length;
    if (index < character.length) return false;
  }
  return true;
}

function isContinuation(snapshot, text, now) {
  const isRecent = now - snapshot.replacedAt < SIMULTANEOUS_TYPING_WINDOW_MS;
  return text.includes(snapshot.text) || (isRecent && isSubsequence(snapshot.text, text));
}

/**
 * Keeps `notes`, which another author is about to replace. Two users who type at once replace each other's
 * text at every keystroke, so a continuation of the author's latest snapshot updates that row.
 */
export async function storeSnapshot(transaction, { attemptId, authorId, text, notesVersion }, now) {
  const latestSnapshot = await queryRow(
    transaction,
    `select id, text, replaced_at as "replacedAt" from note_snapshots
     where attempt_id = $1 and author_id is not distinct from $2 order by notes_version desc limit 1`,
    [attemptId, authorId],
  );
  if (latestSnapshot?.text.includes(text)) return;
  const columns = { text, notesVersion, replacedAt: now };
  if (latestSnapshot && isContinuation(latestSnapshot, text, now)) {
    await transaction.update(noteSnapshots).set(columns).where(eq(noteSnapshots.id, latestSnapshot.id));
  } else {
    await transaction.insert(noteSnapshots).values({ attemptId, authorId, ...columns });
  }
}

/** Omits a snapshot while the current notes contain its text, because nothing of it was replaced. */
export async function listNoteHistory({ database }, attemptId, { limit, cursor }) {
  const [beforeVersion] = decodeCursor(cursor, CursorSchema) ?? [null];
  const rows = await queryRows(
    database,
    `select snapshot.id, snapshot.text, snapshot.notes_version as "notesVersion", author.id as "authorId",
       author.display_name as "authorName", snapshot.replaced_at as "replacedAt"
     from note_snapshots snapshot
     join attempts attempt on attempt.id = snapshot.attempt_id
     left join users author on author.id = snapshot.author_id
     where attempt.id = $1 and strpos(attempt.notes, btrim(snapshot.text, E' \\n')) = 0
       and ($2::integer is null or snapshot.notes_version < $2)
     order by snapshot.notes_version desc limit $3`,
    [attemptId, beforeVersion, limit + 1],
  );
  return createPage(rows, limit, (snapshot) => [snapshot.notesVersion]);
}

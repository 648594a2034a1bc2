import { z } from '@hono/zod-openapi';
import { LIMITS } from '../../constants.js';
import { checkStorableText, createPageSchema, IdSchema, TimestampSchema } from '../../http/schemas.js';

/** Not trimmed, because the author may be in the middle of a sentence. */
export const NotesTextSchema = z.string().max(LIMITS.maxNotesLength).check(checkStorableText);

const NOTES_FIELDS = {
  text: z.string(),
  notesVersion: z.int(),
  authorId: IdSchema.nullable(),
  authorName: z.string().nullable(),
};

export const NotesInputSchema = z
  .object({
    text: NotesTextSchema,
    clientId: IdSchema.describe('New for each text. A repeated id changes nothing'),
  })
  .openapi('NotesInput');

export const SharedNotesSchema = z.object({ attemptId: IdSchema, ...NOTES_FIELDS }).openapi('SharedNotes');

export const NoteHistoryPageSchema = createPageSchema(
  'NoteHistoryPage',
  z.object({ id: IdSchema, ...NOTES_FIELDS, replacedAt: TimestampSchema }).openapi('NoteSnapshot'),
);

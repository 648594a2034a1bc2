import { ROLES } from '../../constants.js';
import { PageQuerySchema } from '../../http/schemas.js';
import { listNoteHistory } from './history.js';
import { NoteHistoryPageSchema, NotesInputSchema, SharedNotesSchema } from './schemas.js';
import { uploadNotes } from './service.js';

const ATTEMPT_ACCESS = { resource: 'attempt', roles: ROLES };

export const noteRoutes = [
  {
    operationId: 'uploadNotes',
    summary: 'Replace the shared notes and return the current ones. Idempotent on `clientId`',
    method: 'put',
    path: '/attempts/{id}/notes',
    access: ATTEMPT_ACCESS,
    body: NotesInputSchema,
    response: SharedNotesSchema,
    handle: (context, { params, body }) => uploadNotes(context, params.id, body),
  },
  {
    operationId: 'listNoteHistory',
    summary: 'List the notes that another author replaced, latest first',
    method: 'get',
    path: '/attempts/{id}/note-history',
    access: ATTEMPT_ACCESS,
    query: PageQuerySchema,
    response: NoteHistoryPageSchema,
    handle: (context, { params, query }) => listNoteHistory(context, params.id, query),
  },
];

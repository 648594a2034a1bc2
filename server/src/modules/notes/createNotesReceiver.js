import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ROLES } from '../../constants.js';
import { ApiError, createFieldError, toApiError } from '../../http/errors.js';
import { checkAccess } from '../../middleware/access.js';
import { NotesTextSchema } from './schemas.js';
import { saveTypedNotes } from './service.js';

/** Per socket: `points` messages in `duration` seconds. */
export const NOTES_RATE_LIMIT = { points: 150, duration: 5 };

/**
 * Returns `receiveMessage(message, token)`, which stores the `notes` messages of one socket in their order
 * and answers through `sendReply`. A message that still waits is replaced by a later one for its attempt.
 */
export function createNotesReceiver(context, sendReply) {
  const rateLimiter = new RateLimiterMemory(NOTES_RATE_LIMIT);
  const pendingMessages = new Map();
  let isWriting = false;

  function rejectMessage({ attemptId, clientSequence }, error) {
    const { code } = toApiError(error, context.logger);
    sendReply({ type: 'notes.rejected', attemptId, clientSequence, code });
  }

  async function writeMessage({ attemptId, text, clientSequence, token }) {
    const request = { token, resource: 'attempt', resourceId: attemptId, roles: ROLES };
    const { user } = await checkAccess(context.database, request);
    const notesVersion = await saveTypedNotes({ ...context, user }, attemptId, text);
    sendReply({ type: 'notes.saved', attemptId, clientSequence, notesVersion });
  }

  async function writePendingMessages() {
    isWriting = true;
    // The iterator of a Map also visits the entries that are added during the loop.
    for (const [attemptId, message] of pendingMessages) {
      pendingMessages.delete(attemptId);
      await writeMessage(message).catch((error) => rejectMessage(message, error));
    }
    isWriting = false;
  }

  return async function receiveMessage(message, token) {
    try {
      await rateLimiter.consume('notes');
    } catch {
      return rejectMessage(message, new ApiError(429, 'rate_limited', 'too many notes messages'));
    }
    const { error } = NotesTextSchema.safeParse(message.text);
    if (error) return rejectMessage(message, createFieldError('text', 'invalid', error.message));
    pendingMessages.set(message.attemptId, { ...message, token });
    if (!isWriting) await writePendingMessages();
  };
}

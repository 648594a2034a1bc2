import { eq } from 'drizzle-orm';
import { SERVER_CHANNELS } from '../../constants.js';
import { attempts } from '../../db/schema/attempts.js';
import { ApiError } from '../../http/errors.js';
import { publishAttemptChange } from '../live/events.js';
import { findAttempt, requireOwnAttempt } from './queries.js';

async function requireControllableAttempt(context, attemptId) {
  const attempt = await requireOwnAttempt(context, attemptId);
  if (attempt.endedAt) throw new ApiError(409, 'call_ended', `attempt ${attemptId} has ended`);
  if (!SERVER_CHANNELS.includes(attempt.channel) || !context.adapters.telephony) {
    throw new ApiError(409, 'telephony_unavailable', `attempt ${attemptId} does not pass through the server`);
  }
  return attempt;
}

export async function sendDigits(context, attemptId, { digits }) {
  const { connectedAt } = await requireControllableAttempt(context, attemptId);
  if (!connectedAt) throw new ApiError(409, 'call_not_connected', `attempt ${attemptId} is not answered yet`);
  await context.adapters.telephony.sendDigits(attemptId, digits);
}

export async function setCallerMuted(context, attemptId, { isMuted }) {
  const attempt = await requireControllableAttempt(context, attemptId);
  await context.adapters.telephony.setCallerMuted(attemptId, isMuted);
  await context.database.update(attempts).set({ isCallerMuted: isMuted }).where(eq(attempts.id, attemptId));
  publishAttemptChange(context, attempt);
  return findAttempt(context.database, attemptId);
}

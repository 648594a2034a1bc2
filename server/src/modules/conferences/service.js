import { and, eq, inArray, isNull } from 'drizzle-orm';
import { LIMITS, SERVER_CHANNELS } from '../../constants.js';
import { queryRow, runTransaction } from '../../db/database.js';
import { attemptListeners } from '../../db/schema/conferences.js';
import { ApiError } from '../../http/errors.js';
import { findAttempt, requireOwnAttempt } from '../attempts/queries.js';
import { publishAttemptChange } from '../live/events.js';

const matchListener = (attemptId, userId) =>
  and(eq(attemptListeners.attemptId, attemptId), eq(attemptListeners.userId, userId));

const hasListener = (attempt, userId) => attempt.listeners.some((listener) => listener.userId === userId);

async function publishListenerChange(context, attemptId) {
  const attempt = await findAttempt(context.database, attemptId);
  publishAttemptChange(context, attempt);
  return attempt;
}

function checkJoinRules(attempt, userId) {
  if (attempt.endedAt) throw new ApiError(409, 'call_ended', `attempt ${attempt.id} has ended`);
  if (attempt.voicemailDrop?.isDetached) {
    throw new ApiError(409, 'call_ended', `the caller has left attempt ${attempt.id}`);
  }
  if (attempt.callerId === userId) {
    throw new ApiError(409, 'own_call', `the user is the caller of attempt ${attempt.id}`);
  }
  if (!hasListener(attempt, userId) && attempt.listeners.length >= LIMITS.maxListenerCount) {
    throw new ApiError(
      409,
      'listener_limit',
      `attempt ${attempt.id} has ${LIMITS.maxListenerCount} listeners`,
    );
  }
}

/** Stores the user as a current listener and returns the attempt's channel. */
async function insertListener(transaction, { adapters, tokenHash, user }, attemptId) {
  // The listeners are counted in a later statement, whose snapshot includes the previous holder's insert.
  await queryRow(transaction, 'select from attempts where id = $1 for no key update', [attemptId]);
  const attempt = await findAttempt(transaction, attemptId);
  checkJoinRules(attempt, user.id);
  const { rowCount } = await transaction
    .insert(attemptListeners)
    .values({ attemptId, userId: user.id, tokenHash, joinedAt: adapters.clock.now() })
    .onConflictDoUpdate({
      target: [attemptListeners.attemptId, attemptListeners.userId],
      set: { tokenHash, leftAt: null },
      setWhere: eq(attemptListeners.isRemovedByCaller, false),
    });
  if (rowCount === 0) {
    throw new ApiError(409, 'listener_removed', `the caller removed the user from attempt ${attemptId}`);
  }
  return attempt.channel;
}

/** Returns the user's credentials for the call's audio, or null if the adapter provides none. */
async function requestListenerAudio({ adapters, logger, user }, attemptId) {
  try {
    return (await adapters.telephony?.getListenerAudio(attemptId, user.id)) ?? null;
  } catch (error) {
    logger.error({ error, attemptId }, 'creating listener audio failed');
    return null;
  }
}

export async function joinConference(context, attemptId) {
  const { database, user } = context;
  const channel = await runTransaction(database, (transaction) =>
    insertListener(transaction, context, attemptId),
  );
  const hasAudio = SERVER_CHANNELS.includes(channel);
  const audio = hasAudio ? await requestListenerAudio(context, attemptId) : null;

  // A removal or a hang-up during the adapter's request must also revoke the new credentials.
  const attempt = await publishListenerChange(context, attemptId);
  if (hasListener(attempt, user.id) && (audio || !hasAudio)) return { attempt, audio };
  await disconnectListener(context, attemptId, user.id);
  checkJoinRules(attempt, user.id);
  throw new ApiError(409, 'audio_unavailable', `the audio of attempt ${attemptId} could not be joined`);
}

/** Hangs up the listener `userId`, who may join again. Has no effect on any other user. */
export async function disconnectListener(context, attemptId, userId) {
  const { adapters, database } = context;
  // The audio ends first, so that a failure never leaves a listener whom the caller cannot see.
  await adapters.telephony?.removeListener(attemptId, userId);
  const { rowCount } = await database
    .update(attemptListeners)
    .set({ leftAt: adapters.clock.now() })
    .where(and(matchListener(attemptId, userId), isNull(attemptListeners.leftAt)));
  if (rowCount === 0) return;
  await publishListenerChange(context, attemptId);
  // A concurrent join may have received credentials since the first call.
  await adapters.telephony?.removeListener(attemptId, userId);
}

export async function removeListener(context, attemptId, userId) {
  const { database } = context;
  await requireOwnAttempt(context, attemptId);
  await database
    .update(attemptListeners)
    .set({ isRemovedByCaller: true })
    .where(matchListener(attemptId, userId));
  await disconnectListener(context, attemptId, userId);
  return findAttempt(database, attemptId);
}

/** Covers only `listenerIds`, so a listener who joined after the prompt was shown causes another prompt. */
export async function acknowledgeDisclosure(context, attemptId, { listenerIds }) {
  await requireOwnAttempt(context, attemptId);
  await context.database
    .update(attemptListeners)
    .set({ disclosedAt: context.adapters.clock.now(), disclosedById: context.user.id })
    .where(
      and(
        eq(attemptListeners.attemptId, attemptId),
        inArray(attemptListeners.userId, listenerIds),
        isNull(attemptListeners.disclosedAt),
      ),
    );
  return publishListenerChange(context, attemptId);
}

import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { SERVER_CHANNELS } from '../../constants.js';
import { isUniqueViolation, queryRow, runTransaction } from '../../db/database.js';
import {
  attempts,
  LIVE_CALLER_INDEX,
  LIVE_CONTACT_INDEX,
  LIVE_PRINCIPAL_INDEX,
} from '../../db/schema/attempts.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { lockCall } from '../calls/queries.js';
import { refreshCallStatus } from '../calls/status.js';
import { checkCallingHours, checkDestination } from '../contacts/callingRules.js';
import { getContactTimeZones } from '../contacts/phoneTimeZones.js';
import { IS_DO_NOT_CALL } from '../contacts/queries.js';
import { findUserPhone } from '../lines/phone.js';
import { publishAttemptChange, publishAttemptStart, publishContactChange } from '../live/events.js';
import { consumeRateLimit } from '../rateLimits/service.js';
import { endAttempt } from './liveState.js';
import { findAttempt } from './queries.js';

const MAX_CALL_DURATION_MS = 3 * 60 * 60_000;
const PLACEMENT_TIMEOUT_MS = 60_000;
const LIVE_INDEXES = [LIVE_CALLER_INDEX, LIVE_CONTACT_INDEX, LIVE_PRINCIPAL_INDEX];

function createAttemptIdError(attemptId) {
  return createFieldError('attemptId', 'invalid', `attemptId ${attemptId} is already in use`);
}

/** Returns the `callerLine` of `placeCall` for the `phone` channel. */
async function requireCallerLine(transaction, context) {
  const userId = context.user.id;
  const { e164 } = await findUserPhone(transaction, userId);
  if (!e164) throw new ApiError(409, 'phone_unverified', `user ${userId} has no verified number`);
  checkDestination(context, e164);
  return { userId, e164 };
}

function checkTelephony({ adapters, campaign }) {
  if (!adapters.telephony)
    throw new ApiError(409, 'telephony_unavailable', 'no telephony adapter is configured');
  if (!campaign.callerIdVerified) {
    throw new ApiError(
      409,
      'caller_id_unverified',
      `the caller ID of campaign ${campaign.id} is not verified`,
    );
  }
}

export function selectPhone({ phones }, e164) {
  const phone = phones.find((candidate) => (e164 ? candidate.e164 === e164 : !candidate.isWrongNumber));
  if (!phone) throw createFieldError('e164', 'invalid', 'e164 must be one of the numbers of the contact');
  return phone;
}

async function checkCallingRules(transaction, { contact, phone, now, isOutsideHoursConfirmed }) {
  const { isDoNotCall } = await queryRow(
    transaction,
    `select ${IS_DO_NOT_CALL} as "isDoNotCall" from contacts contact where id = $1`,
    [contact.id],
  );
  if (isDoNotCall) throw new ApiError(409, 'do_not_call', `contact ${contact.id} is do-not-call`);

  checkCallingHours(now, await getContactTimeZones(contact, phone.e164), isOutsideHoursConfirmed);
}

/** Returns `{ call, phone, callerLine }`. `phone` is undefined if the attempt already exists. */
async function insertAttempt(
  transaction,
  context,
  callId,
  { attemptId, e164, channel, isOutsideHoursConfirmed, dropColumns },
) {
  const call = await lockCall(transaction, callId);
  if (call.isDeleted) throw createNotFoundError('call', callId);
  const existingAttempt = await findAttempt(transaction, attemptId);
  if (existingAttempt?.callId === callId && existingAttempt.callerId === context.user.id) return { call };
  if (existingAttempt) throw createAttemptIdError(attemptId);

  const now = context.adapters.clock.now();
  const phone = selectPhone(call.contact, e164);
  await checkCallingRules(transaction, { contact: call.contact, phone, now, isOutsideHoursConfirmed });
  const isServerChannel = SERVER_CHANNELS.includes(channel);
  if (isServerChannel) {
    checkTelephony(context);
    checkDestination(context, phone.e164);
  }
  const callerLine = channel === 'phone' ? await requireCallerLine(transaction, context) : undefined;

  // The server cannot observe a call on the phone's own dialer, so that call counts as connected at once.
  const isConnected = channel === 'device';
  await transaction.insert(attempts).values({
    id: attemptId,
    campaignId: call.campaignId,
    callId,
    contactId: call.contactId,
    sessionId: call.sessionId,
    principalId: call.principalId,
    callerId: context.user.id,
    channel,
    e164: phone.e164,
    isOutsideHoursConfirmed,
    isPlacing: isServerChannel,
    state: isConnected ? 'connected' : 'connecting',
    startedAt: now,
    connectedAt: isConnected ? now : null,
    ...dropColumns,
  });
  if (isConnected) await refreshCallStatus(transaction, callId);
  await enqueueJob(transaction, 'expireAttempt', { attemptId }, { delayMs: MAX_CALL_DURATION_MS });
  if (isServerChannel) {
    await enqueueJob(transaction, 'expirePlacement', { attemptId }, { delayMs: PLACEMENT_TIMEOUT_MS });
  }
  return { call, phone, callerLine };
}

/** Converts a violation of a unique index to the error for the client. Several can apply to one request. */
async function convertConflict({ database, user }, { attemptId, callId }, error) {
  if (isUniqueViolation(error, 'attempts_pkey')) return createAttemptIdError(attemptId);
  if (!LIVE_INDEXES.some((indexName) => isUniqueViolation(error, indexName))) return error;
  const [ownAttempt] = await database
    .select({ attemptId: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.callerId, user.id), isNull(attempts.endedAt), eq(attempts.isDetached, false)));
  if (ownAttempt) {
    return new ApiError(409, 'caller_busy', `attempt ${ownAttempt.attemptId} is still live`, {
      details: ownAttempt,
    });
  }
  const contactAttempt = await queryRow(
    database,
    'select from attempts join calls call using (contact_id) where call.id = $1 and ended_at is null',
    [callId],
  );
  return isUniqueViolation(error, LIVE_PRINCIPAL_INDEX) && !contactAttempt
    ? new ApiError(409, 'principal_busy', `the principal of call ${callId} has a live attempt`)
    : new ApiError(409, 'contact_busy', 'another user has a live attempt with the contact');
}

async function placeCall(context, attemptId, { phone: { e164, extension }, callerLine }) {
  const { adapters, campaign, database, logger } = context;
  try {
    await adapters.telephony.placeCall({
      attemptId,
      e164,
      extension,
      callerIdE164: campaign.callerIdE164,
      callerLine,
    });
  } catch (error) {
    logger.error({ error, attemptId }, 'placing a call failed');
    await endAttempt(context, attemptId, 'error');
  }
  await database.update(attempts).set({ isPlacing: false }).where(eq(attempts.id, attemptId));
}

/** `input` is a `DialInput`. Its optional `dropColumns` request a voicemail drop on the new attempt. */
export async function dialCall(context, callId, { attemptId = randomUUID(), ...input }) {
  const { adapters, database, user } = context;
  const isServerChannel = SERVER_CHANNELS.includes(input.channel);
  if (isServerChannel) {
    await consumeRateLimit(context, 'dialsPerUser', user.id);
    await consumeRateLimit(context, 'dailyDialsPerUser', user.id);
  }
  const { call, phone, callerLine } = await runTransaction(database, (transaction) =>
    insertAttempt(transaction, context, callId, { ...input, attemptId }),
  ).catch(async (error) => {
    throw await convertConflict(context, { attemptId, callId }, error);
  });
  if (phone && isServerChannel) await placeCall(context, attemptId, { phone, callerLine });

  const attempt = await findAttempt(database, attemptId);
  // A hang-up that arrived before the adapter knew the call had no effect on it.
  if (isServerChannel && attempt.endedAt) await adapters.telephony?.hangUp(attemptId);
  publishAttemptChange(context, attempt);
  if (phone && !attempt.endedAt) publishAttemptStart(context, attempt);
  if (attempt.channel === 'device') publishContactChange(context, call.contact);
  const hasAudio = attempt.channel === 'app' && !attempt.endedAt;
  return { attempt, audio: hasAudio ? await adapters.telephony.getCallerAudio(attemptId) : null };
}

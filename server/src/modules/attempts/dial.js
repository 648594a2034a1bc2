import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { isUniqueViolation, queryRow, runTransaction } from '../../db/database.js';
import { attempts, LIVE_CALLER_INDEX, LIVE_CONTACT_INDEX } from '../../db/schema/attempts.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { isWithinCallingHours } from '../../utils/timeZones.js';
import { lockCall } from '../calls/queries.js';
import { refreshCallStatus } from '../calls/status.js';
import { getContactTimeZones } from '../contacts/phoneTimeZones.js';
import { IS_DO_NOT_CALL } from '../contacts/queries.js';
import { publishAttemptChange, publishContactChange } from '../live/events.js';
import { applyCallEvent } from './liveState.js';
import { findAttempt } from './queries.js';

const MAX_CALL_DURATION_MS = 3 * 60 * 60_000;

function createAttemptIdError(attemptId) {
  return createFieldError('attemptId', 'invalid', `attemptId ${attemptId} is already in use`);
}

function checkAppChannel({ adapters, campaign }) {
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

function selectPhone({ phones }, e164) {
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

  const timeZones = await getContactTimeZones(contact, phone.e164);
  if (!isOutsideHoursConfirmed && !isWithinCallingHours(now, timeZones)) {
    throw new ApiError(
      409,
      'outside_calling_hours',
      'isOutsideHoursConfirmed is required outside 08:00-21:00',
      {
        details: { timeZones },
      },
    );
  }
}

/** Returns `{ call, phone }`. `phone` is undefined if the attempt already exists. */
async function insertAttempt(
  transaction,
  context,
  callId,
  { attemptId, e164, channel, isOutsideHoursConfirmed },
) {
  const call = await lockCall(transaction, callId);
  if (call.isDeleted) throw createNotFoundError('call', callId);
  const existingAttempt = await findAttempt(transaction, attemptId);
  if (existingAttempt?.callId === callId && existingAttempt.callerId === context.user.id) return { call };
  if (existingAttempt) throw createAttemptIdError(attemptId);

  const now = context.adapters.clock.now();
  const phone = selectPhone(call.contact, e164);
  await checkCallingRules(transaction, { contact: call.contact, phone, now, isOutsideHoursConfirmed });
  if (channel === 'app') checkAppChannel(context);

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
    state: isConnected ? 'connected' : 'connecting',
    startedAt: now,
    connectedAt: isConnected ? now : null,
  });
  if (isConnected) await refreshCallStatus(transaction, callId);
  await enqueueJob(transaction, 'expireAttempt', { attemptId }, { delayMs: MAX_CALL_DURATION_MS });
  return { call, phone };
}

async function convertConflict({ database, user }, attemptId, error) {
  if (isUniqueViolation(error, 'attempts_pkey')) return createAttemptIdError(attemptId);
  if (!isUniqueViolation(error, LIVE_CALLER_INDEX) && !isUniqueViolation(error, LIVE_CONTACT_INDEX))
    return error;
  const [ownAttempt] = await database
    .select({ attemptId: attempts.id })
    .from(attempts)
    .where(and(eq(attempts.callerId, user.id), isNull(attempts.endedAt)));
  return ownAttempt
    ? new ApiError(409, 'caller_busy', `attempt ${ownAttempt.attemptId} is still live`, {
        details: ownAttempt,
      })
    : new ApiError(409, 'contact_busy', 'another user has a live attempt with the contact');
}

async function placeCall(context, attemptId, { e164, extension }) {
  const { adapters, campaign, logger } = context;
  try {
    await adapters.telephony.placeCall({ attemptId, e164, extension, callerIdE164: campaign.callerIdE164 });
  } catch (error) {
    logger.error({ error, attemptId }, 'placing a call failed');
    await applyCallEvent(context, { attemptId, type: 'ended', reason: 'error' });
  }
}

export async function dialCall(context, callId, { attemptId = randomUUID(), ...input }) {
  const { call, phone } = await runTransaction(context.database, (transaction) =>
    insertAttempt(transaction, context, callId, { ...input, attemptId }),
  ).catch(async (error) => {
    throw await convertConflict(context, attemptId, error);
  });
  if (phone && input.channel === 'app') await placeCall(context, attemptId, phone);

  const attempt = await findAttempt(context.database, attemptId);
  // A hang-up that arrived before the adapter knew the call had no effect on it.
  if (attempt.channel === 'app' && attempt.endedAt) await context.adapters.telephony?.hangUp(attemptId);
  publishAttemptChange(context, attempt);
  if (attempt.channel === 'device') publishContactChange(context, call.contact);
  const hasAudio = attempt.channel === 'app' && !attempt.endedAt;
  return { attempt, audio: hasAudio ? await context.adapters.telephony.getCallerAudio(attemptId) : null };
}

import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { LIMITS } from '../../constants.js';
import { queryRow, queryRows, runTransaction } from '../../db/database.js';
import { voicemails } from '../../db/schema/voicemails.js';
import { ApiError, createFieldError, createNotFoundError } from '../../http/errors.js';
import { measureAudio } from './measureAudio.js';

const SELECT_VOICEMAILS = `
  select id, campaign_id as "campaignId", name, duration_sec as "durationSec", is_default as "isDefault",
    '/campaigns/' || campaign_id || '/voicemails/' || id || '/audio' as "audioUrl", content_type as "contentType",
    identification_confirmed_at is not null as "isIdentificationConfirmed", created_at as "createdAt",
    (select display_name from users where id = creator_id) as "creatorName"
  from voicemails where campaign_id = $1`;

export function findVoicemail(executor, campaignId, voicemailId) {
  return queryRow(executor, `${SELECT_VOICEMAILS} and id = $2`, [campaignId, voicemailId]);
}

export function findDefaultVoicemail(executor, campaignId) {
  return queryRow(executor, `${SELECT_VOICEMAILS} and is_default`, [campaignId]);
}

async function requireVoicemail(executor, campaignId, voicemailId) {
  const voicemail = await findVoicemail(executor, campaignId, voicemailId);
  if (!voicemail) throw createNotFoundError('voicemail', voicemailId);
  return voicemail;
}

/** Runs `change(transaction)` under the library's lock, so that a non-empty library has exactly one default. */
async function changeLibrary({ database, campaign, liveEvents }, change) {
  const result = await runTransaction(database, async (transaction) => {
    await queryRows(transaction, 'select from campaigns where id = $1 for no key update', [campaign.id]);
    return change(transaction);
  });
  liveEvents.publish({ type: 'voicemails.changed', campaignId: campaign.id });
  return result;
}

function getIdentificationColumns({ adapters, user }, isConfirmed) {
  return {
    identificationConfirmedAt: isConfirmed ? adapters.clock.now() : null,
    identificationUserId: isConfirmed ? user.id : null,
  };
}

async function clearDefault(transaction, campaignId) {
  await transaction
    .update(voicemails)
    .set({ isDefault: false })
    .where(and(eq(voicemails.campaignId, campaignId), eq(voicemails.isDefault, true)));
}

export async function listVoicemails({ database, campaign }) {
  const items = await queryRows(database, `${SELECT_VOICEMAILS} order by created_at desc, id`, [campaign.id]);
  return { items, nextCursor: null };
}

export async function createVoicemail(context, { id = randomUUID(), file, name, ...flags }) {
  const { adapters, campaign, user } = context;
  if (file.size > LIMITS.maxVoicemailByteCount) {
    throw new ApiError(413, 'body_too_large', `file exceeds ${LIMITS.maxVoicemailByteCount} bytes`, {
      details: { maxByteCount: LIMITS.maxVoicemailByteCount, byteCount: file.size },
    });
  }
  const audio = Buffer.from(await file.arrayBuffer());
  const measurement = await measureAudio(audio);

  return changeLibrary(context, async (transaction) => {
    const existingVoicemail = await findVoicemail(transaction, campaign.id, id);
    if (existingVoicemail) return existingVoicemail;
    const voicemailCount = await transaction.$count(voicemails, eq(voicemails.campaignId, campaign.id));
    if (voicemailCount >= LIMITS.maxVoicemailCount) {
      throw new ApiError(409, 'voicemail_limit', `the campaign has ${voicemailCount} recordings`);
    }

    if (flags.isDefault) await clearDefault(transaction, campaign.id);
    const { rowCount } = await transaction
      .insert(voicemails)
      .values({
        id,
        campaignId: campaign.id,
        name,
        audio,
        ...measurement,
        ...getIdentificationColumns(context, flags.isIdentificationConfirmed),
        isDefault: flags.isDefault || voicemailCount === 0,
        creatorId: user.id,
        createdAt: adapters.clock.now(),
      })
      .onConflictDoNothing({ target: voicemails.id });
    if (rowCount === 0) throw createFieldError('id', 'invalid', `id ${id} is already in use`);
    return findVoicemail(transaction, campaign.id, id);
  });
}

export function updateVoicemail(context, voicemailId, patch) {
  const campaignId = context.campaign.id;
  return changeLibrary(context, async (transaction) => {
    const stored = await requireVoicemail(transaction, campaignId, voicemailId);
    const { name, isDefault, isIdentificationConfirmed } = { ...stored, ...patch };
    const isConfirmationChanged = isIdentificationConfirmed !== stored.isIdentificationConfirmed;
    if (patch.isDefault) await clearDefault(transaction, campaignId);
    await transaction
      .update(voicemails)
      .set({
        name,
        isDefault,
        ...(isConfirmationChanged && getIdentificationColumns(context, isIdentificationConfirmed)),
      })
      .where(eq(voicemails.id, voicemailId));
    return findVoicemail(transaction, campaignId, voicemailId);
  });
}

/** If the default is deleted, the latest remaining recording takes over, a confirmed one first. */
export function deleteVoicemail(context, voicemailId) {
  const campaignId = context.campaign.id;
  return changeLibrary(context, async (transaction) => {
    const { isDefault } = await requireVoicemail(transaction, campaignId, voicemailId);
    await transaction.delete(voicemails).where(eq(voicemails.id, voicemailId));
    if (!isDefault) return;
    await queryRows(
      transaction,
      `update voicemails set is_default = true where id = (
         select id from voicemails where campaign_id = $1
         order by identification_confirmed_at is null, created_at desc limit 1)`,
      [campaignId],
    );
  });
}

export async function getVoicemailAudio({ database, campaign }, voicemailId) {
  const file = await queryRow(
    database,
    'select audio as content, content_type as "contentType" from voicemails where campaign_id = $1 and id = $2',
    [campaign.id, voicemailId],
  );
  if (!file) throw createNotFoundError('voicemail', voicemailId);
  return file;
}

import { and, eq, ne } from 'drizzle-orm';
import { LIMITS } from '../../constants.js';
import { acquireAdvisoryLock, runTransaction } from '../../db/database.js';
import { textTemplates, textTemplateSeeds } from '../../db/schema/texts.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { DEFAULT_TEMPLATES } from './defaultTemplates.js';

const { id, name, body, purpose } = textTemplates;
const TEMPLATE_COLUMNS = { id, name, body, purpose };

/** Gives a campaign the default templates on first use, whenever and however it was created. */
async function seedTemplates(transaction, campaignId) {
  const seeds = await transaction
    .insert(textTemplateSeeds)
    .values({ campaignId })
    .onConflictDoNothing()
    .returning();
  if (seeds.length === 0) return;
  await transaction
    .insert(textTemplates)
    .values(DEFAULT_TEMPLATES.map((template) => ({ ...template, campaignId })));
}

function publishTemplateChange({ liveEvents, campaign }) {
  liveEvents.publish({ type: 'texts.changed', campaignId: campaign.id });
}

export function listTemplates({ database, campaign }) {
  return runTransaction(database, async (transaction) => {
    await seedTemplates(transaction, campaign.id);
    const items = await transaction
      .select(TEMPLATE_COLUMNS)
      .from(textTemplates)
      .where(eq(textTemplates.campaignId, campaign.id))
      .orderBy(textTemplates.sequence);
    return { items, nextCursor: null };
  });
}

export async function saveTemplate(context, templateId, input) {
  const campaignId = context.campaign.id;
  const isInCampaign = eq(textTemplates.campaignId, campaignId);
  const [template] = await runTransaction(context.database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `text-templates:${campaignId}`);
    await seedTemplates(transaction, campaignId);
    const otherCount = await transaction.$count(
      textTemplates,
      and(isInCampaign, ne(textTemplates.id, templateId)),
    );
    if (otherCount >= LIMITS.maxTemplateCount)
      throw new ApiError(
        409,
        'template_limit',
        `a campaign has at most ${LIMITS.maxTemplateCount} templates`,
      );
    return transaction
      .insert(textTemplates)
      .values({ ...input, id: templateId, campaignId })
      .onConflictDoUpdate({ target: textTemplates.id, set: input, setWhere: isInCampaign })
      .returning(TEMPLATE_COLUMNS);
  });
  if (!template) throw createNotFoundError('template', templateId);
  publishTemplateChange(context);
  return template;
}

export async function deleteTemplate(context, templateId) {
  await context.database
    .delete(textTemplates)
    .where(and(eq(textTemplates.id, templateId), eq(textTemplates.campaignId, context.campaign.id)));
  publishTemplateChange(context);
}

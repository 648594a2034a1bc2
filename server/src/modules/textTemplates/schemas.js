import { z } from '@hono/zod-openapi';
import { TEMPLATE_PURPOSES } from '../../constants.js';
import { createPageSchema, createTextSchema, IdSchema } from '../../http/schemas.js';
import { listMergeFields, MERGE_FIELDS } from '../texts/composition.js';
import { TextBodySchema } from '../texts/schemas.js';

const MAX_TEMPLATE_NAME_LENGTH = 30;

const PurposeSchema = z
  .enum(TEMPLATE_PURPOSES)
  .describe('Result offers `thanks` after a pledge and `missed_call` after no answer or a voicemail');

export const TextTemplateSchema = z
  .object({ id: IdSchema, name: z.string(), body: z.string(), purpose: PurposeSchema })
  .openapi('TextTemplate');

export const TextTemplatePageSchema = createPageSchema('TextTemplatePage', TextTemplateSchema);

export const TextTemplateInputSchema = z
  .object({
    name: createTextSchema(MAX_TEMPLATE_NAME_LENGTH).min(1),
    body: TextBodySchema.refine(
      (body) => listMergeFields(body).every((name) => MERGE_FIELDS.includes(name)),
      {
        error: `merge fields must be among ${MERGE_FIELDS.join(', ')}`,
        params: { fieldCode: 'unknown_merge_field' },
      },
    ),
    purpose: PurposeSchema.default('general'),
  })
  .openapi('TextTemplateInput');

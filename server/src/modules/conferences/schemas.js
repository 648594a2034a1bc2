import { z } from '@hono/zod-openapi';
import { IdSchema } from '../../http/schemas.js';
import { AttemptSchema, AudioSchema } from '../attempts/schemas.js';

const MAX_LISTENER_ID_COUNT = 100;

export const ListenSchema = z.object({ attempt: AttemptSchema, audio: AudioSchema }).openapi('Listen');

export const DisclosureInputSchema = z
  .object({
    listenerIds: z
      .array(IdSchema)
      .min(1)
      .max(MAX_LISTENER_ID_COUNT)
      .describe('The listeners that the prompt named'),
  })
  .openapi('DisclosureInput');

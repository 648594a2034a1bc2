import { z } from '@hono/zod-openapi';
import { CodeSchema } from '../auth/schemas.js';
import { CountrySchema, PhoneTextSchema } from '../campaigns/schemas.js';

export const UserPhoneSchema = z
  .object({ e164: z.string().nullable().describe('null until a number is verified') })
  .openapi('UserPhone');

export const PhoneCodeCallInputSchema = z
  .object({
    phone: PhoneTextSchema,
    country: CountrySchema.default('US').describe('For a number without a country code'),
  })
  .openapi('PhoneCodeCallInput');

export const PhoneCodeInputSchema = z.object({ code: CodeSchema }).openapi('PhoneCodeInput');

export const LineSchema = z
  .object({
    isOpen: z.boolean().describe("The user's phone is connected, so the next call does not ring it"),
  })
  .openapi('Line');

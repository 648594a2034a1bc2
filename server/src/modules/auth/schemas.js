import { z } from '@hono/zod-openapi';
import { EmailSchema, IdSchema, NameSchema } from '../../http/schemas.js';
import { CODE_LENGTH } from './oneTimeCodes.js';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

const NewPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const CurrentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const CodeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

export const UserSchema = z
  .object({ id: IdSchema, email: z.string(), displayName: z.string() })
  .openapi('User');

export const CredentialsSchema = z.object({ token: z.string(), user: UserSchema }).openapi('Credentials');

export const SignUpInputSchema = z
  .object({ displayName: NameSchema, email: EmailSchema, password: NewPasswordSchema })
  .openapi('SignUpInput');

export const VerifyEmailInputSchema = z
  .object({ email: EmailSchema, code: CodeSchema, password: NewPasswordSchema })
  .openapi('VerifyEmailInput');

export const SignInInputSchema = z
  .object({ email: EmailSchema, password: CurrentPasswordSchema })
  .openapi('SignInInput');

export const PasswordResetRequestSchema = z.object({ email: EmailSchema }).openapi('PasswordResetRequest');

export const PasswordResetInputSchema = z
  .object({ email: EmailSchema, code: CodeSchema, password: NewPasswordSchema })
  .openapi('PasswordResetInput');

export const UserPatchSchema = z.object({ displayName: NameSchema }).openapi('UserPatch');

export const PasswordChangeInputSchema = z
  .object({ currentPassword: CurrentPasswordSchema, newPassword: NewPasswordSchema })
  .openapi('PasswordChangeInput');

export const AccountDeletionInputSchema = z
  .object({ currentPassword: CurrentPasswordSchema })
  .openapi('AccountDeletionInput');

import { z } from '@hono/zod-openapi';
import { ROLES } from '../../constants.js';
import { createPageSchema, EmailSchema, IdSchema, TimestampSchema } from '../../http/schemas.js';

const MAX_CODE_TEXT_LENGTH = 40;

/** The role `owner` is given only by a transfer. */
const AssignableRoleSchema = z.enum(['principal', 'staff']);

const TeamMemberSchema = z
  .object({
    userId: IdSchema,
    displayName: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    openSessionCount: z.int(),
    openCallCount: z.int(),
    isOnCall: z.boolean(),
  })
  .openapi('TeamMember');

const invitationFields = {
  id: IdSchema,
  email: z.string(),
  role: AssignableRoleSchema,
  expiresAt: TimestampSchema,
};

export const InvitationSchema = z
  .object({ ...invitationFields, isExpired: z.boolean() })
  .openapi('Invitation');

export const TeamSchema = z
  .object({ members: z.array(TeamMemberSchema), invitations: z.array(InvitationSchema) })
  .openapi('Team');

const ReceivedInvitationSchema = z
  .object({ ...invitationFields, campaignName: z.string(), inviterName: z.string().nullable() })
  .openapi('ReceivedInvitation');

export const ReceivedInvitationPageSchema = createPageSchema(
  'ReceivedInvitationPage',
  ReceivedInvitationSchema,
);

export const InvitationInputSchema = z
  .object({ email: EmailSchema, role: AssignableRoleSchema })
  .openapi('InvitationInput');

export const InvitationCodeInputSchema = z
  .object({ code: z.string().trim().min(1).max(MAX_CODE_TEXT_LENGTH) })
  .openapi('InvitationCodeInput');

export const MemberPatchSchema = z.object({ role: AssignableRoleSchema }).openapi('MemberPatch');

export const OwnerInputSchema = z
  .object({ userId: IdSchema, formerOwnerRole: AssignableRoleSchema })
  .openapi('OwnerInput');

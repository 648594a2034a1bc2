import { eq } from 'drizzle-orm';
import { invitations } from '../../db/schema/invitations.js';
import { createInvitationEmail } from './emails.js';
import { generateInvitationCode, hashInvitationCode } from './invitationCodes.js';
import { selectOpenInvitations } from './queries.js';

/** Generates the code here, so that no job payload contains it. A retry sends a new code. */
export async function sendInvitation(context, { invitationId }) {
  const isSelected = eq(invitations.id, invitationId);
  const [invitation] = await selectOpenInvitations(context, isSelected);
  if (!invitation) return;
  const code = generateInvitationCode();
  await context.database
    .update(invitations)
    .set({ codeHash: hashInvitationCode(code) })
    .where(isSelected);
  await context.adapters.mailer.send({
    to: invitation.email,
    ...createInvitationEmail({ ...invitation, code }),
  });
}

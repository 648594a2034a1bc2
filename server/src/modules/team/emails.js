import { joinParagraphs } from '../../utils/emailText.js';
import { INVITATION_LIFETIME_DAYS } from './invitationCodes.js';

const ROLE_DESCRIPTIONS = {
  principal: "as a principal. You'll get your call lists, make the calls and record the pledges",
  staff: "as staff. You'll build call lists, schedule call time and take notes on calls",
};

/** A name is user input. On one line, it cannot imitate a paragraph of the email. */
const collapseWhitespace = (text) => text.replace(/\s+/g, ' ');

/** The text is the same whether or not `email` has an account. `inviterName` is null for a deleted account. */
export function createInvitationEmail({ email, role, campaignName, inviterName, code }) {
  const inviter = collapseWhitespace(inviterName ?? 'The owner');
  const campaign = collapseWhitespace(campaignName);
  return {
    subject: `Join ${campaign} on Pledgeline`,
    text: joinParagraphs(
      `${inviter} invited you to ${campaign} ${ROLE_DESCRIPTIONS[role]}.`,
      `Open the Pledgeline app and sign in, or create an account, with ${email}. The invitation is waiting in your list of campaigns.`,
      'If you use a different email for Pledgeline, choose "Enter an invitation code" there and type:',
      code,
      `The invitation works once, for ${INVITATION_LIFETIME_DAYS} days. Anyone with the code can use it, so please don't forward this email.`,
      "If you weren't expecting it, you can ignore it.",
    ),
  };
}

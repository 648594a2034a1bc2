import { getDayOffset } from './dates';
import { describeWriteCount } from './labels';
import { pluralize } from './numbers';

export const ROLE_DISPLAY = {
  owner: { tone: 'warning', phrase: 'the owner', description: 'Manages the team and the campaign.' },
  principal: {
    tone: 'success',
    phrase: 'a principal',
    description: 'Makes the calls. Sees only their own sessions and donors.',
  },
  staff: {
    tone: 'accent',
    phrase: 'staff',
    description: 'Builds lists, schedules sessions and takes notes. Sees every donor.',
  },
};

const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');

/** Returns "Expires in 5 days", counted in calendar days of `timeZone`. */
export function describeExpiry(expiresAt, timeZone) {
  const dayCount = getDayOffset(expiresAt, timeZone);
  if (dayCount <= 0) return 'Expires today';
  return dayCount === 1 ? 'Expires tomorrow' : `Expires in ${dayCount} days`;
}

/** Returns what happens to the open work of a `TeamMember`, or null if there is none. */
function describeHandover({ openSessionCount, openCallCount }) {
  const counts = [
    openSessionCount > 0 && pluralize(openSessionCount, 'open session'),
    openCallCount > 0 && pluralize(openCallCount, 'remaining call'),
  ].filter(Boolean);
  return counts.length > 0 ? `Their ${counts.join(' and ')} will pass to you.` : null;
}

export function describeRemoval(member) {
  return joinSentences(
    member.isOnCall
      ? "They lose access at once, and the call they're on right now ends."
      : 'They lose access at once, and any call in progress ends.',
    describeHandover(member),
    'Their results and pledges stay with the campaign.',
  );
}

export function describeRoleChange(member, role) {
  if (role === 'principal') {
    return "They'll see only their own sessions and donors. A call in progress for someone else ends.";
  }
  return joinSentences(
    "They'll see every donor and session.",
    describeHandover(member),
    'A call in progress continues.',
  );
}

/** `unsentWrites` are the user's queued writes in the campaign. */
export function describeLeaving(role, unsentWrites) {
  return joinSentences(
    unsentWrites.length > 0 &&
      `You have ${describeWriteCount(unsentWrites)} not sent yet, which can't be sent after you leave.`,
    role === 'principal' && 'Your open sessions and calls pass to the owner.',
    "Any call you're on ends, and the results you've sent stay with the campaign. You'll need a new invitation to come back.",
  );
}

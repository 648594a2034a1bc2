// Q.850 hang-up causes, to which Asterisk maps SIP statuses.
const CAUSES = {
  undefined: 0,
  unallocatedNumber: 1,
  normalClearing: 16,
  userBusy: 17,
  noUserResponse: 18,
  noAnswer: 19,
  subscriberAbsent: 20,
  numberChanged: 22,
  invalidNumberFormat: 28,
};

const UNANSWERED_REASONS = new Map([
  [CAUSES.undefined, 'no_answer'],
  [CAUSES.normalClearing, 'no_answer'],
  [CAUSES.noAnswer, 'no_answer'],
  [CAUSES.subscriberAbsent, 'no_answer'],
  [CAUSES.userBusy, 'busy'],
  [CAUSES.unallocatedNumber, 'invalid_number'],
  [CAUSES.numberChanged, 'invalid_number'],
  [CAUSES.invalidNumberFormat, 'invalid_number'],
]);

const SIP_DECLINE_STATUS = 603;

/** Returns the end reason for the ChannelDestroyed event of a contact's channel. */
export function getContactEndReason({ channel, cause, tech_cause: sipStatus }) {
  if (channel.state === 'Up') return 'contact_hangup';
  // A declined call has the same cause as a trunk that refuses the credentials.
  if (sipStatus === SIP_DECLINE_STATUS) return 'busy';
  // Before the ringing, a timeout means that the trunk is unreachable.
  if (cause === CAUSES.noUserResponse && channel.state === 'Ringing') return 'no_answer';
  return UNANSWERED_REASONS.get(cause) ?? 'error';
}

/** Returns the end reason for the ChannelDestroyed event of a caller who had joined. */
export function getCallerEndReason({ cause }) {
  return cause === CAUSES.normalClearing ? 'caller_hangup' : 'dropped';
}

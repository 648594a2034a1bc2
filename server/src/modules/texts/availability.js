export const UNAVAILABLE_REASONS = ['texting_unavailable', 'caller_id_unverified', 'number_not_routed'];

/** Returns the element of `UNAVAILABLE_REASONS` for which `campaign` cannot send texts, or null. */
export function getUnavailableReason({ sms }, campaign) {
  if (!sms) return 'texting_unavailable';
  if (!campaign.callerIdVerified) return 'caller_id_unverified';
  return sms.isNumberRouted(campaign.callerIdE164) ? null : 'number_not_routed';
}

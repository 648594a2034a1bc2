import { pluralize } from './numbers';

const DEFAULT_MESSAGE = 'Something went wrong. Try again in a moment.';

export const STORAGE_ERROR_MESSAGE = "Couldn't save on this phone. Free up some storage and try again.";

const ERROR_MESSAGES = {
  network_error: "Pledgeline can't reach the server. Check your connection and try again.",
  timeout: "The server didn't answer in time. Check your connection and try again.",
  invalid_credentials: "That email and password don't match. Check both and try again.",
  forbidden: "Your role in this campaign doesn't allow that. Ask the campaign's owner.",
  not_found: 'This is no longer available to you. It may have been deleted or given to someone else.',
  validation_failed: "Some of the details weren't accepted. Check them and try again.",
  body_too_large: 'That is too much to send at once.',
  owner_required: 'A campaign needs an owner. Give it a new one, or delete it, first.',
  invitation_unavailable: "That invitation is no longer open. Ask the campaign's owner for a new one.",
  already_joined: "You're already on that campaign's team.",
  caller_id_taken: 'Another campaign already uses this number as its caller ID.',
  caller_id_unverified: "The campaign's caller ID isn't verified yet.",
  code_call_failed: "We couldn't call that number. Check it and try again.",
  telephony_unavailable: "This server isn't set up to place calls.",
  do_not_call: 'This person is on the do-not-call list.',
  outside_calling_hours: "It's outside calling hours for this person.",
  caller_busy: "You're still on another call. End it first.",
  contact_busy: 'Someone else on your team is on a call with this person.',
  principal_busy: "Someone else is making this principal's calls right now. Try again when their call ends.",
  number_obsolete: 'This number was removed from the donor or marked wrong. Text one of their other numbers.',
  destination_not_allowed:
    "The campaign's line can't call this number. It may be a premium number, or in a country that isn't turned on.",
  phone_unverified: 'Verify your own number to use Ring my phone.',
  call_ended: 'This call has already ended.',
  call_not_connected: "The call hasn't been answered yet.",
  not_audio: "That file isn't audio that Pledgeline can play. Record it again.",
  voicemail_too_short: 'That recording is too short. Record it again.',
  voicemail_too_long: 'A voicemail can last up to 60 seconds. Record a shorter one.',
  voicemail_limit: 'The library is full. Delete a recording to add another.',
  voicemail_unavailable: "This server isn't set up to drop voicemails.",
  voicemail_unplayable: "That recording can't be played on a call. Record it again.",
  voicemail_already_played: 'A recording can play only once on a call.',
  voicemail_not_requested: "The recording won't play, so you're still on the call.",
  texting_unavailable: "Texting isn't set up on this server.",
  number_not_routed: "Texting isn't set up for the campaign's number.",
  merge_field_missing: 'Something in braces has nothing to fill it in. Reword that part of the text.',
  too_many_segments: 'That text is too long. Shorten it and try again.',
  template_limit: 'The campaign has as many templates as it can hold. Delete one first.',
  crm_unavailable: "The CRM isn't answering, so we couldn't check the key. Try again in a few minutes.",
  integration_invalid: 'This CRM needs a new key first.',
  integrations_unavailable: "This server isn't set up for CRM sync.",
  duplicate_phone: 'Someone in this campaign already has that number.',
  result_conflict: 'A different result was already saved for this call.',
  call_not_in_session: 'This call is no longer in a session.',
  session_cancelled: 'This session was cancelled.',
  session_finished: 'This session has already finished.',
  session_started: "This session has already started, so its time can't change.",
  no_remaining_calls: 'There are no calls left to carry forward.',
};

export const FIELD_MESSAGES = {
  required: 'This is required.',
  invalid: "This doesn't look right. Check it and try again.",
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  too_small: 'This is too low.',
  too_large: 'This is too high.',
  in_past: "Pick a time that hasn't passed.",
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_phone: 'Enter a full phone number with its area code.',
  unsupported_number: "We can't call this number. Use a regular mobile or office line.",
  invalid_url: 'Enter a secure link, like https://example.com/donate.',
  unknown_merge_field: 'Only the fields on the buttons below can go in braces.',
  already_member: 'This person is already on the team.',
  already_invited: "You've already invited this address. You can resend it from Team.",
  key_rejected: "The CRM didn't accept this key. Check that you copied all of it.",
  not_permitted: "This key doesn't have the access that Pledgeline needs. See the steps below.",
  name_mismatch: "This doesn't match the campaign's name.",
  wrong_password: "That password isn't right. Check it and try again.",
  wrong_code: "That code isn't right. Check it and try again.",
  expired_code: 'That code has expired. Ask for a new one.',
};

export function describeWait(retryAfterSec) {
  const minuteCount = Math.ceil(retryAfterSec / 60);
  return minuteCount > 90 ? pluralize(Math.ceil(minuteCount / 60), 'hour') : pluralize(minuteCount, 'minute');
}

/** Returns the user's words for a `RequestError` or a write's `refusal`. */
export function describeError({ code, details }) {
  if (code !== 'rate_limited') return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
  return `Too many tries. Wait ${describeWait(details?.retryAfterSec ?? 60)} and try again.`;
}

/** Returns the user's words for the code that the server reported for the field `fieldName`. */
export function describeFieldError(fieldName, fieldCode) {
  if (fieldCode === 'invalid' && fieldName.endsWith('email')) return FIELD_MESSAGES.invalid_email;
  return FIELD_MESSAGES[fieldCode] ?? FIELD_MESSAGES.invalid;
}

export const ROLES = ['owner', 'principal', 'staff'];
export const STAFF_ROLES = ['owner', 'staff'];
export const PRINCIPAL_ROLES = ['owner', 'principal'];

export const CRM_SYSTEMS = ['ngp8', 'ngp7', 'campaigndeputy'];
export const OPT_OUT_SOURCES = ['stop', 'staff', 'import'];
export const SESSION_STATUSES = ['scheduled', 'active', 'done', 'cancelled'];
export const PUSH_PLATFORMS = ['ios', 'android'];
export const CALL_PRIORITIES = ['high', 'normal', 'low'];
export const CALL_SOURCES = ['manual', 'csv', 'extension'];
export const CALL_STATUSES = ['pending', 'in_progress', 'completed', 'skipped', 'voicemail_left', 'failed'];
/** The statuses of a call that someone still has to make. */
export const OPEN_CALL_STATUSES = ['pending', 'in_progress', 'skipped'];
export const OUTCOMES = [
  'pledged',
  'declined',
  'callback',
  'no_answer',
  'voicemail',
  'wrong_number',
  'refused',
];

/**
 * `app`: through the telephony adapter, with audio in the app. `phone`: the same, with audio on a call to the
 * user's own number. `device`: the phone's own dialer. `logged`: no call was placed.
 */
export const ATTEMPT_CHANNELS = ['app', 'phone', 'device', 'logged'];
export const SERVER_CHANNELS = ['app', 'phone'];
export const ATTEMPT_STATES = ['connecting', 'ringing', 'connected', 'ended', 'failed'];
export const END_REASONS = [
  'caller_hangup',
  'contact_hangup',
  'no_answer',
  'busy',
  'invalid_number',
  'error',
  'dropped',
];

export const VOICEMAIL_DROP_STATES = [
  'requested',
  'playing',
  'played',
  'interrupted',
  'cancelled',
  'refused',
  'failed',
];

export const TEXT_STATUSES = ['queued', 'sent', 'delivered', 'failed'];
export const TEXT_FAILURE_REASONS = ['rejected', 'opted_out', 'sender_changed', 'expired', 'unconfirmed'];
export const TEMPLATE_PURPOSES = ['general', 'thanks', 'missed_call'];

/** Published as `info.x-limits` in the OpenAPI document, from which the app's copy is generated. */
export const LIMITS = {
  maxAmountCents: 10_000_000,
  maxNoAnswerCount: 3,
  maxListenerCount: 5,
  callingHoursStart: 8,
  callingHoursEnd: 21,
  maxReminderCount: 5,
  maxReminderOffsetMin: 7 * 24 * 60,
  maxPageSize: 500,
  maxBulkCallCount: 5000,
  maxContactIdCount: 50,
  maxImportRowCount: 5000,
  maxImportByteCount: 5 * 1024 * 1024,
  minVoicemailDurationSec: 1,
  maxVoicemailDurationSec: 60,
  maxVoicemailByteCount: 12 * 1024 * 1024,
  maxVoicemailCount: 30,
  maxJsonByteCount: 512 * 1024,
  maxNameLength: 100,
  maxDetailLength: 200,
  maxEmailLength: 254,
  maxNotesLength: 10_000,
  maxApiKeyLength: 1000,
  maxPhoneCount: 12,
  maxPhoneLabelLength: 40,
  maxSegmentCount: 10,
  maxTextLength: 2000,
  maxTemplateCount: 30,
};

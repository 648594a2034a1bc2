import { LIMITS } from '../../constants.js';
import { queryRow } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { isWithinCallingHours } from '../../utils/timeZones.js';
import { getContactTimeZones } from '../contacts/phoneTimeZones.js';
import { IS_DO_NOT_CALL, matchUsableNumber } from '../contacts/queries.js';

/** A request that comes later than this after the beep is refused: a person may have picked up since. */
const READY_TIMEOUT_MS = 15_000;

const CODES_BY_DETECTION = {
  human: 'machine_not_detected',
  no_beep: 'beep_not_detected',
  speech: 'speech_detected',
};

const createRefusal = (code, message, details) => new ApiError(409, code, message, { details });

/** Returns the reason for which this server cannot play recordings, or null. */
export function getVoicemailUnavailableReason({ adapters, config }) {
  if (!adapters.telephony) return 'no_telephony';
  return config.voicemailBaseUrl ? null : 'no_base_url';
}

/**
 * Checks the first four conditions of a drop, in order. Returns the ApiError of the first that fails, or null.
 * `voicemail` is undefined if there is no such recording.
 */
export async function findRuleRefusal(executor, { contactId, e164, voicemail, now }) {
  const contact = await queryRow(
    executor,
    `select time_zone as "timeZone", ${IS_DO_NOT_CALL} or exists(
         select from opt_outs where campaign_id = contact.campaign_id and e164 = $2) as "isDoNotCall",
       voicemail_consent_at is not null and ${matchUsableNumber('$2')} as "hasConsent"
     from contacts contact where id = $1`,
    [contactId, e164],
  );
  if (contact.isDoNotCall) return createRefusal('do_not_call', `contact ${contactId} is do-not-call`);

  const timeZones = await getContactTimeZones(contact, e164);
  if (!isWithinCallingHours(now, timeZones)) {
    const message = `${now.toISOString()} is outside 08:00-21:00 in one of ${timeZones.join(', ')}`;
    return createRefusal('outside_voicemail_hours', message, { timeZones, checkedAt: now });
  }

  if (!voicemail) return createRefusal('voicemail_missing', 'the campaign has no such recording');
  if (voicemail.durationSec > LIMITS.maxVoicemailDurationSec) {
    return createRefusal('voicemail_too_long', `voicemail ${voicemail.id} lasts ${voicemail.durationSec} s`);
  }
  if (!voicemail.isIdentificationConfirmed) {
    return createRefusal('identification_unconfirmed', `voicemail ${voicemail.id} is not confirmed`);
  }

  if (contact.hasConsent) return null;
  return createRefusal('consent_missing', `contact ${contactId} has no consent for the dialed number`);
}

/** Checks the fifth condition. Returns null if it holds, or if detection has no result yet. */
export function findDetectionRefusal({ isMachineDetected, detection, detectedAt, now }) {
  if (!detection) return null;
  if (detection !== 'ready') return createRefusal(CODES_BY_DETECTION[detection], `detection is ${detection}`);
  if (!isMachineDetected) return createRefusal('machine_not_detected', 'no machine preceded the beep');
  if (now - detectedAt <= READY_TIMEOUT_MS) return null;
  return createRefusal('beep_expired', `the beep was more than ${READY_TIMEOUT_MS} ms ago`);
}

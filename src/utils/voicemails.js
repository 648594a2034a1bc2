import { formatLocalTime, formatTimer, isWithinCallingHours } from './dates';
import { describeError } from './errorMessages';
import { formatPhone } from './phones';

const HOURS_RULE = 'Voicemails can go out between 8\u00a0AM and 9\u00a0PM.';

/** The words for each `voicemailDrop.reason` and error code of a drop, given the contact's first name. */
const REFUSAL_MESSAGES = {
  voicemail_missing: () => 'That recording was deleted. Choose another one.',
  identification_unconfirmed: () =>
    'Confirm in Voicemails that this recording names the campaign first and gives a call-back number.',
  consent_missing: (name) => `${name} hasn't agreed to recorded messages. Leave your message live.`,
  machine_not_detected: () => "It sounds like a person answered, so the recording won't play.",
  beep_not_detected: () => "There was no beep, so the recording didn't play.",
  beep_expired: () => 'The beep was too long ago for a recording. Leave your message live.',
  speech_detected: () => 'Someone spoke after the beep, so the recording was stopped.',
  caller_spoke: () => "You started talking, so the recording won't play.",
  playback_failed: () => "The recording couldn't be played.",
  call_ended: () => 'The call ended before the message was left.',
};

const preventWrapping = (text) => text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');

/** Returns "00:12". */
export const formatAudioTime = (secondCount) => formatTimer(0, secondCount * 1000);

export const isDropActive = (drop) => drop?.state === 'requested' || drop?.state === 'playing';

/** Returns the user's words for a refused drop to `contact`. Without `details`, the hours are those of `phone`. */
export function describeDropRefusal({ code, details }, contact, phone) {
  if (code !== 'outside_voicemail_hours')
    return REFUSAL_MESSAGES[code]?.(contact.firstName) ?? describeError({ code, details });
  const time = formatLocalTime(new Date(details?.checkedAt ?? Date.now()), (details ?? phone).timeZones);
  return `It's ${time} for ${contact.firstName}. ${HOURS_RULE}`;
}

/** Returns the code of the first of the conditions on the contact that the server would refuse, or null. */
export function findContactRefusalCode(contact, phone, now) {
  if (contact.doNotCall) return 'do_not_call';
  return isWithinCallingHours(now, phone.timeZones) ? null : 'outside_voicemail_hours';
}

/** Returns the toast for a `voicemail.saved` event. */
export function describeSavedDrop({ contactName, outcome, reason }) {
  if (outcome === 'voicemail') return { tone: 'success', message: `Voicemail left for ${contactName}` };
  const cause = reason === 'outside_voicemail_hours' ? HOURS_RULE : REFUSAL_MESSAGES[reason]?.(contactName);
  return {
    message: [`No voicemail for ${contactName}.`, cause, 'Saved as no answer.'].filter(Boolean).join(' '),
  };
}

/** Returns a message that names the campaign first and gives its number. A recording has no `firstName`. */
export function buildScript(campaign, { speakerName, firstName }) {
  const { name, callerIdE164, country } = campaign;
  const number = callerIdE164
    ? preventWrapping(formatPhone({ e164: callerIdE164 }, country))
    : '[your number]';
  return (
    `Hi${firstName ? ` ${firstName}` : ''}, this is ${speakerName} with ${name}. I'm sorry I missed you. ` +
    `I'd love to tell you where the race stands and hear what's on your mind. Please call me back at ${number}. Thank you!`
  );
}

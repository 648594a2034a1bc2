import limits from '../api/generated/limits.json';
import { describeError } from './errorMessages';
import { getFirstName } from './names';

// `listening` is the state of `createListenController`.

export function getCallerFirstName(attempt) {
  return attempt?.callerName ? getFirstName(attempt.callerName) : 'the caller';
}

export function isHearingCall({ status, attempt }) {
  return status === 'joined' && attempt.channel !== 'device';
}

/** Returns the `Notice` props and `canRetry` for a live call that the user does not hear, or null. */
export function describeListenStatus({ status, attempt }, isOnline) {
  const callerName = getCallerFirstName(attempt);
  if (status === 'listener_removed') {
    return {
      tone: 'warning',
      icon: 'person-remove',
      title: "You're no longer listening",
      message: `You were taken off this call by ${callerName}. Your notes are saved.`,
    };
  }
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-offline',
      message: "You'll rejoin when you're back online. Keep typing: your notes are sent then.",
    };
  }
  if (status === 'listener_limit') {
    return {
      tone: 'warning',
      icon: 'people',
      title: 'This call is full',
      message: `${limits.maxListenerCount} people are already listening. You can still take notes.`,
      canRetry: true,
    };
  }
  if (status === 'audio_unavailable') {
    return {
      tone: 'danger',
      icon: 'volume-mute',
      title: "Can't hear this call",
      message: "The audio couldn't connect. You can still take notes.",
      canRetry: true,
    };
  }
  if (status !== 'joining' && status !== 'joined')
    return {
      tone: 'danger',
      title: "Couldn't join",
      message: describeError({ code: status }),
      canRetry: true,
    };
  if (attempt.channel !== 'device') return null;
  return {
    icon: 'phone-portrait-outline',
    message: `There's no audio, because ${callerName} is using their phone's own dialer. Notes are still shared.`,
  };
}

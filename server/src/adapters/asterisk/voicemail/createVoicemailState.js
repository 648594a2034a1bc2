import { createBeepDetector } from './createBeepDetector.js';
import { createSpeechDetector } from './createSpeechDetector.js';

/**
 * Decides whether a recording may play on one answered call, and calls `emitEvent({ type, reason? })`.
 * The phases are `pending`, `ready`, `loading`, `playing` and the final `closed`, which calls `onClose()`.
 */
export function createVoicemailState({ emitEvent, onClose }) {
  const beepDetector = createBeepDetector();
  const speechDetector = createSpeechDetector();
  let phase = 'pending';
  let isMachine = false;
  let hasBeep = false;
  let hasCallerSpoken = false;

  function close() {
    phase = 'closed';
    onClose();
  }

  function endPlayback(reason) {
    if (phase !== 'loading' && phase !== 'playing') return;
    emitEvent({ type: 'playbackEnded', reason });
    close();
  }

  /** Rules out a recording for `reason`, or stops the one that is playing. */
  function markUnavailable(reason) {
    if (phase === 'closed') return;
    if (phase === 'playing') {
      endPlayback(reason === 'speech' ? 'interrupted' : 'failed');
      return;
    }
    emitEvent({ type: 'voicemailUnavailable', reason });
    if (phase === 'loading') endPlayback('failed');
    else close();
  }

  /** Returns false, and changes nothing, unless the phase is `expectedPhase`. */
  function changePhase(expectedPhase, nextPhase) {
    if (phase !== expectedPhase) return false;
    phase = nextPhase;
    return true;
  }

  return {
    /** `status` is AMDSTATUS: `MACHINE`, `HUMAN` or `NOTSURE`. */
    setAmdStatus(status) {
      if (phase === 'closed') return;
      isMachine = status === 'MACHINE';
      if (isMachine) emitEvent({ type: 'machineDetected' });
      else markUnavailable('human');
    },

    addContactFrame(frame) {
      const beepState = beepDetector.addFrame(frame, { isMachine });
      hasBeep = beepState !== 'greeting';
      if (beepState === 'speech' || beepState === 'no_beep') markUnavailable(beepState);
      if (beepState === 'ready' && changePhase('pending', 'ready')) emitEvent({ type: 'voicemailReady' });
    },

    /** Returns true once the caller has spoken. Speech before the beep is a conversation. */
    addCallerFrame(frame) {
      if (hasCallerSpoken || !speechDetector.addFrame(frame)) return hasCallerSpoken;
      hasCallerSpoken = true;
      emitEvent({ type: 'callerSpoke' });
      if (!hasBeep) markUnavailable('human');
      return true;
    },

    addKeyPress: () => markUnavailable(hasBeep ? 'speech' : 'human'),
    markAudioLost: () => markUnavailable('no_beep'),
    hasPlayback: () => phase === 'loading' || phase === 'playing',
    startLoading: () => changePhase('ready', 'loading'),
    startPlayback: () => changePhase('loading', 'playing'),
    endPlayback,
  };
}

import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import limits from '../api/generated/limits.json';

export const LEVEL_COUNT = 36;
/** An encoder adds up to a few frames, and the server refuses any length above the limit. */
const ENCODER_MARGIN_MS = 500;
const MAX_DURATION_MS = limits.maxVoicemailDurationSec * 1000 - ENCODER_MARGIN_MS;
const STATUS_INTERVAL_MS = 100;
const SILENCE_DB = -55;

const IDLE_STATE = {
  phase: 'idle',
  problem: null,
  durationMs: 0,
  levels: Array(LEVEL_COUNT).fill(0),
  recording: null,
};

const convertToLevel = (levelDb = SILENCE_DB) => Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));

/**
 * Records one voicemail. `phase` is `idle`, `starting`, `recording`, `stopping` or `recorded`. `problem` is
 * `microphone_denied`, `too_short` or `failed`. `levels` are the latest input levels, from 0 to 1.
 * `recording` is the adapter's file with an `id` and its `durationSec`.
 */
export function createRecordingStore(audioRecorder) {
  let recorder = null;
  let statusTimer;
  // Raised by `discard`, so that a start or a stop in progress can tell that it is obsolete.
  let discardCount = 0;

  function stopRecorder() {
    clearInterval(statusTimer);
    const filePromise = recorder.stop().catch(() => null);
    recorder = null;
    return filePromise;
  }

  return createStore((set, get) => {
    function readStatus() {
      const { isRecording, durationMs, levelDb } = recorder.getStatus();
      if (!isRecording) return get().stop();
      return set({ durationMs, levels: [...get().levels.slice(1), convertToLevel(levelDb)] });
    }

    return {
      ...IDLE_STATE,

      async start() {
        if (get().phase !== 'idle') return;
        const initialDiscardCount = discardCount;
        set({ phase: 'starting', problem: null });
        try {
          if (!(await audioRecorder.requestMicrophone())) {
            set({ ...IDLE_STATE, problem: 'microphone_denied' });
            return;
          }
          recorder = await audioRecorder.startRecording({ maxDurationMs: MAX_DURATION_MS });
          statusTimer = setInterval(readStatus, STATUS_INTERVAL_MS);
          set({ phase: 'recording' });
          if (discardCount !== initialDiscardCount) get().discard();
        } catch {
          set({ ...IDLE_STATE, problem: 'failed' });
        }
      },

      async stop() {
        if (!recorder) return;
        const initialDiscardCount = discardCount;
        const { durationMs } = get();
        set({ phase: 'stopping' });
        const file = await stopRecorder();
        if (discardCount !== initialDiscardCount) {
          file?.release();
        } else if (!file || durationMs < limits.minVoicemailDurationSec * 1000) {
          file?.release();
          set({ ...IDLE_STATE, problem: file ? 'too_short' : 'failed' });
        } else {
          const recording = { ...file, id: randomUUID(), durationSec: Math.ceil(durationMs / 1000) };
          set({ phase: 'recorded', recording });
        }
      },

      /** Frees the microphone and deletes the file. */
      discard() {
        discardCount += 1;
        if (recorder) stopRecorder().then((file) => file?.release());
        get().recording?.release();
        set(IDLE_STATE);
      },
    };
  });
}

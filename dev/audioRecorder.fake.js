/**
 * An `audioRecorder` adapter that records no sound. The interface is:
 *
 * - `requestMicrophone()`: resolves to true if access is granted
 * - `startRecording({ maxDurationMs })`: resolves to a recorder, which stops by itself at `maxDurationMs`:
 *   - `getStatus()`: `{ isRecording, durationMs, levelDb }`. `levelDb` is at most 0. `isRecording` is also
 *     false after an interruption, such as an incoming call.
 *   - `stop()`: call it once. Resolves to `{ uri, formPart, release }`. `formPart` is a value for
 *     `FormData.append`, and `release()` deletes the file.
 *
 * `state` shows whether the microphone is in use, and how many files are not released.
 */
export function createFakeAudioRecorder({ isMicrophoneGranted = true } = {}) {
  const state = { isRecording: false, fileCount: 0 };
  return {
    state,
    requestMicrophone: async () => isMicrophoneGranted,
    async startRecording({ maxDurationMs }) {
      const startTime = Date.now();
      state.isRecording = true;
      return {
        getStatus() {
          const durationMs = Math.min(Date.now() - startTime, maxDurationMs);
          return { isRecording: durationMs < maxDurationMs, durationMs, levelDb: -20 };
        },
        async stop() {
          state.isRecording = false;
          state.fileCount += 1;
          return { uri: 'file:///voicemail.m4a', formPart: 'audio', release: () => (state.fileCount -= 1) };
        },
      };
    },
  };
}

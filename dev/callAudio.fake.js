/**
 * A `callAudio` adapter that carries no sound. The interface is:
 *
 * - `requestMicrophone()`: resolves to true if access is granted
 * - `connect(audio, { isListener, onDisconnected })`: joins the call that the server's `audio` describes, in
 *   place of any other. Resolves once it has joined, or `disconnect` has cancelled it; rejects if it cannot
 *   join. A listener needs no microphone. `onDisconnected()` is called once if the audio later ends for any
 *   reason but `disconnect` or another `connect`, which includes the normal end of the call.
 * - `disconnect()`: leaves the call. `connect` starts unmuted and off the speaker.
 * - `setMuted(isMuted)`, `setSpeakerOn(isSpeakerOn)`
 *
 * `state` shows what the app has requested, and `dropConnection()` simulates a loss of the audio.
 */
export function createFakeCallAudio({ isMicrophoneGranted = () => true } = {}) {
  const state = { audio: null, isListener: false, isMuted: false, isSpeakerOn: false };
  let handleDisconnected;

  function disconnect() {
    state.audio = null;
    handleDisconnected = undefined;
  }

  return {
    state,
    requestMicrophone: async () => isMicrophoneGranted(),
    async connect(audio, { isListener = false, onDisconnected } = {}) {
      Object.assign(state, { audio, isListener, isMuted: false, isSpeakerOn: false });
      handleDisconnected = onDisconnected;
    },
    disconnect,
    setMuted(isMuted) {
      state.isMuted = isMuted;
    },
    setSpeakerOn(isSpeakerOn) {
      state.isSpeakerOn = isSpeakerOn;
    },
    dropConnection() {
      const onDisconnected = handleDisconnected;
      disconnect();
      onDisconnected?.();
    },
  };
}

/** A `callAudio` adapter that carries no sound. `state` shows what the app has requested. */
export function createFakeCallAudio({ isMicrophoneGranted = () => true } = {}) {
  const state = { audio: null, isMuted: false, isSpeakerOn: false };
  return {
    state,
    requestMicrophone: async () => isMicrophoneGranted(),
    async connect(audio) {
      state.audio = audio;
    },
    disconnect() {
      state.audio = null;
    },
    setMuted(isMuted) {
      state.isMuted = isMuted;
    },
    setSpeakerOn(isSpeakerOn) {
      state.isSpeakerOn = isSpeakerOn;
    },
  };
}

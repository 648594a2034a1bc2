import { createStore } from 'zustand';

/** The mute and speaker state of the `callAudio` adapter. The speaker setting carries over to the next call. */
export function createCallAudioStore(callAudio, { isListener = false } = {}) {
  return createStore((set, get) => ({
    isMuted: false,
    isSpeakerOn: false,

    async connect(audio, onDisconnected) {
      await callAudio.connect(audio, { isListener, onDisconnected });
      callAudio.setMuted(get().isMuted);
      callAudio.setSpeakerOn(get().isSpeakerOn);
    },
    disconnect() {
      callAudio?.disconnect();
      set({ isMuted: false });
    },
    setMuted(isMuted) {
      callAudio.setMuted(isMuted);
      set({ isMuted });
    },
    setSpeakerOn(isSpeakerOn) {
      callAudio.setSpeakerOn(isSpeakerOn);
      set({ isSpeakerOn });
    },
  }));
}

import { startSipCall } from './startSipCall';

/**
 * Returns `connect`, `disconnect` and `setMuted` of the `callAudio` adapter, for one call at a time.
 *
 * `webRtc` is the WebRTC implementation: `{ registerGlobals, mediaDevices }`. JsSIP reads the rest of it from
 * the globals. `onRemoteTrack(track)` is for an implementation that does not play received audio itself.
 */
export function createSipAudio({ webRtc, onRemoteTrack }) {
  webRtc.registerGlobals();
  let currentCall = null;

  function disconnect() {
    const call = currentCall;
    currentCall = null;
    call?.sipCall?.hangUp();
    releaseStream(call?.microphoneStream);
    call?.resolveJoin?.();
  }

  function setMuted(isMuted) {
    if (!currentCall) return;
    currentCall.isMuted = isMuted;
    for (const track of currentCall.microphoneStream?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }

  function joinCall(call, audio, onDisconnected) {
    return new Promise((resolve, reject) => {
      let hasJoined = false;
      call.resolveJoin = resolve;
      call.sipCall = startSipCall({
        audio,
        microphoneStream: call.microphoneStream,
        onRemoteTrack,
        onJoined() {
          hasJoined = true;
          resolve();
        },
        onEnded(cause) {
          if (!hasJoined) reject(new Error(`the SIP call failed with cause "${cause}"`));
          disconnect();
          if (hasJoined) onDisconnected?.();
        },
      });
    });
  }

  async function connect(audio, { isListener = false, onDisconnected } = {}) {
    disconnect();
    const call = { isMuted: false, microphoneStream: null };
    currentCall = call;
    if (!isListener) call.microphoneStream = await webRtc.mediaDevices.getUserMedia({ audio: true });
    if (currentCall !== call) {
      releaseStream(call.microphoneStream);
      return;
    }
    // The user can mute while the microphone opens.
    setMuted(call.isMuted);
    await joinCall(call, audio, onDisconnected);
  }

  return { connect, disconnect, setMuted };
}

function releaseStream(stream) {
  for (const track of stream?.getTracks() ?? []) track.stop();
  // In react-native-webrtc, `stop` only disables a track, and `release` frees it.
  stream?.release?.();
}

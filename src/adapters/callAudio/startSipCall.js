import { UA, WebSocketInterface } from 'jssip';

const JOIN_TIMEOUT_MS = 10_000;
/** JsSIP waits for every ICE candidate, and an unreachable STUN or TURN server takes about 40 s to fail. */
const ICE_GATHERING_TIMEOUT_MS = 1500;

/**
 * Joins the call that `audio` describes, sending `microphoneStream` unless that is null.
 * Calls `onJoined()` at the answer. Calls `onEnded(cause)` once, unless the returned `hangUp` is called first.
 */
export function startSipCall({ audio, microphoneStream, onRemoteTrack, onJoined, onEnded }) {
  const userAgent = new UA({
    sockets: [new WebSocketInterface(audio.socketUrl)],
    uri: audio.uri,
    password: audio.password,
    register: false,
    session_timers: false,
  });
  const joinTimer = setTimeout(() => endCall('Join Timeout'), JOIN_TIMEOUT_MS);
  let gatheringTimer;
  let isEnded = false;

  function hangUp() {
    isEnded = true;
    clearTimeout(joinTimer);
    clearTimeout(gatheringTimer);
    userAgent.stop();
  }

  function endCall(cause) {
    if (isEnded) return;
    hangUp();
    onEnded(cause);
  }

  function sendInvite() {
    if (isEnded) return;
    userAgent.call(audio.targetUri, {
      mediaStream: microphoneStream,
      mediaConstraints: { audio: false, video: false },
      pcConfig: { iceServers: audio.iceServers },
      eventHandlers: {
        peerconnection({ peerconnection }) {
          if (!microphoneStream) peerconnection.addTransceiver('audio', { direction: 'recvonly' });
          peerconnection.addEventListener('track', ({ track }) => onRemoteTrack?.(track));
        },
        icecandidate({ ready }) {
          gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
        },
        confirmed() {
          clearTimeout(joinTimer);
          onJoined();
        },
        failed: ({ cause }) => endCall(cause),
        ended: ({ cause }) => endCall(cause),
      },
    });
  }

  userAgent.once('connected', sendInvite);
  // Asterisk cannot send a BYE over a new socket, so a call does not outlive its socket.
  userAgent.on('disconnected', () => endCall('Connection Error'));
  userAgent.start();
  return { hangUp };
}

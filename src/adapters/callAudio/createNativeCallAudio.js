import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions, registerGlobals } from 'react-native-webrtc';
import { createCallService } from './createCallService';
import { createSipAudio } from './createSipAudio';

/** From Android 12, InCallManager ignores Bluetooth headsets unless the app has BLUETOOTH_CONNECT. */
const BLUETOOTH_PERMISSION_API_LEVEL = 31;

async function requestMicrophone() {
  const isGranted = await permissions.request({ name: 'microphone' });
  if (isGranted && Platform.OS === 'android' && Platform.Version >= BLUETOOTH_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return isGranted;
}

function setSpeakerOn(isSpeakerOn) {
  // null restores the automatic route. false would force the earpiece even with a headset connected.
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : null);
  if (isSpeakerOn) InCallManager.stopProximitySensor();
  else InCallManager.startProximitySensor();
}

/** Returns the phone's `callAudio` adapter. The interface is documented in dev/callAudio.fake.js. */
export function createNativeCallAudio() {
  const sipAudio = createSipAudio({ webRtc: { mediaDevices, registerGlobals } });
  const callService = createCallService();
  let currentCall = null;

  function disconnect() {
    if (!currentCall) return;
    currentCall = null;
    sipAudio.disconnect();
    InCallManager.stop();
    callService.stop();
  }

  async function connect(audio, { isListener = false, onDisconnected } = {}) {
    disconnect();
    const call = Symbol('call');
    currentCall = call;
    callService.start({ isListener });
    // Takes the audio focus, routes to a headset or the earpiece, and starts the proximity sensor.
    InCallManager.start({ media: 'audio' });
    try {
      await sipAudio.connect(audio, {
        isListener,
        onDisconnected() {
          disconnect();
          onDisconnected?.();
        },
      });
    } catch (error) {
      if (currentCall !== call) return;
      disconnect();
      throw error;
    }
  }

  return {
    requestMicrophone,
    connect,
    disconnect,
    setMuted: sipAudio.setMuted,
    setSpeakerOn(isSpeakerOn) {
      if (currentCall) setSpeakerOn(isSpeakerOn);
    },
  };
}

import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const { android, ios, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
// The native constructor takes the platform's options at the top level.
const RECORDING_OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...Platform.select({ android, ios }),
};

// The class behind `useAudioRecorder`. It exists only on the native module, not among the web build's exports.
const nativeModule = AudioModule;

/** While recording is allowed, iOS keeps the `playAndRecord` category, in which playback is quiet. */
const setRecordingAllowed = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

/** The interface is documented in dev/audioRecorder.fake.js. */
export const audioRecorder = {
  requestMicrophone: async () => (await requestRecordingPermissionsAsync()).granted,

  async startRecording({ maxDurationMs }) {
    await setRecordingAllowed(true);
    const recorder = new nativeModule.AudioRecorder(RECORDING_OPTIONS);

    async function releaseRecorder() {
      recorder.release();
      await setRecordingAllowed(false);
    }

    try {
      await recorder.prepareToRecordAsync();
      // The native limit holds even if JavaScript timers are late.
      recorder.record({ forDuration: maxDurationMs / 1000 });
    } catch (error) {
      await releaseRecorder();
      throw error;
    }
    const { uri } = recorder;

    return {
      getStatus() {
        const { isRecording, durationMillis, metering } = recorder.getStatus();
        return { isRecording, durationMs: durationMillis, levelDb: metering };
      },
      async stop() {
        await recorder.stop().finally(releaseRecorder);
        const file = new File(uri);
        return {
          uri,
          formPart: { uri, name: `voicemail${extension}`, type: 'audio/mp4' },
          release() {
            if (file.exists) file.delete();
          },
        };
      },
    };
  },
};

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

const PROGRESS_INTERVAL_MS = 100;
const EXTENSIONS = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
};

/** AVPlayer streams only with range requests, and identifies a local file's format by its extension. */
function downloadAudio({ uri, headers, contentType }) {
  const file = new File(Paths.cache, `${randomUUID()}.${EXTENSIONS[contentType]}`);
  return File.downloadFileAsync(uri, file, { headers });
}

/** The interface is documented in dev/audioPlayer.fake.js. */
export const audioPlayer = {
  async play(source, { onProgress, onEnd }) {
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    const downloadedFile = source.headers ? await downloadAudio(source) : null;
    const player = createAudioPlayer(
      { uri: (downloadedFile ?? source).uri },
      { updateInterval: PROGRESS_INTERVAL_MS },
    );
    const subscription = player.addListener(
      'playbackStatusUpdate',
      ({ currentTime, didJustFinish, error }) => {
        if (didJustFinish || error) onEnd({ isFailed: Boolean(error) });
        else onProgress(currentTime);
      },
    );
    player.play();

    return function stopPlayback() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      if (downloadedFile?.exists) downloadedFile.delete();
    };
  },
};

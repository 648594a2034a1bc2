function measureLevelDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Returns an `audioRecorder` adapter on MediaRecorder. */
export function createBrowserAudioRecorder({ isMicrophoneGranted }) {
  return {
    requestMicrophone: async () => isMicrophoneGranted(),

    async startRecording({ maxDurationMs }) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const recorder = new MediaRecorder(stream);
      const blobPromise = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
      recorder.start();
      const startTime = performance.now();
      const limitTimer = setTimeout(() => recorder.stop(), maxDurationMs);

      return {
        getStatus: () => ({
          isRecording: recorder.state === 'recording',
          durationMs: performance.now() - startTime,
          levelDb: measureLevelDb(analyser),
        }),
        async stop() {
          clearTimeout(limitTimer);
          recorder.stop();
          const blob = await blobPromise;
          for (const track of stream.getTracks()) track.stop();
          await audioContext.close();
          const uri = URL.createObjectURL(blob);
          return {
            uri,
            formPart: new File([blob], 'voicemail.webm'),
            release: () => URL.revokeObjectURL(uri),
          };
        },
      };
    },
  };
}

/** An `audioPlayer` adapter. An audio element cannot send headers, so the file is fetched first. */
export const browserAudioPlayer = {
  async play({ uri, headers }, { onProgress, onEnd }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`${uri} returned status ${response.status}`);
    const audio = new Audio(URL.createObjectURL(await response.blob()));
    await audio.play();
    audio.ontimeupdate = () => onProgress(audio.currentTime);
    audio.onended = () => onEnd({ isFailed: false });

    return function stopPlayback() {
      audio.ontimeupdate = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    };
  },
};

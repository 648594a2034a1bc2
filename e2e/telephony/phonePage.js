import { createSipAudio } from '../../src/adapters/callAudio/createSipAudio';
import { listTones, TONE_AMPLITUDE, TONES_HZ } from './markerTones.mjs';

// Runs in Chromium: the app's SIP module, with a tone as its microphone and an analyser as its speaker.

const audioContext = new AudioContext();
const analyser = new AnalyserNode(audioContext, { fftSize: 4096 });
const speaker = new Audio();
const state = { toneName: null, microphoneRequestCount: 0, disconnectionCount: 0 };

async function getUserMedia() {
  state.microphoneRequestCount += 1;
  const oscillator = new OscillatorNode(audioContext, { frequency: TONES_HZ[state.toneName] });
  const destination = audioContext.createMediaStreamDestination();
  oscillator.connect(new GainNode(audioContext, { gain: TONE_AMPLITUDE })).connect(destination);
  oscillator.start();
  return destination.stream;
}

function analyseTrack(track) {
  // Chromium decodes a remote track only while a media element plays it.
  speaker.srcObject = new MediaStream([track]);
  speaker.autoplay = true;
  audioContext.createMediaStreamSource(speaker.srcObject).connect(analyser);
}

function readSamples() {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return samples;
}

const sipAudio = createSipAudio({
  webRtc: { mediaDevices: { getUserMedia }, registerGlobals() {} },
  onRemoteTrack: analyseTrack,
});

globalThis.phone = {
  connect(audio, toneName) {
    state.toneName = toneName;
    return sipAudio.connect(audio, {
      isListener: !toneName,
      onDisconnected: () => (state.disconnectionCount += 1),
    });
  },
  disconnect: sipAudio.disconnect,
  setMuted: sipAudio.setMuted,
  listTones: () => listTones(readSamples, audioContext.sampleRate),
  getState: () => state,
};

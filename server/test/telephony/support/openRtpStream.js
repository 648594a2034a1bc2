import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { listTones, TONE_AMPLITUDE, TONES_HZ } from '../../../../e2e/telephony/markerTones.mjs';
import { decodeUlaw, detectSpokenDigit, FRAME_SAMPLE_COUNT, generateTone, SAMPLE_RATE } from './audio.js';

const HEADER_BYTE_COUNT = 12;
const FRAME_DURATION_MS = 20;
const WINDOW_SAMPLE_COUNT = 800;
const ULAW_PAYLOAD_TYPE = 0;
export const KEY_PAYLOAD_TYPE = 101;
const KEYS = '0123456789*#';
const KEY_FRAME_COUNT = 8;
const KEY_END_FLAG = 0x80;

/**
 * The audio of one answered trunk call. Sends the tone `toneName` to `remotePort`, or silence if that is null,
 * and decodes what it receives. `play` sends other audio.
 */
export async function openRtpStream({ remotePort, toneName }) {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const received = { keys: '', spokenDigits: '', frames: [] };
  const pendingAudioPayloads = [];
  const pendingKeyPackets = [];
  let samples = [];
  let frameIndex = 0;
  let lastKeyTimestamp;
  let lastSpokenDigit;

  function receiveAudio(payload) {
    const frame = Array.from(payload, decodeUlaw);
    samples = samples.concat(frame).slice(-WINDOW_SAMPLE_COUNT);
    received.frames.push({ samples: frame, sentFrameCount: frameIndex });
    const digit = detectSpokenDigit(frame);
    if (digit && digit !== lastSpokenDigit) received.spokenDigits += digit;
    lastSpokenDigit = digit;
  }

  socket.on('message', (packet) => {
    const payloadType = packet[1] & 0x7f;
    const timestamp = packet.readUInt32BE(4);
    if (payloadType === ULAW_PAYLOAD_TYPE) receiveAudio(packet.subarray(HEADER_BYTE_COUNT));
    // All packets of one key press have the same timestamp (RFC 4733).
    if (payloadType === KEY_PAYLOAD_TYPE && timestamp !== lastKeyTimestamp) {
      received.keys += KEYS[packet[HEADER_BYTE_COUNT]];
      lastKeyTimestamp = timestamp;
    }
  });

  function createAudioPacket() {
    const timestamp = frameIndex * FRAME_SAMPLE_COUNT;
    const payload =
      pendingAudioPayloads.shift() ??
      generateTone({
        frequencyHz: toneName ? TONES_HZ[toneName] : 0,
        amplitude: TONE_AMPLITUDE,
        startIndex: timestamp,
        sampleCount: FRAME_SAMPLE_COUNT,
      });
    return { payloadType: ULAW_PAYLOAD_TYPE, timestamp, payload };
  }

  function sendFrame() {
    const { payloadType, timestamp, payload } = pendingKeyPackets.shift() ?? createAudioPacket();
    const header = Buffer.from([0x80, payloadType, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
    header.writeUInt16BE(frameIndex % 65_536, 2);
    header.writeUInt32BE(timestamp, 4);
    socket.send(Buffer.concat([header, payload]), remotePort, '127.0.0.1');
    frameIndex += 1;
  }

  // The frame count follows the clock, so that a late timer leaves no gap.
  const startTime = performance.now();
  const timer = setInterval(() => {
    while (frameIndex < (performance.now() - startTime) / FRAME_DURATION_MS) sendFrame();
  }, FRAME_DURATION_MS);

  function readSamples() {
    const window = samples.length === WINDOW_SAMPLE_COUNT ? samples : [];
    if (window.length > 0) samples = [];
    return window;
  }

  return {
    port: socket.address().port,
    received,
    hasReceivedAudio: () => samples.length > 0,
    listTones() {
      samples = [];
      return listTones(readSamples, SAMPLE_RATE);
    },
    /** Queues mu-law `audio` of whole frames. Returns the count of sent frames at which it ends. */
    play(audio) {
      for (let offset = 0; offset < audio.length; offset += FRAME_SAMPLE_COUNT) {
        pendingAudioPayloads.push(audio.subarray(offset, offset + FRAME_SAMPLE_COUNT));
      }
      return frameIndex + pendingAudioPayloads.length;
    },
    getSentFrameCount: () => frameIndex,
    pressKey(key) {
      const timestamp = frameIndex * FRAME_SAMPLE_COUNT;
      for (let count = 1; count <= KEY_FRAME_COUNT; count += 1) {
        const payload = Buffer.from([KEYS.indexOf(key), count === KEY_FRAME_COUNT ? KEY_END_FLAG : 0, 0, 0]);
        payload.writeUInt16BE(count * FRAME_SAMPLE_COUNT, 2);
        pendingKeyPackets.push({ payloadType: KEY_PAYLOAD_TYPE, timestamp, payload });
      }
    },
    close() {
      clearInterval(timer);
      socket.close();
    },
  };
}

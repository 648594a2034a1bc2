import { once } from 'node:events';
import { APPLICATION_NAME } from '../ariClient.js';
import { hangUpChannel, updateBridge } from '../channels.js';
import { getContactChannelId, getTapIds } from '../resourceNames.js';
import { countFrames, createFrameSplitter, FRAME_BYTE_COUNT } from './audioFrames.js';

// A tap is a snoop channel on the contact's leg, bridged to a WebSocket channel that this process connects to.
// The `contact` tap carries what the contact says, and plays to the contact. The `caller` tap carries what
// the contact hears.

const SNOOP_DIRECTIONS = { contact: { spy: 'in', whisper: 'out' }, caller: { spy: 'out' } };
/** chan_websocket queues at most 20 s. */
const LEAD_FRAME_COUNT = countFrames(3000);
/** Lets the end of a recording leave Asterisk before the playback is reported as finished. */
const TRAILING_FRAME_COUNT = countFrames(500);

async function createTapChannels(ari, { attemptId, side }) {
  const { bridgeId, snoopId, mediaId } = getTapIds({ attemptId, side });
  await ari.request('POST', `/bridges/${bridgeId}`, { query: { type: 'mixing', name: bridgeId } });
  await ari.request('POST', `/channels/${getContactChannelId(attemptId)}/snoop/${snoopId}`, {
    query: { app: APPLICATION_NAME, ...SNOOP_DIRECTIONS[side] },
  });
  await ari.request('POST', '/channels/externalMedia', {
    query: {
      channelId: mediaId,
      app: APPLICATION_NAME,
      transport: 'websocket',
      encapsulation: 'none',
      connection_type: 'server',
      external_host: 'INCOMING',
      format: 'slin',
    },
  });
  const { value: connectionId } = await ari.request('GET', `/channels/${mediaId}/variable`, {
    query: { variable: 'MEDIA_WEBSOCKET_CONNECTION_ID' },
  });
  return connectionId;
}

/** Returns the frames of `pcmBuffer`, followed by silence. */
function splitIntoFrames(pcmBuffer) {
  const frameCount = Math.ceil(pcmBuffer.length / FRAME_BYTE_COUNT) + TRAILING_FRAME_COUNT;
  const paddedBuffer = Buffer.concat([pcmBuffer], frameCount * FRAME_BYTE_COUNT);
  return Array.from({ length: frameCount }, (_, index) =>
    paddedBuffer.subarray(index * FRAME_BYTE_COUNT, (index + 1) * FRAME_BYTE_COUNT),
  );
}

/**
 * Returns `{ play(pcmBuffer, onFinish), close() }`. Calls `onFrame(frame)` for each received frame, and
 * `onLoss()` if Asterisk closes the tap. A playback cannot outlive the tap, and so is never unsupervised.
 */
export async function openTap(ari, { attemptId, side, onFrame, onLoss }) {
  const socket = ari.openMediaSocket(await createTapChannels(ari, { attemptId, side }));
  let unsentFrames = [];
  let onPlaybackFinish;
  let isClosed = false;

  function sendFrames(frameCount) {
    if (unsentFrames.length === 0) return;
    socket.send(Buffer.concat(unsentFrames.splice(0, frameCount)));
    if (unsentFrames.length === 0) socket.send('REPORT_QUEUE_DRAINED');
  }

  // Each received frame releases one frame of the playback, so Asterisk's clock paces it.
  const receiveAudio = createFrameSplitter((frame) => {
    if (!isClosed) onFrame(frame);
    sendFrames(1);
  });

  socket.on('message', (data, isBinary) => {
    if (isBinary) receiveAudio(data);
    else if (!isClosed && data.includes('QUEUE_DRAINED')) onPlaybackFinish?.();
  });
  socket.on('error', () => socket.terminate());
  await once(socket, 'open');
  socket.on('close', () => {
    if (!isClosed) onLoss();
  });

  return {
    play(pcmBuffer, onFinish) {
      unsentFrames = splitIntoFrames(pcmBuffer);
      onPlaybackFinish = onFinish;
      sendFrames(LEAD_FRAME_COUNT);
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      unsentFrames = [];
      socket.send('FLUSH_MEDIA');
      socket.close();
    },
  };
}

/** Bridges a tap's channel, which is possible only after it has entered Stasis. */
export async function connectTapChannel({ ari }, tap, { channel }) {
  const isAdded = await updateBridge(ari, getTapIds(tap).bridgeId, 'addChannel', { channel: channel.id });
  if (!isAdded) await hangUpChannel(ari, channel.id);
}

/** Removes the channels and the bridge of `tap`, which is `{ attemptId, side }`. Returns false if it had none. */
export async function removeTap(ari, tap) {
  const { bridgeId, snoopId, mediaId } = getTapIds(tap);
  await Promise.all([hangUpChannel(ari, snoopId), hangUpChannel(ari, mediaId)]);
  return (await ari.tryRequest('DELETE', `/bridges/${bridgeId}`)) !== null;
}

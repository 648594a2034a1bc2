import { createHash, randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { KEY_PAYLOAD_TYPE, openRtpStream } from './openRtpStream.js';
import { waitUntil } from './waitUntil.js';

const REALM = 'trunk.test';
const TO_TAG = ';tag=trunk';

const hashMd5 = (text) => createHash('md5').update(text).digest('hex');
const getSipUser = (text) => text?.match(/sip:([^@>]+)@/)?.[1];

function parseMessage(buffer, remote) {
  const text = buffer.toString();
  const [method, uri] = text.split(' ');
  const getHeader = (name) => text.match(new RegExp(`^${name}: (.*)$`, 'im'))?.[1];
  return { text, method, uri, remote, getHeader };
}

function createSdp(port) {
  return [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    'c=IN IP4 127.0.0.1',
    't=0 0',
    `m=audio ${port} RTP/AVP 0 ${KEY_PAYLOAD_TYPE}`,
    'a=rtpmap:0 PCMU/8000',
    `a=rtpmap:${KEY_PAYLOAD_TYPE} telephone-event/8000`,
    '',
  ].join('\r\n');
}

/** A SIP trunk on loopback that requires digest authentication. A test answers each call itself. */
export async function startTrunk() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${socket.address().port}`;
  const [username, password, nonce] = ['campaigns', randomUUID(), randomUUID()];
  const callsById = new Map();

  function sendMessage({ remote }, lines, body = '') {
    const text = [...lines, `Content-Length: ${body.length}`, '', body].join('\r\n');
    socket.send(text, remote.port, remote.address);
  }

  function sendResponse(request, status, { headers = [], body } = {}) {
    const copiedHeaders = ['Via', 'From', 'Call-ID', 'CSeq'].map(
      (name) => `${name}: ${request.getHeader(name)}`,
    );
    const toHeader = `To: ${request.getHeader('To').replace(TO_TAG, '')}${TO_TAG}`;
    const lines = [
      `SIP/2.0 ${status} Status`,
      ...copiedHeaders,
      toHeader,
      `Contact: <sip:${host}>`,
      ...headers,
    ];
    sendMessage(request, lines, body);
  }

  function sendBye(invite) {
    sendMessage(invite, [
      `BYE ${invite.getHeader('Contact').match(/<(.+)>/)[1]} SIP/2.0`,
      `Via: SIP/2.0/UDP ${host};branch=z9hG4bK${randomUUID()}`,
      `From: ${invite.getHeader('To')}${TO_TAG}`,
      `To: ${invite.getHeader('From')}`,
      `Call-ID: ${invite.getHeader('Call-ID')}`,
      'CSeq: 1 BYE',
    ]);
  }

  function isAuthorized({ uri, getHeader }) {
    const digest = hashMd5(
      `${hashMd5(`${username}:${REALM}:${password}`)}:${nonce}:${hashMd5(`INVITE:${uri}`)}`,
    );
    return getHeader('Authorization')?.includes(`response="${digest}"`);
  }

  function createCall(invite) {
    const call = {
      invite,
      e164: getSipUser(invite.uri),
      fromE164: getSipUser(invite.getHeader('From')),
      assertedE164: getSipUser(invite.getHeader('P-Asserted-Identity')),
      inviteTime: performance.now(),
      /** The text of every request in the dialog. */
      requestTexts: [],
      /** Set by `answer`: the result of `openRtpStream`. */
      audio: null,
      isEnded: false,
      ring: () => sendResponse(invite, 180),
      async answer(toneName = 'contact') {
        const remotePort = Number(invite.text.match(/^m=audio (\d+)/m)[1]);
        call.audio = await openRtpStream({ remotePort, toneName });
        sendResponse(invite, 200, {
          headers: ['Content-Type: application/sdp'],
          body: createSdp(call.audio.port),
        });
        await waitUntil('the answer is acknowledged', () =>
          call.requestTexts.some((text) => text.startsWith('ACK')),
        );
      },
      reject(status) {
        sendResponse(invite, status);
        markEnded(call);
      },
      hangUp() {
        sendBye(invite);
        markEnded(call);
      },
    };
    return call;
  }

  function markEnded(call) {
    if (!call.isEnded) call.audio?.close();
    call.isEnded = true;
  }

  function handleInvite(request) {
    if (!isAuthorized(request)) {
      sendResponse(request, 401, {
        headers: [`WWW-Authenticate: Digest realm="${REALM}", nonce="${nonce}"`],
      });
      return;
    }
    const callId = request.getHeader('Call-ID');
    if (!callsById.has(callId)) callsById.set(callId, createCall(request));
    sendResponse(request, 100);
  }

  socket.on('message', (buffer, remote) => {
    const request = parseMessage(buffer, remote);
    if (request.method === 'INVITE') handleInvite(request);
    const call = callsById.get(request.getHeader('Call-ID'));
    call?.requestTexts.push(request.text);
    if (!call || !['BYE', 'CANCEL'].includes(request.method)) return;
    sendResponse(request, 200);
    if (request.method === 'CANCEL') sendResponse(call.invite, 487);
    markEnded(call);
  });

  const listCalls = (e164) => [...callsById.values()].filter((call) => call.e164 === e164);

  function endAllCalls() {
    for (const call of callsById.values()) {
      if (call.isEnded) continue;
      if (call.audio) call.hangUp();
      else call.reject(480);
    }
  }

  return {
    host,
    username,
    password,
    listCalls,
    waitForCall: (e164) =>
      waitUntil('the trunk receives the call', () => listCalls(e164).find(({ isEnded }) => !isEnded)),
    endAllCalls,
    stop() {
      callsById.forEach(markEnded);
      socket.close();
    },
  };
}

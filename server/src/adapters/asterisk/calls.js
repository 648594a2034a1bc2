import {
  addChannelToCall,
  dialTrunk,
  findChannel,
  hangUpChannel,
  isLineAccepted,
  setChannelMuted,
  updateBridge,
} from './channels.js';
import { listParticipantChannelIds, listParticipants, removeParticipant } from './participants.js';
import {
  getBridgeId,
  getBridgeName,
  getContactChannelId,
  getDetachmentBridgeId,
  getLineChannelId,
  parseCalls,
} from './resourceNames.js';

// A call is live for as long as its bridge exists.

/** 60 s until the beep, 60 s of recording, and a margin. */
const MAX_DETACHED_DURATION_SEC = 150;

export async function findCall(ari, attemptId) {
  const bridgeIds = [getBridgeId(attemptId), getDetachmentBridgeId(attemptId)];
  const bridges = await Promise.all(bridgeIds.map((id) => ari.tryRequest('GET', `/bridges/${id}`)));
  return parseCalls(bridges.filter(Boolean))[0] ?? null;
}

export async function listCalls(ari) {
  return parseCalls(await ari.request('GET', '/bridges'));
}

export async function findCallOnLine(ari, userId) {
  return (await listCalls(ari)).find(({ lineUserId }) => lineUserId === userId);
}

async function dialContact(ari, { attemptId, e164, callerIdE164 }) {
  const channelId = getContactChannelId(attemptId);
  await dialTrunk(ari, { channelId, e164, callerIdE164, context: 'pledgeline-contact' });
  // A concurrent `endCall` did not find the channel if it ran before the channel was created.
  if (!(await findCall(ari, attemptId))) await hangUpChannel(ari, channelId);
}

/** Adds the caller's accepted line to `call` and dials the contact. A repeated call has no effect. */
export async function connectLine(ari, call) {
  const channelId = getLineChannelId(call.lineUserId);
  await setChannelMuted(ari, channelId, false);
  if (await addChannelToCall(ari, call.attemptId, channelId)) await dialContact(ari, call);
}

async function connectOrRingLine(ari, call, { e164, callerIdE164 }) {
  const channelId = getLineChannelId(call.lineUserId);
  if (isLineAccepted(await findChannel(ari, channelId))) await connectLine(ari, call);
  else await dialTrunk(ari, { channelId, e164, callerIdE164, context: 'pledgeline-line' });
}

async function cancelUnacceptedLine(ari, userId) {
  const channel = await findChannel(ari, getLineChannelId(userId));
  if (channel && !isLineAccepted(channel)) await hangUpChannel(ari, channel.id);
}

async function removeCallParticipants(ari, attemptId) {
  const participants = (await listParticipants(ari)).filter((other) => other.attemptId === attemptId);
  await Promise.all(participants.map((participant) => removeParticipant(ari, participant)));
}

/** Removes the call's bridge, legs and credentials, but not an accepted line. Returns false if it had ended. */
export async function endCall(ari, attemptId) {
  const call = await findCall(ari, attemptId);
  if (!call || !(await ari.tryRequest('DELETE', `/bridges/${getBridgeId(attemptId)}`))) return false;

  await hangUpChannel(ari, getContactChannelId(attemptId));
  if (call.lineUserId) await cancelUnacceptedLine(ari, call.lineUserId);
  if (call.isDetached) await ari.tryRequest('DELETE', `/bridges/${getDetachmentBridgeId(attemptId)}`);
  await removeCallParticipants(ari, attemptId);
  return true;
}

/** Leaves the contact alone in an answered call. Asterisk enforces the timeout, even with no server running. */
export async function detachCaller(ari, attemptId) {
  const call = await findCall(ari, attemptId);
  const contactChannelId = getContactChannelId(attemptId);
  if (!call?.channelIds.includes(contactChannelId) || call.isDetached) return;

  await ari.tryRequest('POST', `/channels/${contactChannelId}/variable`, {
    query: { variable: 'TIMEOUT(absolute)', value: MAX_DETACHED_DURATION_SEC },
  });
  const bridgeId = getDetachmentBridgeId(attemptId);
  await ari.request('POST', `/bridges/${bridgeId}`, { query: { type: 'mixing', name: bridgeId } });
  if (call.lineUserId) {
    await updateBridge(ari, getBridgeId(attemptId), 'removeChannel', {
      channel: getLineChannelId(call.lineUserId),
    });
  }
  await removeCallParticipants(ari, attemptId);
}

export async function placeCall(ari, { serviceCallerIdE164 }, { callerLine, ...parameters }) {
  const call = { ...parameters, lineUserId: callerLine?.userId };
  await ari.request('POST', `/bridges/${getBridgeId(call.attemptId)}`, {
    query: { type: 'mixing', name: getBridgeName(call) },
  });
  try {
    // The campaign's caller ID can be the user's own number, and a call from that number opens their voicemail.
    if (callerLine) await connectOrRingLine(ari, call, { ...callerLine, callerIdE164: serviceCallerIdE164 });
    else await dialContact(ari, call);
  } catch (error) {
    await endCall(ari, call.attemptId);
    throw error;
  }
}

export async function sendDigits(ari, attemptId, digits, { delayMs = 0 } = {}) {
  await ari.tryRequest('POST', `/channels/${getContactChannelId(attemptId)}/dtmf`, {
    query: { dtmf: digits, before: delayMs },
  });
}

export async function setCallerMuted(ari, attemptId, isMuted) {
  const call = await findCall(ari, attemptId);
  if (!call) return;
  const channelIds = call.lineUserId
    ? [getLineChannelId(call.lineUserId)]
    : await listParticipantChannelIds(ari, { role: 'caller', attemptId });
  await Promise.all(channelIds.map((channelId) => setChannelMuted(ari, channelId, isMuted)));
}

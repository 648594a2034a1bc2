import { getBridgeId } from './resourceNames.js';

const TRUNK_ENDPOINT_NAME = 'trunk';
const RING_TIMEOUT_SEC = 60;
const CHANNEL_EXISTS_STATUS = 409;
/** The bridge operations give this status, not 404, for a channel that has ended. */
const CHANNEL_MISSING_STATUS = 400;

export function findChannel(ari, channelId) {
  return ari.tryRequest('GET', `/channels/${channelId}`);
}

/** `reason` is one of ARI's names for a hang-up cause. */
export function hangUpChannel(ari, channelId, reason = 'normal') {
  return ari.tryRequest('DELETE', `/channels/${channelId}`, { query: { reason } });
}

/** Dials `e164` unless `channelId` exists. After the answer, the channel runs the dialplan `context`. */
export async function dialTrunk(ari, { channelId, e164, callerIdE164, context, variables = {} }) {
  const query = {
    endpoint: `PJSIP/${e164}@${TRUNK_ENDPOINT_NAME}`,
    callerId: callerIdE164,
    timeout: RING_TIMEOUT_SEC,
    context,
    extension: 's',
    priority: 1,
  };
  try {
    await ari.request('POST', `/channels/${channelId}`, { query, body: { variables } });
  } catch (error) {
    if (error.status !== CHANNEL_EXISTS_STATUS) throw error;
  }
}

/** `operation` is `addChannel` or `removeChannel`. Returns false if the bridge or the channel has ended. */
export async function updateBridge(ari, bridgeId, operation, query) {
  try {
    return (await ari.tryRequest('POST', `/bridges/${bridgeId}/${operation}`, { query })) !== null;
  } catch (error) {
    if (error.status === CHANNEL_MISSING_STATUS) return false;
    throw error;
  }
}

/** Returns false if the call or the channel has ended. A listener's audio and key presses are discarded. */
export function addChannelToCall(ari, attemptId, channelId, { isListener = false } = {}) {
  const query = {
    channel: channelId,
    mute: isListener,
    absorbDTMF: isListener,
    inhibitConnectedLineUpdates: true,
  };
  return updateBridge(ari, getBridgeId(attemptId), 'addChannel', query);
}

export function setChannelMuted(ari, channelId, isMuted) {
  return ari.tryRequest(isMuted ? 'POST' : 'DELETE', `/channels/${channelId}/mute`, {
    query: { direction: 'in' },
  });
}

/** A line enters Stasis only after the key press. `channel` may be null or undefined. */
export function isLineAccepted(channel) {
  return channel?.dialplan.app_name === 'Stasis';
}

// All call state is in Asterisk, under names that any server process can derive and parse.

const ENDPOINT_NAME_PATTERN = /^(caller|listener)\.([\w-]{22})(?:\.([\w-]{22}))?$/;
const TAP_PREFIX_PATTERN = /^(contact|caller)-(?:snoop|media)$/;

export const getBridgeId = (attemptId) => `call.${attemptId}`;
export const getRingbackId = (attemptId) => `ringback.${attemptId}`;
export const getContactChannelId = (attemptId) => `contact.${attemptId}`;
export const getLineChannelId = (userId) => `line.${userId}`;
export const getAmdChannelId = (attemptId) => `amd.${attemptId}`;
/** An empty bridge that marks a call as detached, since the name of the call's own bridge is immutable. */
export const getDetachmentBridgeId = (attemptId) => `detached.${attemptId}`;

export function getTapIds({ attemptId, side }) {
  return {
    bridgeId: `${side}-tap.${attemptId}`,
    snoopId: `${side}-snoop.${attemptId}`,
    mediaId: `${side}-media.${attemptId}`,
  };
}

/** Returns the `attemptId` of a tap's or detachment's bridge, otherwise undefined. */
export const parseAuxiliaryBridgeId = (id) => id.match(/^(?:contact-tap|caller-tap|detached)\.(.+)$/)?.[1];

// Asterisk truncates a SIP username at 63 characters, which two UUIDs exceed in hexadecimal.
const encodeUuid = (uuid) => Buffer.from(uuid.replaceAll('-', ''), 'hex').toString('base64url');

function decodeUuid(text) {
  const hexadecimal = Buffer.from(text, 'base64url').toString('hex');
  return hexadecimal.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Returns the endpoint name and SIP username of a WebRTC participant. Only a listener has a `userId`. */
export function getEndpointName({ role, attemptId, userId }) {
  const uuids = role === 'listener' ? [attemptId, userId] : [attemptId];
  return [role, ...uuids.map(encodeUuid)].join('.');
}

/** Returns the participant `{ role, attemptId, userId }`, or null if `name` is not that of a participant. */
export function parseEndpointName(name) {
  const [, role, attemptText, userText] = name.match(ENDPOINT_NAME_PATTERN) ?? [];
  return role ? { role, attemptId: decodeUuid(attemptText), userId: userText && decodeUuid(userText) } : null;
}

/** Returns `{ role, attemptId?, userId?, side? }` for a channel of a call or a line, otherwise null. */
export function identifyChannel({ id, name }) {
  const [prefix, uuid] = id.split('.');
  if (prefix === 'contact') return { role: 'contact', attemptId: uuid };
  if (prefix === 'line') return { role: 'line', userId: uuid };
  if (prefix === 'amd') return { role: 'amd', attemptId: uuid };
  const [, side] = prefix.match(TAP_PREFIX_PATTERN) ?? [];
  if (side) return { role: 'tap', attemptId: uuid, side };
  // Asterisk assigns the id of an incoming channel, and names it `PJSIP/<endpoint>-<sequence number>`.
  const [, endpointName = ''] = name.match(/^PJSIP\/(.+)-[0-9a-f]+$/) ?? [];
  return parseEndpointName(endpointName);
}

/** The bridge's name stores the call's parameters, which "Ring my phone" needs after the key press. */
export function getBridgeName({ e164, extension, callerIdE164, lineUserId }) {
  return JSON.stringify({ e164, extension, callerIdE164, lineUserId });
}

/**
 * Returns `{ attemptId, e164, extension, callerIdE164, lineUserId, channelIds, isDetached }` for each call in
 * `bridges`. A detached call has no `lineUserId`.
 */
export function parseCalls(bridges) {
  const bridgeIds = new Set(bridges.map(({ id }) => id));
  return bridges.flatMap(({ id, name, channels }) => {
    const [prefix, attemptId] = id.split('.');
    if (prefix !== 'call') return [];
    const { lineUserId, ...parameters } = JSON.parse(name);
    const isDetached = bridgeIds.has(getDetachmentBridgeId(attemptId));
    return { ...parameters, ...(!isDetached && { lineUserId }), attemptId, channelIds: channels, isDetached };
  });
}

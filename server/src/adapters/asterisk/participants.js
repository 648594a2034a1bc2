import { createHmac } from 'node:crypto';
import { hangUpChannel } from './channels.js';
import { getEndpointName, parseEndpointName } from './resourceNames.js';

// A participant is a caller or listener who joins by WebRTC: `{ role, attemptId, userId? }`.

const JOIN_EXTENSION = 'join';
/** A phone that loses power or data sends no BYE, so its leg ends after this long without packets. */
const MEDIA_TIMEOUT_SEC = 15;

const ENDPOINT_FIELDS = {
  context: 'pledgeline-join',
  identify_by: 'username',
  webrtc: 'yes',
  allow: '!all,opus,ulaw',
  direct_media: 'no',
  allow_transfer: 'no',
  allow_subscribe: 'no',
  send_connected_line: 'no',
  rtp_timeout: MEDIA_TIMEOUT_SEC,
  rtp_timeout_hold: MEDIA_TIMEOUT_SEC,
};

const getObjectPath = (objectType, name) => `/asterisk/config/dynamic/res_pjsip/${objectType}/${name}`;

function putObject(ari, objectType, name, values) {
  const fields = Object.entries(values).map(([attribute, value]) => ({ attribute, value: String(value) }));
  return ari.request('PUT', getObjectPath(objectType, name), { body: { fields } });
}

/** Creates the participant's credentials and returns the `audio` of the app's `callAudio.connect`. */
export async function issueCredentials(ari, { ariPassword, sipUrl, iceServers }, participant) {
  const username = getEndpointName(participant);
  // Derived, so that a repeated request does not invalidate the password that the first one returned.
  const password = createHmac('sha256', ariPassword).update(username).digest('base64url');
  // ARI lists endpoints but not auths, so the endpoint is created first and deleted last.
  // An endpoint whose auth is missing refuses every request.
  await putObject(ari, 'endpoint', username, { ...ENDPOINT_FIELDS, auth: username });
  await putObject(ari, 'auth', username, { username, password });

  const { hostname } = new URL(sipUrl);
  return {
    socketUrl: sipUrl,
    uri: `sip:${username}@${hostname}`,
    password,
    targetUri: `sip:${JOIN_EXTENSION}@${hostname}`,
    iceServers,
  };
}

export async function hasCredentials(ari, participant) {
  return (await ari.tryRequest('GET', getObjectPath('auth', getEndpointName(participant)))) !== null;
}

export async function listParticipantChannelIds(ari, participant) {
  const endpoint = await ari.tryRequest('GET', `/endpoints/PJSIP/${getEndpointName(participant)}`);
  return endpoint?.channel_ids ?? [];
}

/** Returns every participant who has an endpoint, with their `channelIds`. */
export async function listParticipants(ari) {
  const endpoints = await ari.request('GET', '/endpoints');
  return endpoints.flatMap(({ resource, channel_ids: channelIds }) => {
    const participant = parseEndpointName(resource);
    return participant ? [{ ...participant, channelIds }] : [];
  });
}

/**
 * Revokes the participant's credentials and hangs up their channels. Call it again when those have ended:
 * an endpoint that is deleted before its channels stays in Asterisk's endpoint list until a restart.
 */
export async function removeParticipant(ari, participant) {
  const name = getEndpointName(participant);
  await ari.tryRequest('DELETE', getObjectPath('auth', name));
  const channelIds = await listParticipantChannelIds(ari, participant);
  await Promise.all(channelIds.map((channelId) => hangUpChannel(ari, channelId)));
  if (channelIds.length === 0) await ari.tryRequest('DELETE', getObjectPath('endpoint', name));
}

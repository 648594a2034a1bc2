import { connectLine, endCall, findCall, findCallOnLine, sendDigits } from './calls.js';
import { addChannelToCall, findChannel, hangUpChannel } from './channels.js';
import { getCallerEndReason, getContactEndReason } from './endReasons.js';
import { hasCredentials, listParticipantChannelIds, removeParticipant } from './participants.js';
import { getBridgeId, getContactChannelId, getRingbackId, identifyChannel } from './resourceNames.js';
import { connectTapChannel } from './voicemail/audioTaps.js';

// `context` is `{ ari, emitEvent, enqueue, voicemail }`. `leg` is the result of `identifyChannel`.

export const HANDLED_EVENT_TYPES = [
  'Dial',
  'StasisStart',
  'ChannelDestroyed',
  'ChannelDtmfReceived',
  'ChannelUserevent',
];

const RINGING_DIAL_STATUSES = ['RINGING', 'PROGRESS'];
/** A switchboard ignores digits that arrive before its greeting starts. */
const EXTENSION_DELAY_MS = 2000;

async function endCallWithReason({ ari, emitEvent }, attemptId, reason) {
  if (await endCall(ari, attemptId)) emitEvent({ attemptId, type: 'ended', reason });
}

/** For a call whose contact has gone, after which no event would remove the analysis. */
export async function endCallAndAnalysis(context, attemptId, reason) {
  await endCallWithReason(context, attemptId, reason);
  await context.voicemail.removeAnalysis(attemptId);
}

/** Revokes the credentials too, so that a listener cannot rejoin without the server's knowledge. */
export async function removeDepartedListener({ ari, emitEvent }, listener) {
  const { attemptId, userId } = listener;
  await removeParticipant(ari, listener);
  if (await findCall(ari, attemptId)) emitEvent({ attemptId, type: 'listenerLeft', userId });
}

async function handleContactProgress({ ari, emitEvent }, { attemptId }, { dialstatus }) {
  if (!RINGING_DIAL_STATUSES.includes(dialstatus)) return;
  const playbackId = getRingbackId(attemptId);
  if (await ari.tryRequest('GET', `/playbacks/${playbackId}`)) return;
  const playback = await ari.tryRequest('POST', `/bridges/${getBridgeId(attemptId)}/play/${playbackId}`, {
    query: { media: 'tone:ring' },
  });
  if (playback) emitEvent({ attemptId, type: 'ringing' });
}

async function handleContactAnswer({ ari, emitEvent, voicemail }, { attemptId }, { channel }) {
  await ari.tryRequest('DELETE', `/playbacks/${getRingbackId(attemptId)}`);
  const call = await findCall(ari, attemptId);
  if (!call) {
    await hangUpChannel(ari, channel.id);
    return;
  }
  await addChannelToCall(ari, attemptId, channel.id);
  emitEvent({ attemptId, type: 'answered' });
  await voicemail.startAnalysis(attemptId);
  if (call.extension) await sendDigits(ari, attemptId, call.extension, { delayMs: EXTENSION_DELAY_MS });
}

function handleContactEnd(context, { attemptId }, event) {
  return endCallAndAnalysis(context, attemptId, getContactEndReason(event));
}

/** A credential carries one channel: the newest replaces the others. */
async function handleParticipantJoin({ ari }, leg, { channel }) {
  const channelIds = await listParticipantChannelIds(ari, leg);
  const isListener = leg.role === 'listener';
  const isJoined =
    (await hasCredentials(ari, leg)) &&
    (await ari.tryRequest('POST', `/channels/${channel.id}/answer`)) &&
    (await addChannelToCall(ari, leg.attemptId, channel.id, { isListener }));
  const surplusChannelIds = isJoined ? channelIds.filter((id) => id !== channel.id) : [channel.id];
  await Promise.all(surplusChannelIds.map((channelId) => hangUpChannel(ari, channelId)));
}

async function handleParticipantEnd(context, leg, event) {
  const { ari } = context;
  const isReplaced = (await listParticipantChannelIds(ari, leg)).some((id) => id !== event.channel.id);
  if (isReplaced) return;
  if (!(await hasCredentials(ari, leg))) await removeParticipant(ari, leg);
  else if (leg.role === 'listener') await removeDepartedListener(context, leg);
  else await endCallWithReason(context, leg.attemptId, getCallerEndReason(event));
}

async function handleLineAcceptance({ ari, emitEvent, enqueue }, { userId }) {
  emitEvent({ type: 'lineChanged', userId });
  const call = await findCallOnLine(ari, userId);
  if (call) await enqueue(call.attemptId, () => connectLine(ari, call));
}

async function handleLineEnd(context, { userId }, event) {
  const { ari, emitEvent, enqueue } = context;
  emitEvent({ type: 'lineChanged', userId });
  const call = await findCallOnLine(ari, userId);
  const isRedialed = (await findChannel(ari, event.channel.id)) !== null;
  if (!call || isRedialed) return;
  await enqueue(call.attemptId, async () => {
    const isContactDialed = (await findChannel(ari, getContactChannelId(call.attemptId))) !== null;
    await endCallWithReason(context, call.attemptId, isContactDialed ? getCallerEndReason(event) : 'dropped');
  });
}

const PARTICIPANT_HANDLERS = { StasisStart: handleParticipantJoin, ChannelDestroyed: handleParticipantEnd };
const HANDLERS_BY_ROLE = {
  contact: {
    Dial: handleContactProgress,
    StasisStart: handleContactAnswer,
    ChannelDestroyed: handleContactEnd,
    ChannelDtmfReceived: ({ voicemail }, { attemptId }) => voicemail.handleKeyPress(attemptId),
    ChannelUserevent: ({ voicemail }, { attemptId }, { userevent }) =>
      voicemail.playRecording(attemptId, userevent.audioUrl),
  },
  amd: { StasisStart: ({ voicemail }, { attemptId }, { args }) => voicemail.handleAmdStart(attemptId, args) },
  tap: { StasisStart: connectTapChannel },
  line: { StasisStart: handleLineAcceptance, ChannelDestroyed: handleLineEnd },
  caller: PARTICIPANT_HANDLERS,
  listener: PARTICIPANT_HANDLERS,
};

/** Queues the handler of the ARI `event` behind those of the same call or line. */
export function handleAriEvent(context, event) {
  const channel = event.peer ?? event.channel;
  const leg = channel && identifyChannel(channel);
  const handleEvent = leg && HANDLERS_BY_ROLE[leg.role][event.type];
  if (!handleEvent) return;
  // AMD has its own queue, since it would miss the first word while the answer's handler opens the taps.
  const queueKey = leg.role === 'amd' ? channel.id : (leg.attemptId ?? leg.userId);
  context.enqueue(queueKey, () => handleEvent(context, leg, event));
}

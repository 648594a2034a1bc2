import { hangUpChannel, isLineAccepted } from './channels.js';
import { endCallAndAnalysis, removeDepartedListener } from './handleAriEvent.js';
import { listParticipants, removeParticipant } from './participants.js';
import {
  getContactChannelId,
  getEndpointName,
  getLineChannelId,
  identifyChannel,
  parseAuxiliaryBridgeId,
  parseCalls,
} from './resourceNames.js';

/** The time that a caller or listener has to join. It also exceeds any step that is still in progress. */
const GRACE_PERIOD_MS = 10_000;

const indexBy = (items, getKey) => new Map(items.map((item) => [getKey(item), item]));

async function readState(ari) {
  // Calls are read last, so that the legs of a call that starts meanwhile are not taken for orphans.
  const [channels, participants] = await Promise.all([
    ari.request('GET', '/channels'),
    listParticipants(ari),
  ]);
  const bridges = await ari.request('GET', '/bridges');
  return {
    bridges,
    channels: indexBy(channels, ({ id }) => id),
    participants: indexBy(participants, getEndpointName),
    calls: indexBy(parseCalls(bridges), ({ attemptId }) => attemptId),
  };
}

const hasJoined = (call, channelIds = []) => channelIds.some((id) => call.channelIds.includes(id));

/** Returns the reason for which `call` must end, or null if it can continue. */
function getEndReason({ channels, participants }, call) {
  const line = call.lineUserId && channels.get(getLineChannelId(call.lineUserId));
  if (line && !isLineAccepted(line)) return null;

  const caller = participants.get(getEndpointName({ role: 'caller', attemptId: call.attemptId }));
  if (!call.isDetached && !hasJoined(call, line ? [line.id] : caller?.channelIds)) return 'dropped';

  const contact = channels.get(getContactChannelId(call.attemptId));
  if (!contact) return 'contact_hangup';
  return contact.state === 'Up' && !hasJoined(call, [contact.id]) ? 'error' : null;
}

/** Returns `{ key, attemptId, run }` for each call, credential, channel and bridge in `state` that must be removed. */
function listRepairs(context, state) {
  const repairs = [];
  for (const [attemptId, call] of state.calls) {
    const reason = getEndReason(state, call);
    const run = () => endCallAndAnalysis(context, attemptId, reason);
    if (reason) repairs.push({ key: attemptId, attemptId, run });
  }
  for (const [key, participant] of state.participants) {
    const { role, attemptId, channelIds } = participant;
    const call = state.calls.get(attemptId);
    if (!call) {
      repairs.push({ key, attemptId, run: () => removeParticipant(context.ari, participant) });
    } else if (role === 'listener' && !hasJoined(call, channelIds)) {
      repairs.push({ key, attemptId, run: () => removeDepartedListener(context, participant) });
    }
  }
  for (const [key, channel] of state.channels) {
    const attemptId = identifyChannel(channel)?.attemptId;
    const run = () => hangUpChannel(context.ari, channel.id);
    if (attemptId && !state.calls.has(attemptId)) repairs.push({ key, attemptId, run });
  }
  for (const { id: key } of state.bridges) {
    const attemptId = parseAuxiliaryBridgeId(key);
    const run = () => context.ari.tryRequest('DELETE', `/bridges/${key}`);
    if (attemptId && !state.calls.has(attemptId)) repairs.push({ key, attemptId, run });
  }
  return repairs;
}

/** No recording can play on a call whose analysis missed events, so a detached one has no purpose left. */
async function recoverAnsweredCall(context, { attemptId, isDetached }) {
  context.emitEvent({ attemptId, type: 'answered' });
  if (await context.voicemail.removeAnalysis(attemptId)) {
    context.emitEvent({ attemptId, type: 'voicemailUnavailable', reason: 'no_beep' });
    // A playback may have been running, or requested during the gap.
    context.emitEvent({ attemptId, type: 'playbackEnded', reason: 'failed' });
  }
  if (isDetached) await endCallAndAnalysis(context, attemptId, 'error');
}

/** Compares Asterisk's state with what a live call needs, and so covers every event that is late or lost. */
export function createReconciler(context) {
  let detectionTimes = new Map();

  async function runRepairs(gracePeriodMs) {
    const state = await readState(context.ari);
    const repairs = listRepairs(context, state);
    const now = performance.now();
    detectionTimes = new Map(repairs.map(({ key }) => [key, detectionTimes.get(key) ?? now]));
    const dueRepairs = repairs.filter(({ key }) => now - detectionTimes.get(key) >= gracePeriodMs);
    await Promise.all(dueRepairs.map(({ attemptId, run }) => context.enqueue(attemptId, run)));
    return state;
  }

  return {
    /** Removes what has been incomplete for the grace period, such as a call whose caller never joined. */
    removeExpiredResources: () => runRepairs(GRACE_PERIOD_MS),

    /** After a gap in the events: removes what is incomplete, and repeats `answered` for the other calls. */
    async recoverState() {
      const state = await runRepairs(0);
      for (const [attemptId, call] of state.calls) {
        const isAnswered = hasJoined(call, [getContactChannelId(attemptId)]);
        if (!isAnswered || getEndReason(state, call)) continue;
        await context.enqueue(attemptId, () => recoverAnsweredCall(context, call));
      }
    },
  };
}

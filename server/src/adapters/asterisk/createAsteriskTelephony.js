import { randomUUID } from 'node:crypto';
import { APPLICATION_NAME, createAriClient } from './ariClient.js';
import {
  detachCaller,
  endCall,
  findCall,
  listCalls,
  placeCall,
  sendDigits,
  setCallerMuted,
} from './calls.js';
import { dialTrunk, findChannel, hangUpChannel, isLineAccepted } from './channels.js';
import { createEventConnection } from './createEventConnection.js';
import { createKeyedQueue } from './createKeyedQueue.js';
import { createReconciler } from './createReconciler.js';
import { handleAriEvent, HANDLED_EVENT_TYPES } from './handleAriEvent.js';
import { issueCredentials, removeParticipant } from './participants.js';
import { getLineChannelId } from './resourceNames.js';
import { createVoicemailAnalyses, requestPlayback } from './voicemail/createVoicemailAnalyses.js';
import { convertRecording } from './voicemail/recordings.js';

/**
 * The `telephony` adapter on Asterisk. `settings` is `config.asterisk`.
 * The interface is documented in server/dev/telephony.fake.js.
 */
export function createAsteriskTelephony({ settings, database, logger }) {
  const ari = createAriClient(settings);
  const onError = (error) => logger.error({ error }, 'handling a telephony event failed');
  // Separate queues, so that a slow listener never delays the audio.
  const handlerQueue = createKeyedQueue({ onError });
  const deliveryQueue = createKeyedQueue({ onError });
  let listener = async () => {};

  function emitEvent(event) {
    deliveryQueue.enqueue(event.attemptId ?? event.userId ?? event.type, () => listener(event));
  }

  const { enqueue } = handlerQueue;
  const voicemail = createVoicemailAnalyses({ ari, emitEvent, enqueue, logger });
  const context = { ari, emitEvent, enqueue, voicemail };
  const reconciler = createReconciler(context);

  async function resynchronize() {
    await ari.request('PUT', `/applications/${APPLICATION_NAME}/eventFilter`, {
      body: { allowed: [...HANDLED_EVENT_TYPES, 'ApplicationReplaced'].map((type) => ({ type })) },
    });
    await reconciler.recoverState();
    // The `ended` events go first, since they carry a more exact reason.
    await deliveryQueue.waitForQueuedTasks();
    emitEvent({ type: 'resync' });
    await deliveryQueue.waitForQueuedTasks();
  }

  const eventConnection = createEventConnection({
    ari,
    database,
    logger,
    onOpen: resynchronize,
    onEvent: (event) => handleAriEvent(context, event),
    onHeartbeat: reconciler.removeExpiredResources,
    onClose: voicemail.discardAll,
  });

  async function getParticipantAudio(participant) {
    const call = await findCall(ari, participant.attemptId);
    return call && !call.isDetached ? issueCredentials(ari, settings, participant) : null;
  }

  return {
    placeCall: (call) => placeCall(ari, settings, call),
    getCallerAudio: (attemptId) => getParticipantAudio({ role: 'caller', attemptId }),
    getListenerAudio: (attemptId, userId) => getParticipantAudio({ role: 'listener', attemptId, userId }),
    removeListener: (attemptId, userId) => removeParticipant(ari, { role: 'listener', attemptId, userId }),
    sendDigits: (attemptId, digits) => sendDigits(ari, attemptId, digits),
    setCallerMuted: (attemptId, isMuted) => setCallerMuted(ari, attemptId, isMuted),
    convertRecording,
    playRecording: (attemptId, recording) => requestPlayback(ari, attemptId, recording),
    detachCaller: (attemptId) => detachCaller(ari, attemptId),
    async hangUp(attemptId) {
      await endCall(ari, attemptId);
    },
    async closeLine(userId) {
      // Any cause but `normal` ends a call on the line as `dropped`.
      await hangUpChannel(ari, getLineChannelId(userId), 'normal_unspecified');
    },
    isLineOpen: async (userId) => isLineAccepted(await findChannel(ari, getLineChannelId(userId))),
    placeCodeCall: ({ e164, code }) =>
      dialTrunk(ari, {
        channelId: `code.${randomUUID()}`,
        e164,
        callerIdE164: settings.serviceCallerIdE164,
        context: 'pledgeline-code',
        variables: { CODE: code },
      }),
    listLiveAttemptIds: async () => (await listCalls(ari)).map(({ attemptId }) => attemptId),
    start: eventConnection.start,
    async stop() {
      await eventConnection.stop();
      await handlerQueue.waitForQueuedTasks();
      // A queued task can start an analysis after the connection has closed.
      voicemail.discardAll();
      await deliveryQueue.waitForQueuedTasks();
    },
    onEvent(eventListener) {
      listener = eventListener;
    },
  };
}

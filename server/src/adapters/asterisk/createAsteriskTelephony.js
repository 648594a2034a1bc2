import { randomUUID } from 'node:crypto';
import { APPLICATION_NAME, createAriClient } from './ariClient.js';
import { endCall, findCall, listCalls, placeCall, sendDigits, setCallerMuted } from './calls.js';
import { dialTrunk, findChannel, hangUpChannel, isLineAccepted } from './channels.js';
import { createEventConnection } from './createEventConnection.js';
import { createKeyedQueue } from './createKeyedQueue.js';
import { createReconciler } from './createReconciler.js';
import { handleAriEvent, HANDLED_EVENT_TYPES } from './handleAriEvent.js';
import { issueCredentials, removeParticipant } from './participants.js';
import { getLineChannelId } from './resourceNames.js';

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

  const context = { ari, emitEvent, enqueue: handlerQueue.enqueue };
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
  });

  return {
    placeCall: (call) => placeCall(ari, settings, call),
    async getCallerAudio(attemptId) {
      if (!(await findCall(ari, attemptId))) return null;
      return issueCredentials(ari, settings, { role: 'caller', attemptId });
    },
    async getListenerAudio(attemptId, userId) {
      if (!(await findCall(ari, attemptId))) return null;
      return issueCredentials(ari, settings, { role: 'listener', attemptId, userId });
    },
    removeListener: (attemptId, userId) => removeParticipant(ari, { role: 'listener', attemptId, userId }),
    sendDigits: (attemptId, digits) => sendDigits(ari, attemptId, digits),
    setCallerMuted: (attemptId, isMuted) => setCallerMuted(ari, attemptId, isMuted),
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
      await deliveryQueue.waitForQueuedTasks();
    },
    onEvent(eventListener) {
      listener = eventListener;
    },
  };
}

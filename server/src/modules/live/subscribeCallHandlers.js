import { applyCallEvent } from '../attempts/liveState.js';
import { reconcileAttempts } from '../attempts/recovery.js';
import { revokeCallAccess } from '../conferences/revokeCallAccess.js';
import { disconnectListener } from '../conferences/service.js';
import { applyVoicemailEvent } from '../voicemails/playback.js';

async function handleTelephonyEvent(context, event) {
  switch (event.type) {
    case 'resync':
      return reconcileAttempts(context);
    case 'lineChanged':
      return context.liveEvents.publish({ type: 'line.changed', recipientId: event.userId });
    case 'listenerLeft':
      return disconnectListener(context, event.attemptId, event.userId);
    case 'voicemailReady':
    case 'voicemailUnavailable':
    case 'callerSpoke':
    case 'playbackEnded':
      return applyVoicemailEvent(context, event);
    default:
      return applyCallEvent(context, event);
  }
}

/** Keeps the live calls consistent with the telephony adapter and with changes of access. */
export function subscribeCallHandlers(context) {
  const { adapters, liveEvents, logger } = context;
  const logRevokeError = (error) => logger.error({ error }, 'revoking call access failed');

  adapters.telephony?.onEvent((event) =>
    handleTelephonyEvent(context, event).catch((error) =>
      logger.error({ error, eventType: event.type }, 'applying a call event failed'),
    ),
  );
  liveEvents.on('event', ({ type, userId }) => {
    if (type === 'access.changed') return revokeCallAccess(context, userId).catch(logRevokeError);
  });
  liveEvents.on('resync', () => revokeCallAccess(context).catch(logRevokeError));
}

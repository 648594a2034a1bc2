import { upgradeWebSocket } from '@hono/node-server';
import { z } from '@hono/zod-openapi';
import { ROLES } from '../../constants.js';
import { ApiError, toApiError } from '../../http/errors.js';
import { IdSchema } from '../../http/schemas.js';
import { checkAccess } from '../../middleware/access.js';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
/** A socket is closed with this code plus the HTTP status of the error, for example 4401. */
const CLOSE_CODE_BASE = 4000;

// The token is sent in a message because proxies log URLs.
const MessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), token: z.string().max(200), campaignId: IdSchema }),
  z.object({ type: z.literal('ping') }),
]);

function parseMessage(data) {
  try {
    return MessageSchema.parse(JSON.parse(data));
  } catch {
    throw new ApiError(400, 'bad_request', 'message must be a JSON subscribe or ping message');
  }
}

/** Returns the handler of `GET /live`, which forwards a campaign's events to its members. */
export function createSocketHandler({ database, liveEvents, logger }) {
  const subscribers = new Set();

  function closeWithError(subscriber, error) {
    const { status, code } = toApiError(error, logger);
    subscribers.delete(subscriber);
    subscriber.socket.close(CLOSE_CODE_BASE + status, code);
  }

  /** Sends `subscribed`, after which the client refetches its data. */
  async function authorizeSubscriber(subscriber, { token, campaignId }) {
    subscribers.delete(subscriber);
    const access = await checkAccess(database, {
      token,
      resource: 'campaign',
      resourceId: campaignId,
      roles: ROLES,
    });
    if (subscriber.isClosed) return;
    Object.assign(subscriber, {
      token,
      campaignId,
      userId: access.user.id,
      principalScopeId: access.principalScopeId,
    });
    subscribers.add(subscriber);
    subscriber.socket.send(JSON.stringify({ type: 'subscribed' }));
  }

  function reauthorizeSubscribers(selectedSubscribers) {
    for (const subscriber of selectedSubscribers) {
      authorizeSubscriber(subscriber, subscriber).catch((error) => closeWithError(subscriber, error));
    }
  }

  liveEvents.on('resync', () => reauthorizeSubscribers([...subscribers]));
  liveEvents.on('event', ({ principalIds, ...event }) => {
    if (event.type === 'access.changed') {
      reauthorizeSubscribers([...subscribers].filter(({ userId }) => userId === event.userId));
      return;
    }
    const message = JSON.stringify(event);
    for (const { socket, campaignId, principalScopeId } of subscribers) {
      const isVisible = !principalScopeId || !principalIds || principalIds.includes(principalScopeId);
      if (campaignId === event.campaignId && isVisible) socket.send(message);
    }
  });

  return upgradeWebSocket(() => {
    const subscriber = {};
    let subscribeTimer;
    return {
      onOpen(event, socket) {
        subscriber.socket = socket;
        subscribeTimer = setTimeout(
          () => socket.close(CLOSE_CODE_BASE + 408, 'timeout'),
          SUBSCRIBE_TIMEOUT_MS,
        );
      },
      async onMessage(event, socket) {
        try {
          const message = parseMessage(event.data);
          if (message.type === 'ping') return socket.send(JSON.stringify({ type: 'pong' }));
          await authorizeSubscriber(subscriber, message);
          clearTimeout(subscribeTimer);
        } catch (error) {
          closeWithError(subscriber, error);
        }
      },
      onClose() {
        subscriber.isClosed = true;
        subscribers.delete(subscriber);
        clearTimeout(subscribeTimer);
      },
    };
  });
}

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
  // Each is `{ socket, credentials, access }`. `access` is null while the credentials are being checked.
  const subscribers = new Set();

  function closeWithError(subscriber, error) {
    const { status, code } = toApiError(error, logger);
    subscribers.delete(subscriber);
    subscriber.socket.close(CLOSE_CODE_BASE + status, code);
  }

  /** Sends `subscribed`, after which the client refetches its data. A later call supersedes this one. */
  async function authorizeSubscriber(subscriber, { token, campaignId }) {
    const credentials = { token, campaignId };
    Object.assign(subscriber, { credentials, access: null });
    try {
      const access = await checkAccess(database, {
        token,
        resource: 'campaign',
        resourceId: campaignId,
        roles: ROLES,
      });
      if (subscriber.credentials !== credentials) return;
      subscriber.access = access;
      subscriber.socket.send(JSON.stringify({ type: 'subscribed' }));
    } catch (error) {
      if (subscriber.credentials === credentials) closeWithError(subscriber, error);
    }
  }

  /** Repeats the check for the sockets of `userId`, and for any whose running check may predate the change. */
  function reauthorizeUser(userId) {
    for (const subscriber of subscribers) {
      if (!subscriber.access || subscriber.access.user.id === userId) {
        authorizeSubscriber(subscriber, subscriber.credentials);
      }
    }
  }

  function forwardEvent({ principalIds, ...event }) {
    const message = JSON.stringify(event);
    for (const { socket, access } of subscribers) {
      if (access?.campaign.id !== event.campaignId) continue;
      const { principalScopeId } = access;
      if (!principalScopeId || !principalIds || principalIds.includes(principalScopeId)) socket.send(message);
    }
  }

  liveEvents.on('event', (event) =>
    event.type === 'access.changed' ? reauthorizeUser(event.userId) : forwardEvent(event),
  );
  liveEvents.on('resync', () => {
    for (const subscriber of subscribers) authorizeSubscriber(subscriber, subscriber.credentials);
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
      onMessage(event, socket) {
        try {
          const message = parseMessage(event.data);
          if (message.type === 'ping') return socket.send(JSON.stringify({ type: 'pong' }));
          clearTimeout(subscribeTimer);
          subscribers.add(subscriber);
          authorizeSubscriber(subscriber, message);
        } catch (error) {
          closeWithError(subscriber, error);
        }
      },
      onClose() {
        subscribers.delete(subscriber);
        clearTimeout(subscribeTimer);
      },
    };
  });
}

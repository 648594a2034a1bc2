import { upgradeWebSocket } from '@hono/node-server';
import { z } from '@hono/zod-openapi';
import { ROLES } from '../../constants.js';
import { ApiError, toApiError } from '../../http/errors.js';
import { IdSchema } from '../../http/schemas.js';
import { checkAccess } from '../../middleware/access.js';
import { createNotesForwarder } from '../notes/createNotesForwarder.js';
import { createNotesReceiver } from '../notes/createNotesReceiver.js';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
/** A socket is closed with this code plus the HTTP status of the error, for example 4401. */
const CLOSE_CODE_BASE = 4000;

// The token is sent in a message because proxies log URLs.
const MessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), token: z.string().max(200), campaignId: IdSchema }),
  z.object({ type: z.literal('ping') }),
  z.object({
    type: z.literal('notes'),
    attemptId: IdSchema,
    text: z.string(),
    clientSequence: z.int().min(0),
  }),
]);

function parseMessage(data) {
  try {
    return MessageSchema.parse(JSON.parse(data));
  } catch {
    throw new ApiError(400, 'bad_request', 'message must be a JSON subscribe, ping or notes message');
  }
}

/** Returns the handler of `GET /live`, which forwards a campaign's events to its members. */
export function createSocketHandler(context) {
  const { database, liveEvents, logger } = context;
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

  function sendToUser(userId, event) {
    for (const { socket, access } of subscribers) {
      if (access?.user.id === userId) socket.send(JSON.stringify(event));
    }
  }

  function listRecipients({ campaignId, principalIds }) {
    return [...subscribers].filter(({ access }) => {
      if (access?.campaign.id !== campaignId) return false;
      return !access.principalScopeId || !principalIds || principalIds.includes(access.principalScopeId);
    });
  }

  function forwardEvent({ principalIds, recipientId, ...event }) {
    if (recipientId) return sendToUser(recipientId, event);
    const message = JSON.stringify(event);
    for (const { socket } of listRecipients({ ...event, principalIds })) socket.send(message);
  }

  const forwardNotes = createNotesForwarder(context, listRecipients);

  liveEvents.on('event', (event) => {
    if (event.type === 'access.changed') reauthorizeUser(event.userId);
    else if (event.type === 'notes.changed') forwardNotes(event);
    else forwardEvent(event);
  });
  liveEvents.on('resync', () => {
    for (const subscriber of subscribers) authorizeSubscriber(subscriber, subscriber.credentials);
  });

  return upgradeWebSocket(() => {
    const subscriber = {};
    let subscribeTimer;
    let receiveNotes;
    return {
      onOpen(event, socket) {
        subscriber.socket = socket;
        receiveNotes = createNotesReceiver(context, (reply) => socket.send(JSON.stringify(reply)));
        subscribeTimer = setTimeout(
          () => socket.close(CLOSE_CODE_BASE + 408, 'timeout'),
          SUBSCRIBE_TIMEOUT_MS,
        );
      },
      onMessage(event, socket) {
        try {
          const message = parseMessage(event.data);
          if (message.type === 'ping') return socket.send(JSON.stringify({ type: 'pong' }));
          if (message.type === 'notes') return receiveNotes(message, subscriber.credentials?.token ?? '');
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

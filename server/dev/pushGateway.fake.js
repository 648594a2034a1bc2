import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { Hono } from 'hono';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PLATFORM_NAMES = { 1: 'ios', 2: 'android' };
const MASK = '*'.repeat(10);

/**
 * Starts a server that answers `POST /api/push` like gorush with `core.sync: true`.
 * `pushes` holds the accepted notifications as they were posted, newest first.
 * `setTokenError(token, error)` makes every push to `token` fail with that APNs reason or FCM message.
 */
export async function startFakePushGateway() {
  const pushes = [];
  const errorsByToken = new Map();

  /** Returns the failure logs of `notification`. */
  function deliverNotification(notification) {
    const { notif_id: id, tokens, message, topic } = notification;
    const platform = PLATFORM_NAMES[notification.platform];
    return tokens.flatMap((token) => {
      const error = platform === 'ios' && !topic ? 'MissingTopic' : errorsByToken.get(token);
      if (!error) {
        pushes.unshift({ ...notification, tokens: [token] });
        return [];
      }
      const maskedToken = MASK + token.slice(MASK.length, -MASK.length) + MASK;
      return [{ notif_id: id, type: 'failed-push', platform, token: maskedToken, message, error }];
    });
  }

  const app = new Hono().post('/api/push', async ({ req, json }) => {
    const { notifications = [] } = await req.json();
    if (notifications.length === 0) return json({ code: 400, message: 'Notifications field is empty.' }, 400);
    const enabledNotifications = notifications.filter(({ platform }) => platform in PLATFORM_NAMES);
    return json({
      success: 'ok',
      counts: enabledNotifications.flatMap(({ tokens }) => tokens).length,
      logs: enabledNotifications.flatMap(deliverNotification),
    });
  });
  const server = serve({ fetch: app.fetch, hostname: LOOPBACK_ADDRESS, port: 0 });
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`,
    pushes,
    setTokenError: (token, error) => errorsByToken.set(token, error),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { startWorker } from './jobs/worker.js';
import { tasks } from './modules/tasks.js';

const MAX_SOCKET_MESSAGE_BYTE_COUNT = 64 * 1024;
const SERVICE_RESTART_CLOSE_CODE = 1012;
const KEEP_ALIVE_DELAY_MS = 60_000;
/** Below the 10 seconds after which a container runtime sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 5000;

/** Waits for open requests, but at most `timeoutMs`: a stalled or reused connection never becomes idle. */
async function closeServer(server, timeoutMs) {
  const timer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(timer);
}

/** Serves the result of `createApp` and, unless `isWorkerEnabled` is false, runs jobs. Returns `{ port, stop }`. */
export async function startServer(
  { app, context },
  { isWorkerEnabled = true, shutdownTimeoutMs = SHUTDOWN_TIMEOUT_MS } = {},
) {
  const { adapters, config, liveEvents } = context;
  await liveEvents.start();
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_SOCKET_MESSAGE_BYTE_COUNT,
    closeTimeout: shutdownTimeoutMs,
  });
  const server = serve({
    fetch: app.fetch,
    hostname: config.host,
    port: config.port,
    // Without TCP keep-alive, the socket of a phone that lost its network would stay subscribed.
    serverOptions: { keepAlive: true, keepAliveInitialDelay: KEEP_ALIVE_DELAY_MS },
    websocket: { server: socketServer },
  });
  await once(server, 'listening');
  await adapters.telephony?.start();
  const worker = isWorkerEnabled ? await startWorker(context, tasks) : null;

  async function stop() {
    for (const socket of socketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
    await Promise.all([closeServer(server, shutdownTimeoutMs), worker?.stop()]);
    await adapters.telephony?.stop();
    await liveEvents.stop();
  }

  return { port: server.address().port, stop };
}

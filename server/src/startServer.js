import { once } from 'node:events';
import { serve } from '@hono/node-server';
import { WebSocketServer } from 'ws';
import { startWorker } from './jobs/worker.js';
import { tasks } from './modules/tasks.js';

const MAX_SOCKET_MESSAGE_BYTE_COUNT = 64 * 1024;
const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Serves the result of `createApp` and, unless `isWorkerEnabled` is false, runs jobs. Returns `{ port, stop }`. */
export async function startServer({ app, context }, { isWorkerEnabled = true } = {}) {
  const { adapters, config, liveEvents } = context;
  await liveEvents.start();
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_SOCKET_MESSAGE_BYTE_COUNT });
  const server = serve({
    fetch: app.fetch,
    hostname: config.host,
    port: config.port,
    websocket: { server: socketServer },
  });
  await once(server, 'listening');
  await adapters.telephony?.start();
  const worker = isWorkerEnabled ? await startWorker(context, tasks) : null;

  async function stop() {
    for (const socket of socketServer.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
    await Promise.all([new Promise((resolve) => server.close(resolve)), worker?.stop()]);
    await adapters.telephony?.stop();
    await liveEvents.stop();
  }

  return { port: server.address().port, stop };
}

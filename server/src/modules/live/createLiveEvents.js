import { EventEmitter } from 'node:events';
import pg from 'pg';
import { queryRows } from '../../db/database.js';

const CHANNEL_NAME = 'live_events';
const RECONNECT_DELAY_MS = 1000;

/**
 * Distributes events to every server process through LISTEN/NOTIFY.
 * Emits `event` for each one, and `resync` after a reconnect, when events may have been missed.
 */
export function createLiveEvents({ database, logger }) {
  const emitter = new EventEmitter();
  const listenerPromises = new Set();
  let pendingPayloads = [];
  let flushPromise = null;
  let listenerClient = null;
  let reconnectTimer = null;

  // NOTIFY holds a cluster-wide lock during commit, so events are sent in batches after their transactions.
  async function flushPayloads() {
    while (pendingPayloads.length > 0) {
      const payloads = pendingPayloads;
      pendingPayloads = [];
      await queryRows(database, 'select pg_notify($1, payload) from unnest($2::text[]) payload', [
        CHANNEL_NAME,
        payloads,
      ]).catch((error) => logger.warn({ error }, 'publishing live events failed'));
    }
    flushPromise = null;
  }

  function scheduleReconnect(client) {
    if (listenerClient !== client) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      connectListener().then(
        () => emitter.emit('resync'),
        (error) => logger.warn({ error }, 'live event listener could not reconnect'),
      );
    }, RECONNECT_DELAY_MS);
  }

  async function connectListener() {
    // The connection only receives, so without TCP keep-alive its loss would go unnoticed.
    const client = new pg.Client({ ...database.$client.options, keepAlive: true });
    listenerClient = client;
    client.on('notification', ({ payload }) => emitter.emit('event', JSON.parse(payload)));
    client.on('error', (error) => logger.warn({ error }, 'live event listener failed'));
    client.on('end', () => scheduleReconnect(client));
    await client.connect();
    await client.query(`listen ${CHANNEL_NAME}`);
  }

  return {
    start: connectListener,

    /** `listener` may return a promise, which must not reject. `stop` waits for it. */
    on(eventName, listener) {
      emitter.on(eventName, (event) => {
        const promise = listener(event);
        if (!promise) return;
        listenerPromises.add(promise);
        promise.finally(() => listenerPromises.delete(promise));
      });
    },

    /** Call after the transaction that made the change has committed. */
    publish(event) {
      pendingPayloads.push(JSON.stringify(event));
      flushPromise ??= flushPayloads();
    },

    async stop() {
      const client = listenerClient;
      listenerClient = null;
      clearTimeout(reconnectTimer);
      await client?.end();
      await Promise.all(listenerPromises);
      await flushPromise;
    },
  };
}

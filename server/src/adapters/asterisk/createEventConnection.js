import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

const LOCK_NAME = 'asterisk_event_connection';
const RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 2000;
/** After this long without a heartbeat, a peer counts as dead: Asterisk here, this process in PostgreSQL. */
const HEARTBEAT_TIMEOUT_MS = 20_000;

/** Resolves to true after `delayMs`, or to false once `signal` aborts. */
const waitUnlessAborted = (delayMs, signal) => setTimeout(delayMs, true, { signal }).catch(() => false);

async function tryLock(client) {
  const { rows } = await client.query('select pg_try_advisory_lock(hashtext($1)) as "isLocked"', [LOCK_NAME]);
  return rows[0].isLocked;
}

/**
 * Keeps the ARI event connection in the one process that holds a PostgreSQL advisory lock; the others wait
 * for it. Calls `onOpen()` after each connect, `onEvent(event)` for each event, `onHeartbeat()` periodically,
 * and `onClose()` after each disconnect.
 */
export function createEventConnection({ ari, database, logger, onOpen, onEvent, onHeartbeat, onClose }) {
  const stopController = new AbortController();
  let loopPromise;
  let markStarted;
  const startPromise = new Promise((resolve) => (markStarted = resolve));
  let isFailureLogged = false;

  /** Returns when the socket has closed or `controller` has aborted. */
  async function receiveEvents(lockClient, controller) {
    const socket = ari.openEventSocket();
    let lastPongTime = performance.now();
    socket.on('pong', () => (lastPongTime = performance.now()));
    socket.on('message', (data) => {
      const event = JSON.parse(data);
      // Asterisk leaves the socket open when it gives the application's events to another connection.
      if (event.type === 'ApplicationReplaced') controller.abort();
      else onEvent(event);
    });
    socket.on('error', () => controller.abort());
    socket.on('close', () => controller.abort());
    try {
      await once(socket, 'open');
      await onOpen();
      logger.info('ARI event connection is open');
      isFailureLogged = false;
      markStarted();
      while (await waitUnlessAborted(HEARTBEAT_INTERVAL_MS, controller.signal)) {
        if (performance.now() - lastPongTime > HEARTBEAT_TIMEOUT_MS) return;
        socket.ping();
        await lockClient.query('select 1');
        await onHeartbeat();
      }
    } finally {
      socket.terminate();
      onClose();
    }
  }

  async function lockAndReceiveEvents() {
    const controller = new AbortController();
    const abortAttempt = () => controller.abort();
    stopController.signal.addEventListener('abort', abortAttempt);
    const lockClient = new pg.Client({ ...database.$client.options, query_timeout: HEARTBEAT_TIMEOUT_MS });
    lockClient.on('error', abortAttempt);
    try {
      await lockClient.connect();
      await lockClient.query(`set idle_session_timeout = ${HEARTBEAT_TIMEOUT_MS}`);
      while (!(await tryLock(lockClient))) {
        markStarted();
        if (!(await waitUnlessAborted(RETRY_DELAY_MS, controller.signal))) return;
      }
      await receiveEvents(lockClient, controller);
      if (!stopController.signal.aborted) logger.warn('ARI event connection was lost');
    } finally {
      stopController.signal.removeEventListener('abort', abortAttempt);
      await lockClient.end();
    }
  }

  async function runLoop() {
    do {
      await lockAndReceiveEvents().catch((error) => {
        if (!isFailureLogged) logger.error({ error }, 'ARI event connection failed; retrying');
        isFailureLogged = true;
      });
      markStarted();
    } while (await waitUnlessAborted(RETRY_DELAY_MS, stopController.signal));
  }

  return {
    /** Resolves once the first attempt has connected, has failed, or has found the lock held. */
    start() {
      loopPromise ??= runLoop();
      return startPromise;
    },

    async stop() {
      stopController.abort();
      await loopPromise;
    },
  };
}

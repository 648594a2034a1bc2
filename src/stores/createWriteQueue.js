import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { refreshSummaries } from '../api/queryCache';
import { getBackoffDelayMs } from '../utils/backoff';
import { subscribeToReconnect } from './connectionStore';
import { clearPersistedQueries } from './queryPersistence';
import { WRITE_TYPES } from './writeTypes';

const QUEUE_VERSION = 1;
const RETRYABLE_STATUSES = [401, 408, 429];

const getRecordKey = (write) => WRITE_TYPES[write.type].getRecordKey(write.payload);

function isRefusal({ status }) {
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}

/** Returns true if `newWrite` is the user's correction of `write`, which the server refused. */
function isCorrectionOf(newWrite, write) {
  if (!write.refusal || write.type !== newWrite.type || getRecordKey(write) !== getRecordKey(newWrite))
    return false;
  return Object.keys(write.payload.patch ?? {}).every((fieldName) => fieldName in newWrite.payload.patch);
}

/** Returns the set of `writes` that wait for an earlier one that matches `hasFailed`. */
export function findBlockedWrites(writes, hasFailed) {
  const blockedKeys = new Set();
  const blockedWrites = new Set();
  for (const write of writes) {
    const recordKey = getRecordKey(write);
    const dependencyKey = WRITE_TYPES[write.type].getDependencyKey?.(write.payload);
    const isBlocked = blockedKeys.has(recordKey) || blockedKeys.has(dependencyKey);
    if (isBlocked) blockedWrites.add(write);
    if (isBlocked || hasFailed(write)) blockedKeys.add(recordKey);
  }
  return blockedWrites;
}

/** Returns the first write that is not refused or postponed, and waits for no write that is. */
function findSendableWrite(writes, postponedIds) {
  const hasFailed = (write) => write.refusal || postponedIds.has(write.id);
  const blockedWrites = findBlockedWrites(writes, hasFailed);
  return writes.find((write) => !hasFailed(write) && !blockedWrites.has(write));
}

/**
 * The persisted, ordered queue of one user's writes. A write is
 * `{ id, type, campaignId, subject, payload, createdAt, refusal, isPostponed? }`; see `WRITE_TYPES` for the payloads.
 * It leaves the queue only when the server accepts it or the user discards it.
 */
export function createWriteQueue({ userId, queryClient, queryPersistence, isSignedIn }) {
  const storageKey = `queue:${userId}`;
  const store = createStore(() => ({ writes: [], acceptedCount: 0, lastAccepted: null }));
  let lastChange = Promise.resolve();
  let isStarted = false;
  let isUploading = false;
  let failureCount = 0;
  let retryTimer;

  /** Stores `update(writes)` and only then shows it. Rejects, with the queue unchanged, if storage fails. */
  function changeWrites(update) {
    const change = lastChange.then(async () => {
      const writes = update(store.getState().writes);
      const text = JSON.stringify({ version: QUEUE_VERSION, writes });
      await AsyncStorage.setItem(storageKey, text).catch(async () => {
        await clearPersistedQueries();
        await AsyncStorage.setItem(storageKey, text);
      });
      store.setState({ writes });
    });
    lastChange = change.catch(() => {});
    return change;
  }

  const removeWrites = (ids) => changeWrites((writes) => writes.filter(({ id }) => !ids.includes(id)));
  const updateWrite = (id, changes) =>
    changeWrites((writes) => writes.map((write) => (write.id === id ? { ...write, ...changes } : write)));

  function markPostponed(id) {
    store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === id ? { ...write, isPostponed: true } : write)),
    }));
  }

  async function uploadWrite(write) {
    const { send, storeResponse } = WRITE_TYPES[write.type];
    let response;
    try {
      response = await send(write.payload, write.campaignId);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, fields, details } = error;
      return updateWrite(write.id, { refusal: { code, fields, details } });
    }
    store.setState(({ acceptedCount }) => ({
      acceptedCount: acceptedCount + 1,
      lastAccepted: { write, response },
    }));
    await storeResponse?.(queryClient, response, write);
    // If the app were killed between these two steps in the other order, an offline start would show old data.
    await queryPersistence.flush();
    await removeWrites([write.id]);
    refreshSummaries(queryClient, write.campaignId);
  }

  async function uploadWrites() {
    if (isUploading) return;
    isUploading = true;
    clearTimeout(retryTimer);
    const postponedIds = new Set();
    while (isStarted && isSignedIn()) {
      const write = findSendableWrite(store.getState().writes, postponedIds);
      if (!write) break;
      try {
        await uploadWrite(write);
      } catch (error) {
        postponedIds.add(write.id);
        markPostponed(write.id);
        // A server error can be specific to one write. Any other failure would repeat for the next one.
        if (!(error.status >= 500)) break;
      }
    }
    isUploading = false;
    failureCount = postponedIds.size > 0 ? failureCount + 1 : 0;
    if (failureCount > 0 && isStarted) retryTimer = setTimeout(uploadWrites, getBackoffDelayMs(failureCount));
  }

  return {
    store,
    uploadWrites,

    /** Rejects if the stored queue cannot be read, so that it is never overwritten. */
    async restore() {
      const storedText = await AsyncStorage.getItem(storageKey);
      if (storedText === null) return;
      const { version, writes } = JSON.parse(storedText);
      if (version !== QUEUE_VERSION) throw new RangeError(`queue version ${version} is not ${QUEUE_VERSION}`);
      store.setState({ writes });
    },

    /** Returns a function that stops uploading. */
    start() {
      isStarted = true;
      uploadWrites();
      const unsubscribe = subscribeToReconnect(uploadWrites);
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },

    /** Resolves once all of `descriptions` (`{ type, campaignId, subject, payload }`) are stored on the device. */
    async enqueue(descriptions) {
      const createdAt = new Date().toISOString();
      const newWrites = descriptions.map((write) => ({
        ...write,
        id: randomUUID(),
        createdAt,
        refusal: null,
      }));
      await changeWrites((writes) => [
        ...writes.filter((write) => !newWrites.some((newWrite) => isCorrectionOf(newWrite, write))),
        ...newWrites,
      ]);
      uploadWrites();
    },

    /** Sends a refused write again, optionally with a changed `payload`. */
    async retry(id, payload) {
      await updateWrite(id, { refusal: null, ...(payload && { payload }) });
      uploadWrites();
    },

    /** Deletes every write, and the queue's storage key. */
    async erase() {
      await changeWrites(() => []);
      await AsyncStorage.removeItem(storageKey);
    },

    async discard(id) {
      await removeWrites([id]);
      uploadWrites();
    },
  };
}

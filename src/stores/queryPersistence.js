import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { applyListPatch, createListPatch, indexListItems } from './listPatch';

const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache:';
const PATCH_KEY_SUFFIX = 'patch';
const FLUSH_DELAY_MS = 500;
/** Android's AsyncStorage cannot read a value above 2 MB, which is 3 bytes for each of these characters. */
const CHUNK_LENGTH = 500_000;
/** In characters. Leaves most of the storage (see app.config.js) free for the write queue. */
const MAX_CACHE_LENGTH = 20_000_000;

// Storage operations run one at a time, so that a flush cannot write donor data after a sign-out cleared it.
let lastOperation = Promise.resolve();

function runExclusively(operation) {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function removeKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Deletes the cached server data of every user. */
export function clearPersistedQueries() {
  return runExclusively(async () => removeKeys(await listKeys(KEY_PREFIX)));
}

/** Splits `text` between code points: storage encodes each chunk as UTF-8 by itself. */
function splitIntoChunks(text) {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const isSurrogatePairAtEnd = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
    const end = start + CHUNK_LENGTH + (isSurrogatePairAtEnd ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Persists each query that has `meta.isPersisted` under its own keys, `cache:<user>:<query hash>:<chunk index>`.
 * A small change to a long list is stored as a patch to that snapshot, so saving a result does not rewrite the list.
 * The cache is disposable: an entry that cannot be written or read is fetched again.
 */
export function createQueryPersistence({ queryClient, userId, isSignedIn }) {
  const userPrefix = `${KEY_PREFIX}${userId}:`;
  const snapshots = new Map();
  const changedQueries = new Map();
  let flushTimer = null;

  async function restoreQuery(queryHash, keys) {
    const prefix = `${userPrefix}${queryHash}:`;
    const chunkKeys = keys.filter((key) => !key.endsWith(PATCH_KEY_SUFFIX));
    const chunks = await Promise.all(
      chunkKeys.map((key, index) => AsyncStorage.getItem(`${prefix}${index}`)),
    );
    const text = chunks.join('');
    const { version, id, queryKey, data, updatedAt } = JSON.parse(text);
    if (version !== CACHE_VERSION) throw new RangeError(`cache version ${version} is not ${CACHE_VERSION}`);
    const change = JSON.parse(await AsyncStorage.getItem(`${prefix}${PATCH_KEY_SUFFIX}`));
    queryClient.setQueryData(
      queryKey,
      change?.snapshotId === id ? applyListPatch(data, change.patch) : data,
      { updatedAt },
    );
    snapshots.set(queryHash, { id, length: text.length, indexByItem: indexListItems(data) });
  }

  async function restoreQueries() {
    const keysByHash = new Map();
    for (const key of await listKeys(userPrefix)) {
      const queryHash = key.slice(userPrefix.length, key.lastIndexOf(':'));
      keysByHash.set(queryHash, [...(keysByHash.get(queryHash) ?? []), key]);
    }
    await Promise.all(
      [...keysByHash].map(([hash, keys]) => restoreQuery(hash, keys).catch(() => removeKeys(keys))),
    );
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  /** Writes `query` whole, or deletes its entry if it is null or does not fit. */
  async function writeSnapshot(queryHash, query) {
    const id = randomUUID();
    const { data, dataUpdatedAt: updatedAt } = query?.state ?? {};
    const text = query
      ? JSON.stringify({ version: CACHE_VERSION, id, queryKey: query.queryKey, data, updatedAt })
      : '';
    snapshots.delete(queryHash);
    const cacheLength = [...snapshots.values()].reduce((sum, { length }) => sum + length, text.length);
    const chunks = cacheLength > MAX_CACHE_LENGTH ? [] : splitIntoChunks(text);

    const prefix = `${userPrefix}${queryHash}:`;
    const chunkKeys = chunks.map((chunk, index) => `${prefix}${index}`);
    if (chunks.length > 0) {
      await AsyncStorage.multiSet(chunks.map((chunk, index) => [chunkKeys[index], chunk]));
      snapshots.set(queryHash, { id, length: text.length, indexByItem: indexListItems(data) });
    }
    await removeKeys((await listKeys(prefix)).filter((key) => !chunkKeys.includes(key)));
  }

  async function writeQuery(queryHash, query) {
    const { id: snapshotId, indexByItem } = snapshots.get(queryHash) ?? {};
    const patch = query && indexByItem && createListPatch(query.state.data, indexByItem);
    const prefix = `${userPrefix}${queryHash}:`;
    // The write queue deletes the cache when storage is full, which leaves no snapshot to patch.
    if (!patch || (await listKeys(prefix)).length === 0) return writeSnapshot(queryHash, query);
    return AsyncStorage.setItem(`${prefix}${PATCH_KEY_SUFFIX}`, JSON.stringify({ snapshotId, patch }));
  }

  function flush() {
    clearTimeout(flushTimer);
    flushTimer = null;
    return runExclusively(async () => {
      for (const [queryHash, query] of changedQueries) {
        changedQueries.delete(queryHash);
        if (!isSignedIn()) continue;
        await writeQuery(queryHash, query).catch(() => writeSnapshot(queryHash, null));
      }
    }).catch(() => {});
  }

  function handleCacheEvent({ type, action, query }) {
    const isUpdated = type === 'updated' && action.type === 'success' && query.meta?.isPersisted;
    const isRemoved = type === 'removed' && snapshots.has(query.queryHash);
    if (!isUpdated && !isRemoved) return;
    changedQueries.set(query.queryHash, isRemoved ? null : query);
    flushTimer ??= setTimeout(flush, FLUSH_DELAY_MS);
  }

  return {
    restore: () => runExclusively(restoreQueries).catch(() => {}),
    flush,

    /** Returns a function that stops persisting. */
    start() {
      const unsubscribe = queryClient.getQueryCache().subscribe(handleCacheEvent);
      return () => {
        unsubscribe();
        clearTimeout(flushTimer);
      };
    },
  };
}

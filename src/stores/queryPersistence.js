import AsyncStorage from '@react-native-async-storage/async-storage';

const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache:';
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
 * The cache is disposable: an entry that cannot be written or read is fetched again.
 */
export function createQueryPersistence({ queryClient, userId, isSignedIn }) {
  const userPrefix = `${KEY_PREFIX}${userId}:`;
  const storedLengths = new Map();
  const changedQueries = new Map();
  let flushTimer = null;

  async function restoreQuery(queryHash, keys) {
    const chunks = await Promise.all(
      keys.map((key, index) => AsyncStorage.getItem(`${userPrefix}${queryHash}:${index}`)),
    );
    const text = chunks.join('');
    const { version, queryKey, data, updatedAt } = JSON.parse(text);
    if (version !== CACHE_VERSION) throw new RangeError(`cache version ${version} is not ${CACHE_VERSION}`);
    queryClient.setQueryData(queryKey, data, { updatedAt });
    storedLengths.set(queryHash, text.length);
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

  /** Writes `query`, or deletes its entry if it is null or does not fit. */
  async function writeQuery(queryHash, query) {
    const { data, dataUpdatedAt: updatedAt } = query?.state ?? {};
    const text = query
      ? JSON.stringify({ version: CACHE_VERSION, queryKey: query.queryKey, data, updatedAt })
      : '';
    storedLengths.delete(queryHash);
    const cacheLength = [...storedLengths.values()].reduce((sum, length) => sum + length, text.length);
    const chunks = cacheLength > MAX_CACHE_LENGTH ? [] : splitIntoChunks(text);

    const prefix = `${userPrefix}${queryHash}:`;
    if (chunks.length > 0) {
      await AsyncStorage.multiSet(chunks.map((chunk, index) => [`${prefix}${index}`, chunk]));
      storedLengths.set(queryHash, text.length);
    }
    await removeKeys(
      (await listKeys(prefix)).filter((key) => Number(key.slice(prefix.length)) >= chunks.length),
    );
  }

  function flush() {
    clearTimeout(flushTimer);
    flushTimer = null;
    return runExclusively(async () => {
      for (const [queryHash, query] of changedQueries) {
        changedQueries.delete(queryHash);
        if (!isSignedIn()) continue;
        await writeQuery(queryHash, query).catch(() => writeQuery(queryHash, null));
      }
    }).catch(() => {});
  }

  function handleCacheEvent({ type, action, query }) {
    const isUpdated = type === 'updated' && action.type === 'success' && query.meta?.isPersisted;
    const isRemoved = type === 'removed' && storedLengths.has(query.queryHash);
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

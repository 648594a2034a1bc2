import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { PERSISTED_QUERY_OPTIONS } from '../../src/hooks/persistedQueryOptions';
import { createApi } from '../support/renderApp';
import { startWorkspace } from '../support/workspace';

const QUERY_KEY = ['example'];
const ANDROID_MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

async function cacheQuery(data, options = PERSISTED_QUERY_OPTIONS) {
  const workspace = await startWorkspace(createApi());
  await workspace.queryClient.fetchQuery({ ...options, queryKey: QUERY_KEY, queryFn: () => data });
  await workspace.queryPersistence.flush();
  return workspace;
}

async function readAfterRestart(workspaceOptions) {
  const { queryClient } = await startWorkspace(createApi(), workspaceOptions);
  return queryClient.getQueryData(QUERY_KEY);
}

const readStoredValues = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);

it('restores a persisted query after a restart', async () => {
  await cacheQuery(['Miriam']);

  expect(await readAfterRestart()).toEqual(['Miriam']);
});

it('does not persist a query without isPersisted', async () => {
  await cacheQuery(['Miriam'], {});

  expect(await readAfterRestart()).toBeUndefined();
});

it("does not restore another user's query", async () => {
  await cacheQuery(['Miriam']);

  expect(await readAfterRestart({ userId: randomUUID() })).toBeUndefined();
});

it("splits a large query into well-formed values below Android's limit", async () => {
  await cacheQuery(`x${'😀語'.repeat(700_000)}`);

  const values = await readStoredValues();
  expect(Math.max(...values.map((value) => new Blob([value]).size))).toBeLessThan(
    ANDROID_MAX_VALUE_BYTE_COUNT,
  );
  expect(values.every((value) => value.isWellFormed())).toBe(true);
});

it('restores a query that has shrunk from several values to one', async () => {
  const { queryClient, queryPersistence } = await cacheQuery('x'.repeat(1_200_000));

  queryClient.setQueryData(QUERY_KEY, 'short');
  await queryPersistence.flush();

  expect(await readAfterRestart()).toBe('short');
});

it('deletes an entry that cannot be parsed', async () => {
  await cacheQuery(['Miriam']);
  const cacheKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('cache:'));
  await AsyncStorage.setItem(cacheKey, '{"version":1,');

  expect(await readAfterRestart()).toBeUndefined();
  expect(await AsyncStorage.getItem(cacheKey)).toBeNull();
});

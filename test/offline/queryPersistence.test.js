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

describe('a long list', () => {
  const ITEMS = Array.from({ length: 500 }, (unused, id) => ({ id, name: 'Miriam Okafor' }));
  const LIST_OPTIONS = { ...PERSISTED_QUERY_OPTIONS, structuralSharing: false };
  const CHANGED_ITEMS = [...ITEMS.slice(2), { id: 0, name: 'Mimi Okafor' }];

  async function updateList({ queryClient, queryPersistence }, items) {
    queryClient.setQueryData(QUERY_KEY, items);
    await queryPersistence.flush();
  }

  it('is not rewritten for a small change', async () => {
    const workspace = await cacheQuery(ITEMS, LIST_OPTIONS);
    AsyncStorage.multiSet.mockClear();

    await updateList(workspace, CHANGED_ITEMS);

    expect(JSON.stringify(AsyncStorage.multiSet.mock.calls)).not.toContain('Miriam');
  });

  it('is restored with its edited, moved and removed items', async () => {
    await updateList(await cacheQuery(ITEMS, LIST_OPTIONS), CHANGED_ITEMS);

    expect(await readAfterRestart()).toEqual(CHANGED_ITEMS);
  });

  it('is restored after a small change and then a full replacement', async () => {
    const workspace = await cacheQuery(ITEMS, LIST_OPTIONS);
    const replacedItems = ITEMS.map(({ id }) => ({ id, name: 'Daniel Brandt' }));

    await updateList(workspace, CHANGED_ITEMS);
    await updateList(workspace, replacedItems);

    expect(await readAfterRestart()).toEqual(replacedItems);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { buildCall, USER } from '../../dev/records.fake';
import { setDeviceConnected } from '../../src/stores/connectionStore';
import { advanceTime, createApi } from '../support/renderApp';
import { buildResultWrite, buildWrite, startWorkspace } from '../support/workspace';

const MAX_BACKOFF_MS = 30_000;

async function setUpQueue() {
  const calls = [buildCall(), buildCall()];
  const api = createApi({ calls });
  const workspace = await startWorkspace(api);
  async function enqueue(...writes) {
    await workspace.writeQueue.enqueue(writes);
    await advanceTime(0);
  }
  return { api, calls, enqueue, ...workspace };
}

it('removes a write that the server accepts', async () => {
  const { api, calls, enqueue, getWrites } = await setUpQueue();

  await enqueue(buildResultWrite(calls[0]));

  expect(api.records.attempts).toMatchObject([{ outcome: 'pledged', pledgeCents: 250_000 }]);
  expect(getWrites()).toEqual([]);
});

it('uploads a write after a restart', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  api.setOffline(true);
  await enqueue(buildResultWrite(calls[0]));

  api.setOffline(false);
  await startWorkspace(api);
  await advanceTime(0);

  expect(api.records.attempts).toHaveLength(1);
});

it('uploads as soon as the connection returns', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  api.setOffline(true);
  await enqueue(buildResultWrite(calls[0]));

  api.setOffline(false);
  setDeviceConnected(true);
  await advanceTime(0);

  expect(api.records.attempts).toHaveLength(1);
});

it("does not load another user's writes", async () => {
  const { api, calls, enqueue } = await setUpQueue();
  api.setOffline(true);
  await enqueue(buildResultWrite(calls[0]));

  const { getWrites } = await startWorkspace(api, { userId: randomUUID() });

  expect(getWrites()).toEqual([]);
});

it.each([
  [401, 'unauthenticated'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('retries a write after status %d', async (status, code) => {
  const { api, calls, enqueue } = await setUpQueue();
  api.fail('saveResult', status, code);
  await enqueue(buildResultWrite(calls[0]));

  api.recover('saveResult');
  await advanceTime(MAX_BACKOFF_MS);

  expect(api.records.attempts).toHaveLength(1);
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [403, '<html>Sign in to Wi-Fi</html>'],
  [200, ''],
])('keeps a write when a Wi-Fi login page answers with status %d and body "%s"', async (status, data) => {
  const { calls } = await setUpQueue();
  const httpAdapter = async (config) => ({ status, data, headers: {}, config });
  const { writeQueue, getWrites } = await startWorkspace({
    transport: { apiUrl: 'http://api.invalid', httpAdapter },
  });

  await writeQueue.enqueue([buildWrite('markDoNotCall', calls[0])]);
  await advanceTime(0);

  expect(getWrites()).toMatchObject([{ refusal: null }]);
});

it('keeps a refused write with its reason', async () => {
  const { api, calls, enqueue, getWrites } = await setUpQueue();
  api.fail('saveResult', 422, 'validation_failed', { fields: { pledgeCents: 'too_large' } });

  await enqueue(buildResultWrite(calls[0]));
  await advanceTime(MAX_BACKOFF_MS);

  expect(api.getRequests('saveResult')).toHaveLength(1);
  expect(getWrites()).toMatchObject([{ refusal: { fields: { pledgeCents: 'too_large' } } }]);
});

it.each([
  [422, 'validation_failed'],
  [500, 'internal_error'],
])('uploads a result after an edit of its call failed with status %d', async (status, code) => {
  const { api, calls, enqueue } = await setUpQueue();
  api.fail('updateCall', status, code);

  await enqueue(buildWrite('updateCall', calls[0], { patch: { askCents: 100 } }), buildResultWrite(calls[0]));

  expect(api.records.attempts).toHaveLength(1);
});

it('holds a write until the earlier write of its record is accepted', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  api.fail('deleteCall', 500, 'internal_error');

  await enqueue(buildWrite('deleteCall', calls[0]), buildWrite('restoreCall', calls[0], { call: calls[0] }));

  expect(api.getRequests('restoreCall')).toEqual([]);
});

it('holds a result until its new call is created', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  api.fail('createCall', 500, 'internal_error');
  const newCall = { ...calls[0], id: randomUUID() };

  await enqueue(buildWrite('createCall', newCall), buildResultWrite(newCall));

  expect(api.getRequests('saveResult')).toEqual([]);
});

it('replaces a refused edit with a new edit of the same field', async () => {
  const { api, calls, enqueue, getWrites } = await setUpQueue();
  api.fail('updateCall', 422, 'validation_failed');
  await enqueue(buildWrite('updateCall', calls[0], { patch: { askCents: 100 } }));

  api.recover('updateCall');
  await enqueue(buildWrite('updateCall', calls[0], { patch: { askCents: 200 } }));

  expect(calls[0].askCents).toBe(200);
  expect(getWrites()).toEqual([]);
});

it('rejects a write that cannot be stored, and does not send it', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  const storageError = new Error('disk full');
  AsyncStorage.setItem.mockRejectedValueOnce(storageError).mockRejectedValueOnce(storageError);

  await expect(enqueue(buildResultWrite(calls[0]))).rejects.toBe(storageError);
  expect(api.getRequests('saveResult')).toEqual([]);
});

it('deletes the cache to make room for a write', async () => {
  const { api, calls, enqueue } = await setUpQueue();
  await AsyncStorage.setItem(`cache:${USER.id}:list:0`, 'cached');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await enqueue(buildResultWrite(calls[0]));

  expect(api.records.attempts).toHaveLength(1);
  expect(await AsyncStorage.getItem(`cache:${USER.id}:list:0`)).toBeNull();
});

it('leaves a queue of a newer version unchanged', async () => {
  const storedText = JSON.stringify({ version: 99, writes: [{}] });
  await AsyncStorage.setItem(`queue:${USER.id}`, storedText);

  await expect(startWorkspace(createApi())).rejects.toThrow('queue version 99');
  expect(await AsyncStorage.getItem(`queue:${USER.id}`)).toBe(storedText);
});

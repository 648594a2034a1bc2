import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { buildAttempt, buildCall, USER } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';
import { buildResultWrite, buildWrite } from '../support/workspace';

const getButton = (name) => screen.getByRole('button', { name });
const listCacheKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache:'));
const readQueue = async () => JSON.parse(await AsyncStorage.getItem(`queue:${USER.id}`)).writes;

/** Launches the app with `buildWrites(call)` in the device's queue. `configureApi` runs before the launch. */
async function launchWithQueue(buildWrites, configureApi) {
  const call = buildCall();
  const api = createApi({ calls: [call] });
  const createdAt = new Date().toISOString();
  const writes = buildWrites(call).map((write, index) => ({
    ...write,
    id: `write-${index}`,
    createdAt,
    refusal: null,
  }));
  await AsyncStorage.setItem(`queue:${USER.id}`, JSON.stringify({ version: 1, writes }));
  configureApi(api, call);
  return { api, ...(await renderApp(api)) };
}

const launchWithQueuedResult = (configureApi) =>
  launchWithQueue((call) => [buildResultWrite(call)], configureApi);

/** Opens Unsent changes with an edit for each of `patches`, of which the server has refused the first. */
async function openRefusedEdit(patches, status, code) {
  const { user } = await launchWithQueue(
    (call) => patches.map((patch) => buildWrite('updateCall', call, { patch })),
    (api) => api.fail('updateCall', status, code),
  );
  await user.press(getButton('1 change not saved'));
}

function refuseWithConflict(api, call) {
  const attempt = buildAttempt(call, { outcome: 'declined', revision: 1 });
  api.fail('saveResult', 409, 'result_conflict', { details: { attempt } });
}

const failUpload = (api) => api.fail('saveResult', 500, 'internal_error');

it('counts the unsent results in the offline banner', async () => {
  const { setOnline } = await launchWithQueuedResult(failUpload);

  await setOnline(false);

  expect(getButton('No connection · 1 result waiting to send')).toBeOnTheScreen();
});

it('keeps the banner on a covered page, so that its layout does not shift during a transition', async () => {
  const { user } = await launchWithQueuedResult(failUpload);

  await user.press(getButton('1 result waiting to send'));

  expect(screen.getByText('1 result waiting to send', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the reason for a refused result', async () => {
  const { user } = await launchWithQueuedResult(refuseWithConflict);

  await user.press(getButton('1 result not saved'));

  expect(screen.getByText('A different result was already saved for this call: Declined.')).toBeOnTheScreen();
});

it('resends a conflicting result at the next revision', async () => {
  const { api, user } = await launchWithQueuedResult(refuseWithConflict);
  await user.press(getButton('1 result not saved'));
  api.recover('saveResult');

  await user.press(getButton('Use mine'));

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(api.records.attempts).toMatchObject([{ pledgeCents: 250_000, revision: 2 }]);
});

it('keeps a refused result until its discard is confirmed', async () => {
  const { user } = await launchWithQueuedResult(refuseWithConflict);
  await user.press(getButton('1 result not saved'));

  await user.press(getButton('Discard'));
  await user.press(getButton('Cancel'));

  expect(await readQueue()).toHaveLength(1);
});

describe('a refused edit', () => {
  it('shows the value that was entered', async () => {
    await openRefusedEdit([{ askCents: 350_000 }], 422, 'validation_failed');

    expect(screen.getByText('$3,500')).toBeOnTheScreen();
  });

  it.each([
    ['Try again', 422, 'validation_failed'],
    ['Edit', 404, 'not_found'],
  ])('does not offer %s after status %d', async (name, status, code) => {
    await openRefusedEdit([{ askCents: 350_000 }], status, code);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  it('explains, instead of offering Send now, that it blocks a later edit', async () => {
    await openRefusedEdit([{ askCents: 350_000 }, { priority: 'high' }], 422, 'validation_failed');

    expect(screen.getByText(/once you fix or discard the earlier change/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send now' })).toBeNull();
  });
});

it('uploads a delayed result on Send now', async () => {
  const { api, user } = await launchWithQueuedResult(failUpload);
  await user.press(getButton('1 result waiting to send'));
  api.recover('saveResult');

  await user.press(getButton('Send now'));

  expect(api.records.attempts).toHaveLength(1);
});

it('names the unsent results before signing out', async () => {
  const { user } = await launchWithQueuedResult(failUpload);

  await openSidebarItem(user, 'Sign out');

  expect(screen.getByText(/You have 1 result not sent yet/)).toBeOnTheScreen();
});

it('clears the cache but keeps the queue on sign-out', async () => {
  const { user } = await launchWithQueuedResult(failUpload);
  await advanceTime(1000);
  expect(await listCacheKeys()).not.toEqual([]);

  await openSidebarItem(user, 'Sign out');
  await user.press(getButton('Sign out'));
  await advanceTime(1000);

  expect(await listCacheKeys()).toEqual([]);
  expect(await readQueue()).toHaveLength(1);
});

it('returns to Sign in on a 401, and uploads the queued result after signing in', async () => {
  const { api, user } = await launchWithQueuedResult((fakeApi) => fakeApi.setTokenRejected(true));
  api.setTokenRejected(false);

  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(getButton('Sign in'));
  await advanceTime(100);
  await advanceTime(100);

  expect(api.records.attempts).toMatchObject([{ pledgeCents: 250_000 }]);
});

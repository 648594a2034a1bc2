import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildCall, USER } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';
import { buildResultWrite } from '../support/workspace';

const press = async (user, name) => user.press(await screen.findByRole('button', { name }));
const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openSetting(api, name) {
  const app = await renderApp(api);
  await openSidebarItem(app.user, 'Settings');
  await press(app.user, name);
  return app;
}

const readStoredUser = async ({ tokenStorage }) => JSON.parse(await tokenStorage.read()).user;

describe('the profile', () => {
  it('saves a new name in the stored credentials', async () => {
    const api = createApi();
    api.respondWith('updateProfile', ({ body }) => ({ ...USER, ...body }));
    const { user, adapters } = await openSetting(api, 'Profile');
    fillField('Your name', 'Elena Ruiz');
    await press(user, 'Save');
    await screen.findByText('Profile saved');

    expect(await readStoredUser(adapters)).toEqual({ ...USER, displayName: 'Elena Ruiz' });
  });

  it('takes over a name that was changed on another device', async () => {
    const api = createApi();
    api.respondWith('getUser', () => ({ ...USER, displayName: 'Elena Ruiz' }));
    const { adapters } = await renderApp(api);

    expect((await readStoredUser(adapters)).displayName).toBe('Elena Ruiz');
  });

  it('asks before discarding a typed name', async () => {
    const { user } = await openSetting(createApi(), 'Profile');
    fillField('Your name', 'Elena Ruiz');
    await press(user, 'Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('changing the password', () => {
  async function submitPasswords(api, newPassword) {
    const { user } = await openSetting(api, 'Password');
    fillField('Current password', 'correct horse battery');
    fillField('New password', newPassword);
    await press(user, 'Change password');
  }

  it('returns to Settings', async () => {
    const api = createApi();
    api.respondWith('changePassword', () => undefined);
    await submitPasswords(api, 'a different password');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('refuses a short password', async () => {
    await submitPasswords(createApi(), 'short');

    expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('keeps the form after a wrong current password', async () => {
    const api = createApi();
    api.fail('changePassword', 422, 'validation_failed', { fields: { currentPassword: 'wrong_password' } });
    await submitPasswords(api, 'a different password');

    expect(await screen.findByText(/That password isn't right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a different password');
  });
});

describe('deleting the account', () => {
  async function submitDeletion(user) {
    fillField('Your password', 'correct horse battery');
    await press(user, 'Delete account forever');
  }

  it("removes the user's token, queue, drafts and cache from the device", async () => {
    const write = { ...buildResultWrite(buildCall()), id: 'refused', refusal: { code: 'result_conflict' } };
    await AsyncStorage.setItem(`queue:${USER.id}`, JSON.stringify({ version: 1, writes: [write] }));
    const api = createApi();
    api.respondWith('deleteAccount', () => undefined);
    const { user, adapters } = await openSetting(api, 'Delete account');
    await advanceTime(1000);
    await submitDeletion(user);
    await screen.findByRole('button', { name: 'Sign in' });
    await advanceTime(1000);

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(USER.id))).toEqual([]);
    expect(await adapters.tokenStorage.read()).toBeNull();
  });

  it('keeps the user signed in after a wrong password', async () => {
    const api = createApi();
    api.fail('deleteAccount', 422, 'validation_failed', { fields: { currentPassword: 'wrong_password' } });
    const { user, adapters } = await openSetting(api, 'Delete account');
    await submitDeletion(user);

    expect(await screen.findByText(/That password isn't right/)).toBeOnTheScreen();
    expect(await readStoredUser(adapters)).toEqual(USER);
  });

  it('asks an owner to give up their campaign first', async () => {
    await openSetting(createApi({ role: 'owner' }), 'Delete account');

    expect(screen.getByRole('button', { name: 'Choose a new owner' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your password')).toBeNull();
  });

  it('is available to a user without a campaign', async () => {
    const { user } = await renderApp(createApi({ campaigns: [] }));
    await press(user, 'Settings');
    await press(user, 'Delete account');

    expect(screen.getByLabelText('Your password')).toBeOnTheScreen();
  });
});

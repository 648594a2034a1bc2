import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

const ACCOUNT = { email: 'elena@example.com', password: 'correct horse battery' };

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
  await advanceTime(10);
}

describe('sign-up', () => {
  async function submitSignUp(api, password = ACCOUNT.password) {
    const { user } = await renderApp(api, { isSignedIn: false });
    await user.press(screen.getByRole('button', { name: 'Create an account' }));
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Elena Alvarez');
    fireEvent.changeText(screen.getByLabelText('Email'), ACCOUNT.email);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await user.press(screen.getByRole('button', { name: 'Create account' }));
    return user;
  }

  it('names the minimum length of a password', async () => {
    await submitSignUp(createApi(), 'short');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('submits a pasted code without its spaces, with the sign-up password', async () => {
    const api = createApi({ campaigns: [] });
    await submitSignUp(api);
    await enterCode(' 482 915 ');

    expect(await screen.findByRole('heading', { name: 'Set up your campaign' })).toBeOnTheScreen();
    expect(api.getRequests('verifyEmail').map(({ body }) => body)).toEqual([{ ...ACCOUNT, code: '482915' }]);
  });

  it('submits nothing before the sixth digit', async () => {
    const api = createApi();
    await submitSignUp(api);
    await enterCode('48291');

    expect(api.getRequests('verifyEmail')).toEqual([]);
  });

  it.each([
    ['wrong_code', /That code isn't right/],
    ['expired_code', /That code has expired/],
  ])('explains %s', async (fieldCode, expectedText) => {
    const api = createApi();
    api.fail('verifyEmail', 422, 'validation_failed', { fields: { code: fieldCode } });
    await submitSignUp(api);
    await enterCode('482915');

    expect(await screen.findByRole('alert', { name: expectedText })).toBeOnTheScreen();
  });

  it('replaces a refused code with one that is pasted after it', async () => {
    const api = createApi();
    api.fail('verifyEmail', 422, 'validation_failed', { fields: { code: 'wrong_code' } });
    await submitSignUp(api);
    await enterCode('111111');
    await screen.findByRole('alert');
    await enterCode('111111482915');

    expect(api.getRequests('verifyEmail').at(-1).body.code).toBe('482915');
  });

  it('offers a new code only after the cool-down', async () => {
    await submitSignUp(createApi());
    await screen.findByText(/Send a new code in \d+ sec/);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });

  it('clears a refused code when a new one is sent', async () => {
    const api = createApi();
    api.fail('verifyEmail', 422, 'validation_failed', { fields: { code: 'expired_code' } });
    const user = await submitSignUp(api);
    await enterCode('482915');
    await advanceTime(30_000);
    await user.press(screen.getByRole('button', { name: 'Send a new code' }));
    await screen.findByText('A new code is on its way');

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('repeats the sign-up for a new code, and restarts the cool-down', async () => {
    const api = createApi();
    const user = await submitSignUp(api);
    await screen.findByLabelText('6-digit code');
    await advanceTime(30_000);
    await user.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('Send a new code in 30 sec')).toBeOnTheScreen();
    expect(api.getRequests('signUp')[1].body).toEqual({ ...ACCOUNT, displayName: 'Elena Alvarez' });
  });
});

it('resets the password of the email that was typed on Sign in', async () => {
  const api = createApi();
  const { user } = await renderApp(api, { isSignedIn: false, isCampaignSelected: false });
  fireEvent.changeText(screen.getByLabelText('Email'), ACCOUNT.email);
  await user.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  await enterCode('482915');
  fireEvent.changeText(screen.getByLabelText('New password'), ACCOUNT.password);
  await user.press(screen.getByRole('button', { name: 'Save and sign in' }));

  expect(await screen.findByRole('heading', { name: 'Your campaigns' })).toBeOnTheScreen();
  expect(api.getRequests('resetPassword')[0].body).toEqual({ ...ACCOUNT, code: '482915' });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createApi, renderApp } from '../support/renderApp';

async function submitSignIn(api, email = 'elena@example.com') {
  const { user } = await renderApp(api, { isSignedIn: false, isCampaignSelected: false });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the campaign picker after signing in', async () => {
  await submitSignIn(createApi());

  expect(await screen.findByRole('heading', { name: 'Your campaigns' })).toBeOnTheScreen();
});

it('removes the space that a keyboard adds after an email', async () => {
  const api = createApi();
  await submitSignIn(api, 'elena@example.com ');

  expect(api.getRequests('signIn')[0].body.email).toBe('elena@example.com');
});

it('sends nothing for an incomplete email', async () => {
  const api = createApi();
  await submitSignIn(api, 'elena@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests('signIn')).toEqual([]);
});

it('reports wrong credentials and keeps the input', async () => {
  const api = createApi();
  api.fail('signIn', 401, 'invalid_credentials');
  await submitSignIn(api);

  expect(await screen.findByRole('alert', { name: /don't match/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('elena@example.com');
});

it('names the waiting time of a rate limit', async () => {
  const api = createApi();
  api.fail('signIn', 429, 'rate_limited', { details: { retryAfterSec: 600 } });
  await submitSignIn(api);

  expect(await screen.findByRole('alert', { name: /Wait 10 minutes/ })).toBeOnTheScreen();
});

it('sends one request if the return key is pressed while signing in', async () => {
  const api = createApi();
  api.delay('signIn', 2000);
  await submitSignIn(api);
  await screen.findByRole('button', { name: 'Sign in', busy: true });
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await screen.findByRole('heading', { name: 'Your campaigns' }, { timeout: 5000 });

  expect(api.getRequests('signIn')).toHaveLength(1);
});

it('reveals the password on request', async () => {
  const { user } = await renderApp(createApi(), { isSignedIn: false });
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('prefills the email and explains after the token was rejected', async () => {
  const api = createApi();
  api.setTokenRejected(true);
  await renderApp(api);

  expect(await screen.findByText(/Nothing was lost/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('elena@example.com');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildCampaign } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

async function openCallerId({ callerIdVerified }) {
  const campaign = buildCampaign({ role: 'owner', callerIdVerified });
  const api = createApi({ role: 'owner', campaigns: [campaign] });
  api.respondWith('placeCodeCall', () => undefined);
  api.respondWith('verifyCallerId', () => Object.assign(campaign, { callerIdVerified: true }));
  const { user } = await renderApp(api);
  await openSidebarItem(user, 'Settings');
  await user.press(screen.getByRole('button', { name: /^Caller ID/ }));
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { api, pressButton };
}

async function enterCode() {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '482915');
}

it('shows the number as verified after the spoken code', async () => {
  const { pressButton } = await openCallerId({ callerIdVerified: false });
  await pressButton('Call me');
  await enterCode();

  expect(await screen.findByRole('heading', { name: 'Your number is verified' })).toBeOnTheScreen();
});

it('goes back when finished inside the selected campaign', async () => {
  const { pressButton } = await openCallerId({ callerIdVerified: true });
  await pressButton('Done');

  expect(screen.getByRole('heading', { name: 'Alvarez for Senate' })).toBeOnTheScreen();
});

it('repeats the new number when calling again while replacing a verified one', async () => {
  const { api, pressButton } = await openCallerId({ callerIdVerified: true });
  await pressButton('Use another number');
  fireEvent.changeText(screen.getByLabelText('Caller ID number'), '773 555 0199');
  await pressButton('Call me');
  await screen.findByLabelText('6-digit code');
  await advanceTime(30_000);
  await pressButton('Call again');

  const calledNumbers = api.getRequests('placeCodeCall').map(({ body }) => body.callerIdE164);
  expect(calledNumbers).toEqual(['+17735550199', '+17735550199']);
});

it.each([
  [502, 'code_call_failed', undefined, /We couldn't call that number/],
  [422, 'validation_failed', { callerIdE164: 'unsupported_number' }, /Use a regular mobile or office line/],
])('explains a code call that fails with %i %s', async (status, code, fields, expectedText) => {
  const { api, pressButton } = await openCallerId({ callerIdVerified: false });
  api.fail('placeCodeCall', status, code, { fields });
  await pressButton('Call me');

  expect(await screen.findByRole('alert', { name: expectedText })).toBeOnTheScreen();
});

it('explains that another campaign has verified the number', async () => {
  const { api, pressButton } = await openCallerId({ callerIdVerified: false });
  api.fail('verifyCallerId', 409, 'caller_id_taken');
  await pressButton('Call me');
  await enterCode();

  expect(await screen.findByRole('alert', { name: /Another campaign already uses/ })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { createApi } from '../support/renderApp';
import {
  createSessionApi,
  getButton,
  openDialer,
  openResult,
  queryHeading,
  renderCallingApp,
  waitForStep,
} from './dialerSupport';

it('opens on the first call without dialing', async () => {
  const { api } = await openDialer();

  expect(queryHeading('Call 1 of 3')).toBeOnTheScreen();
  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
  expect(screen.getByText('2:00 PM local time')).toBeOnTheScreen();
  expect(api.getRequests('dialCall')).toEqual([]);
});

it('starts a scheduled session', async () => {
  const { api } = await openDialer(createSessionApi({ session: { status: 'scheduled' } }));

  expect(api.getRequests('startSession')).toHaveLength(1);
});

it('does not start the session of one donor who is called from Call detail', async () => {
  const { api, pressButton } = await renderCallingApp(createSessionApi({ session: { status: 'scheduled' } }));
  await pressButton(/Daniel Brandt/);

  await pressButton('Call');

  expect(api.getRequests('dialCall')).toMatchObject([{ id: api.records.calls[1].id }]);
  expect(api.getRequests('startSession')).toEqual([]);
});

it('waits for the callbacks that join an empty session when it starts', async () => {
  const session = buildSession({ status: 'scheduled' });
  const callback = buildCall({ callbackAt: new Date().toISOString() });
  const api = createApi({ sessions: [session], calls: [callback] });
  api.respondWith('startSession', () => {
    callback.sessionId = session.id;
    return Object.assign(session, { status: 'active' });
  });

  await openDialer(api);
  await waitForStep();

  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
});

it('never offers a do-not-call contact as next', async () => {
  const api = createSessionApi({ secondCall: { contact: { doNotCall: true } } });
  const { pressButton } = await openResult('Declined', api);

  await pressButton('Save & next');

  expect(queryHeading('Priya Raman')).toBeOnTheScreen();
});

it('shows the next call without waiting for the server', async () => {
  const { api, pressButton } = await openResult('Declined');
  api.delay('saveResult', 10_000);

  await pressButton('Save & next');

  expect(queryHeading('Call 2 of 3')).toBeOnTheScreen();
  expect(queryHeading('Daniel Brandt')).toBeOnTheScreen();
});

it('ends the pass instead of returning to an unanswered call', async () => {
  const { pressButton } = await openResult('No answer');

  await pressButton('Save & next');
  await pressButton('Skip');
  await pressButton('Skip');

  expect(getButton('See all calls')).toBeOnTheScreen();
});

it('returns to a skipped call on Undo', async () => {
  const { pressButton } = await openDialer();
  await pressButton('Skip');

  await pressButton('Undo');

  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
});

it('opens the summary when the session is ended early', async () => {
  const { pressButton } = await openDialer();

  await pressButton('End session');

  expect(getButton('See all calls')).toBeOnTheScreen();
});

it('does not dial the next donor on the second tap of a double tap on Save', async () => {
  const { api, user } = await openResult('Declined');

  await user.press(getButton('Save & next'));
  await user.press(getButton('Call'));

  expect(api.getRequests('dialCall')).toEqual([]);
});

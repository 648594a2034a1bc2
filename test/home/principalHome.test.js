import { screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

const MINUTE_MS = 60_000;
const getTimestamp = (offsetMin) => new Date(Date.now() + offsetMin * MINUTE_MS).toISOString();
const buildNamedCall = (firstName, fields) =>
  buildCall({ ...fields, contact: { firstName, ...fields?.contact } });
const getUpFirstNames = () => screen.getAllByText(/ Okafor$/).map((text) => text.props.children);

function createSessionApi(sessionFields, callFields = [{}], recordFields = {}) {
  const session = buildSession(sessionFields);
  const calls = callFields.map((fields) => buildCall({ sessionId: session.id, ...fields }));
  return createApi({ sessions: [session], calls, ...recordFields });
}

it('counts down to the next session', async () => {
  await renderApp(createSessionApi({ status: 'scheduled', startAt: getTimestamp(12) }));
  expect(screen.getByText('in 12 min')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('in 11 min')).toBeOnTheScreen();
});

it('shows the progress of an active session', async () => {
  await renderApp(createSessionApi({}, [{ status: 'completed', attempts: 1 }, {}, {}]));

  expect(screen.getByText('1 of 3 called')).toBeOnTheScreen();
  expect(screen.getByText('To go: 2 calls · $7,000 in asks')).toBeOnTheScreen();
});

it("shows today's figures", async () => {
  const principal = { queueCount: 24, pledgedTodayCents: 825_000, raisedTodayCents: 550_000 };
  await renderApp(createSessionApi({}, [{}], { home: { principal } }));

  for (const label of ['24 In queue', '$8,250 Pledged', '$5,500 Raised'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('names the day of figures that are not from today', async () => {
  await renderApp(createSessionApi({}, [{}], { home: { date: '2031-06-10' } }));

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('lists three callable calls, with a due callback after the first', async () => {
  const session = buildSession();
  const sessionId = session.id;
  const calls = [
    buildNamedCall('Blocked', { sessionId, contact: { doNotCall: true } }),
    ...['First', 'Second', 'Third'].map((name) => buildNamedCall(name, { sessionId })),
    buildNamedCall('Future', { callbackAt: getTimestamp(60) }),
    buildNamedCall('Due', { callbackAt: getTimestamp(-5) }),
  ];
  await renderApp(createApi({ sessions: [session], calls }));

  expect(getUpFirstNames()).toEqual(['First Okafor', 'Due Okafor', 'Second Okafor']);
});

it('shows the next open session if nextSessionId is not open', async () => {
  const home = { principal: { nextSessionId: buildSession().id } };
  await renderApp(createSessionApi({ title: 'Labor leaders' }, [{}], { home }));

  expect(screen.getByRole('button', { name: /^Labor leaders/ })).toBeOnTheScreen();
});

it('offers to add a call to a session without calls', async () => {
  await renderApp(createSessionApi({}, []));

  expect(screen.getByRole('button', { name: 'Add a call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start call time' })).toBeNull();
});

it('starts a session with the unassigned calls that are due', async () => {
  const dueCall = buildCall();
  const api = createApi({ calls: [dueCall, buildCall({ callbackAt: getTimestamp(60) })] });
  const { user } = await renderApp(api);

  await user.press(await screen.findByRole('button', { name: 'Start calling' }));

  expect(api.getRequests('createSession')[0].body.callIds).toEqual([dueCall.id]);
});

it('does not offer Import on the empty Home', async () => {
  await renderApp(createApi());

  expect(screen.getByRole('button', { name: 'Add a call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

it('loads Home on Retry after a failure', async () => {
  const api = createSessionApi();
  api.fail('getHome', 500, 'internal_error');
  const { user } = await renderApp(api);
  api.recover('getHome');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Start call time' })).toBeOnTheScreen();
});

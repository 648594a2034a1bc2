import { screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

function createApiWithSession() {
  const session = buildSession({ callCount: 1, pendingCount: 1 });
  return createApi({ sessions: [session], calls: [buildCall({ sessionId: session.id })] });
}

async function launchWithSlowHome() {
  const api = createApiWithSession();
  api.delay('getHome', 60_000);
  return { api, ...(await renderApp(api)) };
}

it('shows a spinner and no Retry before 15 seconds', async () => {
  await launchWithSlowHome();

  await advanceTime(14_000);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('loads the page on Retry after 15 seconds', async () => {
  const { api, user } = await launchWithSlowHome();
  await advanceTime(15_000);
  api.recover('getHome');

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Start call time' })).toBeOnTheScreen();
});

it('shows the cached calls after an offline restart', async () => {
  const { setOnline, restartApp } = await renderApp(createApiWithSession());
  await advanceTime(1000);
  await setOnline(false);

  await restartApp();

  expect(screen.getByText('Miriam Okafor')).toBeOnTheScreen();
});

it('fetches only the calls of the contact that a live event names', async () => {
  const api = createApiWithSession();
  await renderApp(api);
  await advanceTime(100);
  const [call] = api.records.calls;
  const requestCount = api.getRequests('listCalls').length;

  call.contact.firstName = 'Mimi';
  api.emitEvent({ type: 'calls.changed', contactIds: [call.contactId] });

  expect(await screen.findByText('Mimi Okafor')).toBeOnTheScreen();
  expect(api.getRequests('listCalls').slice(requestCount)).toMatchObject([
    { query: { contactIds: call.contactId } },
  ]);
});

import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildCall, buildSession } from '../../dev/records.fake';
import { createApi, openSidebarItem, renderApp } from '../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

function createSummaryApi(sessionFields) {
  const session = buildSession({
    callCount: 2,
    calledCount: 1,
    attemptCount: 1,
    conversationCount: 1,
    talkSec: 240,
    pledgedCents: 250_000,
    ...sessionFields,
  });
  const lastResult = {
    attemptId: randomUUID(),
    isNewPledge: true,
    outcome: 'pledged',
    pledgeCents: 250_000,
    notes: '',
    startedAt: session.startAt,
  };
  const calls = [
    buildCall({ sessionId: session.id, status: 'completed', attempts: 1, lastResult }),
    buildCall({ sessionId: session.id, status: 'skipped', contact: { firstName: 'Daniel' } }),
  ];
  return createApi({ sessions: [session], calls });
}

async function openSummary() {
  const api = createSummaryApi();
  const app = await renderApp(api);
  await app.user.press(getButton('See how it went'));
  return { api, ...app };
}

it('shows the totals, the pledges and what is left', async () => {
  await openSummary();

  for (const label of ['$2,500 pledged in this session', '1 Call', '1 Conversation', '4 min Talk time'])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  expect(getButton(/Miriam Okafor/)).toBeOnTheScreen();
  expect(screen.getByText('1 skipped')).toBeOnTheScreen();
});

it('says where the carried calls went', async () => {
  const { api, user } = await openSummary();
  api.respondWith('carrySessionForward', () => buildSession({ title: 'Labor leaders', status: 'scheduled' }));

  await user.press(getButton('Carry 1 call forward'));

  expect(await screen.findByText(/^Moved 1 call to Labor leaders/)).toBeOnTheScreen();
});

it('disables carrying forward while offline', async () => {
  const { setOnline } = await openSummary();

  await setOnline(false);

  expect(getButton('Carry 1 call forward')).toBeDisabled();
});

it('finishes a session offline and removes it from Home', async () => {
  const { user, setOnline } = await openSummary();
  await setOnline(false);

  await user.press(getButton('Finish'));

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

it('opens a past session from Schedule, without Finish', async () => {
  const { user } = await renderApp(createSummaryApi({ status: 'done' }));
  await openSidebarItem(user, 'Schedule');

  await user.press(await screen.findByRole('button', { name: /^End-of-quarter push, Done/ }));

  expect(await screen.findByLabelText('$2,500 pledged in this session')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Finish' })).toBeNull();
});

it('loads earlier sessions on request', async () => {
  const api = createApi();
  api.respondWith('listSessions', ({ query: { period, cursor } }) => {
    if (period !== 'past') return { items: [], nextCursor: null };
    const session = buildSession({ status: 'done', title: cursor ? 'Kickoff' : 'Last week' });
    return { items: [session], nextCursor: cursor ? null : 'second-page' };
  });
  const { user } = await renderApp(api);
  await openSidebarItem(user, 'Schedule');

  await user.press(getButton('Past sessions'));
  await user.press(await screen.findByRole('button', { name: 'Show earlier sessions' }));

  expect(await screen.findByText('Kickoff')).toBeOnTheScreen();
});

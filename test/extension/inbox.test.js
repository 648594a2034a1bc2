import { act, screen } from '@testing-library/react-native';
import { buildSession, CAMPAIGN_ID } from '../../dev/records.fake';
import { buildNamedCall, getButton, getListedNames } from '../callList/openCallList';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const NAMES = ['Ana Ruiz', 'Ben Stone', 'Cara Young'];

const buildInboxCall = (name) => buildNamedCall({ name, source: 'extension', principalId: null });

async function openInbox() {
  const calls = [...NAMES.map(buildInboxCall), buildNamedCall({ name: 'Dev Patel', source: 'csv' })];
  const api = createApi({ role: 'staff', calls, sessions: [buildSession()] });
  const app = await renderApp(api);
  await openSidebarItem(app.user, /^Extension inbox/);
  await advanceTime(10);
  return { ...app, api };
}

async function selectCalls(user, names) {
  await user.press(getButton('Select'));
  for (const name of names) await user.press(screen.getByRole('checkbox', { name: new RegExp(`^${name}`) }));
}

it('lists a call as soon as the extension adds it, and no call from another source', async () => {
  const { api } = await openInbox();
  const calls = [buildInboxCall('Eve Marsh'), buildNamedCall({ name: 'Finn Obi' })];
  api.records.calls.push(...calls);

  const contactIds = calls.map((call) => call.contactId);
  await act(async () => api.emitEvent({ type: 'calls.changed', campaignId: CAMPAIGN_ID, contactIds }));
  await advanceTime(10);

  expect(getListedNames()).toEqual([...NAMES, 'Eve Marsh']);
});

it('assigns the selected calls to a session', async () => {
  const { user } = await openInbox();
  await selectCalls(user, ['Ana Ruiz', 'Cara Young']);

  await user.press(getButton('Add 2 calls to a session'));
  await user.press(getButton(/^End-of-quarter push/));

  expect(await screen.findByText('Moved 2 calls to End-of-quarter push')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Ben Stone']);
});

it('discards the selected calls', async () => {
  const { api, user } = await openInbox();
  await selectCalls(user, ['Ana Ruiz', 'Cara Young']);

  await user.press(getButton('Discard'));
  await advanceTime(10);

  expect(getListedNames()).toEqual(['Ben Stone']);
  expect(api.getRequests('deleteCall')).toHaveLength(2);
});

it('restores every discarded call with one Undo', async () => {
  const { api, user } = await openInbox();
  await selectCalls(user, ['Ana Ruiz', 'Cara Young']);
  await user.press(getButton('Discard'));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  await advanceTime(10);

  expect(getListedNames()).toEqual(NAMES);
  expect(api.getRequests('restoreCall')).toHaveLength(2);
});

it('shows the count in the sidebar', async () => {
  const { user } = await renderApp(createApi({ role: 'staff', home: { staff: { inboxCallCount: 3 } } }));

  await user.press(getButton('Open menu'));

  expect(getButton('Extension inbox, 3')).toBeOnTheScreen();
});

it('opens from its card on Home', async () => {
  const calls = NAMES.map(buildInboxCall);
  const { user } = await renderApp(
    createApi({ role: 'staff', calls, home: { staff: { inboxCallCount: 3 } } }),
  );

  await user.press(getButton('3 In the inbox'));
  await advanceTime(10);

  expect(getListedNames()).toEqual(NAMES);
});

it('is not offered to a principal', async () => {
  const { user } = await renderApp(createApi({ role: 'principal' }));

  await user.press(getButton('Open menu'));

  expect(screen.queryByRole('button', { name: /^Extension inbox/ })).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';
import { buildNamedCall, getButton, getListedNames } from './openCallList';

const TOMORROW = '2031-06-12T15:00:00.000Z';
const NEXT_WEEK = '2031-06-19T15:00:00.000Z';
const OTHER_PRINCIPAL_ID = '33333333-3333-4333-8333-333333333333';

async function openUnassignedCalls(callDescriptions) {
  const calls = callDescriptions.map(buildNamedCall);
  const api = createApi({ role: 'owner', calls, sessions: [buildSession()] });
  const app = await renderApp(api);
  await openSidebarItem(app.user, /^Unassigned calls/);
  await advanceTime(10);
  return { ...app, api, calls };
}

it('lists callbacks first, earliest first', async () => {
  await openUnassignedCalls([
    { name: 'Ana Ruiz' },
    { name: 'Ben Stone', callbackAt: NEXT_WEEK },
    { name: 'Cara Young', callbackAt: TOMORROW },
  ]);

  expect(getListedNames()).toEqual(['Cara Young', 'Ben Stone', 'Ana Ruiz']);
});

it('starts calling with the callable, due calls that have no other principal', async () => {
  const { api, user, calls } = await openUnassignedCalls([
    { name: 'Ana Ruiz', principalId: null },
    { name: 'Ben Stone', callbackAt: TOMORROW },
    { name: 'Cara Young', principalId: OTHER_PRINCIPAL_ID },
    { name: 'Dev Patel', contact: { doNotCall: true } },
    { name: 'Eve Marsh', status: 'skipped' },
  ]);

  await user.press(getButton('Start calling'));
  await advanceTime(10);

  expect(api.getRequests('createSession')[0].body.callIds).toEqual([calls[0].id]);
});

it('attaches the selected calls to a session', async () => {
  const { user } = await openUnassignedCalls([{ name: 'Ana Ruiz' }, { name: 'Ben Stone' }]);
  await user.press(getButton('Select'));
  await user.press(screen.getByRole('checkbox', { name: /^Ben Stone/ }));
  await user.press(getButton('Add 1 call to a session'));

  await user.press(getButton(/^End-of-quarter push/));

  expect(await screen.findByText('Moved 1 call to End-of-quarter push')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Ana Ruiz']);
});

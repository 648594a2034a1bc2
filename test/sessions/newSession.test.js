import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildCall, USER } from '../../dev/records.fake';
import { createApi, renderApp } from '../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });
const getLastBody = (api) => api.getRequests('createSession').at(-1).body;

async function openNewSession(recordFields) {
  const api = createApi({ role: 'staff', calls: [buildCall()], ...recordFields });
  const app = await renderApp(api);
  await app.user.press(getButton('New session'));
  await app.user.paste(screen.getByLabelText('Title'), 'Labor leaders');
  return { api, ...app };
}

it('creates a session with the chosen start and length', async () => {
  const { api, user } = await openNewSession();
  const startAt = new Date('2031-06-12T15:30:00Z');

  fireEvent(screen.getByLabelText('Start date'), 'change', startAt);
  fireEvent(screen.getByLabelText('Start time'), 'change', startAt);
  await user.press(screen.getByRole('radio', { name: '2 hr' }));
  await user.press(getButton('Create session'));

  expect(getLastBody(api)).toMatchObject({
    title: 'Labor leaders',
    startAt: startAt.toISOString(),
    durationMin: 120,
  });
});

it('omits startAt for a session that starts now', async () => {
  const { api, user } = await openNewSession();

  await user.press(screen.getByRole('radio', { name: 'Now' }));
  await user.press(getButton('Create session'));

  expect(getLastBody(api)).not.toHaveProperty('startAt');
});

it('sends the chosen principal', async () => {
  const owner = { userId: randomUUID(), displayName: 'Sam Reyes', role: 'owner' };
  const members = [owner, { userId: USER.id, displayName: USER.displayName, role: 'principal' }];
  const { api, user } = await openNewSession({ members });

  await user.press(screen.getByRole('radio', { name: 'Sam Reyes' }));
  await user.press(getButton('Create session'));

  expect(getLastBody(api).principalId).toBe(owner.userId);
});

it('attaches only the matching, callable calls on Select all', async () => {
  const calls = [{}, { lastName: 'Brandt' }, { doNotCall: true }].map((contact) => buildCall({ contact }));
  const { api, user } = await openNewSession({ calls });

  await user.press(getButton(/^Attach calls/));
  await user.paste(await screen.findByLabelText('Search unassigned calls'), 'okafor');
  await user.press(getButton('Select all'));
  await user.press(getButton('Done'));
  await user.press(getButton('Create session'));

  expect(getLastBody(api)).toMatchObject({ title: 'Labor leaders', callIds: [calls[0].id] });
});

it('mounts a bounded number of rows for thousands of calls', async () => {
  const { user } = await openNewSession({ calls: Array.from({ length: 2000 }, () => buildCall()) });

  await user.press(getButton(/^Attach calls/));

  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
});

it('shows a refused start time under its field', async () => {
  const { api, user } = await openNewSession();
  api.fail('createSession', 422, 'validation_failed', { fields: { startAt: 'in_past' } });

  await user.press(getButton('Create session'));

  expect(await screen.findByText("Pick a time that hasn't passed.")).toBeOnTheScreen();
});

it('repeats the session id on a retry', async () => {
  const { api, user } = await openNewSession();
  api.fail('createSession', 500, 'internal_error');
  await user.press(getButton('Create session'));
  await screen.findByText(/^Something went wrong/);

  await user.press(getButton('Create session'));

  const [firstId, secondId] = api.getRequests('createSession').map(({ body }) => body.id);
  expect(secondId).toBe(firstId);
});

it('asks before discarding the input', async () => {
  const { user } = await openNewSession();

  await user.press(getButton('Close'));

  expect(screen.getByText('Discard this session?')).toBeOnTheScreen();
});

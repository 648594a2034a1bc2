import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildCall } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

const getSearchField = () => screen.getByLabelText('Name, phone, email or employer');
const findResult = () => screen.findByRole('button', { name: /Miriam Okafor/ });

async function openSearch(contacts = [{}]) {
  const api = createApi({ calls: contacts.map((contact) => buildCall({ contact })) });
  const app = await renderApp(api);
  await app.user.press(screen.getByRole('button', { name: 'Search contacts' }));
  return { api, ...app };
}

it('shows the do-not-call flag, the open pledge and the last result', async () => {
  const openPledge = { id: randomUUID(), amountCents: 100_000, balanceCents: 50_000, dueDate: '2031-06-20' };
  const startedAt = new Date().toISOString();
  const lastResult = {
    attemptId: randomUUID(),
    isNewPledge: false,
    outcome: 'declined',
    pledgeCents: null,
    notes: '',
    startedAt,
  };
  const { user } = await openSearch([{ doNotCall: true, openPledge, lastResult }]);

  await user.paste(getSearchField(), 'mir');

  expect(await findResult()).toHaveTextContent(/Do not call.*\$500 pledge open.*Declined · Today/);
});

it('sends no request for intermediate keystrokes', async () => {
  const { api, user } = await openSearch();

  await user.type(getSearchField(), 'miriam');
  await advanceTime(500);

  expect(api.getRequests('listContacts').map(({ query }) => query.search)).toEqual(['m', 'miriam']);
});

it('keeps the previous results while the next ones load', async () => {
  const { api, user } = await openSearch();
  await user.paste(getSearchField(), 'mi');
  await findResult();
  api.delay('listContacts', 5000);

  await user.type(getSearchField(), 'r');
  await advanceTime(500);

  expect(screen.getByRole('button', { name: /Miriam Okafor/ })).toBeOnTheScreen();
});

it('searches the cached calls by phone while offline', async () => {
  const { user, setOnline } = await openSearch([
    {},
    { firstName: 'Daniel', phones: [{ e164: '+13125550177' }] },
  ]);
  await setOnline(false);

  await user.paste(getSearchField(), '555-0142');

  expect(await findResult()).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Daniel/ })).toBeNull();
});

it('does not let a do-not-call contact be added to a list', async () => {
  const { user } = await openSearch([{ doNotCall: true }]);
  await user.paste(getSearchField(), 'mir');

  await user.press(await findResult());

  expect(screen.getByRole('button', { name: /Add to a call list/ })).toBeDisabled();
});

it('prefills a new contact from a search without matches', async () => {
  const { user } = await openSearch([]);
  await user.paste(getSearchField(), 'priya raman');
  await screen.findByText('No matches');

  await user.press(screen.getByRole('button', { name: 'Add a new person' }));

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Priya');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Raman');
});

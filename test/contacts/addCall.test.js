import { screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, renderApp } from '../support/renderApp';

const VALID_FIELDS = { 'First name': 'Priya', 'Last name': 'Raman', Phone: '(312) 555-0142' };

const getButton = (name) => screen.getByRole('button', { name });
const getLastBody = (api) => api.getRequests('createCall').at(-1).body;

async function fillForm(fields, recordFields) {
  const api = createApi(recordFields);
  const app = await renderApp(api);
  await app.user.press(await screen.findByRole('button', { name: 'Add a call' }));
  for (const [label, text] of Object.entries(fields))
    await app.user.paste(screen.getByLabelText(label), text);
  return { api, ...app };
}

it('adds a call for a new contact', async () => {
  const { api, user } = await fillForm({ ...VALID_FIELDS, Ask: '2,500' });

  await user.press(screen.getByRole('radio', { name: 'High' }));
  await user.press(getButton('Add call'));

  expect(getLastBody(api)).toMatchObject({
    askCents: 250_000,
    priority: 'high',
    contact: { firstName: 'Priya', lastName: 'Raman', email: null, phones: [{ e164: '+13125550142' }] },
  });
});

it("returns to Home with the call in its session's list", async () => {
  const { user } = await fillForm(VALID_FIELDS, { sessions: [buildSession()] });

  await user.press(getButton('Add call'));

  expect(await screen.findByRole('button', { name: 'Start call time' })).toBeOnTheScreen();
  expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
});

it('restores the typed input after a 401', async () => {
  const { api, user } = await fillForm(VALID_FIELDS);
  api.fail('createCall', 401, 'unauthenticated');
  await user.press(getButton('Add call'));
  await user.paste(await screen.findByLabelText('Password'), 'correct horse');
  await user.press(getButton('Sign in'));
  await advanceTime(100);

  await user.press(await screen.findByRole('button', { name: 'Add a call' }));

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Priya');
});

it('does not restore discarded input', async () => {
  const { user } = await fillForm(VALID_FIELDS);
  await user.press(getButton('Close'));
  await user.press(getButton('Discard'));

  await user.press(await screen.findByRole('button', { name: 'Add a call' }));

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
});

it('starts a session with the call on Call now', async () => {
  const { api, user } = await fillForm(VALID_FIELDS);

  await user.press(getButton('Call now'));

  expect(api.getRequests('createSession')[0].body.callIds).toEqual([getLastBody(api).id]);
});

it.each([
  ['Phone', '555-0142', 'Enter a full phone number with its area code.'],
  ['Email', 'priya@', 'Enter an email address like name@example.com.'],
  ['Ask', '0', 'Enter an amount greater than $0.'],
])('refuses the %s %s', async (label, text, message) => {
  const { api, user } = await fillForm({ ...VALID_FIELDS, [label]: text });

  await user.press(getButton('Add call'));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(api.getRequests('createCall')).toEqual([]);
});

it('keeps the input while offline', async () => {
  const { setOnline } = await fillForm(VALID_FIELDS);

  await setOnline(false);

  expect(getButton('Add call')).toBeDisabled();
  expect(screen.getByText('No connection. What you typed stays here.')).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Priya');
});

it('asks before discarding the input', async () => {
  const { user } = await fillForm({ 'First name': 'Priya' });

  await user.press(getButton('Close'));

  expect(screen.getByText('Discard this call?')).toBeOnTheScreen();
});

describe('with a known phone number', () => {
  async function submitDuplicate() {
    const { contact, ...call } = buildCall({ status: 'completed' });
    const { api, user } = await fillForm(VALID_FIELDS, { calls: [{ ...call, contact }] });
    const { id, firstName, lastName } = contact;
    api.fail('createCall', 409, 'duplicate_phone', { details: { contact: { id, firstName, lastName } } });
    await user.press(getButton('Add call'));
    await screen.findByText('A contact already has this number');
    api.recover('createCall');
    return { api, user, contact };
  }

  it('can use the existing contact', async () => {
    const { api, user, contact } = await submitDuplicate();

    await user.press(getButton(/Use Miriam Okafor/));
    await screen.findByRole('button', { name: 'Choose someone else' });
    await user.press(getButton('Add call'));

    expect(getLastBody(api).contactId).toBe(contact.id);
  });

  it('can add a separate person', async () => {
    const { api, user } = await submitDuplicate();

    await user.press(getButton(/Add a separate person/));

    expect(getLastBody(api)).toMatchObject({
      isDuplicatePhoneAllowed: true,
      contact: { firstName: 'Priya' },
    });
  });
});

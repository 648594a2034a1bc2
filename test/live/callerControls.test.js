import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { buildAttempt, buildCampaign, buildListener } from '../../dev/records.fake';
import {
  createSessionApi,
  getButton,
  getEndedFields,
  openConnectedCall,
  openDialer,
  queryHeading,
  renderCallingApp,
  waitForStep,
} from '../dialer/dialerSupport';
import { openSidebarItem } from '../support/renderApp';
import { getNotes } from './liveSupport';

describe('a minimized call', () => {
  async function openMinimizedCall(api) {
    const app = await openConnectedCall(api);
    await app.pressButton('Minimize');
    return app;
  }

  it('keeps its audio and returns through the bar', async () => {
    const { adapters, pressButton } = await openMinimizedCall();

    await pressButton('Return to the call with Miriam Okafor');

    expect(getButton('End call')).toBeOnTheScreen();
    expect(adapters.callAudio.state.audio).not.toBeNull();
  });

  it('replaces Start call time on Home', async () => {
    const { pressButton } = await openMinimizedCall();

    await pressButton('Back to your call');

    expect(getButton('End call')).toBeOnTheScreen();
  });

  it('leads to its Result once it has ended', async () => {
    const { updateAttempt, pressButton } = await openMinimizedCall();
    await updateAttempt(getEndedFields('contact_hangup'));

    await pressButton('Add the result for Miriam Okafor');

    expect(queryHeading('How did it go?')).toBeOnTheScreen();
  });

  it('does not return to an unanswered call of the same pass', async () => {
    const { pressButton, selectOption } = await openDialer();
    await pressButton('Log result');
    await selectOption('No answer');
    await pressButton('Save & next');
    await pressButton('Call');
    await pressButton('Minimize');

    await pressButton('Return to the call with Daniel Brandt');
    await pressButton('End call');

    expect(screen.getByText(/^Next: Priya Raman/)).toBeOnTheScreen();
  });

  it('is hung up by signing out, after a warning', async () => {
    const { api, user, pressButton } = await openMinimizedCall();
    await openSidebarItem(user, 'Sign out');
    expect(screen.getByText(/This ends your call with Miriam/)).toBeOnTheScreen();

    await pressButton('Sign out');

    expect(api.records.attempts[0].state).toBe('ended');
  });

  it.each([
    ['Switch', 'ended'],
    ['Stay', 'connected'],
  ])('after %s in the campaign picker is %s', async (answer, expectedState) => {
    const campaigns = [buildCampaign(), buildCampaign({ id: randomUUID(), name: 'Kim for Mayor' })];
    const { api, user, selectOption, pressButton } = await openMinimizedCall(createSessionApi({ campaigns }));
    await openSidebarItem(user, /Alvarez for Senate/);
    await selectOption(/Kim for Mayor/);

    await pressButton(answer);

    expect(api.records.attempts[0].state).toBe(expectedState);
  });
});

describe('the keypad', () => {
  it('sends and shows the digits in order', async () => {
    const { api, pressButton } = await openConnectedCall();
    await pressButton('Keypad');

    for (const key of ['4', '2', 'Pound']) await pressButton(key);

    expect(api.getRequests('sendDigits').map(({ body }) => body.digits)).toEqual(['4', '2', '#']);
    expect(screen.getByText('42#')).toBeOnTheScreen();
  });

  it('names a digit that was not sent', async () => {
    const { api, pressButton } = await openConnectedCall();
    api.fail('sendDigits', 500, 'internal_error');
    await pressButton('Keypad');

    await pressButton('4');

    expect(screen.getByText(/^4 wasn't sent/)).toBeOnTheScreen();
  });
});

describe('with a listener', () => {
  const listener = buildListener({ displayName: 'Jordan Lee', isDisclosureRequired: true });

  async function openListenedCall() {
    const app = await openConnectedCall();
    await app.updateAttempt({ listeners: [listener] });
    return app;
  }

  it('logs the disclosure for the listeners that the prompt named', async () => {
    const { api, pressButton } = await openListenedCall();
    api.respondWith('acknowledgeDisclosure', () => api.records.attempts[0]);

    await pressButton("I've told them");

    expect(api.getRequests('acknowledgeDisclosure')).toMatchObject([
      { body: { listenerIds: [listener.userId] } },
    ]);
  });

  it('can be ended while the prompt is shown', async () => {
    const { pressButton } = await openListenedCall();
    expect(screen.getByText(/Jordan from my team is on the line/)).toBeOnTheScreen();

    await pressButton('End call');

    expect(queryHeading('How did it go?')).toBeOnTheScreen();
  });

  it('removes the listener', async () => {
    const { api, pressButton } = await openListenedCall();
    api.respondWith('removeListener', () => Object.assign(api.records.attempts[0], { listeners: [] }));
    await pressButton('1 listening · Jordan');

    await pressButton('Remove Jordan Lee');

    expect(screen.queryByText(/listening/)).toBeNull();
  });
});

describe('a dropped call', () => {
  it('is redialed with its notes', async () => {
    const { api, enterText, updateAttempt, pressButton } = await openConnectedCall();
    enterText('Notes', 'Leaning yes');
    await updateAttempt(getEndedFields('dropped'));

    await pressButton('Redial');

    expect(api.records.attempts[1]).toMatchObject({ callId: api.records.calls[0].id, notes: 'Leaning yes' });
    expect(getNotes()).toHaveDisplayValue('Leaning yes');
  });

  it('asks before a redial discards an entered pledge', async () => {
    const { api, updateAttempt, selectOption, pressButton } = await openConnectedCall();
    await updateAttempt(getEndedFields('dropped'));
    await selectOption('Pledged');

    await pressButton('Redial');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Pledge amount')).toBeOnTheScreen();
    expect(api.getRequests('dialCall')).toHaveLength(1);
  });

  it('offers no redial once the contact has opted out', async () => {
    const { api, updateAttempt } = await openConnectedCall();
    await updateAttempt(getEndedFields('dropped'));
    const [call] = api.records.calls;

    call.contact.doNotCall = true;
    await act(async () => api.emitEvent({ type: 'calls.changed', contactIds: [call.contactId] }));
    await waitForStep();

    expect(screen.queryByRole('button', { name: 'Redial' })).toBeNull();
  });

  it('is recognized from lost audio', async () => {
    const { adapters } = await openConnectedCall();

    await act(async () => adapters.callAudio.dropConnection());
    await waitForStep();

    expect(getButton('Redial')).toBeOnTheScreen();
  });

  it('is not inferred from audio that ends because the contact hung up', async () => {
    const { api, adapters } = await openConnectedCall();
    api.respondWith('hangUpAttempt', () =>
      Object.assign(api.records.attempts[0], getEndedFields('contact_hangup')),
    );

    await act(async () => adapters.callAudio.dropConnection());
    await waitForStep();

    expect(queryHeading('How did it go?')).toBeOnTheScreen();
    expect(screen.queryByText('The call dropped')).toBeNull();
  });

  it("shows its notes in the contact's history", async () => {
    const api = createSessionApi();
    api.records.attempts.push(
      buildAttempt(api.records.calls[0], { endReason: 'dropped', notes: 'Leaning yes' }),
    );
    const { pressButton } = await renderCallingApp(api);

    await pressButton(/Miriam Okafor/);

    expect(screen.getByText('Call dropped')).toBeOnTheScreen();
    expect(screen.getByText('Leaning yes')).toBeOnTheScreen();
  });
});

it.each([
  [409, 'destination_not_allowed', /can't call this number/],
  [409, 'principal_busy', /Someone else is making this principal's calls/],
  [409, 'phone_unverified', /Verify your own number/],
  [429, 'rate_limited', /limit on calls for now. Try again in 5 hours/],
])('explains a dial that is refused with %d %s', async (status, code, expectedText) => {
  const { api, pressButton } = await openDialer();
  api.fail('dialCall', status, code, { details: { retryAfterSec: 18_000 } });

  await pressButton('Call');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

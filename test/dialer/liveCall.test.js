import { act, screen } from '@testing-library/react-native';
import { buildAttempt } from '../../dev/records.fake';
import { advanceTime } from '../support/renderApp';
import {
  createSessionApi,
  getEndedFields,
  getOption,
  openConnectedCall,
  openDialer,
  queryHeading,
  renderCallingApp,
  waitForStep,
} from './dialerSupport';

it('derives the timer from the start time after timers were suspended', async () => {
  await openConnectedCall();

  jest.setSystemTime(Date.now() + 125_000);
  await advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent(/^02:0/);
});

it.each([
  ['Mute', 'isMuted'],
  ['Speaker', 'isSpeakerOn'],
])('%s sets %s on the audio', async (name, stateName) => {
  const { user, adapters } = await openConnectedCall();

  await user.press(screen.getByRole('switch', { name }));

  expect(adapters.callAudio.state[stateName]).toBe(true);
});

it('polls the attempt when no socket event arrives', async () => {
  const { api, pressButton } = await openDialer();
  await pressButton('Call');

  api.records.attempts[0].state = 'ringing';
  await advanceTime(5000);

  expect(screen.getByText('Ringing…')).toBeOnTheScreen();
});

it('ends the call with no network', async () => {
  const { adapters, setOnline, pressButton } = await openConnectedCall();
  await setOnline(false);

  await pressButton('End call');

  expect(adapters.callAudio.state.audio).toBeNull();
  expect(queryHeading('How did it go?')).toBeOnTheScreen();
});

it('repeats a lost hang-up on reconnect', async () => {
  const { api, setOnline, pressButton } = await openConnectedCall();
  await setOnline(false);
  await pressButton('End call');

  await setOnline(true);
  await waitForStep();

  expect(api.records.attempts[0].state).toBe('ended');
});

it('hangs up a call that is ended before its dial request is answered', async () => {
  const { api, adapters, pressButton } = await openDialer();
  api.delay('dialCall', 3000);
  await pressButton('Call');

  await pressButton('End call');
  await advanceTime(3000);

  expect(api.records.attempts[0].state).toBe('ended');
  expect(adapters.callAudio.state.audio).toBeNull();
});

it('opens Result when the audio is lost', async () => {
  const { adapters } = await openConnectedCall();

  await act(async () => adapters.callAudio.dropConnection());

  expect(queryHeading('How did it go?')).toBeOnTheScreen();
});

it.each(['no_answer', 'busy'])('prefills No answer after the end reason %s', async (endReason) => {
  const { pressButton, updateAttempt } = await openDialer();
  await pressButton('Call');

  await updateAttempt(getEndedFields(endReason));

  expect(getOption('No answer')).toBeChecked();
});

it('prefills Wrong number after an invalid number', async () => {
  const { pressButton, updateAttempt } = await openDialer();
  await pressButton('Call');
  await updateAttempt(getEndedFields('invalid_number', 'failed'));

  await pressButton('Log result');

  expect(getOption('Wrong number')).toBeChecked();
});

it('suggests Voicemail after a machine answered', async () => {
  const { pressButton, updateAttempt } = await openConnectedCall();
  await updateAttempt({ isMachineDetected: true });

  await pressButton('End call');

  expect(getOption('Voicemail')).toBeChecked();
});

it('discards the attempt when Result is closed without saving', async () => {
  const { api, pressButton } = await openConnectedCall();
  await pressButton('End call');

  await pressButton('Close');
  await pressButton('Discard');

  expect(api.getRequests('discardAttempt')).toMatchObject([{ id: api.records.attempts[0].id }]);
  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
});

describe('when someone else saves the result', () => {
  const buildSavedFields = () => ({
    ...getEndedFields('caller_hangup'),
    outcome: 'declined',
    notes: 'Not now',
    revision: 1,
  });

  it('moves on to the next call', async () => {
    const { updateAttempt } = await openConnectedCall();

    await updateAttempt(buildSavedFields());

    expect(queryHeading('Daniel Brandt')).toBeOnTheScreen();
  });

  it('still delivers the notes that the user was typing', async () => {
    const { api, enterText, updateAttempt } = await openConnectedCall();
    enterText('Notes', 'Ask again');
    enterText('Notes', 'Ask again in May');

    await updateAttempt(buildSavedFields());

    expect(api.records.attempts[0].notes).toBe('Ask again in May');
  });
});

describe('on launch', () => {
  it('reopens the Result of a killed call with its notes, offline', async () => {
    const { enterText, setOnline, restartApp } = await openConnectedCall();
    enterText('Notes', 'Offer the lunch');
    await setOnline(false);

    await restartApp();
    await waitForStep();

    expect(queryHeading('How did it go?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Offer the lunch');
  });

  it('saves the result under the unfinished attempt that the server reports', async () => {
    const api = createSessionApi();
    const attempt = buildAttempt(api.records.calls[1], {
      channel: 'app',
      connectedAt: new Date().toISOString(),
    });
    api.records.attempts.push(attempt);
    api.records.home.unfinishedAttempt = attempt;
    const { selectOption, pressButton } = await renderCallingApp(api);

    await selectOption('Declined');
    await pressButton('Save & next');

    expect(api.getRequests('saveResult')).toMatchObject([{ id: attempt.id }]);
  });

  it('does not reopen an attempt whose result is still queued', async () => {
    const { api, pressButton, selectOption, restartApp } = await openConnectedCall();
    api.records.home.unfinishedAttempt = api.records.attempts[0];
    api.fail('saveResult', 500, 'internal_error');
    await pressButton('End call');
    await selectOption('Declined');
    await pressButton('Save & next');

    await restartApp();
    await waitForStep();

    expect(queryHeading('How did it go?')).toBeNull();
  });
});

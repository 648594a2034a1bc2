import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import {
  createSessionApi,
  getButton,
  getEndedFields,
  getOption,
  queryHeading,
  renderCallingApp,
  waitForStep,
} from '../dialer/dialerSupport';
import { addLiveAttempt, createLiveApi, emitEvent, getNotes, openListen, startNextCall } from './liveSupport';

const getJoinedIds = (api) => api.getRequests('joinConference').map(({ id }) => id);

it('shows a call on Home as it starts', async () => {
  const { api } = await renderCallingApp(createSessionApi({ role: 'staff' }));

  await startNextCall(api);

  expect(getButton('Listen: Daniel Brandt')).toBeOnTheScreen();
});

it("offers no Listen for the user's own call", async () => {
  const api = createSessionApi({ role: 'staff' });
  addLiveAttempt(api, api.records.calls[0], { callerId: api.records.user.id });

  await renderCallingApp(api);

  expect(screen.queryByRole('button', { name: /^Listen/ })).toBeNull();
});

it('joins the audio as a listener', async () => {
  const { api, adapters } = await openListen();

  expect(adapters.callAudio.state).toMatchObject({
    audio: { conferenceId: api.records.attempts[0].id },
    isListener: true,
  });
});

it('shows the notes that were typed before the join', async () => {
  await openListen(createLiveApi({ notes: 'Leaning yes', notesVersion: 4 }));

  expect(getNotes()).toHaveDisplayValue('Leaning yes');
});

it("shares notes without audio for a call on the phone's own dialer", async () => {
  const { adapters } = await openListen(createLiveApi({ channel: 'device' }));

  expect(screen.getByText(/There's no audio/)).toBeOnTheScreen();
  expect(adapters.callAudio.state.audio).toBeNull();
});

it.each([
  ['listener_limit', 'This call is full'],
  ['audio_unavailable', "Can't hear this call"],
])('joins on Try again after %s', async (code, title) => {
  const api = createLiveApi();
  api.fail('joinConference', 409, code);
  const { adapters, pressButton } = await openListen(api);
  expect(screen.getByText(title)).toBeOnTheScreen();
  api.recover('joinConference');

  await pressButton('Try again');

  expect(adapters.callAudio.state.audio).not.toBeNull();
});

it('rejoins after the audio was lost offline', async () => {
  const { adapters, setOnline } = await openListen();
  await setOnline(false);
  await act(async () => adapters.callAudio.dropConnection());

  await setOnline(true);
  await waitForStep();

  expect(adapters.callAudio.state.audio).not.toBeNull();
});

it('stops the audio and tells the server on Leave', async () => {
  const { api, adapters, pressButton } = await openListen();

  await pressButton('Leave');

  expect(adapters.callAudio.state.audio).toBeNull();
  expect(api.getRequests('leaveConference')).toHaveLength(1);
  expect(getButton('Listen: Miriam Okafor')).toBeOnTheScreen();
});

it('keeps listening on other pages, with a bar that leads back', async () => {
  const { api, pressButton } = await openListen();
  await pressButton('Minimize');

  await pressButton('Return to listening: Miriam Okafor');

  expect(queryHeading("You're muted")).toBeOnTheScreen();
  expect(getJoinedIds(api)).toHaveLength(1);
});

it('saves the result under the attempt that is listened to', async () => {
  const { api, pressButton, selectOption } = await openListen();
  await pressButton('Result');
  await selectOption('Declined');

  await pressButton('End call & save');

  expect(api.getRequests('saveResult')).toMatchObject([
    { id: api.records.attempts[0].id, body: { outcome: 'declined', revision: 1 } },
  ]);
});

describe('following the session', () => {
  it('waits between calls', async () => {
    const { adapters, updateAttempt } = await openListen();

    await updateAttempt(getEndedFields('contact_hangup'));

    expect(screen.getByText("Waiting for Rosa's next call")).toBeOnTheScreen();
    expect(adapters.callAudio.state.audio).toBeNull();
  });

  it("joins the caller's next call", async () => {
    const { api, adapters } = await openListen();

    const attempt = await startNextCall(api);

    expect(queryHeading('Daniel Brandt')).toBeOnTheScreen();
    expect(adapters.callAudio.state.audio).toEqual({ conferenceId: attempt.id });
  });

  it("ignores another caller's call", async () => {
    const { api } = await openListen();

    await startNextCall(api, { callerId: randomUUID() });

    expect(getJoinedIds(api)).toHaveLength(1);
  });

  it('stays on the call when it is turned off', async () => {
    const { api } = await openListen();
    fireEvent(screen.getByLabelText('Follow the session'), 'valueChange', false);

    await startNextCall(api);

    expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
  });

  it('finds a call that started while the socket was down', async () => {
    const { api } = await openListen();
    Object.assign(api.records.attempts[0], getEndedFields('contact_hangup'));
    addLiveAttempt(api, api.records.calls[1]);

    await emitEvent(api, { type: 'subscribed' });

    expect(queryHeading('Daniel Brandt')).toBeOnTheScreen();
  });

  it('ends when the caller removes the listener', async () => {
    const { api, adapters, updateAttempt } = await openListen();
    api.fail('joinConference', 409, 'listener_removed');
    await updateAttempt({ listeners: [] });
    api.recover('joinConference');

    await startNextCall(api);

    expect(screen.getByText("You're no longer listening")).toBeOnTheScreen();
    expect(adapters.callAudio.state.audio).toBeNull();
  });

  it('keeps notes that are being typed with the previous call', async () => {
    const { api, enterText } = await openListen();
    enterText('Notes', 'Send the');
    await startNextCall(api);

    enterText('Notes', 'Send the invitation');
    await waitForStep();

    expect(api.records.attempts.map(({ notes }) => notes)).toEqual(['Send the invitation', '']);
  });

  it("switches to the new call's notes on request", async () => {
    const { api, enterText, pressButton } = await openListen();
    enterText('Notes', 'Send the invitation');
    await startNextCall(api);

    await pressButton("Switch to Daniel's notes");

    expect(getNotes()).toHaveDisplayValue('');
  });

  it('keeps a result that is being entered for the previous call', async () => {
    const { api, pressButton, selectOption } = await openListen();
    await pressButton('Result');
    await selectOption('Declined');

    await startNextCall(api);

    expect(getOption('Declined')).toBeChecked();
    expect(getButton('Return to listening: Daniel Brandt')).toBeOnTheScreen();
  });
});

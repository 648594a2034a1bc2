import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeApiError } from '../../dev/api.fake';
import { createDefaultHandlers } from '../../dev/apiHandlers.fake';
import { createFakeCallAudio } from '../../dev/callAudio.fake';
import { buildAttempt, buildCampaign } from '../../dev/records.fake';
import {
  createSessionApi,
  getButton,
  getEndedFields,
  openConnectedCall,
  openDialer,
  queryHeading,
  TWO_PHONES,
  waitForStep,
} from './dialerSupport';

it('dials once for a double tap', async () => {
  const { api } = await openDialer();
  const button = getButton('Call');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForStep();

  expect(api.getRequests('dialCall')).toHaveLength(1);
});

it('dials the chosen number', async () => {
  const { api, selectOption, pressButton } = await openDialer(
    createSessionApi({ call: { contact: { phones: TWO_PHONES } } }),
  );
  await selectOption(/555-0178/);

  await pressButton('Call');

  expect(api.getRequests('dialCall')).toMatchObject([{ body: { e164: '+13125550178', channel: 'app' } }]);
});

it('disables Call while offline', async () => {
  const { setOnline } = await openDialer();

  await setOnline(false);

  expect(getButton('Call')).toBeDisabled();
  expect(screen.getByText('No connection. You can still log a result.')).toBeOnTheScreen();
});

it('offers the settings instead of dialing when the microphone is denied', async () => {
  const callAudio = createFakeCallAudio({ isMicrophoneGranted: () => false });
  const { api, adapters, pressButton } = await openDialer(undefined, { adapters: { callAudio } });

  await pressButton('Call');
  await pressButton('Open Settings');

  expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
  expect(api.getRequests('dialCall')).toEqual([]);
});

it('dials outside calling hours only after confirmation', async () => {
  const phones = [{ timeZones: ['Asia/Singapore'] }];
  const { api, pressButton } = await openDialer(createSessionApi({ call: { contact: { phones } } }));

  await pressButton('Call');
  await pressButton('Call anyway');

  expect(api.getRequests('dialCall')).toMatchObject([{ body: { isOutsideHoursConfirmed: true } }]);
});

it('asks for confirmation when the server finds it outside calling hours', async () => {
  const { api, pressButton } = await openDialer();
  api.fail('dialCall', 409, 'outside_calling_hours', { details: { timeZones: ['Asia/Singapore'] } });

  await pressButton('Call');

  expect(screen.getByText(/It's 3:00 AM for Miriam/)).toBeOnTheScreen();
});

it('blocks Call when the server reports do-not-call', async () => {
  const { api, pressButton } = await openDialer();
  api.fail('dialCall', 409, 'do_not_call');

  await pressButton('Call');

  expect(screen.getByText('Do not call')).toBeOnTheScreen();
  expect(getButton('Call')).toBeDisabled();
});

it("offers to end the user's other call", async () => {
  const { api, pressButton } = await openDialer();
  const attempt = buildAttempt(api.records.calls[2]);
  api.records.attempts.push(attempt);
  api.fail('dialCall', 409, 'caller_busy', { details: { attemptId: attempt.id } });
  await pressButton('Call');

  await pressButton('End that call');

  expect(api.getRequests('hangUpAttempt')).toMatchObject([{ id: attempt.id }]);
});

it('ends its own previous attempt without asking if the server still has it live', async () => {
  const { api, pressButton, selectOption } = await openConnectedCall();
  const [previousAttempt] = api.records.attempts;
  const { dialCall } = createDefaultHandlers(api.records);
  api.respondWith('dialCall', (request) => {
    if (previousAttempt.endedAt) return dialCall(request);
    throw new FakeApiError(409, 'caller_busy', { details: { attemptId: previousAttempt.id } });
  });
  api.fail('hangUpAttempt', 500, 'internal_error');
  await pressButton('End call');
  await selectOption('Declined');
  await pressButton('Save & next');
  api.recover('hangUpAttempt');

  await pressButton('Call');

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('dials the next number after a failed call', async () => {
  const { api, pressButton, updateAttempt } = await openDialer(
    createSessionApi({ call: { contact: { phones: TWO_PHONES } } }),
  );
  await pressButton('Call');
  await updateAttempt(getEndedFields('error', 'failed'));

  await pressButton(/Try Work/);

  expect(api.getRequests('dialCall').map(({ body }) => body.e164)).toEqual(['+13125550142', '+13125550178']);
});

it('disables Try again when the contact opts out after a failed call', async () => {
  const { api, pressButton, updateAttempt } = await openDialer();
  await pressButton('Call');
  await updateAttempt(getEndedFields('error', 'failed'));

  api.records.calls[0].contact.doNotCall = true;
  await act(async () =>
    api.emitEvent({ type: 'calls.changed', contactIds: [api.records.calls[0].contactId] }),
  );
  await waitForStep();

  expect(getButton('Try again')).toBeDisabled();
});

describe('with an unverified caller ID', () => {
  const createUnverifiedApi = (role = 'principal') =>
    createSessionApi({ role, campaigns: [buildCampaign({ role, callerIdVerified: false })] });

  it("opens the phone's dialer after the server has allowed the call", async () => {
    const { api, adapters, pressButton } = await openDialer(createUnverifiedApi());

    await pressButton('Call');

    expect(api.getRequests('dialCall')).toMatchObject([{ body: { channel: 'device' } }]);
    expect(adapters.phoneDialer.openDialer).toHaveBeenCalledWith(
      expect.objectContaining({ e164: '+13125550142' }),
    );
  });

  it('opens Result on return to the app', async () => {
    const { pressButton, updateAttempt } = await openDialer(createUnverifiedApi());
    await pressButton('Call');
    AppState.addEventListener.mockClear();
    await updateAttempt({ state: 'connected', connectedAt: new Date().toISOString() });

    for (const appState of ['background', 'active'])
      await act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
      );

    expect(queryHeading('How did it go?')).toBeOnTheScreen();
  });

  it('links an owner to the verification', async () => {
    await openDialer(createUnverifiedApi('owner'));

    expect(screen.getByText(/your own number will show/)).toBeOnTheScreen();
    expect(getButton('Verify caller ID')).toBeOnTheScreen();
  });
});

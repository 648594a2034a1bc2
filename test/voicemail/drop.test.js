import { act, screen } from '@testing-library/react-native';
import { buildVoicemail } from '../../dev/records.fake';
import { suggestOutcome } from '../../src/utils/activeCall';
import { openCallDetail } from '../callDetail/openCallDetail';
import {
  createSessionApi,
  getButton,
  getEndedFields,
  getOption,
  openConnectedCall,
  queryHeading,
  waitForStep,
} from '../dialer/dialerSupport';

const buildDrop = (state, fields) => ({
  state,
  reason: null,
  isDetached: false,
  playbackStartedAt: null,
  log: [],
  ...fields,
});

async function openSheet({ contact = { hasVoicemailConsent: true }, voicemails = [buildVoicemail()] } = {}) {
  const api = createSessionApi({ call: { contact }, voicemails });
  const app = await openConnectedCall(api);
  const attempt = api.records.attempts.at(-1);
  api.respondWith('requestVoicemailDrop', ({ body: { voicemailId } }) => ({
    attempt: Object.assign(attempt, { voicemailId, voicemailDrop: buildDrop('requested') }),
    audio: null,
  }));
  api.respondWith('detachCaller', () =>
    Object.assign(attempt, { voicemailDrop: buildDrop('requested', { isDetached: true }) }),
  );
  await app.pressButton('Voicemail');
  return app;
}

async function openGreeting() {
  const app = await openSheet();
  await app.pressButton('Drop this voicemail');
  await app.updateAttempt({ isMachineDetected: true });
  return app;
}

describe('the drop sheet', () => {
  it('requests the chosen recording', async () => {
    const voicemails = [buildVoicemail(), buildVoicemail({ name: 'Thanks', isDefault: false })];
    const { api, selectOption, pressButton } = await openSheet({ voicemails });
    await selectOption(/Thanks/);
    await pressButton('Drop this voicemail');
    expect(api.getRequests('requestVoicemailDrop')[0].body.voicemailId).toBe(voicemails[1].id);
  });

  it('shows the script instead of dropping while there is no consent', async () => {
    await openSheet({ contact: {} });
    expect(getButton('Drop this voicemail')).toBeDisabled();
    expect(screen.getByText(/^Hi Miriam, this is/)).toBeOnTheScreen();
  });

  async function confirmConsent() {
    const app = await openSheet({ contact: {} });
    const { contact } = app.api.records.calls[0];
    app.api.respondWith('setVoicemailConsent', () => Object.assign(contact, { hasVoicemailConsent: true }));
    app.api.delay('setVoicemailConsent', 400);
    await app.user.press(screen.getByRole('checkbox'));
    await app.user.press(getButton('Drop this voicemail'));
    return app;
  }

  it('drops once the consent is saved', async () => {
    const { api } = await confirmConsent();
    await waitForStep();
    await waitForStep();
    expect(api.getRequests('requestVoicemailDrop')).toHaveLength(1);
  });

  it('does not drop if it is closed while the consent is being saved', async () => {
    const { api, pressButton } = await confirmConsent();
    await pressButton('Close');
    await waitForStep();
    expect(api.getRequests('setVoicemailConsent')).toHaveLength(1);
    expect(api.getRequests('requestVoicemailDrop')).toEqual([]);
  });

  it('does not drop a recording whose identification is unconfirmed', async () => {
    await openSheet({ voicemails: [buildVoicemail({ isIdentificationConfirmed: false })] });
    expect(getButton('Drop this voicemail')).toBeDisabled();
  });

  it("gives the contact's time by the server's clock when the server refuses the hour", async () => {
    const { api, pressButton } = await openSheet();
    const details = { timeZones: ['America/Chicago'], checkedAt: '2031-06-12T03:00:00Z' };
    api.fail('requestVoicemailDrop', 409, 'outside_voicemail_hours', { details });
    await pressButton('Drop this voicemail');
    expect(
      screen.getByText("It's 10:00 PM for Miriam. Voicemails can go out between 8 AM and 9 PM."),
    ).toBeOnTheScreen();
  });
});

describe('a requested drop', () => {
  it('offers the next call only once the greeting starts', async () => {
    const { pressButton } = await openSheet();
    await pressButton('Drop this voicemail');
    expect(screen.getByText('Voicemail is ready')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go to next call' })).toBeNull();
  });

  it('moves on without a hang-up when the audio ends before the response to the detach', async () => {
    const { api, adapters, user } = await openGreeting();
    api.delay('detachCaller', 300);
    await user.press(getButton('Go to next call'));
    await act(async () => adapters.callAudio.dropConnection());
    await waitForStep();
    expect(queryHeading('Daniel Brandt')).toBeOnTheScreen();
    expect(api.getRequests('hangUpAttempt')).toEqual([]);
  });

  it('stays on the call if the detach is refused', async () => {
    const { api, pressButton } = await openGreeting();
    api.fail('detachCaller', 409, 'voicemail_not_requested');
    await pressButton('Go to next call');
    expect(getButton('End call')).toBeOnTheScreen();
  });

  it('says why the recording will not play', async () => {
    const { updateAttempt } = await openGreeting();
    await updateAttempt({ voicemailDrop: buildDrop('cancelled', { reason: 'caller_spoke' }) });
    expect(screen.getByText(/You started talking/)).toBeOnTheScreen();
  });

  it("opens Result with Voicemail, and no warning, after the server's hang-up", async () => {
    const { adapters, updateAttempt } = await openGreeting();
    await act(async () => adapters.callAudio.dropConnection());
    await updateAttempt({ ...getEndedFields('caller_hangup'), voicemailDrop: buildDrop('played') });
    expect(getOption('Voicemail')).toBeChecked();
    expect(screen.queryByText(/dropped/i)).toBeNull();
  });

  it('suggests No answer if the call ended before the message was left', () => {
    const voicemailDrop = buildDrop('cancelled', { reason: 'call_ended' });
    expect(suggestOutcome({ channel: 'app', isMachineDetected: true, voicemailDrop })).toBe('no_answer');
  });

  it('reports a result that the server saved without a voicemail', async () => {
    const { api } = await openConnectedCall();
    const event = {
      type: 'voicemail.saved',
      contactName: 'Grace Liu',
      outcome: 'no_answer',
      reason: 'beep_not_detected',
    };
    await act(async () => api.emitEvent(event));
    expect(screen.getByText(/^No voicemail for Grace Liu\. There was no beep/)).toBeOnTheScreen();
  });
});

describe('Drop voicemail on Call detail', () => {
  it('is disabled for a do-not-call contact', async () => {
    await openCallDetail({ contact: { doNotCall: true } });
    expect(getButton('Drop voicemail')).toBeDisabled();
  });

  it('is disabled while offline', async () => {
    const { setOnline } = await openCallDetail();
    await setOnline(false);
    expect(getButton('Drop voicemail')).toBeDisabled();
  });

  it("is disabled with the reason on the phone's own dialer", async () => {
    const arrangeApi = (api) => (api.records.capabilities.hasTelephony = false);
    await openCallDetail({}, { arrangeApi });
    expect(getButton('Drop voicemail')).toBeDisabled();
    expect(screen.getByText(/doesn't work with your phone's own dialer/)).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { createFakeAudioRecorder } from '../../dev/audioRecorder.fake';
import { buildSession, buildVoicemail } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const getButton = (name) => screen.getByRole('button', { name });

async function openLibrary(voicemails = [], options = {}) {
  const api = createApi({ role: 'staff', voicemails });
  const app = await renderApp(api, options);
  await openSidebarItem(app.user, 'Voicemails');
  await advanceTime(10);
  return { api, ...app };
}

async function startRecording(options) {
  const app = await openLibrary([], options);
  await app.user.press(getButton('Record a voicemail'));
  await app.user.press(getButton('Record'));
  return app;
}

async function recordMessage() {
  const app = await startRecording();
  await advanceTime(2000);
  await app.user.press(getButton('Stop'));
  return app;
}

describe('the library', () => {
  it('plays a recording from the server with the auth token', async () => {
    const voicemail = buildVoicemail();
    const { user, adapters } = await openLibrary([voicemail]);
    await user.press(getButton('Play Sorry I missed you'));
    expect(adapters.audioPlayer.state.source).toMatchObject({
      uri: `http://api.invalid${voicemail.audioUrl}`,
      headers: { Authorization: 'Bearer stored-token' },
    });
  });

  it('stops the playback when another page opens', async () => {
    const { user, adapters } = await openLibrary([buildVoicemail()]);
    await user.press(getButton('Play Sorry I missed you'));
    await user.press(getButton('Record a voicemail'));
    expect(adapters.audioPlayer.state.source).toBeNull();
  });

  it('makes a recording the default', async () => {
    const voicemail = buildVoicemail({ name: 'Thanks', isDefault: false });
    const { api, user } = await openLibrary([voicemail]);
    api.respondWith('updateVoicemail', ({ body }) => Object.assign(voicemail, body));
    await user.press(getButton('Options for Thanks'));
    await user.press(getButton('Make default'));
    expect(await screen.findByText('Default')).toBeOnTheScreen();
  });

  it('sends only the changed field of an edit', async () => {
    const voicemail = buildVoicemail({ name: 'Thanks', isIdentificationConfirmed: false });
    const { api, user } = await openLibrary([voicemail]);
    api.respondWith('updateVoicemail', ({ body }) => Object.assign(voicemail, body));
    await user.press(getButton('Options for Thanks'));
    await user.press(getButton('Confirm or rename'));
    await user.press(screen.getByRole('checkbox'));
    await user.press(getButton('Save'));
    await screen.findByText('Voicemail saved');
    expect(api.getRequests('updateVoicemail')[0].body).toEqual({ isIdentificationConfirmed: true });
  });

  it('disables recording while offline', async () => {
    const { setOnline } = await openLibrary();
    await setOnline(false);
    expect(getButton('Record a voicemail')).toBeDisabled();
  });
});

describe('recording', () => {
  it('counts down', async () => {
    await startRecording();
    await advanceTime(5000);
    expect(screen.getByText('55 seconds left')).toBeOnTheScreen();
  });

  it('frees the microphone when a tapped notification opens another page', async () => {
    const { api, adapters } = await startRecording();
    const session = buildSession();
    api.records.sessions.push(session);
    const data = { campaignId: api.records.campaigns[0].id, sessionId: session.id };
    await act(async () => adapters.pushService.openNotification({ id: 'reminder', data }));
    await advanceTime(10);
    expect(adapters.audioRecorder.state.isRecording).toBe(false);
  });

  it('stops by itself at the limit', async () => {
    await startRecording();
    jest.setSystemTime(Date.now() + 59_000);
    await advanceTime(1000);
    expect(screen.getByText('Your recording')).toBeOnTheScreen();
    expect(screen.getByText('01:00')).toBeOnTheScreen();
  });

  it('keeps nothing shorter than a second', async () => {
    const { user } = await startRecording();
    await user.press(getButton('Stop'));
    expect(screen.getByText(/too short to keep/)).toBeOnTheScreen();
  });

  it('offers the system settings if the microphone is denied', async () => {
    const audioRecorder = createFakeAudioRecorder({ isMicrophoneGranted: false });
    const { user, adapters } = await startRecording({ adapters: { audioRecorder } });
    await user.press(getButton('Open Settings'));
    expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('frees the microphone and the file when it is discarded', async () => {
    const { user, adapters } = await startRecording();
    await user.press(getButton('Close'));
    await user.press(getButton('Discard'));
    await advanceTime(10);
    expect(adapters.audioRecorder.state).toEqual({ isRecording: false, fileCount: 0 });
  });

  it('requires a name', async () => {
    const { user } = await recordMessage();
    await user.press(getButton('Save voicemail'));
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  it("shows the server's refusal and keeps the recording", async () => {
    const { api, user, adapters } = await recordMessage();
    api.fail('createVoicemail', 422, 'voicemail_too_long');
    await user.paste(screen.getByLabelText('Name'), 'Thanks');
    await user.press(getButton('Save voicemail'));
    expect(await screen.findByText(/can last up to 60 seconds/)).toBeOnTheScreen();
    expect(adapters.audioRecorder.state.fileCount).toBe(1);
  });
});

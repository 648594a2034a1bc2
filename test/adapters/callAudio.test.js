import { waitFor } from '@testing-library/react-native';
import { UA } from 'jssip';
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, permissions } from 'react-native-webrtc';
import { createNativeCallAudio } from '../../src/adapters/callAudio/createNativeCallAudio';

jest.mock('jssip', () => ({ UA: jest.fn(), WebSocketInterface: jest.fn() }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  permissions: { request: jest.fn() },
  registerGlobals: jest.fn(),
}));

const AUDIO = {
  socketUrl: 'wss://sip.example.com/ws',
  uri: 'sip:caller@sip.example.com',
  password: 'password',
  targetUri: 'sip:join@sip.example.com',
  iceServers: [{ urls: 'turn:turn.example.com' }],
};
const isAndroid = Platform.OS === 'android';

let callAudio;
let microphone;
let userAgent;

beforeEach(() => {
  jest.clearAllMocks();
  const track = { enabled: true, stop: jest.fn() };
  microphone = { track, getTracks: () => [track], getAudioTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(microphone);
  userAgent = {
    call: jest.fn(),
    on: jest.fn(),
    once: jest.fn(),
    start: () => userAgent.once.mock.lastCall[1](),
    stop: jest.fn(),
  };
  UA.mockImplementation(() => userAgent);
  BackgroundService.start.mockImplementation(async (runTask) => {
    runTask();
  });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  callAudio = createNativeCallAudio();
});

afterEach(async () => {
  callAudio.disconnect();
  const expectedStopCount = isAndroid ? InCallManager.start.mock.calls.length : 0;
  await waitFor(() => expect(BackgroundService.stop).toHaveBeenCalledTimes(expectedStopCount));
});

/** Returns the options of the INVITE. */
async function waitForInvite() {
  await waitFor(() => expect(userAgent.call).toHaveBeenCalled());
  return userAgent.call.mock.lastCall[1];
}

async function connectCall(options) {
  const connectPromise = callAudio.connect(AUDIO, options);
  const invite = await waitForInvite();
  invite.eventHandlers.confirmed();
  await connectPromise;
  return invite;
}

it('reports a denied microphone', async () => {
  permissions.request.mockResolvedValue(false);

  expect(await callAudio.requestMicrophone()).toBe(false);
});

it('asks for Bluetooth on Android 12, and allows a call without it', async () => {
  permissions.request.mockResolvedValue(true);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

  expect(await callAudio.requestMicrophone()).toBe(true);
  expect(PermissionsAndroid.request.mock.calls).toEqual(
    isAndroid ? [['android.permission.BLUETOOTH_CONNECT']] : [],
  );
});

it("joins with the microphone and the server's ICE servers", async () => {
  const invite = await connectCall();

  expect(invite).toMatchObject({ mediaStream: microphone, pcConfig: { iceServers: AUDIO.iceServers } });
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
});

it('opens no microphone for a listener', async () => {
  await connectCall({ isListener: true });

  expect(mediaDevices.getUserMedia).not.toHaveBeenCalled();
});

it.each([
  ['microphone', { isListener: false, isGranted: true }],
  ['mediaPlayback', { isListener: true, isGranted: true }],
  ['mediaPlayback', { isListener: false, isGranted: false }],
])('runs a %s foreground service on Android for %j', async (serviceType, { isListener, isGranted }) => {
  PermissionsAndroid.check.mockResolvedValue(isGranted);

  await connectCall({ isListener });

  const listServiceTypes = () =>
    BackgroundService.start.mock.calls.flatMap(([, options]) => options.foregroundServiceType);
  await waitFor(() => expect(listServiceTypes()).toEqual(isAndroid ? [serviceType] : []));
});

it('keeps a mute that precedes the microphone', async () => {
  const connectPromise = connectCall();

  callAudio.setMuted(true);
  await connectPromise;

  expect(microphone.track.enabled).toBe(false);
});

it('turns off the proximity sensor on the speaker', async () => {
  await connectCall();

  callAudio.setSpeakerOn(true);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
  expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
});

it('returns from the speaker to the automatic route, which prefers a headset', async () => {
  await connectCall();

  callAudio.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(null);
});

it('releases the microphone and the audio session when the server ends the call', async () => {
  const onDisconnected = jest.fn();
  const invite = await connectCall({ onDisconnected });

  invite.eventHandlers.ended({ cause: 'Terminated' });

  await waitFor(() => expect(onDisconnected).toHaveBeenCalledTimes(1));
  expect(microphone.release).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

it('does not report a disconnect that the app requested', async () => {
  const onDisconnected = jest.fn();
  const invite = await connectCall({ onDisconnected });

  callAudio.disconnect();
  invite.eventHandlers.ended({ cause: 'Terminated' });

  await waitFor(() => expect(userAgent.stop).toHaveBeenCalled());
  expect(onDisconnected).not.toHaveBeenCalled();
});

it('rejects and releases the audio session if it cannot join', async () => {
  const connectPromise = callAudio.connect(AUDIO);

  (await waitForInvite()).eventHandlers.failed({ cause: 'Authentication Error' });

  await expect(connectPromise).rejects.toThrow('Authentication Error');
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

it('does not join if it is disconnected while the microphone opens', async () => {
  const connectPromise = callAudio.connect(AUDIO);

  callAudio.disconnect();
  await connectPromise;

  expect(UA).not.toHaveBeenCalled();
  expect(microphone.release).toHaveBeenCalled();
});

import NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { openURL } from 'expo-linking';
import { connectivity } from '../../src/adapters/connectivity';
import { filePicker } from '../../src/adapters/filePicker';
import { phoneDialer } from '../../src/adapters/phoneDialer';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 2048 })) }));

it('treats an unknown network state as connected', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: null });

  expect(listener).toHaveBeenCalledWith(true);
});

it("turns off NetInfo's requests to a third-party host", () => {
  connectivity.subscribe(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('dials an extension after a pause', () => {
  phoneDialer.openDialer({ e164: '+13125550142', extension: '12' });

  expect(openURL).toHaveBeenCalledWith('tel:+13125550142,,12');
});

it('returns a picked file as a React Native form part', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'donors.csv', uri: 'file:///donors.csv' }],
  });

  expect(await filePicker.pickFile()).toMatchObject({
    byteCount: 2048,
    formPart: { uri: 'file:///donors.csv', name: 'donors.csv' },
  });
});

it('returns null when picking is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

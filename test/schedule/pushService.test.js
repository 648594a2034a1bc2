import * as Notifications from 'expo-notifications';
import { createPushService } from '../../src/adapters/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'native-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = {
  title: 'Labor leaders',
  body: 'Call time starts in 10 minutes.',
  data: { reminderId: 'one' },
};
const buildNotification = (trigger) => ({ request: { identifier: 'one', content: CONTENT, trigger } });

it("treats Android's status before the first prompt as undetermined", async () => {
  expect(await createPushService().getPermission()).toBe('undetermined');
});

it.each([
  [true, 'native-token'],
  [false, null],
])('registers with the prompt answer %s and returns %s', async (granted, expectedToken) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createPushService().register()).toBe(expectedToken);
});

it.each([
  [{ type: 'push' }, false],
  [null, true],
])(
  'in the foreground, for the trigger %j, sets shouldShowBanner to %s',
  async (trigger, shouldShowBanner) => {
    createPushService();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(buildNotification(trigger))).toMatchObject({ shouldShowBanner });
  },
);

it('passes only remote notifications to onReceive', () => {
  const handler = jest.fn();
  createPushService().onReceive(handler);
  const [listener] = Notifications.addNotificationReceivedListener.mock.lastCall;

  [null, { type: 'push' }].map(buildNotification).forEach(listener);

  expect(handler.mock.calls).toEqual([[{ id: 'one', ...CONTENT }]]);
});

it('passes the tap that launched the app to onOpen', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification({ type: 'push' }),
  });
  const handler = jest.fn();

  createPushService().onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ id: 'one', ...CONTENT });
});

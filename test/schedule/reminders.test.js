import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createFakeLinks } from '../../dev/links.fake';
import { createFakePushService } from '../../dev/push.fake';
import { buildCampaign, CAMPAIGN_ID } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';
import { buildScheduledSession, getButton, openSchedule } from './openSchedule';

const findCallList = () => screen.findByRole('heading', { name: 'Labor leaders' });
const getShownNotifications = (pushService) => pushService.store.getState().notifications;

function buildReminder({ id: sessionId, campaignId, title }) {
  const reminderId = randomUUID();
  return {
    id: reminderId,
    title,
    body: 'Call time starts in 10 minutes.',
    data: { reminderId, campaignId, sessionId },
  };
}

function arrangeReminder(pushOptions) {
  const session = buildScheduledSession();
  const api = createApi({ sessions: [session] });
  const notification = buildReminder(session);
  const emitReminder = () => act(async () => api.emitEvent({ type: 'reminder.due', notification }));
  return { api, session, notification, emitReminder, pushService: createFakePushService(pushOptions) };
}

async function signIn(user, api) {
  await user.paste(screen.getByLabelText('Email'), api.records.user.email);
  await user.paste(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(getButton('Sign in'));
}

async function returnToApp() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('the device token', () => {
  it('is sent at launch if permission was granted', async () => {
    const { api, pushService } = arrangeReminder();
    await renderApp(api, { adapters: { pushService } });

    expect(api.getRequests('savePushToken')).toMatchObject([
      { body: { token: 'fake-device-token', platform: 'ios' } },
    ]);
  });

  it('is sent once the user turns reminders on from Home', async () => {
    const { api, pushService } = arrangeReminder({ permission: 'undetermined' });
    api.records.home.hasCalls = true;
    const { user } = await renderApp(api, { adapters: { pushService } });
    expect(pushService.registrations).toEqual([]);

    await user.press(getButton('Turn on reminders'));

    expect(api.getRequests('savePushToken')).toHaveLength(1);
  });

  it('is removed from the server if permission was withdrawn', async () => {
    const { api, pushService } = arrangeReminder({ permission: 'denied' });
    await renderApp(api, { adapters: { pushService } });

    expect(api.getRequests('deletePushToken')).toHaveLength(1);
  });

  it('is invalidated on the phone by an offline sign-out', async () => {
    const { api, pushService } = arrangeReminder();
    const { user, setOnline } = await renderApp(api, { adapters: { pushService } });
    await setOnline(false);
    await openSidebarItem(user, 'Settings');
    await user.press(screen.getAllByRole('button', { name: 'Sign out' })[0]);

    await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByRole('button', { name: 'Sign in' });

    expect(pushService.isRegistered()).toBe(false);
  });
});

describe('a reminder', () => {
  it('shows once if it arrives over the socket and as a push', async () => {
    const { api, pushService, notification, emitReminder } = arrangeReminder();
    await renderApp(api, { adapters: { pushService } });

    await emitReminder();
    pushService.receivePush(notification);

    expect(getShownNotifications(pushService)).toEqual([notification]);
  });

  it('shows if it arrives only as a push', async () => {
    const { api, pushService, notification } = arrangeReminder();
    await renderApp(api, { adapters: { pushService } });

    pushService.receivePush(notification);

    expect(getShownNotifications(pushService)).toEqual([notification]);
  });

  it('does not show again when it is resent after a restart', async () => {
    const { api, pushService, emitReminder } = arrangeReminder();
    const { restartApp } = await renderApp(api, { adapters: { pushService } });
    await emitReminder();
    await restartApp();

    await emitReminder();

    expect(getShownNotifications(pushService)).toHaveLength(1);
  });

  it('shows in the app if notifications are denied', async () => {
    const { api, pushService, emitReminder } = arrangeReminder({ permission: 'denied' });
    await renderApp(api, { adapters: { pushService } });

    await emitReminder();

    expect(screen.getByText('Labor leaders: Call time starts in 10 minutes.')).toBeOnTheScreen();
  });
});

describe('the session opens', () => {
  it('from a tap while the app is running', async () => {
    const { api, pushService, notification } = arrangeReminder();
    await renderApp(api, { adapters: { pushService } });

    await act(async () => pushService.openNotification(notification));

    expect(await findCallList()).toBeOnTheScreen();
  });

  it('from a tap that launches the app', async () => {
    const { api, pushService, notification } = arrangeReminder();
    pushService.openNotification(notification);

    await renderApp(api, { adapters: { pushService } });

    expect(await findCallList()).toBeOnTheScreen();
  });

  it('after signing in', async () => {
    const { api, pushService, notification } = arrangeReminder();
    pushService.openNotification(notification);
    const { user } = await renderApp(api, {
      isSignedIn: false,
      isCampaignSelected: false,
      adapters: { pushService },
    });

    await signIn(user, api);

    expect(await findCallList()).toBeOnTheScreen();
  });

  it('in another campaign', async () => {
    const { api, pushService, notification } = arrangeReminder();
    const otherCampaign = buildCampaign({ id: randomUUID(), name: 'Friends of the Library' });
    api.records.campaigns.unshift(otherCampaign);
    const { user } = await renderApp(api, { adapters: { pushService } });

    await act(async () => pushService.openNotification(notification));
    await findCallList();
    await user.press(getButton('Back'));

    expect(screen.getByRole('heading', { name: api.records.campaigns[1].name })).toBeOnTheScreen();
  });

  it('from a pledgeline:// link', async () => {
    const { api, session } = arrangeReminder();
    const links = createFakeLinks(`pledgeline://campaigns/${CAMPAIGN_ID}/sessions/${session.id}`);

    await renderApp(api, { adapters: { links } });

    expect(await findCallList()).toBeOnTheScreen();
  });
});

it("explains a link to someone else's campaign", async () => {
  const { adapters } = await renderApp(createApi());

  await act(async () =>
    adapters.links.openUrl(`pledgeline://campaigns/${randomUUID()}/sessions/${randomUUID()}`),
  );

  expect(await screen.findByText("That session isn't in any of your campaigns.")).toBeOnTheScreen();
});

describe('the "Reminders are off" banner', () => {
  const openScheduleWith = (pushOptions) =>
    openSchedule([], { adapters: { pushService: createFakePushService(pushOptions) } });

  it('opens the system settings', async () => {
    const { user, adapters } = await openScheduleWith({ permission: 'denied' });

    await user.press(getButton('Open settings'));

    expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('appears when the prompt is refused', async () => {
    const { user } = await openScheduleWith({ permission: 'undetermined', promptAnswer: 'denied' });

    await user.press(getButton('Turn on reminders'));

    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it('disappears on return if permission was granted meanwhile', async () => {
    const { adapters } = await openScheduleWith({ permission: 'denied' });
    adapters.pushService.store.setState({ permission: 'granted' });

    await returnToApp();

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

describe('notification settings', () => {
  async function turnOffCalendarEmails(api) {
    const { user } = await renderApp(api);
    await openSidebarItem(user, 'Settings');
    await user.press(getButton('Notifications'));
    const toggle = await screen.findByLabelText('Calendar invitations');
    fireEvent(toggle, 'valueChange', false);
    await advanceTime(10);
  }

  it('save a toggle', async () => {
    const api = createApi();

    await turnOffCalendarEmails(api);

    expect(api.getRequests('updateNotificationSettings')).toMatchObject([
      { body: { isCalendarEmailEnabled: false } },
    ]);
  });

  it('restore a toggle that could not be saved', async () => {
    const api = createApi();
    api.fail('updateNotificationSettings', 500, 'internal_error');

    await turnOffCalendarEmails(api);

    expect(screen.getByText(/^Not saved\./)).toBeOnTheScreen();
    // The native switch's prop is `value` on iOS and `on` on Android.
    const { value, on } = screen.getByLabelText('Calendar invitations').props;
    expect(value ?? on).toBe(true);
  });
});

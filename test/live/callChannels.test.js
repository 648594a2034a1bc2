import { screen } from '@testing-library/react-native';
import { createSessionApi, getButton, getOption, openDialer, waitForStep } from '../dialer/dialerSupport';
import { emitEvent } from './liveSupport';

const USER_E164 = '+13125550177';

async function openCallSettings(recordFields) {
  const app = await openDialer(createSessionApi(recordFields));
  await app.pressButton(/^How you call/);
  return app;
}

async function openDialerWithChannel(label) {
  const app = await openCallSettings({ userPhone: { e164: USER_E164 } });
  await app.selectOption(label);
  await app.pressButton('Back');
  return app;
}

it('keeps the choice after a restart', async () => {
  const { restartApp, pressButton } = await openDialerWithChannel(/My phone's dialer/);
  await restartApp();
  await waitForStep();

  await pressButton('Start call time');

  expect(getButton("How you call: My phone's dialer")).toBeOnTheScreen();
});

it("opens the phone's dialer when it is chosen", async () => {
  const { adapters, pressButton } = await openDialerWithChannel(/My phone's dialer/);

  await pressButton('Call');

  expect(adapters.phoneDialer.openDialer).toHaveBeenCalledTimes(1);
});

it("allows only the phone's dialer without telephony", async () => {
  await openCallSettings({ capabilities: { hasTelephony: false } });

  expect(getOption(/My phone's dialer/)).toBeChecked();
  expect(getOption(/Ring my phone/)).toBeDisabled();
});

describe('Ring my phone', () => {
  async function openPhoneCall() {
    const app = await openDialerWithChannel(/Ring my phone/);
    await app.pressButton('Call');
    await app.updateAttempt({ state: 'connected', connectedAt: new Date().toISOString() });
    return app;
  }

  it('is selected once the number is verified', async () => {
    const { api, selectOption, enterText, pressButton } = await openCallSettings();
    api.respondWith('placePhoneCodeCall', () => undefined);
    api.respondWith('verifyUserPhone', () => ({ e164: USER_E164 }));
    await selectOption(/Ring my phone/);
    enterText('Your phone number', '312 555 0177');
    await pressButton('Call me');

    enterText(/code/i, '123456');
    await waitForStep();

    expect(api.getRequests('placePhoneCodeCall')).toMatchObject([{ body: { phone: USER_E164 } }]);
    expect(getOption(/Ring my phone/)).toBeChecked();
  });

  it('is deselected when the number is removed', async () => {
    const { api, selectOption, pressButton } = await openCallSettings({ userPhone: { e164: USER_E164 } });
    api.respondWith('deleteUserPhone', () => undefined);
    await selectOption(/Ring my phone/);

    await pressButton(/Remove this number/);
    await pressButton('Remove number');

    expect(getOption(/In the app/)).toBeChecked();
  });

  it('asks the user to answer, and connects no audio in the app', async () => {
    const { adapters, pressButton } = await openDialerWithChannel(/Ring my phone/);

    await pressButton('Call');

    expect(screen.getByText('Answer your phone and press a key')).toBeOnTheScreen();
    expect(adapters.callAudio.state.audio).toBeNull();
  });

  it('mutes through the server', async () => {
    const { api, user } = await openPhoneCall();

    await user.press(screen.getByRole('switch', { name: 'Mute' }));

    expect(api.records.attempts[0].isCallerMuted).toBe(true);
    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
  });

  it('continues the call after a loss of data and a restart', async () => {
    const { api, setOnline, restartApp } = await openPhoneCall();
    await setOnline(false);
    await restartApp();

    await setOnline(true);
    await waitForStep();

    expect(screen.getByRole('timer')).toBeOnTheScreen();
    expect(api.getRequests('hangUpAttempt')).toEqual([]);
  });

  it('warns that an offline End leaves the contact connected', async () => {
    const { setOnline, pressButton } = await openPhoneCall();
    await setOnline(false);

    await pressButton('End call');

    expect(screen.getByText('Miriam may still hear you')).toBeOnTheScreen();
  });

  it('hangs up the line that stays open between calls', async () => {
    const { api, pressButton } = await openDialerWithChannel(/Ring my phone/);
    api.records.line.isOpen = true;
    await emitEvent(api, { type: 'line.changed' });

    await pressButton('Hang up my phone');

    expect(api.records.line.isOpen).toBe(false);
    expect(screen.queryByText('Your phone is on the line')).toBeNull();
  });
});

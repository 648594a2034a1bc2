import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createSessionApi,
  getButton,
  getSavedResults,
  openResult,
  queryHeading,
  TWO_PHONES,
  waitForStep,
} from './dialerSupport';

it('saves the ask as the pledge, dated today, without notes', async () => {
  const { api, pressButton } = await openResult('Pledged');

  await pressButton('Save & next');

  expect(getSavedResults(api)).toEqual([
    {
      callId: api.records.calls[0].id,
      outcome: 'pledged',
      pledgeCents: 350_000,
      pledgeDate: '2031-06-11',
      isPaid: false,
      e164: '+13125550142',
      startedAt: expect.stringMatching(/^2031-06-11T19:00/),
    },
  ]);
});

it('plays a haptic for a pledge', async () => {
  const { adapters, pressButton } = await openResult('Pledged');

  await pressButton('Save & next');

  expect(adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('records a gift that was made on the call', async () => {
  const { api, turnOnSwitch, pressButton } = await openResult('Pledged');
  turnOnSwitch('Gave on the call');

  await pressButton('Save & next');

  expect(getSavedResults(api)).toMatchObject([{ isPaid: true }]);
});

it.each([
  ['0', 'Enter an amount greater than $0.'],
  ['100,000.01', 'The most you can enter is $100,000.'],
])('refuses the amount %s', async (amountText, message) => {
  const { api, enterText, pressButton } = await openResult('Pledged');
  enterText('Pledge amount', amountText);

  await pressButton('Save & next');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getSavedResults(api)).toEqual([]);
});

it('warns of an amount over the ask', async () => {
  const { enterText } = await openResult('Pledged');

  enterText('Pledge amount', '35000');

  expect(screen.getByText(/more than the \$3,500 ask/)).toBeOnTheScreen();
});

it('saves once for a double tap', async () => {
  const { api } = await openResult('Pledged');
  const button = getButton('Save & next');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForStep();

  expect(getSavedResults(api)).toHaveLength(1);
});

it('keeps the form open if the device cannot store the result', async () => {
  const { pressButton } = await openResult('Pledged');
  const setItem = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('disk full'));

  await pressButton('Save & next');
  AsyncStorage.setItem.mockImplementation(setItem);

  expect(queryHeading('How did it go?')).toBeOnTheScreen();
});

it('keeps the form across a kill', async () => {
  const { enterText, restartApp } = await openResult('Pledged');
  enterText('Pledge amount', '750');

  await restartApp();
  await waitForStep();

  expect(screen.getByLabelText('Pledge amount')).toHaveDisplayValue('750');
});

describe('with an open pledge', () => {
  const openPledge = {
    id: '33333333-3333-4333-8333-333333333333',
    amountCents: 200_000,
    balanceCents: 50_000,
    dueDate: '2031-07-01',
  };
  const openPledgeResult = () =>
    openResult('Pledged', createSessionApi({ call: { contact: { openPledge } } }));

  it('updates that pledge by default', async () => {
    const { api, pressButton } = await openPledgeResult();

    await pressButton('Save & next');

    expect(getSavedResults(api)).toMatchObject([
      { pledgeId: openPledge.id, pledgeCents: 200_000, pledgeDate: '2031-07-01' },
    ]);
  });

  it('records a new pledge on request', async () => {
    const { api, selectOption, pressButton } = await openPledgeResult();
    await selectOption('New pledge');

    await pressButton('Save & next');

    expect(getSavedResults(api)).toMatchObject([{ pledgeCents: 350_000 }]);
    expect(getSavedResults(api)[0]).not.toHaveProperty('pledgeId');
  });

  it('refuses a total below what is already paid', async () => {
    const { enterText, pressButton } = await openPledgeResult();
    enterText('Pledge amount', '500');

    await pressButton('Save & next');

    expect(screen.getByText(/\$1,500 of this pledge is already paid/)).toBeOnTheScreen();
  });
});

describe('a callback', () => {
  it('needs a time', async () => {
    const { pressButton } = await openResult('Call back');

    await pressButton('Save & next');

    expect(screen.getByText('Pick when to call back.')).toBeOnTheScreen();
  });

  it('cannot be in the past', async () => {
    const { selectOption, pressButton } = await openResult('Call back');
    await selectOption('Tomorrow');
    fireEvent(screen.getByLabelText('Callback date'), 'change', new Date('2031-06-10T15:00:00Z'));

    await pressButton('Save & next');

    expect(screen.getByText("Pick a time that hasn't passed.")).toBeOnTheScreen();
  });

  it("can be added to another outcome, in the campaign's time zone", async () => {
    const { api, turnOnSwitch, selectOption, pressButton } = await openResult('Voicemail');
    turnOnSwitch('Add a callback');
    await selectOption('Tomorrow');

    await pressButton('Save & next');

    expect(getSavedResults(api)).toMatchObject([
      { outcome: 'voicemail', callbackAt: '2031-06-12T15:00:00.000Z' },
    ]);
  });
});

it('sends Do not call again even if the result is refused', async () => {
  const { api, turnOnSwitch, pressButton } = await openResult('Refused');
  api.fail('saveResult', 404, 'not_found');
  turnOnSwitch('Do not call again');

  await pressButton('Save & next');

  expect(api.getRequests('markDoNotCall')).toMatchObject([{ id: api.records.calls[0].contactId }]);
});

it('drops Do not call again when the outcome changes to a pledge', async () => {
  const { api, turnOnSwitch, selectOption, pressButton } = await openResult('Declined');
  turnOnSwitch('Do not call again');
  await selectOption('Pledged');

  await pressButton('Save & next');

  expect(api.getRequests('markDoNotCall')).toEqual([]);
});

it("offers the contact's next number after a wrong number", async () => {
  const { pressButton } = await openResult(
    'Wrong number',
    createSessionApi({ call: { contact: { phones: TWO_PHONES } } }),
  );

  await pressButton(/Save & try Work/);

  expect(queryHeading('Miriam Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Work · (312) 555-0178')).toBeOnTheScreen();
});

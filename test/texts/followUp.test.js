import { screen } from '@testing-library/react-native';
import { createSessionApi, getSavedResults, openResult, waitForStep } from '../dialer/dialerSupport';
import { getBodies, TEMPLATES } from './textSupport';

const SWITCH_LABEL = 'Send a follow-up text';

const createApi = (fields) => createSessionApi({ textTemplates: TEMPLATES, ...fields });

it('previews the follow-up, and sends none while it is off', async () => {
  const { api, pressButton } = await openResult('Pledged', createApi());
  expect(screen.getByText('Miriam, thanks for $3,500!')).toBeOnTheScreen();

  await pressButton('Save & next');

  expect(getBodies(api, 'sendCallText')).toEqual([]);
});

it('sends the previewed text with Save & next', async () => {
  const { api, pressButton, turnOnSwitch } = await openResult('Pledged', createApi());

  turnOnSwitch(SWITCH_LABEL);
  await waitForStep();
  await pressButton('Save & next');

  expect(getBodies(api, 'sendCallText')).toMatchObject([{ body: 'Miriam, thanks for $3,500!' }]);
});

it('sends a text that was switched on before the connection was lost', async () => {
  const { api, pressButton, setOnline, turnOnSwitch } = await openResult('Pledged', createApi());
  turnOnSwitch(SWITCH_LABEL);
  await setOnline(false);
  await pressButton('Save & next');

  await setOnline(true);
  await waitForStep();

  expect(getBodies(api, 'sendCallText')).toMatchObject([{ body: 'Miriam, thanks for $3,500!' }]);
});

it('offers no text to a number that is marked as wrong', async () => {
  await openResult('No answer', createApi({ call: { contact: { phones: [{ isWrongNumber: true }] } } }));

  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
});

it('switches off when the outcome changes', async () => {
  const { api, pressButton, selectOption, turnOnSwitch } = await openResult('Pledged', createApi());

  turnOnSwitch(SWITCH_LABEL);
  await selectOption('No answer');
  await pressButton('Save & next');

  expect(getBodies(api, 'sendCallText')).toEqual([]);
});

it('saves the result and moves on if the text is refused', async () => {
  const { api, pressButton, turnOnSwitch } = await openResult('No answer', createApi());
  api.fail('sendCallText', 409, 'do_not_call');

  turnOnSwitch(SWITCH_LABEL);
  await waitForStep();
  await pressButton('Save & next');

  expect(getBodies(api, 'sendCallText')).toHaveLength(1);
  expect(getSavedResults(api)).toMatchObject([{ outcome: 'no_answer' }]);
  expect(screen.getByRole('heading', { name: 'Daniel Brandt' })).toBeOnTheScreen();
});

it('opens the same text in the mail app', async () => {
  const api = createApi({ call: { contact: { email: 'miriam@example.com' } } });
  const { adapters, pressButton } = await openResult('No answer', api);

  await pressButton('Open as an email');

  expect(adapters.mailComposer.openDraft).toHaveBeenCalledWith(
    expect.objectContaining({ to: 'miriam@example.com', body: 'Sorry I missed you, Miriam.' }),
  );
});

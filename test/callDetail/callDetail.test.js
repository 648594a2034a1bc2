import { screen } from '@testing-library/react-native';
import { buildAttempt } from '../../dev/records.fake';
import { getButton, getListedNames } from '../callList/openCallList';
import { advanceTime } from '../support/renderApp';
import { openCallDetail, publishChange } from './openCallDetail';

const RECORD_ID = '44444444-4444-4444-8444-444444444444';

function addPledgeAttempt({ records }) {
  const fields = {
    outcome: 'pledged',
    pledgeCents: 250_000,
    pledgeDate: '2031-06-20',
    notes: 'By check',
    revision: 1,
  };
  records.attempts.push(buildAttempt(records.calls[1], fields));
}

it("shows the call's index in its session", async () => {
  await openCallDetail();

  expect(screen.getByRole('heading', { name: 'Call 2 of 2' })).toBeOnTheScreen();
});

it('shows the balance of an open pledge', async () => {
  const openPledge = { id: RECORD_ID, amountCents: 250_000, balanceCents: 150_000, dueDate: '2031-06-20' };

  await openCallDetail({ contact: { openPledge } });

  expect(screen.getByText('Open pledge: $1,500 still to come')).toBeOnTheScreen();
});

it('lists a result with its amount, date, caller and notes', async () => {
  await openCallDetail({}, { arrangeApi: addPledgeAttempt });

  expect(getButton(/^Pledged \$2,500/)).toHaveTextContent(/Today, 2:00 PM.* · Elena Alvarez.*By check/);
});

it('opens a result for correction', async () => {
  const { user } = await openCallDetail({}, { arrangeApi: addPledgeAttempt });

  await user.press(getButton(/^Pledged \$2,500/));

  expect(await screen.findByDisplayValue('By check')).toBeOnTheScreen();
});

it('lists a result that was logged offline as not sent', async () => {
  const { user, setOnline } = await openCallDetail();
  await setOnline(false);
  await user.press(getButton('Log a result'));
  await user.press(screen.getByRole('radio', { name: 'Declined' }));
  // The Result page ignores Save just after it opens.
  await advanceTime(1000);

  await user.press(getButton('Save'));
  await advanceTime(10);

  expect(await screen.findByRole('button', { name: /^Declined/ })).toHaveTextContent(/Not sent yet/);
});

it('shows the last result when the history cannot be loaded', async () => {
  const startedAt = new Date().toISOString();
  const lastResult = {
    attemptId: RECORD_ID,
    outcome: 'declined',
    pledgeCents: null,
    isNewPledge: false,
    notes: '',
    startedAt,
  };
  const arrangeApi = (api) => api.fail('listContactAttempts', 500, 'internal_error');

  await openCallDetail({ contact: { lastResult } }, { arrangeApi });

  expect(screen.getByText('Declined')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't load the full history")).toBeOnTheScreen();
});

it('disables Call after "Do not call" is confirmed', async () => {
  const { user } = await openCallDetail();
  await user.press(getButton('Do not call'));

  await user.press(getButton('Stop calling'));

  expect(await screen.findByText('Miriam is on the do-not-call list.')).toBeOnTheScreen();
  expect(getButton('Call')).toBeDisabled();
});

it('disables Call without a usable number', async () => {
  await openCallDetail({ contact: { phones: [{ isWrongNumber: true }] } });

  expect(screen.getByText(/^No working number\. /)).toBeOnTheScreen();
  expect(getButton('Call')).toBeDisabled();
});

it('disables Call without a connection', async () => {
  const { setOnline } = await openCallDetail();

  await setOnline(false);

  expect(getButton('Call')).toBeDisabled();
});

it('offers to put back a call that was skipped', async () => {
  const { user } = await openCallDetail();

  await user.press(getButton('Skip this call'));

  expect(await screen.findByRole('button', { name: 'Put back' })).toBeOnTheScreen();
});

it('returns to the list with Undo after a deletion', async () => {
  const { user } = await openCallDetail();

  await user.press(getButton('Delete this call'));
  await advanceTime(10);

  expect(getListedNames()).toEqual(['Ana Ruiz']);
  expect(getButton('Undo')).toBeOnTheScreen();
});

it('says so when the call is deleted on another device', async () => {
  const { api, call } = await openCallDetail();

  api.records.calls.pop();
  await publishChange(api, call);

  expect(screen.getByText('This call is gone')).toBeOnTheScreen();
});

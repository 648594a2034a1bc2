import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getButton, getRow } from '../callList/openCallList';
import { advanceTime } from '../support/renderApp';
import { editField, getRequestBodies, openCallDetail, publishChange } from './openCallDetail';

const typeNotes = (user, text) => user.type(screen.getByLabelText('Prep notes'), text, { skipBlur: true });

it.each([
  ['Ask', '2,500', 'updateCall', { askCents: 250_000 }],
  ['Ask', '', 'updateCall', { askCents: null }],
  ['Prep notes', 'Clinic bill ', 'updateCall', { prepNotes: 'Clinic bill' }],
  ['Giving history', '$500 in May', 'updateContact', { historyText: '$500 in May' }],
  ['First name', 'Mira', 'updateContact', { firstName: 'Mira' }],
  ['Last name', 'Lane', 'updateContact', { lastName: 'Lane' }],
  ['Email', 'mira@example.com', 'updateContact', { email: 'mira@example.com' }],
  ['Employer', '', 'updateContact', { employer: null }],
  ['Occupation', 'Attorney', 'updateContact', { occupation: 'Attorney' }],
  ['City', 'Evanston', 'updateContact', { city: 'Evanston' }],
  ['State', 'IL', 'updateContact', { state: 'IL' }],
])('patches only %s when it is left with "%s"', async (label, text, operationId, expectedPatch) => {
  const { api, user } = await openCallDetail({ contact: { employer: 'Okafor & Lane' } });

  await editField(user, label, text);

  expect(getRequestBodies(api, operationId)).toEqual([expectedPatch]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('saves the priority on a tap', async () => {
  const { api, user } = await openCallDetail();

  await user.press(screen.getByRole('radio', { name: 'High' }));

  expect(getRequestBodies(api, 'updateCall')).toEqual([{ priority: 'high' }]);
});

it('saves the chosen time zone', async () => {
  const { api, user } = await openCallDetail();
  await user.press(getButton(/^Time zone/));

  await user.press(screen.getByRole('radio', { name: /^Pacific/ }));

  expect(getRequestBodies(api, 'updateContact')).toEqual([{ timeZone: 'America/Los_Angeles' }]);
});

it('sends nothing for an unchanged value', async () => {
  const { api, user } = await openCallDetail();

  await editField(user, 'First name', 'Miriam');

  expect(api.getRequests('updateContact')).toEqual([]);
});

it.each([
  ['Ask', '250000', 'The most you can enter is $100,000.'],
  ['Email', 'miriam@', 'Enter an email address like name@example.com.'],
  ['Last name', '', 'This is required.'],
  ['Mobile', '555-0142', 'Enter a full phone number with its area code.'],
])('keeps an invalid %s with its error and sends nothing', async (label, text, expectedError) => {
  const { api, user } = await openCallDetail();

  await editField(user, label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect([...api.getRequests('updateCall'), ...api.getRequests('updateContact')]).toEqual([]);
});

it('still has an invalid value when the page is opened again', async () => {
  const { user } = await openCallDetail();
  await editField(user, 'Email', 'miriam@');

  await user.press(getButton('Back'));
  await user.press(getRow('Miriam Okafor'));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('miriam@');
});

it('saves a focused field once when the user leaves the page', async () => {
  const { api, user } = await openCallDetail();
  await typeNotes(user, 'Clinic');

  await user.press(getButton('Back'));
  await advanceTime(10);

  expect(getRequestBodies(api, 'updateCall')).toEqual([{ prepNotes: 'Clinic' }]);
});

it('saves a focused field when the user leaves the app', async () => {
  AppState.addEventListener.mockClear();
  const { api, user } = await openCallDetail();
  await typeNotes(user, 'Clinic');

  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await advanceTime(10);

  expect(getRequestBodies(api, 'updateCall')).toEqual([{ prepNotes: 'Clinic' }]);
});

it('applies a change from another device to every field but the one being typed in', async () => {
  const { api, user, call } = await openCallDetail();
  await typeNotes(user, 'Mine');

  Object.assign(call, { prepNotes: 'Theirs', askCents: 50_000 });
  await publishChange(api, call);

  expect(screen.getByLabelText('Ask')).toHaveDisplayValue('$500');
  expect(screen.getByLabelText('Prep notes')).toHaveDisplayValue('Mine');
});

import { screen } from '@testing-library/react-native';
import { getButton } from '../callList/openCallList';
import { advanceTime } from '../support/renderApp';
import { editField, getRequestBodies, openCallDetail, publishChange, TWO_PHONES } from './openCallDetail';

const [MOBILE, WORK] = TWO_PHONES;

const openWithPhones = (phones) => openCallDetail({ contact: { phones } });

async function choosePhoneOption(user, optionName) {
  await user.press(getButton('Options for (312) 555-0178'));
  await user.press(getButton(optionName));
  await advanceTime(10);
}

it('adds a number', async () => {
  const { call, user } = await openWithPhones([MOBILE]);

  await editField(user, 'Another number', '312.555.0199 x12');

  expect(call.contact.phones).toMatchObject([MOBILE, { e164: '+13125550199', extension: '12' }]);
});

it('refuses a number that is already listed', async () => {
  const { user } = await openWithPhones([MOBILE]);

  await editField(user, 'Another number', '3125550142');

  expect(screen.getByRole('alert')).toHaveTextContent('This number is already listed.');
});

it('keeps the label and the index of an edited number', async () => {
  const { call, user } = await openWithPhones(TWO_PHONES);

  await editField(user, 'Mobile', '3125550199');

  expect(call.contact.phones).toMatchObject([{ label: 'Mobile', e164: '+13125550199' }, WORK]);
});

it('changes a label', async () => {
  const { user } = await openWithPhones(TWO_PHONES);

  await choosePhoneOption(user, 'Label as Home');

  expect(screen.getByLabelText('Home')).toHaveDisplayValue('(312) 555-0178');
});

it('removes a number after confirmation', async () => {
  const { api, user } = await openWithPhones(TWO_PHONES);
  await choosePhoneOption(user, 'Remove number');

  await user.press(getButton('Remove'));

  expect(getRequestBodies(api, 'updateContact')).toEqual([{ phones: [{ ...MOBILE, extension: null }] }]);
});

it('does not remove the only number', async () => {
  const { user } = await openWithPhones([WORK]);

  await user.press(getButton('Options for (312) 555-0178'));

  expect(getButton(/^Remove number/)).toBeDisabled();
});

it('enables Call once a wrong number is unflagged', async () => {
  const { user } = await openWithPhones([{ ...WORK, isWrongNumber: true }]);

  await choosePhoneOption(user, /^This number is correct/);

  expect(getButton('Call')).toBeEnabled();
});

it('dials the chosen number', async () => {
  const { api, user } = await openWithPhones(TWO_PHONES);
  await user.press(screen.getByRole('radio', { name: 'Dial (312) 555-0178' }));

  await user.press(getButton('Call'));
  await advanceTime(100);

  expect(getRequestBodies(api, 'dialCall')).toMatchObject([{ e164: WORK.e164 }]);
});

it('keeps a number that is being typed when another device removes it', async () => {
  const { api, call, user } = await openWithPhones(TWO_PHONES);
  await user.type(screen.getByLabelText('Work'), ' x1', { skipBlur: true });

  call.contact.phones.pop();
  await publishChange(api, call);

  expect(screen.getByLabelText('Work')).toHaveDisplayValue('(312) 555-0178 x1');
});

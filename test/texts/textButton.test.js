import { screen } from '@testing-library/react-native';
import { openCallDetail } from '../callDetail/openCallDetail';
import { getButton } from '../callList/openCallList';

it('is disabled with no connection', async () => {
  const { setOnline } = await openCallDetail();

  await setOnline(false);

  expect(getButton('Text')).toBeDisabled();
});

it("is disabled with the reason if the campaign's number is not routed", async () => {
  const status = { unavailableReason: 'number_not_routed', unreadCount: 0 };
  await openCallDetail({}, { arrangeApi: (api) => api.respondWith('getTextingStatus', () => status) });

  expect(getButton('Text')).toBeDisabled();
  expect(screen.getByText(/Texting isn't set up for the campaign's number/)).toBeOnTheScreen();
});

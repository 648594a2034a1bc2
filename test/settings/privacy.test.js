import { screen } from '@testing-library/react-native';
import privacyManifest from '../../privacyManifest';
import { createApi, openSidebarItem, renderApp } from '../support/renderApp';

it.each([
  ['Name', 'NSPrivacyCollectedDataTypeName'],
  ['Email address', 'NSPrivacyCollectedDataTypeEmailAddress'],
  ['Phone number', 'NSPrivacyCollectedDataTypePhoneNumber'],
])('lists "%s" on the Privacy page and declares it as linked to the user', async (title, dataType) => {
  const { user } = await renderApp(createApi());
  await openSidebarItem(user, 'Settings');
  await user.press(screen.getByRole('button', { name: 'Privacy' }));

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataType: dataType, NSPrivacyCollectedDataTypeLinked: true }),
  );
});

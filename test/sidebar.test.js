import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { createApi, renderApp } from './support/renderApp';

async function openSidebar(role) {
  const { user } = await renderApp(createApi({ role }));
  await user.press(screen.getByRole('button', { name: 'Open menu' }));
  return user;
}

it.each([
  ['owner', true],
  ['staff', false],
  ['principal', false],
])('for the role %s, listing Team is %s', async (role, isListed) => {
  await openSidebar(role);

  expect(screen.queryByRole('button', { name: 'Team' }) !== null).toBe(isListed);
});

it('hides Import from a principal', async () => {
  await openSidebar('principal');

  expect(screen.getByRole('button', { name: 'Schedule' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import a CSV' })).toBeNull();
});

it('makes the status bar light over the open sidebar', async () => {
  await openSidebar('staff');

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe('light');
});

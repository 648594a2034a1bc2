import { screen } from '@testing-library/react-native';
import { buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

export const getButton = (name) => screen.getByRole('button', { name });

/** Returns a session tomorrow from 10:00 to 11:00 in Chicago. */
export function buildScheduledSession(fields) {
  return buildSession({
    title: 'Labor leaders',
    status: 'scheduled',
    startAt: '2031-06-12T15:00:00.000Z',
    durationMin: 60,
    reminderOffsetsMin: [10],
    ...fields,
  });
}

/** Opens Schedule as the principal. Returns the result of `renderApp` with `api`. */
export async function openSchedule(sessions, { adapters, ...recordFields } = {}) {
  const api = createApi({ sessions, ...recordFields });
  const app = await renderApp(api, { adapters });
  await openSidebarItem(app.user, 'Schedule');
  await advanceTime(10);
  return { ...app, api };
}

export async function pressSessionAction(user, actionName) {
  await user.press(getButton('Options for Labor leaders'));
  await user.press(getButton(actionName));
}

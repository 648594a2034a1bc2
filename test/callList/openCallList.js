import { screen } from '@testing-library/react-native';
import { buildCall, buildSession } from '../../dev/records.fake';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const STATUS_PATTERN = '(To call|In progress|Done|Voicemail|Skipped|Not reached|Do not call)';

export const getButton = (name) => screen.getByRole('button', { name });

export const getRow = (name) => getButton(new RegExp(`^${name}, .*${STATUS_PATTERN}$`));

export function getListedNames() {
  const rows = screen.queryAllByRole('button', { name: new RegExp(`, ${STATUS_PATTERN}$`) });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

/** Builds a call from `{ name, contact, ...callFields }`. */
export function buildNamedCall({ name, contact, ...fields }) {
  const [firstName, lastName] = name.split(' ');
  return buildCall({ ...fields, contact: { firstName, lastName, ...contact } });
}

/**
 * Opens a session with a call for each of `callDescriptions` (see `buildNamedCall`). `arrangeApi(api)` runs
 * before the launch. Returns the result of `renderApp` with `api`, `session` and `calls`.
 */
export async function openCallList(callDescriptions, { role, arrangeApi } = {}) {
  const session = buildSession();
  const calls = callDescriptions.map((fields) => buildNamedCall({ sessionId: session.id, ...fields }));
  const sessions = [session, buildSession({ title: 'Labor leaders', status: 'scheduled' })];
  const api = createApi({ role, sessions, calls: [...calls] });
  arrangeApi?.(api);
  const app = await renderApp(api);
  await openSidebarItem(app.user, 'Schedule');
  await advanceTime(10);
  await app.user.press(screen.getAllByRole('button', { name: /^End-of-quarter push,/ }).at(-1));
  await advanceTime(10);
  return { ...app, api, session, calls };
}

import { act, screen } from '@testing-library/react-native';
import { CAMPAIGN_ID } from '../../dev/records.fake';
import { advanceTime, openSidebarItem } from '../support/renderApp';
import { buildScheduledSession, getButton, openSchedule, pressSessionAction } from './openSchedule';

const getDay = (name) => screen.getByRole('radio', { name });
const queryItem = (title) => screen.queryByRole('button', { name: `Options for ${title}` });

describe('the week strip', () => {
  it("counts a session on its day in the campaign's time zone", async () => {
    await openSchedule([buildScheduledSession({ startAt: '2031-06-13T03:00:00.000Z' })]);

    expect(getDay('Thursday, June 12, 1 session')).toBeOnTheScreen();
  });

  it('does not count a cancelled session', async () => {
    await openSchedule([buildScheduledSession({ status: 'cancelled' })]);

    expect(getDay('Thursday, June 12, 0 sessions')).toBeOnTheScreen();
  });

  it("loads the previous week's finished sessions", async () => {
    const { user } = await openSchedule([
      buildScheduledSession({ status: 'done', startAt: '2031-06-03T15:00:00.000Z' }),
    ]);

    await user.press(getButton('Previous week'));

    expect(await screen.findByRole('button', { name: /^Labor leaders, Done/ })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    const { user } = await openSchedule([]);
    await user.press(getButton('Next week'));

    await user.press(getButton('Today'));

    expect(getDay(/^Today, Wednesday, June 11/)).toBeChecked();
  });

  it('starts the agenda at the selected day', async () => {
    const { user } = await openSchedule([buildScheduledSession()]);

    await user.press(getDay(/^Friday/));

    expect(queryItem('Labor leaders')).toBeNull();
  });
});

describe('the agenda', () => {
  it('keeps a session from an earlier week in view while it is open', async () => {
    await openSchedule([buildScheduledSession({ startAt: '2031-06-02T15:00:00.000Z' })]);

    expect(screen.getByText('Still open')).toBeOnTheScreen();
  });

  it('points out an overlap', async () => {
    await openSchedule([
      buildScheduledSession(),
      buildScheduledSession({ title: 'Lawyers', startAt: '2031-06-12T15:30:00.000Z' }),
    ]);

    expect(screen.getByText('Overlaps Lawyers')).toBeOnTheScreen();
  });

  it('shows the cached open sessions after a restart offline', async () => {
    const { user, setOnline, restartApp } = await openSchedule([buildScheduledSession()]);
    await advanceTime(5000);
    await setOnline(false);
    await restartApp();

    await openSidebarItem(user, 'Schedule');

    expect(await screen.findByRole('button', { name: 'Options for Labor leaders' })).toBeOnTheScreen();
  });

  it('shows a session that staff add, without a refresh', async () => {
    const { api } = await openSchedule([]);
    api.records.sessions.push(buildScheduledSession());

    await act(async () => api.emitEvent({ type: 'sessions.changed', campaignId: CAMPAIGN_ID }));

    expect(await screen.findByRole('button', { name: 'Options for Labor leaders' })).toBeOnTheScreen();
  });
});

describe('session actions', () => {
  it('cancel a session after a confirmation that names it', async () => {
    const { user } = await openSchedule([buildScheduledSession()]);
    await pressSessionAction(user, 'Cancel session');
    await screen.findByText('Cancel Labor leaders?');

    await user.press(getButton('Cancel session'));

    expect(await screen.findByRole('button', { name: /^Labor leaders, Cancelled/ })).toBeOnTheScreen();
  });

  it('keep the session if the user declines', async () => {
    const { api, user } = await openSchedule([buildScheduledSession()]);
    await pressSessionAction(user, 'Cancel session');

    await user.press(getButton('Keep it'));

    expect(api.getRequests('cancelSession')).toEqual([]);
  });

  it('report a refused cancellation', async () => {
    const { api, user } = await openSchedule([buildScheduledSession()]);
    api.fail('cancelSession', 409, 'session_finished');
    await pressSessionAction(user, 'Cancel session');

    await user.press(getButton('Cancel session'));

    expect(await screen.findByText('This session has already finished.')).toBeOnTheScreen();
  });

  it('carry the calls of a missed session forward', async () => {
    const missedSession = buildScheduledSession({
      startAt: '2031-06-11T15:00:00.000Z',
      callCount: 3,
      pendingCount: 3,
    });
    const { api, user } = await openSchedule([missedSession]);
    api.respondWith('carrySessionForward', () => buildScheduledSession({ title: 'Lawyers' }));
    await pressSessionAction(user, 'Carry unfinished calls forward');

    await user.press(getButton('Carry forward'));

    expect(await screen.findByText(/^Moved the calls to Lawyers \(Tomorrow/)).toBeOnTheScreen();
  });

  it('are disabled offline, with the reason', async () => {
    const { user, setOnline } = await openSchedule([buildScheduledSession()]);
    await setOnline(false);

    await user.press(getButton('Options for Labor leaders'));

    expect(getButton('Reschedule')).toBeDisabled();
    expect(getButton('Reschedule')).toHaveTextContent(/No connection/);
  });

  it("are in the call list's menu", async () => {
    const { user } = await openSchedule([buildScheduledSession()]);
    await user.press(screen.getAllByRole('button', { name: /^Labor leaders, Scheduled/ }).at(-1));
    await user.press(getButton('More actions'));

    await user.press(getButton('Edit session'));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Labor leaders');
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePushService } from '../../dev/push.fake';
import { buildScheduledSession, getButton, openSchedule, pressSessionAction } from './openSchedule';

const getLastBody = (api, operationId) => api.getRequests(operationId).at(-1).body;
const pickDate = (date) =>
  fireEvent(screen.getByLabelText('Start date'), 'change', new Date(`${date}T18:00:00Z`));

/** Picks `time` on the day that the time picker shows, as a system picker does. That day is in standard time. */
function pickTime(time) {
  const picker = screen.getByLabelText('Start time');
  fireEvent(picker, 'change', new Date(`${picker.props.children.slice(0, 10)}T${time}:00-06:00`));
}

async function openNewSession(sessions = [], options = {}) {
  const app = await openSchedule(sessions, options);
  await app.user.press(getButton('Schedule session'));
  await app.user.paste(screen.getByLabelText('Title'), 'Lawyers');
  return app;
}

describe('a new session', () => {
  it('sends the chosen reminders', async () => {
    const { api, user } = await openNewSession();

    await user.press(screen.getByRole('checkbox', { name: '1 hr' }));
    await user.press(screen.getByRole('checkbox', { name: '1 day' }));
    await user.press(getButton('Create session'));

    expect(getLastBody(api, 'createSession').reminderOffsetsMin).toEqual([1440, 10]);
  });

  it('keeps the time of day when the date crosses a daylight-saving change', async () => {
    const { api, user } = await openNewSession();

    pickTime('09:00');
    pickDate('2031-12-01');
    await user.press(getButton('Create session'));

    expect(getLastBody(api, 'createSession').startAt).toBe('2031-12-01T15:00:00.000Z');
  });

  it.each([
    ['a past start', '2031-06-11', '13:00', "Pick a time that hasn't passed."],
    ['a skipped time', '2032-03-14', '02:30', /^Clocks skip this time/],
  ])('shows a field error for %s and sends nothing', async (description, date, time, message) => {
    const { api, user } = await openNewSession();

    pickDate(date);
    pickTime(time);
    await user.press(getButton('Create session'));

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(api.getRequests('createSession')).toEqual([]);
  });

  it.each([
    ['10:30', true],
    ['11:00', false],
  ])('at %s warns of an overlap: %s', async (time, isWarningExpected) => {
    await openNewSession([buildScheduledSession()]);

    pickDate('2031-06-12');
    pickTime(time);

    expect(screen.queryByText('Overlaps Labor leaders') !== null).toBe(isWarningExpected);
  });

  it('says which reminder is too late to send', async () => {
    await openNewSession();

    pickTime('14:30');

    expect(screen.getByText('It starts too soon for a reminder 1 hr before.')).toBeOnTheScreen();
  });

  it("asks for notification permission when it is the user's own", async () => {
    const pushService = createFakePushService({ permission: 'undetermined' });
    const { user } = await openNewSession([], { adapters: { pushService } });

    await user.press(getButton('Create session'));
    await screen.findByRole('heading', { name: 'Lawyers' });

    expect(pushService.isRegistered()).toBe(true);
  });
});

describe('an existing session', () => {
  it.each([
    [12, 'Add about 18 more to fill 1 hr'],
    [28, 'Enough calls for 1 hr'],
    [50, 'More than enough for 1 hr'],
  ])('with %i calls says "%s"', async (pendingCount, expectedText) => {
    const { user } = await openSchedule([buildScheduledSession({ callCount: pendingCount, pendingCount })]);

    await pressSessionAction(user, 'Edit session');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sends only the changed field, even if its start has passed', async () => {
    const { api, user } = await openSchedule([
      buildScheduledSession({ startAt: '2031-06-11T15:00:07.000Z' }),
    ]);
    await pressSessionAction(user, 'Edit session');

    await user.press(screen.getByRole('radio', { name: '2 hr' }));
    await user.press(getButton('Save changes'));

    expect(getLastBody(api, 'updateSession')).toEqual({ durationMin: 120 });
  });

  it('returns to the agenda, at its new time, after rescheduling', async () => {
    const { user } = await openSchedule([buildScheduledSession()]);
    await pressSessionAction(user, 'Reschedule');

    pickTime('15:00');
    await user.press(getButton('Save new time'));

    expect(
      await screen.findByRole('button', { name: /^Labor leaders, Scheduled, 3:00 – 4:00 PM/ }),
    ).toBeOnTheScreen();
  });

  it('is duplicated to the next same weekday, with its list', async () => {
    const session = buildScheduledSession({
      status: 'done',
      startAt: '2031-06-11T15:00:00.000Z',
      callCount: 4,
    });
    const { api, user } = await openSchedule([session]);
    api.respondWith('duplicateSession', () => session);
    await pressSessionAction(user, 'Duplicate');

    await user.press(await screen.findByRole('button', { name: 'Create copy' }));

    expect(getLastBody(api, 'duplicateSession')).toMatchObject({
      startAt: '2031-06-18T15:00:00.000Z',
      isListCopied: true,
    });
  });
});

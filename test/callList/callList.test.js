import { fireEvent, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';
import { advanceTime } from '../support/renderApp';
import { buildNamedCall, getButton, getListedNames, getRow, openCallList } from './openCallList';

const CALLS = [{ name: 'Ana Ruiz' }, { name: 'José Peña', status: 'skipped' }, { name: 'Cara Young' }];

async function chooseRowAction(user, name, actionLabel) {
  await user.longPress(getRow(name), { duration: 600 });
  await user.press(getButton(actionLabel));
  await advanceTime(10);
}

async function startSelecting(user) {
  await user.press(getButton('More actions'));
  await user.press(getButton(/^Select calls/));
}

describe('search and filter', () => {
  it('finds a name without its accents', async () => {
    const { user } = await openCallList(CALLS);

    await user.type(screen.getByLabelText('Search by name'), 'pena jose');

    expect(getListedNames()).toEqual(['José Peña']);
  });

  it('lists only the calls of the selected status', async () => {
    const { user } = await openCallList(CALLS);

    await user.press(screen.getByRole('radio', { name: 'To call 2' }));

    expect(getListedNames()).toEqual(['Ana Ruiz', 'Cara Young']);
  });

  it('offers all calls when nothing matches', async () => {
    const { user } = await openCallList(CALLS);
    await user.type(screen.getByLabelText('Search by name'), 'Zed');

    await user.press(getButton('Show all calls'));

    expect(getListedNames()).toHaveLength(3);
  });
});

describe('row actions', () => {
  it('moves a call past its visible neighbor in a filtered list', async () => {
    const { user, setOnline } = await openCallList(CALLS);
    await setOnline(false);
    await user.press(screen.getByRole('radio', { name: 'To call 2' }));

    await chooseRowAction(user, 'Ana Ruiz', 'Move down');

    await user.press(screen.getByRole('radio', { name: 'All 3' }));
    expect(getListedNames()).toEqual(['José Peña', 'Cara Young', 'Ana Ruiz']);
  });

  it('moves a call to the top with an accessibility action', async () => {
    const { api, calls } = await openCallList(CALLS);
    api.respondWith('moveCall', () => ({ position: 0, isListRenumbered: false }));

    fireEvent(getRow('Cara Young'), 'accessibilityAction', { nativeEvent: { actionName: 'moveToTop' } });
    await advanceTime(10);

    expect(api.getRequests('moveCall')).toMatchObject([{ id: calls[2].id, body: { afterCallId: null } }]);
  });

  it.each([
    ['Skip', 'Ana Ruiz', 'Skipped'],
    ['Put back', 'José Peña', 'To call'],
  ])('changes the status with %s', async (actionLabel, name, expectedStatus) => {
    const { user } = await openCallList(CALLS);

    await chooseRowAction(user, name, actionLabel);

    expect(getRow(name)).toHaveAccessibleName(new RegExp(`${expectedStatus}$`));
  });

  it('removes a deleted call from the list', async () => {
    const { user } = await openCallList(CALLS);

    await chooseRowAction(user, 'Ana Ruiz', 'Delete');

    expect(getListedNames()).toEqual(['José Peña', 'Cara Young']);
  });
});

describe('moving several calls', () => {
  it('moves only the filtered calls after Select all', async () => {
    const { user } = await openCallList(CALLS);
    await startSelecting(user);
    await user.press(screen.getByRole('radio', { name: 'To call 2' }));
    await user.press(getButton('Select all'));
    await user.press(getButton('Move 2 calls'));

    await user.press(getButton(/^Labor leaders/));

    expect(await screen.findByText('Moved 2 calls to Labor leaders')).toBeOnTheScreen();
    await user.press(screen.getByRole('radio', { name: 'All 1' }));
    expect(getListedNames()).toEqual(['José Peña']);
  });

  it('keeps the selection if the move fails', async () => {
    const { api, user } = await openCallList(CALLS);
    api.fail('assignCalls', 404, 'not_found');
    await chooseRowAction(user, 'Ana Ruiz', 'Select');
    await user.press(getButton('Move 1 call'));

    await user.press(getButton(/^No session/));

    expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Ana Ruiz/ })).toBeChecked();
  });

  it('says that moving needs a connection', async () => {
    const { user, setOnline } = await openCallList(CALLS);
    await chooseRowAction(user, 'Ana Ruiz', 'Select');

    await setOnline(false);

    expect(getButton('Move 1 call')).toBeDisabled();
    expect(screen.getByText('No connection. Moving calls needs one.')).toBeOnTheScreen();
  });

  it('adds an unassigned call to the session', async () => {
    const arrangeApi = (api) => api.records.calls.push(buildNamedCall({ name: 'Dev Patel' }));
    const { user } = await openCallList([{ name: 'Ana Ruiz' }], { role: 'staff', arrangeApi });
    await user.press(getButton('More actions'));
    await user.press(getButton('Add from unassigned calls'));
    await user.press(await screen.findByRole('checkbox', { name: /^Dev Patel/ }));

    await user.press(getButton('Add 1 call to the session'));
    await advanceTime(10);

    expect(getListedNames()).toEqual(['Ana Ruiz', 'Dev Patel']);
  });
});

it('disables pull to refresh while a row is dragged', async () => {
  await openCallList([{ name: 'Ana Ruiz' }, { name: 'Ben Stone' }]);
  const list = screen.UNSAFE_getByType(ReorderableList);

  fireEvent(list, 'dragStart', { index: 0 });
  await advanceTime(10);

  expect(list.props.refreshControl.props.enabled).toBe(false);
});

describe('a do-not-call contact', () => {
  const CALL_DESCRIPTIONS = [{ name: 'Ana Ruiz', contact: { doNotCall: true } }, { name: 'Ben Stone' }];

  it('has the status Do not call', async () => {
    await openCallList(CALL_DESCRIPTIONS);

    expect(getRow('Ana Ruiz')).toHaveAccessibleName(/, Do not call$/);
  });

  it('is excluded by the To call filter', async () => {
    const { user } = await openCallList(CALL_DESCRIPTIONS);

    await user.press(screen.getByRole('radio', { name: 'To call 1' }));

    expect(getListedNames()).toEqual(['Ben Stone']);
  });
});

describe('page states', () => {
  it('offers the summary when only a do-not-call contact is left', async () => {
    await openCallList([{ name: 'Ana Ruiz', contact: { doNotCall: true } }]);

    expect(getButton('See the summary')).toBeOnTheScreen();
  });

  it('explains a session that was given to another principal', async () => {
    await openCallList([], { arrangeApi: (api) => api.fail('getSession', 404, 'not_found') });

    expect(await screen.findByText('This session is gone')).toBeOnTheScreen();
  });

  it('does not offer to add calls to a cancelled session', async () => {
    const cancelSession = (api) =>
      api.respondWith('getSession', () => ({ ...api.records.sessions[0], status: 'cancelled' }));

    await openCallList([], { arrangeApi: cancelSession });

    expect(await screen.findByText('This session was cancelled')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  it('does not offer an import to a principal', async () => {
    await openCallList([]);

    expect(getButton('Add the first call')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import a CSV' })).toBeNull();
  });

  it('loads the list on Retry after an error', async () => {
    const arrangeApi = (api) => api.fail('listCalls', 500, 'internal_error');
    const { api, user } = await openCallList(CALLS, { arrangeApi });
    api.recover('listCalls');

    await user.press(getButton('Retry'));
    await advanceTime(10);

    expect(getListedNames()).toHaveLength(3);
  });

  it('mounts a bounded number of rows for a long list', async () => {
    await openCallList(Array.from({ length: 400 }, (value, index) => ({ name: `Donor ${index}` })));

    expect(screen.getByRole('radio', { name: 'All 400' })).toBeOnTheScreen();
    expect(getListedNames().length).toBeLessThan(60);
  });
});

import { act, screen } from '@testing-library/react-native';
import { createApi, renderApp } from '../support/renderApp';

const createStaffApi = (figures) => createApi({ role: 'staff', home: { hasCalls: true, staff: figures } });

describe('staff Home', () => {
  it('updates the error count on a live event', async () => {
    const api = createStaffApi();
    await renderApp(api);
    api.records.home.staff.syncErrorCount = 2;
    await act(async () => api.emitEvent({ type: 'sync.changed' }));

    expect(await screen.findByRole('button', { name: '2 Sync errors' })).toBeOnTheScreen();
  });

  it('counts the updates that await export', async () => {
    await renderApp(createStaffApi({ awaitingExportCount: 3 }));

    expect(await screen.findByRole('button', { name: /3 updates to export/ })).toBeOnTheScreen();
  });
});

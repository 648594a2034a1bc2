import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const TIME = '2031-06-11T19:05:00.000Z';

const press = async (user, name) => user.press((await screen.findAllByRole('button', { name })).at(-1));

const buildIntegration = (fields) => ({
  id: randomUUID(),
  system: 'ngp8',
  status: 'ok',
  accountName: null,
  connectedAt: TIME,
  lastSyncedAt: null,
  pendingCount: 0,
  errorCount: 0,
  awaitingExportCount: 0,
  ...fields,
});

const buildJob = (fields) => ({
  id: randomUUID(),
  position: 1,
  attemptId: randomUUID(),
  contactId: randomUUID(),
  contactName: 'Miriam Okafor',
  target: 'ngp8',
  kind: 'result',
  outcome: 'pledged',
  pledgeCents: 250_000,
  state: 'error',
  tries: 0,
  lastError: 'rejected',
  errorDetail: 'Invalid phone',
  nextRunAt: null,
  isBlocked: false,
  createdAt: TIME,
  finishedAt: null,
  ...fields,
});

function createStaffApi({ integrations = [buildIntegration()], ...jobsByGroup } = {}) {
  const syncJobs = { error: [], pending: [], done: [], ...jobsByGroup };
  return createApi({ role: 'staff', integrations, syncJobs });
}

async function openIntegrations(api) {
  const app = await renderApp(api);
  await openSidebarItem(app.user, /^Integrations/);
  return app;
}

describe('connecting', () => {
  async function submitKey(api, crmName) {
    const { user } = await openIntegrations(api);
    await press(user, crmName);
    fireEvent.changeText(screen.getByLabelText('API key'), 'pasted-key');
    await press(user, 'Connect');
  }

  it('shows the CRM as connected', async () => {
    const api = createStaffApi({ integrations: [] });
    api.respondWith(
      'connectIntegration',
      ({ body }) => (api.records.integrations[0] = buildIntegration({ system: body.system })),
    );
    await submitKey(api, /NGP 7/);

    expect(await screen.findByRole('button', { name: 'Connected' })).toHaveTextContent(/NGP 7/);
  });

  it('keeps a refused key and explains the refusal', async () => {
    const api = createStaffApi({ integrations: [] });
    api.fail('connectIntegration', 422, 'validation_failed', { fields: { apiKey: 'key_rejected' } });
    await submitKey(api, /NGP 7/);

    expect(await screen.findByText(/didn't accept this key/)).toBeOnTheScreen();
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('pasted-key');
  });

  it('requires the application name for NGP 8', async () => {
    await submitKey(createStaffApi({ integrations: [] }), /NGP 8/);

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  it('is not offered by a server without an encryption key', async () => {
    const api = createStaffApi();
    api.respondWith('listIntegrations', () => ({ isAvailable: false, items: [] }));
    await openIntegrations(api);

    expect(await screen.findByText('Integrations are unavailable')).toBeOnTheScreen();
  });

  it('is not offered to a principal', async () => {
    const { user } = await renderApp(createApi());
    await press(user, 'Open menu');

    expect(screen.queryByRole('button', { name: /^Integrations/ })).toBeNull();
  });
});

it('warns of unsent updates before a disconnect', async () => {
  const { user } = await openIntegrations(
    createStaffApi({ integrations: [buildIntegration({ errorCount: 2, pendingCount: 1 })] }),
  );
  await press(user, /NGP 8/);
  await press(user, /Disconnect/);

  expect(await screen.findByText(/3 updates still waiting will never reach it/)).toBeOnTheScreen();
});

describe('the queue', () => {
  it('gives the reason for an error', async () => {
    await openIntegrations(createStaffApi({ error: [buildJob()] }));

    expect(await screen.findByText('NGP 8 refused this: “Invalid phone”')).toBeOnTheScreen();
  });

  it('gives the time of the next retry', async () => {
    await openIntegrations(
      createStaffApi({ pending: [buildJob({ state: 'queued', lastError: 'timeout', nextRunAt: TIME })] }),
    );

    expect(await screen.findByText(/didn't answer in time. Next try at 2:05 PM/)).toBeOnTheScreen();
  });

  it.each([
    ['retrySyncJob', ['Retry Miriam Okafor']],
    ['retrySyncJobs', ['Retry all']],
    ['dismissSyncJob', ['Dismiss Miriam Okafor', 'Dismiss']],
  ])('removes an error after %s', async (operationId, buttonNames) => {
    const api = createStaffApi({ error: [buildJob()] });
    api.respondWith(operationId, () => {
      api.records.syncJobs.error = [];
    });
    const { user } = await openIntegrations(api);
    for (const buttonName of buttonNames) await press(user, buttonName);

    expect(await screen.findByText('Nothing to send yet')).toBeOnTheScreen();
  });
});

describe('the export', () => {
  const FILE = { fileName: 'export.csv', text: 'CRM ID', jobIds: [randomUUID()] };

  async function openExport() {
    const api = createStaffApi({
      integrations: [buildIntegration({ system: 'ngp7', awaitingExportCount: 1 })],
    });
    api.respondWith('getCrmExport', () => FILE);
    api.respondWith('confirmCrmExport', () => undefined);
    return { api, ...(await openIntegrations(api)) };
  }

  it('is confirmed once the user has the file', async () => {
    const { api, user, adapters } = await openExport();
    await press(user, 'Export file for NGP 7');
    await press(user, 'I have it');

    expect(await screen.findByText('1 update exported')).toBeOnTheScreen();
    expect(adapters.fileSharer.shareCsv).toHaveBeenCalledWith({ fileName: FILE.fileName, text: FILE.text });
    expect(api.getRequests('confirmCrmExport')).toMatchObject([{ body: { jobIds: FILE.jobIds } }]);
  });

  it('is not confirmed if the user closed the share sheet', async () => {
    const { api, user } = await openExport();
    await press(user, 'Export file for NGP 7');
    await press(user, 'Not yet');
    await advanceTime(100);

    expect(api.getRequests('confirmCrmExport')).toEqual([]);
  });

  it('is not confirmed if sharing fails', async () => {
    const { api, user, adapters } = await openExport();
    adapters.fileSharer.shareCsv.mockRejectedValue(new Error('no space left'));
    await press(user, 'Export file for NGP 7');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(api.getRequests('confirmCrmExport')).toEqual([]);
  });
});

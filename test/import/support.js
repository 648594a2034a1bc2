import { screen } from '@testing-library/react-native';
import { advanceTime, createApi, openSidebarItem, renderApp } from '../support/renderApp';

const PREVIEW_VALUES = {
  firstName: 'Miriam',
  lastName: 'Okafor',
  phones: [{ label: 'Mobile', e164: '+13125550142', extension: null }],
  email: null,
  employer: null,
  occupation: null,
  city: null,
  state: null,
  timeZone: null,
  historyText: null,
  externalRefs: [],
  doNotCall: false,
  hasVoicemailConsent: null,
  askCents: null,
  priority: null,
  prepNotes: null,
};

export function buildBatch(fields) {
  return {
    id: null,
    fileName: 'donors.csv',
    sessionId: null,
    rowsTotal: 1,
    rowsOk: 1,
    newCount: 1,
    updatedCount: 0,
    skippedCount: 0,
    errors: [],
    warnings: [],
    columns: [
      { index: 0, header: 'Name', field: 'fullName' },
      { index: 1, header: 'Cell', field: 'phone' },
      { index: 2, header: 'Target', field: null },
    ],
    missingFields: [],
    previewRows: [
      { row: 2, cells: ['Miriam Okafor', '3125550142', '500'], values: PREVIEW_VALUES, action: 'new' },
    ],
    nameConflicts: [],
    callIds: [],
    ...fields,
  };
}

/** Returns a fake API for an owner that answers each dry run and import with `buildBatch(batchFields)`. */
export function createImportApi(batchFields, recordFields) {
  const api = createApi({ role: 'owner', ...recordFields });
  api.respondWith('createImport', () => buildBatch(batchFields));
  return api;
}

/** Returns the form fields of the latest dry run or import. */
export function getLastForm(api) {
  return Object.fromEntries(api.getRequests('createImport').at(-1).body);
}

/** Opens Import and chooses a file. Returns the value of `renderApp` with `file` and `pressButton(name)`. */
export async function chooseFile(api, fileFields) {
  const file = {
    name: 'donors.csv',
    byteCount: 2048,
    formPart: 'content',
    release: jest.fn(),
    ...fileFields,
  };
  const app = await renderApp(api);

  async function pressButton(name) {
    await app.user.press(await screen.findByRole('button', { name, busy: false }));
    // Renders the response, and React Navigation's update for a step that has been unmounted.
    await advanceTime(10);
  }

  app.adapters.filePicker.pickFile.mockResolvedValue(file);
  await openSidebarItem(app.user, 'Import a CSV');
  await pressButton('Choose a file');
  return { ...app, file, pressButton };
}

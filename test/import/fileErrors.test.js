import { screen } from '@testing-library/react-native';
import { IMPORT_TIMEOUT_MS } from '../../src/api/services/importsApi';
import { advanceTime } from '../support/renderApp';
import { chooseFile, createImportApi } from './support';

it('refuses a file over 5 MB without uploading it, naming its size and the limit', async () => {
  const api = createImportApi();
  await chooseFile(api, { byteCount: 5 * 1024 * 1024 + 1 });

  expect(screen.getByText(/It's 5.1 MB and the limit is 5 MB/)).toBeOnTheScreen();
  expect(api.getRequests('createImport')).toEqual([]);
});

it.each([
  ['body_too_large', 413, { maxByteCount: 1024, byteCount: 2048 }, /It's 2 KB and the limit is 1 KB/],
  ['too_many_rows', 422, { maxRowCount: 5000, rowCount: 7200 }, /It has 7,200 and the limit is 5,000/],
  ['too_many_columns', 422, { maxColumnCount: 500, columnCount: 612 }, /It has 612 and the limit is 500/],
  ['invalid_encoding', 422, undefined, /Excel workbook.*garbled. Save it as CSV UTF-8/],
  ['not_csv', 422, undefined, /formatted report. Save it as CSV UTF-8/],
  ['invalid_quotes', 422, { row: 14 }, /Row 14 has a quotation mark/],
  ['no_rows', 422, undefined, /one row for each person/],
])('explains the refusal %s', async (code, status, details, expectedText) => {
  const api = createImportApi();
  api.fail('createImport', status, code, { details });
  await chooseFile(api);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('names the missing fields if the import is refused for its mapping', async () => {
  const api = createImportApi();
  const { pressButton } = await chooseFile(api);
  await pressButton('Continue');
  api.fail('createImport', 422, 'mapping_incomplete', { details: { missingFields: ['lastName', 'phone'] } });
  await pressButton('Import 1 row');

  expect(await screen.findByText('Choose a column for last name and phone.')).toBeOnTheScreen();
});

it('waits longer than other requests for a slow upload', async () => {
  const api = createImportApi();
  api.delay('createImport', 60_000);
  await chooseFile(api);
  await advanceTime(60_000);

  expect(await screen.findByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
});

it('retries after the upload has timed out', async () => {
  const api = createImportApi();
  api.delay('createImport', IMPORT_TIMEOUT_MS);
  const { pressButton } = await chooseFile(api);
  await advanceTime(IMPORT_TIMEOUT_MS);
  api.recover('createImport');
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Check the columns' })).toBeOnTheScreen();
});

it('retries an import that failed offline', async () => {
  const { pressButton, setOnline } = await chooseFile(createImportApi());
  await pressButton('Continue');
  await setOnline(false);
  await pressButton('Import 1 row');
  await screen.findByRole('alert', { name: /can't reach the server/ });
  await setOnline(true);
  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: '1 imported' })).toBeOnTheScreen();
});

it('releases the file only when the page is closed', async () => {
  const { file, pressButton } = await chooseFile(createImportApi());
  await screen.findByRole('heading', { name: 'Check the columns' });
  expect(file.release).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(file.release).toHaveBeenCalledTimes(1);
});

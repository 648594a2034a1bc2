import { describeError } from './errorMessages';
import { describeMissingFields } from './importFields';
import { formatCount } from './numbers';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const SAVE_AS_CSV = 'Save it as CSV UTF-8 in your spreadsheet app, then choose it again.';

/** Returns "12 KB" or "5.1 MB". It rounds up, so that a file over a limit never shows as the limit. */
export function formatFileSize(byteCount) {
  if (byteCount < MEGABYTE) return `${formatCount(Math.ceil(byteCount / KILOBYTE))} KB`;
  return `${Math.ceil((byteCount * 10) / MEGABYTE) / 10} MB`;
}

/** The errors that only a different file resolves. Each function takes the error's `details` and the file. */
const FILE_REFUSALS = {
  body_too_large: ({ maxByteCount }, file) => ({
    title: 'This file is too large',
    message: `It's ${formatFileSize(file.byteCount)} and the limit is ${formatFileSize(maxByteCount)}. Split it into smaller files, or remove columns you don't need.`,
  }),
  too_many_rows: ({ rowCount, maxRowCount }) => ({
    title: 'This file has too many rows',
    message: `It has ${formatCount(rowCount)} and the limit is ${formatCount(maxRowCount)}. Split it into smaller files and import each one.`,
  }),
  too_many_columns: ({ columnCount, maxColumnCount }) => ({
    title: 'This file has too many columns',
    message: `It has ${formatCount(columnCount)} and the limit is ${formatCount(maxColumnCount)}. Remove the ones you don't need.`,
  }),
  invalid_encoding: () => ({
    title: "This file can't be read",
    message: `It's an Excel workbook, or its names would come out garbled. ${SAVE_AS_CSV}`,
  }),
  not_csv: () => ({
    title: "This isn't a CSV file",
    message: `It's a web page or a formatted report. ${SAVE_AS_CSV}`,
  }),
  invalid_quotes: ({ row }) => ({
    title: 'A quotation mark is out of place',
    message: `Row ${formatCount(row)} has a quotation mark without its pair. Fix that row, then choose the file again.`,
  }),
  no_rows: () => ({
    title: 'This file has no people in it',
    message: 'It needs a row of column names, then one row for each person.',
  }),
};

/** Returns `{ title, message, isFileRefused }` for an `error` in the preview or the import of `file`. */
export function describeImportError(error, file) {
  const { code, details } = error;
  if (code in FILE_REFUSALS) return { ...FILE_REFUSALS[code](details, file), isFileRefused: true };
  if (code === 'mapping_incomplete')
    return { title: 'A required column is missing', message: describeMissingFields(details.missingFields) };
  const titles = { network_error: 'No connection', timeout: 'This is taking too long' };
  return { title: titles[code] ?? "Couldn't send the file", message: describeError(error) };
}

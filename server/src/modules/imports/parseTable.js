import Papa from 'papaparse';
import { LIMITS } from '../../constants.js';
import { ApiError } from '../../http/errors.js';
import { findHeaderField } from './suggestMapping.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_COLUMN_COUNT = 500;
/** The header must be among this many non-empty rows at the start of the file. */
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_CHARACTER_COUNT = 100_000;
// Excel reads a first line such as "sep=;" as a directive and does not show it as a row.
const SEPARATOR_DIRECTIVE_PATTERN = /^"?sep=."?\n/i;
const PHONE_CELL_PATTERN = /^[+(]*(\d[\s().-]{0,3}){10,15}$/;

const countValues = (cells) => cells.filter(Boolean).length;

/**
 * Calls `onRecord({ row, cells, hasInvalidQuotes })` for each non-empty row of `text`, until it returns false.
 * `row` counts empty rows and ignores quoted line breaks, as a spreadsheet does.
 */
function readRecords(text, delimiter, onRecord) {
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      row += 1;
      const cells = data.map((cell) => cell.trim());
      const hasInvalidQuotes = errors.length > 0;
      if (cells.some(Boolean) && onRecord({ row, cells, hasInvalidQuotes }) === false) parser.abort();
    },
  });
}

/** Returns the first row with the most known headers. Without any, returns the first row of the table. */
function findFirstRecord(records) {
  const fieldCounts = records.map(({ cells }) =>
    cells.some((cell) => PHONE_CELL_PATTERN.test(cell))
      ? 0
      : new Set(cells.slice(0, MAX_COLUMN_COUNT).map(findHeaderField).filter(Boolean)).size,
  );
  const fieldCount = Math.max(0, ...fieldCounts);
  if (fieldCount > 1) return { record: records[fieldCounts.indexOf(fieldCount)], fieldCount };

  // A title fills one cell, or far fewer cells than the rows of the table.
  const maxValueCount = Math.max(...records.map(({ cells }) => countValues(cells)));
  const minValueCount = Math.min(maxValueCount, Math.max(2, maxValueCount / 2));
  return { record: records.find(({ cells }) => countValues(cells) >= minValueCount), fieldCount: 0 };
}

/** Returns the delimiter that gives the most known headers or else the most columns, and the first row. */
function findLayout(text) {
  const sampleText = text.slice(0, HEADER_SEARCH_CHARACTER_COUNT);
  const layouts = DELIMITERS.map((delimiter) => {
    const records = [];
    readRecords(sampleText, delimiter, (record) => records.push(record) < HEADER_SEARCH_ROW_COUNT);
    const { record, fieldCount } = findFirstRecord(records);
    return { delimiter, fieldCount, firstRow: record?.row ?? 1, columnCount: record?.cells.length ?? 0 };
  });
  return layouts.sort((a, b) => b.fieldCount - a.fieldCount || b.columnCount - a.columnCount)[0];
}

function checkRecord({ row, cells, hasInvalidQuotes }) {
  // After an unbalanced quote, the following rows would be read as part of one cell.
  if (hasInvalidQuotes) {
    throw new ApiError(422, 'invalid_quotes', `row ${row} has an unbalanced quotation mark`, {
      details: { row },
    });
  }
  const columnCount = cells.findLastIndex(Boolean) + 1;
  if (columnCount > MAX_COLUMN_COUNT) {
    const message = `row ${row} has ${columnCount} columns; the limit is ${MAX_COLUMN_COUNT}`;
    throw new ApiError(422, 'too_many_columns', message, {
      details: { maxColumnCount: MAX_COLUMN_COUNT, columnCount },
    });
  }
}

function checkRowCount(rowCount) {
  const maxRowCount = LIMITS.maxImportRowCount;
  if (rowCount === 0) throw new ApiError(422, 'no_rows', 'file has no data rows');
  if (rowCount > maxRowCount) {
    throw new ApiError(422, 'too_many_rows', `file has ${rowCount} rows; the limit is ${maxRowCount}`, {
      details: { maxRowCount, rowCount },
    });
  }
}

/** Returns `{ headers, records }` for delimited text. Each record is `{ row, cells }`, with trimmed cells. */
export function parseTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n').replace(SEPARATOR_DIRECTIVE_PATTERN, '');
  const { delimiter, firstRow } = findLayout(text);
  const records = [];
  let headerCells = null;
  let rowCount = 0;

  readRecords(text, delimiter, (record) => {
    const { row, cells } = record;
    if (row < firstRow) return;
    checkRecord(record);
    if (row === firstRow && !cells.some((cell) => PHONE_CELL_PATTERN.test(cell))) headerCells = cells;
    // This also drops the repeated headers of concatenated exports.
    if (headerCells?.every((header, index) => header === cells[index])) return;
    rowCount += 1;
    if (rowCount <= LIMITS.maxImportRowCount) records.push({ row, cells });
  });
  checkRowCount(rowCount);

  const columnCount = headerCells?.length ?? Math.max(...records.map(({ cells }) => cells.length));
  const headers = Array.from(
    { length: Math.min(columnCount, MAX_COLUMN_COUNT) },
    (_, index) => headerCells?.[index] || `Column ${index + 1}`,
  );
  return { headers, records };
}

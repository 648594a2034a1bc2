import { LIMITS } from '../../constants.js';
import { formatName } from './contactDrafts.js';
import { truncateText } from './issues.js';

const PREVIEW_ROW_COUNT = 5;

function describeIssue({ row, values }, issue) {
  return { row, name: truncateText(formatName(values), LIMITS.maxDetailLength), ...issue };
}

/** Returns the ImportBatch, without `id` and `callIds`, for a parsed `upload` and the `plan` of its rows. */
export function describeBatch(upload, plan) {
  const { fileName, table, mapping, missingFields, parsedRows } = upload;
  const { session, importedRows, newRowNumbers, nameConflicts } = plan;
  const failedRows = missingFields.length > 0 ? [] : parsedRows.filter(({ error }) => error);
  const getAction = ({ row, error }) => {
    if (error) return 'skipped';
    return newRowNumbers.has(row) ? 'new' : 'updated';
  };

  return {
    fileName,
    sessionId: session?.id ?? null,
    rowsTotal: parsedRows.length,
    rowsOk: importedRows.length,
    newCount: newRowNumbers.size,
    updatedCount: importedRows.length - newRowNumbers.size,
    skippedCount: parsedRows.length - importedRows.length,
    errors: failedRows.map((parsedRow) => describeIssue(parsedRow, parsedRow.error)),
    warnings: importedRows.flatMap((parsedRow) =>
      parsedRow.warnings.map((warning) => describeIssue(parsedRow, warning)),
    ),
    columns: table.headers.map((header, index) => ({ index, header, field: mapping[index] })),
    missingFields,
    previewRows: parsedRows.slice(0, PREVIEW_ROW_COUNT).map((parsedRow, rowIndex) => ({
      row: parsedRow.row,
      cells: table.headers.map((_, index) => table.records[rowIndex].cells[index] ?? ''),
      values: parsedRow.values,
      action: getAction(parsedRow),
    })),
    nameConflicts,
  };
}

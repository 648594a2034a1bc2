import { LIMITS, STAFF_ROLES } from '../../constants.js';
import { ImportBatchSchema, ImportInputSchema } from './schemas.js';
import { createImport } from './service.js';

export const importRoutes = [
  {
    operationId: 'createImport',
    summary:
      'Import contacts and calls from a CSV file. Refusals, with their `details`: 413 `body_too_large` ' +
      '(maxByteCount, byteCount); 422 `too_many_rows` (maxRowCount, rowCount), `too_many_columns` ' +
      '(maxColumnCount, columnCount), `invalid_encoding`, `not_csv`, `invalid_quotes` (row), `no_rows`, ' +
      '`mapping_incomplete` (missingFields)',
    method: 'post',
    path: '/campaigns/{id}/imports',
    access: { resource: 'campaign', roles: STAFF_ROLES },
    form: ImportInputSchema,
    maxByteCount: LIMITS.maxImportByteCount,
    response: ImportBatchSchema,
    handle: (context, { body }) => createImport(context, body),
  },
];

import { z } from '@hono/zod-openapi';
import { CALL_PRIORITIES, CRM_SYSTEMS } from '../../constants.js';
import { IdSchema } from '../../http/schemas.js';
import { parseJsonText } from '../../utils/parseJsonText.js';
import { IMPORT_FIELDS, REQUIRED_FIELDS } from './fields.js';

const ImportFieldSchema = z.enum(IMPORT_FIELDS).openapi('ImportField');
const OptionalFieldSchema = z.union([ImportFieldSchema, z.null()]);
const ResolutionSchema = z.enum(['update', 'separate']);
const RowNumberSchema = z.int().describe('The row number that a spreadsheet shows');

/** A form field that holds the JSON text of a value of `schema`. */
function createJsonFieldSchema(schema) {
  return z.string().transform(parseJsonText).pipe(schema);
}

export const ImportInputSchema = z
  .object({
    file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
    mapping: createJsonFieldSchema(z.array(OptionalFieldSchema))
      .optional()
      .describe(
        'JSON array with an ImportField, or null to ignore the column, at each column index. ' +
          'Several columns can have the same field. Default: the suggested mapping',
      ),
    sessionId: IdSchema.optional().describe('If omitted, the calls are in no session'),
    dryRun: z.enum(['true', 'false']).optional().describe('`true` reports the result and stores nothing'),
    conflictResolution: ResolutionSchema.optional().describe(
      'For rows whose phone belongs to a different name. Default: `update`',
    ),
    rowResolutions: createJsonFieldSchema(z.record(z.string().regex(/^\d+$/), ResolutionSchema))
      .optional()
      .describe('JSON object that overrides `conflictResolution` by row number: `{"7":"separate"}`'),
  })
  .openapi('ImportInput');

const ImportIssueSchema = z
  .object({
    row: RowNumberSchema,
    name: z.string().describe('The name in the row; can be empty'),
    code: z.string(),
    field: OptionalFieldSchema,
    reason: z.string().describe('Text for the user'),
  })
  .openapi('ImportIssue');

const ImportColumnSchema = z
  .object({
    index: z.int(),
    header: z.string().describe('"Column 3" if the file gives none'),
    field: OptionalFieldSchema,
  })
  .openapi('ImportColumn');

const ImportValuesSchema = z
  .object({
    firstName: z.string().nullable(),
    lastName: z.string().nullable(),
    phones: z.array(z.object({ label: z.string(), e164: z.string(), extension: z.string().nullable() })),
    email: z.string().nullable(),
    employer: z.string().nullable(),
    occupation: z.string().nullable(),
    city: z.string().nullable(),
    state: z.string().nullable(),
    timeZone: z.string().nullable(),
    historyText: z.string().nullable(),
    externalRefs: z.array(z.object({ system: z.enum(CRM_SYSTEMS), externalId: z.string() })),
    doNotCall: z.boolean(),
    hasVoicemailConsent: z.boolean().nullable(),
    askCents: z.int().nullable(),
    priority: z.enum(CALL_PRIORITIES).nullable(),
    prepNotes: z.string().nullable(),
  })
  .openapi('ImportValues');

const ImportPreviewRowSchema = z
  .object({
    row: RowNumberSchema,
    cells: z.array(z.string()).describe('One for each column'),
    values: ImportValuesSchema,
    action: z.enum(['new', 'updated', 'skipped']),
  })
  .openapi('ImportPreviewRow');

const ImportNameConflictSchema = z
  .object({
    row: RowNumberSchema,
    name: z.string(),
    e164: z.string(),
    existingName: z.string(),
    existingRow: z
      .int()
      .nullable()
      .describe('The earlier row with `existingName`; null for a stored contact'),
    resolution: ResolutionSchema,
  })
  .openapi('ImportNameConflict');

export const ImportBatchSchema = z
  .object({
    id: IdSchema.nullable().describe('null for a dry run'),
    fileName: z.string(),
    sessionId: IdSchema.nullable(),
    rowsTotal: z.int().describe('Without title, header and empty rows'),
    rowsOk: z.int().describe('`newCount` + `updatedCount`'),
    newCount: z.int().describe('Rows that create a contact'),
    updatedCount: z.int().describe('Rows that match a stored contact or an earlier row'),
    skippedCount: z.int(),
    errors: z.array(ImportIssueSchema).describe('One for each skipped row'),
    warnings: z.array(ImportIssueSchema).describe('About rows that are imported'),
    columns: z.array(ImportColumnSchema),
    missingFields: z
      .array(z.enum(REQUIRED_FIELDS))
      .describe(
        'Required fields without a column. If there is one, all rows are skipped and `errors` is empty',
      ),
    previewRows: z.array(ImportPreviewRowSchema).describe('The first 5 rows'),
    nameConflicts: z.array(ImportNameConflictSchema),
    callIds: z.array(IdSchema).describe('The pending calls of the rows, in file order. Empty for a dry run'),
  })
  .openapi('ImportBatch');

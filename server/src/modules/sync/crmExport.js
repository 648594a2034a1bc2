import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import Papa from 'papaparse';
import { queryRows } from '../../db/database.js';
import { getLocalDate } from '../../utils/timeZones.js';
import { publishSyncChange } from '../live/events.js';
import { MAX_EXPORT_ROW_COUNT, OUTCOME_LABELS } from './constants.js';
import { formatReference } from './noteText.js';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that has a line break or follows white space. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;
const ENTRY_LABELS = {
  result: 'Result',
  correction: 'Correction',
  notes: 'Updated notes',
  do_not_call: 'Do not call',
};
const COLUMNS = [
  'CRM ID',
  'First name',
  'Last name',
  'Entry',
  'Date',
  'Caller',
  'Phone',
  'Result',
  'Pledge amount',
  'Pledge date',
  'Given on the call',
  'Updates an earlier pledge',
  'Call back',
  'Notes',
  'Reference',
];

const LIST_ROWS = `
  select job.id, job.attempt_id as "attemptId", job.kind, job.result, job.created_at as "createdAt",
    contact.first_name as "firstName", contact.last_name as "lastName",
    (select ref->>'externalId' from jsonb_array_elements(contact.external_refs) ref
     where ref->>'system' = integration.system::text limit 1) as "externalId"
  from integrations integration
  join sync_jobs job on job.integration_id = integration.id and job.state = 'awaiting_export'
  join contacts contact on contact.id = job.contact_id
  where integration.campaign_id = $1 and integration.system = $2
  order by job.position limit ${MAX_EXPORT_ROW_COUNT}`;

function describeResult({ pledgeCents, pledgeDate, isPaid, isPledgeUpdate, ...result }, formatTime) {
  return {
    Caller: result.callerName,
    Phone: result.e164?.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-'),
    Result: OUTCOME_LABELS[result.outcome],
    'Pledge amount': pledgeCents && (pledgeCents / 100).toFixed(2),
    'Pledge date': pledgeDate,
    'Given on the call': isPaid ? 'Yes' : null,
    'Updates an earlier pledge': isPledgeUpdate ? 'Yes' : null,
    'Call back': result.callbackAt && formatTime(result.callbackAt),
  };
}

function describeRow(job, timeZone) {
  const formatTime = (time) => format(time, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) });
  const row = {
    'CRM ID': job.externalId,
    'First name': job.firstName,
    'Last name': job.lastName,
    Entry: ENTRY_LABELS[job.kind],
    Date: formatTime(job.result?.startedAt ?? job.createdAt),
  };
  if (!job.result) return row;
  // A row of updated notes omits the pledge, which a bulk upload would otherwise count again.
  const resultCells = job.kind === 'notes' ? {} : describeResult(job.result, formatTime);
  return { ...row, ...resultCells, Notes: job.result.notes, Reference: formatReference(job) };
}

/** Returns the oldest jobs that await export as a CSV. They keep their state until `confirmCrmExport`. */
export async function getCrmExport({ database, adapters, campaign }, system) {
  const jobs = await queryRows(database, LIST_ROWS, [campaign.id, system]);
  const data = jobs.map((job) => describeRow(job, campaign.timeZone));
  return {
    fileName: `pledgeline-${system}-${getLocalDate(adapters.clock.now(), campaign.timeZone)}.csv`,
    text: BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_PATTERN }),
    jobIds: jobs.map(({ id }) => id),
  };
}

export async function confirmCrmExport(context, jobIds) {
  await queryRows(
    context.database,
    `update sync_jobs set state = 'done', finished_at = $3
     where campaign_id = $1 and id = any($2) and state = 'awaiting_export'`,
    [context.campaign.id, jobIds, context.adapters.clock.now()],
  );
  publishSyncChange(context, context.campaign.id);
}

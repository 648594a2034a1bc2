import { STAFF_ROLES } from '../../constants.js';
import { confirmCrmExport, getCrmExport } from './crmExport.js';
import { dismissSyncJob, listSyncJobs, retrySyncJob, retrySyncJobs } from './queue.js';
import {
  CrmExportConfirmationSchema,
  CrmExportQuerySchema,
  CrmExportSchema,
  SyncJobPageSchema,
  SyncJobQuerySchema,
} from './schemas.js';

const access = { resource: 'campaign', roles: STAFF_ROLES };

export const syncRoutes = [
  {
    operationId: 'listSyncJobs',
    summary: 'List the sync jobs that are not dismissed, newest first',
    method: 'get',
    path: '/campaigns/{id}/sync-jobs',
    access,
    query: SyncJobQuerySchema,
    response: SyncJobPageSchema,
    handle: (context, { query }) => listSyncJobs(context, query),
  },
  {
    operationId: 'retrySyncJobs',
    summary: 'Send every failed or waiting job now, unless its CRM needs a new key',
    method: 'post',
    path: '/campaigns/{id}/sync-jobs/retry',
    access,
    handle: retrySyncJobs,
  },
  {
    operationId: 'retrySyncJob',
    summary: 'Send a failed or waiting job now',
    method: 'post',
    path: '/campaigns/{id}/sync-jobs/{jobId}/retry',
    access,
    handle: (context, { params }) => retrySyncJob(context, params.jobId),
  },
  {
    operationId: 'dismissSyncJob',
    summary: 'Cancel a failed or waiting job',
    method: 'post',
    path: '/campaigns/{id}/sync-jobs/{jobId}/dismiss',
    access,
    handle: (context, { params }) => dismissSyncJob(context, params.jobId),
  },
  {
    operationId: 'getCrmExport',
    summary: "Get a CSV of a CRM's jobs that await export. Changes nothing",
    method: 'get',
    path: '/campaigns/{id}/crm-export',
    access,
    query: CrmExportQuerySchema,
    response: CrmExportSchema,
    handle: (context, { query }) => getCrmExport(context, query.system),
  },
  {
    operationId: 'confirmCrmExport',
    summary: 'Mark the jobs of an export as done, once the user has the file',
    method: 'post',
    path: '/campaigns/{id}/crm-export/confirm',
    access,
    body: CrmExportConfirmationSchema,
    handle: (context, { body }) => confirmCrmExport(context, body.jobIds),
  },
];

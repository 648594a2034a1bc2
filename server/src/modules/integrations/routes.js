import { STAFF_ROLES } from '../../constants.js';
import { IntegrationInputSchema, IntegrationListSchema, IntegrationSchema } from './schemas.js';
import { connectIntegration, disconnectIntegration, listIntegrations } from './service.js';

const access = { resource: 'campaign', roles: STAFF_ROLES };

export const integrationRoutes = [
  {
    operationId: 'listIntegrations',
    summary: 'List the connected CRMs',
    method: 'get',
    path: '/campaigns/{id}/integrations',
    access,
    response: IntegrationListSchema,
    handle: listIntegrations,
  },
  {
    operationId: 'connectIntegration',
    summary: "Check and store a CRM's key. A new key for a connected CRM requeues its failed jobs",
    method: 'post',
    path: '/integrations',
    access: { ...access, idField: 'campaignId' },
    body: IntegrationInputSchema,
    status: 201,
    response: IntegrationSchema,
    handle: (context, { body }) => connectIntegration(context, body),
  },
  {
    operationId: 'disconnectIntegration',
    summary: "Delete a CRM's key and its jobs",
    method: 'delete',
    path: '/campaigns/{id}/integrations/{integrationId}',
    access,
    handle: (context, { params }) => disconnectIntegration(context, params.integrationId),
  },
];

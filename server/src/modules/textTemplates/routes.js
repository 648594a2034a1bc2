import { ROLES, STAFF_ROLES } from '../../constants.js';
import { TextTemplateInputSchema, TextTemplatePageSchema, TextTemplateSchema } from './schemas.js';
import { deleteTemplate, listTemplates, saveTemplate } from './service.js';

export const textTemplateRoutes = [
  {
    operationId: 'listTextTemplates',
    summary: "List all of the campaign's text templates. A campaign starts with the default ones",
    method: 'get',
    path: '/campaigns/{id}/text-templates',
    access: { resource: 'campaign', roles: ROLES },
    response: TextTemplatePageSchema,
    handle: (context) => listTemplates(context),
  },
  {
    operationId: 'saveTextTemplate',
    summary: 'Create or replace a text template',
    method: 'put',
    path: '/campaigns/{id}/text-templates/{templateId}',
    access: { resource: 'campaign', roles: STAFF_ROLES },
    body: TextTemplateInputSchema,
    response: TextTemplateSchema,
    handle: (context, { params, body }) => saveTemplate(context, params.templateId, body),
  },
  {
    operationId: 'deleteTextTemplate',
    summary: 'Delete a text template',
    method: 'delete',
    path: '/campaigns/{id}/text-templates/{templateId}',
    access: { resource: 'campaign', roles: STAFF_ROLES },
    handle: (context, { params }) => deleteTemplate(context, params.templateId),
  },
];

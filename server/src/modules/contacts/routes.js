import { ROLES } from '../../constants.js';
import { markDoNotCall } from './optOuts.js';
import { ContactPageSchema, ContactPatchSchema, ContactQuerySchema, ContactSchema } from './schemas.js';
import { getContact, listContacts, updateContact } from './service.js';

export const contactRoutes = [
  {
    operationId: 'listContacts',
    summary: 'List contacts by name. `search` matches word prefixes of name, email, employer and phone',
    method: 'get',
    path: '/campaigns/{id}/contacts',
    access: { resource: 'campaign', roles: ROLES },
    query: ContactQuerySchema,
    response: ContactPageSchema,
    handle: (context, { query }) => listContacts(context, query),
  },
  {
    operationId: 'getContact',
    summary: 'Get a contact',
    method: 'get',
    path: '/contacts/{id}',
    access: { resource: 'contact', roles: ROLES },
    response: ContactSchema,
    handle: (context, { params }) => getContact(context, params.id),
  },
  {
    operationId: 'updateContact',
    summary: 'Change the given fields of a contact',
    method: 'patch',
    path: '/contacts/{id}',
    access: { resource: 'contact', roles: ROLES },
    body: ContactPatchSchema,
    response: ContactSchema,
    handle: (context, { params, body }) => updateContact(context, params.id, body),
  },
  {
    operationId: 'markDoNotCall',
    summary: 'Opt out every number of a contact',
    method: 'put',
    path: '/contacts/{id}/do-not-call',
    access: { resource: 'currentOrFormerContact', roles: ROLES },
    handle: (context, { params }) => markDoNotCall(context, params.id),
  },
];

import { ROLES } from '../../constants.js';
import { HomeSchema } from './schemas.js';
import { getHome } from './service.js';

export const homeRoutes = [
  {
    operationId: 'getHome',
    summary: "Get today's figures for the user's role",
    method: 'get',
    path: '/campaigns/{id}/home',
    access: { resource: 'campaign', roles: ROLES },
    response: HomeSchema,
    handle: getHome,
  },
];

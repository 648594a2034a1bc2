import { attemptRoutes } from './attempts/routes.js';
import { authRoutes } from './auth/routes.js';
import { callRoutes } from './calls/routes.js';
import { campaignRoutes } from './campaigns/routes.js';
import { contactRoutes } from './contacts/routes.js';
import { homeRoutes } from './home/routes.js';
import { importRoutes } from './imports/routes.js';
import { sessionRoutes } from './sessions/routes.js';
import { systemRoutes } from './system/routes.js';

export const routes = [
  ...systemRoutes,
  ...authRoutes,
  ...campaignRoutes,
  ...homeRoutes,
  ...contactRoutes,
  ...sessionRoutes,
  ...callRoutes,
  ...attemptRoutes,
  ...importRoutes,
];

import { attemptRoutes } from './attempts/routes.js';
import { authRoutes } from './auth/routes.js';
import { callRoutes } from './calls/routes.js';
import { campaignRoutes } from './campaigns/routes.js';
import { conferenceRoutes } from './conferences/routes.js';
import { contactRoutes } from './contacts/routes.js';
import { extensionRoutes } from './extension/routes.js';
import { homeRoutes } from './home/routes.js';
import { importRoutes } from './imports/routes.js';
import { integrationRoutes } from './integrations/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { lineRoutes } from './lines/routes.js';
import { noteRoutes } from './notes/routes.js';
import { sessionRoutes } from './sessions/routes.js';
import { syncRoutes } from './sync/routes.js';
import { systemRoutes } from './system/routes.js';
import { teamRoutes } from './team/routes.js';
import { textRoutes } from './texts/routes.js';
import { textTemplateRoutes } from './textTemplates/routes.js';
import { voicemailRoutes } from './voicemails/routes.js';

export const routes = [
  ...systemRoutes,
  ...authRoutes,
  ...campaignRoutes,
  ...teamRoutes,
  ...homeRoutes,
  ...contactRoutes,
  ...sessionRoutes,
  ...notificationRoutes,
  ...callRoutes,
  ...attemptRoutes,
  ...conferenceRoutes,
  ...noteRoutes,
  ...lineRoutes,
  ...textRoutes,
  ...textTemplateRoutes,
  ...importRoutes,
  ...integrationRoutes,
  ...syncRoutes,
  ...extensionRoutes,
  ...voicemailRoutes,
];

import type { App, Context } from '../context';
import { accountRoutes } from './account/account.routes';
import { assignmentRoutes } from './assignments/assignments.routes';
import { authRoutes } from './auth/auth.routes';
import { exportRoutes } from './exports/exports.routes';
import { feedRoutes } from './feed/feed.routes';
import { healthRoutes } from './health/health.routes';
import { imageRoutes } from './images/images.routes';
import { importRoutes } from './imports/imports.routes';
import { linkRoutes } from './links/links.routes';
import { realtimeRoutes } from './realtime/realtime.routes';
import { rosterRoutes } from './roster/roster.routes';
import { shareRoutes } from './shares/shares.routes';
import { syncRoutes } from './sync/sync.routes';

export const ROUTE_MODULES: ((app: App, context: Context) => void)[] = [
  accountRoutes,
  assignmentRoutes,
  authRoutes,
  exportRoutes,
  feedRoutes,
  healthRoutes,
  imageRoutes,
  importRoutes,
  linkRoutes,
  realtimeRoutes,
  rosterRoutes,
  shareRoutes,
  syncRoutes,
];

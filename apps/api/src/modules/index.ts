import type { App, Context } from '../context';
import { authRoutes } from './auth/auth.routes';
import { healthRoutes } from './health/health.routes';
import { imageRoutes } from './images/images.routes';
import { realtimeRoutes } from './realtime/realtime.routes';
import { syncRoutes } from './sync/sync.routes';

export const ROUTE_MODULES: ((app: App, context: Context) => void)[] = [
  authRoutes,
  healthRoutes,
  imageRoutes,
  realtimeRoutes,
  syncRoutes,
];

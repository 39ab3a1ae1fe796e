import { feedQuerySchema } from '@rackside/domain/review';

import type { App, Context } from '../../context';
import { readFeed } from './feed.service';

export function feedRoutes(app: App, context: Context): void {
  app.get('/coach/feed', { schema: { querystring: feedQuerySchema } }, ({ user, query }) =>
    readFeed(context, user, query),
  );
}

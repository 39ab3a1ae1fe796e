import type { App, Context } from '../../context';
import { HttpError } from '../../errors';

export function healthRoutes(app: App, { database }: Context): void {
  app.get('/health', { config: { public: true } }, async () => {
    await database.query('select 1').catch(() => {
      throw new HttpError(503, 'The database is not answering');
    });
    return { status: 'ok' };
  });
}

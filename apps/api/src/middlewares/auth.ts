import type { App, Context } from '../context';
import { identify } from '../modules/auth/auth.service';
import type { Caller } from '../modules/auth/auth.types';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    user: Caller;
  }
  interface FastifyContextConfig {
    public?: boolean;
  }
}

const BEARER = /^Bearer +(\S+)$/i;

/** Every route added after this needs a token, unless its config says that it is `public`. */
export function requireToken(app: App, context: Context): void {
  app.decorateRequest('user');
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public) return;
    reply.header('cache-control', 'no-store');
    request.user = await identify(context, BEARER.exec(request.headers.authorization ?? '')?.[1]);
  });
}

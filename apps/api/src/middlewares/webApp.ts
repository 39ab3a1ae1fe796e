import type { FastifyRequest } from 'fastify';

import type { App } from '../context';
import { answerNotFound } from './errorHandler';

/** Expo names the files in these folders by their content. */
const NEVER_CHANGES = /^\/(_expo|assets)\//;

function isForPage({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && Boolean(headers.accept?.includes('text/html'));
}

/** Serves a web export. Each screen has an address of its own, and all get the same page. */
export async function serveWebApp(app: App, { root }: { root: string }): Promise<void> {
  await app.register(import('@fastify/static'), { root, preCompressed: true, cacheControl: false });

  app.addHook('onSend', async ({ url }, reply) => {
    const isLasting = NEVER_CHANGES.test(url) && reply.statusCode < 400;
    reply.header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  app.setNotFoundHandler((request, reply) =>
    isForPage(request) && request.url !== '/'
      ? reply.sendFile('index.html')
      : answerNotFound(request, reply),
  );
}

import helmet from 'helmet';

import type { App } from '../context';

const SELF = "'self'";
const LOCAL_SOURCES = [SELF, 'data:', 'blob:'];

// Fastify's own plugin for helmet works the headers out again on every request.
const setHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults upgrade every request to https, which breaks a server on a gym's own network.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web writes its style sheet as the app runs.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: LOCAL_SOURCES,
      connectSrc: LOCAL_SOURCES,
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      formAction: [SELF],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

export function addSecurityHeaders(app: App): void {
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

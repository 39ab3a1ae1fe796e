import helmet from '@fastify/helmet';

import type { App } from '../context';

const SELF = "'self'";
const LOCAL_SOURCES = [SELF, 'data:', 'blob:'];

export async function addSecurityHeaders(app: App): Promise<void> {
  await app.register(helmet, {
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
}

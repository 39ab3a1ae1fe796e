import type { App } from '../context';

/** An empty query value counts as left out, and an empty body as none, whatever type it claims. */
export function ignoreEmptyInput(app: App): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request.raw;
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];

    const given = Object.entries(request.query as object).filter(([, value]) => value !== '');
    request.query = Object.fromEntries(given);
    done();
  });
}

import type { App } from '../context';

/** Once the server is closing, an answer ends its connection, or keep-alive would hold it open. */
export function drainOnClose(app: App): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

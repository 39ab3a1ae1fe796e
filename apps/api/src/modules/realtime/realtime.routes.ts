import type { App, Context } from '../../context';
import { Switchboard } from './realtime.service';

export function realtimeRoutes(app: App, context: Context): void {
  const switchboard = new Switchboard(context, app.log);
  app.addHook('onReady', () => switchboard.open());
  app.addHook('onClose', () => switchboard.close());

  // A browser cannot put a header on a websocket, so the token comes in the first message.
  app.get('/realtime', { websocket: true, config: { public: true } }, (socket) =>
    switchboard.answer(socket),
  );
}

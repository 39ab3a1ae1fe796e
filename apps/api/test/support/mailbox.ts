import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export type Mailbox = {
  url: string;
  /** Every message so far, as it came over the wire. */
  messagesTo: (address: string) => string[];
  /** Waits for the next message to this address, and gives the sign-in code in it. */
  nextCode: (address: string) => Promise<string>;
  stop: () => Promise<void>;
};

/** A real SMTP server on loopback. */
export async function startMailbox(): Promise<Mailbox> {
  const received: { to?: string; message: string; isRead?: boolean }[] = [];
  const arrivals = new EventEmitter();

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      received.push({ to: envelope.rcptTo[0]?.address, message: await text(stream) });
      accept();
      arrivals.emit('mail');
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function nextCode(address: string): Promise<string> {
    const mail = received.find(({ to, isRead }) => to === address && !isRead);
    if (!mail) return once(arrivals, 'mail').then(() => nextCode(address));
    mail.isRead = true;
    return /^Subject: (\d+)/m.exec(mail.message)![1]!;
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messagesTo: (address) =>
      received.filter(({ to }) => to === address).map(({ message }) => message),
    nextCode,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

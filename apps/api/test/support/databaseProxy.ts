import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type DatabaseProxy = {
  url: string;
  goDown: () => Promise<void>;
  comeBack: () => Promise<void>;
};

/** Stands between a server and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients: Socket[] = [];
  const proxy = createServer((client) => {
    clients.push(client);
    pipeline(client, connect(Number(port || 5432), hostname), client, () => client.destroy());
  });
  const listen = async (at: number) =>
    void (await once(proxy.listen(at, '127.0.0.1'), 'listening'));

  await listen(0);
  const proxyPort = (proxy.address() as AddressInfo).port;

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    async goDown() {
      const closed = once(proxy.close(), 'close');
      for (const client of clients) client.destroy();
      await closed;
    },
    comeBack: () => listen(proxyPort),
  };
}

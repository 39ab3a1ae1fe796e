import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {
  createScratchDatabase,
  signUp,
  spawnServer,
  type TestUser,
} from '../../apps/api/test/support';
import { startMailbox, type Mailbox } from '../../apps/api/test/support/mailbox';
import { collectConsoleErrors, type ConsoleErrors } from './consoleErrors';
import { recordNotifications, type ShownNotification } from './notifications';
import { signIn } from './steps';
import { exportWebApp } from './webExport';

type WorkerFixtures = {
  mailbox: Mailbox;
  /** The production entry on a scratch database, serving the production web app. */
  server: { url: string; databaseUrl: string };
  /** A second server on the same database, serving the dev entry's web app. */
  devServer: { url: string };
};

type TestFixtures = {
  consoleErrors: ConsoleErrors;
  createUser: (account?: Parameters<typeof signUp>[1]) => Promise<TestUser>;
  athlete: TestUser;
  coach: TestUser;
  /** A page in a browser context of its own, as on another phone. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Signs in on a new device that runs the dev entry, and so has the local `PushService`. */
  openDevApp: (user: TestUser) => Promise<{ page: Page; notifications: ShownNotification[] }>;
};

const SLOW_WORKER_FIXTURE = { scope: 'worker', timeout: 600_000 } as const;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  mailbox: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const mailbox = await startMailbox();
      await provide(mailbox);
      await mailbox.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ mailbox }, provide) => {
      const { url: databaseUrl, drop } = await createScratchDatabase();
      try {
        const env = { SMTP_URL: mailbox.url, MAIL_FROM: 'Rackside <rackside@example.com>' };
        const { url, stop } = await spawnServer({ databaseUrl, env });
        await provide({ url, databaseUrl });
        await stop();
      } finally {
        await drop();
      }
    },
    SLOW_WORKER_FIXTURE,
  ],

  devServer: [
    async ({ server: { databaseUrl } }, provide) => {
      const env = { WEB_ROOT: await exportWebApp('dev') };
      const { url, stop } = await spawnServer({ databaseUrl, env });
      await provide({ url });
      await stop();
    },
    SLOW_WORKER_FIXTURE,
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  consoleErrors: [
    async ({ context }, provide) => {
      const errors = collectConsoleErrors();
      errors.watch(context);
      await provide(errors);
      expect(errors.unexpected(), 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  createUser: ({ server }, provide) => provide((account) => signUp(server.url, account)),
  athlete: async ({ createUser }, provide) => provide(await createUser({ role: 'athlete' })),
  coach: async ({ createUser }, provide) => provide(await createUser({ role: 'coach' })),

  newDevice: async ({ browser, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openDevApp: ({ devServer, newDevice }, provide) =>
    provide(async (user) => {
      const page = await newDevice({ baseURL: devServer.url });
      const notifications = await recordNotifications(page);
      const listening = page
        .waitForEvent('websocket')
        .then((socket) => socket.waitForEvent('framereceived'));
      await Promise.all([signIn(page, user), listening]);
      return { page, notifications };
    }),
});

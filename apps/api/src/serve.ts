import { buildApp, type AppOptions } from './app';
import type { Env } from './config/env';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { createSmtpMailer } from './modules/mail/smtpMailer';

export type RunningServer = {
  url: string;
  /** Lets the requests under way finish first. */
  stop(): Promise<void>;
};

/** Migrates the database and starts listening. What the settings name wins over `defaults`. */
export async function serve(
  env: Env,
  defaults: Partial<Pick<AppOptions, 'mailer' | 'webRoot' | 'corsOrigins'>>,
): Promise<RunningServer> {
  const { DATABASE_URL, SMTP_URL, MAIL_FROM } = env;
  await migrate(DATABASE_URL);

  const database = openDatabase(DATABASE_URL);
  const app = await buildApp({
    database,
    clock: () => new Date(),
    mailer:
      SMTP_URL && MAIL_FROM ? createSmtpMailer(SMTP_URL, MAIL_FROM) : (defaults.mailer ?? null),
    webRoot: env.WEB_ROOT ?? defaults.webRoot,
    corsOrigins: [...env.CORS_ORIGINS, ...(defaults.corsOrigins ?? [])],
    trustedProxies: env.TRUST_PROXY,
  });
  const url = await app.listen({ host: env.HOST, port: env.PORT }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${env.PORT} is taken. Set PORT to use another.`);
  });
  return { url, stop: () => app.close().then(database.close) };
}

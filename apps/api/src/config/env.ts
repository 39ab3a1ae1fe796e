import { z } from 'zod';

const PORT_ERROR = { error: 'PORT must be a number from 0 to 65535' };
const PROXY_ERROR = { error: 'TRUST_PROXY must list addresses or ranges, as 127.0.0.1,10.0.0.0/8' };
const ORIGINS_ERROR = { error: 'CORS_ORIGINS must list origins, as https://app.example.com' };

function listOf(entry: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.trim().split(/\s*,\s*/))
    .pipe(z.array(entry))
    .default([]);
}

const envSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'DATABASE_URL must be the address of a PostgreSQL database, as postgres://…',
    }),
    PORT: z.coerce
      .number(PORT_ERROR)
      .int(PORT_ERROR)
      .min(0, PORT_ERROR)
      .max(65_535, PORT_ERROR)
      .default(3000),
    HOST: z.string().default('0.0.0.0'),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'SMTP_URL must be the address of a mail server, as smtps://…',
      })
      .optional(),
    MAIL_FROM: z
      .string()
      .includes('@', { error: 'MAIL_FROM must hold an e-mail address' })
      .optional(),
    TRUST_PROXY: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_ERROR)),
    CORS_ORIGINS: listOf(
      z.url({ protocol: /^https?$/, ...ORIGINS_ERROR }).transform((url) => new URL(url).origin),
    ),
    WEB_ROOT: z.string().optional(),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, { error: 'SMTP_URL needs MAIL_FROM too' });
export type Env = z.output<typeof envSchema>;

/** A setting that is empty counts as left out. */
export function readEnv(source: Record<string, string | undefined>): Env {
  const given = Object.entries(source).filter(([, value]) => value);
  const parsed = envSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ message }) => message).join('\n'));
}

import { z } from 'zod';

const PORT_ERROR = { error: 'PORT must be a number from 0 to 65535' };

const envSchema = z.object({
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
});
export type Env = z.output<typeof envSchema>;

export function readEnv(source: NodeJS.ProcessEnv): Env {
  const parsed = envSchema.safeParse(source);
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map(({ message }) => message).join('\n'));
}

import type { z } from 'zod';

/** Why one row cannot be taken as it stands. The rest of the file is not affected. */
export class Unfit {
  constructor(readonly reason: string) {}
}

export function fitted<Value>(rule: z.ZodType<Value>, value: unknown): Value {
  const result = rule.safeParse(value);
  if (!result.success) throw new Unfit(result.error.issues[0]!.message);
  return result.data;
}

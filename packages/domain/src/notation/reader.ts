import type { z } from 'zod';

/** What was not understood, and where: `text.slice(from, to)`. */
export type NotationProblem = { message: string; from: number; to: number };

export class Misread extends Error {
  constructor(readonly problem: NotationProblem) {
    super(problem.message);
  }
}

/** Walks through typed text, skipping spaces and remembering where the last piece stood. */
export class Reader {
  private from = 0;
  private to = 0;

  constructor(private readonly text: string) {}

  get atEnd(): boolean {
    return this.nextStart() === this.text.length;
  }

  /** Takes what the sticky `pattern` matches next, if it does. */
  take(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.nextStart();
    const match = pattern.exec(this.text);
    if (match) {
      this.from = match.index;
      this.to = pattern.lastIndex;
    }
    return match;
  }

  /** Applies a field's rule to a value from the last piece taken. */
  check<Output>(rule: z.ZodType<Output>, value: unknown): Output {
    const result = rule.safeParse(value);
    return result.success ? result.data : this.reject(result.error.issues[0]?.message ?? '');
  }

  /** Gives up, pointing at the last piece taken. */
  reject(message: string): never {
    throw new Misread({ message, from: this.from, to: this.to });
  }

  /** Gives up, pointing at the next word, or at the last piece if the list entry ends there. */
  rejectNext(message: string): never {
    this.take(/[^\s,;]+/y);
    return this.reject(message);
  }

  private nextStart(): number {
    const spaces = /\s*/y;
    spaces.lastIndex = this.to;
    spaces.test(this.text);
    return spaces.lastIndex;
  }
}

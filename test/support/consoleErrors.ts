import type { BrowserContext } from '@playwright/test';

export type ConsoleErrors = {
  watch(context: BrowserContext): void;
  /** For a journey in which the server should answer with one of these statuses. */
  allowRefusals(...statuses: number[]): void;
  allow(pattern: RegExp): void;
  unexpected(): string[];
};

/** What Chromium itself logs after `setOffline(true)` or `route.abort()`. */
const CUT_BY_THE_JOURNEY =
  /^(Failed to load resource|WebSocket connection).*net::ERR_(INTERNET_DISCONNECTED|FAILED)/;

export function collectConsoleErrors(): ConsoleErrors {
  const errors: string[] = [];
  const allowed = [CUT_BY_THE_JOURNEY];

  return {
    watch(context) {
      context.on('weberror', (thrown) => errors.push(thrown.error().stack || `${thrown.error()}`));
      context.on('console', (line) => {
        if (line.type() === 'error') errors.push(`${line.text()} (${line.location().url})`);
      });
    },
    allowRefusals: (...statuses) =>
      allowed.push(new RegExp(`^Failed to load resource.* status of (${statuses.join('|')}) `)),
    allow: (pattern) => allowed.push(pattern),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}

import { join } from 'node:path';

import { PAYLOAD_SCHEMAS } from '@rackside/domain/sync';
import { fastify, type RouteOptions } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { MAX_BODY_BYTES } from '../../src/app';
import type { App, Context } from '../../src/context';
import { ROUTE_MODULES } from '../../src/modules';
import { RATE_LIMITS } from '../../src/modules/limits/rateLimits';
import { fieldsOf } from './fields';
import { ROUTE_NOTES } from './routeNotes';

export const REFERENCE_PATH = join(__dirname, '../../../../docs/api.md');

const INTRODUCTION = `# API reference

Generated from the routes and their zod schemas by \`npm run docs:api\`. A test fails when it is out of date.

Bodies are JSON. Times are ISO 8601, days are \`YYYY-MM-DD\` and loads are kg. Send the token from signing in as \`Authorization: Bearer <token>\`.

## Errors

Every error is \`{ "message": "…" }\`, in words fit to show a person.`;

const STATUSES = [
  ['400', 'Bad input, a wrong password and malformed JSON included'],
  ['401', 'The token is missing, expired or revoked'],
  ['403', 'No access'],
  ['404', 'Nothing there'],
  ['413', 'The body is too large'],
  ['429', 'A rate limit, or too many people signing in at once'],
  ['5xx', 'A fault of the server or its database. Try again.'],
];

const megabytes = (bytes: number): string =>
  `${Math.floor(bytes / (bytes % 2 ** 20 ? 1e6 : 2 ** 20))} MB`;

function table(headings: string[], rows: (string | number)[][]): string {
  const lines = [headings, headings.map(() => '---'), ...rows];
  return lines.map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function fieldTable(heading: string, schema: unknown): string {
  return schema ? table([heading, 'Type', 'Required'], fieldsOf(schema as z.ZodType)) : '';
}

/** The app is never started, so its routes need no database. */
async function listRoutes(): Promise<Map<string, RouteOptions>> {
  const routes = new Map<string, RouteOptions>();
  const app = fastify({ exposeHeadRoutes: false }).setValidatorCompiler(validatorCompiler);
  app.addHook('onRoute', (route) => void routes.set(`${route.method} ${route.url}`, route));
  await app.register(async (api: App) => {
    for (const addRoutes of ROUTE_MODULES) addRoutes(api, {} as Context);
  });
  return routes;
}

function describeRoutes(routes: Map<string, RouteOptions>): string[] {
  const unexplained = [...routes.keys()].filter((name) => !ROUTE_NOTES[name]);
  if (unexplained.length > 0) throw new Error(`Add to routeNotes.ts: ${unexplained.join(', ')}`);

  return Object.entries(ROUTE_NOTES).flatMap(([name, [does, gives]]) => {
    const route = routes.get(name);
    if (!route) throw new Error(`Remove from routeNotes.ts: ${name}`);
    const access = route.config?.public ? ' Needs no `Authorization` header.' : '';
    const limit = route.bodyLimit ? ` The body can be ${megabytes(route.bodyLimit)}.` : '';
    return [
      `### \`${name}\``,
      does + access + limit,
      fieldTable('Query', route.schema?.querystring),
      fieldTable('Body', route.schema?.body),
      `Gives ${gives}.`,
    ];
  });
}

export async function generateReference(): Promise<string> {
  const blocks = [
    INTRODUCTION,
    table(['Status', 'Means'], STATUSES),
    '## Limits',
    `A body can be ${megabytes(MAX_BODY_BYTES)}, unless its route says otherwise. Nothing but these is rate-limited:`,
    table(
      ['Counts', 'Per account', 'Per IP address', 'In minutes'],
      Object.values(RATE_LIMITS).map((limit) => [
        limit.counts,
        limit.perAccount,
        limit.perAddress,
        limit.minutes,
      ]),
    ),
    '## Routes',
    ...describeRoutes(await listRoutes()),
    '## Rows',
    "The payload of an upsert, by table. A delete's payload is `{ id, updatedAt }`.",
    ...Object.entries(PAYLOAD_SCHEMAS).flatMap(([name, schema]) => [
      `### \`${name}\``,
      fieldTable('Field', schema),
    ]),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

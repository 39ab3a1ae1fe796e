const SIGNED_IN = '`token`, `user`';
const NOTHING = '204';

/** What the schemas cannot say about each route, in the order that the reference lists them. */
export const ROUTE_NOTES: Record<string, [does: string, gives: string]> = {
  'GET /health': ['Says whether the database answers.', '200, or 503'],
  'POST /auth/signup': ['Creates an account and signs in.', SIGNED_IN],
  'POST /auth/signin': ['Signs in with a password.', SIGNED_IN],
  'POST /auth/code': [
    'E-mails a sign-in code, in place of any earlier one.',
    '204, whether or not the address has an account',
  ],
  'POST /auth/code/verify': ['Signs in with a code, which then stops working.', SIGNED_IN],
  'POST /auth/signout': ['Revokes this token and closes its sockets.', NOTHING],
  'POST /account/password': [
    'Sets a new password and signs out every other device. `currentPassword` may be left out once, shortly after signing in by code.',
    NOTHING,
  ],
  'DELETE /account': ['Erases the account and all that it owns, in one transaction.', NOTHING],
  'POST /sync': [
    'Applies a batch of writes. `op` is `upsert` or `delete`; see [Rows](#rows) for `table` and `payload`. A bad item is rejected alone, and sending one twice is harmless.',
    '`results: [{ id, status, message?, current? }]`, where `status` is `applied`, `stale`, `rejected` or `forbidden`',
  ],
  'GET /sync': [
    'Gives a page of the rows changed since a cursor. A coach names a client with `athleteId`.',
    '`changes: { <table>: [row] }`, `cursor`, `hasMore`, `serverTime`',
  ],
  'GET /realtime': [
    'A websocket. Send `{ token }` as its first message.',
    '`{ type: "ready" }`, then `{ type: "changed", athleteId, notice? }` and `{ type: "heartbeat" }`',
  ],
  'GET /links/lookup': [
    'Finds the coach with a share ID.',
    '`displayName`, `alreadyLinked`, `welcomeProgram`; or 400 "No coach found"',
  ],
  'POST /links': [
    'Links to a coach. With `startDate`, also schedules their welcome program.',
    '`link`, `alreadyLinked`, `scheduled`',
  ],
  'DELETE /links/:id': ['Ends a link, from either side.', NOTHING],
  'GET /coach/clients': [
    'Lists the clients of a coach.',
    '`clients: [{ id, displayName, linkId, lastSessionAt, adherence, attention, … }]`',
  ],
  'GET /coach/feed': [
    'Lists the finished sessions of those clients, newest first.',
    'a page of sessions, and in `next` the cursor of the page after it',
  ],
  'POST /programs/:id/assign': [
    'Copies a program to clients and schedules it. A repeated `assignmentId` adds nothing.',
    '`scheduled`, a count',
  ],
  'GET /programs/:id/missing-maxes': [
    'Lists the training maxes that a program needs and each client lacks.',
    '`missing: [{ athleteId, exerciseIds }]`',
  ],
  'POST /routines/:id/share': ['Gives a routine a code that others can copy it by.', '`code`'],
  'GET /routine-shares/:code': [
    'Shows a shared routine.',
    '`name`, `ownerName`, `items`, `exercises`',
  ],
  'POST /routine-shares/:code/copy': [
    'Copies a shared routine to the user, under the id given.',
    '`routineId`',
  ],
  'PUT /images/:id': ['Stores an exercise image, sent as the body.', 'the stored JPEG'],
  'GET /images/:id': ['Fetches an exercise image.', 'a JPEG'],
  'POST /imports': [
    'Imports a training log, sent as a `text/csv` body.',
    '`id`, `source`, `range`, `exercises`, `knownWorkouts`, the counts added in `workouts`, `sets` and `bodyWeights`, and `skipped: [{ line, reason }]`',
  ],
  'GET /imports': [
    'Lists the imports that can be undone.',
    '`imports: [{ id, source, workouts, sets, bodyWeights, createdAt }]`',
  ],
  'DELETE /imports/:id': ['Undoes an import.', NOTHING],
  'GET /export': ["Exports the user's data.", 'a CSV or JSON file'],
  'POST /export/email': ["Mails that file to the user's own address.", NOTHING],
};

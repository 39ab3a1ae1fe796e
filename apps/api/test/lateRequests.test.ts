import { randomUUID } from 'node:crypto';

import type { Database } from '../src/db/database';
import { deleteUser } from '../src/modules/account/account.repository';
import { STRONG, upload } from './imports/files';
import {
  addUser,
  aRoutine,
  startServer,
  upsert,
  type Answer,
  type TestServer,
  type TestUser,
} from './support';

let first: TestServer;
let slow: TestServer;
let coach: TestUser;
let code: string;
let leaverId: string | undefined;

beforeAll(async () => {
  first = await startServer();
  coach = await addUser(first, 'coach', 'Casey');
  const routine = aRoutine(coach);
  await coach.save([upsert('routines', routine)]);
  ({ code } = await coach.call('POST', `/routines/${routine.id}/share`));

  const transaction: Database['transaction'] = async (work) => {
    if (leaverId) await deleteUser(first.database, leaverId);
    return first.database.transaction(work);
  };
  slow = await startServer({ database: { ...first.database, transaction } });
});
afterAll(() => slow.stop().then(first.stop));

const WRITES: Record<string, (user: TestUser) => Promise<Answer<unknown>>> = {
  'a push': (user) => user.send('POST', '/sync', { items: [upsert('routines', aRoutine(user))] }),
  'an import': (user) => upload(user, STRONG),
  'a link': (user) => user.send('POST', '/links', { shareId: coach.user.shareId }),
  'a copy': (user) =>
    user.send('POST', `/routine-shares/${code}/copy`, { routineId: randomUUID() }),
};

test.each(Object.entries(WRITES))(
  '%s whose account is deleted meanwhile is a 401',
  async (_, write) => {
    const leaver = await addUser(slow, 'athlete', 'Alex');
    leaverId = leaver.id;
    expect((await write(leaver)).status).toBe(401);
  },
);

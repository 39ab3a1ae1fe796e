import { NIL } from 'uuid';

import {
  aComment,
  anAssignment,
  aReview,
  aSession,
  assign,
  edit,
  link,
  signUp,
  startServer,
  upsert,
  writeProgram,
  type TestServer,
  type TestUser,
} from './support';

let server: TestServer;
let coach: TestUser;
let athlete: TestUser;

beforeAll(async () => (server = await startServer()));
beforeEach(async () => {
  [coach, athlete] = await Promise.all([signUp(server.url, { role: 'coach' }), signUp(server.url)]);
});
afterAll(() => server.stop());

const lookUp = (user: TestUser, shareId: string | null) =>
  user.send('GET', `/links/lookup?${new URLSearchParams({ shareId: shareId! })}`);

test('a look-up forgives how the ID is typed, and finds only coaches', async () => {
  const typed = coach.user.shareId!.toLowerCase().replace(/0/g, 'o').replace(/^..../, ' $&-');
  expect((await lookUp(athlete, typed)).body).toEqual({
    displayName: 'Casey Coach',
    alreadyLinked: false,
    welcomeProgram: null,
  });
  for (const shareId of ['ZZZZZZZZ', 'short', athlete.user.shareId]) {
    expect(await lookUp(coach, shareId)).toEqual({
      status: 400,
      body: { message: 'No coach found' },
    });
  }
  await expect(link(coach, coach)).rejects.toThrow('You cannot link to your own ID');
});

test('guessing IDs is cut off, on every route that takes one', async () => {
  let status = 400;
  for (let guesses = 0; guesses < 50 && status === 400; guesses++) {
    ({ status } = await lookUp(athlete, 'ZZZZZZZZ'));
  }
  expect(status).toBe(429);
  await expect(link(athlete, coach)).rejects.toThrow('429');
  expect((await athlete.send('GET', '/routine-shares/ZZZZZZZZ')).status).toBe(429);
  const copy = { routineId: athlete.id };
  expect((await athlete.send('POST', '/routine-shares/ZZZZZZZZ/copy', copy)).status).toBe(429);
});

test('linking twice, even at once, makes one link that both ends pull', async () => {
  const request = () => athlete.call('POST', '/links', { shareId: coach.user.shareId });
  const answers = await Promise.all([request(), request()]);
  expect(answers.map(({ alreadyLinked }) => alreadyLinked).sort()).toEqual([false, true]);
  for (const end of [coach, athlete])
    expect((await end.pull()).coachLinks).toEqual([answers[0].link]);
});

test('a welcome program is on the calendar as soon as the athlete links', async () => {
  const { program } = await writeProgram(coach);
  await coach.save([edit('users', coach.user, { welcomeProgramId: program.id })]);
  const { welcomeProgram } = (await lookUp(athlete, coach.user.shareId)).body;
  expect(welcomeProgram).toMatchObject({ name: 'Base Block', weeks: 2, slots: { length: 3 } });

  const request = { shareId: coach.user.shareId, startDate: '2027-03-08' };
  expect(await athlete.call('POST', '/links', request)).toMatchObject({ scheduled: 3 });
  expect(await athlete.call('POST', '/links', request)).toMatchObject({ scheduled: 0 });
  expect((await athlete.pull()).scheduledWorkouts).toHaveLength(3);
});

test('a new name reaches the other end while the link lasts', async () => {
  const linkId = await link(athlete, coach);
  const { cursor } = await athlete.pull();
  await coach.save([edit('users', coach.user, { displayName: 'Casey Stone' })]);
  expect((await athlete.pull({ since: cursor })).coachLinks).toMatchObject([
    { coachName: 'Casey Stone' },
  ]);

  await athlete.call('DELETE', `/links/${linkId}`);
  await athlete.save([edit('users', athlete.user, { displayName: 'Someone New' })]);
  expect((await coach.pull()).coachLinks).toMatchObject([{ athleteName: 'Alex Athlete' }]);
});

test.each(['coach', 'athlete'])('when the %s unlinks, both learn of it', async (side) => {
  const linkId = await link(athlete, coach);
  const cursors = await Promise.all([coach.pull(), athlete.pull()]);
  await (side === 'coach' ? coach : athlete).call('DELETE', `/links/${linkId}`);

  for (const [index, end] of [coach, athlete].entries()) {
    const { coachLinks } = await end.pull({ since: cursors[index]!.cursor });
    expect(coachLinks).toMatchObject([{ id: linkId, status: 'ended' }]);
  }
  await expect(coach.pull({ athleteId: athlete.id })).rejects.toThrow('403');
});

test('after unlinking, a fresh device has all it needs to play the program', async () => {
  const { program, exercise } = await writeProgram(coach);
  const linkId = await link(athlete, coach);
  await assign(coach, program, anAssignment([athlete]));
  await athlete.call('DELETE', `/links/${linkId}`);

  const { scheduledWorkouts, routines, exercises } = await athlete.pull();
  const wednesday = scheduledWorkouts.find(({ date }) => date === '2027-03-10');
  const [item] = routines.find(({ id }) => id === wednesday?.routineId)!.items;
  expect(exercises).toMatchObject([
    { id: item?.exerciseId, name: exercise.name, ownerId: athlete.id },
  ]);
});

test('linking again revives the link, and shows the coach what was trained meanwhile', async () => {
  const linkId = await link(athlete, coach);
  const { cursor } = await coach.pull({ athleteId: athlete.id });
  await athlete.call('DELETE', `/links/${linkId}`);
  const session = aSession(athlete);
  await athlete.save([upsert('sessions', session)]);

  expect(await athlete.call('POST', '/links', { shareId: coach.user.shareId })).toMatchObject({
    link: { id: linkId, status: 'active' },
    alreadyLinked: false,
  });
  expect((await coach.pull({ athleteId: athlete.id, since: cursor })).sessions).toMatchObject([
    session,
  ]);
});

describe('when an account is deleted', () => {
  const deleteAccount = (user: TestUser) => user.call('DELETE', '/account', { confirm: 'DELETE' });

  test("a client keeps their training, and their devices drop the coach's id", async () => {
    await link(athlete, coach);
    await assign(coach, (await writeProgram(coach)).program, anAssignment([athlete]));
    const session = aSession(athlete);
    const reply = aComment(session, coach, { authorId: athlete.id, body: 'Thanks' });
    await athlete.save([upsert('sessions', session), upsert('comments', reply)]);
    await coach.save([
      upsert('comments', aComment(session, coach)),
      upsert('reviews', aReview(session, coach)),
    ]);
    const { cursor } = await athlete.pull();

    await deleteAccount(coach);

    const changes = await athlete.pull({ since: cursor });
    expect(changes).toMatchObject({
      coachLinks: [{ status: 'ended', coachId: NIL }],
      routines: Array(2).fill({ assignedBy: null, deletedAt: null }),
      scheduledWorkouts: Array(3).fill({ assignedBy: null, deletedAt: null }),
      reviews: [{ deletedAt: expect.any(String) }],
    });
    expect(changes.comments.map(({ body }) => body).sort()).toEqual(['', 'Thanks']);
    expect(JSON.stringify(await athlete.pull())).not.toMatch(new RegExp(`${coach.id}|Casey`));
  });

  test("no one reaches a client's copies by reusing the ids of their sources", async () => {
    const { program, exercise, lower } = await writeProgram(coach);
    const successor = await signUp(server.url, { role: 'coach' });
    await Promise.all([link(athlete, coach), link(athlete, successor)]);
    await assign(coach, program, anAssignment([athlete]));
    await deleteAccount(coach);

    const { cursor } = await athlete.pull();
    const claim = { ownerId: successor.id, name: 'Taken over' };
    await successor.save([
      edit('exercises', exercise, claim),
      edit('routines', lower, { ...claim, programId: null }),
    ]);
    expect(await athlete.pull({ since: cursor })).toMatchObject({ exercises: [], routines: [] });
  });

  test('a coach learns that the link is gone', async () => {
    const linkId = await link(athlete, coach);
    await assign(coach, (await writeProgram(coach)).program, anAssignment([athlete]));
    const { cursor } = await coach.pull();
    await deleteAccount(athlete);
    expect((await coach.pull({ since: cursor })).coachLinks).toMatchObject([
      { id: linkId, status: 'ended', athleteId: NIL, athleteName: '' },
    ]);
  });
});

import { randomUUID } from 'node:crypto';

import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import {
  clientOver,
  Gym,
  routineDraft,
  sessionDraft,
  setDraft,
  settle,
  SQUAT,
  weighInDraft,
  workoutDraft,
  type TestPhone,
} from '../test';
import { Providers } from './Providers';
import { signIn } from './services/api/auth';
import { soleKeyValue } from './services/keyValue/soleKeyValue';
import type { Services } from './services/services.types';

// Metro gives a phone an empty module for a style sheet.
jest.mock('./screens/data/DropZone.css', () => ({}));

// The router's test kit mocks Reanimated, without several of the hooks that the app uses.
Object.assign(
  jest.requireMock('react-native-reanimated'),
  jest.requireActual('react-native-reanimated'),
);

// With a cold cache, the first launch compiles the whole app and its libraries.
jest.setTimeout(300_000);

const [routineId, sessionId, programId] = [randomUUID(), randomUUID(), randomUUID()];
const crashReporter = { identify: jest.fn(), reportCrash: jest.fn() };
let gym: Gym;

async function phoneWithHistory(role: 'athlete' | 'coach'): Promise<TestPhone> {
  const phone = await gym.newPhone(role);
  const { routines, scheduledWorkouts, sessions, setLogs, bodyWeights } = phone.repositories;
  const routine = await routines.save(routineDraft(phone, { id: routineId }));
  await scheduledWorkouts.save(workoutDraft(routine));
  for (const fields of [{ date: '2027-03-01' }, { date: '2027-03-05', id: sessionId }]) {
    await setLogs.save(setDraft(await sessions.save(sessionDraft(phone, fields))));
    await bodyWeights.save(weighInDraft(phone, fields.date, 80));
  }
  await settle();
  return phone;
}

/** A phone refuses text that is outside a Text, and a browser does not. */
const strayText = () =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && String(type) !== 'Text')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');

const wait = () => act(() => jest.advanceTimersByTimeAsync(500));

/** Also gives every view a size, since charts and carousels wait for one. */
async function draw(): Promise<void> {
  await wait();
  await wait();
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } } };
  const views = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.onLayout,
  );
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
  await wait();
  expect(crashReporter.reportCrash).not.toHaveBeenCalled();
  expect(strayText()).toEqual([]);
}

async function open(phone: TestPhone, initialUrl: string): Promise<void> {
  const api = clientOver(gym.server);
  const { token } = await signIn(api, gym.loginOf(phone));
  phone.kill();
  const services: Partial<Services> = {
    api,
    crashReporter,
    keyValue: soleKeyValue(phone.disk.accessFor({ isAlive: true })),
    tokenStore: { read: async () => token, save: jest.fn(), clear: jest.fn() },
    connectivity: { subscribe: () => () => {} },
    restAlerts: { prepare: jest.fn(), ring: jest.fn(), schedule: jest.fn(), cancel: jest.fn() },
  };
  renderRouter('apps/mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <Providers services={services as Services}>{children}</Providers>,
  });
  jest.setSystemTime(gym.clock.now());
  await draw();
}

async function press(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await draw();
}

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  gym = new Gym();
  // The stand-in's roster has no summaries.
  gym.server.trouble = { fail: 'unreachable', when: ({ path }) => path === '/coach/clients' };
});

test.each([
  '/progress',
  '/history',
  '/past-session',
  '/body-log',
  '/gear',
  '/training-maxes',
  '/starter-programs',
  '/add-routine',
  '/link-coach',
  '/share-code',
  '/exercise-editor',
  '/data',
  '/sync-status',
  '/change-password',
  '/delete-account',
  '/assign',
  '/review',
  '/exercise/[id]',
  '/routine/[id]',
  '/session/[id]',
  '/program/[id]',
  '/client/[id]',
])('%s opens under the phone’s renderer', async (route) => {
  const coach = await phoneWithHistory('coach');
  const client = await gym.newPhone();
  await coach.repositories.programs.save({
    id: programId,
    coachId: coach.id,
    name: 'Base',
    weeks: 2,
    days: [],
  });
  await gym.link(client, coach);
  const ids: Record<string, string> = {
    exercise: SQUAT,
    routine: routineId,
    session: sessionId,
    program: programId,
    client: client.id,
  };
  const path = route.replace(/(\w+)\/\[id]/, (_, kind: string) => `${kind}/${ids[kind]}`);

  await open(coach, path);
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a workout is played through its sheet, rest and summary on a phone', async () => {
  await open(await phoneWithHistory('athlete'), '/routines');
  await press('Start Lower A');
  await press('Complete set');
  await press('RPE 8');
  expect(screen.getByLabelText('Rest left')).toBeOnTheScreen();

  await press('Finish');
  await press('Save session');
  expect(screen.getByRole('button', { name: 'View session' })).toBeOnTheScreen();
});

test('going back from unsaved edits asks first on a phone', async () => {
  await open(await gym.newPhone(), '/routines');
  await press('New routine');
  fireEvent.changeText(screen.getByLabelText('Routine name'), 'Upper B');
  await draw();

  act(() => router.back());
  await press('Keep editing');
  expect(screen.getByDisplayValue('Upper B')).toBeOnTheScreen();

  act(() => router.back());
  await press('Discard');
  expect(screen.queryByLabelText('Routine name')).toBeNull();
});

import type { Role } from '@rackside/domain/account';

import type { Build } from './lifter';

export type SampleLogin = { displayName: string; role: Role; email: string; password: string };

export type Trouble = 'missedWorkouts' | 'lowRecovery';

export type SampleClient = {
  login: SampleLogin;
  build: Partial<Build>;
  /** How many days ago their block began. */
  daysIn: number;
  /** The local hour at which they train. Those who train in the morning have done so today. */
  hour: number;
  trouble?: Trouble;
  /** About their latest session. The client speaks first, and then they take turns. */
  conversation?: string[];
};

function login(displayName: string, role: Role = 'athlete'): SampleLogin {
  const [firstName] = displayName.toLowerCase().split(' ');
  return { displayName, role, email: `${firstName}@example.com`, password: 'chalk-and-iron' };
}

export const COACH = login('Dan Okafor', 'coach');
export const LONE_ATHLETE = login('Sam Whitfield');
/** In the second week of her block, with a workout planned for today. */
export const COACHED_ATHLETE = login('Maya Lindqvist');

export const CLIENTS: SampleClient[] = [
  {
    login: COACHED_ATHLETE,
    build: { strength: 0.72, bodyWeightKg: 66 },
    daysIn: 10,
    hour: 18,
    conversation: [
      'The pause on bench felt much steadier this week.',
      'It shows in the numbers. Keep the same set-up when we go heavier.',
    ],
  },
  {
    login: login('Tom Becker'),
    build: { strength: 1.05, bodyWeightKg: 94 },
    daysIn: 16,
    hour: 19,
    trouble: 'missedWorkouts',
  },
  {
    login: login('Priya Nair'),
    build: { strength: 0.58, bodyWeightKg: 58 },
    daysIn: 16,
    hour: 17,
    trouble: 'lowRecovery',
    conversation: ['Night shifts until Friday. Should I keep the loads or back off?'],
  },
  {
    login: login('Luis Ortega'),
    build: { strength: 1.2, bodyWeightKg: 88 },
    daysIn: 23,
    hour: 18,
  },
  { login: login('Aiko Tanaka'), build: { strength: 0.64, bodyWeightKg: 55 }, daysIn: 17, hour: 6 },
  {
    login: login('Ben Carter'),
    build: { strength: 1.1, bodyWeightKg: 90, units: 'lb' },
    daysIn: 15,
    hour: 7,
  },
];

import { addDays } from '../calendar';
import { attentionReasons, type CheckIn, type ClientSigns } from './attention';

const TODAY = '2027-03-14';
const ALL_WELL: ClientSigns = { missedWorkouts: 0, checkIns: [], rpeGaps: [], program: null };

const daily = (...newestFirst: Partial<CheckIn>[]): Partial<ClientSigns> => ({
  checkIns: newestFirst.map((fields, day) => {
    return { date: addDays(TODAY, -day), recovery: null, soreness: [], ...fields };
  }),
});
const sore = (muscle: 'quads' | 'chest', level: number) => ({ soreness: [{ muscle, level }] });
const endingIn = (days: number) => ({ program: { name: 'Base', lastDate: addDays(TODAY, days) } });

test.each<[string, Partial<ClientSigns>, string[]]>([
  ['one missed workout', { missedWorkouts: 1 }, []],
  ['two missed workouts', { missedWorkouts: 2 }, ['missed_workouts']],
  [
    'low recovery around a session with no score',
    daily({ recovery: 4 }, {}, { recovery: 4 }),
    ['low_recovery'],
  ],
  ['low recovery that has passed', daily({ recovery: 5 }, { recovery: 1 }, { recovery: 1 }), []],
  ['one muscle sore on two days', daily(sore('quads', 4), sore('quads', 5)), ['lasting_soreness']],
  ['a different muscle sore each day', daily(sore('quads', 5), sore('chest', 5)), []],
  ['soreness twice on one day', daily(sore('quads', 5), { ...sore('quads', 5), date: TODAY }), []],
  ['three sets well over their RPE', { rpeGaps: [1.5, 1.5, 1.5, -2] }, ['rpe_over_target']],
  ['many sets a little over their RPE', { rpeGaps: [1, 1, 1, 1, 3, 3] }, []],
  ['a week of program left', endingIn(7), ['program_ending']],
  ['a program that ran out a week ago', endingIn(-7), ['program_ending']],
  ['a program that ran out long ago', endingIn(-8), []],
])('%s', (_case, signs, kinds) => {
  expect(attentionReasons({ ...ALL_WELL, ...signs }, TODAY).map(({ kind }) => kind)).toEqual(kinds);
});

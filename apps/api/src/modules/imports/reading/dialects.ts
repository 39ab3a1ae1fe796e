import { plainWords } from '@rackside/domain/library';
import type { ImportSource } from '@rackside/domain/transfer';

/** The headers of our own CSV export, in order. */
export const OWN_HEADERS = {
  day: 'Date',
  workout: 'Workout',
  exercise: 'Exercise',
  setNo: 'Set',
  kind: 'Kind',
  load: 'Weight (kg)',
  reps: 'Reps',
  seconds: 'Seconds',
  rpe: 'RPE',
  start: 'Started',
  end: 'Ended',
  recovery: 'Recovery',
  soreness: 'Soreness',
  workoutNotes: 'Notes',
  customExercise: 'Custom exercise',
  bodyWeight: 'Body weight (kg)',
} as const;

export type Column =
  | keyof typeof OWN_HEADERS
  | 'duration'
  | 'unit'
  | 'distance'
  | 'distanceUnit'
  | 'setNotes'
  | 'category'
  | 'time'
  | 'measurement'
  | 'bodyFat';

/** For each column, the headers that it goes by, with `|` between them. */
type Mapping = Partial<Record<Column, string>>;
type Dialect = { source: ImportSource; needs: Column[]; headers: Mapping };

const WEIGHT = 'Weight (kg)|Weight (kgs)|Weight (lb)|Weight (lbs)|Weight';
const DISTANCE = 'Distance|Distance (meters)|Distance (km)|Distance (miles)';

const DIALECTS: Dialect[] = [
  { source: 'Rackside', needs: ['day', 'start', 'exercise', 'load', 'reps'], headers: OWN_HEADERS },
  {
    source: 'Strong',
    needs: ['start', 'exercise', 'kind', 'load', 'reps'],
    headers: {
      start: 'Date|Datum',
      workout: 'Workout Name',
      duration: 'Duration|Duration (sec)|Workout Duration|Dauer',
      exercise: 'Exercise Name|Name der Übung',
      kind: 'Set Order|Reihenfolge festlegen',
      load: `${WEIGHT}|kg|lb|lbs|Gewicht`,
      unit: 'Weight Unit',
      reps: 'Reps|Wiederh.',
      distance: `${DISTANCE}|km|mi|Entfernung`,
      distanceUnit: 'Distance Unit',
      seconds: 'Seconds|Sekunden',
      setNotes: 'Notes|Notizen',
      workoutNotes: 'Workout Notes|Workout-Notizen',
      rpe: 'RPE',
    },
  },
  {
    source: 'Hevy',
    needs: ['start', 'exercise', 'load', 'reps'],
    headers: {
      workout: 'title',
      start: 'start_time',
      end: 'end_time',
      workoutNotes: 'description',
      exercise: 'exercise_title',
      setNotes: 'exercise_notes',
      kind: 'set_type',
      load: WEIGHT,
      reps: 'reps',
      distance: DISTANCE,
      seconds: 'duration_seconds',
      rpe: 'rpe',
    },
  },
  {
    source: 'FitNotes',
    needs: ['start', 'exercise', 'category', 'load', 'reps'],
    headers: {
      start: 'Date',
      exercise: 'Exercise',
      category: 'Category',
      load: WEIGHT,
      unit: 'Weight Unit',
      reps: 'Reps',
      distance: 'Distance',
      distanceUnit: 'Distance Unit',
      seconds: 'Time',
      setNotes: 'Comment|Notes',
    },
  },
  {
    source: 'FitNotes',
    needs: ['start', 'measurement', 'bodyWeight', 'unit'],
    headers: {
      start: 'Date',
      time: 'Time',
      measurement: 'Measurement',
      bodyWeight: 'Value',
      unit: 'Unit',
    },
  },
  {
    source: 'Hevy',
    needs: ['start', 'bodyWeight', 'bodyFat'],
    headers: { start: 'date', bodyWeight: 'weight_kg|weight_lbs', bodyFat: 'fat_percent' },
  },
];

/** Strong translates these headers into the phone's language, and keeps their order. */
const STRONG_ORDER: Column[] = [
  'start',
  'workout',
  'duration',
  'exercise',
  'kind',
  'load',
  'reps',
  'distance',
  'seconds',
  'setNotes',
  'workoutNotes',
  'rpe',
];

/** Where each of a dialect's columns stands in one file. */
export type Layout = {
  source: ImportSource;
  headers: string[];
  positions: Partial<Record<Column, number>>;
};

const spelling = (header: string): string => plainWords(header).join('');

function positionsOf(mapping: Mapping, headers: string[]): Layout['positions'] {
  const found = Object.entries(mapping).map(([column, names]) => [
    column,
    names
      .split('|')
      .map((name) => headers.indexOf(spelling(name)))
      .find((position) => position >= 0),
  ]);
  return Object.fromEntries(found);
}

/** The layout that a row gives, if it is the header row of a dialect. */
export function layoutOf(headers: string[]): Layout | undefined {
  const spellings = headers.map(spelling);
  for (const { source, needs, headers: mapping } of DIALECTS) {
    const positions = positionsOf(mapping, spellings);
    if (needs.every((column) => positions[column] !== undefined))
      return { source, headers, positions };
  }

  const named = spellings.flatMap((name, position) => (name ? [position] : []));
  const isTranslatedStrong =
    named.length === STRONG_ORDER.length &&
    spellings[named.at(-1)!] === 'rpe' &&
    !spellings.some((name) => /^(weight|exercise)/.test(name));
  if (!isTranslatedStrong) return undefined;
  return {
    source: 'Strong',
    headers,
    positions: Object.fromEntries(STRONG_ORDER.map((column, at) => [column, named[at]])),
  };
}

/** Names the one column that keeps a row from being the header of a log of sets. */
export function describeNearMiss(headers: string[]): string | undefined {
  const spellings = headers.map(spelling);
  const nearMisses = DIALECTS.flatMap(({ source, needs, headers: mapping }) => {
    const positions = positionsOf(mapping, spellings);
    const [lacking, ...others] = needs.filter((column) => positions[column] === undefined);
    const found = Object.values(positions).filter((position) => position !== undefined).length;
    if (!lacking || others.length > 0 || found < needs.length) return [];
    return [{ found, source, header: mapping[lacking]?.split('|')[0] }];
  });
  const [nearest] = nearMisses.sort((a, b) => b.found - a.found);
  return nearest && `This ${nearest.source} export has no “${nearest.header}” column`;
}

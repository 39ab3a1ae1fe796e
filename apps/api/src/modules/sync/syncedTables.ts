import type { Rows, TableName } from '@rackside/domain/sync';

import type { ChildTable, FieldsOf, SyncedTable } from './sync.types';

const MUTABLE = { id: 'uuid', updatedAt: 'timestamptz', deletedAt: 'timestamptz?' } as const;
const THEIR_OWN = 'coach_id = page.viewer_id';

const routineItems: ChildTable = {
  name: 'routine_items',
  parent: 'routine_id',
  fields: {
    id: 'uuid',
    exerciseId: 'uuid',
    order: 'int',
    sets: 'int',
    reps: 'int',
    load: 'float8?',
    restSec: 'int',
    notes: 'text',
    targets: 'json?',
    linkedToNext: 'boolean',
    progression: 'json?',
  } satisfies FieldsOf<Rows['routines']['items'][number]>,
};

const programDays: ChildTable = {
  name: 'program_days',
  parent: 'program_id',
  fields: { id: 'uuid', week: 'int', dayIndex: 'int', routineId: 'uuid' } satisfies FieldsOf<
    Rows['programs']['days'][number]
  >,
};

const sorenessEntries: ChildTable = {
  name: 'soreness_entries',
  parent: 'session_id',
  fields: { id: 'uuid', muscle: 'muscle', level: 'int' } satisfies FieldsOf<
    Rows['sessions']['soreness'][number]
  >,
};

/** How each synced table is stored, parents first. All of its SQL is made from this. */
export const SYNCED_TABLES: Record<TableName, SyncedTable> = {
  users: {
    owner: 'id',
    fields: {
      id: 'uuid',
      email: 'text?',
      role: 'text',
      shareId: 'text?',
      displayName: 'text',
      units: 'text',
      defaultRestSec: 'int',
      notifications: 'boolean',
      gear: 'json',
      welcomeProgramId: 'uuid?',
      createdAt: 'timestamptz',
      updatedAt: 'timestamptz',
    },
    hiddenFromCoach: ['email', 'shareId', 'welcomeProgramId'],
  },
  coachLinks: {
    owner: 'athlete_id',
    fields: {
      ...MUTABLE,
      coachId: 'user',
      coachName: 'text',
      athleteId: 'user',
      athleteName: 'text',
      status: 'text',
      createdAt: 'timestamptz',
    },
    alsoPulledBy: { owner: 'coach_id', seq: 'coach_seq' },
    coachSees: THEIR_OWN,
  },
  exercises: {
    owner: 'owner_id',
    fields: {
      ...MUTABLE,
      ownerId: 'uuid',
      name: 'text',
      primaryMuscle: 'muscle',
      secondaryMuscles: 'muscle[]',
      equipment: 'text',
      tracking: 'text',
      instructions: 'text',
      mediaUrls: 'text[]',
      figure: 'text?',
      sourceId: 'uuid?',
    },
  },
  programs: {
    owner: 'coach_id',
    fields: { ...MUTABLE, coachId: 'uuid', name: 'text', weeks: 'int', days: programDays },
    coachSees: 'false',
  },
  routines: {
    owner: 'owner_id',
    fields: {
      ...MUTABLE,
      ownerId: 'uuid',
      programId: 'uuid?',
      name: 'text',
      items: routineItems,
      assignedBy: 'uuid?',
      assignmentId: 'uuid?',
      programName: 'text?',
      sourceId: 'uuid?',
      tailored: 'boolean',
    },
    coachSees: 'program_id is null',
  },
  scheduledWorkouts: {
    owner: 'athlete_id',
    fields: {
      ...MUTABLE,
      athleteId: 'uuid',
      routineId: 'uuid',
      date: 'date',
      status: 'text',
      assignedBy: 'uuid?',
      assignmentId: 'uuid?',
      week: 'int?',
      dayIndex: 'int?',
    },
  },
  sessions: {
    owner: 'athlete_id',
    fields: {
      ...MUTABLE,
      athleteId: 'uuid',
      scheduledId: 'uuid?',
      routineId: 'uuid?',
      name: 'text',
      date: 'date',
      startedAt: 'timestamptz',
      endedAt: 'timestamptz?',
      recovery: 'int?',
      notes: 'text',
      soreness: sorenessEntries,
      snapshot: 'json?',
    },
  },
  setLogs: {
    owner: 'athlete_id',
    fields: {
      id: 'uuid',
      sessionId: 'uuid',
      exerciseId: 'uuid',
      setNo: 'int',
      kind: 'text',
      reps: 'int',
      load: 'float8',
      durationSec: 'int?',
      rpe: 'float8?',
      loggedAt: 'timestamptz',
      plannedSetId: 'uuid?',
      replacesId: 'uuid?',
      voided: 'boolean',
    },
    appendOnly: true,
  },
  bodyWeights: {
    owner: 'athlete_id',
    fields: { ...MUTABLE, athleteId: 'uuid', date: 'date', weightKg: 'float8' },
    key: ['date'],
  },
  trainingMaxes: {
    owner: 'athlete_id',
    fields: { ...MUTABLE, athleteId: 'uuid', exerciseId: 'uuid', loadKg: 'float8' },
    key: ['exerciseId'],
  },
  comments: {
    owner: 'athlete_id',
    fields: {
      ...MUTABLE,
      athleteId: 'uuid',
      coachId: 'user',
      sessionId: 'uuid',
      authorId: 'user',
      body: 'text',
      read: 'boolean',
      createdAt: 'timestamptz',
    },
    coachSees: THEIR_OWN,
  },
  reviews: {
    owner: 'athlete_id',
    fields: { ...MUTABLE, athleteId: 'uuid', coachId: 'user', sessionId: 'uuid' },
    key: ['coachId', 'sessionId'],
    coachSees: THEIR_OWN,
  },
  notices: {
    owner: 'athlete_id',
    fields: {
      ...MUTABLE,
      athleteId: 'uuid',
      coachId: 'user',
      kind: 'text',
      subject: 'text',
      date: 'date?',
      count: 'int',
      sessionId: 'uuid?',
    },
    coachSees: 'false',
  },
} satisfies { [T in TableName]: SyncedTable<FieldsOf<Rows[T]>> };

export const TABLE_NAMES = Object.keys(SYNCED_TABLES) as TableName[];

export function perTable<Value>(make: (table: TableName) => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((table) => [table, make(table)]);
  return Object.fromEntries(entries);
}

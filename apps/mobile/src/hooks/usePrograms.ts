import type { Day } from '@rackside/domain/calendar';
import {
  copyProgram,
  type Outline,
  type Program,
  type ProgramContent,
} from '@rackside/domain/program';
import { assignToSelf } from '@rackside/domain/starters';
import type { UseQueryResult } from '@tanstack/react-query';

import { newOutlineChanges, outlineChanges, readOutline } from '@/data/repositories/outlines';
import { newId } from '@/services/ids';
import { createTurns } from '@/services/turns';

import { useAccount } from './useAccount';
import { useRepositories, type Change } from './useRepositories';
import { useStoredQuery } from './useStoredQuery';
import { useUser } from './useUser';

/** One of the coach's programs with its routines. `null` if there is none with this id. */
export function useOutline(programId: string | undefined): UseQueryResult<Outline | null> {
  const coachId = useUser().id;
  return useStoredQuery({
    athleteId: coachId,
    key: ['outline', programId],
    subjects: ['programs', 'routines'],
    read: async (reader) => {
      const stored = programId ? await readOutline(reader, coachId, programId) : null;
      return stored?.outline ?? null;
    },
  });
}

export type OutlineEdit = (outline: Outline) => Outline;

export type ProgramWrites = {
  /** Gives the new program's id. */
  create: (content: ProgramContent) => Promise<string>;
  /** Gives `false` if the program is gone. */
  edit: (programId: string, change: OutlineEdit) => Promise<boolean>;
  /** Puts a program on the user's own calendar. */
  follow: (content: ProgramContent, startDate: Day) => Promise<void>;
  duplicate: (program: Program, name: string) => Promise<void>;
  remove: (program: Program) => Promise<void>;
};

// Each edit starts from what the one before it stored, however fast the keys come.
const inTurn = createTurns();

export function useProgramWrites(): ProgramWrites {
  const { store } = useAccount();
  const { commit } = useRepositories();
  const user = useUser();
  const read = (programId: string) =>
    store.read((reader) => readOutline(reader, user.id, programId));

  const create: ProgramWrites['create'] = async (content) => {
    const outline = copyProgram(content, user.id, newId);
    await commit(newOutlineChanges(outline));
    return outline.id;
  };

  return {
    create,
    edit: (programId, change) =>
      inTurn(async () => {
        const stored = await read(programId);
        if (!stored) return false;
        const after = change(stored.outline);
        if (after !== stored.outline) await commit(outlineChanges(stored, after));
        return true;
      }),
    async follow(content, startDate) {
      const { routines, workouts } = assignToSelf(
        content,
        { athleteId: user.id, startDate },
        newId,
      );
      await commit([
        ...routines.map((save): Change => ({ table: 'routines', save })),
        ...workouts.map((save): Change => ({ table: 'scheduledWorkouts', save })),
      ]);
    },
    async duplicate(program, name) {
      const stored = await read(program.id);
      if (stored) await create({ ...stored.outline, name });
    },
    async remove(program) {
      const routines = (await read(program.id))?.routines ?? [];
      const changes: Change[] = routines.map((remove) => ({ table: 'routines', remove }));
      if (user.welcomeProgramId === program.id) {
        changes.push({ table: 'users', update: user, with: { welcomeProgramId: null } });
      }
      await commit([{ table: 'programs', remove: program }, ...changes]);
    },
  };
}

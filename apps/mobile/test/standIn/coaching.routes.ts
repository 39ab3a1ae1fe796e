import { randomUUID } from 'node:crypto';

import type { User } from '@rackside/domain/account';
import {
  assignRequestSchema,
  coachLookupQuerySchema,
  NO_COACH_FOUND,
  parseShareId,
  type CoachLink,
} from '@rackside/domain/coaching';
import { assignProgram, mayAccess, trainingDaysOf } from '@rackside/domain/sync';

import { ApiError } from '@/services/api';

import type { Records } from './records';
import { parsed, type Routes } from './route';

export function coachingRoutes(records: Records): Routes {
  const assignmentIds = new Set<string>();

  function coachNamedIn(input: unknown): User {
    const shareId = parseShareId(parsed(coachLookupQuerySchema, input).shareId);
    const user = records.all('users').find((other) => other.shareId === shareId);
    if (user?.role !== 'coach') throw new ApiError(400, NO_COACH_FOUND);
    return user;
  }

  function saveLink(fields: Omit<CoachLink, 'updatedAt'>): CoachLink {
    const link = { ...fields, updatedAt: records.now() };
    records.transact((ledger) => ledger.putAsServer(link.athleteId, 'coachLinks', link));
    return link;
  }

  function lastSessionAt(athleteId: string): string | null {
    const finished = records
      .all('sessions')
      .filter(
        (session) => session.athleteId === athleteId && session.endedAt && !session.deletedAt,
      );
    return (
      finished
        .map(({ startedAt }) => startedAt)
        .sort()
        .at(-1) ?? null
    );
  }

  return {
    'GET /links/lookup'({ caller, query }) {
      caller();
      return { displayName: coachNamedIn(query).displayName };
    },

    'POST /links'({ caller, body }) {
      const athlete = caller();
      const coach = coachNamedIn(body);
      if (coach.id === athlete.id) throw new ApiError(400, 'That is your own ID');
      const earlier = records
        .all('coachLinks')
        .find((link) => link.coachId === coach.id && link.athleteId === athlete.id);
      if (earlier?.status === 'active') return { link: earlier, alreadyLinked: true };
      const link = saveLink({
        id: earlier?.id ?? randomUUID(),
        coachId: coach.id,
        coachName: coach.displayName,
        athleteId: athlete.id,
        athleteName: athlete.displayName,
        status: 'active',
        createdAt: records.now(),
        deletedAt: null,
      });
      return { link, alreadyLinked: false };
    },

    'DELETE /links/:id'({ caller, id }) {
      const userId = caller().id;
      const link = records.all('coachLinks').find((other) => other.id === id);
      if (!link) throw new ApiError(404, 'There is no such link');
      if (![link.coachId, link.athleteId].includes(userId)) {
        throw new ApiError(403, 'You do not have access');
      }
      saveLink({ ...link, status: 'ended' });
    },

    'GET /coach/clients'({ caller }) {
      const coachId = caller().id;
      const links = records.activeLinks().filter((link) => link.coachId === coachId);
      const clients = links.map(({ id, athleteId, athleteName }) => ({
        id: athleteId,
        displayName: athleteName,
        linkId: id,
        lastSessionAt: lastSessionAt(athleteId),
      }));
      return { clients };
    },

    'POST /programs/:id/assign'({ caller, id, body }) {
      const coach = records.actorOf(caller());
      const { athleteIds, ...assignment } = parsed(assignRequestSchema, body);
      const program = records.all('programs').find((other) => other.id === id);
      if (!program || program.deletedAt) throw new ApiError(404, 'There is no such program');
      if (program.coachId !== coach.id || !athleteIds.every((each) => mayAccess(coach, each))) {
        throw new ApiError(403, 'You do not have access');
      }
      const plan = { ...program, days: trainingDaysOf(program, records.all('routines')) };
      if (!assignmentIds.has(assignment.assignmentId)) {
        assignmentIds.add(assignment.assignmentId);
        records.transact((ledger) => {
          for (const athleteId of athleteIds)
            assignProgram(ledger, plan, { ...assignment, athleteId });
        });
      }
      return { scheduled: plan.days.length * athleteIds.length };
    },
  };
}

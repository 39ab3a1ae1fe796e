import {
  retimed,
  type Session,
  type SessionDetails,
  type SessionLog,
} from '@rackside/domain/session';

import { changesToDiscard } from '@/data/repositories/workouts';

import { useAccount } from './useAccount';

export type HistoryEdits = {
  add: (log: SessionLog) => Promise<unknown>;
  edit: (session: Session, details: SessionDetails) => Promise<unknown>;
  /** The session's workout, if it has one, goes back to planned. */
  remove: (session: Session) => Promise<unknown>;
};

/** The writes to finished sessions. */
export function useHistoryEdits(): HistoryEdits {
  const { store, repositories } = useAccount();
  return {
    add: ({ session, sets }) =>
      repositories.commit([
        { table: 'sessions', save: session },
        ...sets.map((set) => ({ table: 'setLogs' as const, save: set })),
      ]),
    edit: (session, { minutes, ...details }) =>
      repositories.sessions.update(session, {
        ...details,
        ...retimed(session, details.date, minutes),
      }),
    remove: async (session) =>
      repositories.commit(await store.read((reader) => changesToDiscard(reader, session))),
  };
}

import type { Session } from '@rackside/domain/session';
import type { TableName } from '@rackside/domain/sync';

import { TABLE_NAMES } from './tableRules';

/** Names something that a write can change and a query can depend on. */
export type Topic = string;

/** `history` is the finished sessions with their sets, which a set in the Player leaves alone. */
export type Subject = TableName | 'history' | 'firstPull';

export const OUTBOX_TOPIC: Topic = 'outbox';

export function topicOf(athleteId: string, subject: Subject): Topic {
  return `${athleteId}/${subject}`;
}

export function everyTopicOf(athleteId: string): Topic[] {
  const subjects: Subject[] = [...TABLE_NAMES, 'history', 'firstPull'];
  return subjects.map((subject) => topicOf(athleteId, subject));
}

/** What else is touched by a change to this session or to its sets. */
export function historyTopics(session: Session | null): Topic[] {
  return session?.endedAt || session?.deletedAt ? [topicOf(session.athleteId, 'history')] : [];
}

import type { Day } from '../calendar';

/** Pulled by both of its ends, and written only by the server. */
export type CoachLink = {
  id: string;
  coachId: string;
  coachName: string;
  athleteId: string;
  athleteName: string;
  status: 'active' | 'ended';
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
};

export type NoticeKind =
  'assigned' | 'added' | 'moved' | 'removed' | 'edited' | 'training_max' | 'commented';

/** What a coach changed, written by the server. The athlete dismisses one by deleting it. */
export type Notice = {
  id: string;
  athleteId: string;
  coachId: string;
  kind: NoticeKind;
  /** The name of the program, routine, exercise or session that changed. */
  subject: string;
  /** The day it now falls on, or the first such day. */
  date: Day | null;
  /** How many rows changed in this way at once. */
  count: number;
  /** The session that was commented on. */
  sessionId: string | null;
  updatedAt: string;
  deletedAt: string | null;
};

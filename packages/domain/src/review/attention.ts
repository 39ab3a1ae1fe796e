import { daysBetween, type Day } from '../calendar';
import type { Muscle } from '../exercise';
import type { Session, SorenessEntry } from '../session';
import { roundTo } from '../units';

/** Every threshold behind "Needs attention". */
export const ATTENTION = {
  missed: { days: 7, workouts: 2 },
  /** How far back recovery and soreness are read. */
  checkInDays: 14,
  recovery: { atMost: 4, sessions: 2 },
  soreness: { atLeast: 4, sessions: 2 },
  rpe: { days: 7, over: 1.5, sets: 3 },
  programEnd: { daysBefore: 7, daysAfter: 7 },
} as const;

export type AttentionReason =
  | { kind: 'missed_workouts'; missed: number; days: number }
  | { kind: 'low_recovery'; latest: number; average: number; sessions: number }
  | { kind: 'lasting_soreness'; muscle: Muscle; level: number; sessions: number; days: number }
  | { kind: 'rpe_over_target'; sets: number; averageOver: number; days: number }
  /** `daysLeft` is 0 on the last day, and negative once the program has run out. */
  | { kind: 'program_ending'; programName: string; lastDate: Day; daysLeft: number };

export type CheckIn = Pick<Session, 'date' | 'recovery'> & {
  soreness: Pick<SorenessEntry, 'muscle' | 'level'>[];
};

/** What one client's rows say, each within its period in `ATTENTION`. */
export type ClientSigns = {
  missedWorkouts: number;
  /** One for each finished session, newest first. */
  checkIns: CheckIn[];
  /** Logged minus target RPE, for each set that has both. */
  rpeGaps: number[];
  /** The client's latest program from this coach, and the last day that the coach has planned. */
  program: { name: string; lastDate: Day } | null;
};

type Rule = (signs: ClientSigns, today: Day) => AttentionReason | null;

const averageOf = (values: number[]): number =>
  roundTo(values.reduce((sum, value) => sum + value, 0) / values.length, 1);

function leadingRun<T>(values: T[], holds: (value: T) => boolean): T[] {
  const end = values.findIndex((value) => !holds(value));
  return end === -1 ? values : values.slice(0, end);
}

const missedWorkouts: Rule = ({ missedWorkouts: missed }) => {
  const { days, workouts } = ATTENTION.missed;
  return missed >= workouts ? { kind: 'missed_workouts', missed, days } : null;
};

const lowRecovery: Rule = ({ checkIns }) => {
  const scores = checkIns.flatMap(({ recovery }) => recovery ?? []);
  const low = leadingRun(scores, (score) => score <= ATTENTION.recovery.atMost);
  if (low.length < ATTENTION.recovery.sessions) return null;
  return { kind: 'low_recovery', latest: low[0]!, average: averageOf(low), sessions: low.length };
};

const lastingSoreness: Rule = ({ checkIns }) => {
  const { atLeast, sessions } = ATTENTION.soreness;
  const worstFirst = [...(checkIns[0]?.soreness ?? [])].sort((a, b) => b.level - a.level);
  for (const { muscle, level } of worstFirst) {
    const run = leadingRun(checkIns, ({ soreness }) =>
      soreness.some((entry) => entry.muscle === muscle && entry.level >= atLeast),
    );
    if (new Set(run.map(({ date }) => date)).size < sessions) continue;
    const days = daysBetween(run.at(-1)!.date, run[0]!.date) + 1;
    return { kind: 'lasting_soreness', muscle, level, sessions: run.length, days };
  }
  return null;
};

const rpeOverTarget: Rule = ({ rpeGaps }) => {
  const { days, over, sets } = ATTENTION.rpe;
  const wide = rpeGaps.filter((gap) => gap >= over);
  if (wide.length < sets) return null;
  return { kind: 'rpe_over_target', sets: wide.length, averageOver: averageOf(wide), days };
};

const programEnding: Rule = ({ program }, today) => {
  if (!program) return null;
  const { daysBefore, daysAfter } = ATTENTION.programEnd;
  const daysLeft = daysBetween(today, program.lastDate);
  if (daysLeft > daysBefore || daysLeft < -daysAfter) return null;
  return {
    kind: 'program_ending',
    programName: program.name,
    lastDate: program.lastDate,
    daysLeft,
  };
};

const RULES = [missedWorkouts, lowRecovery, lastingSoreness, rpeOverTarget, programEnding];

export function attentionReasons(signs: ClientSigns, today: Day): AttentionReason[] {
  return RULES.flatMap((rule) => rule(signs, today) ?? []);
}

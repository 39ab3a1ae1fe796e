import { isWarmUp } from '../analytics';
import { supersetsOf } from '../routine';
import type { PlannedExercise, PlannedSet, SetLog, Snapshot } from '../session';

/** One planned set, at its place in the order of play. */
export type Step = {
  item: PlannedExercise;
  set: PlannedSet;
  logged: SetLog | null;
  /** The exercise alone, or all of its superset or circuit. */
  group: PlannedExercise[];
  /** Steps of one round follow each other without rest. */
  round: number;
  /** The rest after its round. */
  restSec: number;
};

type Turn = Pick<Step, 'item' | 'set'>;
type Round = { turns: Turn[]; restSec: number };

/** Each set together with the drop sets that follow it at once. */
function boutsOf(item: PlannedExercise, sets: readonly PlannedSet[]): Turn[][] {
  const bouts: Turn[][] = [];
  for (const set of sets) {
    const bout = bouts.at(-1);
    if (bout && set.target.kind === 'drop') bout.push({ item, set });
    else bouts.push([{ item, set }]);
  }
  return bouts;
}

/** Every exercise is warmed up by itself. Then they take turns, resting as the last one says. */
function roundsOf(group: readonly PlannedExercise[]): Round[] {
  const warmUps: Round[] = [];
  const work: Turn[][] = [];
  for (const item of group) {
    const firstWork = item.sets.findIndex(({ target }) => !isWarmUp(target));
    const opening = firstWork < 0 ? item.sets : item.sets.slice(0, firstWork);
    warmUps.push(...boutsOf(item, opening).map((turns) => ({ turns, restSec: item.restSec })));
    boutsOf(item, item.sets.slice(opening.length)).forEach((bout, round) =>
      (work[round] ??= []).push(...bout),
    );
  }
  const restSec = group.at(-1)?.restSec ?? 0;
  return [...warmUps, ...work.map((turns) => ({ turns, restSec }))];
}

/** Every set of the session in the order of play, each with the log that answers it. */
export function stepsOf({ items }: Snapshot, logs: readonly SetLog[]): Step[] {
  const answers = new Map(logs.map((log) => [log.plannedSetId, log]));
  return supersetsOf(items)
    .flatMap((group) => roundsOf(group).map((round) => ({ ...round, group })))
    .flatMap(({ turns, restSec, group }, round) =>
      turns.map((turn) => ({
        ...turn,
        logged: answers.get(turn.set.id) ?? null,
        group,
        round,
        restSec,
      })),
    );
}

export function isToDo({ logged, set }: Step): boolean {
  return !logged && !set.skipped;
}

/** The set to do after this one: the rest of its group, then onward, then what was passed over. */
export function stepAfter(step: Step, steps: readonly Step[]): Step | null {
  const isNext = (other: Step): boolean => other !== step && isToDo(other);
  return (
    steps.find((other) => other.group === step.group && isNext(other)) ??
    steps.slice(steps.indexOf(step)).find(isNext) ??
    steps.find(isNext) ??
    null
  );
}

/** The set to do now: after the last one logged, unless the athlete has since jumped elsewhere. */
export function currentStep(
  steps: readonly Step[],
  logs: readonly SetLog[],
  jumpedToItemId: string | null = null,
): Step | null {
  const jumpedTo = steps.filter(({ item }) => item.id === jumpedToItemId);
  const latest = jumpedTo.at(-1) ?? steps.find(({ logged }) => logged && logged === logs.at(-1));
  return jumpedTo.find(isToDo) ?? (latest ? stepAfter(latest, steps) : steps.find(isToDo)) ?? null;
}

/** The first set to do of the exercise that comes after this step's. */
export function nextExerciseStep(step: Step, steps: readonly Step[]): Step | null {
  return stepAfter(
    step,
    steps.filter((other) => other === step || other.item !== step.item),
  );
}

/** The seconds of rest that logging this set starts: none inside a round, or after the last set. */
export function restAfter(step: Step, steps: readonly Step[]): number {
  const next = stepAfter(step, steps);
  return next && next.round !== step.round ? step.restSec : 0;
}

/** "Set 2 of 3". Warm-ups are counted apart from the other sets. */
export function placeOf({ item, set }: Turn): { number: number; of: number } {
  const alike = item.sets.filter(({ target }) => isWarmUp(target) === isWarmUp(set.target));
  return { number: alike.indexOf(set) + 1, of: alike.length };
}

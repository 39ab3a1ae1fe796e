import type { Tracking } from '../exercise';
import { asksTheSame, type SetTarget, type TargetKind } from '../routine';
import { fromKg, roundTo, type Unit } from '../units';

export type PrintOptions = {
  unit: Unit;
  /** Added weight is printed with a plus, and assistance with a minus. */
  tracking?: Tracking;
  /** The locale's way to write a number. Leave it out for text that will be parsed again. */
  number?: (value: number) => string;
};

/** Neighbouring sets that ask for the same thing. `start` is the index of the first. */
export type SetRun = { start: number; count: number; target: SetTarget };

const KIND_PREFIX: Record<TargetKind, string> = { warmup: 'warm-up ', working: '', drop: 'drop ' };
const LOAD_SIGN: Record<Tracking, string> = {
  weight: '',
  bodyweight: '+',
  assisted: '-',
  timed: '',
};

/** `3×5 @ 75%, 5+ @ 85%`. `parseSets` reads it back as the same sets. */
export function printSets(sets: readonly SetTarget[], options: PrintOptions): string {
  const runs = runsOf(sets);
  const isListOfSingles = runs.length > 1 && runs.length === sets.length;
  return runs.map((run) => printRun(run, options, !isListOfSingles)).join(', ');
}

/** One set without its kind: `8-12 @ 60 kg RPE 8`. */
export function printTarget(target: SetTarget, options: PrintOptions): string {
  return joined([printEffort(target), printIntensity(target, options)], ' @ ');
}

/** `5`, `8-12`, `5+`, `AMRAP`, `45 s` or `1:30`. Empty when the set names none. */
export function printEffort({ reps, repsMax, amrap, durationSec }: SetTarget): string {
  const range = reps && repsMax && repsMax > reps ? `${reps}-${repsMax}` : (reps ?? repsMax);
  const amount = durationSec ? printSeconds(durationSec) : range;
  if (!amount) return amrap ? 'AMRAP' : '';
  return amrap ? `${amount}+` : `${amount}`;
}

/** `60 kg`, `75%`, `-10%` or `75% RPE 8`. Empty when the set names none. */
export function printIntensity(target: SetTarget, options: PrintOptions): string {
  const { number = String } = options;
  return joined([printLoad(target, options), target.rpe ? `RPE ${number(target.rpe)}` : ''], ' ');
}

/** A short form for tight places, without warm-ups: `5/3/1+ @ 95%` names only the top set's load. */
export function summarizeSets(sets: readonly SetTarget[], options: PrintOptions): string {
  const working = sets.filter(({ kind }) => kind !== 'warmup');
  const runs = runsOf(working.length > 0 ? working : sets);
  const [first] = runs;
  if (!first) return '';
  if (runs.length === 1) return printRun(first, options, true);

  const top = runs.reduce((best, run) => (heft(run.target) > heft(best.target) ? run : best));
  const efforts = runs.flatMap(({ count, target }) => Array(count).fill(printEffort(target)));
  return joined([summarizeEfforts(efforts), printIntensity(top.target, options)], ' @ ');
}

export function runsOf(sets: readonly SetTarget[]): SetRun[] {
  const runs: SetRun[] = [];
  for (const [start, target] of sets.entries()) {
    const last = runs[runs.length - 1];
    if (last && asksTheSame(last.target, target)) last.count += 1;
    else runs.push({ start, count: 1, target });
  }
  return runs;
}

function printRun({ count, target }: SetRun, options: PrintOptions, withCount: boolean): string {
  const effort = printEffort(target);
  const sets = effort ? (withCount ? `${count}×${effort}` : effort) : printCount(count);
  return KIND_PREFIX[target.kind] + joined([sets, printIntensity(target, options)], ' @ ');
}

function summarizeEfforts(efforts: string[]): string {
  if (efforts.includes('')) return printCount(efforts.length);
  if (new Set(efforts).size === 1) return `${efforts.length}×${efforts[0]}`;
  return efforts.length <= 4 ? efforts.join('/') : printCount(efforts.length);
}

function printLoad(target: SetTarget, options: PrintOptions): string {
  const { unit, tracking = 'weight', number = String } = options;
  const { load, percentOfMax, percentOfTopSet } = target;
  if (typeof load === 'number')
    return `${LOAD_SIGN[tracking]}${number(fromKg(load, unit))} ${unit}`;
  if (percentOfMax) return `${number(percentOfMax)}%`;
  if (!percentOfTopSet) return '';
  return percentOfTopSet < 100
    ? `-${number(roundTo(100 - percentOfTopSet, 6))}%`
    : `${number(percentOfTopSet)}% of top`;
}

function printSeconds(seconds: number): string {
  if (seconds <= 60) return `${seconds} s`;
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

const printCount = (count: number): string => (count === 1 ? '1 set' : `${count} sets`);
const heft = ({ load, percentOfMax, rpe }: SetTarget): number => load ?? percentOfMax ?? rpe ?? 0;
const joined = (parts: string[], between: string): string => parts.filter(Boolean).join(between);

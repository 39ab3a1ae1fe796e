import type { Tracking } from '../exercise';
import { asksTheSame, hardSets, type SetTarget, type TargetKind } from '../routine';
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

/**
 * A short form for tight places, without warm-ups. Sets that climb are `5/3/1+ to 95%`. Of any
 * other mix it names the top set and trails off: `1×3 @ RPE 8…`.
 */
export function summarizeSets(sets: readonly SetTarget[], options: PrintOptions): string {
  const hard = hardSets(sets);
  const shown = hard.length > 0 ? hard : sets;
  const runs = runsOf(shown);
  if (runs.length <= 1) return printSets(shown, options);

  const top = runs.reduce((best, run) => (heft(run.target) > heft(best.target) ? run : best));
  const intensity = printIntensity(top.target, options);
  const efforts = summarizeEfforts(shown.map(printEffort));
  const isLevel = shown.every((set) => printIntensity(set, options) === intensity);
  if (efforts && isLevel) return joined([efforts, intensity], ' @ ');
  if (efforts && top === runs.at(-1)) return `${efforts} to ${intensity}`;
  return `${printRun(top, options, true)}…`;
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

function summarizeEfforts(efforts: string[]): string | null {
  if (efforts.includes('')) return null;
  if (new Set(efforts).size === 1) return `${efforts.length}×${efforts[0]}`;
  return efforts.length <= 4 ? efforts.join('/') : null;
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

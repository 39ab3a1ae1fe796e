import type { Tracking } from '../exercise';
import { setTargetSchema, type SetTarget, type TargetKind } from '../routine';
import { roundTo, weightIn, type Unit } from '../units';
import {
  durationField,
  percentField,
  RANGES,
  repsField,
  rpeField,
  setsField,
  typedNumber,
  parseDecimal,
} from '../validation';
import { Misread, Reader, type NotationProblem } from './reader';

/** `unit` is that of a load typed without one. */
export type ParseOptions = { unit: Unit; tracking: Tracking };

/** The sets understood before the first problem, if there is one. */
export type ParsedSets = { sets: SetTarget[]; problem: NotationProblem | null };

type TargetPart = Omit<SetTarget, 'kind'>;

// In "62,5kg" the comma is a decimal mark. In "60,5@70" and "60,3x5" it starts the next entry.
const NEXT_ENTRY = String.raw`\d*\s*(?:[x×*+:\-–−]|@(?!\s*rpe)|s|m)`;
const NUMBER = String.raw`(\d+(?:\.\d+|,(?!${NEXT_ENTRY})\d+)?|\.\d+)`;
const SIGN = String.raw`([+\-–−]?)\s*`;
const sticky = (source: string): RegExp => new RegExp(source, 'iy');

const SEPARATORS = /[,;/][\s,;/]*/y;
const KIND = /(?:(warm[\s-]?ups?|wu)|drop(?:[\s-]?sets?)?)(?![a-z]):?/iy;
const SET_COUNT = /(\d+)\s*(?:[x×*]|sets?\s*(?:of|[x×*]))/iy;
const SETS_ALONE = /(\d+)\s*sets?/iy;
const CLOCK = /(\d+):([0-5]\d)/y;
const TIME = /(\d+(?:\.\d+)?)\s*(?:(min(?:ute)?s?)|sec(?:ond)?s?|s)(?![a-qs-z])/iy;
const REPS = /(\d+(?:\.\d+)?)(?:\s*(?:[-–−]|to)\s*(\d+)(?![\d.]|\s*(?:%|k|l)))?(?:\s*reps?)?/iy;
const OR_MORE = /(?<=\d)\+(?!\d)|\+(?!\s*\d)/y;
const AMRAP = /amrap|max/iy;
const AT = /@|at|[x×*]/iy;
const RPE = sticky(String.raw`rpe\s*${NUMBER}|${NUMBER}\s*rpe(?!\s*\d)`);
const PERCENT = sticky(String.raw`${SIGN}${NUMBER}\s*%(\s*(?:of\s*)?top(?:\s*set)?)?`);
const LOAD_WITH_UNIT = sticky(String.raw`${SIGN}${NUMBER}\s*(kg|kilo|lb|pound)s?`);
const BARE_LOAD = sticky(SIGN + NUMBER);
const BODY_WEIGHT = /bw|body\s?weight/iy;

/** Reads sets as coaches write them, such as `1x3 @ RPE 8, 3x5 @ -10%`. It never throws. */
export function parseSets(text: string, options: ParseOptions): ParsedSets {
  const reader = new Reader(text.replace(/\n/g, ';'));
  const sets: SetTarget[] = [];
  try {
    reader.take(SEPARATORS);
    while (!reader.atEnd) sets.push(...readEntry(reader, sets.length, options));
    return { sets, problem: null };
  } catch (error) {
    if (error instanceof Misread) return { sets, problem: error.problem };
    throw error;
  }
}

function readEntry(reader: Reader, setsBefore: number, options: ParseOptions): SetTarget[] {
  let kind = readKind(reader);
  const counted = reader.take(SET_COUNT);
  const alone = counted ? null : reader.take(SETS_ALONE);
  const count = reader.check(setsField, Number((counted ?? alone)?.[1] ?? 1));
  reader.check(setsField, setsBefore + count);

  let target = alone ? {} : readEffort(reader, options);
  while (!reader.atEnd && !reader.take(SEPARATORS)) {
    const trailingKind = kind ? null : readKind(reader);
    if (trailingKind) kind = trailingKind;
    else target = withIntensity(reader, target, options);
  }
  return Array.from({ length: count }, () => ({ kind: kind ?? 'working', ...target }));
}

function readKind(reader: Reader): TargetKind | null {
  const match = reader.take(KIND);
  return match && (match[1] ? 'warmup' : 'drop');
}

function readEffort(reader: Reader, { tracking }: ParseOptions): TargetPart {
  if (reader.take(AMRAP)) return { amrap: true };
  const effort = tracking === 'timed' ? readTime(reader) : readReps(reader);
  return reader.take(OR_MORE) ? { ...effort, amrap: true } : effort;
}

function takeSeconds(reader: Reader): number | null {
  const clock = reader.take(CLOCK);
  if (clock) return Number(clock[1]) * 60 + Number(clock[2]);
  const time = reader.take(TIME);
  return time && roundTo(Number(time[1]) * (time[2] ? 60 : 1), 6);
}

function readTime(reader: Reader): TargetPart {
  const seconds = takeSeconds(reader) ?? reader.take(/\d+/y)?.[0];
  if (seconds === undefined) reader.rejectNext('Expected a time, such as 3x45s');
  return { durationSec: reader.check(durationField, Number(seconds)) };
}

function readReps(reader: Reader): TargetPart {
  if (takeSeconds(reader) !== null) reader.reject('This exercise is counted in reps, not time');
  const [, low, high] = reader.take(REPS) ?? reader.rejectNext('Expected reps, such as 3x5');
  const reps = reader.check(repsField, Number(low));
  if (!high || Number(high) === reps) return { reps };
  const range = { reps, repsMax: Number(high) };
  reader.check(setTargetSchema, { kind: 'working', ...range });
  return range;
}

function withIntensity(reader: Reader, target: TargetPart, options: ParseOptions): TargetPart {
  const afterAt = reader.take(AT) !== null;
  if (reader.take(BODY_WEIGHT)) return target;

  const rpe = reader.take(RPE);
  if (rpe) {
    if (target.rpe) reader.reject('A set takes one RPE');
    return { ...target, rpe: reader.check(typedNumber(rpeField), rpe[1] ?? rpe[2]) };
  }

  const load = readPercent(reader) ?? readLoad(reader, afterAt, options);
  if ((target.load ?? target.percentOfMax ?? target.percentOfTopSet) !== undefined) {
    reader.reject('A set takes one load. Put a comma before the next set.');
  }
  return { ...target, ...load };
}

function readPercent(reader: Reader): TargetPart | null {
  const match = reader.take(PERCENT);
  if (!match) return null;
  const [, sign, number = '', ofTop] = match;
  const typed = parseDecimal(number);
  const percent = sign ? roundTo(100 + (sign === '+' ? typed : -typed), 6) : typed;
  const checked = reader.check(percentField, percent);
  return sign || ofTop ? { percentOfTopSet: checked } : { percentOfMax: checked };
}

function readLoad(reader: Reader, afterAt: boolean, options: ParseOptions): TargetPart {
  const [, sign, number, unitName] =
    reader.take(LOAD_WITH_UNIT) ??
    (afterAt
      ? (reader.take(BARE_LOAD) ?? reader.rejectNext('Expected a load, a percentage or an RPE'))
      : reader.rejectNext('Expected @ before a load, or a comma before the next set'));

  const assisted = options.tracking === 'assisted';
  if (sign === '+' && (assisted || options.tracking === 'weight')) {
    reader.reject('Write the load itself, without a plus');
  }
  if (sign && sign !== '+' && !assisted) {
    reader.reject('Write a back-off as a percentage, such as -10%');
  }
  const unit = unitName ? (/^k/i.test(unitName) ? 'kg' : 'lb') : options.unit;
  return { load: reader.check(typedNumber(weightIn('Load', RANGES.load, unit)), number) };
}

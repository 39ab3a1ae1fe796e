import type { Equipment } from '../exercise';
import { TEMPLATES } from './catalog';
import type { Template } from './library.types';

const SHORTHAND = new Map(
  Object.entries({
    bb: 'barbell',
    db: 'dumbbell',
    kb: 'kettlebell',
    bw: 'bodyweight',
    bp: 'bench press',
    dl: 'deadlift',
    ohp: 'overhead press',
    rdl: 'romanian deadlift',
    sldl: 'stiff leg deadlift',
    cgbp: 'close grip bench press',
    bss: 'bulgarian split squat',
    rfess: 'bulgarian split squat',
    one: 'single',
    flye: 'fly',
    flie: 'fly',
    calve: 'calf',
    ezbar: 'ez bar',
    tbar: 't bar',
  }),
);

const SPLIT_COMPOUND =
  /\b((chin|press|pull|push|sit|step) up|(pull|push) down|dead lift|skull crusher)\b/g;

/** The words of a text as they were typed, less case, accents and punctuation. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
}

const singular = (word: string): string =>
  word.length > 2 ? word.replace(/(ss|ch|sh)es$|([^s])s$/, '$1$2') : word;

/** Plain words in the singular, with gym shorthand spelled out and compounds closed up. */
export function nameWords(text: string): string[] {
  return plainWords(text)
    .map(singular)
    .map((word) => SHORTHAND.get(word) ?? word)
    .join(' ')
    .replace(SPLIT_COMPOUND, (compound) => compound.replace(' ', ''))
    .split(' ')
    .filter(Boolean);
}

/** The same for two spellings of one name, whatever the order of their words. */
export function nameKey(name: string): string {
  // "Low to high" is not "high to low", so a direction is sorted as one word.
  const words = nameWords(name).join(' ').replace(/ to /g, '-to-').split(' ');
  return [...new Set(words)].sort().join(' ');
}

export function equipmentWords(equipment: Equipment): string[] {
  return equipment === 'other' ? [] : plainWords(equipment);
}

/** Every key that means this template: each of its names, with and without its equipment. */
export function nameKeysOf({ name, otherNames, equipment }: Template): string[] {
  const suffix = equipmentWords(equipment).join(' ');
  return [name, ...otherNames].flatMap((each) => [nameKey(each), nameKey(`${each} ${suffix}`)]);
}

let templatesByKey: Map<string, Template> | undefined;

/** The template that another app means by a name. Unlike search, it never settles for a near miss. */
export function templateByName(name: string): Template | undefined {
  templatesByKey ??= new Map(
    TEMPLATES.flatMap((template) => nameKeysOf(template).map((key) => [key, template] as const)),
  );
  return templatesByKey.get(nameKey(name));
}

import type { Exercise } from '../exercise';
import { otherNamesOf } from './catalog';
import { equipmentWords, nameKey, nameWords, plainWords } from './names';

type Terms = {
  keys: string[];
  /** The words of the name, then with the equipment and other names, then with the muscle too. */
  widening: string[][];
};

const SHORTEST_WORD_WITH_A_TYPO = 4;

// Both forms are kept so that a half-typed word such as "pull u" or "calve" still matches.
const searchWords = (text: string): string[] => [
  ...new Set([...plainWords(text), ...nameWords(text)]),
];

const termsCache = new WeakMap<Exercise, Terms>();

function termsOf(exercise: Exercise): Terms {
  const cached = termsCache.get(exercise);
  if (cached) return cached;

  const names = [exercise.name, ...otherNamesOf(exercise)];
  const described = [...names.flatMap(searchWords), ...equipmentWords(exercise.equipment)];
  const terms = {
    keys: names.map(nameKey),
    widening: [
      searchWords(exercise.name),
      described,
      [...described, ...searchWords(exercise.primaryMuscle)],
    ],
  };
  termsCache.set(exercise, terms);
  return terms;
}

/** Whether `word` starts with `typed` once one letter is added, dropped, changed or swapped. */
function startsWithTypo(word: string, typed: string): boolean {
  if (typed.length < SHORTEST_WORD_WITH_A_TYPO) return word.startsWith(typed);
  let same = 0;
  while (same < typed.length && typed[same] === word[same]) same += 1;
  const rest = typed.slice(same);
  return (
    word.startsWith(rest, same + 1) ||
    word.startsWith(rest.slice(1), same) ||
    word.startsWith(rest.slice(1), same + 1) ||
    word.startsWith(rest.charAt(1) + rest.charAt(0) + rest.slice(2), same)
  );
}

function ranked<T extends Exercise>(
  exercises: readonly T[],
  query: string,
  matches: (word: string, typed: string) => boolean,
): T[] {
  const key = nameKey(query);
  const typedWords = nameWords(query);
  const coversQuery = (words: string[]): boolean =>
    typedWords.every((typed) => words.some((word) => matches(word, typed)));

  return exercises
    .flatMap((exercise) => {
      const { keys, widening } = termsOf(exercise);
      const reach = widening.findIndex(coversQuery);
      return reach < 0 ? [] : [{ exercise, rank: keys.includes(key) ? 0 : reach + 1 }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ exercise }) => exercise);
}

/**
 * The exercises that a query could mean, best first; equal matches keep their order. Typos are
 * forgiven only when nothing matches as typed, so "hack" does not bring up everything with "back".
 */
export function searchExercises<T extends Exercise>(exercises: readonly T[], query: string): T[] {
  const asTyped = ranked(exercises, query, (word, typed) => word.startsWith(typed));
  return asTyped.length > 0 ? asTyped : ranked(exercises, query, startsWithTypo);
}

import type { Exercise } from '../exercise';
import { alternativesTo } from './alternatives';
import { templateBySlug, TEMPLATES } from './catalog';
import { NO_FILTER, passesFilter } from './filters';
import type { LibraryFilter } from './library.types';
import { searchExercises } from './search';
import { sectionsOf } from './sections';

const custom: Exercise = {
  ...templateBySlug('floor-press'),
  id: 'custom',
  ownerId: 'athlete',
  name: 'Développé couché',
};
const library = [...TEMPLATES, custom];
const namesOf = (exercises: Exercise[]): string[] => exercises.map(({ name }) => name);

describe('searchExercises', () => {
  const search = (query: string): string[] => namesOf(searchExercises(library, query));

  it.each([
    ['rdl', 'Romanian deadlift'],
    ['db bench', 'Dumbbell bench press'],
    ['pullup', 'Pull-up'],
    ['PULL UPS', 'Pull-up'],
    ['dead lift', 'Deadlift'],
    ['squat', 'Back squat'],
    ['squat front', 'Front squat'],
    ['military', 'Overhead press'],
    ['developpe', 'Développé couché'],
    ['dumbell curl', 'Dumbbell curl'],
    ['bulgraian', 'Bulgarian split squat'],
    ['calves', 'Standing calf raise'],
  ])('answers "%s" with %s first', (query, name) => {
    expect(search(query)[0]).toBe(name);
  });

  it('keeps every exercise in the list at each letter of its name', () => {
    const lost = library.flatMap(({ name }) =>
      [...name]
        .map((_, index) => name.slice(0, index + 1))
        .filter((typed) => !search(typed).includes(name)),
    );
    expect(lost).toEqual([]);
  });

  it('forgives a typo only when nothing matches as typed', () => {
    expect(search('hack')).toEqual(['Hack squat']);
  });

  it('lists everything for an empty query and nothing for nonsense', () => {
    expect(search('  ')).toEqual(namesOf(library));
    expect(search('zzzz constructor')).toEqual([]);
  });
});

describe('passesFilter', () => {
  const filtered = (filter: Partial<LibraryFilter>): string[] =>
    namesOf(library.filter((exercise) => passesFilter(exercise, { ...NO_FILTER, ...filter })));

  it('matches the primary muscle and the equipment together', () => {
    expect(filtered({ muscle: 'chest', equipment: 'barbell' })).toEqual([
      'Bench press',
      'Incline bench press',
      'Decline bench press',
      'Floor press',
      custom.name,
    ]);
  });

  it('matches secondary muscles on request', () => {
    expect(filtered({ muscle: 'chest', includeSecondary: true })).toContain('JM press');
  });
});

describe('sectionsOf', () => {
  it('lists each exercise once: suggested, then custom, then by primary muscle', () => {
    const suggestedIds = ['deadlift', 'bench-press'].map((slug) => templateBySlug(slug).id);
    const sections = sectionsOf(library, { suggestedIds, firstMuscle: null });

    expect(sections.map(({ kind }) => kind).slice(0, 3)).toEqual(['suggested', 'custom', 'chest']);
    expect(namesOf(sections[0]?.exercises ?? [])).toEqual(['Deadlift', 'Bench press']);
    expect(sections.flatMap(({ exercises }) => exercises)).toHaveLength(library.length);
  });

  it('starts with the muscle that was asked for', () => {
    const [first] = sectionsOf(TEMPLATES, { suggestedIds: ['gone'], firstMuscle: 'triceps' });
    expect(first?.kind).toBe('triceps');
  });
});

describe('alternativesTo', () => {
  it('offers the same muscle, the closest movement first', () => {
    const alternatives = alternativesTo(templateBySlug('bench-press'), TEMPLATES);

    expect(alternatives[0]?.name).toBe('Dumbbell bench press');
    expect(namesOf(alternatives)).not.toContain('Bench press');
    expect(new Set(alternatives.map((each) => each.primaryMuscle))).toEqual(new Set(['chest']));
  });
});

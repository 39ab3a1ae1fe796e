import { customExerciseSchema, EQUIPMENT, MUSCLES } from '../exercise';
import { templateById, templateBySlug, TEMPLATES } from './catalog';

describe('the templates', () => {
  it('cover every muscle and every kind of equipment', () => {
    expect(TEMPLATES.length).toBeGreaterThanOrEqual(150);
    expect(new Set(TEMPLATES.map((each) => each.primaryMuscle))).toEqual(new Set(MUSCLES));
    expect(new Set(TEMPLATES.map((each) => each.equipment))).toEqual(new Set(EQUIPMENT));
  });

  it.each(['id', 'slug', 'name', 'instructions'] as const)('each have their own %s', (field) => {
    expect(new Set(TEMPLATES.map((each) => each[field])).size).toBe(TEMPLATES.length);
  });

  it('keep the ids that logged sets point at', () => {
    expect(templateBySlug('back-squat').id).toBe('3a732089-0000-8000-8000-000000000000');
    expect(templateById('8444f9e3-0000-8000-8000-000000000000')?.name).toBe('Bench press');
  });

  it('each have three to five steps and name no muscle twice', () => {
    const faulty = TEMPLATES.filter(({ instructions, primaryMuscle, secondaryMuscles }) => {
      const steps = instructions.split('\n').length;
      return steps < 3 || steps > 5 || secondaryMuscles.includes(primaryMuscle);
    });
    expect(faulty).toEqual([]);
  });

  it('would each be accepted as a custom exercise, so that any can be duplicated', () => {
    const owned = { ownerId: TEMPLATES[0]?.id, updatedAt: '2027-01-01T00:00:00Z' };
    const refused = TEMPLATES.filter(
      (template) => !customExerciseSchema.safeParse({ ...template, ...owned }).success,
    );
    expect(refused).toEqual([]);
  });

  it('refuse a mistyped slug', () => {
    expect(() => templateBySlug('bak-squat')).toThrow('No template has the slug "bak-squat"');
  });
});

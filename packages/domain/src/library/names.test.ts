import { TEMPLATES } from './catalog';
import { nameKey, nameKeysOf, templateByName } from './names';

describe('templateByName', () => {
  it.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Flat Barbell Bench Press', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press (Cable)', 'cable-chest-press'],
    ['Bench Press (Smith Machine)', 'smith-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Incline Bench Press (Dumbbell)', 'incline-dumbbell-press'],
    ['Butterfly (Pec Deck)', 'pec-deck'],
    ['Cable Fly Crossovers', 'cable-crossover'],
    ['Low to High Cable Fly', 'low-cable-fly'],
    ['High to Low Cable Fly', 'cable-crossover'],
    ['Triceps Dip', 'triceps-dip'],
    ['Overhead Press', 'overhead-press'],
    ['Rope Push Down', 'rope-pushdown'],
    ['Chest Dip (Assisted)', 'assisted-dip'],
    ['Squat (Barbell)', 'back-squat'],
    ['Barbell Squat', 'back-squat'],
    ['Squat (Machine)', 'machine-squat'],
    ['Deadlift (Barbell)', 'deadlift'],
    ['Romanian Deadlift (Dumbbell)', 'dumbbell-romanian-deadlift'],
    ['Leg Press Horizontal (Machine)', 'seated-leg-press'],
    ['Standing Leg Curls', 'standing-leg-curl'],
    ['Hip Abductor (Machine)', 'hip-abduction'],
    ['Hip Adductor (Machine)', 'hip-adduction'],
    ['Pull Up', 'pull-up'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Lat Pulldown (Cable)', 'lat-pulldown'],
    ['Lat Pulldown (Machine)', 'machine-lat-pulldown'],
    ['Bent Over Row (Barbell)', 'barbell-row'],
    ['Bent Over One Arm Row (Dumbbell)', 'dumbbell-row'],
    ['Seated Cable Row - V Grip (Cable)', 'seated-cable-row'],
    ['T Bar Row', 't-bar-row'],
    ['Overhead Press (Dumbbell)', 'dumbbell-shoulder-press'],
    ['Rear Delt Reverse Fly (Machine)', 'reverse-pec-deck'],
    ['Bicep Curl (Dumbbell)', 'dumbbell-curl'],
    ['EZ Bar Biceps Curl', 'ez-bar-curl'],
    ['Skullcrusher (Barbell)', 'skull-crusher'],
    ['Triceps Pushdown (Cable - Straight Bar)', 'triceps-pushdown'],
    ['Single Arm Tricep Extension (Dumbbell)', 'single-arm-triceps-extension'],
    ["Knee Raise (Captain's Chair)", 'captains-chair-knee-raise'],
  ])('reads "%s" as %s', (name, slug) => {
    expect(templateByName(name)?.slug).toBe(slug);
  });

  it.each([
    'Garage Log Press',
    'Running (Treadmill)',
    'Deadlift (Band)',
    'Triceps Extension',
    '💪',
    '',
  ])('does not guess at "%s"', (name) => {
    expect(templateByName(name)).toBeUndefined();
  });

  it('has one template for each name', () => {
    const keys = TEMPLATES.flatMap((template) => [...new Set(nameKeysOf(template))]);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

describe('nameKey', () => {
  it('ignores case, accents, order, plurals and shorthand', () => {
    expect(nameKey('DB Flyes, Décline')).toBe(nameKey('decline dumbbell fly'));
  });

  it('tells apart names in other scripts', () => {
    expect(nameKey('Жим лёжа')).not.toBe(nameKey('Жим стоя'));
  });
});

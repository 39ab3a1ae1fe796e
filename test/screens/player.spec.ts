import { templateBySlug } from '@rackside/domain/library';

import { aMax, expect, signIn, test, upsert } from '../support';
import { button, field, heading } from '../support/locators';
import { completeSet, doing, liftedLastWeek, skipRest, startPlaying } from '../support/playing';
import { capture } from './capture';

const AT_75_PERCENT = { targets: Array(3).fill({ kind: 'working', reps: 5, percentOfMax: 75 }) };

test.beforeEach(async ({ athlete }) => {
  const max = aMax(athlete, { exerciseId: templateBySlug('back-squat').id, loadKg: 120 });
  await athlete.save([upsert('trainingMaxes', max)]);
  await liftedLastWeek(athlete, 'back-squat', Array(3).fill({ load: 85, rpe: 7.5 }));
});

test('playing a workout', async ({ page, athlete }) => {
  await startPlaying(page, athlete, [
    doing('back-squat', { ...AT_75_PERCENT, restSec: 150 }),
    doing('romanian-deadlift'),
    doing('bulgarian-split-squat', { linkedToNext: true }),
    doing('lying-leg-curl'),
  ]);
  await completeSet(page);
  await capture(page, 'player-resting');
  await skipRest(page);
  await completeSet(page);
  await skipRest(page);
  await capture(page, 'player');

  for (const [opener, name] of [
    ['Complete set', 'player-complete-set'],
    ['All exercises', 'player-exercises'],
    [/^Set 1/, 'player-correct-set'],
  ] as const) {
    await button(page, opener).click();
    await capture(page, name);
    await button(page, 'Close').click();
  }

  await button(page, 'Finish').click();
  await page.getByRole('radio', { name: '7' }).click();
  await capture(page, 'summary');
});

test('the Player’s other faces', async ({ page, athlete }) => {
  await liftedLastWeek(athlete, 'dumbbell-romanian-deadlift', [{ load: 30 }]);
  await startPlaying(page, athlete, [
    doing('dumbbell-romanian-deadlift', {
      sets: 1,
      load: 30,
      notes: 'Three seconds down, and stop when your hips stop moving back.',
      progression: { kind: 'linear', stepKg: 2 },
      linkedToNext: true,
    }),
    doing('plank', { targets: [{ kind: 'working', durationSec: 45 }] }),
    doing('bench-press', AT_75_PERCENT),
  ]);
  await expect(field(page, 'Load')).toHaveValue('32');
  await capture(page, 'player-progression');
  await completeSet(page);
  await button(page, 'Start timer').click();
  await capture(page, 'player-hold');
  await completeSet(page);
  await skipRest(page);
  await capture(page, 'player-training-max');
  await button(page, 'Options for Bench press').click();
  await button(page, 'Skip exercise').click();
  await capture(page, 'player-done');

  await page.goto('/training-maxes');
  await expect(button(page, /^Bench press/)).toBeVisible();
  await capture(page, 'training-maxes');
  await button(page, /^Back squat/).click();
  await capture(page, 'training-max');
});

test('an empty workout, and the gear', async ({ page, athlete }) => {
  await signIn(page, athlete, '/player');
  await button(page, 'Start an empty workout').click();
  await expect(button(page, 'Add exercise')).toBeVisible();
  await capture(page, 'player-empty');
  await page.goto('/gear');
  await expect(heading(page, 'Barbell')).toBeVisible();
  await capture(page, 'gear');
});

import { DESK, expect, openTab, signIn, test } from '../support';
import { chooseFromMenu } from '../support/calendar';
import { button, card, field, sheet } from '../support/locators';
import { addExercises, programDay, typeSets } from '../support/writing';
import { capture } from './capture';

test('writing and sharing a routine', async ({ page, athlete }) => {
  await signIn(page, athlete, '/routines');
  await capture(page, 'routines-empty');

  await button(page, 'New routine').click();
  await field(page, 'Routine name').fill('Lower body with a rather long name');
  await addExercises(page, 'Back squat', 'Bulgarian split squat', 'Pull-up', 'Plank');
  await capture(page, 'routine-editor');

  const squat = card(page, 'Back squat');
  await chooseFromMenu(page, 'Pull-up', 'Superset with next');
  await typeSets(squat, 'wu 2x5 @ 50%, 1x3 @ RPE 8, 3x5 @ lighter');
  await capture(page, 'routine-editor-mistake');
  await typeSets(squat, 'wu 2x5 @ 50%, 1x3 @ RPE 8, 3x5 @ -10%');
  await squat.getByRole('checkbox', { name: 'Progression' }).check();
  await capture(page, 'routine-editor-set-by-set');
  await button(squat, /^Edit Sets 4 to 6/).click();
  await capture(page, 'routine-editor-target');
  await button(sheet(page), 'Done').click();
  await button(page, 'Collapse').click();
  await capture(page, 'routine-editor-collapsed');
  await button(page, 'Save routine').click();

  await button(page, 'Starter programs').click();
  await capture(page, 'starter-programs');
  await button(page, /Upper and Lower/).click();
  await capture(page, 'starter-program');
  await button(page, 'Put it on my calendar').click();
  await openTab(page, 'Routines');
  await button(card(page, 'Upper and Lower'), /^Upper and Lower/).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await capture(page, 'routines');

  await chooseFromMenu(page, 'Lower body with a rather long name', 'Share');
  const code = await sheet(page)
    .getByText(/^[\dA-Z]{8}$/)
    .innerText();
  await capture(page, 'routine-share');
  await page.goto(`/add-routine?code=${code}`);
  await expect(button(page, 'Add to your routines')).toBeVisible();
  await capture(page, 'routine-shared');
});

test('building a program', async ({ page, coach }) => {
  await page.setViewportSize(DESK);
  await signIn(page, coach, '/programs');
  await button(page, /^Starter programs/).click();
  await button(page, /Six-Four-Two Wave/).click();
  await button(page, 'Copy to my programs').click();
  await expect(programDay(page, 1, 1)).toBeVisible();
  await capture(page, 'program-builder');

  await button(page, 'Copy week forward').click();
  await button(page, 'Increase Percentage step').click();
  await capture(page, 'program-copy-week');
  await button(sheet(page), 'Close').click();
  await chooseFromMenu(page, 'Week 1, day 1', 'Move to another day');
  await capture(page, 'program-move-day');
  await button(sheet(page), 'Close').click();
  await button(page, 'Back').click();
  await capture(page, 'programs');
});

import { expect, type Locator, type Page } from '@playwright/test';
import { outlineOf, slotsOfWeek, weekNumbers, workoutAt } from '@rackside/domain/program';
import type { Routine } from '@rackside/domain/routine';

import type { TestUser } from '../../apps/api/test/support';
import { button, field, sheet } from './locators';

export const programDay = (within: Page | Locator, week: number, day: number): Locator =>
  button(within, new RegExp(`^Week ${week}, day ${day}:`));

export async function addExercises(page: Page, ...names: string[]): Promise<void> {
  await button(page, 'Add exercises').click();
  for (const name of names) {
    await sheet(page).getByRole('searchbox').fill(name);
    await sheet(page).getByRole('checkbox', { name, exact: true }).click();
  }
  await button(sheet(page), /^Add \d+ exercise/).click();
}

export async function typeSets(exercise: Locator, notation: string): Promise<void> {
  await exercise.getByRole('checkbox', { name: 'Set by set' }).check();
  await field(exercise, 'Quick entry').fill(notation);
}

/** Presses on `from` and moves to a point in the window, without letting go. */
export async function carry(from: Locator, to: { x: number; y: number }): Promise<void> {
  await from.hover();
  await from.page().mouse.down();
  await from.page().mouse.move(to.x, to.y, { steps: 12 });
}

export async function dragOnto(from: Locator, to: Locator): Promise<void> {
  await from.hover();
  const { x, y, width, height } = (await to.boundingBox())!;
  await carry(from, { x: x + width / 2, y: y + height / 2 });
  await from.page().mouse.up();
}

export async function routinesOnServer(user: TestUser): Promise<Routine[]> {
  return (await user.pull()).routines.filter(({ deletedAt }) => !deletedAt);
}

/** The coach's only program, a week to a string, with each routine's initial or a dot for rest. */
export async function expectProgramOnServer(coach: TestUser, weeks: string[]): Promise<void> {
  async function drawn(): Promise<string[]> {
    const [program] = (await coach.pull()).programs;
    if (!program) return [];
    const outline = outlineOf(program, await routinesOnServer(coach));
    return weekNumbers(outline.weeks).map((week) =>
      slotsOfWeek(week)
        .map((slot) => workoutAt(outline, slot)?.routine.name[0] ?? '.')
        .join(''),
    );
  }
  await expect.poll(drawn).toEqual(weeks);
}

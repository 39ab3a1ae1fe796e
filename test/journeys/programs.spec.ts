import type { Page } from '@playwright/test';
import { templateBySlug } from '@rackside/domain/library';
import { toKg } from '@rackside/domain/units';

import {
  aMax,
  aRoutine,
  DESK,
  edit,
  expect,
  link,
  PHONE,
  signIn,
  test,
  upsert,
  writeProgram,
} from '../support';
import { chooseFromMenu, pickDay, todayInUtc } from '../support/calendar';
import { button, card, field, sheet } from '../support/locators';
import { completeSet, skipRest } from '../support/playing';
import {
  addExercises,
  dragOnto,
  expectProgramOnServer,
  programDay,
  routinesOnServer,
  typeSets,
} from '../support/writing';

async function createProgram(page: Page, name: string, weeks: number): Promise<void> {
  await button(page, 'New program').click();
  await field(page, 'Program name').fill(name);
  await field(page, 'Weeks').fill(String(weeks));
  await button(page, 'Create program').click();
}

async function press(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key);
}

test('a coach builds a program on a phone', async ({ page, coach }) => {
  await coach.save([upsert('routines', aRoutine(coach))]);
  await signIn(page, coach, '/programs');
  await createProgram(page, 'Base', 2);
  await programDay(page, 1, 1).click();
  await button(sheet(page), /^Lower A/).click();
  await chooseFromMenu(page, 'Week 1, day 1', 'Copy to another day');
  await programDay(sheet(page), 1, 3).click();
  await chooseFromMenu(page, 'Week 1, day 3', 'Move to another day');
  await programDay(sheet(page), 1, 4).click();

  await button(page, 'Copy week forward').click();
  await button(page, 'Increase Through week').click();
  await button(page, 'Increase Load step (kg)').click();
  await button(page, 'Fill weeks 2 to 3').click();
  await expect(programDay(page, 3, 4)).toContainText('3×5 @ 105 kg');
  await expectProgramOnServer(coach, ['L..L...', 'L..L...', 'L..L...']);

  await button(page, 'Remove the last week').click();
  await expect(sheet(page)).toContainText('The 2 workouts in it are removed too');
  await button(sheet(page), 'Remove').click();
  await expectProgramOnServer(coach, ['L..L...', 'L..L...']);
  await button(page, 'Undo').click();
  await expectProgramOnServer(coach, ['L..L...', 'L..L...', 'L..L...']);
});

test('a coach copies a starter, renames it, duplicates it and deletes the first', async ({
  page,
  coach,
}) => {
  await signIn(page, coach, '/programs');
  await button(page, /^Starter programs/).click();
  await button(page, /Six-Four-Two Wave/).click();
  await button(page, 'Copy to my programs').click();
  await button(page, 'Rename Six-Four-Two Wave').click();
  await field(page, 'Program name').fill('Peak');
  await button(sheet(page), 'Save').click();
  await button(page, 'Back').click();

  await chooseFromMenu(page, 'Peak', 'Duplicate');
  await button(page, 'Options for Peak').click();
  await button(sheet(page), 'Delete').click();
  await expect(sheet(page)).toContainText('Clients who already have it keep their workouts');
  await button(sheet(page), 'Delete').click();
  await expect
    .poll(async () => (await coach.pull()).programs.filter(({ deletedAt }) => !deletedAt))
    .toMatchObject([{ name: 'Peak (2)', weeks: 4 }]);
  expect(await routinesOnServer(coach)).toHaveLength(16);
});

test.describe('at a desk', () => {
  test.use({ viewport: DESK });

  test('the grid is worked from the keyboard', async ({ page, coach }) => {
    const { program } = await writeProgram(coach);
    await signIn(page, coach, `/program/${program.id}`);
    await expect(programDay(page, 1, 1)).toBeFocused();

    await press(page, 'ArrowRight', 'ArrowRight', 'Shift+ArrowRight', 'Shift+ArrowRight');
    await press(page, 'Shift+ArrowRight', 'Control+z', 'ArrowLeft');
    await expectProgramOnServer(coach, ['L...U..', 'L......']);
    await expect(programDay(page, 1, 5)).toContainText('Upper A');
    await press(page, 'Control+c', 'ArrowDown', 'Control+v');
    await expectProgramOnServer(coach, ['L...U..', 'L...U..']);

    await expect(programDay(page, 2, 5)).toContainText('Upper A');
    await press(page, 'Enter');
    await field(page, 'Quick entry').fill('4x3 @ 85%');
    await button(page, 'Save routine').press('Enter');
    await expect(programDay(page, 2, 5)).toBeFocused();
    await expect(programDay(page, 2, 5)).toContainText('4×3 @ 85%');
    await expect(programDay(page, 1, 5)).toContainText('1×5 @ 75%');
    await expect(page.getByRole('list', { name: 'Sets per muscle in week 2' })).toContainText(
      'Chest7',
    );

    await press(page, 'Delete');
    await button(sheet(page), 'Remove').press('Enter');
    await expectProgramOnServer(coach, ['L...U..', 'L......']);
    await press(page, 'Control+z');
    await expect(programDay(page, 2, 5)).toContainText('4×3 @ 85%');

    await press(page, 'Control+d');
    await expect(field(page, 'Through week')).toBeFocused();
    await press(page, 'Enter');
    await expectProgramOnServer(coach, ['L...U..', 'L...U..', 'L...U..']);
    await expect(programDay(page, 3, 5)).toBeFocused();
  });

  test('a day is dragged to a rest day, and swaps with a workout', async ({ page, coach }) => {
    const { program } = await writeProgram(coach);
    await signIn(page, coach, `/program/${program.id}`);
    await dragOnto(programDay(page, 1, 3), programDay(page, 2, 6));
    await expectProgramOnServer(coach, ['L......', 'L....U.']);
    await dragOnto(programDay(page, 2, 6), programDay(page, 1, 1));
    await expectProgramOnServer(coach, ['U......', 'L....L.']);
    await expect(page).toHaveURL(`/program/${program.id}`);
  });

  test('one four-week wave gives two clients their own loads and plates', async ({
    page,
    coach,
    createUser,
    newDevice,
  }) => {
    test.slow();
    const clients = [
      {
        name: 'Kim',
        units: 'kg',
        max: 140,
        sets: [
          ['90', '25 + 10'],
          ['105', '25 + 15 + 2.5'],
          ['120', '25 + 25'],
        ],
      },
      {
        name: 'Lou',
        units: 'lb',
        max: 315,
        sets: [
          ['205', '45 + 35'],
          ['235', '45 + 45 + 5'],
          ['270', '2×45 + 2×10 + 2.5'],
        ],
      },
    ] as const;
    const accounts = [];
    for (const { name, units, max } of clients) {
      const client = await createUser({ displayName: name });
      const trainingMax = aMax(client, {
        exerciseId: templateBySlug('back-squat').id,
        loadKg: toKg(max, units),
      });
      await client.save([
        edit('users', client.user, { units }),
        upsert('trainingMaxes', trainingMax),
      ]);
      await link(client, coach);
      accounts.push(client);
    }

    await signIn(page, coach, '/programs');
    await createProgram(page, 'Wave', 4);
    await programDay(page, 1, 1).click();
    await button(sheet(page), 'New routine').click();
    await field(page, 'Routine name').fill('Squat');
    await addExercises(page, 'Back squat');
    await typeSets(card(page, 'Back squat'), '5 @ 65%, 5 @ 75%, 5+ @ 85%');
    await button(page, 'Save routine').click();
    await button(page, 'Copy week forward').click();
    await field(page, 'Through week').fill('4');
    await button(page, 'Increase Percentage step').click();
    await button(page, 'Decrease Rep step').click();
    await button(page, 'Fill weeks 2 to 4').click();
    await expect(programDay(page, 4, 1)).toContainText('2/2/2+ to 92.5%');

    await button(page, 'Assign').click();
    await button(page, 'Select all').click();
    await button(page, /^Start date/).click();
    await pickDay(sheet(page), todayInUtc());
    await button(page, 'Assign to 2 clients').click();
    await expect(page.getByText('Wave is on 2 calendars')).toBeVisible();

    for (const [index, { units, sets }] of clients.entries()) {
      const phone = await newDevice({ viewport: PHONE });
      await signIn(phone, accounts[index]!);
      await button(phone, 'Start').click();
      for (const [setIndex, [load, plates]] of sets.entries()) {
        if (setIndex > 0) await skipRest(phone);
        await expect(field(phone, `Load (${units})`)).toHaveValue(load);
        await expect(card(phone, 'Plates')).toContainText(`bar${plates} ${units}`);
        await completeSet(phone);
      }
    }
  });
});

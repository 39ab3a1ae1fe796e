import { z } from 'zod';

import {
  allDistinct,
  idField,
  LIMITS,
  mutableRowFields,
  orNull,
  requiredText,
  textUpTo,
} from '../validation';

/** `back` is the lats and the middle of the back. */
export const MUSCLES = [
  'chest',
  'back',
  'lower_back',
  'traps',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'obliques',
  'glutes',
  'quads',
  'hamstrings',
  'adductors',
  'calves',
] as const;
export type Muscle = (typeof MUSCLES)[number];
export const muscleField = z.enum(MUSCLES, { error: 'Choose a muscle from the list' });

export const EQUIPMENT = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'ez_bar',
  'cable',
  'machine',
  'bodyweight',
  'band',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/**
 * What a set's `load` means: the weight lifted, the weight added to the body, or the assistance
 * taken off it. A timed set has a `durationSec`, one rep, and any weight that was held.
 */
export const TRACKINGS = ['weight', 'bodyweight', 'assisted', 'timed'] as const;
export type Tracking = (typeof TRACKINGS)[number];

/** A custom exercise that has not reached the device yet counts as weight and reps. */
export function trackingOf(exercise: { tracking: Tracking } | undefined): Tracking {
  return exercise?.tracking ?? 'weight';
}

const imagePathField = z.string().regex(/^\/images\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, {
  error: 'An image must be one that was added in Rackside',
});

export const customExerciseSchema = z.object({
  ...mutableRowFields,
  ownerId: idField,
  name: requiredText('Name'),
  primaryMuscle: muscleField,
  secondaryMuscles: z
    .array(muscleField)
    .refine((muscles) => allDistinct(muscles, String), { error: 'A muscle is listed twice' })
    .default([]),
  equipment: z.enum(EQUIPMENT, { error: 'Choose equipment from the list' }),
  tracking: z.enum(TRACKINGS, { error: 'Choose how sets are measured' }).default('weight'),
  /** One step per line. */
  instructions: textUpTo('Instructions', LIMITS.instructions).default(''),
  /** The slug of the template whose form pictures it shows after its own images. */
  figure: orNull(requiredText('Figure')),
  mediaUrls: z
    .array(imagePathField)
    .max(LIMITS.images, { error: `An exercise can have at most ${LIMITS.images} images` })
    .default([]),
  /** The exercise of someone else's that the server copied this one from. */
  sourceId: orNull(idField),
});
export type CustomExercise = z.output<typeof customExerciseSchema>;

/** A custom exercise, or a template when `ownerId` is `null`. */
export type Exercise = Omit<CustomExercise, 'ownerId' | 'sourceId' | 'updatedAt'> & {
  ownerId: string | null;
};

/** What the Exercise Editor asks for. */
export const exerciseFormSchema = customExerciseSchema
  .omit({ id: true, ownerId: true, sourceId: true, updatedAt: true, deletedAt: true })
  .required()
  .overwrite((form) => ({
    ...form,
    secondaryMuscles: form.secondaryMuscles.filter((muscle) => muscle !== form.primaryMuscle),
  }));
export type ExerciseFormInput = z.input<typeof exerciseFormSchema>;
export type ExerciseForm = z.output<typeof exerciseFormSchema>;

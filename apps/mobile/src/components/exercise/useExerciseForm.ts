import { zodResolver } from '@hookform/resolvers/zod';
import {
  exerciseFormSchema,
  type CustomExercise,
  type ExerciseForm,
  type ExerciseFormInput,
} from '@rackside/domain/exercise';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control, type DefaultValues } from 'react-hook-form';

import { useSaveExercise } from '@/hooks/useSaveExercise';

import { useImageChoice, type ImageChoice } from './useImageChoice';

const BLANK: DefaultValues<ExerciseFormInput> = {
  primaryMuscle: undefined,
  secondaryMuscles: [],
  equipment: undefined,
  tracking: 'weight',
  instructions: '',
  figure: null,
  mediaUrls: [],
};

export type ExerciseFormState = {
  control: Control<ExerciseFormInput, unknown, ExerciseForm>;
  images: ImageChoice;
  /** The template's pictures that the exercise had when the form opened. */
  figure: string | null;
  isDirty: boolean;
  isBusy: boolean;
  submit: (onSaved: (exercise: CustomExercise) => void) => void;
};

type Options = {
  /** The exercise to edit. Without one, the form makes a new exercise called `name`. */
  existing?: CustomExercise;
  name?: string;
};

export function useExerciseForm({ existing, name = '' }: Options): ExerciseFormState {
  const { control, formState, getValues, setValue, handleSubmit } = useForm<
    ExerciseFormInput,
    unknown,
    ExerciseForm
  >({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: existing ?? { ...BLANK, name },
  });
  const images = useImageChoice(
    () => getValues('mediaUrls'),
    (paths) => setValue('mediaUrls', paths, { shouldDirty: true }),
  );
  const save = useMutation({ mutationFn: useSaveExercise() });

  return {
    control,
    images,
    figure: existing?.figure ?? null,
    isDirty: formState.isDirty,
    isBusy: formState.isSubmitting || save.isPending || save.isSuccess || images.isPicking,
    submit: (onSuccess) =>
      handleSubmit((form) =>
        save.mutate({ form, existing, newImages: images.added }, { onSuccess }),
      )(),
  };
}

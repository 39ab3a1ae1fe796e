import { nextMonday } from '@rackside/domain/calendar';
import { assignRequestSchema, type MissingMaxes } from '@rackside/domain/coaching';
import type { Program } from '@rackside/domain/program';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { goBack, toast } from '@/components/ui';
import { useOnlineCall } from '@/hooks/useApi';
import { useToday } from '@/hooks/useToday';
import { assignProgram, getMissingMaxes } from '@/services/api/coaching';
import { newId } from '@/services/ids';

const choicesSchema = assignRequestSchema
  .omit({ assignmentId: true })
  .extend({ programId: z.string() });
type Choices = z.output<typeof choicesSchema>;

export type Preselection = { programId?: string; athleteId?: string };

type Assignment = {
  form: UseFormReturn<Choices>;
  program: Program | undefined;
  missingMaxes: MissingMaxes['missing'];
  submit: () => Promise<void>;
};

export function useAssignment(
  programs: Program[],
  { programId, athleteId }: Preselection,
): Assignment {
  const { t } = useTranslation();
  const callServer = useOnlineCall();
  const form = useForm<Choices>({
    resolver: zodResolver(choicesSchema),
    defaultValues: {
      programId: programId ?? (programs.length === 1 ? programs[0]?.id : ''),
      athleteIds: athleteId ? [athleteId] : [],
      startDate: nextMonday(useToday()),
    },
  });
  const chosenId = useWatch({ control: form.control, name: 'programId' });
  const program = programs.find(({ id }) => id === chosenId);

  const { data: maxes } = useQuery({
    queryKey: ['missingMaxes', chosenId],
    queryFn: () => callServer((api) => getMissingMaxes(api, chosenId)),
    enabled: useIsFocused() && program !== undefined,
  });

  // The same choices sent again are a retry, and must not put the program on a calendar twice.
  const assignmentIds = useRef<Record<string, string>>({});

  const assign = async ({ athleteIds, startDate }: Choices): Promise<void> => {
    if (!program?.days.length) {
      return form.setError('programId', {
        message: t(program ? 'coach.assign.emptyProgram' : 'coach.assign.chooseProgram'),
      });
    }
    const assignmentId = (assignmentIds.current[program.id + startDate] ??= newId());
    try {
      await callServer((api) =>
        assignProgram(api, program.id, { assignmentId, athleteIds, startDate }),
      );
      toast.success(t('coach.assign.done', { name: program.name, count: athleteIds.length }));
      goBack();
    } catch (error) {
      form.setError('root', { message: (error as Error).message });
    }
  };

  return {
    form,
    program,
    missingMaxes: maxes?.missing ?? [],
    submit: () => form.handleSubmit(assign)(),
  };
}

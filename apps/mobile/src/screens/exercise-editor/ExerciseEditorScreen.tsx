import type { CustomExercise } from '@rackside/domain/exercise';
import { templateById } from '@rackside/domain/library';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseFields, ExerciseNotFound, useExerciseForm } from '@/components/exercise';
import { Button, Card, confirm, Loaded, Screen, toast } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRepositories } from '@/hooks/useRepositories';
import { useRow } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

/** Edits the user's exercise with this `id`, or makes a new one that starts with this `name`. */
export function ExerciseEditorScreen({ id, name }: { id?: string; name?: string }): ReactElement {
  const { t } = useTranslation();
  const stored = useRow('exercises', useUser().id, id);

  if (!id) return <Editor name={name} />;
  if (templateById(id)) return <Redirect href={`/exercise/${id}`} />;
  if (stored.data) return <Editor key={id} existing={stored.data} />;
  return (
    <Screen back title={t('library.detail.edit')}>
      <Loaded query={stored}>{() => <ExerciseNotFound />}</Loaded>
    </Screen>
  );
}

function Editor({ existing, name }: { existing?: CustomExercise; name?: string }): ReactElement {
  const { t } = useTranslation();
  const repositories = useRepositories();
  const form = useExerciseForm({ existing, name });
  const leave = useDiscardGuard(form.isDirty);

  function showSaved({ id }: CustomExercise): void {
    toast.success(t('library.editor.saved'));
    leave(existing ? undefined : () => router.replace(`/exercise/${id}`));
  }

  const removal = useMutation({
    mutationFn: repositories.exercises.remove,
    onSuccess() {
      toast.success(t('library.editor.deleted'));
      leave(() => router.dismissTo('/library'));
    },
  });

  async function askToDelete(exercise: CustomExercise): Promise<void> {
    const isSure = await confirm({
      title: t('library.editor.deleteTitle', { name: exercise.name }),
      message: t('library.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) removal.mutate(exercise);
  }

  return (
    <Screen
      back
      title={t(existing ? 'library.detail.edit' : 'library.newExercise')}
      footer={
        <Button
          label={t('library.editor.save')}
          busy={form.isBusy}
          onPress={() => form.submit(showSaved)}
        />
      }
    >
      <Card>
        <ExerciseFields form={form} />
      </Card>
      {existing && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('library.editor.delete')}
          busy={removal.isPending}
          onPress={() => askToDelete(existing)}
        />
      )}
    </Screen>
  );
}

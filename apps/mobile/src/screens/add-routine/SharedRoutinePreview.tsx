import { templateById } from '@rackside/domain/library';
import type { SharedRoutine } from '@rackside/domain/sharing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeRoutine, RoutineLines } from '@/components/routine';
import { Banner, Button, Card, Hero, Screen, Text, toast } from '@/components/ui';
import { useAddSharedRoutine } from '@/hooks/useRoutineSharing';

type Props = { code: string; routine: SharedRoutine; onCancel: () => void };

export function SharedRoutinePreview({ code, routine, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const add = useAddSharedRoutine(code);

  function onSuccess(): void {
    toast.success(t('routines.copied', { name: routine.name }));
    router.dismissTo('/routines');
  }

  return (
    <Screen
      back
      title={t('routines.add.title')}
      footer={
        <>
          {add.error && <Banner tone="danger" message={add.error.message} />}
          <Button
            size="lg"
            label={t('routines.add.confirm')}
            busy={add.isPending}
            onPress={() => add.mutate(undefined, { onSuccess })}
          />
          <Button variant="ghost" label={t('routines.add.another')} onPress={onCancel} />
        </>
      }
    >
      <Hero gap="xs">
        <Text variant="overline" tone="accent">
          {t('routines.add.sharedBy', { name: routine.ownerName })}
        </Text>
        <Text variant="headline">{routine.name}</Text>
        <Text variant="caption" tone="muted">
          {describeRoutine(routine)}
        </Text>
      </Hero>
      <Card>
        <RoutineLines
          items={routine.items}
          exerciseOf={(id) => templateById(id) ?? routine.exercises.find((each) => each.id === id)}
        />
      </Card>
    </Screen>
  );
}

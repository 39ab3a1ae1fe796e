import type { Routine } from '@rackside/domain/routine';
import {
  dayField,
  dayIndexField,
  idField,
  typedNumber,
  weekField,
} from '@rackside/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ClientGate } from '@/components/coaching';
import { Button, EmptyState, goBack, Loaded, LoadingState, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFirstPull } from '@/hooks/useFirstPull';
import { useFollowClient } from '@/hooks/useFollowClient';
import { useRow } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

import { RoutineEditor } from './RoutineEditor';

const slotParams = z.object({
  programId: idField,
  week: typedNumber(weekField),
  dayIndex: typedNumber(dayIndexField),
});

export type RoutineEditorParams = { id: string } & Partial<
  Record<'athleteId' | 'date' | keyof typeof slotParams.shape, string>
>;

export function RoutineEditorScreen({
  id,
  athleteId,
  date,
  ...slot
}: RoutineEditorParams): ReactElement {
  const { t } = useTranslation();
  const userId = useUser().id;
  const ownerId = athleteId ?? userId;
  const isNew = id === 'new';
  const access = useFollowClient(ownerId);
  const query = useRow('routines', ownerId, isNew ? null : id);
  const isLoading = useExercises(ownerId).isLoading || query.isPending;
  const hasEverything = useFirstPull(ownerId);

  // The editor keeps the routine that it opened, so that a delete from elsewhere loses no typing.
  const [opened, setOpened] = useState<Routine | null>(null);
  if (!opened && query.data?.deletedAt === null) setOpened(query.data);

  const isLocked = opened !== null && ownerId !== userId && opened.assignedBy !== userId;
  if (access === 'ready' && !isLoading && !isLocked && (isNew || opened)) {
    const place = isNew && {
      date: dayField.safeParse(date).data,
      slot: slotParams.safeParse(slot).data,
    };
    return <RoutineEditor stored={opened} destination={{ ownerId, ...place }} />;
  }

  const reason = isLocked ? 'locked' : 'gone';
  const refusal = (
    <EmptyState
      icon={isLocked ? 'lock-closed-outline' : 'trash-outline'}
      title={t(`routines.editor.${reason}.title`)}
      message={t(`routines.editor.${reason}.message`)}
    >
      <Button variant="secondary" label={t('common.back')} onPress={goBack} />
    </EmptyState>
  );
  return (
    <Screen back title={t(isNew ? 'routines.new' : 'routines.editor.editTitle')}>
      <ClientGate athleteId={ownerId}>
        <Loaded query={query}>
          {() => (isLoading || !hasEverything ? <LoadingState /> : refusal)}
        </Loaded>
      </ClientGate>
    </Screen>
  );
}

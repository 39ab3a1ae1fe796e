import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, Loaded, Screen, Section } from '@/components/ui';
import { useGivenRoutines, useOwnRoutines } from '@/hooks/useRoutines';

import { GivenGroup } from './GivenGroup';
import { RoutineCard } from './RoutineCard';
import { Shortcuts } from './Shortcuts';
import { useRoutineActions } from './useRoutineActions';

const create = (): void => router.push('/routine/new');

export function RoutinesScreen(): ReactElement {
  const { t } = useTranslation();
  const own = useOwnRoutines();
  const { data: given = [] } = useGivenRoutines();
  const actions = useRoutineActions();

  return (
    <Screen
      title={t('routines.title')}
      actions={
        <Button
          size="sm"
          icon="add"
          label={t('routines.newShort')}
          aria-label={t('routines.new')}
          onPress={create}
        />
      }
    >
      <Shortcuts onEmptyWorkout={() => actions.start()} />
      <Section title={t('routines.yours')}>
        <Loaded query={own}>
          {(routines) =>
            routines.length > 0 ? (
              routines.map((routine) => (
                <RoutineCard key={routine.id} routine={routine} actions={actions} />
              ))
            ) : (
              <Card>
                <EmptyState
                  icon="clipboard-outline"
                  title={t('routines.empty.title')}
                  message={t('routines.empty.message')}
                >
                  <Button variant="strong" label={t('routines.empty.action')} onPress={create} />
                </EmptyState>
              </Card>
            )
          }
        </Loaded>
      </Section>
      {given.length > 0 && (
        <Section title={t('routines.given')}>
          {given.map((group) => (
            <GivenGroup key={group.id} group={group} actions={actions} />
          ))}
        </Section>
      )}
      {actions.sheets}
    </Screen>
  );
}

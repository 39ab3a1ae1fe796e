import type { Routine } from '@rackside/domain/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseThumb } from '@/components/exercise';
import { describeRoutine, RoutineLines } from '@/components/routine';
import { Button, Card, Column, ListRow, MenuButton, Row } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';

import type { RoutineActions } from './useRoutineActions';

export function RoutineCard({
  routine,
  actions,
}: {
  routine: Routine;
  actions: RoutineActions;
}): ReactElement {
  const { t } = useTranslation();
  const { byId } = useExercises();
  const { name, items } = routine;
  return (
    <Card role="group" aria-label={name} gap="none" style={styles.card}>
      <ListRow
        leading={<ExerciseThumb exercise={items[0] && byId(items[0].exerciseId)} />}
        title={name}
        subtitle={describeRoutine(routine)}
        action={<MenuButton title={name} items={actions.menuOf(routine)} />}
        onPress={() => actions.edit(routine)}
      />
      <Column style={styles.body}>
        <RoutineLines items={items} exerciseOf={byId} maxLines={5} />
        <Row wrap>
          <Button
            variant="quiet"
            size="sm"
            icon="calendar-outline"
            label={t('routines.addToDay')}
            style={styles.button}
            onPress={() => actions.addToDay(routine)}
          />
          <Button
            variant="strong"
            size="sm"
            icon="play"
            label={t('routines.start')}
            aria-label={t('routines.startNamed', { name })}
            style={styles.button}
            onPress={() => actions.start(routine)}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 4 },
  body: { padding: 14, paddingTop: 0 },
  button: { flexGrow: 1, minWidth: 110 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { trackingOf } from '@rackside/domain/exercise';
import type { Routine } from '@rackside/domain/routine';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { ExercisePicker } from '@/components/exercise';
import {
  Button,
  FieldError,
  FormTextField,
  IconButton,
  Screen,
  SectionHeading,
  Text,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';

import { ItemCard } from './ItemCard';
import { itemValues, routineRule, type RoutineValues } from './routineForm';
import { SortableList } from './SortableList';
import { useItemList } from './useItemList';
import { useRoutineHome, type Destination } from './useRoutineHome';

type Props = { stored: Routine | null; destination: Destination };

export function RoutineEditor({ stored, destination }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const { byId } = useExercises(destination.ownerId);
  const home = useRoutineHome(stored, destination);
  const page = useAnimatedRef<ScrollView>();
  const [picking, setPicking] = useState<{ swapIndex?: number }>();
  const [collapsed, setCollapsed] = useState(false);

  const [defaultValues] = useState<RoutineValues>(() => ({
    name: stored?.name ?? '',
    items: (stored?.items ?? []).map((item) =>
      itemValues(item, trackingOf(byId(item.exerciseId)), unit),
    ),
  }));
  const form = useForm({ defaultValues, resolver: zodResolver(routineRule(unit)) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const list = useItemList(form);
  const leave = useDiscardGuard(isDirty);

  const save = form.handleSubmit(
    async (written) => {
      // Saving a coach's copy stops it following their program, so an unchanged one is left alone.
      if (isDirty) await home.save(written);
      leave();
    },
    () => setCollapsed(false),
  );
  const swapped = list.items[picking?.swapIndex ?? -1];

  return (
    <Screen
      back
      title={t(stored ? 'routines.editor.editTitle' : 'routines.new')}
      subtitle={home.remark}
      scrollRef={page}
      actions={
        stored && (
          <IconButton
            icon="trash-outline"
            variant="secondary"
            tone="danger"
            label={t('routines.delete.action')}
            onPress={async () => (await home.remove(stored)) && leave()}
          />
        )
      }
      footer={
        <Button size="lg" label={t('routines.editor.save')} busy={isSubmitting} onPress={save} />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('routines.editor.name')}
        placeholder={t('routines.editor.namePlaceholder')}
        autoFocus={!stored}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => list.items.length === 0 && setPicking({})}
      />
      <SectionHeading
        title={t('routines.editor.exercises')}
        aside={
          list.items.length > 0 && (
            <Button
              variant="ghost"
              size="sm"
              icon={collapsed ? 'chevron-expand' : 'chevron-collapse'}
              label={t(collapsed ? 'routines.editor.expand' : 'routines.editor.collapse')}
              onPress={() => setCollapsed(!collapsed)}
            />
          )
        }
      />
      {list.items.length === 0 && <Text tone="muted">{t('routines.editor.noExercises')}</Text>}
      <SortableList items={list.items} page={page} onMove={list.move}>
        {(item, index, handle) => (
          <ItemCard
            form={form}
            index={index}
            item={item}
            list={list}
            exercise={byId(item.exerciseId)}
            handle={handle}
            collapsed={collapsed}
            onSwap={() => setPicking({ swapIndex: index })}
          />
        )}
      </SortableList>
      <Button
        variant="secondary"
        tone="accent"
        icon="add"
        label={t('routines.editor.addExercises')}
        onPress={() => setPicking({})}
      />
      <FieldError message={(errors.items?.root ?? errors.items)?.message} />
      <ExercisePicker
        visible={picking !== undefined}
        multiple={!swapped}
        title={t(swapped ? 'routines.editor.swap' : 'routines.editor.addExercises')}
        athleteId={destination.ownerId}
        replacing={swapped && byId(swapped.exerciseId)}
        onPick={(exercises) =>
          swapped ? list.swap(list.items.indexOf(swapped), exercises[0]!) : list.add(exercises)
        }
        onClose={() => setPicking(undefined)}
      />
    </Screen>
  );
}

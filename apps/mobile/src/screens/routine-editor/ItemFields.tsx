import { areStraightSets } from '@rackside/domain/routine';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, confirm, FormTextField, Row } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { NotationField } from './NotationField';
import { NumberRow, type NumberCell } from './NumberRow';
import { ProgressionFields } from './ProgressionFields';
import type { ItemBinding } from './routineForm';
import { setsValues, typedSets } from './setsForm';

/** `restsAfter` is false inside a superset, where rest comes only after the round. */
type Props = ItemBinding & { restsAfter: boolean };

export function ItemFields({ form, index, restsAfter }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const path = `items.${index}` as const;
  const item = useWatch({ control: form.control, name: path });
  const { errors } = useFormState({ control: form.control, name: path });
  const [justOpened, setJustOpened] = useState<'notation' | 'notes'>();
  const [showsNotes, setShowsNotes] = useState(item?.notes !== '');
  if (!item) return null;

  const { setBySet, tracking } = item.sets;
  const typed = typedSets(item.sets, unit);
  const sets = typed ?? item.sets.source;
  const hasRange = sets.some(({ repsMax }) => repsMax);
  const progresses = item.progression.kind !== 'off';

  async function toggleSetBySet(): Promise<void> {
    if (!typed && !setBySet) return void form.trigger(`${path}.sets`);
    const losesDetail = !typed || !areStraightSets(typed);
    const question = {
      title: t('routines.sets.simplify.title'),
      message: t('routines.sets.simplify.message'),
      confirmLabel: t('routines.sets.simplify.confirm'),
    };
    if (losesDetail && !(await confirm(question))) return;
    setJustOpened('notation');
    form.setValue(
      `${path}.sets`,
      { ...setsValues(sets, tracking, unit), setBySet: !setBySet },
      { shouldDirty: true },
    );
    form.clearErrors(`${path}.sets`);
  }

  function toggleProgression(): void {
    const kind = progresses ? 'off' : hasRange ? 'double' : 'linear';
    form.setValue(`${path}.progression.kind`, kind, { shouldDirty: true });
  }

  function openNotes(): void {
    setJustOpened('notes');
    setShowsNotes(true);
  }

  const cells: NumberCell[] = setBySet
    ? []
    : [
        { name: `${path}.sets.count`, label: t('routines.editor.sets') },
        {
          name: `${path}.sets.amount`,
          label: t(tracking === 'timed' ? 'routines.editor.seconds' : 'routines.editor.reps'),
        },
        {
          name: `${path}.sets.load`,
          label: t(`routines.editor.load.${tracking}`, { unit }),
          placeholder: '–',
          decimal: true,
        },
      ];
  if (restsAfter || errors.items?.[index]?.restSec) {
    cells.push({ name: `${path}.restSec`, label: t('routines.editor.rest') });
  }

  return (
    <>
      {setBySet && (
        <NotationField
          form={form}
          index={index}
          values={item.sets}
          autoFocus={justOpened === 'notation'}
        />
      )}
      {cells.length > 0 && <NumberRow form={form} cells={cells} />}
      {showsNotes && (
        <FormTextField
          control={form.control}
          name={`${path}.notes`}
          label={t('routines.editor.notes')}
          multiline
          autoFocus={justOpened === 'notes'}
          style={styles.notes}
        />
      )}
      <Row wrap>
        <Chip
          role="checkbox"
          label={t('routines.sets.toggle')}
          selected={setBySet}
          style={styles.chip}
          onPress={toggleSetBySet}
        />
        <Chip
          role="checkbox"
          label={t('routines.progression.title')}
          selected={progresses}
          style={styles.chip}
          onPress={toggleProgression}
        />
        {!showsNotes && (
          <Chip
            role="button"
            label={t('routines.editor.notes')}
            style={styles.chip}
            onPress={openNotes}
          />
        )}
      </Row>
      {item.progression.kind !== 'off' && (
        <ProgressionFields
          form={form}
          index={index}
          kind={item.progression.kind}
          hasRange={hasRange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  notes: { minHeight: 64 },
});

import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_GEAR, gearSchema } from '@rackside/domain/account';
import { typedNumber } from '@rackside/domain/validation';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, Chip, Field, FormTextField, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const LESS_COMMON = { kg: [2, 1, 0.5, 0.25], lb: [100, 55, 15, 1.25, 0.5] };
const heaviestFirst = (plates: number[]): number[] => [...new Set(plates)].sort((a, b) => b - a);

type Props = { value: number[]; error?: string; onChange: (plates: number[]) => void };

export function PlatesField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit, number } = useFormat();
  const [isAdding, setAdding] = useState(false);
  const offered = heaviestFirst([...DEFAULT_GEAR[unit].plates, ...LESS_COMMON[unit], ...value]);
  const label = t('player.gear.plates', { unit });
  const add = (plate: number): void => onChange(heaviestFirst([...value, plate]));

  return (
    <Field
      label={label}
      error={error}
      hint={
        value.length > 0
          ? t('player.gear.smallestJump', { jump: number(Math.min(...value) * 2), unit })
          : undefined
      }
    >
      <Row wrap align="stretch" role="group" aria-label={label}>
        {offered.map((plate) => (
          <Chip
            key={plate}
            numeral
            role="checkbox"
            label={number(plate)}
            selected={value.includes(plate)}
            style={styles.plate}
            onPress={() =>
              value.includes(plate)
                ? onChange(value.filter((other) => other !== plate))
                : add(plate)
            }
          />
        ))}
        <Chip
          role="button"
          label={t('player.gear.other')}
          aria-label={t('player.gear.otherPlate')}
          style={styles.plate}
          onPress={() => setAdding(true)}
        />
      </Row>
      {isAdding && <OtherPlateSheet onAdd={add} onClose={() => setAdding(false)} />}
    </Field>
  );
}

const resolver = zodResolver(z.object({ plate: typedNumber(gearSchema.shape.plates.element) }));

type SheetProps = { onAdd: (plate: number) => void; onClose: () => void };

function OtherPlateSheet({ onAdd, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const { control, handleSubmit } = useForm({ defaultValues: { plate: '' }, resolver });
  const add = handleSubmit(({ plate }) => {
    onAdd(plate);
    onClose();
  });

  return (
    <Sheet
      title={t('player.gear.otherPlate')}
      footer={<Button size="lg" label={t('common.add')} onPress={() => add()} />}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="plate"
        label={t('player.gear.plateWeight', { unit })}
        inputMode="decimal"
        onSubmitEditing={() => add()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plate: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
});

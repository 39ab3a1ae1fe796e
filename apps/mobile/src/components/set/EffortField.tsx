import { parseDecimal } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Column, FormTextField, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import type { LiftForm } from './useLiftForm';

const USUAL_RPES = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

type Props = { control: LiftForm['control']; onPick: (rpe: string) => void; onSubmit: () => void };

/** The usual RPEs as chips, and a field for any other. */
export function EffortField({ control, onPick, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const chosen = parseDecimal(useWatch({ control, name: 'rpe' }));
  return (
    <>
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="captionStrong" tone="muted">
            {t('player.set.effortTitle')}
          </Text>
          <Text variant="caption" tone="muted">
            {t('player.set.effortHint')}
          </Text>
        </Row>
        <Row wrap align="stretch">
          {USUAL_RPES.map((rpe) => (
            <Chip
              key={rpe}
              numeral
              role="button"
              label={format.input(rpe)}
              aria-label={t('common.rpe', { rpe: format.input(rpe) })}
              selected={rpe === chosen}
              style={styles.chip}
              onPress={() => onPick(format.input(rpe))}
            />
          ))}
          <Chip
            role="button"
            label={t('player.set.noRpe')}
            style={styles.chip}
            onPress={() => onPick('')}
          />
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="rpe"
        label={t('player.set.typeRpe')}
        placeholder={t('player.set.rpeRange')}
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});

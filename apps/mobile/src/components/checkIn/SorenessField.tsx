import { MUSCLES, type Muscle } from '@rackside/domain/exercise';
import type { SorenessEntry } from '@rackside/domain/session';
import { RANGES } from '@rackside/domain/validation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Field, Section } from '@/components/ui';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { newId } from '@/services/ids';

import { Scale } from './Scale';

type Props = {
  /** The muscles to ask about first. The others are a tap away. */
  trained: readonly Muscle[];
  value: SorenessEntry[];
  onChange: (soreness: SorenessEntry[]) => void;
};

export function SorenessField({ trained, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [alsoAsked, setAlsoAsked] = useState<readonly Muscle[]>(value.map(({ muscle }) => muscle));
  const muscles = [...new Set([...trained, ...alsoAsked])];

  function rate(muscle: Muscle, level: number | null): void {
    const others = value.filter((entry) => entry.muscle !== muscle);
    onChange(level === null ? others : [...others, { id: newId(), muscle, level }]);
  }

  return (
    <Section title={t('player.checkIn.soreness')} aside={t('player.checkIn.sorenessScale')}>
      <Card style={isNarrow && styles.bare}>
        {muscles.map((muscle) => (
          <Field key={muscle} label={t(`common.muscle.${muscle}`)}>
            <Scale
              label={t('player.checkIn.sorenessOf', { muscle: t(`common.muscle.${muscle}`) })}
              range={RANGES.soreness}
              value={value.find((entry) => entry.muscle === muscle)?.level ?? null}
              onChange={(level) => rate(muscle, level)}
            />
          </Field>
        ))}
        {muscles.length < MUSCLES.length && (
          <Button
            size="sm"
            variant="ghost"
            icon="chevron-down"
            label={t('player.checkIn.allMuscles')}
            onPress={() => setAlsoAsked(MUSCLES)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone, six thumb-sized scores fit only without the card's padding.
  bare: { padding: 0, borderWidth: 0, backgroundColor: 'transparent' },
});

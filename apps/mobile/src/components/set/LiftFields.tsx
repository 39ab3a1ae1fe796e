import { rackOf, smallestJump } from '@rackside/domain/loading';
import type { Movement } from '@rackside/domain/player';
import { RANGES } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormStepper, Row } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import type { LiftForm } from './useLiftForm';

const SECONDS_PER_NUDGE = 5;

type Props = { control: LiftForm['control']; movement: Movement };

/** The load, beside the reps or the time. */
export function LiftFields({ control, movement: { equipment, tracking } }: Props): ReactElement {
  const { t } = useTranslation();
  const rack = rackOf(useUser());
  return (
    <Row wrap align="flex-start">
      <View style={styles.field}>
        <FormStepper
          decimal
          control={control}
          name="load"
          label={t(`player.set.load.${tracking}`, { unit: rack.unit })}
          step={smallestJump(equipment, rack)}
        />
      </View>
      <View style={styles.field}>
        {tracking === 'timed' ? (
          <FormStepper
            control={control}
            name="durationSec"
            label={t('player.set.seconds')}
            step={SECONDS_PER_NUDGE}
            min={SECONDS_PER_NUDGE}
          />
        ) : (
          <FormStepper
            control={control}
            name="reps"
            label={t('player.set.reps')}
            {...RANGES.reps}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 142 },
});

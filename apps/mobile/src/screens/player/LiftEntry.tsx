import type { Rack } from '@rackside/domain/loading';
import type { Movement, OpeningLift } from '@rackside/domain/player';
import { toKg } from '@rackside/domain/units';
import { loadField, parseDecimal } from '@rackside/domain/validation';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PlateGuide } from '@/components/loading';
import { LiftFields, typedLift, useLiftForm, type LiftForm } from '@/components/set';
import { Button } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import type { LiftSoFar } from './CompleteSetSheet';
import { HoldTimer, type Hold } from './HoldTimer';

type Props = {
  lift: OpeningLift;
  movement: Movement;
  rack: Rack;
  onComplete: (lift: LiftSoFar) => void;
};

/** The load field and rep counter of one set, and the button that completes it. */
export function LiftEntry({ lift, movement, rack, onComplete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, getValues, setValue, reset } = useLiftForm(
    typedLift(lift, format),
    movement.tracking,
  );
  const [hold, setHold] = useState<Hold | null>(null);
  // On the smallest phones the plates would push the button out of sight.
  const isNarrow = useIsNarrow();
  const plates = movement.equipment === 'barbell' && <TypedPlates control={control} rack={rack} />;

  function startHold(): void {
    setHold({ since: Date.now(), goalSec: parseDecimal(getValues('durationSec')) || Infinity });
  }

  function stopHold(): void {
    if (!hold) return;
    const held = Math.floor((Date.now() - hold.since) / 1000);
    if (held > 0) setValue('durationSec', format.input(held));
    setHold(null);
  }

  function complete(): void {
    stopHold();
    onComplete({ lift, typed: getValues(), takeBack: reset });
  }

  return (
    <>
      <LiftFields control={control} movement={movement} />
      {!isNarrow && plates}
      {hold && <HoldTimer {...hold} onStop={stopHold} />}
      {!hold && movement.tracking === 'timed' && (
        <Button variant="strong" icon="play" label={t('player.hold.start')} onPress={startHold} />
      )}
      <Button
        size="lg"
        icon="checkmark-circle-outline"
        label={t('player.completeSet')}
        onPress={complete}
      />
      {isNarrow && plates}
    </>
  );
}

function TypedPlates({ control, rack }: { control: LiftForm['control']; rack: Rack }) {
  const typed = parseDecimal(useWatch({ control, name: 'load' }));
  const { data: loadKg } = loadField.safeParse(toKg(typed, rack.unit));
  return loadKg === undefined ? null : <PlateGuide loadKg={loadKg} rack={rack} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { Tracking } from '@rackside/domain/exercise';
import type { OpeningLift } from '@rackside/domain/player';
import { SET_KINDS, type Lift } from '@rackside/domain/session';
import { weightIn } from '@rackside/domain/units';
import {
  durationField,
  RANGES,
  repsField,
  rpeField,
  typedNumber,
} from '@rackside/domain/validation';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/i18n/format';

/** A lift as it stands in the fields. */
export type TypedLift = Pick<Lift, 'kind'> & Record<Exclude<keyof Lift, 'kind'>, string>;
export type LiftForm = UseFormReturn<TypedLift, unknown, Lift>;

export function typedLift(lift: OpeningLift, format: Format): TypedLift {
  return {
    kind: lift.kind,
    load: format.weightInput(lift.load),
    reps: format.input(lift.reps),
    durationSec: format.input(lift.durationSec),
    rpe: format.input(lift.rpe),
  };
}

function liftSchema(tracking: Tracking, { unit }: Format) {
  const weight = weightIn('Load', RANGES.load, unit);
  return z.object({
    kind: z.enum(SET_KINDS),
    load: typedNumber(
      tracking === 'weight' ? weight : weight.nullable().transform((kg) => kg ?? 0),
    ),
    reps: typedNumber(repsField),
    durationSec: typedNumber(tracking === 'timed' ? durationField : durationField.nullable()),
    rpe: typedNumber(rpeField.nullable()),
  });
}

export function useLiftForm(defaultValues: TypedLift, tracking: Tracking): LiftForm {
  const format = useFormat();
  const resolver = useMemo(() => zodResolver(liftSchema(tracking, format)), [tracking, format]);
  return useForm<TypedLift, unknown, Lift>({ defaultValues, resolver });
}

import { axisAround, type Axis, type StrengthMeasure } from '@rackside/domain/analytics';
import { fromKg } from '@rackside/domain/units';
import { RANGES } from '@rackside/domain/validation';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

export type Quantity = StrengthMeasure | 'bodyWeight' | 'volume' | 'recovery' | 'soreness';

/** How a chart shows one kind of stored value. */
export type Scale = {
  text: (value: number) => string;
  /** Whether the difference from the period's first point means anything. */
  showsChange: boolean;
  /** A stored value in the unit of the axis. */
  plotted: (value: number) => number;
  axisFor: (plotted: number[]) => Axis;
  tickText: (plotted: number) => string;
};

export function useScale(quantity: Quantity): Scale {
  const { t } = useTranslation();
  const format = useFormat();

  return useMemo(() => {
    const weight = (smallestStep: number, decimals?: number): Scale => ({
      text: (kg) => format.weight(kg, decimals),
      showsChange: true,
      plotted: (kg) => fromKg(kg, format.unit),
      axisFor: (values) => axisAround(values, smallestStep),
      tickText: (value) => t('common.weight', { value: format.number(value), unit: format.unit }),
    });
    const counted = (text: Scale['text'], tickText: Scale['tickText']): Scale => ({
      text,
      showsChange: true,
      plotted: (value) => value,
      axisFor: (values) => axisAround(values, 1),
      tickText,
    });
    const score = (max: number, step: number): Scale => ({
      text: (value) => t('progress.chart.outOf', { value: format.number(value, 1), max }),
      showsChange: false,
      plotted: (value) => value,
      axisFor: () => ({ min: 0, max, step }),
      tickText: format.number,
    });

    const scales: Record<Quantity, Scale> = {
      oneRepMax: weight(1, 1),
      load: weight(1),
      bodyWeight: weight(0.5),
      volume: {
        ...weight(1, 0),
        showsChange: false,
        axisFor: (values) => axisAround([0, ...values], 1),
      },
      reps: counted((count) => t('common.reps', { count }), format.number),
      duration: counted(format.clock, format.clock),
      recovery: score(RANGES.recovery.max, 2),
      soreness: score(RANGES.soreness.max, 1),
    };
    return scales[quantity];
  }, [quantity, format, t]);
}

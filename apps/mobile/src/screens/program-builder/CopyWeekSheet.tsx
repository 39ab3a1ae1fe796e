import { zodResolver } from '@hookform/resolvers/zod';
import { trackingOf } from '@rackside/domain/exercise';
import { printSets } from '@rackside/domain/notation';
import { workoutsOfWeek, type Outline, type WeekCopy } from '@rackside/domain/program';
import {
  hardSets,
  OVERLOAD_RANGE,
  overloadItem,
  PLATE_STEP,
  setsOf,
  type RoutineItem,
} from '@rackside/domain/routine';
import { numberIn, RANGES, typedNumber, wholeNumberIn } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, Card, FormStepper, Row, Sheet, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import { useIsDesk } from '@/theme';

const stepRule = (rule: typeof numberIn): z.ZodType<number, string> =>
  typedNumber(rule('The step', OVERLOAD_RANGE).nullable()).transform((step) => step ?? 0);

type Props = {
  outline: Outline;
  week: number;
  onCopy: (copy: WeekCopy) => Promise<void>;
  onClose: () => void;
};

export function CopyWeekSheet({ outline, week, onCopy, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const { byId } = useExercises();
  const isDesk = useIsDesk();
  const laterWeeks = { min: week + 1, max: RANGES.weeks.max };
  const rule = z
    .object({
      throughWeek: typedNumber(wholeNumberIn('Week', laterWeeks)),
      load: stepRule(numberIn),
      percent: stepRule(numberIn),
      reps: stepRule(wholeNumberIn),
    })
    .transform(({ throughWeek, ...step }): WeekCopy => ({
      week,
      throughWeek,
      step: { ...step, unit },
      trackingOf: (id) => trackingOf(byId(id)),
    }));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { throughWeek: String(laterWeeks.min), load: '0', percent: '0', reps: '0' },
    resolver: zodResolver(rule),
  });

  const copy = rule.safeParse(useWatch({ control })).data;
  const to = copy?.throughWeek ?? laterWeeks.min;
  const replaced = outline.workouts.filter((each) => each.week > week && each.week <= to).length;
  const submit = handleSubmit((valid) => onCopy(valid).then(onClose));
  const shared = { grow: true, control, onSubmitEditing: submit, ...OVERLOAD_RANGE };

  return (
    <Sheet
      title={t('programs.copyWeek.title', { week })}
      subtitle={t('programs.copyWeek.subtitle')}
      onClose={onClose}
      footer={
        <>
          {replaced > 0 && (
            <Banner tone="warning" message={t('programs.copyWeek.replaces', { count: replaced })} />
          )}
          <Button
            label={t('programs.copyWeek.confirm', { count: to - week, from: laterWeeks.min, to })}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Row align="flex-start">
        <FormStepper
          {...shared}
          {...laterWeeks}
          name="throughWeek"
          autoFocus={isDesk}
          label={t('programs.copyWeek.through')}
        />
        <FormStepper
          {...shared}
          decimal
          name="percent"
          label={t('programs.copyWeek.percent')}
          step={2.5}
        />
      </Row>
      <Row align="flex-start">
        <FormStepper
          {...shared}
          decimal
          name="load"
          label={t('programs.copyWeek.load', { unit })}
          step={PLATE_STEP[unit]}
        />
        <FormStepper {...shared} name="reps" label={t('programs.copyWeek.reps')} />
      </Row>
      {copy && <StepPreview outline={outline} copy={copy} />}
    </Sheet>
  );
}

/** One exercise in the first week and the last: the first that the step changes, if any. */
function StepPreview({ outline, copy }: { outline: Outline; copy: WeekCopy }): ReactElement | null {
  const { t } = useTranslation();
  const { unit, number } = useFormat();
  const { byId } = useExercises();

  function setsIn(week: number, item: RoutineItem): string {
    const tracking = copy.trackingOf(item.exerciseId);
    const stepped = overloadItem(item, tracking, copy.step, week - copy.week);
    return printSets(hardSets(setsOf(stepped)), { unit, number, tracking });
  }

  const items = workoutsOfWeek(outline, copy.week).flatMap(({ routine }) => routine.items);
  const shown =
    items.find((item) => setsIn(copy.week, item) !== setsIn(copy.throughWeek, item)) ?? items[0];
  if (!shown) return null;
  return (
    <Card gap="xs">
      <Text variant="bodyStrong">{byId(shown.exerciseId)?.name}</Text>
      {[copy.week, copy.throughWeek].map((week) => (
        <Row key={week} align="flex-start">
          <Text variant="caption" tone="muted">
            {t('programs.week', { week })}
          </Text>
          <Text grow variant="captionStrong" align="right">
            {setsIn(week, shown)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

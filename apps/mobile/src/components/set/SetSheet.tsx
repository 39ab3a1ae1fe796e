import { UNKNOWN_MOVEMENT, type Movement, type OpeningLift } from '@rackside/domain/player';
import { SET_KINDS, type Lift } from '@rackside/domain/session';
import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, Row, Sheet } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { EffortField } from './EffortField';
import { LiftFields } from './LiftFields';
import { typedLift, useLiftForm, type TypedLift } from './useLiftForm';

type Props = {
  title: string;
  subtitle?: string;
  exercise: Movement | undefined;
  lift: OpeningLift;
  /** What was already typed for this set elsewhere. */
  typed?: TypedLift;
  /** Also asks whether it was a warm-up, a working set and so on. */
  asksKind?: boolean;
  /** Beneath the Save button. */
  footer?: ReactNode;
  /** The sheet closes once this resolves, and stays as it is if it rejects. */
  onSave: (lift: Lift) => unknown;
  onClose: (typed: TypedLift) => void;
};

/** Asks what was lifted. Tapping an RPE saves, so a set that went as planned takes one tap here. */
export function SetSheet({
  exercise = UNKNOWN_MOVEMENT,
  lift,
  typed,
  asksKind,
  footer,
  onSave,
  onClose,
  ...heading
}: Props): ReactElement {
  const { t } = useTranslation();
  const untouched = typedLift(lift, useFormat());
  const { control, getValues, setValue, handleSubmit } = useLiftForm(
    typed ?? untouched,
    exercise.tracking,
  );
  const close = (): void => onClose(getValues());
  // The repository has already shown the failure.
  const stayOpen = (): void => {};
  const submit = (lifted: Lift): void => void Promise.resolve(onSave(lifted)).then(close, stayOpen);

  // A load from the other unit is shown rounded, which must not change it.
  const save = handleSubmit((lifted) =>
    submit(
      getValues('load') === untouched.load ? { ...lifted, load: lift.load ?? lifted.load } : lifted,
    ),
  );

  return (
    <Sheet
      {...heading}
      footer={
        <>
          <Button size="lg" label={t('common.save')} onPress={() => save()} />
          {footer}
        </>
      }
      onClose={close}
    >
      {asksKind && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <Row wrap gap="xs" role="radiogroup" aria-label={t('player.set.kind')}>
              {SET_KINDS.map((kind) => (
                <Chip
                  key={kind}
                  label={t(`common.setKind.${kind}`)}
                  selected={kind === field.value}
                  style={styles.kind}
                  onPress={() => field.onChange(kind)}
                />
              ))}
            </Row>
          )}
        />
      )}
      <LiftFields control={control} movement={exercise} />
      <EffortField
        control={control}
        onSubmit={() => save()}
        onPick={(rpe) => {
          setValue('rpe', rpe);
          void save();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kind: { flexGrow: 1, paddingHorizontal: spacing.xs },
});

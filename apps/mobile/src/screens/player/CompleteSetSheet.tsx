import type { OpeningLift } from '@rackside/domain/player';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { SetSheet, type TypedLift } from '@/components/set';
import { Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';

import type { OpenSet } from './usePlayer';
import { describeStep } from './wording';

/** What the set card hands to the sheet, and takes back if the sheet is closed unsaved. */
export type LiftSoFar = {
  lift: OpeningLift;
  typed: TypedLift;
  takeBack: (typed: TypedLift) => void;
};
export type SheetOpener = { open: (set: OpenSet & LiftSoFar) => void };

type Props = { ref: Ref<SheetOpener>; exerciseOf: Exercises['byId'] };

/** It holds its own state, so that opening it renders nothing else of the Player. */
export function CompleteSetSheet({ ref, exerciseOf }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [set, open] = useState<(OpenSet & LiftSoFar) | null>(null);
  useImperativeHandle(ref, () => ({ open }), []);

  if (!set) return null;
  return (
    <SetSheet
      title={t('player.completeSet')}
      subtitle={describeStep(set.step, exerciseOf, t)}
      exercise={exerciseOf(set.step.item.exerciseId)}
      lift={set.lift}
      typed={set.typed}
      footer={
        set.restSec > 0 && (
          <Text variant="caption" tone="muted" align="center">
            {t('player.rest.startsOnSave', { rest: format.clock(set.restSec) })}
          </Text>
        )
      }
      onSave={set.log}
      onClose={(typed) => {
        set.takeBack(typed);
        open(null);
      }}
    />
  );
}

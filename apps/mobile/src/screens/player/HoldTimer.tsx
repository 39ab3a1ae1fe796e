import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Meter, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/hooks/useServices';

import { useNow } from './useNow';

export type Hold = { since: number; goalSec: number };

/** Counts a hold up, and rings at its goal, since nobody looks at a phone from a plank. */
export function HoldTimer({ since, goalSec, onStop }: Hold & { onStop: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { restAlerts } = useServices();
  const heldSec = (useNow(since) - since) / 1000;
  const isReached = heldSec >= goalSec;

  useEffect(() => {
    if (isReached) void restAlerts.ring();
  }, [isReached, restAlerts]);

  return (
    <Row gap="md">
      <Text
        role="timer"
        aria-label={t('player.hold.time')}
        variant="numeralLarge"
        tone={isReached ? 'success' : 'neutral'}
      >
        {format.clock(heldSec)}
      </Text>
      <Column grow>
        <Meter fraction={heldSec / goalSec} tone={isReached ? 'success' : 'accent'} />
      </Column>
      <Button variant="strong" icon="stop" label={t('player.hold.stop')} onPress={onStop} />
    </Row>
  );
}

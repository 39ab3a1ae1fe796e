import { RANGES } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui';

import { Scale } from './Scale';

type Props = { value: number | null; onChange: (recovery: number | null) => void };

export function RecoveryField(props: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('player.checkIn.recovery');
  return (
    <Section title={label} aside={t('player.checkIn.recoveryScale')}>
      <Card>
        <Scale label={label} range={RANGES.recovery} {...props} />
      </Card>
    </Section>
  );
}

import { weekNumbers } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '@/components/ui';

type Props = { weeks: number; value: number; onChange: (week: number) => void };

export function WeekTabs({ weeks, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('programs.weekLabel')}>
      <Row wrap gap="xs" role="radiogroup" aria-label={t('programs.weekLabel')}>
        {weekNumbers(weeks).map((week) => (
          <Chip
            key={week}
            numeral
            label={String(week)}
            aria-label={t('programs.week', { week })}
            selected={week === value}
            onPress={() => onChange(week)}
          />
        ))}
      </Row>
    </Field>
  );
}

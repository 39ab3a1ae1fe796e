import { weekNumbers } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Field, Row } from '@/components/ui';

const MOST_IN_A_ROW = 6;

type Props = { weeks: number; value: number; onChange: (week: number) => void };

export function WeekTabs({ weeks, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const columns = Math.ceil(weeks / Math.ceil(weeks / MOST_IN_A_ROW));
  const share = {
    flexGrow: 1,
    flexBasis: `${90 / columns}%`,
    maxWidth: `${100 / columns}%`,
  } as const;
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
            style={share}
            onPress={() => onChange(week)}
          />
        ))}
      </Row>
    </Field>
  );
}

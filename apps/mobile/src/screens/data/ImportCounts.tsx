import type { ImportReport } from '@rackside/domain/transfer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Hero, Row, Stat, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

const COUNTS = ['workouts', 'sets', 'bodyWeights'] as const;

export function ImportCounts({
  report,
  overline,
}: {
  report: ImportReport;
  overline: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { range } = report;
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="overline" tone="accent">
          {overline}
        </Text>
        {range && (
          <Text variant="title">
            {range.from === range.to
              ? format.day(range.from)
              : t('data.preview.range', { from: format.day(range.from), to: format.day(range.to) })}
          </Text>
        )}
      </Column>
      <Row align="flex-start">
        {COUNTS.map((count) => (
          <Stat
            key={count}
            label={t(`data.preview.${count}`)}
            value={format.number(report[count])}
          />
        ))}
      </Row>
    </Hero>
  );
}

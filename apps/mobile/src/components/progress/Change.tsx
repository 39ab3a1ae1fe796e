import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui';

type Props = { difference: number; text: (amount: number) => string };

/** A rise or a fall. It takes no side, since only the athlete knows which they were after. */
export function Change({ difference, text }: Props): ReactElement {
  const { t } = useTranslation();
  const amount = text(Math.abs(difference));
  if (amount === text(0)) return <Tag label={t('progress.chart.noChange')} />;
  return difference > 0 ? (
    <Tag icon="trending-up" label={`+${amount}`} />
  ) : (
    <Tag icon="trending-down" label={`−${amount}`} />
  );
}

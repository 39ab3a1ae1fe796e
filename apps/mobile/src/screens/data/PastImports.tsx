import { localDay } from '@rackside/domain/calendar';
import type { PastImport } from '@rackside/domain/transfer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirm, ListCard, ListRow, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

import { usePastImports } from './usePastImports';

export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { imports, undo } = usePastImports();
  if (imports.length === 0) return null;

  const countsOf = ({ workouts, sets, bodyWeights }: PastImport): string =>
    [
      workouts && t('common.workouts', { count: workouts }),
      sets && t('common.sets', { count: sets }),
      bodyWeights && t('data.bodyWeights', { count: bodyWeights }),
    ]
      .filter(Boolean)
      .join(', ');

  const askToUndo = async (past: PastImport): Promise<void> => {
    const isSure = await confirm({
      title: t('data.past.undoTitle'),
      message: t('data.past.undoMessage', { counts: countsOf(past) }),
      confirmLabel: t('data.past.undo'),
      destructive: true,
    });
    if (isSure) undo.mutate(past.id);
  };

  return (
    <Section title={t('data.past.title')}>
      <ListCard>
        {imports.map((past) => (
          <ListRow
            key={past.id}
            icon="time-outline"
            title={`${past.source} · ${format.nearDay(localDay(new Date(past.createdAt)))}`}
            subtitle={countsOf(past)}
            action={
              <Button
                size="sm"
                variant="ghost"
                label={t('data.past.undo')}
                busy={undo.isPending && undo.variables === past.id}
                onPress={() => askToUndo(past)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

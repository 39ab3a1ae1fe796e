import { mean } from '@rackside/domain/analytics';
import type { BodyWeight } from '@rackside/domain/body';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthlyList } from '@/components/history';
import { BodyWeightChart, Change, WeighInSheet } from '@/components/progress';
import { Button, CardSlice, EmptyState, ListRow, Loaded, Screen } from '@/components/ui';
import { useBodyWeights } from '@/hooks/useBodyWeights';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';

type Entry = { weighIn: BodyWeight; previous: BodyWeight | undefined };

const weighInOf = (entry: Entry): BodyWeight => entry.weighIn;

export function BodyLogScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const athleteId = useUser().id;
  const query = useBodyWeights(athleteId);
  const [sheet, setSheet] = useState<{ entry?: BodyWeight } | null>(null);

  const entries = useMemo(
    () =>
      (query.data ?? []).map((weighIn, at, all) => ({ weighIn, previous: all[at - 1] })).reverse(),
    [query.data],
  );

  const averageOf = (ofMonth: Entry[]): string =>
    t('progress.bodyLog.average', {
      weight: format.weight(mean(ofMonth.map(({ weighIn }) => weighIn.weightKg)), 1),
    });

  const renderEntry = ({ weighIn, previous }: Entry, ofMonth: Entry[]): ReactElement => (
    <CardSlice
      isFirst={weighIn === ofMonth[0]?.weighIn}
      isLast={weighIn === ofMonth.at(-1)?.weighIn}
    >
      <ListRow
        title={format.weight(weighIn.weightKg)}
        subtitle={format.day(weighIn.date, 'full')}
        trailing={
          previous && (
            <Change difference={weighIn.weightKg - previous.weightKg} text={format.weight} />
          )
        }
        onPress={() => setSheet({ entry: weighIn })}
      />
    </CardSlice>
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('progress.bodyLog.title')}
      footer={<Button icon="add" label={t('progress.bodyLog.add')} onPress={() => setSheet({})} />}
    >
      <Loaded query={query}>
        {() =>
          entries.length === 0 ? (
            <EmptyState
              icon="scale-outline"
              title={t('progress.bodyLog.emptyTitle')}
              message={t('progress.bodyLog.empty')}
            />
          ) : (
            <MonthlyList
              entries={entries}
              rowOf={weighInOf}
              summarize={averageOf}
              renderEntry={renderEntry}
              ListHeaderComponent={<BodyWeightChart athleteId={athleteId} />}
            />
          )
        }
      </Loaded>
      {sheet && <WeighInSheet entry={sheet.entry} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

import { recoverySeries, sorenessSeries, weeklyVolumeSeries } from '@rackside/domain/analytics';
import { mondayOf } from '@rackside/domain/calendar';
import { MUSCLES, type Muscle } from '@rackside/domain/exercise';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '@/components/ui';
import { useLoadContext } from '@/hooks/useLoadContext';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import { useSessions } from '@/hooks/useSessions';

import { ChartCard } from './ChartCard';
import { usePeriod } from './usePeriod';

type Props = { athleteId: string };

export function VolumeChart({ athleteId }: Props): ReactElement {
  const { t } = useTranslation();
  const period = usePeriod();
  const wholeWeeks = { ...period.range, from: mondayOf(period.range.from) };
  const logs = useSessionLogs(athleteId, wholeWeeks);
  const context = useLoadContext(athleteId, wholeWeeks.from);
  const series = useMemo(
    () => logs.data && context && weeklyVolumeSeries(logs.data, context),
    [logs.data, context],
  );

  return (
    <ChartCard
      athleteId={athleteId}
      title={t('progress.volume.title')}
      hint={t('progress.volume.hint')}
      quantity="volume"
      series={series}
      source={logs}
      period={period}
    />
  );
}

export function SorenessChart({ athleteId }: Props): ReactElement {
  const { t } = useTranslation();
  const period = usePeriod();
  const [muscle, setMuscle] = useState<Muscle | 'overall'>('overall');
  const sessions = useSessions(athleteId, period.range);
  const series = useMemo(
    () => sessions.data && sorenessSeries(sessions.data, muscle === 'overall' ? null : muscle),
    [sessions.data, muscle],
  );

  return (
    <ChartCard
      athleteId={athleteId}
      title={t('progress.soreness.title')}
      hint={t('progress.soreness.hint')}
      quantity="soreness"
      series={series}
      source={sessions}
      period={period}
    >
      <Select
        hideLabel
        label={t('progress.soreness.muscle')}
        options={[
          { value: 'overall', label: t('progress.soreness.overall') },
          ...MUSCLES.map((value) => ({ value, label: t(`common.muscle.${value}`) })),
        ]}
        value={muscle}
        onChange={setMuscle}
      />
    </ChartCard>
  );
}

export function RecoveryChart({ athleteId }: Props): ReactElement {
  const { t } = useTranslation();
  const period = usePeriod();
  const sessions = useSessions(athleteId, period.range);
  const series = useMemo(() => sessions.data && recoverySeries(sessions.data), [sessions.data]);

  return (
    <ChartCard
      athleteId={athleteId}
      title={t('progress.recovery.title')}
      hint={t('progress.recovery.hint')}
      quantity="recovery"
      series={series}
      source={sessions}
      period={period}
    />
  );
}

import { localDay } from '@rackside/domain/calendar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingCalendar } from '@/components/calendar';
import { ClientGate } from '@/components/coaching';
import { SessionList } from '@/components/history';
import { ProgressPanel } from '@/components/progress';
import { MenuButton, Screen, Segmented } from '@/components/ui';
import { useCoachLinks, useUnlink } from '@/hooks/useCoachLinks';
import { useFormat } from '@/hooks/useFormat';

import { ClientOverview } from './ClientOverview';
import { LiveSession } from './LiveSession';

const VIEWS = ['calendar', 'sessions', 'progress'] as const;

type Props = { athleteId: string; besideRoster?: boolean; onLeave: () => void };

export function ClientDetail({ athleteId, besideRoster, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { clients } = useCoachLinks();
  const unlink = useUnlink();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const link = clients.find((client) => client.athleteId === athleteId);

  return (
    <Screen
      back={!besideRoster}
      title={link?.athleteName ?? t('coach.client.title')}
      subtitle={
        link && t('coach.client.since', { day: format.day(localDay(new Date(link.createdAt))) })
      }
      actions={
        link && (
          <MenuButton
            variant="secondary"
            title={link.athleteName}
            items={[
              {
                icon: 'barbell-outline',
                label: t('coach.client.trainingMaxes'),
                onPress: () => router.push({ pathname: '/training-maxes', params: { athleteId } }),
              },
              {
                icon: 'unlink-outline',
                label: t('coach.unlink.action'),
                destructive: true,
                onPress: async () => (await unlink(link)) && onLeave(),
              },
            ]}
          />
        )
      }
    >
      <ClientGate athleteId={athleteId}>
        <ClientOverview athleteId={athleteId} />
        <LiveSession athleteId={athleteId} />
        <Segmented
          label={t('coach.client.view')}
          options={VIEWS.map((value) => ({ value, label: t(`coach.client.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'calendar' && <TrainingCalendar athleteId={athleteId} />}
        {view === 'sessions' && <SessionList athleteId={athleteId} />}
        {view === 'progress' && <ProgressPanel athleteId={athleteId} />}
      </ClientGate>
    </Screen>
  );
}

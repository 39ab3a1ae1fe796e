import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingCalendar } from '@/components/calendar';
import { Button, IconButton, Row, Screen } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

import { CoachingRow } from './CoachingRow';
import { CoachNotices } from './CoachNotices';
import { LinkCoachRow } from './LinkCoachRow';
import { SyncBanners } from './SyncBanners';
import { TodayHero } from './TodayHero';
import { useOutlook } from './useOutlook';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isNarrow = useIsNarrow();
  const outlook = useOutlook();
  const [firstName] = user.displayName.split(' ');

  return (
    <Screen
      title={t(`home.${partOfDay(new Date().getHours())}`, { name: firstName })}
      subtitle={useFormat().day(useToday(), 'full')}
      actions={
        <IconButton
          round
          icon="add"
          variant="secondary"
          tone="accent"
          label={t('home.newRoutine')}
          onPress={() => router.push('/routine/new')}
        />
      }
    >
      <SyncBanners />
      <CoachNotices />
      {user.role === 'coach' && <CoachingRow />}
      <TodayHero outlook={outlook} />
      {user.role === 'coach' && (
        <Row>
          <Button
            grow
            size="sm"
            variant="secondary"
            icon={isNarrow ? undefined : 'clipboard-outline'}
            label={t('home.myRoutines')}
            onPress={() => router.navigate('/routines')}
          />
          <Button
            grow
            size="sm"
            variant="secondary"
            icon={isNarrow ? undefined : 'stats-chart-outline'}
            label={t('home.myProgress')}
            onPress={() => router.navigate('/progress')}
          />
        </Row>
      )}
      <TrainingCalendar athleteId={user.id} />
      {user.role === 'athlete' && outlook && outlook.kind !== 'new' && <LinkCoachRow />}
    </Screen>
  );
}

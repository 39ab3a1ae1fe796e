import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded, Screen } from '@/components/ui';
import { useActiveSession } from '@/hooks/useSessionLogs';
import { useUser } from '@/hooks/useUser';

import { SummaryForm } from './SummaryForm';

/** Sums up the session in progress. Once it is saved there is none, and that leads Home. */
export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const active = useActiveSession(useUser().id);
  const isOver = active.data === null;

  useEffect(() => {
    if (isOver) router.dismissTo('/');
  }, [isOver]);

  if (active.data) return <SummaryForm key={active.data.session.id} log={active.data} />;
  return (
    <Screen back title={t('player.summary.title')}>
      <Loaded query={active}>{() => null}</Loaded>
    </Screen>
  );
}

import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  useEffect(() => crashReporter?.reportCrash(error), [crashReporter, error]);

  const goHome = (): void => {
    router.replace('/');
    void retry();
  };

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
      >
        <Button label={t('shell.crash.retry')} onPress={retry} />
        <Button variant="secondary" label={t('shell.goHome')} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}

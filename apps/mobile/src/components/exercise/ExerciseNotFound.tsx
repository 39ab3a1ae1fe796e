import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

export function ExerciseNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('library.notFound.title')}
      message={t('library.notFound.message')}
    >
      <Button label={t('library.notFound.action')} onPress={() => router.dismissTo('/library')} />
    </EmptyState>
  );
}

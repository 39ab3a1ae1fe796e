import { parseShareId } from '@rackside/domain/coaching';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/code';
import { Banner, Hero, Screen, Text } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { ConfirmLink } from './ConfirmLink';
import { useCoachLookup } from './useLinking';

/** `code` is set when a phone's own camera opened the app from a coach's QR code. */
export function LinkCoachScreen({ code }: { code?: string }): ReactElement {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const { mutate: lookUp, data: coach, error, isPending, reset } = useCoachLookup();

  useEffect(() => {
    if (code) lookUp(parseShareId(code));
  }, [code, lookUp]);

  if (coach) return <ConfirmLink coach={coach} onCancel={reset} />;

  return (
    <Screen back title={t('coach.link.title')}>
      {!online && (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('coach.link.offline')} />
      )}
      <Hero gap="xs">
        <Text variant="title">{t('coach.link.intro')}</Text>
        <Text tone="muted">{t('coach.link.introDetail')}</Text>
      </Hero>
      <CodeEntry
        kind="coach"
        label={t('coach.link.id')}
        submitLabel={t('coach.link.find')}
        error={error?.message}
        busy={isPending}
        onSubmit={lookUp}
      />
    </Screen>
  );
}

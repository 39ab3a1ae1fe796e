import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';

const QUICK_SYNC_MS = 1500;

export function SyncBanners(): ReactElement {
  const { t } = useTranslation();
  const { online, pending, failed, rejections, retry } = useSyncStatus();
  return (
    <>
      {pending.length > 0 && <PendingBanner count={pending.length} online={online} />}
      {pending.length === 0 && !online && (
        <Banner icon="cloud-offline-outline" message={t('home.offline')} />
      )}
      {failed.length > 0 && (
        <Banner
          tone="danger"
          message={t('home.failed', { count: failed.length })}
          action={
            <Button
              size="sm"
              variant="ghost"
              tone="danger"
              label={t('common.retry')}
              onPress={() => retry()}
            />
          }
        />
      )}
      {rejections.length > 0 && (
        <Banner
          tone="warning"
          message={t('home.rejected', { count: rejections.length })}
          action={
            <Button
              size="sm"
              variant="ghost"
              tone="warning"
              label={t('home.details')}
              onPress={() => router.push('/sync-status')}
            />
          }
        />
      )}
    </>
  );
}

/** Online, it holds back a moment so that an ordinary save does not make the page jump. */
function PendingBanner({ count, online }: { count: number; online: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUICK_SYNC_MS);
    return () => clearTimeout(timer);
  }, []);

  if (online && !isSlow) return null;
  return (
    <Banner
      icon={online ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      message={t('home.pending', { count })}
    />
  );
}

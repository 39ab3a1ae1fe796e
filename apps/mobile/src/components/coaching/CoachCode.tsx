import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QrCard } from '@/components/code';
import { useUser } from '@/hooks/useUser';

/** The signed-in coach's share code. */
export function CoachCode(): ReactElement | null {
  const { t } = useTranslation();
  const { displayName: name, shareId: code } = useUser();
  if (!code) return null;
  return (
    <QrCard
      kind="coach"
      shareId={code}
      title={name}
      shareText={t('coach.shareCode.text', { name, code })}
    />
  );
}

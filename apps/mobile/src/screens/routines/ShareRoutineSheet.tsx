import type { Routine } from '@rackside/domain/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QrCard } from '@/components/code';
import { Loaded, Sheet } from '@/components/ui';
import { useRoutineCode } from '@/hooks/useRoutineSharing';

export function ShareRoutineSheet({
  routine,
  onClose,
}: {
  routine: Routine;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, name } = routine;
  return (
    <Sheet
      title={t('routines.share.title')}
      subtitle={t('routines.share.subtitle')}
      onClose={onClose}
    >
      <Loaded query={useRoutineCode(id)}>
        {({ code }) => (
          <QrCard
            kind="routine"
            shareId={code}
            title={name}
            shareText={t('routines.share.text', { name, code })}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

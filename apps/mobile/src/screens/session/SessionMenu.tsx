import type { SessionLog } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, goBack, MenuButton, toast } from '@/components/ui';
import { useHistoryEdits } from '@/hooks/useHistoryEdits';

import { EditSessionSheet } from './EditSessionSheet';

export function SessionMenu({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const { session } = log;
  const [isEditing, setEditing] = useState(false);
  const remove = useMutation({
    mutationFn: useHistoryEdits().remove,
    onSuccess: () => {
      toast.success(t('progress.session.deleted'));
      goBack();
    },
  });

  async function askToRemove(): Promise<void> {
    const isSure = await confirm({
      title: t('progress.session.deleteTitle'),
      message: t(`progress.session.${session.scheduledId ? 'deleteScheduled' : 'deleteMessage'}`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) remove.mutate(session);
  }

  return (
    <>
      <MenuButton
        variant="secondary"
        title={session.name || t('common.workout')}
        items={[
          {
            label: t('progress.session.edit'),
            hint: t('progress.session.editHint'),
            icon: 'create-outline',
            onPress: () => setEditing(true),
          },
          {
            label: t('progress.session.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: askToRemove,
          },
        ]}
      />
      {isEditing && <EditSessionSheet log={log} onClose={() => setEditing(false)} />}
    </>
  );
}

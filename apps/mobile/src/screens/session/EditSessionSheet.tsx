import type { SessionDetails, SessionLog } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionFactFields, SessionFeelFields, useSessionForm } from '@/components/history';
import { Button, Sheet } from '@/components/ui';
import { useHistoryEdits } from '@/hooks/useHistoryEdits';

type Props = { log: SessionLog; onClose: () => void };

export function EditSessionSheet({ log: { session, sets }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const history = useHistoryEdits();
  const { control, handleSubmit, formState } = useSessionForm(session);
  const { isDirty } = formState;

  const save = useMutation({
    mutationFn: (details: SessionDetails) => history.edit(session, details),
    onSuccess: onClose,
  });
  const submit = handleSubmit((details) => save.mutate(details));

  return (
    <Sheet
      title={t('progress.session.edit')}
      footer={
        <Button size="lg" label={t('common.save')} busy={save.isPending} onPress={() => submit()} />
      }
      hasEdits={isDirty}
      onClose={onClose}
    >
      <SessionFactFields control={control} />
      <SessionFeelFields control={control} sets={sets} />
    </Sheet>
  );
}

import { MIN_PASSWORD_LENGTH } from '@rackside/domain/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '@/components/ui';
import type { PasswordForm } from '@/hooks/usePasswordForm';

import { PasswordField } from './CredentialFields';

export function NewPasswordFields({ form }: { form: PasswordForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      {form.refusal && <Banner tone="danger" message={form.refusal} />}
      <Button label={t('auth.newPassword.action')} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}

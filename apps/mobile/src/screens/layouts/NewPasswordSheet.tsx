import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields } from '@/components/auth';
import { Button, Sheet } from '@/components/ui';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { useSignInState } from '@/store/signIn';

const close = (): void => useSignInState.setState({ usedCode: false });

/** Finishes "Forgot password", over whichever screen the sign-in led to. */
export function NewPasswordSheet(): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordForm({ newPassword: '' }, close);
  return (
    <Sheet title={t('auth.newPassword.offer')} onClose={close}>
      <NewPasswordFields form={form} />
      <Button variant="quiet" label={t('auth.newPassword.decline')} onPress={close} />
    </Sheet>
  );
}

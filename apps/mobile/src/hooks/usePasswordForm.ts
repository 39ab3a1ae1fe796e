import { passwordChangeSchema, type PasswordChangeRequest } from '@rackside/domain/auth';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { changePassword } from '@/services/api/auth';

import { useApi } from './useApi';
import { useServerForm, type ServerForm } from './useServerForm';

export type PasswordForm = ServerForm<PasswordChangeRequest, PasswordChangeRequest>;

export function usePasswordForm(blank: PasswordChangeRequest, onChanged: () => void): PasswordForm {
  const { t } = useTranslation();
  const api = useApi();
  return useServerForm(passwordChangeSchema, blank, async (request) => {
    await changePassword(api, request);
    onChanged();
    toast.success(t('auth.newPassword.changed'));
  });
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPasswordFields, PasswordField } from '@/components/auth';
import { Card, goBack, Screen, Text } from '@/components/ui';
import { usePasswordForm } from '@/hooks/usePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = usePasswordForm({ currentPassword: '', newPassword: '' }, goBack);
  return (
    <Screen back title={t('settings.password.title')}>
      <Card gap="lg">
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordFields form={form} />
      </Card>
      <Text variant="caption" tone="muted" align="center">
        {t('settings.password.forgotten')}
      </Text>
    </Screen>
  );
}

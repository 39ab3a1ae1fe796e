import { MIN_PASSWORD_LENGTH, signUpSchema } from '@rackside/domain/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthPage, EmailField, PasswordField } from '@/components/auth';
import { Banner, Button, Column, FormTextField } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { signUp } from '@/services/api/auth';
import { useSignInState } from '@/store/signIn';

import { RoleChoice } from './RoleChoice';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { adopt } = useAuth();
  const email = useSignInState((state) => state.email);
  const form = useServerForm(
    signUpSchema,
    { role: 'athlete', displayName: '', email, password: '' },
    (request) => signUp(api, request).then(adopt),
  );

  return (
    <AuthPage title={t('auth.signUp.title')}>
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      {form.refusal && <Banner tone="danger" message={form.refusal} />}
      <Column gap="xs">
        <Button
          size="lg"
          label={t('auth.signUp.action')}
          busy={form.isBusy}
          onPress={form.submit}
        />
        <Button
          variant="ghost"
          label={t('auth.signUp.haveAccount')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </Column>
    </AuthPage>
  );
}

import { signInSchema } from '@rackside/domain/auth';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage, EmailField, PasswordField } from '@/components/auth';
import { Banner, Button, Column, Divider, Text } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { signIn } from '@/services/api/auth';
import { useSignInState } from '@/store/signIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { adopt } = useAuth();
  const email = useSignInState((state) => state.email);
  const form = useServerForm(signInSchema, { email, password: '' }, (request) =>
    signIn(api, request).then(adopt),
  );

  const continueAt = (href: Href): void => {
    useSignInState.setState({ email: form.getValues('email') });
    router.push(href);
  };

  return (
    <AuthPage title={t('auth.signIn.title')}>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      {form.refusal && <Banner tone="danger" message={form.refusal} />}
      <Column gap="xs">
        <Button
          size="lg"
          label={t('auth.signIn.action')}
          busy={form.isBusy}
          onPress={form.submit}
        />
        <Button
          variant="ghost"
          label={t('auth.signIn.forgot')}
          onPress={() => continueAt('/sign-in-code')}
        />
      </Column>
      <Divider />
      <Column gap="sm">
        <Text tone="muted" align="center">
          {t('auth.signIn.newHere')}
        </Text>
        <Button
          variant="secondary"
          label={t('auth.signIn.createAccount')}
          onPress={() => continueAt('/sign-up')}
        />
      </Column>
    </AuthPage>
  );
}

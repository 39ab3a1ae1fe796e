import { codeRequestSchema } from '@rackside/domain/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthPage, EmailField } from '@/components/auth';
import { Banner, Button, Column } from '@/components/ui';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { requestCode } from '@/services/api/auth';
import { useSignInState } from '@/store/signIn';

export function AskForCode({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const email = useSignInState((state) => state.email);
  const form = useServerForm(codeRequestSchema, { email }, async (request) => {
    await requestCode(api, request);
    useSignInState.setState(request);
    onSent(request.email);
  });

  return (
    <AuthPage title={t('auth.code.title')} subtitle={t('auth.code.intro')}>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {form.refusal && <Banner tone="danger" message={form.refusal} />}
      <Column gap="xs">
        <Button size="lg" label={t('auth.code.send')} busy={form.isBusy} onPress={form.submit} />
        <Button
          variant="ghost"
          label={t('auth.code.usePassword')}
          onPress={() => router.dismissTo('/sign-in')}
        />
      </Column>
    </AuthPage>
  );
}

import { codeVerifySchema, SIGN_IN_CODE_MINUTES } from '@rackside/domain/auth';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthPage } from '@/components/auth';
import { Banner, Button, Column, FormTextField, toast } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useServerForm } from '@/hooks/useServerForm';
import { useServices } from '@/hooks/useServices';
import { requestCode, verifyCode } from '@/services/api/auth';
import { useSignInState } from '@/store/signIn';
import { fonts, spacing } from '@/theme';

type Props = { email: string; onChangeEmail: () => void };

export function EnterCode({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { adopt } = useAuth();
  const form = useServerForm(codeVerifySchema, { email, code: '' }, async (request) => {
    const signedIn = await verifyCode(api, request);
    useSignInState.setState({ usedCode: true });
    await adopt(signedIn);
  });
  const resend = useMutation({
    mutationFn: () => requestCode(api, { email }),
    onSuccess: () => toast.success(t('auth.code.resent')),
    onError: ({ message }) => toast.error(message),
  });

  return (
    <AuthPage
      title={t('auth.code.sentTitle')}
      subtitle={t('auth.code.sent', { email, minutes: SIGN_IN_CODE_MINUTES })}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        style={styles.code}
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
          label={t('auth.code.resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button
          variant="ghost"
          tone="muted"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </Column>
    </AuthPage>
  );
}

const styles = StyleSheet.create({
  code: {
    paddingVertical: spacing.sm,
    fontFamily: fonts.numerals,
    fontSize: 34,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});

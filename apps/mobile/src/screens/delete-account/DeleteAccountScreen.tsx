import { accountDeletionSchema, DELETION_WORD } from '@rackside/domain/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, FormTextField, Screen, Text, toast } from '@/components/ui';
import { useApi } from '@/hooks/useApi';
import { useAuth } from '@/hooks/useAuth';
import { useServerForm } from '@/hooks/useServerForm';
import { useUser } from '@/hooks/useUser';
import { deleteAccount } from '@/services/api/auth';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, email } = useUser();
  const api = useApi();
  const { eraseDevice } = useAuth();
  const form = useServerForm(accountDeletionSchema, { confirm: '' }, async (request) => {
    await deleteAccount(api, request);
    await eraseDevice();
    toast.info(t('settings.deletion.done'));
  });

  return (
    <Screen back title={t('settings.deletion.title')} subtitle={email ?? undefined}>
      <Card gap="sm">
        <Text variant="heading">{t('settings.deletion.warning')}</Text>
        <Text tone="muted">{t('settings.deletion.goes')}</Text>
        <Text tone="muted">{t(`settings.deletion.others.${role}`)}</Text>
        <Button
          variant="quiet"
          icon="download-outline"
          label={t('settings.deletion.exportFirst')}
          onPress={() => router.push('/data')}
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="confirm"
          label={t('settings.deletion.confirm', { word: DELETION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {form.refusal && <Banner tone="danger" message={form.refusal} />}
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('settings.deletion.action')}
          busy={form.isBusy}
          onPress={form.submit}
        />
      </Card>
    </Screen>
  );
}

import { userSettingsSchema } from '@rackside/domain/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Column, Hero, IconButton, Row, Text, TextField } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import { SettingSheet } from './SettingSheet';
import { useSaveSettings } from './useSaveSettings';

export function Identity(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const save = useSaveSettings();
  const [isEditing, setEditing] = useState(false);

  return (
    <>
      <Hero>
        <Row gap="md">
          <Avatar name={user.displayName} size="lg" />
          <Column grow gap="none">
            <Text variant="overline" tone="accent">
              {t(`auth.role.${user.role}`)}
            </Text>
            <Text variant="title" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          <IconButton
            round
            icon="create-outline"
            variant="quiet"
            label={t('settings.editName')}
            onPress={() => setEditing(true)}
          />
        </Row>
      </Hero>
      {isEditing && (
        <SettingSheet
          title={t('settings.editName')}
          rule={userSettingsSchema.shape.displayName}
          text={user.displayName}
          onSave={(displayName) => save({ displayName })}
          onClose={() => setEditing(false)}
        >
          {(field) => (
            <TextField
              autoFocus
              label={t('auth.name')}
              autoComplete="name"
              autoCapitalize="words"
              {...field}
            />
          )}
        </SettingSheet>
      )}
    </>
  );
}

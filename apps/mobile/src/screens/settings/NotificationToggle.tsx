import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Text, Toggle } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';

import { usePermission } from './usePermission';
import { useSaveSettings } from './useSaveSettings';

export function NotificationToggle(): ReactElement {
  const { t } = useTranslation();
  const { notificationAccess: access, push } = useServices();
  const isOn = useUser().notifications;
  const save = useSaveSettings();
  const [permission = 'granted', askPermission] = usePermission(access);
  const remedy = permission === 'denied' ? access?.openSystemSettings : askPermission;

  const turn = async (notifications: boolean): Promise<void> => {
    if (notifications) askPermission();
    await save({ notifications });
  };

  return (
    <Card gap="sm">
      <Toggle
        label={t('settings.notifications.label')}
        hint={t(push ? 'settings.notifications.restAndCoach' : 'settings.notifications.rest')}
        value={isOn}
        onChange={turn}
      />
      {isOn && permission !== 'granted' && (
        <>
          <Banner tone="warning" message={t(`settings.notifications.${permission}.message`)} />
          {remedy && (
            <Button
              variant="quiet"
              label={t(`settings.notifications.${permission}.remedy`)}
              onPress={remedy}
            />
          )}
        </>
      )}
      {isOn && permission === 'granted' && access?.openAlarmSettings && (
        <>
          <Text variant="caption" tone="muted">
            {t('settings.notifications.alarms.message')}
          </Text>
          <Button
            variant="quiet"
            label={t('settings.notifications.alarms.remedy')}
            onPress={access.openAlarmSettings}
          />
        </>
      )}
    </Card>
  );
}

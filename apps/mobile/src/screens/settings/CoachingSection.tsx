import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, ListCard, ListRow, Section } from '@/components/ui';
import { useCoachLinks, useUnlink } from '@/hooks/useCoachLinks';
import { useUser } from '@/hooks/useUser';

export function CoachingSection(): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const { coaches } = useCoachLinks();
  const unlink = useUnlink();

  return (
    <Section title={t('settings.coaching')}>
      <ListCard>
        {role === 'coach' && (
          <ListRow
            icon="qr-code-outline"
            title={t('settings.shareCode')}
            onPress={() => router.push('/share-code')}
          />
        )}
        {coaches.map((link) => (
          <ListRow
            key={link.id}
            leading={<Avatar name={link.coachName} />}
            title={link.coachName}
            subtitle={t('settings.yourCoach')}
            action={
              <Button
                size="sm"
                variant="ghost"
                label={t('coach.unlink.action')}
                aria-label={t('settings.unlink', { name: link.coachName })}
                onPress={() => unlink(link)}
              />
            }
          />
        ))}
        <ListRow
          icon="link-outline"
          title={t('settings.linkCoach')}
          onPress={() => router.push('/link-coach')}
        />
      </ListCard>
    </Section>
  );
}

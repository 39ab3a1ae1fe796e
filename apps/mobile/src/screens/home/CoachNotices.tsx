import type { Notice } from '@rackside/domain/coaching';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, IconButton, Row, toast } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useRealtimeEvents } from '@/hooks/useRealtimeEvents';
import { useRepositories } from '@/hooks/useRepositories';
import { useRows } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';
import { describeNotice } from '@/i18n/describeNotice';

const SHOWN_AT_FIRST = 2;

/** What the user's coaches changed, until it is dismissed. */
export function CoachNotices(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { coaches, coachNameOf } = useCoachLinks();
  const { commit } = useRepositories();
  const { data = [] } = useRows('notices', user.id);
  const isInView = useIsFocused();
  const [showsAll, setShowsAll] = useState(false);

  const describe = (notice: Notice): string =>
    describeNotice(notice, coaches.length > 1 ? coachNameOf(notice.coachId) : undefined);
  const dismiss = (...dismissed: Notice[]): Promise<unknown> =>
    commit(dismissed.map((notice) => ({ table: 'notices', remove: notice })));

  useRealtimeEvents((event) => {
    if (event.type === 'changed' && event.notice && user.notifications && !isInView)
      toast.info(describe(event.notice));
  });

  if (data.length === 0) return null;
  const notices = [...data].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  const shown = showsAll ? notices : notices.slice(0, SHOWN_AT_FIRST);

  const open = (notice: Notice): void => {
    router.push(`/session/${notice.sessionId}`);
    void dismiss(notice);
  };

  return (
    <Column gap="sm">
      {shown.map((notice) => (
        <Banner
          key={notice.id}
          tone="accent"
          icon={notice.sessionId ? 'chatbubble-outline' : 'megaphone-outline'}
          message={describe(notice)}
          action={
            notice.sessionId ? (
              <Button
                size="sm"
                variant="ghost"
                label={t('home.open')}
                onPress={() => open(notice)}
              />
            ) : (
              <IconButton
                icon="close"
                tone="muted"
                label={t('home.dismiss')}
                onPress={() => dismiss(notice)}
              />
            )
          }
        />
      ))}
      {notices.length > SHOWN_AT_FIRST && (
        <Row wrap justify="space-between">
          {!showsAll && (
            <Button
              size="sm"
              variant="ghost"
              label={t('home.moreNotices', { count: notices.length - shown.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
          <Button
            size="sm"
            variant="ghost"
            tone="muted"
            label={t('home.dismissAll')}
            onPress={() => dismiss(...notices)}
          />
        </Row>
      )}
    </Column>
  );
}

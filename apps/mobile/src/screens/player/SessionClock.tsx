import { trainingMs } from '@rackside/domain/player';
import type { SessionLog } from '@rackside/domain/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { useNow } from './useNow';

export function SessionClock({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(Date.parse(log.session.startedAt));
  const [resumedAt] = useState(now);

  return (
    <Column gap="none" align="center" style={styles.clock}>
      <Text
        role="timer"
        aria-label={t('player.sessionTime')}
        variant="numeral"
        style={styles.digits}
      >
        {format.clock(trainingMs(log, now, resumedAt) / 1000).padStart(5, '0')}
      </Text>
      <Text role="heading" variant="caption" tone="muted" numberOfLines={1} style={styles.name}>
        {log.session.name || t('common.workout')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Finish is wider than Back, which would push the clock off the middle.
  clock: { paddingLeft: spacing.xxl },
  digits: { fontSize: 28, lineHeight: 30 },
  name: { maxWidth: '100%' },
});

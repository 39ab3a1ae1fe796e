import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing, themedStyles } from '@/theme';

import { IconTile } from './Badges';
import { Button } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { Tint } from './tone';

type EmptyProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tint;
  /** The buttons that offer the next step. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" style={styles.empty}>
      <IconTile name={icon} tone={tone} size={56} />
      <Column gap="xs" style={styles.stretch}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.stretch}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function LoadingState({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.bone, { opacity: 1 - row / (rows + 1) }]} />
      ))}
    </Column>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={message}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

type LoadedProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, or its loading or error state until there is some. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState message={query.error.message} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}

const useStyles = themedStyles((colors) => ({
  empty: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  stretch: { alignSelf: 'stretch' },
  bone: { height: 64, borderRadius: radius.card, backgroundColor: colors.border },
}));

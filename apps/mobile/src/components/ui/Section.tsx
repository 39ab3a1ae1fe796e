import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column, Row } from './Flex';
import { Text } from './Text';

type HeadingProps = {
  title: string;
  /** Right after the title. */
  badge?: ReactNode;
  /** At the far end: a remark, or a small button. */
  aside?: ReactNode;
};

export function SectionHeading({ title, badge, aside }: HeadingProps): ReactElement {
  return (
    <Row justify="space-between">
      <Row style={styles.title}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {badge}
      </Row>
      {typeof aside === 'string' ? (
        <Text variant="caption" tone="muted" align="right">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </Row>
  );
}

export function Section({
  children,
  ...heading
}: HeadingProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <SectionHeading {...heading} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
});

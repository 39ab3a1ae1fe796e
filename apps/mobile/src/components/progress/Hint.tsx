import type { ReactElement } from 'react';

import { Icon, Row, Text, type IconName } from '@/components/ui';
import { radius, spacing, themedStyles } from '@/theme';

type Props = { message: string; icon?: IconName };

/** Stands where a chart or a list will be, and says what brings it. */
export function Hint({ message, icon = 'analytics-outline' }: Props): ReactElement {
  return (
    <Row gap="md" style={useStyles().hint}>
      <Icon name={icon} size={24} tone="muted" />
      <Text grow variant="caption" tone="muted">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  hint: {
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));

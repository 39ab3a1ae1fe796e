import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

export function Wordmark({ variant }: { variant: 'numeral' | 'numeralLarge' }): ReactElement {
  return (
    <Text variant={variant} allowFontScaling={false}>
      Rack
      <Text variant={variant} tone="accent">
        side
      </Text>
    </Text>
  );
}

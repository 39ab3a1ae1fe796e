import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

export function Wordmark({
  variant,
}: {
  variant: 'numeral' | 'numeralLarge' | 'numeralHuge';
}): ReactElement {
  return (
    <Text variant={variant} allowFontScaling={false}>
      Rack
      <Text variant={variant} tone="accent">
        side
      </Text>
    </Text>
  );
}

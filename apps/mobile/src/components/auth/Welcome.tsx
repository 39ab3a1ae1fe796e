import { templateBySlug } from '@rackside/domain/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Wordmark } from '@/components/brand/Wordmark';
import { FormPicture } from '@/components/exercise/FormPicture';
import { Column, Hero, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

function Lifter({ size }: { size: number }): ReactElement {
  return <FormPicture exercise={templateBySlug('back-squat')} size={size} />;
}

/** Above the form on a phone. */
export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero>
      <Row>
        <Column grow gap="xs">
          <Wordmark variant="numeralLarge" />
          <Text tone="muted">{t('auth.tagline')}</Text>
        </Column>
        <Lifter size={104} />
      </Row>
    </Hero>
  );
}

/** Beside the form at a desk. */
export function WelcomePanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero grow gap="xs" align="center" justify="center" style={styles.panel}>
      <Lifter size={320} />
      <Wordmark variant="numeralHuge" />
      <Text tone="muted" align="center">
        {t('auth.tagline')}
      </Text>
    </Hero>
  );
}

const styles = StyleSheet.create({ panel: { margin: spacing.lg } });

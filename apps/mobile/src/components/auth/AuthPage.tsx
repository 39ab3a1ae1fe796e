import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/brand/Wordmark';
import { Column, Hero, Text } from '@/components/ui';
import { spacing, themedStyles } from '@/theme';

type Props = { title: string; subtitle?: string; children: ReactNode };

export function AuthPage({ title, subtitle, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Hero gap="xs">
            <Wordmark variant="numeralLarge" />
            <Text tone="muted">{t('auth.tagline')}</Text>
          </Hero>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
          </Column>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));

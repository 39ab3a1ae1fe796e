import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Column, FormScroll, Text } from '@/components/ui';
import { spacing, themedStyles, useIsDesk } from '@/theme';

import { WelcomeCard, WelcomePanel } from './Welcome';

type Props = { title: string; subtitle?: string; children: ReactNode };

export function AuthPage({ title, subtitle, children }: Props): ReactElement {
  const isDesk = useIsDesk();
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.halves}>
        {isDesk && <WelcomePanel />}
        <FormScroll contentContainerStyle={[styles.content, isDesk && styles.centered]}>
          {!isDesk && <WelcomeCard />}
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
          </Column>
          {children}
        </FormScroll>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  halves: { flex: 1, flexDirection: 'row' },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));

import { router } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing, themedStyles } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { FormScroll } from './FormScroll';
import { Text } from './Text';

/** Goes back, or to Home when the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function BackButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton icon="chevron-back" variant="secondary" label={t('common.back')} onPress={goBack} />
  );
}

type Props = {
  title?: string;
  subtitle?: string;
  /** For a screen above the tabs: adds the back button and keeps clear of the home bar. */
  back?: boolean;
  actions?: ReactNode;
  /** Shown in place of the title and subtitle. */
  header?: ReactNode;
  /** Stays in view beneath the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself, such as a FlashList. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Uses the whole window instead of a readable width. */
  wide?: boolean;
  children?: ReactNode;
};

export function Screen({
  title,
  subtitle,
  back,
  actions,
  header,
  footer,
  scroll = true,
  scrollRef,
  wide,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, !wide && styles.readable];
  const homeBar = back ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row gap="md" style={[column, styles.header]}>
        {back && <BackButton />}
        <Column grow gap="none">
          {header}
          {title ? (
            <Text role="heading" variant={back ? 'title' : 'headline'} numberOfLines={2}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {scroll ? (
        <FormScroll
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : homeBar) },
          ]}
        >
          {children}
        </FormScroll>
      ) : (
        <Column grow style={[column, !footer && { paddingBottom: homeBar }]}>
          {children}
        </Column>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(spacing.md, homeBar) }]}>
          <Column gap="sm" style={column}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: spacing.lg },
  readable: { maxWidth: layout.readableWidth },
  header: { minHeight: 72, paddingVertical: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xxs },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

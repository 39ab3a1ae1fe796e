import { useDeferredValue, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlays } from '@/store/overlays';
import { layout, radius, spacing, themedStyles, useIsDesk } from '@/theme';

import { IconButton } from './Button';
import { Column, Row } from './Flex';
import { FormScroll } from './FormScroll';
import { PromptHost } from './OverlayHost';
import { confirmDiscard } from './prompts';
import { Scrim } from './Scrim';
import { Text } from './Text';

export type SheetProps = {
  /** The content is mounted only while the sheet shows. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** Stays in view beneath the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself. The sheet then takes its full height. */
  scroll?: boolean;
  /** Asks before it lets the user dismiss it. */
  hasEdits?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** Rises from the bottom on a phone and floats in the middle at a desk. */
export function Sheet({ visible = true, hasEdits, ...props }: SheetProps): ReactElement | null {
  const id = useId();
  const isDesk = useIsDesk();
  // The screen dims in answer to the tap, without waiting for the panel to be built.
  const isPanelDue = useDeferredValue(visible, false);

  useEffect(() => {
    if (!visible) return;
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
  }, [visible, id]);

  async function dismiss(): Promise<void> {
    if (!hasEdits || (await confirmDiscard())) props.onClose();
  }

  if (!visible) return null;
  return (
    <Scrim label={props.title} anchor={isDesk ? 'center' : 'flex-end'} onDismiss={dismiss}>
      {isPanelDue && (
        <>
          <Panel floating={isDesk} {...props} onClose={dismiss} />
          <PromptHost sheetId={id} />
        </>
      )}
    </Scrim>
  );
}

function Panel({
  floating,
  title,
  subtitle,
  footer,
  scroll = true,
  onClose,
  children,
}: SheetProps & { floating: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(spacing.lg, useSafeAreaInsets().bottom);
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.panel,
        floating && styles.floating,
        !scroll && styles.tall,
        { paddingBottom },
        !isStill && RISE,
      ]}
    >
      <Row style={styles.header}>
        <Column grow gap="none">
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <IconButton
          round
          icon="close"
          variant="quiet"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
      {scroll ? (
        <FormScroll tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </FormScroll>
      ) : (
        <Column grow style={styles.content}>
          {children}
        </Column>
      )}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

const RISE = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 160,
  animationTimingFunction: 'ease-out',
} as const;

const useStyles = themedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: layout.sheetWidth,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
  },
  floating: { maxHeight: 760, marginBottom: spacing.lg, borderRadius: radius.hero },
  tall: { flexGrow: 1 },
  header: { padding: spacing.lg, paddingBottom: 10 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));

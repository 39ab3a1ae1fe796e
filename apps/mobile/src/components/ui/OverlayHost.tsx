import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useOverlays } from '@/store/overlays';
import { layout, radius, spacing } from '@/theme';

import { Button } from './Button';
import { Card, Hero } from './Card';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { LayerStack } from './Layer';
import { Scrim } from './Scrim';
import { Text } from './Text';
import type { Tone } from './tone';

const toastWith = (icon: IconName, tone: Tone): ToastConfig[string] =>
  function renderToast({ text1, isVisible }) {
    if (!isVisible) return null;
    return (
      <Hero role="alert" aria-live="polite" style={styles.toast}>
        <Icon name={icon} tone={tone} />
        <Text variant="bodyStrong">{text1}</Text>
      </Hero>
    );
  };

const TOASTS: ToastConfig = {
  success: toastWith('checkmark-circle', 'success'),
  info: toastWith('information-circle', 'accent'),
  error: toastWith('alert-circle', 'danger'),
};

/** Mounted once, after the screens. It shows everything that stands above them. */
export function OverlayHost(): ReactElement {
  return (
    <>
      <PromptHost />
      <LayerStack />
    </>
  );
}

/**
 * Shows toasts and the `confirm` dialog. There is one at the root and one inside each sheet,
 * because a sheet covers everything outside it.
 */
export function PromptHost({ sheetId }: { sheetId?: string }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const asking = useOverlays((state) => (state.sheets.at(-1) === sheetId ? state.asking : null));
  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <Toast config={TOASTS} topOffset={top + spacing.md} swipeable={false} />
      </View>
      {asking && (
        <Scrim label={asking.title} anchor="center" onDismiss={() => asking.answer(false)}>
          <Card gap="sm" style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="title">
              {asking.title}
            </Text>
            <Text tone="muted">{asking.message}</Text>
            <Row wrap style={styles.answers}>
              <Button
                variant="quiet"
                label={asking.cancelLabel ?? t('common.cancel')}
                style={styles.answer}
                onPress={() => asking.answer(false)}
              />
              <Button
                variant={asking.destructive ? 'danger' : 'primary'}
                label={asking.confirmLabel}
                style={styles.answer}
                onPress={() => asking.answer(true)}
              />
            </Row>
          </Card>
        </Scrim>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: layout.sheetWidth,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
  dialog: { width: '90%', maxWidth: 400, padding: spacing.xl, borderRadius: radius.hero },
  answers: { marginTop: spacing.sm },
  answer: { flexGrow: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, ThemeProvider, useColors } from '@/theme';

import { Layer } from './Layer';

type Props = {
  label: string;
  anchor: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
};

/** Dims the screen behind a sheet or a dialog. Escape, Android's back and a tap outside dismiss it. */
export function Scrim({ label, anchor, onDismiss, children }: Props): ReactElement {
  const backgroundColor = useColors().scrim;
  const paddingTop = useSafeAreaInsets().top + spacing.lg;
  return (
    <Layer label={label} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { justifyContent: anchor, paddingTop, backgroundColor }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, styles.outside]}
          onPress={onDismiss}
        />
        {/* What opens from inside a hero must not keep its navy colours. */}
        <ThemeProvider>{children}</ThemeProvider>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  outside: { cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
});

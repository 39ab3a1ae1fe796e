import { useEffectEvent, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

type Props = { label: string; onDismiss: () => void; children: ReactNode };

/** What each open layer shows, by its id. The topmost is last. */
const useLayers = create<Record<string, ReactElement>>(() => ({}));

function BrowserLayer({ label, onDismiss, children }: Props): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/**
 * Not a native modal: React Native asks iOS only once to present or dismiss one, and iOS refuses
 * while another is coming or going, as when a menu leads to a dialog.
 */
function PhoneLayer({ onDismiss, children }: Props): null {
  const id = useId();
  const dismiss = useEffectEvent(onDismiss);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => {
      backButton.remove();
      useLayers.setState(({ [id]: _closed, ...others }) => others, true);
    };
  }, [id]);

  useLayoutEffect(() => {
    useLayers.setState({
      [id]: (
        <View style={styles.fill} onAccessibilityEscape={onDismiss}>
          {children}
        </View>
      ),
    });
  }, [id, onDismiss, children]);

  return null;
}

/**
 * Covers the whole window, above every layer that opened before it. On a phone its children are
 * drawn by `LayerStack`, so they see the app's contexts and not their screen's.
 */
export const Layer = Platform.OS === 'web' ? BrowserLayer : PhoneLayer;

export function LayerStack(): ReactElement[] {
  return Object.entries(useLayers()).map(([id, content], index, { length }) => (
    <View
      key={id}
      collapsable={false}
      aria-modal={index === length - 1}
      aria-hidden={index < length - 1}
      style={StyleSheet.absoluteFill}
    >
      {content}
    </View>
  ));
}

/** Hides the screens from a screen reader while a layer covers them. */
export function BeneathLayers({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useLayers((layers) => Object.keys(layers).length > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

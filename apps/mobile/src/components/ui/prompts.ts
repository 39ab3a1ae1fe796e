import Toast from 'react-native-toast-message';

import { i18n } from '@/i18n';
import { useOverlays, type Question } from '@/store/overlays';

/** Asks a yes-or-no question in a dialog. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().asking?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ asking: null });
      resolve(confirmed);
    };
    useOverlays.setState({ asking: { ...question, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    destructive: true,
  });
}

let showing: { type: string; text1: string; until: number } | undefined;

function showInTopmostHost(): void {
  const visibilityTime = (showing?.until ?? 0) - Date.now();
  if (visibilityTime > 0) Toast.show({ ...showing, visibilityTime });
}

// A sheet takes its host with it when it closes, so the toast moves to the one beneath.
useOverlays.subscribe(({ sheets }, before) => {
  if (sheets.length < before.sheets.length) setTimeout(showInTopmostHost);
});

const toaster =
  (type: string, durationMs: number) =>
  (message: string): void => {
    showing = { type, text1: message, until: Date.now() + durationMs };
    showInTopmostHost();
  };

export const toast = {
  success: toaster('success', 2500),
  info: toaster('info', 4000),
  error: toaster('error', 7000),
};

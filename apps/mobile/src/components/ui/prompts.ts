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

export const toast = {
  success: (message: string): void =>
    Toast.show({ type: 'success', text1: message, visibilityTime: 2500 }),
  info: (message: string): void =>
    Toast.show({ type: 'info', text1: message, visibilityTime: 4000 }),
  error: (message: string): void =>
    Toast.show({ type: 'error', text1: message, visibilityTime: 7000 }),
};

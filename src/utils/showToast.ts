import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4_000;
const RETRY_TOAST_DURATION_MS = 10_000;

export type ToastOptions = {
  variant: 'success' | 'danger' | 'info';
  message: string;
  onRetry?: () => void;
};

let currentToast: ToastOptions | undefined;

/** Returns a function that hides this toast, unless another has replaced it. */
export function showToast(options: ToastOptions): () => void {
  currentToast = options;
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.onRetry ? RETRY_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
  return () => {
    if (currentToast === options) {
      hideToast();
    }
  };
}

export function hideToast(): void {
  Toast.hide();
}

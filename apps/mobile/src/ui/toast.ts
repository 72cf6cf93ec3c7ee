import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../platform/error-message.ts';

export interface ToastContent {
  kind: 'confirmation' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const TOAST_TYPE = 'app';
const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

let activeToast: { content: ToastContent; expiresAt: number } | undefined;

/** Shows the active toast, for the rest of its duration, in the topmost ToastHost. */
export function presentActiveToast(): void {
  const toast = activeToast;
  if (!toast || toast.expiresAt <= Date.now()) return;
  Toast.show({
    type: TOAST_TYPE,
    props: toast.content,
    visibilityTime: toast.expiresAt - Date.now(),
    onHide: () => {
      if (activeToast === toast) activeToast = undefined;
    },
  });
}

function startToast(content: ToastContent): void {
  const durationMs =
    content.action || content.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  activeToast = { content, expiresAt: Date.now() + durationMs };
  presentActiveToast();
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function showToast(message: string, action?: ToastContent['action']): void {
  startToast({ kind: 'confirmation', message, action });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: 'Undo', onPress: onUndo });
}

/** `error` is a message for the screen, or a thrown value to be described. */
export function showErrorToast(error: unknown): void {
  startToast({
    kind: 'error',
    message: typeof error === 'string' ? error : getErrorMessage(error),
  });
}

import type { LucideIcon } from 'lucide-react-native';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { LabelledAction } from '../Button';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

interface Toast {
  message: string;
  isError: boolean;
  icon?: LucideIcon;
  action?: LabelledAction;
}

export type ToastLayer = 'screen' | 'sheet';

interface ToastState {
  toast: Toast | null;
  /** The visible `ToastHost`s in order of appearance. */
  hosts: { id: string; layer: ToastLayer }[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hosts: [] }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

function presentToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(
    dismissToast,
    toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  );
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showToast(message: string, options?: Pick<Toast, 'icon' | 'action'>): void {
  presentToast({ ...options, message, isError: false });
}

export function showErrorToast(message: string): void {
  presentToast({ message, isError: true });
}

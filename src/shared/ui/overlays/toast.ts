import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { IconName } from '../primitives/Icon';

type Toast = {
  message: string;
  /** Omitted beside `action`, which needs its width. */
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast`, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

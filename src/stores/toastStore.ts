import { create } from 'zustand';
import type { TextKey } from '../core/wording';

interface Toast {
  text: TextKey;
  values?: Record<string, string | number>;
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(text: TextKey, values?: Toast['values']): void {
  useToastStore.setState({ toast: { text, values } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

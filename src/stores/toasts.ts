import { create } from 'zustand';
import type { Tone } from '@/theme';

export type Toast = {
  id: number;
  text: string;
  tone: Tone;
  /** For parent mode only, unless `whileLocked`. */
  action?: { label: string; onPress: () => void; whileLocked?: boolean };
};

export const useToasts = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;

/** One toast shows at a time; a new one takes the place of the last. */
export function showToast(toast: Omit<Toast, 'id'>) {
  useToasts.setState({ toast: { ...toast, id: ++lastId } });
}

export function dismissToast(id: number) {
  if (useToasts.getState().toast?.id === id) useToasts.setState({ toast: null });
}

import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';

interface Toast {
  id: number;
  tone: 'success' | 'info' | 'error';
  text: string;
  undo?: () => void;
}

export interface ToastStore extends StoreApi<{ toasts: Toast[] }> {
  show: (tone: Toast['tone'], text: string, undo?: () => void) => void;
  dismiss: (id: number) => void;
  dismissUndo: () => void;
  stop: () => void;
}

const BRIEF_MS = 3000;
const LINGERING_MS = 8000;

export function createToastStore({ phone }: Services): ToastStore {
  const store = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));
  const timers = new Map<number, ReturnType<typeof setTimeout>>();
  let lastId = 0;

  function dismiss(id: number): void {
    clearTimeout(timers.get(id));
    timers.delete(id);
    store.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
  }

  return {
    ...store,
    dismiss,
    show(tone, text, undo) {
      // An error sits beside the other toast, so that a partial failure doesn't take Undo away.
      for (const toast of store.getState().toasts) {
        if ((toast.tone === 'error') === (tone === 'error')) dismiss(toast.id);
      }
      const id = ++lastId;
      const duration = undo || tone === 'error' ? LINGERING_MS : BRIEF_MS;
      timers.set(
        id,
        setTimeout(() => dismiss(id), duration),
      );
      store.setState(({ toasts }) => ({ toasts: [...toasts, { id, tone, text, undo }] }));
      phone.announce(text);
      if (tone !== 'info') phone.haptic(tone);
    },
    dismissUndo: () => store.getState().toasts.forEach(({ id, undo }) => undo && dismiss(id)),
    stop: () => [...timers.keys()].forEach(dismiss),
  };
}

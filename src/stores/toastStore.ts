import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '@/core/useRequiredContext';

interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

/** The distances in dp from the window's edges that a toast must leave uncovered. */
export interface ToastClearance {
  bottom: number;
  right: number;
}

interface ToastState {
  toast: Toast | null;
  clearances: readonly ToastClearance[];
  /** Replaces the current toast. */
  showToast: (options: ToastOptions) => void;
  dismissToast: () => void;
  /** Returns the function that removes `clearance` again. */
  addClearance: (clearance: ToastClearance) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  let lastToastId = 0;

  return createStore<ToastState>()((set) => ({
    toast: null,
    clearances: [],
    showToast: (options) => {
      lastToastId += 1;
      set({ toast: { ...options, id: lastToastId } });
    },
    dismissToast: () => set({ toast: null }),
    addClearance: (clearance) => {
      set(({ clearances }) => ({ clearances: [...clearances, clearance] }));
      return () =>
        set(({ clearances }) => ({
          clearances: clearances.filter((other) => other !== clearance),
        }));
    },
  }));
}

export const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore<Selection>(selector: (state: ToastState) => Selection): Selection {
  return useStore(useRequiredContext(ToastStoreContext, 'OverlayProvider'), selector);
}

export function useToast(): Pick<ToastState, 'showToast'> {
  const showToast = useToastStore((state) => state.showToast);
  return { showToast };
}

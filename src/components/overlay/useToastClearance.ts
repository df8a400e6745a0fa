import { use, useEffect } from 'react';

import { type ToastClearance, ToastStoreContext } from '@/stores/toastStore';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps toasts off the calling control while its screen is focused. */
export function useToastClearance({ bottom = 0, right = 0 }: Partial<ToastClearance>): void {
  const store = use(ToastStoreContext);
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    return store?.getState().addClearance({ bottom, right });
  }, [bottom, isScreenFocused, right, store]);
}

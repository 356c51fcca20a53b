// Lets a part of a screen keep the toast off its controls.

import { createContext, useContext, useEffect } from 'react';

/** Distances from the screen's edges. A missing one takes its default. */
export interface ToastArea {
  bottom?: number;
  left?: number;
  right?: number;
}

export const ToastAreaContext = createContext<
  ((area: ToastArea) => void) | null
>(null);

/** Confines this screen's toast while the calling component is mounted. */
export function useToastArea({ bottom, left, right }: ToastArea): void {
  const setArea = useContext(ToastAreaContext);
  useEffect(() => {
    setArea?.({ bottom, left, right });
    return () => setArea?.({});
  }, [setArea, bottom, left, right]);
}

import { useEffect, useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 260;

/** Returns an `onPress` handler. `onSingleTap` runs once no second tap has followed. */
export function useDoubleTap(onDoubleTap: () => void, onSingleTap?: () => void): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return () => {
    if (timerRef.current === undefined) {
      timerRef.current = setTimeout(() => {
        timerRef.current = undefined;
        onSingleTap?.();
      }, DOUBLE_TAP_TIMEOUT_MS);
      return;
    }
    clearTimeout(timerRef.current);
    timerRef.current = undefined;
    onDoubleTap();
  };
}

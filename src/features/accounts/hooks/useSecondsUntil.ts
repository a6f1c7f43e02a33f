import { useEffect, useReducer } from 'react';

/** Counts down against the wall clock, because timers stop while the user is in their mail app. */
export function useSecondsUntil(deadlineMs: number): number {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(rerender, 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return remainingSeconds;
}

import { AppState } from 'react-native';
import type { Unsubscribe } from '#shared/device';

/** Calls `listener` when the app enters or leaves the background. iOS's `inactive` is neither. */
export function subscribeToBackground(listener: (isInBackground: boolean) => void): Unsubscribe {
  let wasInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', state => {
    const isInBackground = state === 'background';
    if (isInBackground !== wasInBackground) listener(isInBackground);
    wasInBackground = isInBackground;
  });
  return () => subscription.remove();
}

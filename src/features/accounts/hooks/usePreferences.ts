import { useOutboxItems } from '#shared/outbox';
import { useCurrentUser } from '#shared/session';
import { mergePreferences, preferencesHandler, type Preferences } from '../services/preferences';

/** The stored preferences with the queued changes applied. */
export function usePreferences(): Preferences {
  const user = useCurrentUser();
  const queuedChanges = useOutboxItems(preferencesHandler).map(item => item.payload);
  return queuedChanges.reduce<Preferences>(mergePreferences, user);
}

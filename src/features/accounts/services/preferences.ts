import { accountRoutes, type User, type UserUpdate } from '@afterglow/contract/accounts';
import { callApi } from '#shared/api';
import { showErrorToast } from '#shared/components';
import { defineOutboxHandler, outbox } from '#shared/outbox';
import { updateCurrentUser } from '#shared/session';

type PreferenceName =
  'interests' | 'isPrivate' | 'dmPolicy' | 'trackingConsent' | 'notificationPrefs';

export type Preferences = Pick<User, PreferenceName>;
export type PreferenceChanges = Pick<UserUpdate, PreferenceName>;

export interface PreferenceControlProps {
  value: Preferences;
  onChange: (changes: PreferenceChanges) => void;
}

export function mergePreferences<Base extends PreferenceChanges>(
  base: Base,
  changes: PreferenceChanges,
): Base {
  const notificationPrefs = { ...base.notificationPrefs, ...changes.notificationPrefs };
  return { ...base, ...changes, notificationPrefs };
}

export const preferencesHandler = defineOutboxHandler<PreferenceChanges, User>({
  kind: 'accounts.preferences',
  getLane: () => 'preferences',
  coalesce: mergePreferences,
  send: (changes, { signal }) => callApi(accountRoutes.updateMe, { body: changes }, { signal }),
  onSent: updateCurrentUser,
  onFailed: showErrorToast,
  discardOnFailure: true,
});

export function updatePreferences(changes: PreferenceChanges): void {
  void outbox.enqueue(preferencesHandler, changes);
}

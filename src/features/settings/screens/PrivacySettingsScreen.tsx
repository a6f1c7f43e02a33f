import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PrivacyPreferences,
  updatePreferences,
  usePreferences,
  type PreferenceChanges,
} from '#features/accounts';
import { Screen, ScreenHeader } from '#shared/components';
import {
  recordTrackingPermissionGranted,
  useTrackingPermission,
} from '../hooks/useTrackingPermission';

function applyChanges(changes: PreferenceChanges): void {
  // PrivacyPreferences reports a consent only after the system has granted the permission.
  if (changes.trackingConsent) recordTrackingPermissionGranted();
  updatePreferences(changes);
}

export function PrivacySettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const { isGranted } = useTrackingPermission();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('privacy.title')} />}>
      <PrivacyPreferences
        value={{ ...preferences, trackingConsent: preferences.trackingConsent && isGranted }}
        onChange={applyChanges}
      />
    </Screen>
  );
}

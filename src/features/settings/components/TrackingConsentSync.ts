import { useEffect } from 'react';
import { updatePreferences } from '#features/accounts';
import { useCurrentUser } from '#shared/session';
import { useTrackingPermission } from '../hooks/useTrackingPermission';

/** Withdraws the stored consent when the member refuses tracking in the system settings. */
export function TrackingConsentSync(): null {
  const { trackingConsent } = useCurrentUser();
  const { isDenied } = useTrackingPermission();

  useEffect(() => {
    if (trackingConsent && isDenied) updatePreferences({ trackingConsent: false });
  }, [isDenied, trackingConsent]);
  return null;
}

import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '#shared/device';

// The system photo pickers need no permission, and only iOS has one for tracking.
const SYSTEM_PERMISSIONS: Partial<Record<PermissionName, Permission>> =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        microphone: PERMISSIONS.IOS.MICROPHONE,
        tracking: PERMISSIONS.IOS.APP_TRACKING_TRANSPARENCY,
      }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

function convertNotificationStatus(status: AuthorizationStatus): PermissionStatus {
  if (status >= AuthorizationStatus.AUTHORIZED) return 'granted';
  // Android reports DENIED before it has ever asked.
  return status === AuthorizationStatus.DENIED && Platform.OS === 'ios' ? 'denied' : 'undetermined';
}

async function requestGrant(name: PermissionName): Promise<boolean> {
  if (name === 'notifications') {
    const { authorizationStatus } = await notifee.requestPermission();
    return convertNotificationStatus(authorizationStatus) === 'granted';
  }
  const permission = SYSTEM_PERMISSIONS[name];
  return !permission || (await request(permission)) === RESULTS.GRANTED;
}

export const permissions: Permissions = {
  async check(name) {
    if (name === 'notifications') {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return convertNotificationStatus(authorizationStatus);
    }
    const permission = SYSTEM_PERMISSIONS[name];
    const result = permission ? await check(permission) : RESULTS.GRANTED;
    if (result === RESULTS.GRANTED) return 'granted';
    // The library's DENIED means that the permission can still be requested.
    return result === RESULTS.DENIED ? 'undetermined' : 'denied';
  },

  request: async name => ((await requestGrant(name)) ? 'granted' : 'denied'),

  openSettings: () => openSettings(),
};

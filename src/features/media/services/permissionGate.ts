import { getDevice } from '#shared/device';
import { navigate, type RouteParams } from '#shared/navigation';

type MediaPermission = RouteParams['PermissionExplanation']['permission'];

/** Requests each permission in turn. On a refusal it opens the explanation and resolves to false. */
export async function ensurePermissions(permissions: MediaPermission[]): Promise<boolean> {
  for (const permission of permissions) {
    if ((await getDevice().permissions.request(permission)) === 'denied') {
      navigate('PermissionExplanation', { permission });
      return false;
    }
  }
  return true;
}

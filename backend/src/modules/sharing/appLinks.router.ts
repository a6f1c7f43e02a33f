import { Router } from 'express';
import { readSettingGroup, type Settings } from '../../config';

const SHARED_LINK_PATHS = ['/p/*', '/u/*', '/h/*', '/l/*'];

/** Serves the files that let iOS and Android open shared https links in the app. */
export function createAppLinkRouter(settings: Settings): Router {
  const router = Router();
  const ios = readSettingGroup(settings, ['IOS_APP_ID']);
  const android = readSettingGroup(settings, [
    'ANDROID_APP_ID',
    'ANDROID_CERTIFICATE_FINGERPRINTS',
  ]);

  if (ios) {
    const components = SHARED_LINK_PATHS.map(path => ({ '/': path }));
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs: [ios.IOS_APP_ID], components }] } });
    });
  }
  if (android) {
    const target = {
      namespace: 'android_app',
      package_name: android.ANDROID_APP_ID,
      sha256_cert_fingerprints: android.ANDROID_CERTIFICATE_FINGERPRINTS,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}

import { mediaPicker } from '../../../src/native/mediaPicker';
import { nativeModules } from '../support/nativeModules';

const { launchCamera, launchImageLibrary } = nativeModules.ImagePicker;
const PHOTO = { uri: 'file:///tmp/a.jpg', type: 'image/jpg', fileSize: 9, width: 4, height: 3 };
const VIDEO = { ...PHOTO, uri: 'file:///tmp/b.mov', type: 'video/quicktime', duration: 12.5 };

function pickWithResponse(response, selectionLimit = 10) {
  launchImageLibrary.mockImplementationOnce((_options, callback) => callback(response));
  return mediaPicker.pickFromLibrary({ kind: 'mixed', selectionLimit });
}

function captureWithResponse(response) {
  launchCamera.mockImplementationOnce((_options, callback) => callback(response));
  return mediaPicker.captureWithCamera({ kind: 'video' });
}

test('converts photos and videos', async () => {
  const size = { sizeBytes: 9, width: 4, height: 3 };
  expect(await pickWithResponse({ assets: [PHOTO, VIDEO] })).toEqual([
    { kind: 'photo', uri: PHOTO.uri, mimeType: 'image/jpg', durationSec: null, ...size },
    { kind: 'video', uri: VIDEO.uri, mimeType: 'video/quicktime', durationSec: 12.5, ...size },
  ]);
});

test('recognizes a video whose type and measurements Android could not read', async () => {
  const assets = [{ ...VIDEO, type: null, duration: 0, width: 0, height: 0 }];
  expect(await pickWithResponse({ assets })).toMatchObject([
    { kind: 'video', durationSec: null, width: null, height: null },
  ]);
});

test('enforces selectionLimit when the system picker ignores it', async () => {
  expect(await pickWithResponse({ assets: [PHOTO, PHOTO, PHOTO] }, 2)).toHaveLength(2);
});

test('returns no media when the library is cancelled', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual([]);
});

test('returns null when the camera is cancelled', async () => {
  expect(await captureWithResponse({ didCancel: true })).toBeNull();
});

test('rejects when the response has an errorCode', async () => {
  await expect(captureWithResponse({ errorCode: 'camera_unavailable' })).rejects.toThrow(
    'camera_unavailable',
  );
});

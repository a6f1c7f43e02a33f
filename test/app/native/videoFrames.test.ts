import { Platform } from 'react-native';
import { videoFrames } from '../../../src/native/videoFrames';
import { nativeModules } from '../support/nativeModules';

test("converts between URIs and the library's form for the platform", async () => {
  const { create } = nativeModules.CreateThumbnail;
  const prefix = Platform.select({ ios: '', android: 'file://' });
  create.mockResolvedValueOnce({ path: `${prefix}/cache/frame.jpeg` });

  expect(await videoFrames.extractFrame('file:///tmp/clip.mov', 1.5)).toBe(
    'file:///cache/frame.jpeg',
  );
  expect(create).toHaveBeenCalledWith(
    expect.objectContaining({ url: `${prefix}/tmp/clip.mov`, timeStamp: 1500 }),
  );
});

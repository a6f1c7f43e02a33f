/** File contents by absolute path, one character a byte. */
export const fakeDisk = new Map<string, string>();

export const fakeBlobUtil = {
  getConstants: () => ({ DocumentDir: '/app data/Documents', CacheDir: '/cache' }),
  cp(sourcePath, destinationPath, callback) {
    if (!fakeDisk.has(sourcePath)) return callback(`No such file '${sourcePath}'`);
    fakeDisk.set(destinationPath, fakeDisk.get(sourcePath));
    callback(null, true);
  },
  // Both platforms report the size as a string.
  stat: (path, callback) => callback(null, { size: String(fakeDisk.get(path).length) }),
  exists: (path, callback) => callback(fakeDisk.has(path), false),
  unlink(path, callback) {
    fakeDisk.delete(path);
    callback(null);
  },
  async slice(sourcePath, destinationPath, start, end) {
    fakeDisk.set(destinationPath, fakeDisk.get(sourcePath).slice(start, end));
    return destinationPath;
  },
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
  copyToMediaStore: jest.fn(async () => 'content://media/external/downloads/1'),
  enableProgressReport: jest.fn(),
  enableUploadProgressReport: jest.fn(),
};

/** An implementation of `fetchBlob` that really sends the wrapped file. */
export async function forwardUpload(
  _options,
  _taskId,
  method,
  url,
  headers,
  wrappedPath,
  callback,
) {
  const contents = fakeDisk.get(wrappedPath.replace('ReactNativeBlobUtil-file://', ''));
  const response = await fetch(url, { method, headers, body: Buffer.from(contents, 'latin1') });
  const info = { status: response.status, headers: Object.fromEntries(response.headers) };
  callback(null, 'utf8', await response.text(), info);
}

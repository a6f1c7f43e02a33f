import { DeviceEventEmitter } from 'react-native';
import { files } from '../../../src/native/files';
import { fakeBlobUtil, fakeDisk } from '../support/fakeBlobUtil';
import { nativeModules } from '../support/nativeModules';
import { testOnAndroid, testOnIos } from '../support/platform';

const REQUEST = { url: 'https://afterglow.test/file', headers: { Authorization: 'Bearer token' } };
const DOWNLOAD = { ...REQUEST, fileName: 'export.zip', mimeType: 'application/zip' };

let file;

beforeEach(async () => {
  fakeDisk.clear();
  fakeDisk.set('/tmp/Vidéo 1.mov', '0123456789');
  const uri = 'file:///tmp/Vid%C3%A9o%201.mov';
  file = await files.storeFile({ uri, mimeType: 'video/quicktime' });
  fakeDisk.delete('/tmp/Vidéo 1.mov');
});

function waitForNativeRequest() {
  return new Promise(resolve => {
    fakeBlobUtil.fetchBlob.mockImplementationOnce(
      (_options, taskId, _method, _url, headers, body, callback) => {
        const sendResponse = (info, text = '') =>
          callback(null, 'utf8', text, { headers: {}, ...info });
        resolve({ taskId, headers, body, sendResponse, fail: callback });
      },
    );
  });
}

async function startUpload(options = {}) {
  const nativeRequest = waitForNativeRequest();
  const range = { method: 'PATCH', file, startByte: 2, endByte: 6 };
  const result = files.sendFileRange({ ...REQUEST, ...range, ...options });
  return { result, ...(await nativeRequest) };
}

async function downloadWithStatus(status) {
  const nativeRequest = waitForNativeRequest();
  const result = files.downloadAndSave(DOWNLOAD);
  (await nativeRequest).sendResponse({ status });
  return result;
}

describe('stored files', () => {
  test('a percent-encoded URI is copied with its extension and size', () => {
    expect(file).toMatchObject({ name: expect.stringMatching(/^[\w-]+\.mov$/), sizeBytes: 10 });
  });

  test('a content URI is passed on unchanged', async () => {
    const uri = 'content://media/picker/image%3A42';
    fakeDisk.set(uri, 'abc');
    expect(await files.storeFile({ uri, mimeType: 'image/png' })).toMatchObject({ sizeBytes: 3 });
  });

  test('getFileUri returns a percent-encoded file URI', async () => {
    expect(await files.getFileUri(file)).toBe(`file:///app%20data/Documents/${file.name}`);
  });

  test('a deleted file has no URI', async () => {
    await files.deleteFile(file);
    expect(await files.getFileUri(file)).toBeNull();
  });
});

describe('sendFileRange', () => {
  test('sends exactly the bytes of the range', async () => {
    const { body } = await startUpload();
    expect(fakeDisk.get(body.replace('ReactNativeBlobUtil-file://', ''))).toBe('2345');
  });

  test('resolves with an error status, its body and lower-case header names', async () => {
    const { result, sendResponse } = await startUpload();
    sendResponse({ status: 409, headers: { 'Upload-Offset': '4' } }, 'conflict');
    expect(await result).toEqual({
      status: 409,
      headers: { 'upload-offset': '4' },
      body: 'conflict',
    });
  });

  test('reports progress as numbers', async () => {
    const onProgress = jest.fn();
    const { taskId } = await startUpload({ onProgress });
    const event = { taskId, written: '3', total: '4' };
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', event);
    expect(onProgress).toHaveBeenCalledWith(3, 4);
  });

  test('cancels the native request on abort', async () => {
    const controller = new AbortController();
    const { result, taskId } = await startUpload({ signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toThrow('canceled');
    expect(fakeBlobUtil.cancelRequest).toHaveBeenCalledWith(taskId, expect.any(Function));
  });

  test('deletes its chunk file after a network failure', async () => {
    const { result, fail } = await startUpload();
    fail('The network connection was lost.');
    await expect(result).rejects.toThrow('connection was lost');
    expect(fakeDisk.size).toBe(1);
  });
});

describe('downloadAndSave', () => {
  test('sends the authorization header', async () => {
    const nativeRequest = waitForNativeRequest();
    void files.downloadAndSave(DOWNLOAD);
    expect((await nativeRequest).headers).toEqual(REQUEST.headers);
  });

  testOnIos('offers the file in the share sheet', async () => {
    await downloadWithStatus(200);
    expect(JSON.stringify(nativeModules.RNShare.open.mock.lastCall)).toContain(
      'file:///cache/export.zip',
    );
  });

  testOnAndroid('copies the file to Downloads', async () => {
    await downloadWithStatus(200);
    expect(fakeBlobUtil.copyToMediaStore).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'export.zip', mimeType: 'application/zip' }),
      'Download',
      '/cache/export.zip',
    );
  });

  test('deletes a partial file after a network failure', async () => {
    const nativeRequest = waitForNativeRequest();
    const result = files.downloadAndSave(DOWNLOAD);
    fakeDisk.set('/cache/export.zip', 'partial');
    (await nativeRequest).fail('Download interrupted.');
    await expect(result).rejects.toThrow('interrupted');
    expect(fakeDisk.has('/cache/export.zip')).toBe(false);
  });

  test('does not save the body of an error response', async () => {
    expect(await downloadWithStatus(410)).toEqual({ status: 410 });
    expect(nativeModules.RNShare.open).not.toHaveBeenCalled();
    expect(fakeBlobUtil.copyToMediaStore).not.toHaveBeenCalled();
  });
});

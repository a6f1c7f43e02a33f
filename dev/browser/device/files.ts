import axios from 'axios';
import { createStore, del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { Files } from '#shared/device';
import { createElement } from './dom';

const httpClient = axios.create({ validateStatus: null });

export function createFiles(namespace: string): Files {
  const store = createStore(`afterglow-dev:${namespace}`, 'files');
  const objectUrls = new Map<string, string>();

  return {
    async storeFile({ uri, mimeType }) {
      const blob = await (await fetch(uri)).blob();
      const name = createUuid();
      await set(name, blob, store);
      return { name, mimeType, sizeBytes: blob.size };
    },

    async getFileUri({ name }) {
      const blob = await get<Blob>(name, store);
      if (!blob) return null;
      const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(blob);
      objectUrls.set(name, objectUrl);
      return objectUrl;
    },

    async deleteFile({ name }) {
      await del(name, store);
      URL.revokeObjectURL(objectUrls.get(name) ?? '');
      objectUrls.delete(name);
    },

    async sendFileRange({ file, startByte, endByte, onProgress, ...request }) {
      const blob = await get<Blob>(file.name, store);
      if (!blob) throw new Error(`Stored file ${file.name} does not exist.`);
      const response = await httpClient.request<string>({
        ...request,
        data: blob.slice(startByte, endByte),
        responseType: 'text',
        onUploadProgress: event => onProgress?.(event.loaded, endByte - startByte),
      });
      const headers = { ...response.headers } as Record<string, string>;
      return { status: response.status, headers, body: response.data };
    },

    async downloadAndSave({ url, headers, signal, fileName, onProgress }) {
      const { status, data } = await httpClient.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: event => onProgress?.(event.loaded, event.total ?? event.loaded),
      });
      if (status === 200) {
        createElement('a', { href: URL.createObjectURL(data), download: fileName }).click();
      }
      return { status };
    },
  };
}

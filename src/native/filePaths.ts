import BlobUtil from 'react-native-blob-util';
import type { StoredFile } from '#shared/device';

const FILE_SCHEME = 'file://';

/** blob-util takes plain paths, while pickers and players use percent-encoded file URIs. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

/** Built at each use, because iOS moves the app's container when the app is updated. */
export function getStoredFilePath({ name }: Pick<StoredFile, 'name'>): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${name}`;
}

export function getCachePath(fileName: string): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
}

/**
 * The `source` for a remote Image. The bytes behind a media URL never change, so the system's disk
 * cache may answer even after the URL has expired, which keeps cached feeds whole offline.
 */
export function createImageSource(uri: string): { uri: string; cache: 'force-cache' } {
  return { uri, cache: 'force-cache' };
}

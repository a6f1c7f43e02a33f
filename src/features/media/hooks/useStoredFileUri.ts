import { skipToken, useQuery } from '@tanstack/react-query';
import { getDevice, type StoredFile } from '#shared/device';

/** Null while the URI is being resolved, and if the file is gone. */
export function useStoredFileUri(file: StoredFile | null | undefined): string | null {
  const { data: uri } = useQuery({
    queryKey: ['media', 'storedFileUri', file?.name],
    queryFn: file ? () => getDevice().files.getFileUri(file) : skipToken,
    networkMode: 'always',
    staleTime: 'static',
  });
  return uri ?? null;
}

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getDevice } from '#shared/device';
import { composerKeys } from './composerKeys';

/** The URI of a still of a local video. Null until it is extracted, and if that fails. */
export function useVideoFrame(videoUri: string | null, positionSec: number): string | null {
  const { data: frameUri } = useQuery({
    queryKey: composerKeys.videoFrame(videoUri, positionSec),
    queryFn: videoUri
      ? () => getDevice().videoFrames.extractFrame(videoUri, positionSec)
      : skipToken,
    networkMode: 'always',
    staleTime: 'static',
    retry: false,
    placeholderData: keepPreviousData,
  });
  return frameUri ?? null;
}

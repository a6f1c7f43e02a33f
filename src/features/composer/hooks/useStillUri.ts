import { useDebouncedValue } from '#shared/components';
import { getKeptRange, type ItemDetails } from '../services/draft';
import { useVideoFrame } from './useVideoFrame';

/** The picture that stands for an item: the photo itself, or a video's first kept frame. */
export function useStillUri(item: ItemDetails, uri: string | null): string | null {
  const isReadableVideo = item.kind === 'video' && item.durationSec !== null;
  const frameUri = useVideoFrame(
    isReadableVideo ? uri : null,
    useDebouncedValue(getKeptRange(item).startSec),
  );
  return item.kind === 'photo' ? uri : frameUri;
}

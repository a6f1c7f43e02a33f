import type { Media } from '@afterglow/contract/media';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '#features/media';

/** Fills the space around media that does not cover its frame with the media's own colours. */
export function MediaBackdrop({ media }: { media: Media }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-0 opacity-30">
      <MediaImage url={null} placeholder={media.placeholder} />
    </View>
  );
}

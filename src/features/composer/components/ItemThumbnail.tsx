import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '#shared/components';
import { useStillUri } from '../hooks/useStillUri';
import type { ItemDetails } from '../services/draft';

const KIND_ICONS = { photo: 'image-outline', video: 'film-outline', audio: 'mic' } as const;

interface ItemThumbnailProps {
  item: ItemDetails;
  uri: string | null;
  className: string;
}

export function ItemThumbnail({ item, uri, className }: ItemThumbnailProps): ReactElement {
  const imageUri = useStillUri(item, uri);
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden rounded-lg bg-surface-highest',
        className,
      )}
    >
      <Icon name={KIND_ICONS[item.kind]} size={20} color="accent" />
      {imageUri ? (
        <Image
          accessibilityIgnoresInvertColors
          source={{ uri: imageUri }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

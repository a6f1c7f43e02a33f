import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaImage } from '#features/media';
import { Text } from '#shared/components';

interface QuoteProps {
  title?: string;
  text?: string;
  imageUrl?: string | null;
}

export function Quote({ title, text, imageUrl }: QuoteProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-[3px] self-stretch rounded-full bg-accent" />
      {imageUrl !== undefined && (
        <MediaImage url={imageUrl} className="h-14 w-11 rounded-lg bg-glass" />
      )}
      <View className="shrink">
        {title ? (
          <Text variant="label" color="accent" numberOfLines={1} className="text-left">
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="caption" color="secondary" numberOfLines={1} className="text-left">
            {text}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

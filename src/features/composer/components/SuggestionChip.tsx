import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '#shared/components';

interface SuggestionChipProps {
  completion: string;
  description: string;
  leading?: ReactNode;
  onSelect: (completion: string) => void;
}

export function SuggestionChip({
  completion,
  description,
  leading,
  onSelect,
}: SuggestionChipProps): ReactElement {
  return (
    <Touchable
      className="max-w-56 flex-row items-center gap-2 rounded-field bg-surface-high px-3"
      onPress={() => onSelect(completion)}
    >
      {leading}
      <View className="shrink">
        <Text variant="label" color="accent" numberOfLines={1}>
          {completion}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

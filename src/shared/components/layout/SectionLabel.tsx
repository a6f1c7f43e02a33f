import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SectionLabelProps {
  label: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function SectionLabel({ label, action, className }: SectionLabelProps): ReactElement {
  return (
    <View className={clsx('min-h-touch flex-row items-center gap-3', className)}>
      <Text role="heading" aria-level={2} variant="overline" color="secondary" className="flex-1">
        {label}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} className="items-end justify-center">
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

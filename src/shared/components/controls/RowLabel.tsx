import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-2.5';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

export function RowLabel({ label, description, icon, isDestructive }: RowLabelProps): ReactElement {
  return (
    <>
      {icon && (
        <View
          className={clsx(
            'h-9 w-9 items-center justify-center rounded-field',
            isDestructive ? 'bg-danger-soft' : 'bg-accent-soft',
          )}
        >
          <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'accent'} />
        </View>
      )}
      <View className="min-h-8 flex-1 justify-center">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { colors } from '#shared/theme';
import { ROW_CLASS_NAME, RowLabel, type RowLabelProps } from './RowLabel';

const SWITCH_COLORS = {
  trackColor: { false: colors.outline, true: colors.accentStrong },
  thumbColor: colors.white,
  activeThumbColor: colors.white,
  ios_backgroundColor: colors.surfaceHighest,
};

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  disabled,
  onValueChange,
  ...labelProps
}: SwitchRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {/* Extends the touch target. Screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onValueChange(!value)}
        className={clsx(ROW_CLASS_NAME, 'flex-1 active:opacity-70')}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        aria-label={labelProps.label}
        value={value}
        disabled={disabled}
        onValueChange={onValueChange}
        {...SWITCH_COLORS}
      />
    </View>
  );
}

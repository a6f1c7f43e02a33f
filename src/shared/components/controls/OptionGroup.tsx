import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from './OptionRow';
import type { RowLabelProps } from './RowLabel';

interface OptionGroupProps<Value extends string> {
  /** The accessible name. */
  label: string;
  options: readonly (RowLabelProps & { value: Value })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value: selectedValue,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          {...rowProps}
        />
      ))}
    </View>
  );
}

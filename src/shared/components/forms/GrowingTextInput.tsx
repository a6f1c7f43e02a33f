import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from './TextInput';

interface GrowingTextInputProps extends Omit<TextInputProps, 'className' | 'multiline'> {
  /** The accessible name and the placeholder. */
  label: string;
  trailing?: ReactNode;
}

/** The input of a message composer. It grows from one line to five, then scrolls. */
export function GrowingTextInput({
  label,
  trailing,
  ...inputProps
}: GrowingTextInputProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-end rounded-[22px] bg-glass">
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        className="max-h-32 flex-1 px-4 py-[11px] leading-[22px] web:[field-sizing:content]"
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

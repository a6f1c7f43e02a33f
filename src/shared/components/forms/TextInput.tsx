import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { colors } from '#shared/theme';
import { MAX_FONT_SCALE } from '../primitives/Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame or a visible label. */
export function TextInput({ className, ...props }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accentStrong}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        'min-h-touch min-w-0 font-body text-[16px] text-foreground web:outline-none',
        className,
      )}
      {...props}
    />
  );
}

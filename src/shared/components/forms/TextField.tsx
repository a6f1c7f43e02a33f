import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  prefix?: string;
  trailing?: ReactNode;
  /** Shows a counter. Longer input is kept, and the form's schema rejects it. */
  maxCharacters?: number;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  maxCharacters,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const focusClassName = isFocused ? 'border-accent' : 'border-glass-strong';
  const hasFooter = Boolean(error || hint || maxCharacters);
  return (
    <View className={clsx('gap-2', className)}>
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-field border bg-glass px-4',
          error ? 'border-danger' : focusClassName,
        )}
      >
        {prefix ? (
          <Text variant="bodyStrong" color="accent">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx('flex-1 py-3.5', inputProps.multiline && 'h-32')}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasFooter && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" color="muted">
                {hint}
              </Text>
            )}
          </View>
          {maxCharacters !== undefined && (
            <CharacterCounter text={inputProps.value ?? ''} maxCharacters={maxCharacters} />
          )}
        </View>
      )}
    </View>
  );
}

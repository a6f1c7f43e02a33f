import { EMAIL_CODE_LENGTH } from '@afterglow/contract/accounts';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TextInput } from '#shared/components';
import { colors } from '#shared/theme';
import { extractCodeDigits } from '../services/codeDigits';

// Android draws transparent text in its default color, and iOS ignores touches below opacity 0.01.
const HIDDEN_INPUT_STYLE = { color: colors.transparent, opacity: 0.02 };

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (digits: string) => void;
}

/** One transparent input covers the boxes, so paste, autofill and screen readers see one field. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('accounts');
  const idleBorderClassName = hasError ? 'border-danger' : 'border-glass-strong';

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-field border bg-glass',
              index === value.length ? 'border-accent' : idleBorderClassName,
            )}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={value}
        onChangeText={text => onChange(extractCodeDigits(text, value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        selectionColor={colors.transparent}
        className="absolute inset-0"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}

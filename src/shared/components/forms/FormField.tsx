import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the generic message for a value that fails the schema's pattern. */
  patternMessage?: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  patternMessage,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const patternError = fieldState.error?.type === 'invalid_format' ? patternMessage : undefined;
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      error={patternError ?? fieldState.error?.message ?? error}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}

import { useId, type ReactElement } from 'react';
import { FormError } from './FormError';

interface ControlProps {
  id: string;
  className: string;
  'aria-describedby': string;
  'aria-invalid': boolean;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  children: (controlProps: ControlProps) => ReactElement;
}

export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className="grid gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children({
        id,
        className: 'field',
        'aria-describedby': descriptionId,
        'aria-invalid': Boolean(error),
      })}
      <div id={descriptionId} className="text-xs text-muted empty:hidden">
        {error ? <FormError message={error} /> : hint}
      </div>
    </div>
  );
}

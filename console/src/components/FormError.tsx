import type { ReactElement } from 'react';

export function FormError({ message }: { message?: string | null }): ReactElement | null {
  return message ? (
    <p role="alert" className="user-text text-danger">
      {message}
    </p>
  ) : null;
}

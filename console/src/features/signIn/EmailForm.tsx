import { consoleRoutes } from '@afterglow/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { callApi, describeError, isApiError } from '../../api/client';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';

function describeEmailError(error: Error): string {
  return isApiError(error, 'invalid_request')
    ? 'Enter a valid e-mail address.'
    : describeError(error);
}

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactElement {
  const [email, setEmail] = useState('');
  const request = useMutation({
    mutationFn: () => callApi(consoleRoutes.requestStaffCode, { body: { email } }),
    onSuccess: () => onCodeSent(email),
  });
  return (
    <form noValidate action={() => request.mutate()} className="flex flex-col gap-5">
      <p className="text-muted">For Afterglow’s moderators. We’ll e-mail you a code.</p>
      <Field label="E-mail address" error={request.error && describeEmailError(request.error)}>
        {controlProps => (
          <input
            {...controlProps}
            type="email"
            autoComplete="email"
            autoFocus
            value={email}
            onChange={event => setEmail(event.target.value)}
          />
        )}
      </Field>
      <Button type="submit" variant="primary" className="h-10" isLoading={request.isPending}>
        Send code
      </Button>
    </form>
  );
}

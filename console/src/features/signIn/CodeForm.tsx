import { EMAIL_CODE_LENGTH } from '@afterglow/contract/accounts';
import { consoleRoutes } from '@afterglow/contract/moderation';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import {
  callApi,
  CURRENT_STAFF_KEY,
  describeError,
  isApiError,
  queryClient,
} from '../../api/client';
import { useAction } from '../../api/hooks';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

function describeCodeError(error: Error): string {
  return isApiError(error, 'invalid_request')
    ? `Enter the ${EMAIL_CODE_LENGTH} digits from the e-mail.`
    : describeError(error);
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: () => callApi(consoleRoutes.verifyStaffCode, { body: { email, code } }),
    onSuccess: staff => queryClient.setQueryData(CURRENT_STAFF_KEY, staff),
  });
  const resend = useAction({
    run: () => callApi(consoleRoutes.requestStaffCode, { body: { email } }),
    successMessage: 'New code sent',
  });
  return (
    <form action={() => verification.mutate()} className="flex flex-col gap-5">
      <p className="user-text text-muted">We sent a code to {email}.</p>
      <Field label="Code" error={verification.error && describeCodeError(verification.error)}>
        {controlProps => (
          <input
            {...controlProps}
            className="field text-center font-display text-xl font-bold tracking-[0.4em]"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            value={code}
            onChange={event => setCode(event.target.value)}
          />
        )}
      </Field>
      <Button type="submit" variant="primary" className="h-10" isLoading={verification.isPending}>
        Sign in
      </Button>
      <div className="flex flex-wrap justify-center">
        <Button variant="plain" isLoading={resend.isPending} onClick={() => resend.mutate()}>
          Send a new code
        </Button>
        <Button variant="plain" onClick={onChangeEmail}>
          Change address
        </Button>
      </div>
    </form>
  );
}

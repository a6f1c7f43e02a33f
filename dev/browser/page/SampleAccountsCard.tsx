import { useMutation, useQuery } from '@tanstack/react-query';
import { listSampleAccounts } from '../devApi';
import { waitForPhoneControls, type Phone } from './phones';

export function SampleAccountsCard({ phones }: { phones: Phone[] }) {
  // The sample community is created in the background on the first run.
  const { data: accounts = [] } = useQuery({
    queryKey: ['sampleAccounts'],
    queryFn: listSampleAccounts,
    refetchInterval: 5000,
  });
  const signIn = useMutation({
    mutationFn: async ({ phone, email }: { phone: Phone; email: string }) =>
      (await waitForPhoneControls(phone)).signInWithInboxCode(email),
  });

  return (
    <section className="card list-card" aria-label="Sample accounts">
      <h2>Sample accounts</h2>
      {accounts.length === 0 && <p className="hint">The sample community is being created…</p>}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
      <ul>
        {accounts.map(({ email, handle, displayName }) => (
          <li key={email}>
            <span className="initial" aria-hidden>
              {[...displayName][0]}
            </span>
            <span className="list-text">
              <strong>{displayName}</strong>
              <span className="hint">@{handle}</span>
            </span>
            {phones.map((phone, index) => (
              <button
                key={phone.namespace}
                title={`Sign in on ${phone.label}`}
                aria-label={`Sign in as ${displayName} on ${phone.label}`}
                disabled={signIn.isPending}
                onClick={() => signIn.mutate({ phone, email })}
              >
                {phones.length === 1 ? 'Sign in' : index + 1}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </section>
  );
}

import { useState, type ReactElement } from 'react';
import { Wordmark } from '../../components/Wordmark';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <main className="grid min-h-dvh place-items-center bg-[radial-gradient(70%_50%_at_50%_100%,theme(colors.accent-soft),transparent)] p-4">
      <title>Sign in · Afterglow Console</title>
      <div className="card flex w-full max-w-sm flex-col gap-5 rounded-2xl p-8">
        <Wordmark />
        <h1 className="-mb-3 mt-2 font-display text-2xl font-extrabold tracking-tight">
          {email ? 'Check your inbox' : 'Sign in'}
        </h1>
        {email ? (
          <CodeForm email={email} onChangeEmail={() => setEmail(null)} />
        ) : (
          <EmailForm onCodeSent={setEmail} />
        )}
      </div>
    </main>
  );
}

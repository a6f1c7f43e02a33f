import { useMutation, useQuery } from '@tanstack/react-query';
import { findEmailCode, listMail, type Mail } from '../devApi';

const MAX_VISIBLE_MAILS = 20;

function MailItem({ mail }: { mail: Mail }) {
  const code = findEmailCode(mail);
  const copy = useMutation({ mutationFn: (text: string) => navigator.clipboard.writeText(text) });

  return (
    <li>
      <details className="list-text">
        <summary>
          <strong>{mail.to}</strong>
          <span className="hint">{mail.subject}</span>
        </summary>
        <p className="mail-text">{mail.text}</p>
      </details>
      {code && (
        <button title="Copy the code" onClick={() => copy.mutate(code)} onBlur={copy.reset}>
          {copy.isSuccess ? 'Copied' : code}
        </button>
      )}
    </li>
  );
}

export function InboxCard() {
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => listMail(),
    refetchInterval: 1500,
  });

  return (
    <section className="card list-card" aria-label="Inbox">
      <h2>Inbox</h2>
      {mails.length === 0 && (
        <p className="hint">Sign in with any e-mail address. Its code arrives here.</p>
      )}
      <ul>
        {mails.slice(0, MAX_VISIBLE_MAILS).map((mail, index) => (
          <MailItem key={mails.length - index} mail={mail} />
        ))}
      </ul>
    </section>
  );
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { normalizeIdentifier } from '@afterglow/contract/accounts';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../../backend/src/adapters/mail';

const MAX_STORED_MAIL_COUNT = 5000;

interface MailInbox {
  smtpUrl: string;
  router: Router;
  /** Newest first. */
  listMail(recipient?: string): Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift(
          ...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
        );
        mails.splice(MAX_STORED_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP inbox connection failed: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function listMail(recipient?: string): Mail[] {
    const address = recipient && normalizeIdentifier(recipient);
    return mails.filter(mail => !address || mail.to === address);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    router: Router().get('/mail', (request, response) => {
      response.json(listMail(request.query.to?.toString()));
    }),
    listMail,
    close: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}

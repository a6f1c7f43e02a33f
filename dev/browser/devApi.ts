import axios from 'axios';

interface SampleAccount {
  email: string;
  handle: string;
  displayName: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export async function listSampleAccounts(): Promise<SampleAccount[]> {
  return (await axios.get<SampleAccount[]>('/dev/accounts')).data;
}

/** Newest first. Without `recipient`, the mail of every address. */
export async function listMail(recipient?: string): Promise<Mail[]> {
  return (await axios.get<Mail[]>('/dev/mail', { params: { to: recipient } })).data;
}

export async function advanceClock(advanceSeconds: number): Promise<void> {
  await axios.post('/dev/clock', { advanceSeconds });
}

export function findEmailCode(mail: Mail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

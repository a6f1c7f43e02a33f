import { accountRoutes } from '@afterglow/contract/accounts';
import { callApi } from '#shared/api';
import { getDevice } from '#shared/device';
import { signOut, startSession } from '#shared/session';
import { findEmailCode, listMail } from '../devApi';

/** Runs the real code flow, reading the code from the local inbox. */
export async function signInWithInboxCode(email: string): Promise<void> {
  await callApi(accountRoutes.requestCode, { body: { email } });
  const [newestMail] = await listMail(email);
  const code = newestMail && findEmailCode(newestMail);
  if (!code) throw new Error(`The inbox has no sign-in code for ${email}.`);

  const result = await callApi(accountRoutes.verifyCode, {
    body: { email, code, deviceName: getDevice().name },
  });
  await signOut();
  await startSession(result);
}

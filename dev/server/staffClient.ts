import { consoleRoutes } from '@afterglow/contract/moderation';
import { ApiClient } from './apiClient';

/** Signs in to the console through the real code flow, and returns a client that sends its cookie. */
export async function signInStaff(serverUrl: string, email: string): Promise<ApiClient> {
  const anonymous = new ApiClient(serverUrl);
  await anonymous.call(consoleRoutes.requestStaffCode, { body: { email } });
  const response = await fetch(serverUrl + consoleRoutes.verifyStaffCode.path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, code: await anonymous.readLatestEmailCode(email) }),
  });
  const cookie = response.headers.get('Set-Cookie')?.split(';')[0];
  if (!cookie) throw new Error(`Console sign-in for ${email} returned ${response.status}.`);
  return new ApiClient(serverUrl, { Cookie: cookie });
}
